import { approvalSubject } from '../approvalSubject.js';
import { formatDate } from '../calendar/dates.js';
import { formatMoney } from '../format.js';
import { dec } from '../money.js';
import { FREQUENCIES } from '../plans/schedule.js';
import { formatBankCode } from '../transfers/requests.js';

/** BECS return codes 1 to 9, of which 7 is unused. */
export const DISHONOURS = {
  invalid_bsb: 'Invalid BSB',
  stopped: 'Payment stopped',
  closed: 'Account closed',
  deceased: 'Customer deceased',
  no_account: 'No such account',
  refer_to_customer: 'Refer to customer',
  invalid_user_id: 'Invalid user ID',
  invalid: 'Technically invalid',
  unstated: 'No reason given',
};

/** The bank's own words, and what they mean where a customer would not know. */
export function explainDishonour(reason) {
  const meaning = reason === 'refer_to_customer' ? ', which usually means too little money in the account' : '';
  return `"${DISHONOURS[reason]}"${meaning}`;
}

export const REQUEST_ENDINGS = {
  cancelled: 'It was cancelled.',
  replaced: 'A new request took its place.',
  dishonoured: 'Your bank dishonoured two debits in a row.',
  bank_account_removed: 'Its bank account was removed, or has to be verified again.',
  approver_left: 'The admin who approved it has left the account.',
  plan_deleted: 'Its plan was deleted.',
};

const NEVER = '9999';
const PERIODS = { weekly: 'week', fortnightly: 'fortnight', monthly: 'month' };

/** Whether a plan asks for no more, no more often and for no longer than its debit request allows. */
export const isWithin = (request, plan) =>
  dec(plan.amount).lte(request.amount) &&
  FREQUENCIES.indexOf(plan.frequency) >= FREQUENCIES.indexOf(request.frequency) &&
  (plan.end_date ?? NEVER) <= (request.end_date ?? NEVER);

export const debitRequestApproval = (planId, { bank_account_id, amount, frequency, end_date }) =>
  approvalSubject('debit_request', { plan_id: planId, bank_account_id, amount, frequency, end_date });

/** What an admin agrees to, as paragraphs. */
export const debitRequestWords = (creditor, bank, { amount, frequency, end_date: endDate }) => [
  `I ask and authorise ${creditor.name} (debit user ID ${creditor.user_id}) to debit the account of ${bank.holder_name}, BSB ${formatBankCode(bank)}, number ${bank.number}, through the Bulk Electronic Clearing System. I have the authority of everyone who must sign for that account.`,
  `Each debit is this plan's amount, up to ${formatMoney(amount, 'AUD')}, for at most one run a ${PERIODS[frequency]}, until ${endDate ? formatDate(endDate) : 'I cancel'}. It is drawn up to two business days before the run. Anything more needs a new request.`,
  'I can cancel this request at any time in the app, through Help or through my bank. Cancelling it, pausing the plan or skipping a run stops any debit that has not yet gone to the bank.',
  'A dishonoured debit is taken back from my cash, and I owe whatever was already invested. Two in a row end this request. I can dispute a debit through Help or my bank.',
  `${creditor.name} gives 14 days' notice of any change to these terms, and shares these details only to make a debit or answer a claim about one.`,
];

export const debitFileName = batch => `brolga-debits-${batch.seq}.aba`;
