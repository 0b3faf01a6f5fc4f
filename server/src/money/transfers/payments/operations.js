import { formatMoney } from '#core/format';
import { found, Refusal } from '#core/refusal';
import { PAYMENT_FAILURES } from '#core/transfers/requests';
import { currency, z } from '#platform/http';
import { transferCommand } from '../bookedTransfer.js';
import { decision, oneOf } from '../decision.js';
import { markFailed, markPaid } from '../withdraw.js';
import { makeBatch } from './batches.js';
import { paymentCommand, requeuePayment } from './withholding.js';

export const findWithdrawal = async ({ db }, id) =>
  found(await db.models.Transfer.findOne({ where: { id, kind: 'withdraw' }, raw: true }), 'Withdrawal');

async function markWithdrawal(ctx, id, mark) {
  const isChanged = await ctx.books.run(transferCommand(await findWithdrawal(ctx, id), mark));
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
      function complete(book, transfer, withheld) {
        if (transfer.status !== 'pending' || transfer.batch_id !== input.id) return null;
        return withheld ? 'withheld' : markPaid(ctx, book, transfer) && 'done';
      }
      const outcomes = await ctx.books.runTogether(payments.map(seen => paymentCommand(seen, complete)));
      const count = outcome => outcomes.filter(each => each === outcome).length;
      const rest = count('withheld') > 0 ? ` Withheld, to be marked one by one: ${count('withheld')}.` : '';
      return `Marked done: ${count('done')}.${rest}`;
    },
  }),
  decision({
    name: 'requeue-payment',
    summary: 'Let a withheld withdrawal that the bank never paid wait for another batch',
    thing: 'withdrawal',
    async act(ctx, input) {
      await requeuePayment(ctx, await findWithdrawal(ctx, input.id));
      return 'It waits for another batch.';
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
