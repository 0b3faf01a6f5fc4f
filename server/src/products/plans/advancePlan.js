import { MINUTE_MS } from '#core/calendar/dates';
import { dec } from '#core/money';
import { valueHoldings } from '#core/plans/holdings';
import { dueAfter, leadMarket } from '#core/plans/schedule';
import { alarmsOf, overdueRuns } from '#core/plans/timetable';
import { takeIncome } from './reinvestment/addToPlan.js';
import { markUsed } from './reinvestment/uses.js';
import { lacksLiveRate, obstacleTo } from './runs/allocateRun.js';
import { missedNotice, skippedNotice } from './runs/notices.js';
import { placeRun } from './runs/placeRun.js';

export const NOT_WAITING = { waiting_for: null, waiting_until: null };
const AWAITING_DEBIT = 'cash debit';
const LOOK_FOR_OTHER_CASH_MS = 15 * MINUTE_MS;

const recordWithoutOrders = (book, plan, { due, date }, fields) =>
  book.insert('runs', {
    ...fields,
    account_id: plan.account_id,
    plan_id: plan.id,
    due,
    date,
    amount: plan.amount,
    currency: plan.currency,
    at: book.now,
    finished_at: book.now,
  });

function skip(ctx, book, plan, occurrence, reason, { market, holdingsOf }) {
  const { value, money_in: moneyIn } = valueHoldings(holdingsOf(plan), plan.currency, market);
  const fields = { outcome: 'skipped', reason, value_before: value, money_in_before: moneyIn };
  const run = recordWithoutOrders(book, plan, occurrence, fields);
  ctx.notifications.write(book, skippedNotice(plan, run, book.cash(plan.currency).available));
  if (reason === 'insufficient_cash') book.update('plans', plan, { catch_up: 'awaiting_cash' });
}

function whyLapsed(plan, { due }) {
  if (due === plan.skip_due) return { outcome: 'skipped', reason: 'by_request' };
  const wasWaiting = plan.waiting_for && due === plan.next_due;
  return { outcome: 'missed', reason: wasWaiting ? 'outage' : 'downtime' };
}

function recordLapsed(ctx, book, plan, lapsed) {
  const runs = lapsed.map(occurrence => recordWithoutOrders(book, plan, occurrence, whyLapsed(plan, occurrence)));
  const missed = runs.filter(run => run.outcome === 'missed');
  if (missed.length === 0) return;
  ctx.notifications.write(book, missedNotice(plan, missed));
  book.update('plans', plan, { catch_up: 'offered' });
}

function reasonToSkip(ctx, book, plan, occurrence) {
  if (occurrence.due === plan.skip_due) return 'by_request';
  if (book.account.state !== 'active') return 'account_restricted';
  if (dec(book.cash(plan.currency).available).lt(plan.amount)) return 'insufficient_cash';
  return plan.legs.every(leg => ctx.instruments.get(leg.symbol).state === 'delisted') ? 'not_tradable' : null;
}

/** A market's outage wakes its plans when it ends. Whatever else stops every leg is tried again each minute. */
function waitFor(ctx, book, plan, window, { market, outages }) {
  const outage = outages.outageIn(leadMarket(plan.markets));
  if (outage) return { waiting_for: outage, waiting_until: window.endsAt, check_at: window.endsAt };
  const obstacles = plan.legs.map(leg => obstacleTo(ctx, leg.symbol, market, book.now));
  // Just after a reconnection some prices are still on their way, so a leg without one is waited for once.
  const mayYetBePriced = obstacles.includes('quote_stale') && !plan.waiting_for?.startsWith('legs');
  if (obstacles.includes(null) && !mayYetBePriced && !lacksLiveRate(ctx, plan, plan.currency, market)) return null;
  return {
    waiting_for: obstacles.includes('halted') ? 'legs halt' : 'legs prices',
    waiting_until: window.endsAt,
    check_at: new Date(book.now.getTime() + MINUTE_MS),
  };
}

/** Has a run that waits for this direct debit tried at once. The plan must be loaded. */
export function noteDebitAnswered(book, debit) {
  const plan = book.get('plans', { id: debit.plan_id });
  // Catching up on an earlier run with this money would leave its own run short.
  if (plan.catch_up && debit.status === 'paid' && debit.due >= plan.next_due)
    book.update('plans', plan, { catch_up: null });
  if (plan.waiting_for === AWAITING_DEBIT) book.update('plans', plan, { check_at: book.now });
}

/** Places or skips a run whose window is open. Where it has to wait instead, gives the plan's changes. */
function attempt(ctx, book, plan, { due, date }, window, facts) {
  const reason = reasonToSkip(ctx, book, plan, { due });
  // Money that was drawn for this run must not be left idle, so this wait ends only with the plan's next run.
  if (reason === 'insufficient_cash' && facts.debits.some(debit => debit.plan_id === plan.id && debit.due === due))
    return { waiting_for: AWAITING_DEBIT, check_at: new Date(book.now.getTime() + LOOK_FOR_OTHER_CASH_MS) };
  if (reason) return skip(ctx, book, plan, { due, date }, reason, facts);
  const waiting = waitFor(ctx, book, plan, window, facts);
  if (waiting) return waiting;
  const { uses, total: income } = takeIncome(ctx, book, plan, facts.income);
  const terms = { due, date, amount: income.plus(plan.amount), income, currency: plan.currency };
  const run = placeRun(ctx, book, 'plans', plan, terms, facts);
  for (const use of uses) markUsed(book, use, run);
}

/**
 * Brings a plan up to the present, in one transaction under its owner's lock. A due date is passed only together
 * with its run, so a restart or a second scheduler finds either all of it done or none.
 */
export function advancePlan(ctx, book, plan, facts) {
  const calendar = ctx.controls.calendar();
  const { latest, lapsed, window } = overdueRuns(plan, book.now, calendar);
  const hasWaitedAllDay = latest?.due === plan.next_due && plan.waiting_until && plan.waiting_until <= book.now;
  const passed = hasWaitedAllDay ? [...lapsed, latest] : lapsed;
  recordLapsed(ctx, book, plan, passed);

  let delay;
  if (latest && !hasWaitedAllDay) {
    delay =
      book.now < window.startsAt ? { check_at: window.startsAt } : attempt(ctx, book, plan, latest, window, facts);
    if (!delay) passed.push({ ...latest, date: window.date });
  }

  const last = passed.at(-1);
  const progress = last && { next_due: dueAfter(plan, last.due), last_run_on: last.date };
  const { check_at: checkAt, warn_at: warnAt } = alarmsOf({ ...plan, ...progress }, calendar);
  book.update('plans', plan, {
    ...progress,
    ...NOT_WAITING,
    check_at: checkAt,
    ...(last && { warn_at: warnAt }),
    ...delay,
  });
  ctx.accounts.announce(book);
}
