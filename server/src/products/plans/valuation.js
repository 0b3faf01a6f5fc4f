import { actualWeights, valueHoldings } from '#core/plans/holdings';
import { pctOf, symbolsOf } from './sources.js';

// A parcel has the id of the fill that opened it. Its AUD cost says how much of its order is left, whatever splits
// have done to its units. A plan counts in its own currency, and a basket in AUD.
const HOLDINGS = `
  SELECT source_id, symbol, sum(qty) AS qty, sum(cost) AS cost FROM (
    SELECT source_id, parcels.symbol, sum(parcels.qty) AS qty,
      round(sum(parcels.cost_aud) * coalesce(paid_per_aud, 1), 2) AS cost
    FROM parcels, LATERAL (
      SELECT orders.id AS order_id, coalesce(runs.plan_id, runs.basket_id) AS source_id,
        CASE WHEN runs.plan_id IS NOT NULL AND runs.currency <> 'AUD' THEN (
          SELECT orders.pay_total / nullif(sum(total_aud), 0) FROM fills WHERE order_id = orders.id AND NOT is_busted
        ) END AS paid_per_aud
      FROM fills JOIN orders ON orders.id = fills.order_id JOIN runs ON runs.id = orders.source_id
      WHERE fills.id = parcels.id OFFSET 0
    ) origin
    WHERE parcels.account_id = ANY($1::uuid[]) AND source_id = ANY($2::uuid[])
    GROUP BY source_id, parcels.symbol, order_id, paid_per_aud
  ) of_each_order
  GROUP BY source_id, symbol`;

/**
 * What `sources` hold, and the prices of that and of their legs. Each parcel was bought by one order and is used up
 * by sales, so no unit is ever counted for two sources, or for one that did not buy it.
 */
export async function readValuation(ctx, sources) {
  const saved = sources.filter(source => source.id);
  const rows = await ctx.db.query(HOLDINGS, [saved.map(source => source.account_id), saved.map(source => source.id)]);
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
