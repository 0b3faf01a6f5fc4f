import { actualWeights, valueHoldings } from '#core/plans/holdings';
import { pctOf, symbolsOf } from './sources.js';
import { holdingsOfSources } from './sql.js';

/**
 * What `sources` hold, and the prices of that and of their legs. Each parcel was bought by one order and is used up
 * by sales, so no unit is ever counted for two sources, or for one that did not buy it.
 */
export async function readValuation(ctx, sources) {
  const saved = sources.filter(source => source.id);
  const rows = await holdingsOfSources(ctx.db, saved);
  const symbols = new Set([...sources.flatMap(symbolsOf), ...rows.map(row => row.symbol)]);
  return {
    market: await ctx.orders.marketFor([...symbols]),
    holdingsOf: ({ id }) => Object.fromEntries(rows.filter(row => row.source_id === id).map(row => [row.symbol, row])),
  };
}

/** A source with its value in `currency`, and its legs with their names and actual weights. */
export function valueSource(ctx, source, currency, { market, holdingsOf }) {
  const holdings = holdingsOf(source);
  const { values, ...totals } = valueHoldings(holdings, currency, market);
  const weights = actualWeights(symbolsOf(source), values);
  const positions = source.legs.map((leg, index) => ({
    ...ctx.instruments.get(leg.symbol),
    target_pct: pctOf(leg),
    actual_pct: weights[index],
    qty: holdings[leg.symbol]?.qty ?? 0,
    value: values.get(leg.symbol) ?? 0,
  }));
  return { ...source, ...totals, positions };
}
