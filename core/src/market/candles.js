import { MARKET_ZONES } from '../calendar/calendar.js';
import { addDays, dateIn, DAY_MS, HOUR_MS, MINUTE_MS, weekdayOf } from '../calendar/dates.js';

/** Each interval's length. A month's is its average. */
export const INTERVAL_MS = {
  '1m': MINUTE_MS,
  '5m': 5 * MINUTE_MS,
  '15m': 15 * MINUTE_MS,
  '1h': HOUR_MS,
  '4h': 4 * HOUR_MS,
  '1D': DAY_MS,
  '1W': 7 * DAY_MS,
  '1M': 30.4375 * DAY_MS,
};
export const INTERVALS = Object.keys(INTERVAL_MS);

export const isIntraday = interval => INTERVAL_MS[interval] < DAY_MS;

// Coins have no exchange day, and their published history runs in UTC days.
const tradingDate = (ms, market) =>
  market === 'CRYPTO' ? new Date(ms).toISOString().slice(0, 10) : dateIn(ms, MARKET_ZONES[market]);

/**
 * The time, in milliseconds, that names the candle holding the instant `ms`. Intraday candles start on multiples of
 * their length. A day, week or month is named by midnight UTC of its first date on the exchange's own calendar.
 */
export function candleTime(ms, interval, market) {
  if (isIntraday(interval)) return ms - (ms % INTERVAL_MS[interval]);
  const date = tradingDate(ms, market);
  if (interval === '1W') return Date.parse(addDays(date, 1 - weekdayOf(date)));
  return Date.parse(interval === '1M' ? `${date.slice(0, 8)}01` : date);
}
