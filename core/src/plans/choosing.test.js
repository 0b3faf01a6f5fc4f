import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar/dates.js';
import { DEFAULT_RATES as rates } from '../fees/rates.js';
import { sumOf } from '../money.js';
import { exampleMixes } from './exampleMixes.js';
import { pastGrowth } from './pastGrowth.js';

it('offers only mixes that listed funds make whole', () => {
  expect(exampleMixes(() => true).map(({ legs }) => sumOf(legs, 'pct').toNumber())).toEqual([100, 100, 100, 100]);
  expect(exampleMixes(symbol => ['A200.AX', 'VGS.AX', 'VGE.AX'].includes(symbol))).toMatchObject([
    { key: 'all_shares', legs: [{ symbol: 'VGE.AX' }, { symbol: 'VGS.AX' }, { symbol: 'A200.AX' }] },
  ]);
});

describe('past growth of AUD 100 a month', () => {
  const FUND = { class: 'etf', market: 'ASX', currency: 'AUD' };
  const daily = (valueOn, length = 366) =>
    Array.from({ length }, (unused, day) => ({ date: addDays('2025-01-01', day), value: valueOn(day) }));
  const grown = (...legs) =>
    pastGrowth({ legs, amount: '100', currency: 'AUD', frequency: 'monthly' }, { rates, fxRate: '0.65' });
  const figures = ({ money_in, value, fees }) => [money_in, value, fees].map(String);

  it('values each payment from its own day', () => {
    const history = daily(day => (day < 180 ? 10 : 20));
    expect(figures(grown({ instrument: FUND, pct: 100, history }))).toEqual(['1300', '1900', '0']);
  });

  it("takes the ticket's fees, and takes them less often from a leg that saves up", () => {
    const share = ask => ({
      instrument: { ...FUND, class: 'share' },
      quote: { ask },
      pct: 100,
      history: daily(() => 10),
    });
    expect(figures(grown(share(10)))).toEqual(['1300', '1287', '13']);
    expect(figures(grown(share(199)))).toEqual(['1300', '1293.5', '6.5']);
  });

  it('is not shown where any leg has under a year of prices', () => {
    const leg = days => ({ instrument: FUND, pct: 50, history: daily(() => 10, days) });
    expect([grown(leg(900), leg(200)), grown(leg(0), leg(900))]).toEqual([null, null]);
  });
});
