import { QTY_PLACES } from '#core/money';
import { MOST_RUNS, NEAR_ENOUGH_POINTS } from '#core/plans/rebalance/drift';
import { REBALANCE_FIGURES } from '#core/plans/rebalance/sums';
import { cash, currency, date, decimal, id, positiveDecimal, retryId, symbol, timestamp, z } from '#platform/http';
import { legOrderSchema, previewSchema } from '../runs/schemas.js';
import { consent } from '../schemas.js';
import { STOPPED_BECAUSE } from './notices.js';

const MOST_SALES = 100;

export const previewRequest = z.object({
  sells_removed: z.boolean().default(false).describe('Also sell what it bought and is no longer one of its legs'),
});

export const newRebalance = z.object({
  id: retryId,
  sales: z
    .array(z.object({ symbol, qty: positiveDecimal(QTY_PLACES, 20) }))
    .min(1)
    .max(MOST_SALES)
    .refine(sales => new Set(sales.map(sale => sale.symbol)).size === sales.length, 'Each symbol can be there once')
    .describe('From the preview. Refused with `changed` if they would no longer restore the targets.'),
  ...consent,
});

const trade = z.object({
  symbol: z.string(),
  currency,
  qty: decimal,
  price: decimal.nullable(),
  cost: cash,
  fees: cash,
});
const note = z.string().nullable().describe('What holds it back: set_aside, too_small, or a refusal code');

const money = {
  conversion: z
    .object({ amount: cash, currency, fee: cash, fx_rate: decimal, to_amount: cash, to_currency: currency })
    .nullable(),
  sums: z
    .array(z.object({ currency, fx_fee: cash, ...Object.fromEntries(REBALANCE_FIGURES.map(name => [name, cash])) }))
    .describe('In each currency, sold + converted = spent + fees + held + returned'),
};

const placedTrades = z.array(trade.extend({ note, order: legOrderSchema.nullable() }));

export const rebalanceSchema = z
  .object({
    id,
    account_id: id,
    plan_id: id.nullable(),
    basket_id: id.nullable(),
    name: z.string().nullable(),
    is_source_deleted: z.boolean(),
    state: z.enum(['selling', 'buying', 'done', 'stopped']),
    reason: z.enum(Object.keys(STOPPED_BECAUSE)).nullable(),
    legs: z.array(z.object({ symbol: z.string() })).describe('What the proceeds may buy'),
    sales: placedTrades,
    buys: placedTrades,
    ...money,
    at: timestamp,
    finished_at: timestamp.nullable(),
  })
  .openapi('Rebalance');

const plannedTrade = trade.extend({ opens_at: timestamp.nullable() });
const gain = cash
  .nullable()
  .describe("Before any discount, by the account's parcel method. Null if a cost is unknown.");
const runs = z.int().nullable();

export const rebalancePreviewSchema = z
  .object({
    legs: z.array(
      z.object({
        symbol: z.string(),
        target_pct: decimal,
        actual_pct: decimal.nullable(),
        after_pct: decimal.nullable(),
        note,
      }),
    ),
    drift_points: decimal.describe('How far the furthest leg is from its target'),
    removed: z.array(z.string()).describe('What it bought and is no longer one of its legs'),
    sales: z.array(
      plannedTrade.extend({
        gain_aud: gain,
        held_a_year_on: date.nullable().default(null).describe('Set where that is within 30 days for a parcel in gain'),
      }),
    ),
    buys: z.array(plannedTrade),
    ...money,
    gain_aud: gain,
    without_selling: z
      .object({ amount: cash, currency, runs, runs_keeping_to_targets: runs })
      .nullable()
      .describe(`Runs until every leg is within ${NEAR_ENOUGH_POINTS} point of its target; null past ${MOST_RUNS}`),
    warnings: previewSchema.shape.warnings,
  })
  .openapi('RebalancePreview');
