import { z } from 'zod';

// ISO 8601 has a year 0, which the database lacks, and the day after 9999 cannot be written in four digits.
const FIRST_YEAR = 1900;
const LAST_YEAR = 2999;

function isInRange(text) {
  const year = Number(text.slice(0, 4));
  return year >= FIRST_YEAR && year <= LAST_YEAR;
}
const inRange = schema => schema.refine(isInRange, `The year must be from ${FIRST_YEAR} to ${LAST_YEAR}`);

/** A date that a form, request or command gives. `error` is said of anything that is not one. */
export const givenDate = (error = 'must be a date as YYYY-MM-DD') => inRange(z.iso.date({ error, abort: true }));

/** A time with its zone that a request or command gives. */
export const givenInstant = inRange(
  z.iso.datetime({ offset: true, error: 'must be a time such as 2027-03-02T15:00:00Z', abort: true }),
);
