import { addDays } from '../calendar/dates.js';
import { marketOf } from '../instruments/symbols.js';
import { dec, sum } from '../money.js';
import { Refusal } from '../refusal.js';
import { dueAfter, firstDueAhead, todayFor } from './schedule.js';
import { checkAmount, checkDates, marketsOf } from './terms.js';
import { alarmsOf, upcomingRuns } from './timetable.js';

function checkHasARun(plan, now, calendar) {
  if (upcomingRuns(plan, now, calendar, 1).length === 0) {
    throw new Refusal('invalid_request', 'The plan would end before its first run', { field: 'end_date' });
  }
}

/** A plan from its checked terms, ready to be saved or previewed. */
export function startPlan(terms, now, calendar) {
  checkAmount(terms);
  checkDates(terms, now);
  const fresh = { state: 'active', carry: {}, next_due: terms.start_date };
  const plan = { ...terms, ...fresh, name: terms.name || null, markets: marketsOf(terms.legs) };
  checkHasARun(plan, now, calendar);
  return { ...plan, ...alarmsOf(plan, calendar) };
}

/**
 * A leg that leaves takes its carry with it. ASX legs lend to one another, so theirs is cleared together,
 * and every leg's is where a US one in whole units has lent or borrowed too.
 */
function carryFor(legs, carry) {
  const stays = symbol => legs.some(leg => leg.symbol === symbol);
  const isAsx = symbol => marketOf(symbol) === 'ASX';
  const symbols = Object.keys(carry);
  const asxCarry = sum(symbols.filter(isAsx).map(symbol => carry[symbol]));
  const hasUsLoan = asxCarry.lt(0) || symbols.some(symbol => !isAsx(symbol) && dec(carry[symbol]).lt(0));
  const isPooled = symbol => hasUsLoan || isAsx(symbol);
  const isPoolBroken = symbols.some(symbol => !stays(symbol) && isPooled(symbol));
  const keeps = symbol => stays(symbol) && !(isPoolBroken && isPooled(symbol));
  return Object.fromEntries(Object.entries(carry).filter(([symbol]) => keeps(symbol)));
}

/** Nothing accumulates while a plan is paused or has ended. */
const comingDue = (plan, now, calendar) =>
  plan.check_at ? plan.next_due : firstDueAhead(plan, plan.next_due, now, calendar);

/** The run that comes next, or that would if the plan were resumed. */
const comingRun = (plan, now, calendar) =>
  upcomingRuns({ ...plan, state: 'active', next_due: comingDue(plan, now, calendar) }, now, calendar, 1)[0];

function placeInSchedule(saved, plan, now, calendar) {
  if (plan.frequency === saved.frequency && plan.start_date === saved.start_date) {
    return { next_due: comingDue(plan, now, calendar) };
  }
  // A day that has had its run never gets a second.
  const yesterday = addDays(todayFor(plan.markets, now), -1);
  const nextDue = dueAfter(plan, saved.last_run_on > yesterday ? saved.last_run_on : yesterday);
  // "Skip next run" means whichever run is next.
  const skipped = comingRun(saved, now, calendar)?.skipped && comingRun({ ...plan, next_due: nextDue }, now, calendar);
  return { next_due: nextDue, skip_due: skipped ? skipped.due : null };
}

/** `saved` after an edit, a pause, a resumption or `skip_next`. */
export function revisePlan(saved, { skip_next: skipsNext, ...changes }, now, calendar) {
  const terms = { ...saved, ...changes };
  if (terms.currency !== saved.currency) {
    throw new Refusal('invalid_request', "A plan's currency cannot change. Start a new plan.", { field: 'currency' });
  }
  checkAmount(terms);
  checkDates(terms, now, saved);

  const edited = { ...terms, name: terms.name || null, markets: marketsOf(terms.legs) };
  const plan = {
    ...edited,
    ...placeInSchedule(saved, edited, now, calendar),
    carry: carryFor(terms.legs, saved.carry),
  };
  if (skipsNext !== undefined) {
    const [next] = upcomingRuns(plan, now, calendar, 1);
    if (skipsNext && !next) throw new Refusal('no_next_run', 'This plan has no run coming to skip');
    plan.skip_due = skipsNext ? next.due : null;
  }
  return { ...plan, ...alarmsOf(plan, calendar) };
}
