import { makeDate } from '../calendar/dates.js';
import { dec, max, roundTo, sum, toCents } from '../money.js';

export const quarterEndOf = date => makeDate(Number(date.slice(0, 4)), Math.ceil(date.slice(5, 7) / 3) * 3 + 1, 0);

/** Indexes by the imported `quarters`. The latest before it stands in for one that is missing, which joins `awaited`. */
export function createIndex(quarters = []) {
  const awaited = new Set();

  function cpiOf(quarterEnd) {
    const latest = quarters.findLast(quarter => quarter.quarter_end <= quarterEnd);
    if (latest?.quarter_end !== quarterEnd) awaited.add(quarterEnd);
    return latest?.cpi;
  }

  function factor(spentOn, date) {
    const [from, to] = [spentOn, date].map(quarterEndOf);
    if (from >= to) return 1;
    const [then, now] = [cpiOf(from), cpiOf(to)];
    return then ? max(roundTo(dec(now).div(then), 3), 1) : 1;
  }

  return {
    awaited,
    /** What `costs`, each `{ on, amount }`, come to on `date`. */
    total: (costs, date) => sum(costs.map(({ on, amount }) => toCents(dec(amount).times(factor(on, date))))),
  };
}
