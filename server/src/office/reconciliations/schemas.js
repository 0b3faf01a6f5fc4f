import { givenDate, givenInstant } from '#core/calendar/schemas';
import { BANK_PARTS, BASES, VENUES } from '#core/reconciling/checks';
import { cash, currency, date, decimal, id, timestamp, z } from '#platform/http';

const venue = z.enum(Object.keys(VENUES)).describe('us_broker, asx_broker or crypto_provider');
const basis = z
  .enum(BASES)
  .default('trade')
  .describe('Whether the statement goes by trade date (trade, the default) or by settlement date (settlement)');

export const struckAt = z
  .union([givenDate(), givenInstant], 'must be a date, or a time such as 2027-06-30T00:00:00Z')
  .optional()
  .describe(
    "When the statement was struck: a time, or a date for the end of that day in the venue's market. Now, if left out",
  );

export const afresh = z.boolean().optional().describe('Forget the earlier statements, if one was for another account');

/** What each kind of check is told beside its file. */
export const OPTIONS = {
  holdings: { venue, date: struckAt, basis },
  trades: { venue, date: givenDate().describe("The day to compare, in the venue's market"), basis },
  bank: {
    currency: currency.default('AUD').describe("The bank account's currency: AUD (the default) or USD"),
    date: givenDate().optional().describe("The Sydney day to compare. The statement's last, if left out"),
    balance: z
      .string()
      .regex(/^-?\d{1,13}(?:\.\d\d?)?$/, 'must be dollars and cents, such as 1250.00')
      .optional()
      .describe("The balance at that day's end, for a statement that shows none"),
  },
};

export const summarySchema = z
  .object({
    id,
    kind: z.enum(Object.keys(OPTIONS)),
    subject: z.string().describe('The venue or, for the bank, the currency'),
    date,
    basis: z.enum(BASES).nullable(),
    as_at: timestamp,
    compared: z.int().describe('How many orders, holdings or bank lines'),
    difference_count: z.int(),
    filename: z.string(),
    actor: z.string(),
    created_at: timestamp,
  })
  .openapi('ReconciliationSummary');

const holdingSchema = z.object({
  symbol: z.string(),
  provider_qty: decimal.describe('What the broker or provider holds'),
  customer_qty: decimal,
  house_qty: decimal.describe('Units that were surrendered, and fractions traded beyond what customers can hold'),
  difference: decimal,
});

const bankSchema = z.object({
  balance: cash,
  customer_cash: cash,
  since: date.describe('The first day of the first statement'),
  parts: z
    .array(z.object({ part: z.enum(Object.keys(BANK_PARTS)), label: z.string(), amount: cash }))
    .describe("With customers' cash, these add up to the balance"),
});

export const reconciliationSchema = z
  .object({
    ...summarySchema.shape,
    differences: z.array(z.string()),
    notes: z.array(z.string()),
    lines: z.array(holdingSchema).describe('Every coin, or the other holdings that differ'),
    bank: bankSchema.nullable(),
  })
  .openapi('Reconciliation');
