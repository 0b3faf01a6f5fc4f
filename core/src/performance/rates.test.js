import { describe, expect, it } from 'vitest';
import { dayNumber, moneyWeighted, ratesOfReturn, timeWeighted } from './rates.js';

const day = (value, inflow = 0, outflow = 0) => ({ value, inflow, outflow });
const dated = flows => Object.entries(flows).map(([date, amount]) => [dayNumber(date), amount]);

describe('the time-weighted return', () => {
  it("matches Portfolio Performance's example", () => {
    expect(timeWeighted([day(100), day(110), day(106.5, 20, 30), day(117.15)])).toBeCloseTo(0.2705, 10);
  });

  it('spans a gap, and passes over days with nothing in the account', () => {
    expect(timeWeighted([day(100), day(null, 100), day(220)])).toBeCloseTo(0.1, 10);
    expect(timeWeighted([day(0), day(110, 100), day(0, 0, 110), day(0), day(55, 50)])).toBeCloseTo(0.21, 10);
  });

  it('is given for the period and for a year', () => {
    expect(ratesOfReturn({ overTime: 0.21, days: 730 })).toMatchObject({
      time_weighted_pct: 2100,
      time_weighted_yearly_pct: 1000,
    });
  });
});

describe('the money-weighted return', () => {
  it.each([
    ['Portfolio Performance', '8.85', { '2021-01-15': -155, '2023-06-12': 190.06 }],
    [
      'Portfolio Performance',
      '15.60',
      { '2021-01-15': -155, '2022-01-14': -84, '2022-09-30': -67, '2023-06-12': 396.85 },
    ],
    [
      'Excel',
      '37.3363',
      { '1992-01-01': -10000, '1992-03-01': 2750, '1992-10-30': 4250, '1993-02-15': 3250, '1993-04-01': 2750 },
    ],
  ])("matches %s's %s%%", (source, pct, flows) => {
    expect((moneyWeighted(dated(flows)).yearly * 100).toFixed(pct.split('.')[1].length)).toBe(pct);
  });

  it.each([-0.99, -0.3, 0, 0.0001, 0.07, 4])('finds %d a year in ten years of weekly deposits', rate => {
    const deposits = Array.from({ length: 520 }, (_, week) => [week * 7, -100]);
    const end = deposits.reduce((sum, [on]) => sum + 100 * (1 + rate) ** ((3650 - on) / 365), 0);
    expect(moneyWeighted([...deposits, [3650, end]]).yearly).toBeCloseTo(rate, 8);
  });

  it('says that all was lost, and has no rate where nothing was put in', () => {
    expect(moneyWeighted(dated({ '2027-01-01': -100, '2027-02-01': 0 }))).toEqual({ yearly: -1, period: -1 });
    expect(moneyWeighted(dated({ '2027-01-01': 0, '2027-02-01': 5 }))).toEqual({ yearly: null, period: null });
  });

  it('has no yearly rate within a day, or past what a number holds', () => {
    const overnight = moneyWeighted(dated({ '2027-01-01': -1, '2027-01-02': 50 }));
    expect(overnight).toEqual({ yearly: null, period: expect.closeTo(49, 8) });
    expect(moneyWeighted([-100, 103].map(amount => [7, amount]))).toEqual({ yearly: null, period: 0.03 });
  });
});
