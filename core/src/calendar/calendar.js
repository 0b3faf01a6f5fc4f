import { addDays, dateIn, DAY_MS, instantAt, isWeekend, NEW_YORK, SYDNEY, sydneyDate } from './dates.js';
import { specialDays } from './holidays.js';

export const MARKET_ZONES = { ASX: SYDNEY, US: NEW_YORK, CRYPTO: SYDNEY };

const REGULAR_HOURS = {
  ASX: { opens: '10:00', closes: '16:00', closesEarly: '14:10' },
  US: { opens: '09:30', closes: '16:00', closesEarly: '13:00' },
};
const WHOLE_DAY = { opens: '00:00', closes: '24:00', closesEarly: '24:00' };

export const tradesAroundTheClock = instrument => instrument.market === 'US' && instrument.class === 'etf';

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
    return { ...session, isOpen: now >= session.opensAt };
  }

  /** The start of the latest day on which the instrument has traded: what "today" means for its price change. */
  function latestDayStart(instrument, now) {
    const { market } = instrument;
    const session = sessionFor(instrument, now);
    let date = session.isOpen ? session.date : addDays(session.date, -1);
    while (!isTradingDay(market, date)) date = addDays(date, -1);
    return sessionOn(market, date, WHOLE_DAY).opensAt;
  }

  function nextSettlingDay(market, date) {
    const next = tradingDayFrom([market], addDays(date, 1));
    return specialDays(market, next).unsettled.includes(next) ? nextSettlingDay(market, next) : next;
  }

  /** When a trade made at `tradedAt` settles: `{ date, at }`, where `at` is the start of that day in the market's zone. */
  function settlement(market, tradedAt) {
    const zone = MARKET_ZONES[market];
    const tradeDate = dateIn(tradedAt, zone);
    if (market === 'CRYPTO') return { date: tradeDate, at: tradedAt };
    const dayAfter = nextSettlingDay(market, tradeDate);
    const date = market === 'US' ? dayAfter : nextSettlingDay(market, dayAfter);
    return { date, at: sessionOn(market, date, WHOLE_DAY).opensAt };
  }

  return { isTradingDay, tradingDayFrom, regularSession, sessionFor, latestDayStart, settlement };
}
