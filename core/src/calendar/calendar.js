import { addDays, dateIn, DAY_MS, HOUR_MS, instantAt, isWeekend, NEW_YORK, SYDNEY, sydneyDate } from './dates.js';
import { specialDays } from './holidays.js';

export const MARKET_ZONES = { ASX: SYDNEY, US: NEW_YORK, CRYPTO: SYDNEY };

const REGULAR_HOURS = {
  ASX: { opens: '10:00', closes: '16:00', closesEarly: '14:10' },
  US: { opens: '09:30', closes: '16:00', closesEarly: '13:00' },
};
const WHOLE_DAY = { opens: '00:00', closes: '24:00', closesEarly: '24:00' };
// The overnight session, from 20:00 in New York, belongs to the next trading day.
const OVERNIGHT_MS = { US: 4 * HOUR_MS, ASX: 0, CRYPTO: 0 };

export const tradesAroundTheClock = instrument =>
  instrument.market === 'US' && instrument.class === 'etf' && instrument.overnight !== false;

const sessions = new Map();

function sessionOn(market, date, hours) {
  const key = market + date + hours.opens;
  if (!sessions.has(key)) {
    const zone = MARKET_ZONES[market];
    const closes = specialDays(market, date).halfDays.includes(date) ? hours.closesEarly : hours.closes;
    sessions.set(key, { date, opensAt: instantAt(date, hours.opens, zone), closesAt: instantAt(date, closes, zone) });
  }
  return sessions.get(key);
}

/** Trading days and hours from the exchanges' rules, less the `closures` ({ market, date }) that operations added. */
export function createCalendar(closures = []) {
  const added = new Set(closures.map(({ market, date }) => market + date));

  const isTradingDay = (market, date) =>
    market === 'CRYPTO' ||
    !(isWeekend(date) || added.has(market + date) || specialDays(market, date).closed.includes(date));

  /** The first day, `date` included, on which every one of `markets` trades. */
  function tradingDayFrom(markets, date) {
    return markets.every(market => isTradingDay(market, date)) ? date : tradingDayFrom(markets, addDays(date, 1));
  }

  function tradingDayBefore(market, date) {
    const before = addDays(date, -1);
    return isTradingDay(market, before) ? before : tradingDayBefore(market, before);
  }

  /** `{ date, opensAt, closesAt }` of an exchange's regular hours, or null on a closed day. */
  const regularSession = (market, date) =>
    isTradingDay(market, date) ? sessionOn(market, date, REGULAR_HOURS[market]) : null;

  /** The session that an order placed at `now` belongs to: `{ date, opensAt, closesAt, isOpen }`. */
  function sessionFor(instrument, now) {
    const { market } = instrument;
    if (market === 'CRYPTO') {
      return { date: sydneyDate(now), opensAt: now, closesAt: new Date(now.getTime() + DAY_MS), isOpen: true };
    }
    const hours = tradesAroundTheClock(instrument) ? WHOLE_DAY : REGULAR_HOURS[market];
    const sessionFrom = date => sessionOn(market, tradingDayFrom([market], date), hours);
    const first = sessionFrom(dateIn(now, MARKET_ZONES[market]));
    const session = now < first.closesAt ? first : sessionFrom(addDays(first.date, 1));
    return { isOpen: now >= session.opensAt, ...session };
  }

  /** The start of the latest day on which the instrument has traded: what "today" means for its price change. */
  function latestDayStart(instrument, now) {
    const { market } = instrument;
    const session = sessionFor(instrument, now);
    return sessionOn(market, session.isOpen ? session.date : tradingDayBefore(market, session.date), WHOLE_DAY).opensAt;
  }

  /** The date that a trade made at `tradedAt` bears for settlement, dividends and splits. */
  const tradeDate = (market, tradedAt) =>
    tradingDayFrom([market], dateIn(new Date(tradedAt).getTime() + OVERNIGHT_MS[market], MARKET_ZONES[market]));

  /** The instant from which trades bear `date` or a later one. */
  const tradeDateStart = (market, date) =>
    new Date(sessionOn(market, tradingDayBefore(market, date), WHOLE_DAY).closesAt - OVERNIGHT_MS[market]);

  function nextSettlingDay(market, date) {
    const next = tradingDayFrom([market], addDays(date, 1));
    return specialDays(market, next).unsettled.includes(next) ? nextSettlingDay(market, next) : next;
  }

  /** When a trade made at `tradedAt` settles: `{ date, at }`, where `at` is the start of that day in the market's zone. */
  function settlement(market, tradedAt) {
    const tradedOn = tradeDate(market, tradedAt);
    if (market === 'CRYPTO') return { date: tradedOn, at: tradedAt };
    const dayAfter = nextSettlingDay(market, tradedOn);
    const date = market === 'US' ? dayAfter : nextSettlingDay(market, dayAfter);
    return { date, at: sessionOn(market, date, WHOLE_DAY).opensAt };
  }

  return {
    isTradingDay,
    tradingDayFrom,
    tradingDayBefore,
    regularSession,
    sessionFor,
    latestDayStart,
    tradeDate,
    tradeDateStart,
    settlement,
  };
}
