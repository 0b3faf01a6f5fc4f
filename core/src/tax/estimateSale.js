import { sydneyDate } from '../calendar/dates.js';
import { dec, sum, sumIfKnown, sumOf, toCents } from '../money.js';
import { applyMovement } from '../parcels/holding.js';
import { assessDisposal, assessExcesses } from './assessParcel.js';
import { discountWait } from './discount.js';

const LONGEST_WAIT_DAYS = 30;

function partOf(parcels, field) {
  const parts = parcels.flatMap(parcel => parcel[field] ?? []);
  return parts.length > 0 ? sum(parts) : null;
}

/**
 * What selling `qty` now would do, worked out as the books would. `parcels` and `taxpayer` are as the API gives them.
 * A parcel's `wait_days` is set where it would be sold at a gain within 30 days of having been held for a year.
 */
export function estimateSale({ account, taxpayer = account, parcels, qty, proceedsAud, now, expiry }) {
  const today = sydneyDate(now);
  const sale = {
    kind: 'dispose',
    qty: dec(qty).neg(),
    amount_aud: toCents(proceedsAud),
    method: account.parcel_method,
    at: now,
  };
  const asBooked = parcels.map(parcel => ({ ...parcel, cost_aud: parcel.paid_aud ?? parcel.cost_aud }));
  const resetPrices = new Map(parcels.map(parcel => [parcel.id, parcel.reset_price]));
  const disposals = applyMovement({ qty: sumOf(parcels, 'qty'), cost: '0', parcels: asBooked }, sale).disposals.map(
    disposal => ({ ...disposal, reset_price: resetPrices.get(disposal.parcel_id) }),
  );
  const used = disposals.map(disposal => {
    const assessed = assessDisposal(disposal, taxpayer);
    const wait = discountWait({ taxpayer, boughtOn: assessed.acquired_on, today, expiry });
    const days = wait.discount_days;
    const isWorthKnowing = days > 0 && days <= LONGEST_WAIT_DAYS && assessed.gain_aud > 0;
    return { ...assessed, ...wait, wait_days: isWorthKnowing ? days : null };
  });
  const broughtOn = disposals
    .flatMap(disposal => assessExcesses(disposal, taxpayer))
    .filter(excess => excess.disposed_on === today);
  const results = [...used, ...broughtOn];
  return {
    parcels: used,
    gain_aud: sumIfKnown(results.map(result => result.gain_aud)),
    deferred_aud: partOf(results, 'deferred_aud'),
    later_aud: partOf(results, 'later_aud'),
  };
}
