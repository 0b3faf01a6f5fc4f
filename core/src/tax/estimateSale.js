import { sydneyDate } from '../calendar/dates.js';
import { dec, sumOf, toCents } from '../money.js';
import { applyMovement } from '../parcels/holding.js';
import { assessDisposal } from './capitalGains.js';
import { discountWait } from './discount.js';

const LONGEST_WAIT_DAYS = 30;

/**
 * What selling `qty` now would do, worked out as the books would. A parcel's `wait_days` is set where it would
 * be sold at a gain within 30 days of becoming eligible for the discount.
 */
export function estimateSale({ account, parcels, qty, proceedsAud, now, expiry }) {
  const today = sydneyDate(now);
  const sale = {
    kind: 'dispose',
    qty: dec(qty).neg(),
    amount_aud: toCents(proceedsAud),
    method: account.parcel_method,
    at: now,
  };
  const used = applyMovement({ qty: sumOf(parcels, 'qty'), cost: '0', parcels }, sale).disposals.map(disposal => {
    const assessed = assessDisposal(disposal, account.type);
    const wait = discountWait({ accountType: account.type, boughtOn: assessed.acquired_on, today, expiry });
    const days = wait.discount_days;
    const isWorthKnowing = days > 0 && days <= LONGEST_WAIT_DAYS && dec(assessed.gain_aud).gt(0);
    return { ...assessed, ...wait, wait_days: isWorthKnowing ? days : null };
  });
  return { parcels: used, gain_aud: sumOf(used, 'gain_aud') };
}
