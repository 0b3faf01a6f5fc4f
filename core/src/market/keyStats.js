import { DAY_MS } from '../calendar/dates.js';
import { dec, max, min, roundTo } from '../money.js';

const YEAR_DAYS = 365;
// Covers a long weekend, without passing off a much older price as the one at the period's start.
const GRACE_DAYS = 7;
export const DAYS_FOR_STATS = YEAR_DAYS + GRACE_DAYS;

/** Figures from daily candles, oldest first. Each is null where the history does not reach. */
export function keyStats(days, now) {
  const ageOf = day => (now - day.ts) / DAY_MS;
  const within = count => days.filter(day => ageOf(day) < count);

  function changeOver(count) {
    const start = days.findLast(day => ageOf(day) >= count);
    if (!start || ageOf(start) > count + GRACE_DAYS || ageOf(days.at(-1)) > GRACE_DAYS) return null;
    return roundTo(dec(days.at(-1).close).div(start.close).minus(1).times(100), 2);
  }

  const year = within(YEAR_DAYS);
  const month = within(30);
  return {
    high_52w: year.length > 0 ? year.map(day => day.high).reduce((a, b) => max(a, b)) : null,
    low_52w: year.length > 0 ? year.map(day => day.low).reduce((a, b) => min(a, b)) : null,
    avg_volume_30d:
      month.length > 0 ? Math.round(month.reduce((total, day) => total + day.volume, 0) / month.length) : null,
    change_1m_pct: changeOver(30),
    change_1y_pct: changeOver(YEAR_DAYS),
  };
}
