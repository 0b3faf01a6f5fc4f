import { givenDate } from '#core/calendar/schemas';
import { hundredths } from '#core/hundredths';
import { CASH_PLACES, PRICE_PLACES, QTY_PLACES } from '#core/money';
import { Refusal } from '#core/refusal';
import { currency, id, positiveDecimal, z } from '#platform/http';
import { MAIL_HELD_UNTIL } from '#platform/restoreHold';
import { accountName } from '#money/transfers';
import { accessOperations } from './accessOperations.js';
import { writeChecklist } from './checks.js';
import { markOrderSent, markRun, markWithdrawalPaid, recordLostPayment } from './marks.js';
import { placeHold } from './sql.js';

export const releaseHold = ({ db, clock }) =>
  db.transaction(async () => {
    await db.models.RestoreHold.update({ released_at: clock.now() }, { where: { released_at: null } });
    await db.models.OutboxMail.update({ due_at: new Date() }, { where: { due_at: MAIL_HELD_UNTIL } });
  });

const duringHold = ({ run, ...operation }) => ({
  ...operation,
  needsExistingData: true,
  run(ctx, ...request) {
    if (!ctx.restoreHold.isHeld()) throw new Refusal('not_on_hold', 'Nothing is on hold after a restore');
    return run(ctx, ...request);
  },
});

export const restoreOperations = [
  {
    name: 'hold-after-restore',
    summary: 'Hold payments, plan runs and orders. Run it after restoring PostgreSQL, before any server starts',
    commandOnly: true,
    needsExistingData: true,
    input: z.object({}),
    async run(ctx) {
      await placeHold(ctx.db);
      await ctx.restoreHold.changed();
      return { message: await writeChecklist(ctx) };
    },
  },
  duringHold({
    name: 'restore-checklist',
    summary: 'List what may have happened since the backup',
    readOnly: true,
    input: z.object({}),
    run: async ctx => ({ message: await writeChecklist(ctx) }),
  }),
  duringHold({
    name: 'mark-paid',
    summary: 'After a restore, book a pending withdrawal that the bank has already paid',
    positional: ['id'],
    input: z.object({ id: id.describe("The withdrawal's id") }),
    async run(ctx, input, { actor }) {
      await markWithdrawalPaid(ctx, input.id, actor);
      return { subject: input.id, message: 'Marked paid. It enters no bank file.' };
    },
  }),
  duringHold({
    name: 'record-payment',
    summary: 'After a restore, book a withdrawal that was both requested and paid since the backup',
    positional: ['account', 'amount', 'currency'],
    input: z.object({
      account: accountName,
      amount: hundredths('Enter an amount').describe('What the bank paid'),
      currency: currency.describe('AUD or USD'),
      reference: z
        .string()
        .trim()
        .regex(/^(brolga\s*)?\d{1,15}$/i, 'must be as the bank shows it, such as "Brolga 57"')
        .describe('The reference on the bank\'s statement, such as "Brolga 57"'),
    }),
    async run(ctx, { reference, ...payment }, { actor }) {
      const seq = Number(reference.replace(/\D/g, ''));
      const account = await ctx.transfers.findDepositAccount(payment.account);
      const subject = await recordLostPayment(ctx, { ...payment, account, seq, actor });
      return { subject, message: "Recorded, and taken from the account's cash." };
    },
  }),
  duringHold({
    name: 'mark-sent',
    summary: 'After a restore, keep an order that has already reached its venue from being sent again',
    positional: ['id'],
    input: z.object({
      id: id.describe("The order's id"),
      price: positiveDecimal(PRICE_PLACES)
        .optional()
        .describe("For an order that was priced as it left: the venue's limit"),
      qty: positiveDecimal(QTY_PLACES).optional().describe('With --price: its units'),
      amount: positiveDecimal(CASH_PLACES).optional().describe('With --price: its amount, if it went by amount'),
    }),
    async run(ctx, input) {
      const order = await markOrderSent(ctx, input);
      const next = order.ended_at
        ? 'It has ended here, so have the venue cancel what is left.'
        : 'It is not sent again.';
      return { subject: input.id, message: `Marked sent. ${next}` };
    },
  }),
  duringHold({
    name: 'mark-run',
    summary:
      "After a restore, keep a plan's run, a reinvestment or a rebalance that has already happened from happening again",
    positional: ['id'],
    input: z.object({
      id: id.describe('The id of the plan, the payment or the rebalance'),
      due: givenDate().optional().describe('The due date of the last run that happened; without it, every overdue run'),
    }),
    run: async (ctx, input) => ({
      subject: input.id,
      message: `Runs marked as having happened: ${await markRun(ctx, input.id, input.due)}.`,
    }),
  }),
  duringHold({
    name: 'mark-fired',
    summary: 'After a restore, keep a stop that has already sold from selling again',
    positional: ['id'],
    input: z.object({ id: id.describe("The stop's id") }),
    async run(ctx, input) {
      await ctx.stops.markFired(input.id);
      return { subject: input.id, message: 'Marked fired. It sells nothing more, and its customer is told.' };
    },
  }),
  ...accessOperations.map(duringHold),
  duringHold({
    name: 'release-hold',
    summary: 'Let payments, plan runs and orders go on after a restore',
    input: z.object({ confirm: z.boolean().default(false).describe('Everything on the checklist has been checked') }),
    async run(ctx, { confirm }) {
      if (!confirm) throw new Refusal('unconfirmed', await writeChecklist(ctx));
      await releaseHold(ctx);
      await ctx.restoreHold.changed();
      return { message: 'Released. Payments, plan runs and orders go on.' };
    },
  }),
];
