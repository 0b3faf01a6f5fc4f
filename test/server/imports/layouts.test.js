import { describe, expect, test } from 'vitest';
import { readReferenceFile } from '../../../server/src/office/imports/readReferenceFile.js';
import { workbook } from '../../support/workbook.js';

const read = (name, content) => readReferenceFile({ name, bytes: Buffer.from(content) }, {});
const lines = (...rows) => rows.join('\n');
const valuesOf = ({ facts }) => Object.fromEntries(Object.entries(facts).map(([field, { value }]) => [field, value]));

describe('holdings', () => {
  const HEADER = 'Ticker,Name,Sector,Weight (%),Location,Exchange';

  test.each(['Maturity,Effective Date', 'Rating,Date'])('a date for each bond (%s) is not the list’s', async last => {
    const [part] = await read(
      'BND.AX.csv',
      lines(
        'Holdings as at 30 Sept 2026',
        `Name,Weight (%),${last}`,
        'State A,55,2031-01-01,2018-05-02',
        'State B,44,2033-01-01,2020-08-14',
        'Lender C,1,2029-01-01,2026-02-20',
      ),
    );
    expect(part.entries).toMatchObject([{ facts: { complete: { as_of: '2026-09-30', value: { length: 3 } } } }]);
    expect(part.unused_columns).toContain(last.split(',')[1]);
  });

  test('a fund of funds is what its funds hold, at that section’s date', async () => {
    const [part] = await read(
      'WRAP.AX.csv',
      lines(
        'Fund Holdings as of,30-Oct-2026',
        HEADER,
        'WRAP,WORLD CORE ETF,Financials,100,United States,NYSE Arca',
        'Figures are rounded.',
        'Fund Holdings as of,29-Oct-2026',
        HEADER,
        'ONE B,One Class B,Energy,60,United States,NASDAQ',
        'TWO,Two,Utilities,40,United States,NASDAQ',
      ),
    );
    expect(part.entries).toMatchObject([
      { facts: { complete: { as_of: '2026-10-29', value: [{ symbol: 'ONE.B' }, { symbol: 'TWO' }] } } },
    ]);
    expect(part.skipped).toEqual([{ line: 3, reason: 'the next section gives what these funds hold' }]);
  });

  test('a ticker is its exchange’s, not its country’s', async () => {
    const [{ entries }] = await read(
      'MIX.AX.csv',
      lines(
        HEADER,
        'AAA,Abroad,Energy,50,Australia,NASDAQ',
        'BBB,Visitor,Energy,30,United States,ASX - All Markets',
        'CCC,Parisian,Energy,20,United States,Nyse Euronext - Euronext Paris',
      ),
    );
    expect(entries[0].facts.complete.value.map(({ symbol }) => symbol)).toEqual(['AAA', 'BBB.AX', undefined]);
  });

  test('a row without a weight, an unknown sector and a short list are each reported', async () => {
    const [part] = await read(
      'FEW.AX.csv',
      lines('Name,Sector,Weight (%)', 'Big Co,Cement,30', 'Lost Co', 'Odd Co,Whimsy,20', 'Subject to change.'),
    );
    expect(part).toMatchObject({
      entries: [{ facts: { largest: { value: [{ sector: 'Materials' }, { sector: undefined }] } } }],
      skipped: [{ line: 3 }],
      left_out: [{ line: 4, reason: 'Sector "Whimsy" is not a sector that Brolga knows' }],
      notes: ['The 2 weights add up to 50%, so they count as the largest holdings only.'],
    });
  });
});

describe('the ASX’s monthly report', () => {
  const header = [
    'ASX Code',
    'Type',
    'Fund Name',
    'MER (% p.a)',
    'FUM ($m)#',
    'Historical Distribution Yield',
    '1 Year Total Return',
  ];
  const report = percent => [
    ['Exchange Traded Product Summary - February 2026'],
    header,
    ['Equity - Global'],
    ['WLD', 'ETF', 'World ETF', '0.18', '1200.5', '?', percent(-8.126)],
    ['Cash'],
    ['SAV', 'Active', 'Savings Fund', '0.2', '40', percent(4.5), percent(0.5)],
    ['XYZAI', 'Index', 'Some Accumulation', 'n/a', 'n/a', 'n/a', percent(3)],
  ];
  const signed = report(value => `${value}%`);
  const trusts = [
    ['ASX Code', '1 Year Total Return'],
    ['WLD', '99%'],
  ];

  test.each([
    ['a workbook', workbook(signed, trusts), { notes: [], unused_sheets: ['Sheet2'] }],
    ['CSV', lines(...signed), { notes: [] }],
    ['CSV without formats', lines(...report(value => value / 100)), { notes: [expect.stringContaining('fractions')] }],
  ])('reads the same as %s', async (_, content, said) => {
    const [funds, figures] = await read('report', content);
    expect(funds.entries.map(valuesOf)).toEqual([
      { name: 'World ETF', class: 'etf' },
      { name: 'Savings Fund', class: 'etf' },
    ]);
    expect(figures.entries.map(valuesOf)).toEqual([
      { expense_ratio_pct: '0.18', net_assets: '1200500000', return_1y_pct: '-8.13', category: 'Equity - Global' },
      { expense_ratio_pct: '0.2', net_assets: '40000000', yield_pct: '4.5', return_1y_pct: '0.5', category: 'Cash' },
    ]);
    expect(figures.entries[0]).toMatchObject({ symbol: 'WLD.AX', facts: { net_assets: { as_of: '2026-02-28' } } });
    expect(figures).toMatchObject({ ...said, skipped: [{ line: 7, reason: 'an index' }], left_out: [{ line: 4 }] });
  });
});

test('research names the columns that it did not use', async () => {
  const [part] = await read('fees.csv', 'Product,ASX Code,Mgmt Fee,Flyer\nPlain,ABC,0.31%,');
  expect(part.entries.map(valuesOf)).toEqual([{ expense_ratio_pct: '0.31' }]);
  expect(part.unused_columns).toEqual(['Product', 'Flyer']);
});

test.each([
  ['Acme Inc. - Common Stock', 'Acme Inc.'],
  ['Acme plc - American Depositary Shares, each representing five Ordinary Shares'],
  ['Acme SA ADS, each of ten shares of Common Stock'],
])('the listed name %s is not cut mid-phrase', async (written, kept = written) => {
  const [{ entries }] = await read('listed.txt', `Symbol|Security Name|Test Issue|ETF\nACME|${written}|N|N`);
  expect(entries[0].facts.name.value).toBe(kept);
});

test('Nasdaq’s screeners are listings', async () => {
  const [shares] = await read(
    'shares.csv',
    'Symbol,Name,Last Sale,Net Change,IPO Year,Sector\nAB/C,Abc Common Stock,$4,0.1,,Finance\nAB^D,Abc Preferred,$25,0,,',
  );
  expect(shares.entries.map(({ symbol }) => symbol)).toEqual(['AB.C', 'AB$D']);
  expect(valuesOf(shares.entries[0])).toEqual({ name: 'Abc', sector: 'Financials' });
  const [funds] = await read('funds.csv', 'SYMBOL,NAME,LAST PRICE,NET CHANGE,1 yr % CHANGE\nFND,Plain Trust,$9,0.1,4%');
  expect(funds.entries.map(valuesOf)).toEqual([{ name: 'Plain Trust', class: 'etf' }]);
});

test.each([
  [
    'field',
    'Price,Close,Close,Volume,Volume\nTicker,AAA,BBB.AX,AAA,BBB.AX\nDate,,,,\n2026-03-02,1.5,20,7,8\n2026-03-03,,21,,9',
  ],
  [
    'ticker',
    'Ticker,AAA,AAA,BBB.AX,BBB.AX\nPrice,Close,Volume,Close,Volume\nDate,,,,\n2026-03-02,1.5,7,20,8\n2026-03-03,,,21,9',
  ],
])('yfinance’s columns, grouped by %s, each go to their own ticker', async (_, content) => {
  const [{ entries, skipped }] = await read('download.csv', content);
  expect(entries.map(entry => [entry.symbol, valuesOf(entry)])).toMatchObject([
    ['AAA', { '2026-03-02': { close: '1.5', volume: '7' } }],
    ['BBB.AX', { '2026-03-02': { close: '20', volume: '8' } }],
    ['BBB.AX', { '2026-03-03': { close: '21', volume: '9' } }],
  ]);
  expect(skipped).toEqual([]);
});

test.each([
  ['Symbol,Expense Ratio\nABC,0.0125', 'expense ratios look like fractions'],
  ['symbol,expense_ratio_pct\nABC,0.0007', 'looks like a fraction'],
  ['Symbol,MER,1 Year Return\nABC,0.3,0.142', 'returns look like fractions'],
  ['symbol,holding_name,weight\nABC,One,0.07\nABC,Two,0.05', 'look like fractions'],
  ['Name,Weight (%)\nOne,100\nName,Weight (%)\nTwo,100', '2 lists that each add up to 100%'],
])('a file that would be out by a factor is refused (%#)', async (content, message) => {
  await expect(read('ABC.csv', content)).rejects.toThrow(message);
});
