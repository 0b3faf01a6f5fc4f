import { addDays, DAY_MS, sydneyDate } from '../calendar/dates.js';
import { dec, sum, toCents, ZERO } from '../money.js';
import { firstDayOf, yearOfDate } from '../tax/years.js';

// A parcel's `cost_aud` is what was paid for it. Its `cost_changes`, if any, are `{ on, amount }`, oldest first:
// what tax law adds to that cost, or takes off it, on each date. One that `is_payment` is capital returned in cash.

/** Changes of one date are netted, as a fund's are for a year. */
function withChange(changes, { amount, ...added }) {
  const earlier = changes?.find(change => change.on === added.on && change.is_payment === added.is_payment);
  const others = changes?.filter(change => change !== earlier) ?? [];
  const netted = {
    ...added,
    amount: dec(amount)
      .plus(earlier?.amount ?? 0)
      .toFixed(),
  };
  return [...others, netted].sort((a, b) => a.on.localeCompare(b.on));
}

/** The `cost_changes` that are `taken` with `qty` of a parcel's units, and those `left` with the rest. */
export function divideChanges({ cost_changes: changes, qty: held }, qty) {
  if (!changes) return {};
  const shareOf = amount => toCents(dec(amount).times(qty).div(held));
  const part = amountOf => ({
    cost_changes: changes.map(change => ({ ...change, amount: amountOf(change.amount).toFixed() })),
  });
  return { taken: part(shareOf), left: part(amount => dec(amount).minus(shareOf(amount))) };
}

/** Whole cents in proportion to `weights`, which add up to `amount` unless every weight is zero. */
export function spread(amount, weights) {
  let [left, weightLeft] = [dec(amount), sum(weights)];
  return weights.map(weight => {
    const share = weightLeft.eq(0) ? ZERO : toCents(left.times(weight).div(weightLeft));
    [left, weightLeft] = [left.minus(share), weightLeft.minus(weight)];
    return share;
  });
}

/** A parcel's units times the days that it was held at another firm, in the financial year that ends `on`. */
export function unitDaysElsewhere({ qty, acquired_at, held_since }, on) {
  const from = Math.max(Date.parse(sydneyDate(acquired_at)), Date.parse(firstDayOf(yearOfDate(on))));
  const until = Math.min(Date.parse(sydneyDate(held_since)), Date.parse(addDays(on, 1)));
  return dec(qty).times(Math.max(until - from, 0) / DAY_MS);
}

const WEIGHTS = {
  units: parcel => parcel.qty,
  days_elsewhere: (parcel, { on, at }) =>
    +new Date(parcel.held_since) === +new Date(at) ? unitDaysElsewhere(parcel, on) : ZERO,
};

/**
 * The parcels that a movement's `cost_change`, `{ on, amount, by }`, alters. It is shared `by` the units held or, among
 * the parcels that arrived at the movement's time, by their days elsewhere. A capital return also has what was
 * `returned`, in the instrument's currency.
 */
export function changedParcels(parcels, { cost_change: { on, amount, by, returned }, at }) {
  const weightOf = parcel => WEIGHTS[by](parcel, { on, at });
  const sharing = parcels.filter(parcel => dec(weightOf(parcel)).gt(0));
  const shares = spread(amount, sharing.map(weightOf));
  return sharing.map((parcel, index) => ({
    ...parcel,
    cost_changes: withChange(parcel.cost_changes, { on, amount: shares[index], ...(returned && { is_payment: true }) }),
  }));
}
