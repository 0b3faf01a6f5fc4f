import { ACCOUNT_STATES, ACCOUNT_TYPES } from '#core/accounts';
import { ROLES } from '#core/members';
import { PARCEL_METHODS } from '#core/parcels/holding';
import { cash, currency, decimal, id, timestamp, z } from '#platform/http';

export const cashBalanceSchema = z
  .object({
    account_id: id,
    currency,
    available: cash.describe('Below zero only while the account owes a debt'),
    held: cash,
    accrued_yield: decimal,
    paid_yield: cash,
    yield_rate_pct: decimal,
  })
  .openapi('CashBalance');

const totals = {
  total_value: cash,
  cash_value: cash,
  holdings_value: cash,
  unrealised_pl: cash.nullable().describe("Null while a holding's cost is unknown"),
  day_change: cash,
  closed_day_change: cash.describe('The part of day_change that is from holdings closed today'),
  day_change_pct: decimal.nullable(),
  yield_earned: cash,
  is_partial: z.boolean().describe('A price or the exchange rate is missing, so the AUD totals leave something out'),
  fx_rate: decimal.nullable(),
};

export const totalsSchema = z.object(totals);

export const accountSchema = z
  .object({
    id,
    user_id: id,
    role: z.enum(ROLES).describe('What the user who asks may do in it'),
    is_shared: z.boolean().describe('It has more than one member'),
    type: z.enum(ACCOUNT_TYPES),
    name: z.string(),
    entity_name: z.string().nullable(),
    entity_reg_no: z.string().nullable(),
    state: z.enum(ACCOUNT_STATES),
    options_enabled: z.boolean(),
    crypto_enabled: z.boolean(),
    yield_enabled: z.boolean(),
    parcel_method: z.enum(PARCEL_METHODS),
    created_at: timestamp,
    closed_at: timestamp.nullable().describe('When its holder closed it'),
    ...totals,
    cash: z.array(cashBalanceSchema),
  })
  .openapi('Account');

export const accountChanges = z
  .strictObject({ yield_enabled: z.boolean(), parcel_method: z.enum(PARCEL_METHODS) })
  .partial();

export const positionSchema = z
  .object({
    account_id: id,
    symbol: z.string(),
    name: z.string(),
    market: z.string(),
    class: z.string(),
    currency,
    multiplier: z.number(),
    qty: decimal,
    held_qty: decimal,
    avg_cost: decimal.nullable(),
    cost: decimal.nullable().describe('Null until the cost of units from another firm has been given'),
    last: decimal.nullable(),
    market_value: cash.nullable(),
    market_value_aud: cash.nullable(),
    unrealised_pl: cash.nullable(),
    unrealised_pl_pct: decimal.nullable(),
    day_qty: decimal,
    day_cost: cash,
    day_change: cash.nullable(),
    weight_pct: decimal.nullable(),
  })
  .openapi('Position');

export const activitySchema = z
  .object({
    id: z.string(),
    at: timestamp,
    kind: z.string(),
    description: z.string(),
    currency,
    amount: cash,
    balance: cash.describe('Available plus held, after this movement'),
    order_id: id.nullable(),
    approved_by_name: z.string().nullable().describe("Who approved its order or transfer, in an entity's account"),
    move_id: id.nullable().describe('Set on a transfer of holdings, in which no cash moves'),
  })
  .openapi('CashMovement');
