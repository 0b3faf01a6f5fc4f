import { describe, expect, it } from 'vitest';
import { createCalendar } from '../calendar/calendar.js';
import { instantAt, SYDNEY } from '../calendar/dates.js';
import { comingDebits, debitClearsAt, hasTwoDishonoursInARow } from './timing.js';

const calendar = createCalendar([]);
const at = date => instantAt(date, '12:00', SYDNEY);

function datesOf(start, { now = '2027-01-04', drawn = [], approved, ...changes } = {}) {
  const terms = { amount: '100', frequency: 'weekly' };
  const plan = { ...terms, state: 'active', markets: ['ASX'], start_date: start, next_due: start, ...changes };
  return comingDebits({ request: { ...terms, ...approved }, plan, drawn }, at(now), calendar, 2).map(
    ({ date }) => date,
  );
}
const MONTHLY = { frequency: 'monthly', approved: { frequency: 'monthly' } };

describe('the next debits', () => {
  it.each([
    ['are two business days ahead', '2027-03-08', {}, ['2027-03-04', '2027-03-11']],
    ['come before Easter', '2027-03-29', {}, ['2027-03-24', '2027-04-01']],
    ['can be a day late', '2027-03-08', { now: '2027-03-05' }, ['2027-03-05', '2027-03-11']],
    ['leave out one that would be drawn on the day', '2027-03-08', { now: '2027-03-06' }, ['2027-03-11', '2027-03-18']],
    ['leave out a skipped run', '2027-03-08', { skip_due: '2027-03-08' }, ['2027-03-11', '2027-03-18']],
    ['end with the plan', '2027-03-08', { end_date: '2027-03-14' }, ['2027-03-04']],
    ['stop while it is paused', '2027-03-08', { state: 'paused' }, []],
    ['stop for a cent more', '2027-03-08', { amount: '100.01' }, []],
    ['stop for more runs', '2027-03-08', { approved: { frequency: 'fortnightly' } }, []],
    ['stop for a later end', '2027-03-08', { approved: { end_date: '2027-12-31' } }, []],
    ['go on for less, less often', '2027-03-08', { amount: '50', frequency: 'monthly' }, ['2027-03-04', '2027-04-06']],
    [
      'leave out a run that moved after its debit',
      '2027-03-10',
      { drawn: ['2027-03-08'] },
      ['2027-03-15', '2027-03-22'],
    ],
    ['keep a month apart', '2027-04-05', { ...MONTHLY, drawn: ['2027-03-08'] }, ['2027-05-03', '2027-06-03']],
    ['include February', '2027-01-31', { ...MONTHLY, drawn: ['2027-01-31'] }, ['2027-02-25', '2027-03-25']],
  ])('%s', (name, start, options, dates) => expect(datesOf(start, options)).toEqual(dates));
});

it('clears a debit after three business days', () => {
  expect(debitClearsAt(at('2027-03-24'), calendar)).toEqual(at('2027-03-31'));
});

it('counts dishonours in the order of their runs', () => {
  const debits = statuses => Object.entries(statuses).map(([day, status]) => ({ due: `2027-03-${day}`, status }));
  expect(hasTwoDishonoursInARow(debits({ '01': 'dishonoured', '09': 'dishonoured', '08': 'paid' }))).toBe(false);
  expect(hasTwoDishonoursInARow(debits({ '01': 'dishonoured', '09': 'paid', '08': 'dishonoured' }))).toBe(true);
});
