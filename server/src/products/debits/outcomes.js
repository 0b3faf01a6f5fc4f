import { sydneyDate } from '#core/calendar/dates';
import { debitClearsAt, hasTwoDishonoursInARow } from '#core/debits/timing';
import { found, Refusal } from '#core/refusal';
import { accountOf } from '#money/books';
import { noteDebitAnswered } from '#products/plans';
import { findBatch } from './batches.js';
import { dishonourNotice, whyDishonoured } from './notices.js';
import { endRequest, latestRestore, planCommand, reviewAll, reviewPlan, standingIn } from './review.js';

export const findDebit = async ({ db }, id) => found(await db.models.DirectDebit.findByPk(id, { raw: true }), 'Debit');

/** A command that runs `act(book, debit)` on a debit as it stands under its owner's lock. */
const debitCommand = (seen, act) => ({
  account: accountOf(seen),
  load: [
    { from: 'direct_debits', by: { id: seen.id } },
    { from: 'transfers', by: { id: seen.id } },
    ...(seen.plan_id ? planCommand(seen).load : []),
  ],
  decide: book => act(book, found(book.get('direct_debits', { id: seen.id }), 'Debit')),
});

function checkStatus({ status }, allowed) {
  if (status === 'due') throw new Refusal('wrong_state', 'This debit has not gone to the bank');
  if (!allowed.includes(status)) throw new Refusal('already_decided', `This debit is already ${status}`);
}

function credit(ctx, book, debit) {
  const { id, amount, bank_account_id } = debit;
  const clears_at = debitClearsAt(book.now, ctx.controls.calendar());
  ctx.transfers.addDeposit(book, { id, amount, currency: 'AUD', method: 'debit', bank_account_id, clears_at });
  const paid = book.update('direct_debits', debit, { status: 'paid', paid_at: book.now });
  if (paid.plan_id) noteDebitAnswered(book, paid);
  return paid;
}

export const markPaid = (ctx, seen) =>
  ctx.books.run(
    debitCommand(seen, (book, debit) => {
      checkStatus(debit, ['sent', 'withheld']);
      credit(ctx, book, debit);
    }),
  );

/** Credits each of a batch's debits that the bank was given and has not dishonoured. Gives how many. */
export async function markBatchPaid(ctx, id) {
  const batch = await findBatch(ctx, id);
  if (!batch.downloaded_at) throw new Refusal('wrong_state', 'This batch has not been downloaded for the bank');
  const sent = await ctx.db.models.DirectDebit.findAll({ where: { batch_id: id, status: 'sent' }, raw: true });
  const pay = (book, debit) => debit.status === 'sent' && credit(ctx, book, debit);
  return (await ctx.books.runTogether(sent.map(seen => debitCommand(seen, pay)))).filter(Boolean).length;
}

function dishonour(ctx, book, drawn, reason) {
  checkStatus(drawn, ['sent', 'withheld', 'paid']);
  const debit = book.update('direct_debits', drawn, { status: 'dishonoured', reason, dishonoured_at: book.now });
  const { plan, request } = debit.plan_id ? standingIn(book, debit.plan_id) : {};
  ctx.notifications.write(book, dishonourNotice(debit, plan?.state === 'active' && plan.next_due === debit.due));
  ctx.accounts.announce(book);
  if (plan) noteDebitAnswered(book, debit);
  if (request && hasTwoDishonoursInARow(book.find('direct_debits', { plan_id: plan.id, request_id: request.id })))
    endRequest(ctx, book, request, 'dishonoured');
  if (!debit.paid_at) return null;
  return ctx.transfers.takeBackDeposit(book, book.get('transfers', { id: debit.id }), whyDishonoured(reason));
}

/** A dishonour is final, and is booked even if the money has gone. Gives what the account then owes, if anything. */
export const markDishonoured = (ctx, seen, reason) =>
  ctx.books.run({ ...debitCommand(seen, (book, debit) => dishonour(ctx, book, debit, reason)), mayOverdraw: true });

/** For a withheld debit that the bank never drew. Says whether its run still wants it. */
export async function requeue(ctx, seen) {
  const restore = await latestRestore(ctx);
  return ctx.books.run(
    debitCommand(seen, (book, debit) => {
      checkStatus(debit, ['withheld']);
      book.update('direct_debits', debit, { status: 'due', batch_id: null, sent_at: null });
      return reviewPlan(ctx, book, debit.plan_id, restore)?.due === debit.due;
    }),
  );
}

/** Credits a debit whose very request was lost in a restore. */
export async function recordLostDebit(ctx, account, { amount, reference }) {
  if ((await latestRestore(ctx)).id === 0) throw new Refusal('wrong_state', 'This database has never been restored');
  await reviewAll(ctx);
  const alreadyKnown = () => new Refusal('already_decided', 'That debit is already known. See "brolga list-debits".');
  if (await ctx.db.models.DirectDebit.count({ where: { reference } })) throw alreadyKnown();
  const debit = { account_id: account.id, user_id: account.user_id, amount, reference, status: 'sent' };
  return ctx.books.run({
    account,
    key: `lost debit ${reference}`,
    decide: book => credit(ctx, book, book.insert('direct_debits', { ...debit, date: sydneyDate(book.now) })),
    onRepeat() {
      throw alreadyKnown();
    },
  });
}
