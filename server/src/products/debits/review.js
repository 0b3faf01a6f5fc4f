import { hash } from 'node:crypto';
import { endOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { makeDebitReference } from '#core/debits/narratives';
import { isWithin } from '#core/debits/terms';
import { bankingDay, comingDebits, debitsDueBy } from '#core/debits/timing';
import { accountOf } from '#money/books';
import { endedNotice, lapsedException, lapsedNotice, outgrownNotice } from './notices.js';
import { plansToReview } from './sql.js';

export const REVIEW_JOB = 'review_debits';
const BATCH = 100;
const SCHEDULE = ['state', 'frequency', 'start_date', 'end_date', 'next_due', 'skip_due', 'markets'];
const ENDS_QUIETLY = ['replaced', 'plan_deleted'];

const scheduleOf = plan => ({
  ...Object.fromEntries(SCHEDULE.map(field => [field, plan[field] ?? null])),
  // The database compares this with its own JSON of the plan, where an amount is a number.
  amount: Number(plan.amount),
});

/** What decides a plan's coming debits, from its requests and debits so far. */
export const standingOf = (plan, requests, debits) => ({
  plan,
  request: requests.find(request => !request.ended_at),
  drawn: debits.filter(debit => debit.status !== 'due').map(debit => debit.due),
});

export const standingIn = (book, planId) =>
  standingOf(
    book.get('plans', { id: planId }),
    book.find('debit_requests', { plan_id: planId }),
    book.find('direct_debits', { plan_id: planId }),
  );

/** A command with all that bears on the debits of the plan that `seen` names. */
export const planCommand = (seen, decide) => ({
  account: accountOf(seen),
  load: [
    { from: 'plans', by: { id: seen.plan_id } },
    { from: 'debit_requests', by: { plan_id: seen.plan_id } },
    { from: 'direct_debits', by: { plan_id: seen.plan_id } },
    { from: 'bank_accounts', by: { account_id: seen.account_id } },
  ],
  decide,
});

export async function latestRestore({ db }) {
  const hold = await db.models.RestoreHold.findOne({ order: [['id', 'DESC']], raw: true });
  return { id: Number(hold?.id ?? 0), releasedAt: hold?.released_at };
}

/** Its unsent debit goes at the next review, which is before any file is written. */
export function endRequest(ctx, book, request, reason) {
  const ended = book.update('debit_requests', request, { ended_at: book.now, end_reason: reason, check_at: book.now });
  if (!ENDS_QUIETLY.includes(reason)) ctx.notifications.write(book, endedNotice(ended));
  book.announce('wake_job', REVIEW_JOB);
  ctx.accounts.announce(book);
  return ended;
}

/** A run's reference is the same however often it is worked out, so the bank's records still name it after a restore. */
const debitFor = ({ request, plan }, { due, run_date, date }) => ({
  account_id: request.account_id,
  user_id: request.user_id,
  request_id: request.id,
  plan_id: request.plan_id,
  bank_account_id: request.bank_account_id,
  amount: String(plan.amount),
  reference: makeDebitReference(BigInt(`0x${hash('sha256', `${request.plan_id} ${due}`)}`)),
  due,
  run_date,
  date,
});

/** A restored database cannot know which debits went to the bank after its backup, so a person has to say. */
function withholdAfterRestore(ctx, book, { request, drawn }, restore) {
  const unsent = book.find('direct_debits', { plan_id: request.plan_id, status: 'due' });
  for (const debit of unsent) book.update('direct_debits', debit, { status: 'withheld' });
  const atBackup = { request, plan: request.plan_seen, drawn: [...drawn, ...unsent.map(debit => debit.due)] };
  for (const debit of debitsDueBy(atBackup, restore.releasedAt ?? book.now, ctx.controls.calendar()))
    book.insert('direct_debits', { ...debitFor(atBackup, debit), status: 'withheld' });
}

function reviewRequest(ctx, book, standing, restore) {
  const { request, plan } = standing;
  if (Number(request.restore_seen) < restore.id) withholdAfterRestore(ctx, book, standing, restore);
  book.update('debit_requests', request, { plan_seen: scheduleOf(plan), restore_seen: restore.id });
  if (plan.deleted_at) endRequest(ctx, book, request, 'plan_deleted');
  else if (book.get('bank_accounts', { id: request.bank_account_id }).status !== 'verified')
    endRequest(ctx, book, request, 'bank_account_removed');
  else if (!isWithin(request, plan) && isWithin(request, request.plan_seen))
    ctx.notifications.write(book, outgrownNotice(request));
}

/** The unsent debit that its plan still wants, if it is too late for the bank to draw it. */
function lapsedDebit(ctx, book, { request, plan }) {
  const [debit] = book.find('direct_debits', { plan_id: plan.id, status: 'due' });
  const isWanted =
    debit && request && book.account.state === 'active' && plan.state === 'active' && plan.skip_due !== debit.due;
  return isWanted && debit.run_date <= bankingDay(book.now, ctx.controls.calendar()) ? debit : null;
}

/** Brings a plan's one unsent debit into line with the plan and its request as they stand. Gives that debit, if any. */
export function reviewPlan(ctx, book, planId, restore) {
  const before = standingIn(book, planId);
  if (before.request) reviewRequest(ctx, book, before, restore);

  const standing = standingIn(book, planId);
  const lapsed = lapsedDebit(ctx, book, standing);
  if (lapsed) ctx.notifications.write(book, lapsedNotice(lapsed));
  const [next] = comingDebits(standing, book.now, ctx.controls.calendar(), 1);
  const isDue = next?.dueAt <= book.now;
  const checkAt = isDue ? endOfSydneyDay(sydneyDate(book.now)) : next?.dueAt;
  for (const request of book.find('debit_requests', { plan_id: planId }))
    if (request.check_at || !request.ended_at)
      book.update('debit_requests', request, { check_at: (!request.ended_at && checkAt) || null });

  const unsent = book.find('direct_debits', { plan_id: planId, status: 'due' });
  const kept = isDue && unsent.find(debit => debit.due === next.due);
  for (const debit of unsent) if (debit !== kept) book.remove('direct_debits', debit);
  if (unsent.length > 0 || isDue) ctx.accounts.announce(book);
  if (!isDue) return null;
  if (kept) return book.update('direct_debits', kept, debitFor(standing, next));
  // The customer may be doing again what a restore has forgotten, such as approving the request.
  const status = restore.id > 0 && next.dueAt <= (restore.releasedAt ?? book.now) ? 'withheld' : 'due';
  const debit = book.insert('direct_debits', { ...debitFor(standing, next), status });
  return status === 'due' ? debit : null;
}

/** Reviews one batch of the plans whose debit falls due or that have changed, and gives its size. */
export async function reviewDebits(ctx) {
  const restore = await latestRestore(ctx);
  const plans = await plansToReview(ctx.db, ctx.clock.now(), restore.id, BATCH);
  const review = seen =>
    planCommand(seen, book => {
      const lapsed = lapsedDebit(ctx, book, standingIn(book, seen.plan_id));
      reviewPlan(ctx, book, seen.plan_id, restore);
      // After a restore it is withheld instead.
      return lapsed && !book.get('direct_debits', { id: lapsed.id }) ? [lapsed.run_date] : [];
    });
  const runDates = new Set((await Promise.all(plans.map(seen => ctx.books.run(review(seen))))).flat());
  for (const date of runDates) await ctx.exceptions.raise(lapsedException(date));
  return plans.length;
}

/** For a command, which may be run while no server is doing the jobs. */
export async function reviewAll(ctx) {
  while ((await reviewDebits(ctx)) > 0);
}
