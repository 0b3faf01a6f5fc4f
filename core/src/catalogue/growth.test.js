import { expect, test } from 'vitest';
import { distributionCover, growthOf } from './growth.js';

const history = values => Object.entries(values).map(([day, value]) => ({ date: `2026-03-${day}`, value }));

test('lines start on the first day that all have a value, and one that stops early has no return', () => {
  const growth = growthOf([
    history({ 10: 1, 16: 50, 23: 55, 30: 60 }),
    history({ 10: null, 16: 8, 30: 6 }),
    history({ 13: 4, 20: 5 }),
    history({ 30: 9 }),
  ]);
  expect(JSON.parse(JSON.stringify(growth))).toMatchObject({
    from: '2026-03-16',
    to: '2026-03-30',
    lines: [
      { return_pct: '20', points: [{ value: '10000' }, { value: '11000' }, { value: '12000' }] },
      { return_pct: '-25', points: [{ date: '2026-03-16' }, { date: '2026-03-30' }] },
      { return_pct: null, points: [{ value: '10000' }, { value: '12500' }] },
      { return_pct: null, points: [] },
    ],
  });
  expect(growthOf([[]])).toEqual({ from: null, to: null, lines: [{ points: [], return_pct: null }] });
});

test.each([
  [['2026-01-02', '2026-04-01', '2026-07-01', '2026-10-01'], 'whole'],
  [['2025-07-01', '2026-07-01'], 'whole'],
  [['2025-10-01', '2026-01-02', '2026-04-01'], 'part'],
  [['2026-07-01', '2026-10-01'], 'part'],
  [['2026-07-01'], 'part'],
  [['2024-01-02', '2024-04-01'], 'none'],
  [[], 'none'],
])('ex-dates %j cover %s of 2026', (exDates, cover) => {
  expect(distributionCover(exDates, '2026-01-01', '2026-12-31')).toBe(cover);
});
