import { dec, percentOf, PRICE_PLACES, roundTo, toCents, ZERO } from '../money.js';
import { costBaseOf } from '../tax/costBase.js';
import { divideChanges, spread } from './costChanges.js';

// These movements hand cost to another holding, in parcels that are `carried`. A parcel's `origins` are the steps by
// which its cost was divided, oldest first: from `at`, one of its units stands for `units` of a parcel of `symbol`.

const withOrigin = (parcel, { symbol, at }, units) => [
  ...(parcel.origins ?? []),
  { parcel_id: parcel.id, symbol, at, units: dec(units).toFixed() },
];

/** A parcel's cost as the `share` that is `taken`, and the rest that is `left`. No cent is made or lost. */
function divideCost(parcel, share, movement) {
  const changes = divideChanges({ ...parcel, qty: 1 }, share);
  const taken = parcel.cost_aud && toCents(share.times(parcel.cost_aud));
  const part = (cost, units) => ({ cost_aud: cost && cost.toFixed(), origins: withOrigin(parcel, movement, units) });
  return {
    taken: { ...changes.taken, ...part(taken, share) },
    left: { ...changes.left, ...part(taken && dec(parcel.cost_aud).minus(taken), dec(1).minus(share)) },
  };
}

const heldParcels = holding => holding.parcels.filter(parcel => dec(parcel.qty).gt(0));

/** A demerger: the units stay, and `terms.cost_pct` of each parcel's cost is carried away with its date. */
export function carveOut(holding, movement) {
  const share = percentOf(1, movement.terms.cost_pct);
  const parts = heldParcels(holding).map(parcel => ({ parcel, ...divideCost(parcel, share, movement) }));
  return {
    cost: holding.cost && roundTo(dec(1).minus(share).times(holding.cost), PRICE_PLACES),
    parcels: parts.map(({ parcel, left }) => ({ ...parcel, ...left })),
    disposals: [],
    carried: parts.map(({ parcel: { qty, acquired_at }, taken }) => ({ qty, acquired_at, ...taken })),
  };
}

/**
 * Gives up every unit, for cash and new units worth `terms.cash_aud` and `terms.units_aud`. With `terms.is_rollover`,
 * a parcel that has not lost carries its date and cost over, less the part that is sold for the cash. Any other is sold
 * for both, and what it carries is the value of its new units.
 */
export function exchange(holding, movement) {
  const { id, at, terms } = movement;
  const held = heldParcels(holding);
  const sizes = held.map(parcel => parcel.qty);
  const [cash, values] = [spread(terms.cash_aud, sizes), spread(terms.units_aud, sizes)];
  const [disposals, carried] = [[], []];

  for (const [index, parcel] of held.entries()) {
    const { qty, acquired_at, cost_aud, cost_changes, origins } = parcel;
    const sale = { movement_id: id, parcel_id: parcel.id, qty, acquired_at, disposed_at: at };
    const proceeds = cash[index].plus(values[index]);
    if (terms.is_rollover && !costBaseOf(parcel)?.gt(proceeds)) {
      const isPartSold = cash[index].gt(0);
      const { taken, left } = divideCost(parcel, isPartSold ? cash[index].div(proceeds) : ZERO, movement);
      if (isPartSold) disposals.push({ ...sale, ...taken, proceeds_aud: cash[index].toFixed() });
      carried.push({ qty, acquired_at, ...left });
    } else {
      disposals.push({ ...sale, cost_aud, cost_changes, origins, proceeds_aud: proceeds.toFixed() });
      carried.push({ qty, cost_aud: values[index].toFixed(), origins: withOrigin(parcel, movement, 0) });
    }
  }
  return { cost: ZERO, parcels: held.map(parcel => ({ ...parcel, qty: '0' })), disposals, carried };
}
