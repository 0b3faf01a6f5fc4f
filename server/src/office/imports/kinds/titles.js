import { makeDate } from '#core/calendar/dates';
import { dateReadings, unreadableFile } from '#platform/tables';

const DATE =
  /\d{4}-\d\d-\d\d|\d\d?(?:st|nd|rd|th)?[-/. ](?:\d\d?|[a-z]{3,9})[-/. ](?:\d{4}|\d\d)\b|[a-z]{3,9} \d\d?,? \d{4}/i;
const BEFORE_DATE = /(?:\bas (?:of|at)\b|^date\b|\b(?:period|month) end(?:ing|ed)\b)(.*)/i;
const CLOCK_BEFORE_YEAR = / \d\d:\d\d:\d\d [A-Z]{3,4}(?= \d{4})/;

/** The date in a title such as "Data as of 2025-09-28", or null. */
export function dateInTitles(titles, { date_order }) {
  const dated = titles.map(title => title.replace(CLOCK_BEFORE_YEAR, '').match(BEFORE_DATE)?.[1]);
  const written = dated.map(text => text?.match(DATE)?.[0]).find(Boolean);
  if (!written) return null;
  const readings = dateReadings(written);
  const [date = null, other] = new Set(Object.values(readings).filter(Boolean));
  if (!other) return date;
  if (date_order) return readings[date_order];
  throw unreadableFile(`The title's date, ${written}, could have the day or the month first. Give the file's date.`);
}

/** The last day of the month in a title such as "Product Summary - January 2027", or null. */
export function monthEndInTitles(titles) {
  const month = titles.join('\n').match(/Summary [-–] ([a-z]{3,9} \d{4})/i)?.[1];
  const first = month && dateReadings(`1 ${month}`)['day-first'];
  return first ? makeDate(Number(first.slice(0, 4)), Number(first.slice(5, 7)) + 1, 0) : null;
}
