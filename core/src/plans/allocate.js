import { isCoin } from '../crypto/strategyLimit.js';
import { dec, max, min, sum, sumOf, ZERO } from '../money.js';
import { spendingPower, tradeOf } from '../orders/pricing.js';
import { takesFractions } from '../orders/sizes.js';
import { Refusal } from '../refusal.js';
import { splitAmount, splitTowardsTargets } from './split.js';
import { sizeWholeUnits } from './wholeUnits.js';

const isPooled = leg => !takesFractions(leg.instrument);
const isFree = leg => !leg.obstacle;

function shareAmong(legs, amount, keepToTargets) {
  const setShares = (some, shares) => some.forEach((leg, index) => (leg.share = shares[index]));
  setShares(
    legs,
    splitAmount(
      amount,
      legs.map(leg => leg.pct),
    ),
  );
  // A leg that cannot be bought falls ever further behind. It keeps its plain share, or it would take everything.
  const free = legs.filter(isFree);
  if (keepToTargets) setShares(free, splitTowardsTargets(sumOf(free, 'share'), free));
}

/** Carry is a note, not a hold: what `spareCash` no longer covers is dropped, evenly and never leaving a debt. */
function dropUncoveredCarry(legs, spareCash) {
  const uncovered = sumOf(legs, 'carry').minus(spareCash);
  if (uncovered.lte(0)) return;
  const purses = [legs.filter(isPooled), ...legs.filter(leg => !isPooled(leg)).map(leg => [leg])];
  const carryOf = some => max(sumOf(some, 'carry'), 0);
  splitAmount(uncovered, purses.map(carryOf)).forEach((cut, index) => {
    if (cut.eq(0)) return;
    const purse = purses[index];
    const weights = purse.map(leg => carryOf([leg]));
    splitAmount(cut, weights).forEach((part, position) => (purse[position].dropped = part));
  });
}

/** Leaves out each coin leg that `coinRoom` does not cover, and shares again, so that it draws nothing from the others. */
function budgetLegs(legs, terms) {
  const { amount, cash, keepToTargets, coinRoom } = terms;
  shareAmong(legs, amount, keepToTargets);
  dropUncoveredCarry(legs, dec(cash).minus(amount));
  for (const leg of legs) leg.budget = leg.share.plus(leg.carry).minus(leg.dropped);
  if (!coinRoom) return;

  const coins = legs.filter(leg => isFree(leg) && isCoin(leg.instrument) && leg.budget.gt(0));
  const over = coins.find((leg, index) => sumOf(coins.slice(0, index + 1), 'budget').gt(coinRoom));
  if (!over) return;
  over.obstacle = 'strategy_limit';
  budgetLegs(legs, terms);
}

/** Legs in whole units share a pool. One that cannot be bought, or has left the pool, still owes what it borrowed. */
function sizePooledLegs(legs, terms) {
  const free = legs.filter(leg => isPooled(leg) && isFree(leg));
  const debts = legs.filter(leg => !free.includes(leg)).map(leg => min(leg.budget, 0));
  sizeWholeUnits(free, sumOf(free, 'budget').plus(sum(debts)), terms).forEach(
    ({ units, cost, target, most }, index) => {
      if (units > 0) free[index].wanted = { cost, size: { qty: String(units), budget: most, target_total: target } };
    },
  );
}

function sizeByAmount(leg, fxRate) {
  const notional = spendingPower(leg.trade, leg.budget, fxRate);
  if (notional.gt(0)) leg.wanted = { cost: leg.budget, size: { notional: notional.toFixed(), budget: leg.budget } };
}

function buy(leg, placeOrder) {
  const { instrument, share, budget, dropped, wanted } = leg;
  // A leg that fails gives back this run's money, once that has repaid what it borrowed, and keeps its carry.
  const ownMoney = max(min(share, budget), 0);
  const outcome = ({ note = null, order = null, returned = ZERO, returnable = ZERO }) => {
    const reserved = dec(order?.estimate.max_total ?? 0);
    return {
      symbol: instrument.symbol,
      share,
      carry_before: dec(leg.carry),
      carry_after: budget.minus(reserved).minus(returned),
      dropped,
      returned: returned.plus(dropped),
      reserved,
      returnable,
      note,
      order,
    };
  };
  if (leg.obstacle) return outcome({ note: leg.obstacle, returned: ownMoney });
  if (!wanted) return outcome({ note: 'too_small' });

  const returnable = min(wanted.cost, ownMoney);
  try {
    const request = { symbol: instrument.symbol, side: 'buy', type: 'market', tif: 'day', ...wanted.size };
    return outcome({ order: placeOrder({ pay_currency: leg.trade.payCurrency, ...request }), returnable });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return outcome(error.code === 'below_minimum' ? { note: 'too_small' } : { note: error.code, returned: returnable });
  }
}

/**
 * The one allocator, for plans, previews and baskets. It turns `amount` into at most one order for each leg.
 *
 *   legs        [{ instrument, pct, quote, carry, value (of its holding, for keepToTargets), obstacle }]
 *   cash        available in `currency`, and at least `amount`
 *   carries     true for a plan, whose pooled legs may borrow from one another because later runs repay it
 *   coinRoom    the most that may go into coins, in `currency`, where the account has a strategy limit
 *   placeOrder  takes a request with a `budget`, and gives an order with its `estimate` or throws a Refusal
 *
 * For every leg that it gives, share + carry_before = reserved + carry_after + returned.
 * `reserved` is the most that its order can cost, and `note` says why it has none.
 */
export function allocate(
  { amount, currency, cash, carries, keepToTargets, coinRoom, legs: given },
  { rates, fxRate, placeOrder },
) {
  const legs = given.map(leg => ({
    dropped: ZERO,
    ...leg,
    trade: tradeOf({ side: 'buy', pay_currency: currency }, leg.instrument, rates),
  }));
  budgetLegs(legs, { amount, cash, keepToTargets, coinRoom });

  sizePooledLegs(legs, { carries, fxRate });
  for (const leg of legs) if (isFree(leg) && !isPooled(leg)) sizeByAmount(leg, fxRate);
  return legs.map(leg => buy(leg, placeOrder));
}
