import { MARKET_ZONES } from '../calendar/calendar.js';
import { addDays, dateIn, DAY_MS, instantAt, isWeekend, makeDate } from '../calendar/dates.js';
import { MARKETS } from '../instruments/symbols.js';

// A schedule is `{ start_date, frequency, end_date, markets }`. Its "due" dates count from the start date alone,
// so a short month or a holiday never shifts the ones that follow.

export const FREQUENCIES = ['weekly', 'fortnightly', 'monthly'];
const DAYS_APART = { weekly: 7, fortnightly: 14 };
const RUN_TIME = '10:30';
const BUSINESS_DAYS_FOR_PAY_TO_ARRIVE = 2;

const partsOf = date => date.split('-').map(Number);

function dayOfMonth(year, month, day) {
  const lastOfMonth = makeDate(year, month + 1, 0);
  const date = makeDate(year, month, day);
  return date > lastOfMonth ? lastOfMonth : date;
}

/** The first due date later than `date`. */
export function dueAfter({ start_date: start, frequency }, date) {
  if (date < start) return start;
  if (frequency === 'monthly') {
    const [year, month] = partsOf(date);
    const [, , day] = partsOf(start);
    const thisMonth = dayOfMonth(year, month, day);
    return thisMonth > date ? thisMonth : dayOfMonth(year, month + 1, day);
  }
  const step = DAYS_APART[frequency];
  const elapsed = (Date.parse(date) - Date.parse(start)) / DAY_MS;
  return addDays(date, step - (elapsed % step));
}

/** The market whose clock starts a run: the ASX, else the US, else crypto, which keeps Sydney's. */
export const leadMarket = markets => MARKETS.find(market => markets.includes(market)) ?? 'ASX';
export const todayFor = (markets, now) => dateIn(now, MARKET_ZONES[leadMarket(markets)]);

const startTimes = new Map();

function startOn(market, date) {
  if (!startTimes.has(market + date)) startTimes.set(market + date, instantAt(date, RUN_TIME, MARKET_ZONES[market]));
  return startTimes.get(market + date);
}

/** The hours in which a run may start, on the first day from `date` that all of `markets` trade. */
function windowFrom(markets, date, calendar) {
  const market = leadMarket(markets);
  const day = calendar.tradingDayFrom(markets, date);
  const endsAt =
    market === 'CRYPTO' ? instantAt(day, '24:00', MARKET_ZONES[market]) : calendar.regularSession(market, day).closesAt;
  return { date: day, startsAt: startOn(market, day), endsAt };
}

/** The window that is open at `now`, or else the next. */
export function windowAt(markets, now, calendar) {
  const window = windowFrom(markets, todayFor(markets, now), calendar);
  return now < window.endsAt ? window : windowFrom(markets, addDays(window.date, 1), calendar);
}

export const isPastEnd = (schedule, date) => Boolean(schedule.end_date) && date > schedule.end_date;

/** Each `{ due, date, startsAt, endsAt }` from the due date `due` until the schedule ends. */
export function* occurrencesFrom(schedule, due, calendar) {
  for (let next = due; ; next = dueAfter(schedule, next)) {
    const window = windowFrom(schedule.markets, next, calendar);
    if (isPastEnd(schedule, window.date)) return;
    yield { due: next, ...window };
  }
}

/** The first due date from `due` whose run has not begun by `now`. */
export function firstDueAhead(schedule, due, now, calendar) {
  let next = due;
  while (windowFrom(schedule.markets, next, calendar).startsAt <= now) next = dueAfter(schedule, next);
  return next;
}

/** Why a run is not on its due date: `weekend`, `holiday` (with the markets closed) or `after_hours`. */
export function reasonMoved({ due, date }, markets, calendar) {
  if (date === due) return null;
  const closed = markets.filter(market => !calendar.isTradingDay(market, due));
  if (closed.length > 0 && isWeekend(due)) return { reason: 'weekend', markets: [] };
  return { reason: closed.length > 0 ? 'holiday' : 'after_hours', markets: closed };
}

/** A start date that leaves a bank transfer sent on `payday` time to arrive. */
export function startAfterPayday(payday, calendar) {
  let date = payday;
  for (let day = 0; day < BUSINESS_DAYS_FOR_PAY_TO_ARRIVE; day += 1) {
    date = calendar.tradingDayFrom(['ASX'], addDays(date, 1));
  }
  return date;
}
