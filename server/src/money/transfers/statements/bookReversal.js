import { found, Refusal } from '#core/refusal';
import { findDepositAccount } from '../bankDeposits.js';
import { recordPastPayment } from '../payments/pastPayments.js';
import { reversalCommand } from '../reverseDeposit.js';
import { decideLine } from './importStatement.js';

/** The account's latest credit of this amount that no other reversal has taken back. */
async function findCredit({ BankCredit }, { currency, amount, date }, account) {
  const where = { account_id: account.id, currency, amount };
  const lines = await BankCredit.findAll({ where, order: [['seq', 'DESC']], raw: true });
  const isTakenBack = credit => lines.some(line => line.reverses_id === credit.id);
  const mayBeCopy = credit => ['duplicate', 'possible_duplicate'].includes(credit.reason);
  return lines.find(line => !line.is_debit && line.date <= date && !isTakenBack(line) && !mayBeCopy(line));
}

/** The line's own account may since have closed, and a reversal is booked all the same. */
async function findAccount(ctx, line, name) {
  if (name) return findDepositAccount(ctx, name);
  if (!line.account_id) throw new Refusal('invalid_request', 'This line has no reference, so name its account');
  return ctx.db.models.Account.findByPk(line.account_id, { raw: true });
}

/**
 * Books a debit that took a deposit back, even if that leaves a debt. Says whether any cash moved: none does if the
 * deposit was never credited, or has already been reversed.
 */
export async function bookReversal(ctx, { id, account: accountName, unrelated }, actor) {
  const { db } = ctx;
  const which = { id, is_debit: true, status: 'unmatched' };
  const line = found(await db.models.BankCredit.findOne({ where: which, raw: true }), 'Undecided reversal');
  const account = await findAccount(ctx, line, accountName);
  if (!unrelated) await ctx.hooks.beforeBookingLine(line, account);
  const credit = await findCredit(db.models, line, account);
  const deposit = credit && (await db.models.Transfer.findByPk(credit.id, { raw: true }));
  const owner = { account_id: account.id, user_id: account.user_id };
  const takeFromQueue = () =>
    decideLine(ctx, which, { ...owner, status: 'reversed', reason: null, reverses_id: credit?.id });

  if (!credit) {
    // Only part of a deposit was recalled, or several at once, so it is booked as money paid back.
    const { amount, currency } = line;
    await recordPastPayment(ctx, { account, amount, currency, actor }, takeFromQueue);
  } else if (deposit?.status === 'done') {
    await ctx.books.runTogether([reversalCommand(ctx, deposit)], takeFromQueue);
  } else {
    await db.transaction(async () => {
      const isWaiting = !deposit && credit.status !== 'dismissed';
      if (isWaiting) await decideLine(ctx, { id: credit.id }, { status: 'dismissed', reason: 'returned' });
      await takeFromQueue();
    });
    return false;
  }
  return true;
}
