import { DISHONOURS, REQUEST_ENDINGS } from '#core/debits/terms';
import { FREQUENCIES } from '#core/plans/schedule';
import { planTermsSchema } from '#core/plans/terms';
import { cash, currency, date, id, timestamp, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { holder } from '#money/transfers';

export const OPEN = ['due', 'sent', 'withheld'];
const STATUSES = [...OPEN, 'paid', 'dishonoured'];
export const debitStatus = z.enum(STATUSES).describe(`One of: ${STATUSES.join(', ')}`);

const bankAccount = z.object({ currency, holder_name: z.string(), bank_code: z.string(), number: z.string() });

export const newRequest = z.object({
  bank_account_id: id.describe('A verified AUD bank account'),
  amount: planTermsSchema.shape.amount.describe("The plan's amount, as the admin saw it"),
  frequency: z.enum(FREQUENCIES).describe("The plan's frequency, as the admin saw it"),
  end_date: date.nullish().describe("The plan's end, if it has one"),
  approval: approvalSchema,
});

const debitFields = {
  date: date.describe('When it is drawn'),
  run_date: date.nullable(),
  amount: cash,
  reason: z.enum(Object.keys(DISHONOURS)).nullable().default(null),
  paid_at: timestamp.nullable().default(null),
  dishonoured_at: timestamp.nullable().default(null),
};

export const planDebitSchema = z
  .object({
    creditor: z
      .object({ name: z.string(), user_id: z.string() })
      .nullable()
      .describe('Null where this plan cannot be paid by direct debit'),
    request: z
      .object({
        id,
        bank_account_id: id,
        bank_account: bankAccount,
        amount: cash,
        frequency: z.enum(FREQUENCIES),
        words: z.string(),
        state: z
          .enum(['active', 'outgrown', 'ended'])
          .describe('Outgrown: the plan asks for more, so nothing is drawn'),
        end_reason: z.enum(Object.keys(REQUEST_ENDINGS)).nullable(),
        approved_by: id,
        created_at: timestamp,
        ended_at: timestamp.nullable(),
      })
      .nullable()
      .describe('The latest'),
    debits: z
      .array(
        z.object({
          ...debitFields,
          status: z.enum(['scheduled', ...STATUSES]),
          is_run_ahead: z.boolean(),
          run: z.object({ id, outcome: z.string(), has_orders: z.boolean(), at: timestamp }).nullable().default(null),
        }),
      )
      .describe('The next debit and the latest drawn, newest first'),
  })
  .openapi('PlanDebit');

export const consoleDebitSchema = z
  .object({
    ...debitFields,
    ...holder,
    id,
    account_id: id,
    plan_id: id.nullable(),
    batch_id: id.nullable(),
    reference: z.string(),
    status: debitStatus,
    bank_account: bankAccount.nullable(),
    request: z
      .object({ words: z.string().nullable(), created_at: timestamp, ended_at: timestamp.nullable() })
      .nullable(),
  })
  .openapi('DirectDebit');

export const batchSchema = z
  .object({
    id,
    seq: z.string(),
    date,
    count: z.int(),
    pending_count: z.int(),
    dishonoured_count: z.int(),
    total: cash,
    created_by: z.string(),
    created_at: timestamp,
    downloaded_at: timestamp.nullable(),
  })
  .openapi('DebitBatch');
