import { expect, test } from 'vitest';
import { exact, inCents } from './decimalText.js';
import { dec } from './money.js';

const WHOLES = ['0', '-0', '00', '7', '-7', '10', '-100', '007', '123456789012345678901234567890'];
const FRACTIONS = ['', '.0', '.00', '.00000000', '.5', '.50', '.05000', '.005', '.995', '.1001', '.10010', '.00000001'];

test('figures are written as the decimal library writes them', () => {
  const texts = WHOLES.flatMap(whole => FRACTIONS.map(fraction => whole + fraction));
  for (const value of [...texts, '1e3', '1.50e2', '.5', 2.5, dec('-3.100')]) {
    expect([value, exact(value), inCents(value)]).toEqual([value, dec(value).toFixed(), dec(value).toFixed(2)]);
  }
});

test('what is not a figure is refused', () => {
  for (const write of [exact, inCents]) expect(() => write('1.00 USD')).toThrow();
});
