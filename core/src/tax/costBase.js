import { dec, max, ZERO } from '../money.js';

/** Applies `changes` to a cost. What would take it below zero is one of the `excesses`, each a gain on its date. */
export function followCost(paid, changes) {
  const excesses = [];
  let cost = dec(paid);
  for (const { on, amount } of changes) {
    const changed = cost.plus(amount);
    if (changed.lt(0)) excesses.push({ on, amount: changed.neg() });
    cost = max(changed, 0);
  }
  return { cost, excesses };
}

/** What a parcel cost, after every change to that. Null if it is unknown. */
export const costBaseOf = ({ cost_aud: paid, cost_changes: changes }) =>
  paid === null ? null : followCost(paid, changes ?? []).cost;

/**
 * As `followCost`, from a `first` cost of `{ on, amount }`, and with the `costs` that remain to be indexed. A reduction
 * comes off the cost as indexed to its quarter, and the rest is indexed from there. An increase is a cost of its own.
 */
export function followIndexedCost(first, changes, { index, indexedFrom }) {
  const excesses = [];
  let [cost, costs] = [dec(first.amount), [first]];
  for (const { on, amount } of changes) {
    if (dec(amount).gte(0)) costs.push({ on, amount });
    else {
      const indexed = index.total(costs, on).plus(amount);
      const left = on >= indexedFrom ? indexed : cost.plus(amount);
      if (left.lt(0)) excesses.push({ on, amount: left.neg() });
      costs = [{ on, amount: left.lt(0) ? ZERO : indexed }];
    }
    cost = max(cost.plus(amount), 0);
  }
  return { cost, costs, excesses };
}
