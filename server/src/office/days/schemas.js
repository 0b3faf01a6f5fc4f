import { CHECK_STATUSES } from '#core/reconciling/days';
import { cash, currency, date, id, timestamp, z } from '#platform/http';

export const dayHeadSchema = z.object({
  date,
  status: z
    .enum(['under_way', 'unsigned', 'signed', 'reopened'])
    .describe('A signed day is reopened when its books change, or a later check of it finds a difference'),
});

const checkSchema = z.object({
  kind: z.enum(['audit', 'trades', 'holdings', 'bank']),
  subject: z.string().describe('The books, a venue or a currency'),
  status: z.enum(CHECK_STATUSES).describe("It is outdated once the day's books have changed since"),
  differences: z.int(),
  checked_at: timestamp.optional(),
  reconciliation_id: id.optional(),
  message: z.string().optional().describe('What the audit said'),
});

export const daySchema = z
  .object({
    ...dayHeadSchema.shape,
    ends_at: timestamp.describe("Sydney's midnight, or the end of that date's US trading if later"),
    checks: z.array(checkSchema),
    sign_offs: z.array(z.object({ actor: z.string(), signed_at: timestamp, note: z.string().nullable() })),
  })
  .openapi('Day');

const takingsSchema = z.object({
  currency,
  brokerage: cash,
  gst: cash.describe('Included in the brokerage'),
  fx_fees: cash,
  spread: cash,
  regulatory_fees: cash,
  australian_tax_withheld: cash.describe('To pass on to the tax office'),
  foreign_tax_withheld: cash.describe('Kept back by the payer'),
});

const settlementSchema = z.object({
  date: date.describe("The settlement date, in the venue's market"),
  venue: z.string(),
  currency,
  payable: cash.describe('Purchases less sales. Below zero, the venue pays.'),
  is_final: z.boolean().describe('False while more trades can settle on that date'),
});

export const figuresSchema = z
  .object({ takings: z.array(takingsSchema), settlements: z.array(settlementSchema) })
  .openapi('DayFigures');
