import { expect, test } from 'vitest';
import { describeFund } from './describeFund.js';

const stated = value => value && { value, source: 'A report', as_of: '2026-06-30' };
const fundOf = (name, { category, benchmark } = {}) =>
  describeFund({ name, market: 'ASX' }, { category: stated(category), benchmark: stated(benchmark) });

test.each([
  ['Wombat High Yield ETF', 'Equity - Australia Sectors', 'shares', 'australia'],
  ['Wombat Australian Leaders ETF', 'Fixed Income - Global', 'bonds', 'global'],
  ['Wombat Growth ETF', 'Mixed Asset', 'mixed', null],
  ['Wombat Income ETF', 'Fixed Income - Australia Dollar', 'bonds', 'australia'],
  ['Wombat S&P 500 ETF', 'Equity - Global', 'shares', 'us'],
  ['Wombat Japan ETF', 'Equity - Asia', 'shares', 'japan'],
  ['Wombat Global Tigers ETF', 'Equity - Asia', 'shares', 'asia'],
])('%s, filed under %s', (name, category, asset_class, region) => {
  expect(fundOf(name, { category })).toMatchObject({
    asset_class,
    region,
    sources: { asset_class: { source: 'A report', inferred: false } },
  });
});

test.each([
  ['Wombat S&P 500 High Yield Low Volatility ETF', undefined, 'shares', 'us'],
  ['Wombat ASX 200 Financials ex A-REIT ETF', undefined, 'shares', 'australia'],
  ['Wombat Global 100 ETF', undefined, 'shares', 'global'],
  ['Wombat Opportunities Fund', 'MSCI World ex Australia Index', 'shares', 'global'],
  ['Wombat Real Return Fund', '5% above Australian inflation over 3 years', null, null],
  ['Wombat Income Fund', 'RBA Cash Rate + 3% p.a.', null, null],
  ['Wombat Tactical Growth ETF', undefined, null, null],
])('without a category, %s against %s', (name, benchmark, asset_class, region) => {
  expect(fundOf(name, { benchmark })).toMatchObject({ asset_class, region, benchmark: benchmark ?? null });
});

test.each(['Benchmark Unaware', 'Not applicable', 'None'])('"%s" is no benchmark', benchmark => {
  const fund = fundOf('Wombat Fund', { benchmark });
  expect([fund.benchmark, fund.sources.benchmark]).toEqual([null, undefined]);
});
