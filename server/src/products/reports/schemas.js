import { givenDate } from '#core/calendar/schemas';
import { SCOPES } from '#core/reports/inputs';
import { cash, currency, date, decimal, id, timestamp, z } from '#platform/http';

export const year = z.coerce.number().int().min(2000).max(2200).describe('2027 is 1 July 2026 to 30 June 2027');
const scope = z.enum(SCOPES).default('all');
export const yearQuery = z.object({ year, scope });
export const dateQuery = z.object({
  date: givenDate().refine(text => text >= '1999', 'must be in 1999 or later'),
  scope,
});

const fields = (names, schema) => Object.fromEntries(names.map(name => [name, schema]));
const period = { year: z.number().int(), first_day: date, last_day: date, is_year_complete: z.boolean() };

const gainTotals = z.object({
  ...period,
  ...fields(['proceeds', 'cost', 'gains', 'discountable_gains', 'other_gains', 'losses', 'entered_losses'], cash),
  ...fields(
    ['loss_brought_forward', 'losses_applied', 'discount', 'net_gain', 'loss_carried_forward'],
    cash.nullable(),
  ),
  discount_name: z.string(),
  indexation_notice: z.string().nullable(),
  notes: z.array(z.string()),
  disposal_count: z.number().int(),
});

const disposalSchema = z.object({
  symbol: z.string(),
  qty: decimal,
  ...fields(['acquired_on', 'disposed_on'], date),
  ...fields(['cost_aud', 'proceeds_aud', 'gain_aud'], cash),
  discountable: z.boolean(),
});

export const gainsSchema = gainTotals
  .extend({ disposals: z.array(disposalSchema).describe('The first 5,000. The CSV has them all') })
  .openapi('CapitalGains');

const evidence = z.object({
  ...fields(['price', 'published_price'], decimal.nullable()),
  ...fields(['price_source', 'published_source'], z.string().nullable()),
  price_at: timestamp.nullable(),
  published_on: date.nullable(),
});

export const valuationSchema = z
  .object({
    date,
    is_final: z.boolean().describe('False for today, which is valued at the latest prices'),
    holdings: z.array(
      evidence.extend({
        symbol: z.string(),
        name: z.string(),
        qty: decimal,
        currency,
        ...fields(['value', 'value_aud'], cash.nullable()),
      }),
    ),
    cash: z.array(z.object({ currency, balance: cash, value_aud: cash.nullable() })),
    fx_rate: evidence,
    missing: z.array(z.string()).describe('What could not be valued'),
    total_aud: cash.nullable(),
  })
  .openapi('Valuation');

export const yearEndSchema = z
  .object({
    ...period,
    ...fields(['opening', 'closing'], valuationSchema),
    gains: gainTotals,
    income: z.object({
      ...fields(
        ['franked', 'unfranked', 'franking_credits', 'australian_tax_withheld', 'foreign', 'foreign_tax_withheld'],
        cash,
      ),
      yield: cash.nullable(),
    }),
    transaction_count: z.number().int(),
    units: z.array(
      z.object({
        asset: z.string(),
        ...fields(['opening', 'bought', 'sold', 'other', 'closing', 'difference'], decimal),
      }),
    ),
    cash: z.array(
      z.object({
        asset: currency,
        ...fields(
          ['opening', 'transfers', 'trades', 'fees', 'conversions', 'income', 'other', 'closing', 'difference'],
          cash,
        ),
      }),
    ),
    is_reconciled: z.boolean(),
  })
  .openapi('YearEnd');

export const parcelSchema = z
  .object({ id, seq: z.number().int(), acquired_at: timestamp, qty: decimal, cost_aud: cash })
  .openapi('Parcel');

export const transactionSchema = z
  .object({
    id,
    at: timestamp,
    type: z.string(),
    symbol: z.string(),
    qty: decimal,
    currency,
    price: decimal.nullable(),
    ...fields(['amount', 'amount_aud'], cash),
    order_id: id.nullable(),
  })
  .openapi('Transaction');

export const linkSchema = z
  .object({
    id,
    label: z.string(),
    state: z.enum(['active', 'expired', 'revoked']),
    ...fields(['created_at', 'expires_at'], timestamp),
    use_count: z.number().int(),
    last_used_at: timestamp.nullable(),
  })
  .openapi('ReportLink');

export const linkUseSchema = z.object({ id: z.string(), at: timestamp, description: z.string(), address: z.string() });
