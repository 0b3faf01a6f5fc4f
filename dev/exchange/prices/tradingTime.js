import { createCalendar, MARKET_ZONES, tradesAroundTheClock } from '#core/calendar/calendar';
import { addDays, dateIn, DAY_MS, HOUR_MS } from '#core/calendar/dates';

export const calendar = createCalendar();
// The share of a day's movement that happens between one close and the next open.
const OVERNIGHT = 0.15;
const FIRST_MONDAY = 4;

function weekdaysBefore(date) {
  const days = Date.parse(date) / DAY_MS - FIRST_MONDAY;
  return Math.floor(days / 7) * 5 + Math.min(days % 7, 5);
}

/** `{ date, opensAt, closesAt }` in milliseconds, or null on a closed day. A coin's day is the UTC day. */
function sessionOn(instrument, date) {
  const midnight = Date.parse(date);
  if (instrument.market === 'CRYPTO') return { date, opensAt: midnight, closesAt: midnight + DAY_MS };
  if (!calendar.isTradingDay(instrument.market, date)) return null;
  const during = new Date(midnight + (instrument.market === 'US' ? 15 : 1) * HOUR_MS);
  const { opensAt, closesAt } = calendar.sessionFor(instrument, during);
  return { date, opensAt: opensAt.getTime(), closesAt: closesAt.getTime() };
}

/** The session under way at `ms`, or else the last one before it. */
export function latestSession(instrument, ms) {
  const { market } = instrument;
  let date = market === 'CRYPTO' ? new Date(ms).toISOString().slice(0, 10) : dateIn(ms, MARKET_ZONES[market]);
  for (; ; date = addDays(date, -1)) {
    const session = sessionOn(instrument, date);
    if (session && session.opensAt <= ms) return session;
  }
}

export const progressOf = ({ opensAt, closesAt }, ms) =>
  Math.min(1, (Math.floor(ms / 1000) * 1000 - opensAt) / (closesAt - opensAt));

/** `tradingDay` at the close of `date`, without the cost of looking up its hours. */
export const dayAtClose = ({ market }, date) =>
  market === 'CRYPTO' ? Date.parse(date) / DAY_MS + 1 : weekdaysBefore(addDays(date, 1));

/** Time in trading days. It stands still while the instrument's market is closed, and so do prices. */
export function tradingDay(instrument, ms, session = latestSession(instrument, ms)) {
  const progress = progressOf(session, ms);
  if (instrument.market === 'CRYPTO') return session.opensAt / DAY_MS + progress;
  const gap = tradesAroundTheClock(instrument) ? 0 : OVERNIGHT;
  return weekdaysBefore(session.date) + gap + (1 - gap) * progress;
}
