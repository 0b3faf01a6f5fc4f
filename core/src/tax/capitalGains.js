import { dec, max, min, ZERO } from '../money.js';
import { discountOn, getsDiscount, isIndexed } from './discount.js';

/** `later_gains` are those of the `other_gains` that were made under indexation, and `fund_gains` are within both kinds. */
export const NO_GAINS = {
  ...{ proceeds: ZERO, cost: ZERO, discountable_gains: ZERO, other_gains: ZERO, losses: ZERO },
  ...{ later_gains: ZERO, fund_gains: ZERO, is_known: true },
};

function addResult(totals, result, { discountable = false, isLater = false }) {
  const gain = dec(result);
  const gainsField = discountable ? 'discountable_gains' : 'other_gains';
  const field = gain.lt(0) ? 'losses' : gainsField;
  totals[field] = totals[field].plus(gain.abs());
  if (isLater && gain.gt(0)) totals.later_gains = totals.later_gains.plus(gain);
  return totals;
}

/** Adds an assessed disposal to a year's totals. Each parcel is an asset of its own, so gains and losses never net here. */
export function addDisposal(before, { proceeds_aud, cost_aud, gain_aud, deferred_aud, later_aud, discountable }) {
  const totals = { ...before, proceeds: before.proceeds.plus(proceeds_aud), cost: before.cost.plus(cost_aud ?? 0) };
  if (gain_aud === null) return { ...totals, is_known: false };
  if (later_aud === null) return addResult(totals, gain_aud, { discountable });
  return addResult(addResult(totals, deferred_aud ?? 0, { discountable }), later_aud, { isLater: true });
}

/** Adds the gains that a fund attributed on `date`. Its discount is undone, since the holder's losses come first. */
export function addFundGains(before, { discounted_gain, other_gain }, taxpayer, date) {
  const grossedUp = dec(discounted_gain).times(2);
  const totals = { ...before, fund_gains: before.fund_gains.plus(grossedUp).plus(other_gain) };
  addResult(totals, grossedUp, { discountable: getsDiscount(taxpayer, date) });
  return addResult(totals, other_gain, { isLater: isIndexed(taxpayer, date) });
}

const UNSETTLED = {
  ...{ losses_applied: null, discount: null, net_gain: null },
  ...{ later_net_gain: null, loss_carried_forward: null },
};

/**
 * Sets losses against undiscounted gains first, which leaves the most to discount, and discounts last. Gains made
 * under indexation are the exception: by law, losses reach them only after all others.
 */
export function settleYear({ totals, broughtForward = ZERO, accountType }) {
  const gains = totals.discountable_gains.plus(totals.other_gains);
  const known = { ...totals, gains, loss_brought_forward: broughtForward };
  if (!totals.is_known || broughtForward === null) return { ...known, ...UNSETTLED };

  const available = totals.losses.plus(broughtForward);
  const applied = min(available, gains);
  const afterLosses = gains.minus(applied);
  const earlierLeft = max(afterLosses.minus(totals.later_gains), 0);
  const discount = discountOn(min(earlierLeft, totals.discountable_gains), accountType);
  return {
    ...known,
    losses_applied: applied,
    discount,
    net_gain: afterLosses.minus(discount),
    later_net_gain: afterLosses.minus(earlierLeft),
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
    // After a year with an unknown result, what is left of the losses is unknown too.
    const broughtForward = settled.loss_carried_forward?.plus(enteredLosses.get(each) ?? 0) ?? null;
    settled = settleYear({ totals: totalsByYear.get(each) ?? NO_GAINS, broughtForward, accountType });
  }
  return settled;
}
