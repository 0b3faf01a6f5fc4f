import { sydneyDate } from '../calendar/dates.js';
import { dec, min, ZERO } from '../money.js';
import { discountOn, isDiscountable, isIndexed } from './discount.js';

export const NO_GAINS = { proceeds: ZERO, cost: ZERO, discountable_gains: ZERO, other_gains: ZERO, losses: ZERO };

/** Adds Sydney dates and the result to the sale of one parcel. A loss is a negative `gain_aud`. */
export function assessDisposal(disposal, accountType) {
  const boughtOn = sydneyDate(disposal.acquired_at);
  const soldOn = sydneyDate(disposal.disposed_at);
  const gain = dec(disposal.proceeds_aud).minus(disposal.cost_aud);
  return {
    ...disposal,
    acquired_on: boughtOn,
    disposed_on: soldOn,
    gain_aud: gain.toFixed(2),
    discountable: gain.gt(0) && isDiscountable({ accountType, boughtOn, soldOn }),
  };
}

/** Adds an assessed disposal to a year's totals. Each parcel is an asset of its own, so gains and losses never net here. */
export function addDisposal(totals, { proceeds_aud, cost_aud, gain_aud, discountable }) {
  const gain = dec(gain_aud);
  const gainsField = discountable ? 'discountable_gains' : 'other_gains';
  const field = gain.lt(0) ? 'losses' : gainsField;
  return {
    ...totals,
    proceeds: totals.proceeds.plus(proceeds_aud),
    cost: totals.cost.plus(cost_aud),
    [field]: totals[field].plus(gain.abs()),
  };
}

/** Sets losses against undiscounted gains first, which leaves the most to discount, and discounts last. */
export function settleYear({ totals, broughtForward = ZERO, accountType, year }) {
  const gains = totals.discountable_gains.plus(totals.other_gains);
  const known = { ...totals, gains, loss_brought_forward: broughtForward };
  if (isIndexed(accountType, year)) {
    return { ...known, losses_applied: null, discount: null, net_gain: null, loss_carried_forward: null };
  }

  const available = totals.losses.plus(broughtForward);
  const applied = min(available, gains);
  const afterLosses = gains.minus(applied);
  const discount = discountOn(min(afterLosses, totals.discountable_gains), accountType);
  return {
    ...known,
    losses_applied: applied,
    discount,
    net_gain: afterLosses.minus(discount),
    loss_carried_forward: available.minus(applied),
  };
}

/**
 * Settles every year up to `year`, each handing its unused losses to the next. `totalsByYear` and `enteredLosses`
 * are Maps by year; an entered loss is one made outside Brolga and brought into that year.
 */
export function settleYears({ totalsByYear, enteredLosses, accountType, year }) {
  let settled = { loss_carried_forward: ZERO };
  for (let each = Math.min(year, ...totalsByYear.keys(), ...enteredLosses.keys()); each <= year; each += 1) {
    // After an indexed year, what is left of the losses is not known.
    const broughtForward = settled.loss_carried_forward?.plus(enteredLosses.get(each) ?? 0) ?? null;
    settled = settleYear({ totals: totalsByYear.get(each) ?? NO_GAINS, broughtForward, accountType, year: each });
  }
  return settled;
}
