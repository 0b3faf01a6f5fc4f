import { givenDate } from '#core/calendar/schemas';
import { SCOPES } from '#core/reports/inputs';
import { PROGRAMS } from '#core/reports/programs';
import { COMPONENTS } from '#core/tax/components';
import { FIRST_YEAR } from '#core/tax/years';
import { cash, currency, date, decimal, id, timestamp, z } from '#platform/http';

export const year = z.coerce.number().int().min(FIRST_YEAR).max(2200).describe('2027 is 1 July 2026 to 30 June 2027');
const scope = z.enum(SCOPES).default('all');
export const yearQuery = z.object({ year, scope });
export const yearEndQuery = yearQuery.extend({
  detail: z
    .enum(['full', 'totals'])
    .default('full')
    .describe('`totals` gives only the date and total of each valuation'),
});
export const statementQuery = z.object({ year });
const day = givenDate().refine(text => text >= '1999', 'must be in 1999 or later');
export const dateQuery = z.object({ date: day, scope });
const program = z.enum(PROGRAMS);
export const exportQuery = z
  .object({ program, from: day.describe('The first Sydney day'), to: day.describe('The last') })
  .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before the first day' });

const fields = (names, schema) => Object.fromEntries(names.map(name => [name, schema]));
const period = { year: z.number().int(), first_day: date, last_day: date, is_year_complete: z.boolean() };

const waiting = {
  is_provisional: z.boolean().describe('Whether a figure is waiting for something. See also is_year_complete'),
  waiting_for: z.array(z.string()).describe('The symbols whose components, cost or value are missing'),
  waiting_notes: z.array(z.string()).describe('Each thing that is missing, the CPI included, in words'),
};

const gainTotals = z.object({
  ...period,
  ...waiting,
  is_known: z.boolean().describe("False while a sale's result is unknown. The gains and losses then leave it out"),
  unknown_costs: z.array(z.string()).describe('Symbols that were sold at an unknown cost, which leaves no net gain'),
  fund_gains: cash.describe("The part of the gains that funds attributed, before the funds' discount"),
  later_gains: cash.describe('The part of other_gains that was made from 1 July 2027, after indexation'),
  later_net_gain: cash.nullable().describe("What losses leave of later_gains. An individual's minimum tax is on this"),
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
  acquired_on: date.nullable().describe('Null for units that were transferred in without a date'),
  disposed_on: date,
  event: z
    .enum(['sale', 'excess', 'paid_after_sale'])
    .describe(
      "An excess is a gain from a fall in cost that is more than the parcel's cost. Capital that is paid after the sale is all gain",
    ),
  proceeds_aud: cash,
  ...fields(['cost_aud', 'gain_aud'], cash.nullable()),
  cost_change_aud: cash.nullable().describe('The adjustments that are in the cost'),
  discountable: z.boolean().describe('Under indexation, this is said of the deferred part'),
  reset_aud: cash.nullable().describe('The value at 30 June 2027. This and the next three are null without indexation'),
  deferred_aud: cash.nullable().describe('The gain or loss up to that value'),
  indexed_cost_aud: cash.nullable(),
  later_aud: cash.nullable().describe('The gain or loss since, after indexation'),
});

export const gainsSchema = gainTotals
  .extend({ disposals: z.array(disposalSchema).describe('The first 5,000. The CSV has them all') })
  .openapi('CapitalGains');

const lineSchema = z.object({
  ...fields(['section', 'name'], z.string()),
  label: z.string().nullable(),
  amount: cash.nullable(),
  source: z.enum(['payments', 'gains']).describe('The sales behind gains are in the capital gains report'),
  payments: z.array(z.object({ date, type: z.string(), symbol: z.string().nullable(), amount: cash.nullable() })),
});

const status = z.enum(['unfinished', 'provisional', 'final', 'restated']);

export const statementSchema = z
  .object({
    ...period,
    ...waiting,
    status,
    ...fields(['status_note', 'return_name'], z.string()),
    labels: z.record(z.string(), cash.nullable()).describe("Amounts in AUD by the return's labels, such as 11T"),
    lines: z.array(lineSchema),
    gains: gainTotals,
    notes: z.array(z.string()),
  })
  .openapi('TaxStatement');

export const fundYearSchema = z
  .object({ symbol: z.string(), year: z.int(), components: z.object(fields(COMPONENTS, cash)).nullable() })
  .openapi('FundYear');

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
    status: status.describe("That of the year's tax figures"),
    ...fields(['opening', 'closing'], z.union([valuationSchema, z.object({ date, total_aud: cash.nullable() })])),
    gains: gainTotals,
    income: z.object({
      ...fields(
        ['franked', 'unfranked', 'franking_credits', 'denied_credits', 'foreign', 'foreign_tax_withheld'],
        cash,
      ),
      unattributed: cash.describe('Distributions that are waiting for their tax components'),
      ...fields(['australian_tax_withheld', 'yield'], cash.nullable()),
    }),
    transaction_count: z.number().int(),
    units: z.array(
      z.object({
        asset: z.string(),
        ...fields(['opening', 'bought', 'sold', 'moved_in', 'moved_out', 'other', 'closing', 'difference'], decimal),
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

export const exportSchema = z
  .object({
    program,
    ...fields(['from', 'to'], date),
    files: z.array(z.object({ name: z.string(), lines: z.int() })),
    left_out: z
      .array(z.object({ date, type: z.string(), symbol: z.string(), qty: decimal }))
      .describe('The first 5,000 changes to holdings that the files have no place for. The ZIP lists them all'),
    left_out_count: z.int(),
    notes: z.array(z.string()),
  })
  .openapi('Export');

export const parcelSchema = z
  .object({
    id,
    seq: z.number().int(),
    acquired_at: timestamp,
    qty: decimal,
    cost_aud: cash.nullable().describe('What was paid, after cost_changes and never below zero'),
    paid_aud: cash.nullable(),
    cost_changes: z.array(z.object({ on: date, amount: cash })).nullable(),
    reset_price: decimal
      .nullable()
      .default(null)
      .describe("A unit's value in AUD at 30 June 2027, once that has passed"),
  })
  .openapi('Parcel');

export const taxpayerSchema = z
  .object({
    type: z.string(),
    residency: z.object({ is_foreign: z.boolean(), changed_on: z.array(date) }),
    cpi: z.array(z.object({ quarter_end: date, cpi: decimal })),
  })
  .describe('What else decides the tax on a sale');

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
