import { dec, max, sumOf, ZERO } from '../../money.js';
import { leastPassing } from '../pool.js';
import { splitAmount, splitTowardsTargets } from '../split.js';

export const NEAR_ENOUGH_POINTS = 1;
export const MOST_RUNS = 1000;

/** How many percentage points the furthest of `legs` (`{ pct, value }`) is from its target. */
export function driftOf(legs) {
  const worth = sumOf(legs, 'value');
  if (worth.eq(0)) return ZERO;
  return legs.map(leg => dec(leg.value).times(100).div(worth).minus(leg.pct).abs()).reduce(max);
}

/** How many runs of `amount` would bring every leg near enough to its target if prices stood still. Null if too many. */
export function runsToTargets(legs, amount, { keepToTargets }) {
  const percentages = legs.map(leg => leg.pct);
  const runs = leastPassing(MOST_RUNS + 1, count => {
    const paid = dec(amount).times(count);
    const shares = keepToTargets ? splitTowardsTargets(paid, legs) : splitAmount(paid, percentages);
    return driftOf(legs.map((leg, at) => ({ ...leg, value: shares[at].plus(leg.value) }))).lte(NEAR_ENOUGH_POINTS);
  });
  return runs > MOST_RUNS ? null : runs;
}
