import { currencyOfMarket, marketOf } from '../instruments/symbols.js';
import { convert, dec, roundTo, sum, toCents, ZERO } from '../money.js';

// A plan's or basket's holdings are `{ [symbol]: { qty, cost } }`: what is left of the parcels that its own runs bought.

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
