import { expect, test } from 'vitest';
import { describeFund } from './describeFund.js';
import { summarise } from './summary.js';

const stated = values =>
  Object.fromEntries(Object.entries(values).map(([field, value]) => [field, { value, source: 'A report' }]));
const parts = weights => Object.entries(weights).map(([name, weight_pct]) => ({ name, weight_pct }));
const summaryOf = (facts, { name = 'Nameless', lists = {} } = {}) =>
  summarise(describeFund({ symbol: 'ABC.AX', name, market: 'ASX', currency: 'AUD' }, stated(facts), stated(lists)));

const WORLD = { asset_class: 'shares', region: 'global', countries: parts({ 'United States': '73.1', Japan: '6' }) };

test('says what a fund holds, what it costs and what to watch', () => {
  const facts = {
    asset_class: 'shares',
    region: 'australia',
    holdings_count: 250,
    benchmark: 'Wattle 250 Index',
    expense_ratio_pct: '0.07',
    sectors: parts({ Financials: '33', Materials: '25', Energy: '5' }),
  };
  const largest = Array.from({ length: 10 }, (_, at) => ({ name: `Company ${at}`, weight_pct: '4.7' }));
  expect(summaryOf(facts, { lists: { largest } })).toBe(
    'ABC holds 250 Australian shares, led by financials and materials, with the Wattle 250 Index as its benchmark. ' +
      'Its fee of 0.07% comes to AUD 7.00 a year on every 10,000 invested. ' +
      'Watch its concentration (ten holdings are 47% of it) and its reliance on the Australian market.',
  );
});

test('owns up to what it does not know', () => {
  expect(summaryOf({})).toBe(
    'ABC is a fund listed on the ASX. Brolga has no figure for its fee. Watch the markets that it invests in, as it falls with them.',
  );
});

test.each([
  ['Wattle Government Bond ETF', {}, 'name, ABC holds debt securities'],
  [
    'Wattle Opportunities Fund',
    { benchmark: 'MSCI World ex Australia Index' },
    'index, ABC holds international shares',
  ],
  ['Wattle Bond ETF', { benchmark: 'Wattle Australian Treasury Index' }, 'name and index, ABC holds Australian debt'],
])('says what a guess about %s rests on', (name, facts, words) =>
  expect(summaryOf(facts, { name })).toMatch(new RegExp(`^Going by its ${words}`)),
);

test.each([
  [{ expense_ratio_pct: '0' }, '0.00% comes to AUD 0.00'],
  [WORLD, 'Watch its concentration (73% is in the United States) and the Australian dollar'],
  [{ ...WORLD, hedged: true }, 'Watch its concentration (73% is in the United States).'],
  [{ ...WORLD, countries: parts({ 'United States': '99' }) }, 'holds US shares'],
  [{ ...WORLD, holdings_count: 1 }, 'holds international shares'],
  [{ ...WORLD, domicile: 'US' }, 'Watch its US domicile'],
  [{ ...WORLD, gearing: 'inverse' }, 'Watch its direction (it loses when its market rises).'],
  [{ ...WORLD, gearing: 'inverse' }, 'is a position against international shares'],
  [{ ...WORLD, gearing: 'leveraged' }, 'is a geared position on international shares'],
  [{ ...WORLD, benchmark: 'Wattle Index (AUD Hedged)' }, 'Watch its concentration (73% is in the United States).'],
  [{ asset_class: 'bonds', benchmark: 'Wattle Floating Rate Index' }, 'Watch its borrowers'],
  [{ asset_class: 'cash', net_assets: '4000000' }, 'its income falls with them) and its size'],
])('%j says "%s"', (facts, words) => expect(summaryOf(facts)).toContain(words));
