import { expect, it } from 'vitest';
import { givenDate, givenInstant } from './schemas.js';

const problemsWith = (schema, text) => schema.safeParse(text).error?.issues.map(issue => issue.message) ?? [];

it.each(['1900-01-01', '2028-02-29', '2999-12-31'])('takes %s as a date and in a time', date => {
  expect(givenDate().parse(date)).toBe(date);
  expect(givenInstant.parse(`${date}T10:00:00+11:00`)).toBe(`${date}T10:00:00+11:00`);
});

it.each(['0000-01-01', '0027-03-02', '1899-12-31', '9999-12-31'])('refuses the year of %s', date => {
  expect(problemsWith(givenDate(), date)).toEqual(['The year must be from 1900 to 2999']);
  expect(problemsWith(givenInstant, `${date}T00:00:00Z`)).toEqual(['The year must be from 1900 to 2999']);
});

it.each(['', 'soon', '2027-02-29'])('says only that "%s" is no date', text => {
  expect(problemsWith(givenDate('Enter a date'), text)).toEqual(['Enter a date']);
});
