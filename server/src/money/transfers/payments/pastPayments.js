import { randomUUID } from 'node:crypto';
import { pathTo } from '#core/paths';
import { Refusal } from '#core/refusal';
import { addTransfer, amountOf, transferCommand } from '../bookedTransfer.js';
import { markPaid } from '../withdraw.js';
import { bookAsBatch } from './batches.js';

// Money that has already left the bank outside any batch of ours gets a batch of its own, with nothing to download.

function payInBatch(ctx, book, transfer, batchId) {
  const batched = book.update('transfers', transfer, { batch_id: transfer.batch_id ?? batchId });
  if (!markPaid(ctx, book, batched)) throw new Refusal('already_decided', 'This payment has already been marked');
  return batched.batch_id === batchId && batched;
}

/** Marks a pending withdrawal done, whether or not it is in a batch. */
export const markPastPayment = (ctx, seen, actor) =>
  bookAsBatch(ctx, actor, batchId => [
    transferCommand(seen, (book, transfer) => payInBatch(ctx, book, transfer, batchId)),
  ]);

/** Books a payment that has no withdrawal, even if that leaves a debt. A `key` is booked once. Gives the transfer's id. */
export async function recordPastPayment(ctx, { account, amount, currency, key, actor }, alongside) {
  const withdrawal = { id: randomUUID(), kind: 'withdraw', method: 'bank', status: 'pending', amount, currency };
  const commandFor = batchId => ({
    account,
    key,
    mayOverdraw: true,
    decide(book) {
      book.hold(currency, amount);
      const payment = payInBatch(ctx, book, addTransfer(ctx, book, withdrawal), batchId);
      ctx.accounts.recordDebt(book, {
        cause: 'a payment that the bank had already made',
        about: { detail: { transfer_id: withdrawal.id } },
        explanation: `Our bank had already paid ${amountOf(withdrawal)} out of this account.`,
        link: pathTo.transfer(withdrawal.id),
      });
      return payment;
    },
    onRepeat() {
      throw new Refusal('already_decided', 'This payment has already been recorded');
    },
  });
  await bookAsBatch(ctx, actor, batchId => [commandFor(batchId)], alongside);
  return withdrawal.id;
}
