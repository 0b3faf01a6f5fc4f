import { dec } from '#core/money';
import { pathTo } from '#core/paths';
import { found, Refusal } from '#core/refusal';
import { amountOf, notifyOf, transferCommand, voidDeposit } from './bookedTransfer.js';

const REASON = 'It was credited in error, or the bank took it back. Contact us if you did not expect this.';

function takeBack(ctx, book, transfer) {
  const { id, currency, amount, method } = transfer;
  const contra = method === 'card' ? 'cards' : 'bank';
  book.post({
    currency,
    amount: dec(amount).neg(),
    contra,
    kind: 'deposit',
    description: 'Deposit reversed',
    refId: id,
  });
  const title = `A deposit of ${amountOf(transfer)} was reversed`;
  notifyOf(ctx, book, voidDeposit(ctx, book, transfer, REASON), { kind: 'deposit_reversed', title, body: REASON });
  return ctx.accounts.recordDebt(book, {
    cause: 'a reversed deposit',
    about: { detail: { transfer_id: id } },
    explanation: `${title} after its money had been used.`,
    link: pathTo.transfer(id),
  });
}

/** A command that takes back a deposit for good, even if its money has gone. It gives what the account then owes, if anything. */
export const reversalCommand = (ctx, seen) => ({
  ...transferCommand(seen, (book, transfer) => {
    if (transfer.is_void) throw new Refusal('already_decided', 'This deposit has already been reversed');
    if (transfer.status === 'done') return takeBack(ctx, book, transfer);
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
