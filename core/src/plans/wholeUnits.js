import { CASH_PLACES, convert, max, min, roundUp, sum, ZERO } from '../money.js';
import { chargesFor, isConverted, payTotalOf, valueAt } from '../orders/charges.js';
import { through } from '../orders/prices.js';
import { shareOutUnits, unitsNearBudgets } from './pool.js';
import { splitAmount } from './split.js';

function buyerOf({ budget, trade, quote }, fxRate) {
  const { instrument } = trade;
  const chargesOn = units => chargesFor(trade, units, valueAt(instrument, units, quote.ask));
  // Sharing out a pool asks about the same few counts many times.
  const costs = new Map([[0, ZERO]]);
  function costOf(units) {
    if (!costs.has(units)) costs.set(units, payTotalOf(trade, [{ fx_rate: fxRate, ...chargesOn(units) }]));
    return costs.get(units);
  }
  return { budget, price: convert(quote.ask, instrument.currency, trade.payCurrency, fxRate), costOf };
}

function withProtection(trade, cost) {
  const worst = through(cost, 'buy', trade.rates.protection_pct);
  return roundUp(isConverted(trade) ? through(worst, 'buy', trade.rates.fx_move_pct) : worst, CASH_PLACES);
}

/** Raises each of `amounts` towards its `wanted`, in proportion, as far as `pool` goes. */
function topUp(amounts, wanted, pool) {
  const gaps = amounts.map((amount, index) => max(wanted[index].minus(amount), 0));
  const spare = min(pool.minus(sum(amounts)), sum(gaps));
  return spare.gt(0) ? splitAmount(spare, gaps).map((part, index) => part.plus(amounts[index])) : amounts;
}

/** Legs that borrow take turns: each buys only until it has no more left than the next in line. */
function turnsOf(legs, costs) {
  const left = legs.map((leg, index) => leg.budget.minus(costs[index]));
  const nextInLine = index => left.filter((unused, other) => other !== index).reduce(max, ZERO);
  return legs.map((leg, index) => max(costs[index], leg.budget.minus(nextInLine(index))));
}

/**
 * Sizes `legs` (`{ budget, trade, quote }`) from one `pool`. Each gets its `units`, their `cost`, the `target`
 * that it would spend if units could be divided, and the `most` that it may spend. What the units leave of the pool
 * pays for price protection first, then lets each leg reach its target, and is otherwise shared against larger moves.
 */
export function sizeWholeUnits(legs, pool, { carries, fxRate }) {
  const buyers = legs.map(leg => buyerOf(leg, fxRate));
  const units = (carries ? shareOutUnits : unitsNearBudgets)(buyers, pool);
  const costs = buyers.map((buyer, index) => buyer.costOf(units[index]));
  const aims = carries ? turnsOf(legs, costs) : legs.map(leg => leg.budget);
  const targets = aims.map((aim, index) => (units[index] > 0 ? aim : ZERO));
  const protectedCosts = costs.map((cost, index) => withProtection(legs[index].trade, cost));
  const everything = units.map(count => (count > 0 ? pool : ZERO));
  const mosts = [protectedCosts, targets, everything].reduce((amounts, wanted) => topUp(amounts, wanted, pool), costs);
  return units.map((count, index) => ({
    units: count,
    cost: costs[index],
    target: targets[index],
    most: mosts[index],
  }));
}

/** The units for a leg that has waited for its session: as near its `target` as `most` allows, at the price now. */
export const unitsAtOpen = (trade, { target, most }, { quote, fxRate }) =>
  unitsNearBudgets([buyerOf({ budget: target, trade, quote }, fxRate)], most)[0];
