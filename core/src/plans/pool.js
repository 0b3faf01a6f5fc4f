import { dec, max, min, roundDown, roundUp, sum } from '../money.js';

// A leg here is `{ budget, price, costOf(units) }`, where `costOf` includes fees and `price` does not.

// Up to this many units, handing them out one by one is the quickest way.
const FEW_UNITS = 24;

/** The least whole number from 0 to `most` that passes `test`, which once true stays true. */
export function leastPassing(most, test) {
  let [low, high] = [0, most];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (test(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/**
 * Handing out units to the leg with the most left wears all the legs down to a common level. This finds a level
 * near the lowest that the pool can pay for, so that a million cheap units take no longer than a hundred.
 */
function headStart(legs, pool, cheapest) {
  const step = max(cheapest, '0.01');
  const unitsDownTo = level =>
    legs.map(({ budget, price, costOf }) => {
      const excess = max(dec(budget).minus(level), 0);
      return leastPassing(roundUp(excess.plus(step).div(price), 0).toNumber(), units => costOf(units).gte(excess));
    });
  const isAffordable = units => sum(legs.map((leg, index) => leg.costOf(units[index]))).lte(pool);
  const highest = roundUp(legs.reduce((most, leg) => max(most, leg.budget), 0).div(step), 0).toNumber();
  return unitsDownTo(step.times(leastPassing(highest, steps => isAffordable(unitsDownTo(step.times(steps))))));
}

/**
 * Whole units for legs that share `pool`: the leg with the most budget left (the earlier on a tie) gets one, again
 * and again, until the pool cannot pay for that leg's unit.
 */
export function shareOutUnits(legs, pool) {
  if (legs.length === 0 || dec(pool).lte(0)) return legs.map(() => 0);
  const cheapest = legs.map(leg => dec(leg.price)).reduce(min);
  const isFew = roundDown(cheapest.times(FEW_UNITS), 0).gte(pool);
  const units = isFew ? legs.map(() => 0) : headStart(legs, pool, cheapest);

  const costs = legs.map((leg, index) => leg.costOf(units[index]));
  const budgetsLeft = legs.map((leg, index) => dec(leg.budget).minus(costs[index]));
  let poolLeft = dec(pool).minus(sum(costs));
  for (;;) {
    const next = budgetsLeft.reduce((best, left, index) => (left.gt(budgetsLeft[best]) ? index : best), 0);
    const cost = legs[next].costOf(units[next] + 1);
    const extra = cost.minus(costs[next]);
    if (extra.gt(poolLeft)) return units;
    units[next] += 1;
    costs[next] = cost;
    budgetsLeft[next] = budgetsLeft[next].minus(extra);
    poolLeft = poolLeft.minus(extra);
  }
}

const unitsWithin = ({ price, costOf }, cash) =>
  leastPassing(roundUp(dec(cash).plus('0.01').div(price), 0).toNumber(), units => costOf(units + 1).gt(cash));

/**
 * Whole units for legs that have no carry to even things out later. Each gets what its own budget covers, and what
 * is left of `pool` goes a unit at a time to whichever leg that brings closest to its budget (the earlier on a tie).
 */
export function unitsNearBudgets(legs, pool) {
  const units = legs.map(leg => unitsWithin(leg, min(leg.budget, pool)));
  const costs = legs.map((leg, index) => leg.costOf(units[index]));
  let poolLeft = dec(pool).minus(sum(costs));

  // One more unit takes a leg past its budget, so a second could never bring it closer.
  const steps = legs
    .map(({ budget, costOf }, index) => ({
      index,
      under: dec(budget).minus(costs[index]),
      over: costOf(units[index] + 1).minus(budget),
    }))
    .filter(({ under, over }) => over.lt(under))
    .sort((a, b) => a.over.cmp(b.over));
  for (const { index, under, over } of steps) {
    const extra = under.plus(over);
    if (extra.gt(poolLeft)) continue;
    units[index] += 1;
    poolLeft = poolLeft.minus(extra);
  }
  return units;
}
