import { sumOf } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { transferCommand } from '../bookedTransfer.js';

/** A command that runs `act(book, transfer, withheld)`, where `withheld` is the payment's row in that table, if any. */
export function paymentCommand(seen, act) {
  const by = { transfer_id: seen.id };
  return transferCommand(seen, (book, transfer) => act(book, transfer, book.get('withheld_payments', by)), [
    { from: 'withheld_payments', by },
    { from: 'bank_accounts', by: { account_id: seen.account_id } },
  ]);
}

/** For use in a `paymentCommand`. A change of name or trustees can undo a verification after the withdrawal was asked for. */
export const canBePaid = (book, { account_id, bank_account_id: id }) =>
  book.account.state === 'active' && book.find('bank_accounts', { account_id, id, status: 'verified' }).length > 0;

/** The statement lines that may have taken back a deposit from the accounts of `transfers`. */
export const undecidedReversals = ({ BankCredit }, transfers) =>
  BankCredit.scope('undecidedReversal').findAll({ where: { account_id: transfers.map(row => row.account_id) } });

function leaveBatch(ctx, book, transfer) {
  ctx.accounts.announce(book);
  book.update('transfers', transfer, { batch_id: null });
}

async function recount({ db }, batchId) {
  const payments = await db.models.Transfer.findAll({ where: { batch_id: batchId }, raw: true });
  const figures = { count: payments.length, total: sumOf(payments, 'amount').toFixed() };
  await db.models.PaymentBatch.update(figures, { where: { id: batchId } });
}

/**
 * The ids of the payments that a download of the batch may hold: those still pending that can be paid, with no
 * undecided reversal. Any other pending one goes back to wait or, if an earlier file may have taken it to the bank,
 * is withheld until a reviewer says what became of it.
 */
export async function takePayable(ctx, batch) {
  const { PaymentBatch, Transfer } = ctx.db.models;
  const pending = await Transfer.findAll({ where: { batch_id: batch.id, status: 'pending' }, raw: true });
  const reversals = await undecidedReversals(ctx.db.models, pending);

  function sort(book, transfer, withheld) {
    if (transfer.status !== 'pending' || transfer.batch_id !== batch.id || withheld) return [];
    const awaitsReversal = reversals.some(line => line.account_id === book.accountId);
    if (canBePaid(book, transfer) && !awaitsReversal) return transfer.id;
    if (batch.downloaded_at) book.insert('withheld_payments', { transfer_id: transfer.id });
    else leaveBatch(ctx, book, transfer);
    return [];
  }
  async function noteFirstDownload() {
    const where = { id: batch.id, downloaded_at: null };
    const [isFirst] = await PaymentBatch.update({ downloaded_at: ctx.clock.now() }, { where });
    if (!isFirst)
      throw new Refusal('try_again', 'This batch has just been downloaded by someone else', { status: 409 });
    await recount(ctx, batch.id);
  }

  const commands = pending.map(seen => paymentCommand(seen, sort));
  return (await ctx.books.runTogether(commands, batch.downloaded_at ? undefined : noteFirstDownload)).flat();
}

/** Lets a withheld payment that the bank never made wait for another batch. */
export async function requeuePayment(ctx, seen) {
  const command = paymentCommand(seen, (book, transfer, withheld) => {
    found(withheld && transfer.status === 'pending', 'Withheld payment');
    book.remove('withheld_payments', withheld);
    leaveBatch(ctx, book, transfer);
    return transfer.batch_id;
  });
  await ctx.books.runTogether([command], ([batchId]) => recount(ctx, batchId));
}
