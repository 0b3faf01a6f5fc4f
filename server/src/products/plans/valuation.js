import { actualWeights, valueHoldings } from '#core/plans/holdings';
import { parcelsAsCounted } from '#core/plans/rebalance/ownParcels';
import { pctOf, symbolsOf } from './sources.js';
import { holdingsOfSources, rebalancedHistories } from './sql.js';

/** Rows of `{ source_id, symbol, qty, cost }`. `withoutRebalance` gives them as if that one had sold nothing. */
export async function readHoldings({ db }, sources, { withoutRebalance } = {}) {
  const movements = (await rebalancedHistories(db, sources)).filter(row => row.rebalance_id !== withoutRebalance);
  function recount(holding) {
    const history = movements.filter(movement => movement.holding === holding);
    return [holding, parcelsAsCounted(history).map(parcel => ({ ...parcel, symbol: history[0].symbol }))];
  }
  const rebalanced = [...new Set(movements.map(movement => movement.holding))];
  return holdingsOfSources(db, sources, new Map(rebalanced.map(recount)));
}

/**
 * What `sources` hold, and the prices of that and of their legs. Each parcel was bought by one order and is used up
 * by sales, so no unit is ever counted for two sources, or for one that did not buy it.
 */
export async function readValuation(ctx, sources) {
  const saved = sources.filter(source => source.id);
  const rows = await readHoldings(ctx, saved);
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
