import { ORDER_STATUSES } from '#core/orders/states';
import { RUN_FIGURES } from '#core/plans/runSums';
import { cash, currency, date, decimal, id, timestamp, z } from '#platform/http';
import { pairOverlapSchema } from '#products/catalogue';

const sums = Object.fromEntries(RUN_FIGURES.map(figure => [figure, cash]));

const legFields = {
  ...sums,
  symbol: z.string(),
  share: cash,
  carry_before: cash,
  dropped: cash.describe('Carry that cash no longer covered; part of `returned`'),
  brokerage: cash,
  fx_fee: cash,
  note: z.string().nullable().describe('Why it has no order: too_small, or a refusal code'),
};

export const legOrderSchema = z.object({
  id,
  status: z.enum(ORDER_STATUSES),
  qty: decimal,
  filled_qty: decimal,
  avg_price: decimal.nullable(),
  release_at: timestamp,
});

export const runSchema = z
  .object({
    id,
    account_id: id,
    plan_id: id.nullable(),
    basket_id: id.nullable(),
    name: z.string().nullable(),
    is_source_deleted: z.boolean(),
    trigger: z.enum(['schedule', 'invest_now', 'basket', 'reinvestment']),
    due: date.nullable(),
    date,
    outcome: z.enum(['placed', 'skipped', 'missed']),
    reason: z
      .enum(['insufficient_cash', 'by_request', 'account_restricted', 'not_tradable', 'downtime', 'outage'])
      .nullable(),
    amount: cash.describe('Equals spent + fees + in_open_orders + carry_change + returned'),
    income: cash.describe('The part of `amount` that came from dividends and distributions'),
    currency,
    ...sums,
    legs: z.array(
      z.object({
        ...legFields,
        order: legOrderSchema.nullable(),
      }),
    ),
    at: timestamp,
    finished_at: timestamp.nullable(),
  })
  .openapi('Run');

export const previewSchema = z.object({
  amount: cash,
  currency,
  available: cash,
  ...sums,
  fx_rate: decimal.nullable(),
  legs: z.array(
    z.object({
      ...legFields,
      name: z.string(),
      qty: decimal,
      price: decimal.nullable(),
      opens_at: timestamp.nullable(),
    }),
  ),
  expense_ratio: z.object({ pct: decimal.nullable(), known_pct: decimal }),
  overlaps: z.array(
    pairOverlapSchema.pick({ symbols: true, overlap_pct: true, is_partial: true, relation: true, lists: true }),
  ),
  warnings: z.array(z.object({ code: z.string(), symbol: z.string(), message: z.string() })),
});

/** What a plan's and a basket's replies have in common. */
export const sourceFields = {
  id,
  account_id: id,
  name: z.string().nullable(),
  invested: cash.describe('All that its runs have paid'),
  money_in: cash.describe('What was paid for the units that are still held'),
  value: cash,
  positions: z.array(
    z.object({
      symbol: z.string(),
      name: z.string(),
      class: z.string(),
      state: z.string(),
      target_pct: decimal,
      actual_pct: decimal.nullable(),
      qty: decimal,
      value: cash,
    }),
  ),
  created_at: timestamp,
};
