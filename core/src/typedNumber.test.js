import { describe, expect, it } from 'vitest';
import { formatAmount, formatPrice } from './format.js';
import { readTypedNumber } from './typedNumber.js';

const questioned = words => ({ value: null, problem: expect.stringContaining(words) });

it.each([
  ['1,000.50', undefined, '1000.5'],
  ['1,500', undefined, '1500'],
  [' 1 000 ', undefined, '1000'],
  ['12\u202f345.6', undefined, '12345.6'],
  ['', undefined, null],
  ['$20', 'USD', '20'],
  ['$20', '$', '20'],
  ['AUD 5.', 'AUD', '5'],
  ['A$ 500', 'AUD', '500'],
  ['$A500', 'AUD', '500'],
  ['$500 usd', 'USD', '500'],
  ['us$.5', 'USD', '0.5'],
  ['12.5%', '%', '12.5'],
])('reads %j in a field of %s as %j', (typed, unit, value) =>
  expect(readTypedNumber(typed, { unit })).toEqual({ value }),
);

it.each([
  ['A$500', 'USD', 'That is AUD. Enter it in USD'],
  ['$500 AUD', 'USD', 'That is AUD'],
  ['US$500', 'AUD', 'That is USD'],
  ['A$500', '$', 'without a currency'],
  ['50%', 'AUD', 'That is a percentage. Enter an amount in AUD'],
  ['$20', undefined, 'That is an amount of money'],
  ['50%', undefined, 'That is a percentage'],
  ['$20', '%', 'Enter a percentage'],
  ['1 5', undefined, 'has a space'],
  ['12 50', 'AUD', 'has a space'],
  ['1. 5', undefined, 'has a space'],
  ['1,5', undefined, 'Did you mean 1.5?'],
  ['0,500', undefined, 'Did you mean 0.500?'],
  ['1.000,50', 'AUD', 'Did you mean 1000.50?'],
  ['-3', undefined, 'above zero'],
  ['-$3', 'AUD', 'above zero'],
  ['NZ$5', 'AUD', 'Enter a number'],
  ['1e5', undefined, 'Enter a number'],
  ['1.2.3', undefined, 'Enter a number'],
  ['.', undefined, 'Enter a number'],
  ['9'.repeat(60), undefined, 'too long'],
])('questions %j in a field of %s', (typed, unit, words) =>
  expect(readTypedNumber(typed, { unit })).toEqual(questioned(words)),
);

describe('on a keypad with a decimal comma', () => {
  const read = typed => readTypedNumber(typed, { unit: 'AUD', decimalMark: ',' });

  it.each([
    ['12,50', '12.5'],
    [',5', '0.5'],
    ['12,', '12'],
    ['1,505', '1.505'],
    ['0,500', '0.5'],
    ['1.000,50', '1000.5'],
    ['1 000,50', '1000.5'],
    ['1,000,000', '1000000'],
  ])('reads %j as %j', (typed, value) => expect(read(typed)).toEqual({ value }));

  it.each([
    ['1,500', 'Enter 1500 or 1,5'],
    ['20,000', 'Enter 20000 or 20'],
    ['1.500', 'Enter 1500 or 1.5'],
    ['20.000', 'Enter 20000 or 20'],
    ['1.000.000', 'such as 1000,50'],
  ])('questions %j', (typed, words) => expect(read(typed)).toEqual(questioned(words)));

  it.each(['1.505', '1500', '100305.25', '0.0000084'])('reads back %s however the app writes it', value => {
    for (const written of [value, formatPrice(value)]) expect(read(written)).toEqual({ value });
    expect(read(formatAmount(value))).toEqual(readTypedNumber(formatAmount(value)));
  });
});
