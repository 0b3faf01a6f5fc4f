import { CASH_PLACES, PRICE_PLACES, QTY_PLACES } from '#core/money';
import { ORDER_STATUSES } from '#core/orders/states';
import { cash, currency, date, decimal, id, positiveDecimal, symbol, timestamp, z } from '#platform/http';

const side = z.enum(['buy', 'sell']);
const type = z.enum(['market', 'limit']);
const tif = z.enum(['day', 'gtc']);

export const orderRequestSchema = z.object({
  symbol,
  side,
  type,
  qty: positiveDecimal(QTY_PLACES, 20).nullish(),
  notional: positiveDecimal(CASH_PLACES).nullish(),
  limit_price: positiveDecimal(PRICE_PLACES).nullish(),
  tif: tif.default('day'),
  pay_currency: currency.nullish(),
  replaces_id: id.nullish().describe('An open limit order that this one takes the place of'),
});

const charges = {
  cost: cash,
  brokerage: cash,
  fees: cash,
  fx_fee: cash,
  spread: cash,
  total: cash,
  pay_total: cash,
};

const atOnceSchema = z
  .object({ ...charges, price: decimal, qty: decimal })
  .nullable()
  .default(null)
  .describe('A limit is estimated at its limit. If the quote already met that, this is the estimate at the quote.');

export const orderSchema = z
  .object({
    id,
    account_id: id,
    symbol: z.string(),
    name: z.string(),
    market: z.string(),
    class: z.string(),
    currency,
    side,
    type,
    qty: decimal.describe('For a buy by amount, an estimate until it has filled'),
    notional: cash.nullable(),
    limit_price: decimal.nullable(),
    protection_price: decimal.nullable(),
    tif,
    pay_currency: currency,
    status: z.enum(ORDER_STATUSES),
    status_note: z.string().describe('What is happening to the order, in plain words'),
    filled_qty: decimal,
    avg_price: decimal.nullable(),
    ...charges,
    max_total: cash,
    covered: cash.describe('What Brolga paid, in the pay currency, to keep a buy within its maximum'),
    cash: z.object({ held: cash, spent: cash, released: cash, received: cash }).describe('In the pay currency'),
    estimate: z.object({
      ...charges,
      max_total: cash,
      price: decimal,
      fx_rate: decimal.nullable(),
      at_once: atOnceSchema,
    }),
    warnings: z.array(z.object({ code: z.string(), message: z.string() })).default([]),
    reject_reason: z.string().nullable(),
    source: z.enum(['manual', 'autoinvest', 'diy']),
    source_id: id.nullable(),
    purpose: z
      .enum(['reinvestment', 'rebalance'])
      .nullable()
      .default(null)
      .describe('Set where it is not part of an ordinary run'),
    approved_by: id.nullable().describe('The user who approved it, or the plan or stop that placed it'),
    is_paper: z.boolean(),
    replaces_id: id.nullable(),
    replaced_by_id: id.nullable(),
    awaits_original: z.boolean().describe('It has not taken over from the order that it replaces, nor its hold'),
    created_at: timestamp,
    draft_expires_at: timestamp.nullable().default(null),
    release_at: timestamp,
    expires_at: timestamp,
    cancel_requested_at: timestamp.nullable(),
    ended_at: timestamp.nullable(),
    revision: z.int().describe('Grows with every change, so that an older copy can be told from a newer one'),
  })
  .openapi('Order');

const fillSchema = z
  .object({
    id,
    order_id: id,
    qty: decimal,
    price: decimal,
    fx_rate: decimal.nullable(),
    total: cash,
    ts: timestamp,
    settles_on: date,
  })
  .openapi('Fill');

export const orderDetailSchema = orderSchema
  .extend({
    fills: z.array(fillSchema),
    events: z.array(z.object({ kind: z.string(), message: z.string(), at: timestamp })),
  })
  .openapi('OrderDetail');
