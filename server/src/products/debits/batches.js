import { randomUUID } from 'node:crypto';
import { BATCH_NARRATIVE } from '#core/debits/narratives';
import { debitFileName } from '#core/debits/terms';
import { bankingDay, comingDebits } from '#core/debits/timing';
import { dec } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { abaFile, MOST_IN_A_FILE, withinFileTotal } from '#money/transfers';
import { creditorOf } from './requests.js';
import { latestRestore, planCommand, reviewAll, reviewPlan, standingIn } from './review.js';

export const findBatch = async ({ db }, id) => found(await db.models.DebitBatch.findByPk(id, { raw: true }), 'Batch');

function checkCanDraw(ctx) {
  ctx.restoreHold.checkReleased();
  if (!creditorOf(ctx.settings)) throw new Refusal('not_offered', 'A file of debits needs BROLGA_DEBIT_USER_ID');
}

/** Puts due debits into a new batch. Each is claimed under its owner's lock, so it is in one batch only. */
export async function makeBatch(ctx, actor) {
  const { DebitBatch, DirectDebit } = ctx.db.models;
  checkCanDraw(ctx);
  await reviewAll(ctx);
  const waiting = await DirectDebit.findAll({
    where: { status: 'due', batch_id: null },
    include: { association: 'account', attributes: [], where: { state: 'active' } },
    order: ['seq'],
    limit: MOST_IN_A_FILE,
    raw: true,
  });
  const [id, restore] = [randomUUID(), await latestRestore(ctx)];
  const claim = seen =>
    planCommand(seen, book => {
      const debit = reviewPlan(ctx, book, seen.plan_id, restore);
      return debit && !debit.batch_id && book.update('direct_debits', debit, { batch_id: id });
    });
  const claimed = await ctx.books.runTogether(withinFileTotal(waiting).map(claim), async debits => {
    const now = ctx.clock.now();
    const date = bankingDay(now, ctx.controls.calendar());
    if (debits.some(Boolean)) await DebitBatch.create({ id, date, created_by: actor, created_at: now });
  });
  if (!claimed.some(Boolean)) throw new Refusal('nothing_waiting', 'No direct debits are waiting for a batch');
  return findBatch(ctx, id);
}

/** Whether a debit that has been in a file would be drawn today, if it had not. */
function isStillWanted(ctx, book, debit) {
  const { request, plan } = standingIn(book, debit.plan_id);
  const [next] = comingDebits({ request, plan, drawn: [] }, book.now, ctx.controls.calendar(), 1);
  return next?.due === debit.due && request.id === debit.request_id && dec(plan.amount).gte(debit.amount);
}

function takeForFile(ctx, book, batch, planId, restore) {
  reviewPlan(ctx, book, planId, restore);
  const [debit] = book.find('direct_debits', { plan_id: planId, batch_id: batch.id });
  const isActive = book.account.state === 'active';
  if (debit?.status === 'due') {
    if (isActive) return book.update('direct_debits', debit, { status: 'sent', sent_at: book.now });
    book.update('direct_debits', debit, { batch_id: null });
  } else if (debit?.status === 'sent') {
    if (isActive && isStillWanted(ctx, book, debit)) return debit;
    book.update('direct_debits', debit, { status: 'withheld' });
  }
  return null;
}

/**
 * A batch as the bank takes it. Each debit is checked against its plan at this moment. One that is not wanted is
 * dropped or, if an earlier file may have taken it to the bank, withheld until a reviewer says what became of it.
 */
export async function writeBatchFile(ctx, id) {
  const { BankAccount, DebitBatch, DirectDebit } = ctx.db.models;
  checkCanDraw(ctx);
  const [batch, restore] = [await findBatch(ctx, id), await latestRestore(ctx)];
  const date = bankingDay(ctx.clock.now(), ctx.controls.calendar());
  const where = { batch_id: id, status: ['due', 'sent'] };
  const commands = (await DirectDebit.findAll({ where, order: ['seq'], raw: true })).map(seen =>
    planCommand(seen, book => takeForFile(ctx, book, batch, seen.plan_id, restore)),
  );
  async function noteFirstDownload() {
    const first = { where: { id, downloaded_at: null } };
    const [isFirst] = await DebitBatch.update({ date, downloaded_at: ctx.clock.now() }, first);
    if (!isFirst) throw new Refusal('try_again', 'Someone else has just downloaded this batch', { status: 409 });
  }
  const taken = await ctx.books.runTogether(commands, batch.downloaded_at ? undefined : noteFirstDownload);
  const debits = taken.filter(Boolean);
  if (debits.length === 0)
    throw new Refusal('nothing_waiting', 'Every debit in this batch is marked, withheld or called off');

  const banks = await BankAccount.findAll({ where: { id: debits.map(debit => debit.bank_account_id) }, raw: true });
  const text = abaFile(ctx.settings, {
    draws: true,
    userId: ctx.settings.BROLGA_DEBIT_USER_ID,
    description: BATCH_NARRATIVE,
    reference: `${BATCH_NARRATIVE} ${batch.seq}`,
    date,
    entries: debits.map(debit => ({ ...banks.find(bank => bank.id === debit.bank_account_id), ...debit })),
  });
  return { text, filename: debitFileName(batch) };
}
