import { cash, currency, date, decimal, id, timestamp, z } from '#platform/http';

const atLiveRate = cash.nullable().describe('Until it is paid, at the live exchange rate, and null if there is none');
const month = z.string().describe('YYYY-MM');

const useSchema = z.object({
  mode: z.enum(['reinvest', 'plan']),
  state: z.enum(['waiting', 'used', 'kept', 'reversed']).describe('`used` by a run, or `kept` as cash after all'),
  is_carried: z.boolean().describe('Its run could buy nothing, so all of it waits for the next payment'),
  reason: z.string().nullable().describe('Why it was kept, or `halted` while it waits for trading to resume'),
  amount: cash.describe("With `already_invested`, the payment after tax, in the payment's currency"),
  already_invested: cash.describe('By a reversed payment that this one replaces'),
  conversion: z
    .object({ amount: cash, currency, fee: cash, fx_rate: decimal })
    .nullable()
    .describe("What it became in its plan's currency, after a `fee` in its own"),
  plan_id: id.nullable(),
  run_id: id.nullable(),
  due_at: timestamp.nullable(),
});

export const paymentSchema = z
  .object({
    id: id.describe("The corporate action's"),
    symbol: z.string(),
    name: z.string(),
    kind: z.enum(['dividend', 'distribution']),
    state: z.enum(['announced', 'entitled', 'paid']).describe('Entitled from the ex-date until it is paid'),
    is_special: z.boolean(),
    label: z.string().nullable().describe('A word to show beside it'),
    ex_date: date,
    pay_date: date,
    year: z.int().describe('The financial year in which it is taxed'),
    qty: decimal,
    per_unit: decimal,
    currency,
    gross: cash,
    gross_aud: atLiveRate,
    franked_aud: cash,
    franking_credit: cash.describe("What can be claimed. A fund's tax components replace what was announced"),
    denied_credit: cash.describe(
      'What cannot, as the units were sold within 45 days or the holder is a foreign resident',
    ),
    tax_withheld_aud: atLiveRate,
    net_aud: atLiveRate,
    is_foreign: z.boolean().describe("By the issuer's domicile"),
    use: useSchema.nullable().describe('Null until it is paid, and when it is taken as cash'),
  })
  .openapi('IncomePayment');

const yearSchema = z.object({
  year: z.int(),
  gross_aud: cash.describe('Paid, as are the four that follow'),
  franking_credit: cash,
  tax_withheld_aud: cash,
  net_aud: cash,
  foreign_aud: cash,
  expected_aud: atLiveRate,
  months: z.array(z.object({ month, paid_aud: cash, expected_aud: atLiveRate })).describe('By pay date'),
});

const forecastSchema = z.object({
  gross_aud: atLiveRate,
  franking_credit: cash,
  months: z.array(z.object({ month, gross_aud: atLiveRate })),
  holdings: z.array(z.object({ symbol: z.string(), qty: decimal, per_unit: decimal, currency, gross_aud: atLiveRate })),
  without_history: z.array(z.string()).describe('Holdings with no ordinary payment recorded in the last year'),
});

export const summarySchema = z.object({ years: z.array(yearSchema), forecast: forecastSchema });
