import { expect, test } from 'vitest';
import { describeFund } from './describeFund.js';
import { yearlyFees, yearlySaving } from './fundFees.js';
import { couldReplace } from './sameExposure.js';
import { followSameIndex } from './trackedIndex.js';

const fund = (name, benchmark, market = benchmark ? 'ASX' : 'US') =>
  describeFund({ name, market, leveraged: false }, benchmark && { benchmark: { value: benchmark } });
const SP500 = ['iShares S&P 500 ETF', 'S&P 500 Index'];
const HEDGED = ['iShares S&P 500 AUD Hedged ETF', 'S&P 500 Hedged AUD Index'];

test.each([
  [SP500, ['Vanguard S&P 500 ETF'], true],
  [SP500, ['State Street SPDR Portfolio S&P 500 ETF'], true],
  [SP500, HEDGED, true],
  [SP500, [HEDGED[0], undefined, 'ASX'], true],
  [SP500, ['Invesco S&P 500 Hedged ETF'], false],
  [['Betashares NASDAQ 100 ETF', 'NASDAQ 100 Stock Index'], ['Invesco QQQ Trust, Series 1'], true],
  [SP500, ['Invesco S&P 500 Equal Weight ETF'], false],
  [SP500, ['JPMorgan Equity Premium Income Active ETF', "Standard & Poor's 500 Index"], false],
  [SP500, ['Betashares Geared US Equity Fund', 'S&P 500 Index'], false],
  [['SPDR S&P/ASX 200 ESG ETF', 'S&P/ASX 200'], ['iShares Core S&P/ASX 200 ETF', 'S&P/ASX 200'], false],
  [['iShares Core MSCI EAFE ETF'], ['iShares MSCI EAFE ETF'], false],
  [['Magellan Global Fund', 'Benchmark Unaware'], ['Munro Global Fund', 'Benchmark Unaware'], false],
])('%j and %j follow one index: %s', (a, b, expected) => {
  expect(followSameIndex(fund(...a), fund(...b))).toBe(expected);
});

test.each([
  [SP500, { expense_ratio_pct: '0.03' }, true],
  [SP500, { expense_ratio_pct: '0.090' }, false],
  [SP500, { expense_ratio_pct: null }, false],
  [SP500, { expense_ratio_pct: '0.03', sample: true }, false],
  [HEDGED, { expense_ratio_pct: '0.03' }, false],
  [['Global X S&P 500 Covered Call ETF'], { expense_ratio_pct: '0.03' }, false],
])('%j with %j could replace a fund at 0.09%%: %s', (other, changes, expected) => {
  expect(couldReplace({ ...fund(...SP500), expense_ratio_pct: '0.09' }, { ...fund(...other), ...changes })).toBe(
    expected,
  );
});

test('yearly fees add up to the cent, and an unknown fee is left out of the average', () => {
  const held = [
    { value: '5000', expense_ratio_pct: null },
    { value: '12345.67', expense_ratio_pct: '0.07' },
    { value: '20000', expense_ratio_pct: '0.18' },
  ];
  expect(JSON.parse(JSON.stringify(yearlyFees(held)))).toMatchObject({
    yearly_fee: '44.64',
    expense_ratio_pct: '0.138',
    funds: [{ yearly_fee: '36' }, { yearly_fee: '8.64' }, { yearly_fee: null }],
  });
  expect(yearlyFees(held.slice(0, 1)).yearly_fee).toBeNull();
  expect(String(yearlySaving('20000', held[2], held[1]))).toBe('22');
});
