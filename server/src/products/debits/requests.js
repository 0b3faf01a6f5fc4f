import { debitRequestApproval, debitRequestWords } from '#core/debits/terms';
import { dec } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { checkCanTransfer } from '#core/transfers/requests';
import { inAud } from './notices.js';
import { endRequest, latestRestore, planCommand, reviewPlan, standingIn } from './review.js';

/** Who draws the debits, or null where the operator's bank has not agreed to any. */
export const creditorOf = ({ BROLGA_BANK_ACCOUNT_NAME: name, BROLGA_DEBIT_USER_ID: userId }) =>
  userId ? { name, user_id: userId } : null;

const hasTerms = (row, terms) =>
  dec(row.amount).eq(terms.amount) && row.frequency === terms.frequency && row.end_date === (terms.end_date ?? null);

function checkRequest(account, plan, bank, terms) {
  checkCanTransfer(account);
  found(!plan.deleted_at, 'Plan');
  found(bank?.account_id === account.id && bank.status !== 'removed', 'Bank account');
  if (plan.currency !== 'AUD') throw new Refusal('not_offered', 'Only a plan in AUD can be paid by direct debit');
  if (bank.currency !== 'AUD' || bank.status !== 'verified')
    throw new Refusal('invalid_request', 'Choose a verified AUD bank account', { field: 'bank_account_id' });
  if (!hasTerms(plan, terms))
    throw new Refusal('wrong_state', 'The plan has another amount, frequency or end date. Read the request again.');
}

/** Stores an admin's request in place of any earlier one. The same request again changes nothing. */
export async function approveRequest(ctx, plan, { approval, ...terms }, { user, session }) {
  const creditor = creditorOf(ctx.settings);
  if (!creditor) throw new Refusal('not_offered', 'Direct debit is not offered. Use a bank transfer.');
  // Once before the approval, so that a mistake does not use one up.
  checkRequest(plan.account, plan, await ctx.db.models.BankAccount.findByPk(terms.bank_account_id), terms);
  await ctx.approvals.verify({ user, session, approval, subject: debitRequestApproval(plan.id, terms) });

  const restore = await latestRestore(ctx);
  const owner = { account_id: plan.account_id, user_id: plan.user_id, plan_id: plan.id };
  function decide(book) {
    ctx.access.check(user, book.account, 'move');
    const bank = book.get('bank_accounts', { id: terms.bank_account_id });
    checkRequest(book.account, book.get('plans', plan), bank, terms);
    reviewPlan(ctx, book, plan.id, restore);
    const { request: earlier } = standingIn(book, plan.id);
    if (earlier?.bank_account_id === bank.id && hasTerms(earlier, terms)) return null;
    if (earlier) endRequest(ctx, book, earlier, 'replaced');
    const request = book.insert('debit_requests', {
      ...owner,
      ...terms,
      words: debitRequestWords(creditor, bank, terms).join('\n\n'),
      approved_by: user.id,
      created_at: book.now,
      restore_seen: restore.id,
    });
    reviewPlan(ctx, book, plan.id, restore);
    ctx.accounts.announce(book);
    return request;
  }
  const mail = ([request]) =>
    request &&
    ctx.transfers.mailHolders(user, plan.account, {
      subject: 'Your direct debit request',
      text: `This request was approved for an Auto-Invest plan. Keep it for your records.\n\n${request.words}`,
    });
  await ctx.books.runTogether([planCommand(owner, decide)], mail);
}

/** Ends a plan's request, and says whether it had one. `user` is absent where operations do it for the customer. */
export async function cancelRequest(ctx, plan, user) {
  const restore = await latestRestore(ctx);
  function decide(book) {
    reviewPlan(ctx, book, plan.id, restore);
    const { request } = standingIn(book, plan.id);
    if (!request) return null;
    endRequest(ctx, book, request, 'cancelled');
    reviewPlan(ctx, book, plan.id, restore);
    return request;
  }
  const mail = ([request]) =>
    request &&
    ctx.transfers.mailHolders(user, plan.account, {
      subject: 'A direct debit request was cancelled',
      text: `The request to draw ${inAud(request.amount)} ${request.frequency} has ended. A debit that has already gone to the bank still arrives as cash.`,
    });
  const [cancelled] = await ctx.books.runTogether([planCommand({ ...plan, plan_id: plan.id }, decide)], mail);
  return Boolean(cancelled);
}

export const memberRows = ({ id }) => [{ from: 'debit_requests', by: { account_id: id } }];

/** Nothing goes on being drawn on the word of someone who has left the account. */
export function endApprovedBy(ctx, book, userId) {
  for (const request of book.find('debit_requests', { account_id: book.accountId, approved_by: userId }))
    if (!request.ended_at) endRequest(ctx, book, request, 'approver_left');
}

export function endAll(ctx, book) {
  for (const request of book.find('debit_requests', { account_id: book.accountId, ended_at: null }))
    endRequest(ctx, book, request, 'cancelled');
}
