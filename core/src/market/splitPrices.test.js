import { expect, it } from 'vitest';
import { inUnitsOf, rescaleQuote, unitsOf } from './splitPrices.js';

const FOUR_FOR_ONE = { from: 1, to: 4 };
const BONUS_ISSUE = { from: 20, to: 21 };

it.each([
  ['210', FOUR_FOR_ONE, 'old'],
  ['47', FOUR_FOR_ONE, 'new'],
  ['100', FOUR_FOR_ONE, null],
  ['52.5', BONUS_ISSUE, 'old'],
  ['52', BONUS_ISSUE, null],
])('tells the units of %s beside a new price of 50', (price, ratio, units) => {
  expect(unitsOf(price, '50', ratio)).toBe(units);
});

it('rescales only the figures that are from before a split', () => {
  const split = { ratio: FOUR_FOR_ONE, price: '50' };
  const beforeTheOpen = { last: '200', bid: '49.9', ask: '50.2', prev_close: '196', open: null };
  expect(rescaleQuote(beforeTheOpen, split, true)).toEqual({ ...beforeTheOpen, last: '50', prev_close: '49' });
  const adjustedByFeed = { last: '51', bid: '51', ask: '51.1', prev_close: '50' };
  expect(rescaleQuote(adjustedByFeed, split, false)).toEqual(adjustedByFeed);
  expect(rescaleQuote({ ...adjustedByFeed, prev_close: '200' }, split, false)).toEqual(adjustedByFeed);
});

it.each(['2.01', '100.5', '50.25'])(
  'reads a published close of %s as 2.01, whichever splits it allows for',
  published => {
    const undone = [
      { from: 1, to: 50 },
      { from: 2, to: 1 },
    ];
    expect(inUnitsOf('2', published, undone)).toBe('2.01');
  },
);
