import { dec, max, sum, toCents } from '../money.js';
import { intrinsicValue } from './contracts.js';

// A leg is `{ instrument, qty, cost }`: shares, or contracts of one expiry. A sale has a negative qty and cost.

const worthOf = ({ instrument, qty }, price) =>
  (instrument.class === 'option' ? intrinsicValue(instrument, price) : dec(price))
    .times(qty)
    .times(instrument.multiplier);

/** The legs' profit at expiry with the underlying at `price`. */
export const payoffAt = (legs, price) => sum(legs.map(leg => worthOf(leg, price).minus(leg.cost)));

/** Zero and the strikes, ascending. The payoff is a straight line between each and the next, and after the last. */
function cornersOf(legs) {
  const strikes = legs.map(leg => dec(leg.instrument.strike ?? 0).toFixed());
  return [...new Set(['0', ...strikes])].map(dec).sort((a, b) => a.cmp(b));
}

/** The underlying's prices at expiry where the legs turn from loss to profit, or back. */
export function breakEvens(legs) {
  const corners = cornersOf(legs);
  return corners.flatMap((from, index) => {
    const to = corners[index + 1];
    const run = to ? to.minus(from) : dec(1);
    const slope = payoffAt(legs, from.plus(run)).minus(payoffAt(legs, from)).div(run);
    if (slope.eq(0)) return [];
    const crossing = from.minus(payoffAt(legs, from).div(slope));
    return crossing.gt(from) && (!to || crossing.lte(to)) ? [toCents(crossing)] : [];
  });
}

/** Nothing is ever held short, so the worst outcome is at a corner. */
export const mostLost = legs =>
  toCents(cornersOf(legs).reduce((worst, price) => max(worst, payoffAt(legs, price).neg()), 0));

/** Points `{ x: price, y: profit }` that take in every strike and break-even, and `spot`. */
export function payoffCurve(legs, spot) {
  const marks = [...cornersOf(legs).slice(1), ...breakEvens(legs), dec(spot)].sort((a, b) => a.cmp(b));
  const [first, last] = [marks[0], marks[marks.length - 1]];
  const margin = max(last.minus(first).times('0.4'), dec(spot).times('0.06'));
  return [toCents(max(first.minus(margin), 0)), ...marks, toCents(last.plus(margin))].map(price => ({
    x: price,
    y: payoffAt(legs, price),
  }));
}
