import { sydneyDate } from '#core/calendar/dates';
import { dec, sumIfKnown } from '#core/money';
import { costBaseOf } from '#core/tax/costBase';
import { UNKNOWN } from '../write/listing.js';

const PARCEL_SIGNS = { transfer_in: 1, carry_in: 1, transfer_out: -1 };

function costChangeOf({ kind, parcels, cost_change: change }) {
  if (kind !== 'carve_out') return change?.amount;
  return sumIfKnown(parcels.map(parcel => parcel.cost_aud))?.neg() ?? UNKNOWN;
}

/** What someone needs to enter a movement by hand. Units that come or go with their own dates and costs get a line a parcel. */
export function linesToEnter({ parcels, ratio, ...movement }) {
  const sign = PARCEL_SIGNS[movement.kind];
  if (!sign) {
    const type = ratio ? `${movement.type}, ${ratio.to} for ${ratio.from}` : movement.type;
    return [{ ...movement, type, cost_change_aud: costChangeOf({ ...movement, parcels }) }];
  }
  const isTransfer = movement.kind !== 'carry_in';
  return parcels.map(({ qty, acquired_at: at, ...parcel }) => ({
    ...movement,
    qty: dec(qty).times(sign).toFixed(),
    amount_aud: null,
    acquired_on: isTransfer && !at ? UNKNOWN : sydneyDate(at ?? movement.at),
    cost_aud: costBaseOf(parcel) ?? UNKNOWN,
  }));
}
