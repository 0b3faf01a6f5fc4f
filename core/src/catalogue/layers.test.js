import fc from 'fast-check';
import { expect, test } from 'vitest';
import { contentsOfFund } from './contents.js';
import { describeFund } from './describeFund.js';
import { fundDirectory } from './fundDirectory.js';
import { totalWeight } from './holdings.js';
import { layerOf } from './layers.js';
import { lookThrough, overlapWithPositions } from './lookThrough.js';
import { overlapsAmong } from './overlap.js';

const plain = value => JSON.parse(JSON.stringify(value));
const line = ([name, weight_pct, more]) => ({ name, weight_pct: String(weight_pct), ...more });
const list = (rows, as_of = '2026-06-30') => ({ value: rows.map(line), source: 'A list', as_of });
const whole = (...given) => ({ complete: list(...given) });
const top = (...given) => ({ largest: list(...given) });
const inner = (symbol, weight) => [`${symbol} ETF`, weight, { symbol, kind: 'share', sector: 'Financials' }];

/** Opens funds given as `{ symbol: { complete, largest, listing, ...facts } }`. */
function catalogue(given) {
  const entries = Object.entries(given).map(([symbol, { complete, largest, listing, ...values }]) => {
    const facts = Object.entries({ asset_class: 'shares', ...values }).map(([field, value]) => [
      field,
      { value, source: 'Research' },
    ]);
    const instrument = { symbol, name: 'Shares ETF', market: 'US', leveraged: false, ...listing };
    return { fund: describeFund(instrument, Object.fromEntries(facts), { complete }), lists: { complete, largest } };
  });
  const directory = fundDirectory(entries.map(({ fund }) => fund));
  const twinsOf = ({ fund }) => entries.filter(other => directory.onSameIndex(fund).includes(other.fund));
  const layers = new Map(entries.map(entry => [entry.fund.symbol, layerOf(entry, twinsOf(entry), directory)]));
  const open = symbol => ({ symbol, fund: layers.get(symbol).fund, contents: contentsOfFund(symbol, layers) });
  return {
    open,
    pair: (...symbols) => plain(overlapsAmong(symbols.map(open))[0]),
    seen: symbol => plain(lookThrough([{ ...open(symbol), value: '1000' }], { companyLimit: 9, countryLimit: 1 })),
  };
}

test('funds are opened to any depth, and one that is reached twice is added once for each way', () => {
  const { seen, pair } = catalogue({
    TOP: whole([inner('MID', 50), inner('LOW', 30), ['Acme', 20]]),
    MID: whole([inner('LOW', 40), ['Zinc', 60]]),
    LOW: whole([
      ['Acme', 25],
      ['Bolt', 75],
    ]),
  });
  expect(seen('TOP').companies).toMatchObject([
    { name: 'Bolt', value: '375' },
    { name: 'Acme', value: '325' },
    { name: 'Zinc', value: '300' },
  ]);
  expect(pair('TOP', 'LOW')).toMatchObject({ overlap_pct: '62.5', is_partial: false, lists: { length: 3 } });
});

test('a fund overlaps by its whole weight with a fund that holds it, however little of it is known', () => {
  const { pair, open, seen } = catalogue({
    MIX: whole([inner('PART', 36), inner('DARK', 24), ['Faraway Small Caps ETF', 40]]),
    OTHER: top([['FARAWAY SMALL CAPS ETF', 15]]),
    PART: top([['Acme', 10]]),
    DARK: {},
  });
  expect(['PART', 'DARK', 'OTHER'].map(symbol => pair('MIX', symbol).overlap_pct)).toEqual(['36', '24', '15']);
  expect(String(overlapWithPositions(open('PART').contents, [open('MIX')]).owned_pct)).toBe('100');
  expect(seen('MIX')).toMatchObject({
    companies: [{ name: 'Acme', value: '36' }],
    unknown_companies: { value: '964' },
  });
});

test('funds that hold each other stop where the circle closes', () => {
  const { seen, pair } = catalogue({
    A: whole([inner('B', 50), ['Acme', 50]]),
    B: whole([inner('A', 50), ['Bolt', 50]]),
  });
  expect(seen('A')).toMatchObject({
    companies: [{ value: '500' }, { value: '250' }],
    unknown_companies: { value: '250' },
  });
  expect(pair('A', 'B')).toMatchObject({ overlap_pct: '50', is_partial: true });
});

test('however funds hold each other, no more than the whole is counted, and all of it unless marked partial', () => {
  const symbols = ['A', 'B', 'C', 'D', 'E'];
  const property = fc.property(fc.tuple(...symbols.map(() => fc.subarray(symbols, { maxLength: 4 }))), held => {
    const listOf = inside => whole([...inside.map(symbol => inner(symbol, 20)), ['Acme', 100 - 20 * inside.length]]);
    const { contents } = catalogue(Object.fromEntries(symbols.map((symbol, at) => [symbol, listOf(held[at])]))).open(
      'A',
    );
    expect(totalWeight([...contents.holdings, ...contents.rests]).cmp(100)).toBe(contents.is_partial ? -1 : 0);
  });
  fc.assert(property, { seed: 21 });
});

test("a fund is found by name in its holder's market, but not by a company's old ticker or by options on it", () => {
  const name = 'iShares MSCI Emerging Markets ETF';
  const { seen } = catalogue({
    HOLDER: top([
      [name.toUpperCase(), 50],
      ['Facebook', 10, { symbol: 'FB' }],
    ]),
    BUFFER: top([
      [name, 60],
      [name, 30],
    ]),
    EEM: { listing: { name }, ...whole([['Acme', 100]]) },
    'IEM.AX': { listing: { name, market: 'ASX' }, ...whole([['Bolt', 100]]) },
    FB: { listing: { name: 'Newer Buffer ETF' }, ...whole([['Zinc', 100]]) },
  });
  expect(seen('HOLDER').companies).toMatchObject([{ name: 'Acme' }, { name: 'Facebook' }]);
  expect(seen('BUFFER').companies).toEqual([]);
});

test("a fund of funds takes its sectors and countries from the funds inside, not from its list's labels", () => {
  const { seen } = catalogue({
    MIX: whole([inner('SHARES', 70), inner('BONDS', 30)]),
    SHARES: { region: 'australia', sectors: [{ name: 'Materials', weight_pct: '50' }] },
    BONDS: { asset_class: 'bonds', countries: [{ name: 'Japan', weight_pct: '10' }] },
  });
  expect(seen('MIX')).toMatchObject({
    sectors: [
      { name: 'Materials', value: '350' },
      { name: 'Bonds', value: '300' },
    ],
    not_companies: { value: '300' },
    countries: [{ name: 'Australia', value: '700' }],
    other_countries: { value: '30' },
    unknown_countries: { value: '270' },
  });
});

test('the best list on the same index stands in and says so, but never a sample, a feeder or an older one', () => {
  const benchmark = 'Wide 500 Index';
  const { open, pair } = catalogue({
    NONE: { benchmark: 'Wide 500 Hedged AUD Index' },
    FEEDER: { benchmark, ...whole([inner('NONE', 100)], '2026-12-31') },
    SAMPLE: { benchmark, listing: { sample: true }, ...whole([['Made up', 100]], '2026-12-31') },
    ACTIVE: { benchmark, listing: { name: 'Global Active ETF' }, ...whole([['Zinc', 100]], '2026-12-31') },
    NEWER: { benchmark, ...top([['Acme', 9]], '2026-09-30') },
    FULL: {
      benchmark,
      ...whole([
        ['Acme', 40],
        ['Bolt', 60],
      ]),
    },
    ELSE: whole([['Acme', 100]], '2026-01-31'),
  });
  expect(pair('NONE', 'ELSE')).toMatchObject({
    overlap_pct: '40',
    sources: [
      { stand_in: 'FULL', as_of: '2026-06-30' },
      { stand_in: null, as_of: '2026-01-31' },
    ],
  });
  expect(pair('FEEDER', 'ELSE').lists).toContainEqual(expect.objectContaining({ symbol: 'NONE', stand_in: 'FULL' }));
  expect(open('NEWER').contents.sources.holdings.stand_in).toBeNull();
});

test.each([
  [{ region: 'us' }, 'different_markets'],
  [{ region: 'global', benchmark: 'World ex-Australia Index' }, 'different_markets'],
  [{ region: 'australia', asset_class: 'bonds' }, 'different_assets'],
  [{ benchmark: 'Local 300' }, 'same_index'],
  [{ region: 'global' }, null],
  [{ region: 'us', ...top([['Acme', 1]]) }, null],
])('an Australian share fund and %j are related as %s', (OTHER, relation) => {
  const LOCAL = { region: 'australia', benchmark: 'Local 300 Index', ...top([['Acme', 9]]) };
  expect(catalogue({ LOCAL, OTHER }).pair('LOCAL', 'OTHER').relation).toBe(relation);
});
