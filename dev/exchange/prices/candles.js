import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, weekdayOf } from '#core/calendar/dates';
import { latestSession } from './tradingTime.js';

const SPANS = { '1m': MINUTE_MS, '5m': 5 * MINUTE_MS, '15m': 15 * MINUTE_MS, '1h': HOUR_MS, '4h': 4 * HOUR_MS };
const PERIODS = {
  '1D': date => date,
  '1W': date => addDays(date, 1 - weekdayOf(date)),
  '1M': date => `${date.slice(0, 7)}-01`,
};
const HISTORY_MS = 20 * 365 * DAY_MS;
const SAMPLES = 24;

function* sessionsBefore(instrument, ms) {
  for (let session = latestSession(instrument, ms); session.opensAt > ms - HISTORY_MS;) {
    yield session;
    session = latestSession(instrument, session.opensAt - 1);
  }
}

function* intradayStretches(instrument, span, ms) {
  for (const session of sessionsBefore(instrument, ms)) {
    const end = Math.min(ms, session.closesAt - 1);
    for (let ts = end - (end % span); ts + span > session.opensAt; ts -= span) {
      yield { ts, session, from: Math.max(ts, session.opensAt), to: Math.min(ts + span, session.closesAt) };
    }
  }
}

function* periodStretches(instrument, periodOf, ms) {
  for (const session of sessionsBefore(instrument, ms)) {
    yield { ts: Date.parse(periodOf(session.date)), session, from: session.opensAt, to: session.closesAt };
  }
}

/** Each bar is its start and the stretches of trading in it. Bars come newest first. */
function* barsOf(stretches) {
  let bar;
  for (const { ts, ...stretch } of stretches) {
    if (bar && bar.ts !== ts) yield bar;
    if (bar?.ts !== ts) bar = { ts, stretches: [] };
    bar.stretches.unshift(stretch);
  }
}

/** Candles that start before `before`, oldest first. A day's, week's or month's `ts` is UTC midnight of its first date. */
export function candlesOf({ instrument, priceAt, volumeAt }, interval, { now, before = Infinity, limit }) {
  const isIntraday = interval in SPANS;
  const newest = Math.min(now, isIntraday ? before - 1 : before + 32 * DAY_MS);
  const bars = barsOf(
    isIntraday
      ? intradayStretches(instrument, SPANS[interval], newest)
      : periodStretches(instrument, PERIODS[interval], newest),
  );
  const candles = [];
  for (const { ts, stretches } of bars) {
    if (candles.length >= limit || ts < now - HISTORY_MS) break;
    if (ts >= before) continue;
    const steps = Math.ceil(SAMPLES / stretches.length);
    const prices = [];
    let volume = 0;
    for (const { session, from, to } of stretches) {
      const end = Math.min(to, now);
      for (let step = 0; step <= steps; step += 1) prices.push(priceAt(from + ((end - from) * step) / steps, session));
      volume += volumeAt(end, session) - volumeAt(from, session);
    }
    candles.push({
      ts,
      open: prices[0],
      high: Math.max(...prices),
      low: Math.min(...prices),
      close: prices.at(-1),
      volume,
    });
  }
  return candles.reverse();
}
