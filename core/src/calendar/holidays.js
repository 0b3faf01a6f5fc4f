import { addDays, isWeekend, makeDate, weekdayOf } from './dates.js';

const MONDAY = 1;
const THURSDAY = 4;
const SATURDAY = 6;
const SUNDAY = 7;
const US_DAYS_OF_MOURNING = ['2025-01-09'];

export function nthWeekday(year, month, weekday, nth) {
  const first = makeDate(year, month, 1);
  return addDays(first, ((weekday - weekdayOf(first) + 7) % 7) + (nth - 1) * 7);
}

function easterSunday(year) {
  const century = Math.floor(year / 100);
  const golden = year % 19;
  const moon = (19 * golden + 15 + century - Math.floor(century / 4) - Math.floor((8 * century + 13) / 25)) % 30;
  const isCapped = moon === 29 || (moon === 28 && golden > 10);
  const fullMoon = makeDate(year, 3, 21 + moon - Number(isCapped));
  return addDays(fullMoon, 7 - (weekdayOf(fullMoon) % 7));
}

const weekdayFrom = (date, step) => (isWeekend(date) ? weekdayFrom(addDays(date, step), step) : date);
const nearestWeekday = date => weekdayFrom(date, weekdayOf(date) === SATURDAY ? -1 : 1);
const mondayIfSunday = date => (weekdayOf(date) === SUNDAY ? addDays(date, 1) : date);

function usYear(year) {
  const thanksgiving = nthWeekday(year, 11, THURSDAY, 4);
  return {
    closed: [
      mondayIfSunday(makeDate(year, 1, 1)),
      nthWeekday(year, 1, MONDAY, 3),
      nthWeekday(year, 2, MONDAY, 3),
      addDays(easterSunday(year), -2),
      addDays(nthWeekday(year, 6, MONDAY, 1), -7),
      nearestWeekday(makeDate(year, 6, 19)),
      nearestWeekday(makeDate(year, 7, 4)),
      nthWeekday(year, 9, MONDAY, 1),
      thanksgiving,
      nearestWeekday(makeDate(year, 12, 25)),
      ...US_DAYS_OF_MOURNING,
    ],
    halfDays: [makeDate(year, 7, 3), addDays(thanksgiving, 1), makeDate(year, 12, 24)],
    // Banks close for Columbus Day and Veterans Day while the exchanges trade.
    unsettled: [nthWeekday(year, 10, MONDAY, 2), mondayIfSunday(makeDate(year, 11, 11))],
  };
}

function asxYear(year) {
  const easter = easterSunday(year);
  const christmas = weekdayFrom(makeDate(year, 12, 25), 1);
  return {
    closed: [
      weekdayFrom(makeDate(year, 1, 1), 1),
      weekdayFrom(makeDate(year, 1, 26), 1),
      addDays(easter, -2),
      addDays(easter, 1),
      makeDate(year, 4, 25),
      nthWeekday(year, 6, MONDAY, 2),
      christmas,
      weekdayFrom(addDays(christmas, 1), 1),
    ],
    halfDays: [weekdayFrom(makeDate(year, 12, 24), -1), weekdayFrom(makeDate(year, 12, 31), -1)],
    unsettled: [],
  };
}

const RULES = { US: usYear, ASX: asxYear, CRYPTO: () => ({ closed: [], halfDays: [], unsettled: [] }) };
const years = new Map();

/** The closed days, half days and days without settlement in the year of `date`. */
export function specialDays(market, date) {
  const year = date.slice(0, 4);
  if (!years.has(market + year)) years.set(market + year, RULES[market](Number(year)));
  return years.get(market + year);
}
