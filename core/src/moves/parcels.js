import { z } from 'zod';
import { formatDate } from '../calendar/dates.js';
import { givenDate } from '../calendar/schemas.js';
import { formatQty } from '../format.js';
import { CASH_PLACES, dec, exactNumberAsText, QTY_PLACES, roundDown, sumOf, toCents } from '../money.js';
import { Refusal } from '../refusal.js';

// What a holder says of units from another firm is a list of `{ acquired_on, qty, cost_aud }`. Null is "not known".

const MOST_PARCELS = 2000;
const CGT_BEGAN = '1985-09-20';

export const figure = (places, message) =>
  z.preprocess(
    exactNumberAsText,
    z.string(message).regex(new RegExp(`^\\d{1,12}(\\.\\d{1,${places}}0{0,20})?$`), { error: message, abort: true }),
  );

export const unitsOrNone = figure(QTY_PLACES, 'Enter a number of units');
export const units = unitsOrNone.refine(qty => dec(qty).gt(0), 'Enter a number above zero');

const givenParcel = z
  .object({
    acquired_on: givenDate('Enter the date on which you bought them')
      .refine(
        date => date >= CGT_BEGAN,
        `Units from before ${formatDate(CGT_BEGAN)} have no capital gains tax. Leave their date and cost empty.`,
      )
      .nullable()
      .default(null),
    qty: units,
    cost_aud: figure(CASH_PLACES, 'Enter the cost in dollars and cents')
      .nullable()
      .default(null)
      .describe('Of the whole parcel, with fees'),
  })
  .refine(parcel => parcel.acquired_on || parcel.cost_aud === null, {
    path: ['acquired_on'],
    error: 'A cost needs the date on which you bought them',
  });

export const givenParcels = z.array(givenParcel).max(MOST_PARCELS, `A holding can have ${MOST_PARCELS} parcels`);

export const lacksCosts = parcels => parcels.some(parcel => parcel.cost_aud === null);

/** The parcels of a holding that was all owned by the Sydney date `ownedBy`. With none given, nothing is known of it. */
export function checkedParcels({ symbol, qty, parcels }, ownedBy) {
  if (!parcels?.length) return withUnknownRest([], qty);
  const refuse = message => new Refusal('invalid_request', message, { field: 'parcels' });
  const total = sumOf(parcels, 'qty');
  if (!total.eq(qty)) throw refuse(`The parcels of ${symbol} add up to ${formatQty(total)}, not ${formatQty(qty)}`);
  if (parcels.some(parcel => parcel.acquired_on > ownedBy))
    throw refuse(`A parcel of ${symbol} cannot have been bought after ${formatDate(ownedBy)}`);
  return parcels;
}

/** The same parcels once a split has made their units `rescaled`, of which `qty` move. The rest keep their share of the cost. */
export function splitParcels(parcels, rescaled, qty) {
  const before = sumOf(parcels, 'qty');
  const scaled = parcels.map(parcel => ({
    ...parcel,
    qty: roundDown(dec(parcel.qty).times(qty).div(before), QTY_PLACES).toFixed(),
    cost_aud: parcel.cost_aud && toCents(dec(parcel.cost_aud).times(qty).div(rescaled)).toFixed(),
  }));
  const last = scaled.pop();
  return [...scaled, { ...last, qty: dec(qty).minus(sumOf(scaled, 'qty')).toFixed() }];
}

/** Adds a parcel of which nothing is known, for whatever part of `qty` the others leave. */
export function withUnknownRest(parcels, qty) {
  const rest = dec(qty).minus(sumOf(parcels, 'qty'));
  return rest.gt(0) ? [...parcels, { acquired_on: null, qty: rest.toFixed(), cost_aud: null }] : parcels;
}

/** The parcels of a holding of which `qty` arrived. A shortfall comes evenly out of each, and any more has an unknown cost. */
export function arrivedParcels(parcels, qty) {
  const asked = sumOf(parcels, 'qty');
  if (asked.lte(qty)) return withUnknownRest(parcels, qty);
  return splitParcels(parcels, asked, qty).filter(parcel => dec(parcel.qty).gt(0));
}
