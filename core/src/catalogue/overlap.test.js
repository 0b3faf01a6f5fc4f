import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sumOf } from '../money.js';
import { contentsOfFund, contentsOfInstrument } from './contents.js';
import { fundDirectory } from './fundDirectory.js';
import { companyKey } from './holdings.js';
import { layerOf } from './layers.js';
import { lookThrough, overlapWithPositions } from './lookThrough.js';
import { overlapOf } from './overlap.js';

const plain = value => JSON.parse(JSON.stringify(value));
const list = rows => ({ value: rows.map(([name, weight_pct, more]) => ({ name, weight_pct, ...more })) });
function contentsOf(lists, given) {
  const fund = { symbol: JSON.stringify(lists), asset_class: 'shares', sources: {}, ...given };
  return contentsOfFund(fund.symbol, new Map([[fund.symbol, layerOf({ fund, lists }, [], fundDirectory([]))]]));
}
const partial = (rows, fund) => contentsOf({ largest: list(rows) }, fund);
const complete = (rows, fund) => contentsOf({ complete: list(rows) }, fund);
const apple = contentsOfInstrument({
  symbol: 'AAPL',
  name: 'Apple Inc.',
  class: 'share',
  sector: 'Information Technology',
});

test('one company under many spellings, and different companies kept apart', () => {
  const keysOf = (...names) => new Set(names.map(companyKey)).size;
  expect(keysOf('Alphabet Inc', 'ALPHABET, INC.', 'Alphabet Inc. - Class C Capital Stock', 'ALPHABET INC-CL A')).toBe(
    1,
  );
  expect(keysOf('Eli Lilly & Co.', 'Eli Lilly and Company')).toBe(1);
  expect(keysOf('Coca-Cola Co/The', 'The Coca-Cola Company', 'Coca-Cola Company (The)')).toBe(1);
  expect(
    keysOf('Merck & Co Inc', 'Merck KGaA', 'APA Corp', 'APA Group', 'Apple Inc', 'Apple Hospitality REIT Inc'),
  ).toBe(6);
});

test('overlap sums the smaller weights, with share classes together, and is a floor when lists are partial', () => {
  const a = partial([
    ['Alphabet Inc', '3'],
    ['Alphabet Inc', '2.409'],
    ['Apple Inc', '7'],
    ['Tesla Inc', '2'],
  ]);
  const b = complete([
    ['ALPHABET INC', '96', { symbol: 'GOOGL' }],
    ['APPLE INC', '4', { symbol: 'AAPL' }],
  ]);
  expect(plain(overlapOf(a, b))).toMatchObject({ overlap_pct: '9.4', is_partial: true });
  expect(plain(overlapOf(b, b))).toMatchObject({ overlap_pct: '100', is_partial: false });
});

test('a symbol matches where names do not', () => {
  const [a, b] = ['Cmnwlth Bk Of Aust', 'COMMONWEALTH BANK'].map(name =>
    complete([[name, '100', { symbol: 'CBA.AX' }]]),
  );
  expect(String(overlapOf(a, b).overlap_pct)).toBe('100');
});

test.each([
  ['no holdings', partial([])],
  ['cash', partial([['Apple Inc', '50', { kind: 'cash' }]])],
  ["a company's bonds", partial([['Apple Inc', '5']], { asset_class: 'bonds' })],
  ['derivative exposures', partial([['Apple Inc', '190']])],
  ['a geared fund', partial([['Apple Inc', '5']], { leveraged: true })],
])('%s gives an unknown overlap, not zero', (_, contents) => {
  expect(overlapOf(contents, apple).overlap_pct).toBeNull();
});

test('what an account already owns of a fund counts each company once', () => {
  const fund = partial([
    ['Apple Inc', '7'],
    ['Tesla Inc', '2'],
    ['Visa Inc', '1'],
  ]);
  const positions = [
    { symbol: 'AAPL', contents: apple },
    {
      symbol: 'F',
      contents: partial([
        ['APPLE INC', '1'],
        ['TESLA INC', '5'],
      ]),
    },
  ];
  expect(plain(overlapWithPositions(fund, positions))).toMatchObject({
    owned_pct: '9',
    positions: [
      { symbol: 'AAPL', overlap_pct: '7' },
      { symbol: 'F', overlap_pct: '3' },
    ],
  });
});

test('the look-through adds direct and indirect holdings, and shows what is unknown', () => {
  const fund = partial([['Apple Inc', '10']], { top_sectors: [{ name: 'Information Technology', weight_pct: '30' }] });
  const positions = [
    { symbol: 'AAPL', value: '200', contents: apple },
    { symbol: 'FUND', value: '700', contents: fund },
    { symbol: 'BOND', value: '100', contents: partial([['Apple Inc', '9']], { asset_class: 'bonds' }) },
  ];
  expect(plain(lookThrough(positions, { companyLimit: 5 }))).toMatchObject({
    sectors: [
      { name: 'Information Technology', value: '410' },
      { name: 'Bonds', value: '100' },
    ],
    unknown_sectors: { value: '490', weight_pct: '49' },
    companies: [{ symbol: 'AAPL', value: '270', weight_pct: '27', held_through: ['AAPL', 'FUND'] }],
    not_companies: { value: '100' },
    unknown_companies: { value: '630' },
  });
});

test('the look-through always adds up to the cent', () => {
  const hundredths = max => fc.integer({ min: 1, max }).map(number => (number / 100).toFixed(2));
  const parts = fc.array(fc.tuple(fc.constantFrom('Xa', 'Xb', 'Xc', 'Xd'), hundredths(3480)), { maxLength: 3 });
  const property = fc.property(fc.array(fc.tuple(hundredths(1e8), parts), { maxLength: 3 }), given => {
    const positions = given.map(([value, rows], at) => ({
      symbol: `F${at}`,
      value,
      contents: partial(rows, { top_sectors: list(rows).value }),
    }));
    const seen = lookThrough(positions, { companyLimit: 2 });
    const companies = [...seen.companies, seen.other_companies, seen.not_companies, seen.unknown_companies];
    for (const split of [[...seen.sectors, seen.unknown_sectors], companies])
      expect(String(sumOf(split, 'value'))).toBe(String(seen.total_value));
  });
  fc.assert(property, {
    seed: 4,
    examples: [
      [
        [
          [
            '100.00',
            [
              ['Xa', '60'],
              ['Xb', '43'],
            ],
          ],
        ],
      ],
    ],
  });
});
