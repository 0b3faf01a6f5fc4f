import { dec, divideDownToCents, max, sum } from '../money.js';

const CENT = dec('0.01');

/** Divides `amount` by `weights` into whole cents that add up to it. Odd cents go to the largest remainders. */
export function splitAmount(amount, weights) {
  const total = sum(weights);
  // Remainders are compared before dividing, so that equal ones tie exactly and the earlier wins.
  const parts = weights.map(weight => {
    const scaled = dec(amount).times(weight);
    const share = divideDownToCents(scaled, total);
    return { share, remainder: scaled.minus(share.times(total)) };
  });
  const oddCents = dec(amount)
    .minus(sum(parts.map(part => part.share)))
    .times(100)
    .toNumber();
  const favoured = [...parts].sort((a, b) => b.remainder.cmp(a.remainder)).slice(0, oddCents);
  return parts.map(part => (favoured.includes(part) ? part.share.plus(CENT) : part.share));
}

/** Percentages for `count` legs, as equal as two decimals allow. */
export const evenPercentages = count => splitAmount(100, Array(count).fill(1));

/**
 * Divides `amount` among `legs` (`{ pct, value }`) so that those furthest under their percentage, in dollars, are
 * topped up first, until they are level with the next furthest. A leg that is over gets nothing and gives nothing.
 */
export function splitTowardsTargets(amount, legs) {
  if (dec(amount).eq(0)) return legs.map(() => dec(0));
  const worthAfter = sum(legs.map(leg => leg.value)).plus(amount);
  const totalPct = sum(legs.map(leg => leg.pct));
  const gaps = legs.map(leg => worthAfter.times(leg.pct).div(totalPct).minus(leg.value));

  const widestFirst = [...gaps].sort((a, b) => b.cmp(a));
  const gapLeftIfShared = count => sum(widestFirst.slice(0, count)).minus(amount).div(count);
  let count = 1;
  while (count < gaps.length && gapLeftIfShared(count).lt(widestFirst[count])) count += 1;
  const gapLeft = gapLeftIfShared(count);
  return splitAmount(
    amount,
    gaps.map(gap => max(gap.minus(gapLeft), 0)),
  );
}
