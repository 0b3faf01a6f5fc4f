import { makeDate, sydneyDate } from '../calendar/dates.js';

/** No report can be asked for of an earlier year. */
export const FIRST_YEAR = 2000;

// A financial year is named by the calendar year in which it ends: 2027 runs from 1 July 2026 to 30 June 2027.
export const yearOfDate = date => Number(date.slice(0, 4)) + (date.slice(5) >= '07-01' ? 1 : 0);
export const yearAt = instant => yearOfDate(sydneyDate(instant));
export const firstDayOf = year => makeDate(year - 1, 7, 1);
export const lastDayOf = year => makeDate(year, 6, 30);
export const formatYear = year => `${year - 1}–${String(year).slice(2)}`;

/** Newest first. */
export const yearsBetween = (first, last) => Array.from({ length: last - first + 1 }, (_, index) => last - index);
