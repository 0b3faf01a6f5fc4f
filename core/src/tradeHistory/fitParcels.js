import { dec, sumIfKnown } from '../money.js';
import { givenParcels, withUnknownRest } from '../moves/parcels.js';
import { asGivenParcel, createParcelPile } from './parcelPile.js';

function joinedByDay(parcels) {
  const days = new Map();
  for (const parcel of parcels) {
    const key = `${parcel.acquired_on} ${parcel.cost_aud === null}`;
    const { qty, cost_aud: cost } = days.get(key) ?? { qty: 0, cost_aud: 0 };
    days.set(key, { ...parcel, qty: dec(qty).plus(parcel.qty), cost_aud: sumIfKnown([cost, parcel.cost_aud]) });
  }
  return [...days.values()].map(asGivenParcel);
}

/** A history's parcels for a transfer of `qty` units: the oldest if there are too many, with an unknown rest if too few. */
export function fitParcels(parcels, qty) {
  const pile = createParcelPile('fifo');
  for (const parcel of parcels) pile.add(parcel);
  const fitted = withUnknownRest(pile.take(qty).map(asGivenParcel), qty);
  const isTooMany = givenParcels.safeParse(fitted).error?.issues.some(issue => issue.code === 'too_big');
  return isTooMany ? joinedByDay(fitted) : fitted;
}
