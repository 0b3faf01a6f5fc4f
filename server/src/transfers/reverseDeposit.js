import { dec } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { amountOf, endTransfer, notifyOf, transferCommand } from './bookedTransfer.js';

/** Takes back a deposit that was credited in error, recalled or charged back. It is refused if the cash has been spent. */
export async function reverseDeposit(ctx, id) {
  const seen = found(await ctx.db.models.Transfer.findOne({ where: { id, kind: 'deposit' }, raw: true }), 'Deposit');
  await ctx.books.run(
    transferCommand(seen, (book, transfer) => {
      if (transfer.status !== 'done') throw new Refusal('already_decided', 'This deposit is not credited');
      const { currency, amount, method } = transfer;
      const contra = method === 'card' ? 'cards' : 'bank';
      book.post({
        currency,
        amount: dec(amount).neg(),
        contra,
        kind: 'deposit',
        description: 'Deposit reversed',
        refId: id,
      });
      const body = 'It was credited in error, or the bank took it back. Contact us if you did not expect this.';
      notifyOf(ctx, book, endTransfer(ctx, book, transfer, 'failed', body), {
        kind: 'deposit_reversed',
        title: `A deposit of ${amountOf(transfer)} was reversed`,
        body,
      });
    }),
  );
}
