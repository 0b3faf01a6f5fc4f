import { expect, test } from 'vitest';
import { assetClassIn, regionIn } from './classify.js';
import { describeFund } from './describeFund.js';
import { feesOver } from './fundFees.js';
import { gearingIn } from './gearing.js';
import { sectorOf } from './sectors.js';

const listing = name => ({ symbol: 'ABC.AX', name, market: 'ASX', currency: 'AUD', leveraged: false, sample: false });
const stated = value => ({ value, source: 'A report', as_of: '2026-06-30' });

test.each([
  ['ProShares UltraPro QQQ', 'leveraged'],
  ['ProShares UltraPro Short QQQ', 'inverse'],
  ['ProShares Short S&P500', 'inverse'],
  ['Direxion Daily Semiconductor Bear 3X', 'inverse'],
  ['Defiance Daily Target 2x Long OSCR ETF', 'leveraged'],
  ['Betashares Geared Australian Equities Complex ETF', 'leveraged'],
  ['Vanguard Ultra-Short Bond ETF', null],
  ['ProShares VIX Short-Term Futures ETF', null],
  ['VanEck Australian Long Short Complex ETF', null],
  ['State Street Leveraged Loan ETF', null],
])('gearing of %s', (name, gearing) => expect(gearingIn(name)).toBe(gearing));

test.each([
  ['iShares Core MSCI World ex Australia ESG ETF', 'shares', 'global'],
  ['Vanguard All-World ex US Shares Index ETF', 'shares', 'global'],
  ['Global X Physical Gold', 'commodities', null],
  ['VanEck Gold Miners ETF', 'shares', null],
  ['Vanguard Australian Shares High Yield ETF', 'shares', 'australia'],
  ['Global X US Treasury Bond ETF', 'bonds', 'us'],
])('the name %s', (name, ...expected) => expect([assetClassIn(name), regionIn(name)]).toEqual(expected));

test.each([
  ['Healthcare', 'Health Care'],
  ['Health Care REITs', 'Real Estate'],
  ['Food Retail', 'Consumer Staples'],
  ['Oil & Gas Storage & Transportation', 'Energy'],
  ['Communications Equipment', 'Information Technology'],
  ['Trading Companies & Distributors', 'Industrials'],
  ['Not Applic', null],
])('the sector of %s', (label, sector) => expect(sectorOf(label)).toBe(sector));

test('a fund known only by name has no figures, and says what was inferred', () => {
  const fund = describeFund(listing('Betashares Global Shares Currency Hedged ETF'));
  expect(fund).toMatchObject({ expense_ratio_pct: null, holdings_count: null, top_sectors: null, return_1y_pct: null });
  expect(fund.sources.region).toEqual({ source: null, as_of: null, inferred: true });
});

test('a full holdings file fills in for missing figures only, without scaling', () => {
  const complete = stated([
    { name: 'A', weight_pct: '40', sector: 'Energy' },
    { name: 'B', weight_pct: '58' },
    { name: 'Cash', weight_pct: '2', kind: 'cash' },
  ]);
  expect(describeFund(listing('X'), {}, { complete })).toMatchObject({
    holdings_count: 2,
    top_sectors: [{ name: 'Energy', weight_pct: '40' }],
  });
  expect(describeFund(listing('X'), { holdings_count: stated(7) }, { complete }).holdings_count).toBe(7);
  expect(describeFund(listing('X'), {}, { largest: complete })).toMatchObject({
    holdings_count: null,
    top_sectors: null,
  });
});

test('a name that says 2x warns even where research says otherwise', () => {
  expect(describeFund(listing('Daily 2x Long ETF'), { gearing: stated('none') })).toMatchObject({
    leveraged: true,
    gearing: 'leveraged',
  });
});

test('fees on 10,000', () => {
  expect([feesOver(1, '0.03'), feesOver(10, '1'), feesOver(10, '0')].map(String)).toEqual(['3', '956.18', '0']);
});
