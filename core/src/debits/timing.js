import { addDays, DAY_MS, instantAt, SYDNEY, sydneyDate } from '../calendar/dates.js';
import { dueAfter, occurrencesFrom } from '../plans/schedule.js';
import { isWithin } from './terms.js';

const BUSINESS_DAYS_AHEAD = 2;
const CLEARING_BUSINESS_DAYS = 3;
const DUE_TIME = '09:00';

function addBusinessDays(from, count, calendar) {
  let date = from;
  for (let left = Math.abs(count); left > 0;) {
    date = addDays(date, Math.sign(count));
    if (calendar.isTradingDay('ASX', date)) left -= 1;
  }
  return date;
}

/** The day on which the bank would draw a file that it was given at `now`. */
export const bankingDay = (now, calendar) => calendar.tradingDayFrom(['ASX'], sydneyDate(now));

export function debitClearsAt(paidAt, calendar) {
  const paidOn = sydneyDate(paidAt);
  const days = (Date.parse(addBusinessDays(paidOn, CLEARING_BUSINESS_DAYS, calendar)) - Date.parse(paidOn)) / DAY_MS;
  return new Date(paidAt.getTime() + days * DAY_MS);
}

/**
 * Each debit that a request allows for a plan's runs still to come, as `{ due, run_date, date, dueAt }`. `drawn` has
 * the due dates already debited. A whole period must follow the last, so moving a plan's dates never draws more.
 */
function* allowedDebits({ request, plan, drawn }, calendar) {
  if (!request || plan.state !== 'active' || !isWithin(request, plan)) return;
  const last = [...drawn].sort().at(-1);
  const earliest = last ? dueAfter({ start_date: last, frequency: request.frequency }, last) : '';
  for (const run of occurrencesFrom(plan, plan.next_due, calendar)) {
    if (run.due === plan.skip_due || run.due < earliest) continue;
    const date = addBusinessDays(run.date, -BUSINESS_DAYS_AHEAD, calendar);
    yield { due: run.due, run_date: run.date, date, dueAt: instantAt(date, DUE_TIME, SYDNEY) };
  }
}

/** The next `count` debits that can still be drawn before the day of their run. */
export function comingDebits(standing, now, calendar, count) {
  const today = bankingDay(now, calendar);
  const debits = [];
  for (const debit of allowedDebits(standing, calendar)) {
    if (debit.run_date > today) debits.push({ ...debit, date: debit.date > today ? debit.date : today });
    if (debits.length === count) break;
  }
  return debits;
}

/** Every debit whose time had come by `instant`, even where its run's has too. */
export function debitsDueBy(standing, instant, calendar) {
  const debits = [];
  for (const debit of allowedDebits(standing, calendar)) {
    if (debit.dueAt > instant) break;
    debits.push(debit);
  }
  return debits;
}

/** News of dishonours can come in any order, so "in a row" goes by the runs that they were for. */
export const hasTwoDishonoursInARow = debits =>
  [...debits]
    .sort((a, b) => a.due.localeCompare(b.due))
    .some((debit, index, all) => debit.status === 'dishonoured' && all[index - 1]?.status === 'dishonoured');
