import { expect, it } from 'vitest';
import { formatAmount, formatCompact, formatPrice, formatQty, formatSigned } from './format.js';
import { readTypedNumber } from './typedNumber.js';

it('shows numbers without losing digits', () => {
  expect(formatPrice('0.0000084000')).toBe('0.0000084');
  expect(formatQty('9999999999.99999999')).toBe('9,999,999,999.99999999');
  expect(formatAmount('-1234.505')).toBe('−1,234.51');
  expect([formatSigned('0.004'), formatSigned('-0.004'), formatSigned('2')]).toEqual(['0.00', '0.00', '+2.00']);
  expect(formatCompact(4_820_000)).toBe('4.82M');
});

it.each([
  ['1,000.50', '1000.5'],
  ['$20', '20'],
  [' 1 000 ', '1000'],
  ['AUD 5.', '5'],
  ['us$.5', '0.5'],
  ['12.5%', '12.5'],
  ['', null],
])('reads %j as %j', (typed, value) => expect(readTypedNumber(typed)).toEqual({ value }));

it.each([
  ['1,5', 'Did you mean 1.5?'],
  ['0,500', 'Did you mean 0.500?'],
  ['-3', 'above zero'],
  ['1e5', 'Enter a number'],
  ['1.2.3', 'Enter a number'],
])('questions %j', (typed, problem) =>
  expect(readTypedNumber(typed)).toEqual({ value: null, problem: expect.stringContaining(problem) }),
);
