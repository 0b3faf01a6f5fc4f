import { expect, it } from 'vitest';
import { addDays } from '../calendar/dates.js';
import { historyOf, lastYearOf } from './dividendHistory.js';

const record = (ex_date, amount, more) => ({ ex_date, amount, is_special: false, saved_at: 1, ...more });
const amountsOf = (records, splits = []) => historyOf(records, splits).map(payment => payment.amount);

it('rescales the payments up to and on the date of each split', () => {
  const splits = [
    { date: '2026-05-11', ratio: { from: 1, to: 4 } },
    { date: '2026-09-01', ratio: { from: 2, to: 1 } },
  ];
  const records = [record('2026-11-09', '1'), record('2026-05-11', '1'), record('2026-08-10', '1')];
  expect(amountsOf(records, splits)).toEqual(['0.5', '2', '1']);
});

it.each([
  ['a confirmed one a day away', record('2026-05-12', '2', { action_id: 'a' }), ['2']],
  ['one confirmed as special', record('2026-05-11', '1.0', { action_id: 'a', is_special: true }), ['1']],
  ["a later file's with its pay date", record('2026-05-20', '2', { saved_at: 2, pay_date: '2026-06-01' }), ['2']],
  ['a special one beside it', record('2026-05-11', '2', { action_id: 'a', is_special: true }), ['1', '2']],
  ["the next week's", record('2026-05-17', '2', { action_id: 'a' }), ['1', '2']],
])('counts each payment once, given an imported one and %s', (_, other, amounts) => {
  expect(amountsOf([record('2026-05-11', '1', { pay_date: '2026-06-01' }), other])).toEqual(amounts);
});

it("finds four quarterly payments in every day's last year, though their dates drift, and none once they stop", () => {
  const dates = ['2025-02-10', '2025-05-12', '2025-08-11', '2025-11-10', '2026-02-02', '2026-05-22', '2026-08-11'];
  const history = historyOf(
    [...dates.map(date => record(date, '1')), record('2026-01-05', '9', { is_special: true })],
    [],
  );
  for (let today = '2025-11-10'; today < '2026-11-10'; today = addDays(today, 1))
    expect(lastYearOf(history, today), today).toHaveLength(4);
  expect(lastYearOf(history, '2027-09-11')).toEqual([]);
});
