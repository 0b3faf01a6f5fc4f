import { randomUUID } from 'node:crypto';
import { formatSydneyTime } from '#core/calendar/dates';
import { formatMoney } from '#core/format';
import { dec, max } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { checkCanTransfer, MAX_PAYMENT, withdrawalApproval } from '#core/transfers/requests';
import { yieldRows } from '#money/yields';
import { endingOf, mailHolders } from './bankAccounts.js';
import { addTransfer, amountOf, endTransfer, newTransferCommand, notifyOf, transferCommand } from './bookedTransfer.js';
import { prepareWithdrawable } from './withdrawable.js';

function checkWithdrawable(amount, withdrawable) {
  const { currency, settled, unsettled, uncleared, settles_at: settlesAt, clears_at: clearsAt } = withdrawable;
  const money = figure => formatMoney(figure, currency);
  if (amount.gt(settled) || amount.eq(0)) {
    const sentences = [
      `You can withdraw up to ${money(settled)}.`,
      settlesAt && `Another ${money(unsettled)} from sales settles by ${formatSydneyTime(settlesAt)}.`,
      clearsAt && `Another ${money(uncleared)} waits for recent deposits to clear, by ${formatSydneyTime(clearsAt)}.`,
    ];
    throw new Refusal('insufficient_cash', sentences.filter(Boolean).join(' '));
  }
  if (amount.gt(MAX_PAYMENT)) throw new Refusal('invalid_request', `Withdraw at most ${money(MAX_PAYMENT)} at a time`);
}

const checkApproved = (ctx, account, { approval, ...request }, { user, session }) =>
  ctx.approvals.verify({ user, session, approval, subject: withdrawalApproval(account.id, request) });

/** Holds settled, cleared cash for a payment to a verified bank account. */
export async function requestWithdrawal(ctx, account, request, caller) {
  const { BankAccount, Transfer } = ctx.db.models;
  const own = id => ({ where: { id, account_id: account.id }, raw: true });
  // A repeat moves nothing, and has to be answered even though its approval is spent.
  const isRepeat = request.id && (await Transfer.findOne(own(request.id)));
  if (!isRepeat) checkCanTransfer(account);
  const bankAccount = found(await BankAccount.findOne(own(request.bank_account_id)), 'Bank account');
  if (!isRepeat) await checkApproved(ctx, account, request, caller);

  const { currency } = bankAccount;
  const wanted = {
    id: request.id ?? randomUUID(),
    kind: 'withdraw',
    currency,
    amount: request.amount,
    bank_account_id: bankAccount.id,
  };
  const { load, withdrawableIn } = await prepareWithdrawable(ctx, account);
  let made;
  const command = newTransferCommand(account, wanted, {
    load: [{ from: 'bank_accounts', by: { id: bankAccount.id } }, ...load, ...yieldRows(account)],
    decide(book) {
      checkCanTransfer(book.account);
      if (book.get('bank_accounts', bankAccount).status !== 'verified') {
        throw new Refusal('bank_account_unverified', 'Withdrawals go only to a bank account that we have verified');
      }
      const withheld = request.everything ? ctx.yields.payOut(book, currency) : 0;
      const withdrawable = withdrawableIn(book, currency);
      const amount = request.amount ? max(dec(request.amount).minus(withheld), 0) : withdrawable.settled;
      checkWithdrawable(amount, withdrawable);
      book.hold(currency, amount);
      const summary = `Withdraw ${formatMoney(amount, currency)} to ${endingOf(bankAccount)}`;
      const waits = ctx.secondApprovals.ask(book, { id: wanted.id, kind: 'withdrawal', user: caller.user, summary });
      const approvals = { approved_by: caller.user.id, awaits_approval: waits };
      made = addTransfer(ctx, book, { ...wanted, ...approvals, amount, method: 'bank', status: 'pending' });
      return made;
    },
  });
  const tell = ([transfer]) =>
    transfer === made &&
    mailHolders(ctx, caller.user, account, {
      subject: `A withdrawal of ${amountOf(transfer)} was requested`,
      text: `${amountOf(transfer)} will be paid to ${endingOf(bankAccount)}.`,
    });
  return (await ctx.books.runTogether([command], tell))[0];
}

/** An admin may call off a card deposit that is unpaid, or a withdrawal that has not gone to the bank. */
export const cancelTransfer = (ctx, seen) =>
  ctx.books.run(
    transferCommand(seen, (book, transfer) => {
      if (transfer.status === 'failed') return transfer;
      const doubt = ctx.restoreHold.doubtAbout(transfer);
      if (doubt && transfer.status === 'pending') throw doubt;
      if (transfer.status === 'done' || transfer.batch_id) {
        throw new Refusal('too_late', 'This transfer has already been sent, so it cannot be cancelled');
      }
      if (transfer.kind === 'withdraw') book.release(transfer.currency, transfer.amount);
      return endTransfer(ctx, book, transfer, 'failed', 'You cancelled it.');
    }),
  );

const postPayment = (book, { id, currency }, amount, description) =>
  book.post({ currency, amount, contra: 'bank', kind: 'withdrawal', description, refId: id });

/** Says whether the payment was still pending. */
export function markPaid(ctx, book, transfer) {
  if (transfer.status !== 'pending') return false;
  if (!transfer.batch_id)
    throw new Refusal('not_batched', 'This payment is not in a batch, so it cannot have been made');
  book.release(transfer.currency, transfer.amount);
  postPayment(book, transfer, dec(transfer.amount).neg(), 'Withdrawal');
  notifyOf(ctx, book, endTransfer(ctx, book, transfer, 'done'), {
    kind: 'withdrawal_paid',
    title: `${amountOf(transfer)} has been sent to your bank`,
    body: 'It can take a few business days to show there.',
  });
  return true;
}

/** Gives the money back, even where the bank returns a payment that was marked done. Says whether there was any to give. */
export function markFailed(ctx, book, transfer, reason) {
  if (transfer.status === 'failed') return false;
  if (transfer.status === 'done') postPayment(book, transfer, transfer.amount, 'Withdrawal returned by the bank');
  else book.release(transfer.currency, transfer.amount);
  notifyOf(ctx, book, endTransfer(ctx, book, transfer, 'failed', reason), {
    kind: 'withdrawal_failed',
    title: `Your withdrawal of ${amountOf(transfer)} failed`,
    body: `${reason} The money is back in your cash.`,
  });
  if (book.account.state === 'closed') {
    const message = `${amountOf(transfer)} came back to a closed account. Its former holder is owed it.`;
    ctx.exceptions.write(book, { kind: 'returned_payment', message, detail: { transfer_id: transfer.id } });
  }
  return true;
}
