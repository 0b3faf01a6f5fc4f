import {
  bankAccountSchema as bankDetails,
  cardDepositSchema,
  conversionSchema,
  withdrawalSchema,
} from '#core/transfers/requests';
import { cash, currency, decimal, id, retryId, timestamp, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';

export const newCardDeposit = cardDepositSchema.extend({ id: retryId });
export const newWithdrawal = withdrawalSchema.safeExtend({ id: retryId, approval: approvalSchema });
export const newConversion = conversionSchema.safeExtend({
  id: retryId,
  rate_token: z.string().max(200).optional().describe('From the conversion rate; without it, the rate of the moment'),
});
export const newBankAccount = z.discriminatedUnion(
  'currency',
  bankDetails.options.map(option => option.extend({ approval: approvalSchema })),
);

export const cardCallback = z.object({
  transfer_id: z.guid(),
  amount: z.string().regex(/^\d{1,12}\.\d\d$/, 'must have two decimals, such as "100.00"'),
  currency,
  outcome: z.enum(['approved', 'declined']),
  signature: z.string().max(200),
});

const awaitsApproval = z.boolean().describe("It waits for a second admin's approval");
const bankDetailFields = { currency, holder_name: z.string(), bank_code: z.string(), number: z.string() };

export const bankAccountSchema = z
  .object({
    id,
    account_id: id,
    ...bankDetailFields,
    status: z.enum(['pending', 'verified', 'rejected', 'removed']),
    rejection: z.string().nullable(),
    awaits_approval: awaitsApproval,
    created_at: timestamp,
  })
  .openapi('BankAccount');

export const transferSchema = z
  .object({
    id,
    account_id: id,
    kind: z.enum(['deposit', 'withdraw', 'fx']),
    method: z.enum(['bank', 'card', 'debit']).nullable(),
    amount: cash,
    currency,
    status: z.enum(['pending', 'done', 'failed']),
    failure_reason: z.string().nullable(),
    to_amount: cash.nullable(),
    to_currency: currency.nullable(),
    fee: cash.nullable(),
    fx_rate: decimal.nullable(),
    bank_account: z.object(bankDetailFields).nullable(),
    approved_by: id.nullable().describe('The user who asked for it'),
    awaits_approval: awaitsApproval,
    can_cancel: z.boolean(),
    payment_url: z.string().nullable().describe('Where to pay a pending card deposit'),
    created_at: timestamp,
    ended_at: timestamp.nullable(),
  })
  .openapi('Transfer');

export const fundingSchema = z
  .object({
    reference: z.string(),
    pay_to: z.array(z.object(bankDetailFields)),
    takes_cards: z.boolean(),
    card_limit_left: cash.describe('How much more the user can deposit by card, in either currency'),
    withdrawable: z.array(
      z.object({
        currency,
        settled: cash.describe('What can be withdrawn'),
        unsettled: cash,
        settles_at: timestamp.nullable(),
        uncleared: cash.describe('What waits for card deposits and direct debits to clear'),
        clears_at: timestamp.nullable(),
      }),
    ),
  })
  .openapi('Funding');

export const rateSchema = z.object({ rate: decimal, fx_pct: decimal, rate_token: z.string(), expires_in: z.int() });
