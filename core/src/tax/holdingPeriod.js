import { DAY_MS, sydneyDate } from '../calendar/dates.js';
import { dec, min, sumOf, toCents, ZERO } from '../money.js';
import { isForeignOn } from './taxpayer.js';

export const DAYS_AT_RISK = 45;
const SMALL_HOLDER_CREDITS = 5000;
// Units that are given up in a takeover stop being at risk, even with rollover.
const SALES = ['dispose', 'exchange'];

/** Neither the day of purchase nor the day of sale counts. */
const daysHeld = (from, until) => (Date.parse(sydneyDate(until)) - Date.parse(sydneyDate(from))) / DAY_MS - 1;

const lotsOf = ({ parcels, acquired_at, at, qty }) =>
  [...(parcels ?? [{ acquired_at: acquired_at ?? at, qty }])].sort(
    (a, b) => new Date(a.acquired_at) - new Date(b.acquired_at),
  );

/**
 * How many of the units held at `cutOff` were sold within 45 days of their purchase. The law matches each sale to the
 * latest purchases, whatever the account's method, so one holding's `movements` of 46 days either side are enough.
 */
export function unitsSoldTooSoon(movements, cutOff) {
  const lots = [];
  // Quantities are kept in the units of the first movement, of which one has since become `scale`.
  let [scale, scaleAtCutOff, tooSoon] = [dec(1), dec(1), ZERO];

  function takeOut({ kind, qty, at }, isBefore) {
    for (let left = dec(qty).neg().div(scale); left.gt(0) && lots.length > 0;) {
      const lot = lots.pop();
      const used = min(left, lot.qty);
      const hasEarned = lot.isBefore && !isBefore;
      if (SALES.includes(kind) && hasEarned && daysHeld(lot.acquired_at, at) < DAYS_AT_RISK)
        tooSoon = tooSoon.plus(used);
      if (used.lt(lot.qty)) lots.push({ ...lot, qty: lot.qty.minus(used) });
      left = left.minus(used);
    }
  }

  for (const movement of movements) {
    const isBefore = new Date(movement.at) < new Date(cutOff);
    if (movement.kind === 'split') scale = scale.times(movement.ratio.to).div(movement.ratio.from);
    else if (movement.qty < 0) takeOut(movement, isBefore);
    else if (movement.qty > 0)
      for (const lot of lotsOf(movement)) lots.push({ ...lot, qty: dec(lot.qty).div(scale), isBefore });
    if (isBefore) scaleAtCutOff = scale;
  }
  return tooSoon.times(scaleAtCutOff);
}

/**
 * The franking credit that cannot be claimed on each of a year's payments, which are `{ date, qty, credit, sold_too_soon }`.
 * An individual whose credits are under 5,000 need not have held for 45 days. A foreign resident can claim none.
 */
export function deniedCredits(payments, taxpayer) {
  const isExempt = taxpayer.type === 'individual' && sumOf(payments, 'credit').lt(SMALL_HOLDER_CREDITS);
  return payments.map(({ date, qty, credit, sold_too_soon: sold = ZERO }) => {
    if (isForeignOn(taxpayer, date)) return dec(credit);
    return isExempt || sold.eq(0) ? ZERO : toCents(min(sold, qty).times(credit).div(qty));
  });
}
