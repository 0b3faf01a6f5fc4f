import { isCoin } from '../../crypto/strategyLimit.js';
import { dec, max, min, percentOf, sum, sumOf, ZERO } from '../../money.js';
import { qtyStep, sizeDown } from '../../orders/sizes.js';

// A leg here is `{ symbol, instrument, pct, qty, value, free, obstacle }`. Its `qty` and AUD `value` are the source's
// own, and `free` is what the whole account may sell. A holding that has left the mix has a `pct` of zero.

const PRICES_MAY_MOVE_PCT = 2;

/** Legs that cannot be traded stay as they are, and the others share what they are worth together. */
function withExcess(legs) {
  const open = legs.filter(leg => !leg.obstacle);
  const [worth, pct] = [sumOf(open, 'value'), sumOf(open, 'pct')];
  const excessOf = leg => (leg.obstacle || pct.eq(0) ? ZERO : dec(leg.value).minus(worth.times(leg.pct).div(pct)));
  return legs.map(leg => ({ ...leg, excess: excessOf(leg) }));
}

/** Nothing is sold for the sake of a coin that could not then be bought. */
function withoutBarredCoins(given, coins) {
  const legs = withExcess(given);
  const coinLegs = legs.filter(leg => isCoin(leg.instrument));
  const wanted = coinLegs.findLast(leg => leg.excess.lt(0));
  if (!wanted) return legs;
  const isPastLimit = coins.roomAud && sumOf(coinLegs, 'excess').neg().gt(coins.roomAud);
  const obstacle = coins.isWarningAccepted ? isPastLimit && 'strategy_limit' : 'disclosure_required';
  if (!obstacle) return legs;
  return withoutBarredCoins(
    legs.map(leg => (leg === wanted ? { ...leg, obstacle } : leg)),
    coins,
  );
}

const unitsWorth = (leg, amount) => dec(leg.qty).times(amount).div(leg.value);

function saleOf(leg) {
  const { instrument, excess, qty, free } = leg;
  if (excess.lte(0)) return { selling: ZERO, note: leg.obstacle ?? null };
  const nearest = sizeDown(instrument, min(unitsWorth(leg, excess).plus(qtyStep(instrument).div(2)), qty));
  const selling = min(nearest, sizeDown(instrument, max(free, 0)));
  return { selling, note: selling.lt(nearest) ? 'set_aside' : null };
}

/** Gives each leg its `excess` over its target, the units that it is `selling`, and a `note` of what holds it back. */
export const sizeSales = (legs, coins) => withoutBarredCoins(legs, coins).map(leg => ({ ...leg, ...saleOf(leg) }));

/** Whether `qty` units, approved a moment ago, are still the sized leg's own to sell, and about what it is over by. */
export function isStillOver(leg, qty) {
  if (!leg?.excess.gt(0) || dec(qty).gt(leg.qty)) return false;
  const most = unitsWorth(leg, sum([leg.excess, percentOf(leg.value, PRICES_MAY_MOVE_PCT)]));
  return most.plus(qtyStep(leg.instrument).div(2)).gte(qty);
}
