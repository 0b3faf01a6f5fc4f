import { addDays } from '../calendar/dates.js';
import { dec, roundTo, toCents } from '../money.js';
import { daysBetween } from '../performance/rates.js';
import { EXAMPLE_BALANCE } from './fundFees.js';

export const GROWTH_YEARS = [1, 3, 5];
const STEP_DAYS = 7;
const YEAR_DAYS = 365;
const DAYS_LATE = 45;

const latest = dates => dates.sort().at(-1);

function valueOn(history, date) {
  const known = history.findLast(step => step.date <= date);
  return known && daysBetween(known.date, date) < STEP_DAYS ? known.value : null;
}

/**
 * What the same sum became, week by week, in each of several histories of `{ date, value }`, from the first day that
 * they all have a value. A history that stops early has no `return_pct`, as it would not be like for like.
 */
export function growthOf(given) {
  const histories = given.map(history => history.filter(step => step.value > 0));
  const usable = histories.filter(history => history.length > 1);
  const from = latest(usable.map(history => history[0].date)) ?? null;
  const to = latest(usable.map(history => history.at(-1).date)) ?? null;
  const dates = [];
  for (let date = to; date > from; date = addDays(date, -STEP_DAYS)) dates.unshift(date);

  const lines = histories.map(history => {
    const base = usable.includes(history) && valueOn(history, from);
    if (!base) return { points: [], return_pct: null };
    const points = [from, ...dates]
      .map(date => ({ date, value: valueOn(history, date) }))
      .filter(({ value }) => value !== null)
      .map(({ date, value }) => ({ date, value: toCents(dec(value).times(EXAMPLE_BALANCE).div(base)) }));
    const last = points.at(-1);
    const return_pct = roundTo(last.value.times(100).div(EXAMPLE_BALANCE).minus(100), 2);
    return { points, return_pct: last.date === to ? return_pct : null };
  });
  return { from, to, lines };
}

/** Whether a fund's known ex-dates, oldest first, cover a period: 'whole', 'part' if one seems missing, or 'none'. */
export function distributionCover(exDates, from, to) {
  const within = exDates.filter(date => date > from && date <= to);
  const gapsIn = dates => dates.slice(1).map((date, at) => daysBetween(dates[at], date));
  const gaps = gapsIn(exDates).sort((a, b) => a - b);
  const usual = Math.min(gaps[Math.floor(gaps.length / 2)], YEAR_DAYS);
  if (gaps.length > 0 && gapsIn([from, ...within, to]).every(gap => gap <= usual + DAYS_LATE)) return 'whole';
  return within.length > 0 ? 'part' : 'none';
}
