import { sydneyDate } from '../calendar/dates.js';
import { sumIfKnown, sumOf } from '../money.js';
import { discountWait } from './discount.js';
import { estimateSale } from './estimateSale.js';

/** Each parcel's wait for the discount, and its gain at the `position`'s value. Without a value, gains are null. */
export function valueParcels({ account, taxpayer = account, parcels, position, now, expiry }) {
  const qty = sumOf(parcels, 'qty');
  // The two are read separately, so after a trade one can be ahead of the other.
  const proceedsAud = qty.gt(0) && qty.eq(position?.qty ?? 0) ? position.market_value_aud : null;
  const sale = proceedsAud ? estimateSale({ account, taxpayer, parcels, qty, proceedsAud, now }) : null;
  const gains = new Map(sale?.parcels.map(sold => [sold.parcel_id, sold.gain_aud]));
  return {
    cost_aud: sumIfKnown(parcels.map(parcel => parcel.cost_aud)),
    gain_aud: sale?.gain_aud ?? null,
    parcels: parcels.map(parcel => {
      const boughtOn = sydneyDate(parcel.acquired_at);
      const wait = discountWait({ taxpayer, boughtOn, today: sydneyDate(now), expiry });
      return { ...parcel, ...wait, acquired_on: boughtOn, gain_aud: gains.get(parcel.id) ?? null };
    }),
  };
}
