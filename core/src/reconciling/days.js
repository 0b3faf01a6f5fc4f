import { addDays, endOfSydneyDay, startOfSydneyDay, sydneyDate } from '../calendar/dates.js';

/** The instant before which a trade must be made to count by the end of `date`. */
export function tradedBefore(calendar, market, date, basis) {
  let start = calendar.tradeDateStart(market, addDays(date, 1));
  const lastBefore = () => new Date(start - 1);
  while (basis === 'settlement' && calendar.settlement(market, lastBefore()).date > date) {
    start = calendar.tradeDateStart(market, calendar.tradeDate(market, lastBefore()));
  }
  return start;
}

/** A day is Sydney's, and runs on past midnight for the US trades of the same date. */
export function spanOfDay(calendar, date) {
  const midnight = endOfSydneyDay(date);
  const endsAt = new Date(Math.max(midnight, tradedBefore(calendar, 'US', date)));
  return { date, starts_at: startOfSydneyDay(date), midnight_at: midnight, ends_at: endsAt };
}

export function lastEndedDay(calendar, now) {
  const yesterday = addDays(sydneyDate(now), -1);
  return spanOfDay(calendar, yesterday).ends_at <= now ? yesterday : addDays(yesterday, -1);
}

export const CHECK_STATUSES = ['passed', 'failed', 'missing', 'outdated', 'not_due'];

/** Whether a day with this check can be signed off only with a note. */
export const needsNote = ({ status }) => !['passed', 'not_due'].includes(status);
