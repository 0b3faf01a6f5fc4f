import { formatMoney } from '#core/format';
import { found, Refusal } from '#core/refusal';
import { PAYMENT_FAILURES } from '#core/transfers/requests';
import { currency, z } from '../../http/schemas.js';
import { transferCommand } from '../bookedTransfer.js';
import { decision, oneOf } from '../decision.js';
import { markFailed, markPaid } from '../withdraw.js';
import { makeBatch } from './batches.js';

async function markWithdrawal(ctx, transferId, mark) {
  const seen = await ctx.db.models.Transfer.findOne({ where: { id: transferId, kind: 'withdraw' }, raw: true });
  const isChanged = await ctx.books.run(transferCommand(found(seen, 'Withdrawal'), mark));
  if (!isChanged) throw new Refusal('already_decided', 'This payment has already been marked');
}

export const paymentOperations = [
  {
    name: 'batch-payments',
    summary: 'Put the waiting withdrawals of one currency into a batch for the bank',
    positional: ['currency'],
    input: z.object({ currency: currency.describe('AUD or USD') }),
    async run(ctx, input, { actor }) {
      const batch = await makeBatch(ctx, input.currency, actor);
      const total = formatMoney(batch.total, batch.currency);
      return {
        subject: batch.id,
        message: `Batch ${batch.seq} (${batch.id}) pays ${total}. Download it from the console.`,
      };
    },
  },
  decision({
    name: 'complete-batch',
    summary: "Mark all of a batch's pending payments done",
    thing: 'batch',
    async act(ctx, input) {
      const payments = await ctx.db.models.Transfer.findAll({ where: { batch_id: input.id }, raw: true });
      found(payments.length, 'Batch');
      const marked = await ctx.books.runTogether(
        payments.map(seen => transferCommand(seen, (book, transfer) => markPaid(ctx, book, transfer))),
      );
      return `Marked done: ${marked.filter(Boolean).length}.`;
    },
  }),
  decision({
    name: 'complete-payment',
    summary: 'Mark one withdrawal done',
    thing: 'withdrawal',
    act: (ctx, input) =>
      markWithdrawal(ctx, input.id, (book, transfer) => markPaid(ctx, book, transfer)).then(() => 'Marked done.'),
  }),
  decision({
    name: 'fail-payment',
    summary: 'Mark one withdrawal failed, and return its money',
    thing: 'withdrawal',
    fields: { reason: oneOf(PAYMENT_FAILURES) },
    async act(ctx, input) {
      await markWithdrawal(ctx, input.id, (book, transfer) =>
        markFailed(ctx, book, transfer, PAYMENT_FAILURES[input.reason]),
      );
      return 'Marked failed. The money is back in the account.';
    },
  }),
];
