import { addDays, instantAt, SYDNEY } from '../calendar/dates.js';
import { max, sum, sumOf } from '../money.js';
import { isPastEnd, occurrencesFrom, reasonMoved, windowAt } from './schedule.js';

// Where a plan stands in its schedule. `next_due` is its first due date without a run, and `skip_due` one that
// its owner has asked to sit out.

const WARNING_DAYS = 3;
const WARNING_TIME = '09:00';

/**
 * Sorts the runs whose time has come. Only the `latest` can still happen, in `window`; the rest have `lapsed`.
 * A run also lapses when the next one starts in the first window that is left for it.
 */
export function overdueRuns(plan, now, calendar) {
  const window = windowAt(plan.markets, now, calendar);
  const lapsed = [];
  for (const occurrence of occurrencesFrom(plan, plan.next_due, calendar)) {
    if (occurrence.date > window.date) break;
    if (occurrence.startsAt > now) return { lapsed, window };
    lapsed.push(occurrence);
  }
  return { latest: isPastEnd(plan, window.date) ? undefined : lapsed.pop(), lapsed, window };
}

/** The next `count` dates: `{ due, date, startsAt, moved, skipped }`. A late run shows the day it will happen. */
export function upcomingRuns(plan, now, calendar, count) {
  if (plan.state !== 'active') return [];
  const { latest, window } = overdueRuns(plan, now, calendar);
  const runs = latest ? [{ ...latest, ...window }] : [];
  for (const occurrence of occurrencesFrom(plan, plan.next_due, calendar)) {
    if (runs.length >= count) break;
    if (occurrence.startsAt > now) runs.push(occurrence);
  }
  return runs.map(run => ({
    ...run,
    moved: reasonMoved(run, plan.markets, calendar),
    skipped: run.due === plan.skip_due,
  }));
}

const warningTimes = new Map();

function warningTime(date) {
  if (!warningTimes.has(date)) warningTimes.set(date, instantAt(addDays(date, -WARNING_DAYS), WARNING_TIME, SYDNEY));
  return warningTimes.get(date);
}

/** When the scheduler next has to look at a plan, and when to check that its cash is there. */
export function alarmsOf(plan, calendar) {
  const next = plan.state === 'active' && occurrencesFrom(plan, plan.next_due, calendar).next().value;
  return next ? { check_at: next.startsAt, warn_at: warningTime(next.date) } : { check_at: null, warn_at: null };
}

export const totalCarry = plan => sum(Object.values(plan.carry));

// A monthly plan's next run can have five weekly runs of another plan before it.
const MOST_RUNS_BETWEEN = 6;

/**
 * The cash with which every run of `plans` (oldest first) up to `until` goes ahead, and how much of that
 * `available` and those runs' direct `debits` lack. An earlier run may spend its carry too, so that counts against
 * the later ones.
 */
export function cashNeeded(plans, { until, available, debits = [], now, calendar }) {
  const runs = plans
    .flatMap(plan => upcomingRuns(plan, now, calendar, MOST_RUNS_BETWEEN).map(run => ({ ...run, plan })))
    .filter(run => !run.skipped && run.startsAt <= until)
    .sort((a, b) => a.startsAt - b.startsAt);
  const takers = runs.map(run => run.plan);
  const coming = debits.filter(debit => runs.some(run => run.plan.id === debit.plan_id && run.due === debit.due));
  const carries = [...new Set(takers.slice(0, -1))].map(totalCarry);
  const needed = sum([...takers.map(plan => plan.amount), ...carries]);
  return {
    needed,
    plan_count: new Set(takers).size,
    shortfall: max(needed.minus(available).minus(sumOf(coming, 'amount')), 0),
  };
}
