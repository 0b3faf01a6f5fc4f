import { expect, test } from 'vitest';
import { isOld } from './isOld.js';

test('a figure is old from the day after its six months end', () => {
  expect(['2027-02-28', '2027-03-01'].map(today => isOld('2026-08-31', today))).toEqual([false, true]);
});
