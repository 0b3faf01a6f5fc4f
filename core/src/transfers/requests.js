import { z } from 'zod';
import { checkAccountActive } from '../accounts.js';
import { approvalSubject } from '../approvalSubject.js';
import { formatDecimal } from '../format.js';
import { hundredths } from '../hundredths.js';
import { CURRENCIES, dec } from '../money.js';
import { Refusal } from '../refusal.js';

/** For one deposit, and for all of a user's in a week. AUD and USD count alike. */
export const MAX_CARD_DEPOSIT = 50_000;
/** The largest payment, and the largest total, that an ABA file can hold. */
export const MAX_PAYMENT = '99999999.99';

const currency = z.enum(CURRENCIES);
const amount = hundredths('Enter an amount');
const everything = z
  .boolean()
  .describe(
    'Pays the accrued yield first. With `amount`, the figure that the user saw, whatever has arrived since stays.',
  );
const amountOrEverything = schema =>
  schema
    .extend({ amount: amount.optional(), everything: everything.optional() })
    .refine(request => request.amount || request.everything, {
      path: ['amount'],
      error: 'Enter an amount, or choose everything',
    });

export const cardDepositSchema = z.object({
  currency,
  amount: amount.refine(
    value => dec(value).lte(MAX_CARD_DEPOSIT),
    `A card deposit can be up to ${formatDecimal(MAX_CARD_DEPOSIT, 0)}. Use a bank transfer for more.`,
  ),
});
export const withdrawalSchema = amountOrEverything(z.object({ bank_account_id: z.guid('Choose a bank account') }));
export const conversionSchema = amountOrEverything(z.object({ currency }));

const code = (pattern, message) =>
  z
    .string(message)
    .max(60, message)
    .overwrite(text =>
      text
        .normalize('NFKC')
        .replace(/[\s\u2010-\u2015-]/g, '')
        .toUpperCase(),
    )
    .regex(pattern, message);
const holderName = z
  .string('Enter the name on the account')
  .overwrite(text => text.replace(/\s+/g, ' ').trim())
  .max(140, 'Use at most 140 characters')
  .regex(/[a-z]/i, 'Enter the name on the account, as your bank writes it');

export const bankAccountSchema = z.discriminatedUnion('currency', [
  z.object({
    currency: z.literal('AUD'),
    holder_name: holderName,
    bank_code: code(/^\d{6}$/, 'A BSB has six digits'),
    number: code(/^\d{5,9}$/, 'An account number has 5 to 9 digits'),
  }),
  z.object({
    currency: z.literal('USD'),
    holder_name: holderName,
    bank_code: code(/^[A-Z]{6}[A-Z0-9]{2}([A-Z0-9]{3})?$/, 'A SWIFT code has 8 or 11 letters and digits'),
    number: code(/^[A-Z0-9]{4,34}$/, 'Enter the account number or IBAN'),
  }),
]);

export const bankAccountApproval = (accountId, details) =>
  approvalSubject('bank_account', { account_id: accountId, ...details });
export const withdrawalApproval = (accountId, request) =>
  approvalSubject('withdrawal', { account_id: accountId, ...request });

const formatBsb = bsb => `${bsb.slice(0, 3)}-${bsb.slice(3)}`;
export const formatBankCode = account =>
  account.currency === 'AUD' ? formatBsb(account.bank_code) : account.bank_code;

export function checkCanTransfer(account) {
  if (account.type === 'paper') throw new Refusal('paper_account', 'A paper account never holds real money');
  checkAccountActive(account);
}

/** A restricted account still takes money in, which is how a debt is repaid. */
export const checkCanDeposit = account =>
  checkCanTransfer(account.state === 'restricted' ? { ...account, state: 'active' } : account);

// Operations choose among fixed reasons, which the customer is then told.
export const BANK_ACCOUNT_REJECTIONS = {
  other_name: "It is not in the account holder's name.",
  unknown_account: 'The bank does not recognise these details.',
  unconfirmed: 'We could not confirm who owns it. Contact us with a recent bank statement.',
};
export const PAYMENT_FAILURES = {
  wrong_details: 'The receiving bank did not recognise the account.',
  account_closed: 'The receiving account is closed.',
  not_sent: 'Our bank could not make the payment.',
};
export const DISMISSALS = {
  returned: 'Returned to the sender',
  not_a_deposit: "Not a customer's deposit",
  duplicate: 'Already credited',
};

export const paymentFileName = batch => `brolga-payments-${batch.seq}.${batch.currency === 'AUD' ? 'aba' : 'csv'}`;
