import { currencyOfMarket, marketOf } from '../instruments/symbols.js';
import { convert, dec, max, roundTo, sum, toCents, ZERO } from '../money.js';

// A plan's or basket's holdings are `{ [symbol]: { qty, cost } }`: only what its own runs bought, at what they paid.

export function addToHolding(holdings, symbol, { qty, cost }) {
  const held = holdings[symbol] ?? { qty: 0, cost: 0 };
  return { ...holdings, [symbol]: { qty: max(qty.plus(held.qty), 0), cost: max(cost.plus(held.cost), 0) } };
}

/** Leaves out units that have since been sold, with their part of the cost. `unitsOwned` gives the account's. */
export function stillHeld(holdings, unitsOwned) {
  const entries = Object.entries(holdings).map(([symbol, held]) => {
    const owned = max(unitsOwned(symbol), 0);
    return [symbol, owned.gte(held.qty) ? held : { qty: owned, cost: toCents(owned.times(held.cost).div(held.qty)) }];
  });
  return Object.fromEntries(entries.filter(([, held]) => dec(held.qty).gt(0)));
}

/** `{ values, value, money_in }` in `currency`, at last prices. A holding without a price counts at its cost. */
export function valueHoldings(holdings, currency, { quotes, fxRate }) {
  function valueOf(symbol, { qty, cost }) {
    const quote = quotes.get(symbol);
    const own = currencyOfMarket(marketOf(symbol));
    if (!quote || (own !== currency && !fxRate)) return dec(cost);
    return toCents(convert(dec(qty).times(quote.last), own, currency, fxRate));
  }
  const values = new Map(Object.entries(holdings).map(([symbol, held]) => [symbol, valueOf(symbol, held)]));
  return { values, value: sum([...values.values()]), money_in: sum(Object.values(holdings).map(held => held.cost)) };
}

/** Each of `symbols` as a percentage of their value together, or nulls while they have none. */
export function actualWeights(symbols, values) {
  const parts = symbols.map(symbol => values.get(symbol) ?? ZERO);
  const total = sum(parts);
  return parts.map(part => (total.gt(0) ? roundTo(part.times(100).div(total), 2) : null));
}
