import { dec } from '#core/money';
import { pathTo } from '#core/paths';
import { found, Refusal } from '#core/refusal';
import { amountOf, DEPOSIT_METHODS, notifyOf, transferCommand, voidDeposit } from './bookedTransfer.js';

const REASON = 'It was credited in error, or the bank took it back. Contact us if you did not expect this.';
const titleOf = transfer => `A deposit of ${amountOf(transfer)} was reversed`;

/** For a command that may overdraw. Gives what the account then owes, if anything. */
export function takeBackDeposit(ctx, book, transfer, reason) {
  const { id, currency, amount, method } = transfer;
  const { contra } = DEPOSIT_METHODS[method];
  book.post({
    currency,
    amount: dec(amount).neg(),
    contra,
    kind: 'deposit',
    description: method === 'debit' ? 'Direct debit dishonoured' : 'Deposit reversed',
    refId: id,
  });
  voidDeposit(ctx, book, transfer, reason);
  return ctx.accounts.recordDebt(book, {
    cause: 'a reversed deposit',
    about: { detail: { transfer_id: id } },
    explanation: `${titleOf(transfer)} after its money had been used.`,
    link: pathTo.transfer(id),
  });
}

/** A command that takes back a deposit for good, even if its money has gone. It gives what the account then owes, if anything. */
export const reversalCommand = (ctx, seen) => ({
  ...transferCommand(seen, (book, transfer) => {
    if (transfer.is_void) throw new Refusal('already_decided', 'This deposit has already been reversed');
    if (transfer.method === 'debit')
      throw new Refusal('wrong_state', 'This is a direct debit. Mark it dishonoured instead (dishonour-debit).');
    if (transfer.status === 'done') {
      notifyOf(ctx, book, transfer, { kind: 'deposit_reversed', title: titleOf(transfer), body: REASON });
      return takeBackDeposit(ctx, book, transfer, REASON);
    }
    // The card page's word that it was paid may still be on its way.
    voidDeposit(ctx, book, transfer, 'The card payment was reversed.');
    return null;
  }),
  mayOverdraw: true,
});

export async function reverseDeposit(ctx, id) {
  const seen = found(await ctx.db.models.Transfer.findOne({ where: { id, kind: 'deposit' }, raw: true }), 'Deposit');
  return ctx.books.run(reversalCommand(ctx, seen));
}
