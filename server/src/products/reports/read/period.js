import { endOfSydneyDay, startOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { firstDayOf, lastDayOf } from '#core/tax/years';

/** The end of a Sydney day, or the moment of the report while that day has not ended. */
export const cutOff = (job, date) => new Date(Math.min(endOfSydneyDay(date), job.now));

export function periodOf(job, year) {
  const today = sydneyDate(job.now);
  const isComplete = lastDayOf(year) < today;
  return {
    year,
    is_year_complete: isComplete,
    first_day: firstDayOf(year),
    last_day: isComplete ? lastDayOf(year) : today,
    from: startOfSydneyDay(firstDayOf(year)),
    until: cutOff(job, lastDayOf(year)),
  };
}
