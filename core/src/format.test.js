import { expect, it } from 'vitest';
import { formatAmount, formatCompact, formatPrice, formatQty, formatSigned } from './format.js';

it('shows numbers without losing digits', () => {
  expect(formatPrice('0.0000084000')).toBe('0.0000084');
  expect(formatQty('9999999999.99999999')).toBe('9,999,999,999.99999999');
  expect(formatAmount('-1234.505')).toBe('−1,234.51');
  expect([formatSigned('0.004'), formatSigned('-0.004'), formatSigned('2')]).toEqual(['0.00', '0.00', '+2.00']);
  expect(formatCompact(4_820_000)).toBe('4.82M');
});
