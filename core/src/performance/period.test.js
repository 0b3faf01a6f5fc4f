import { expect, it } from 'vitest';
import { addDays } from '../calendar/dates.js';
import { writeCents } from './cents.js';
import { extendPeriod, periodOf, summarise } from './period.js';
import { pointsOf } from './points.js';
import { emptyTally } from './tally.js';

const startingFrom = (from, tally) => periodOf({ from, opening: tally, closing: tally, records: [] });
const after = period => startingFrom(addDays(period.days.at(-1).date, 1), period.closing);

/** Days of an account that trades one US share. */
const through = (days, start = startingFrom('2027-03-01', emptyTally())) =>
  days.reduce(
    (period, { price, rate = '0.5', ...booked }) =>
      extendPeriod(period, {
        ...{ date: addDays(period.days.at(-1).date, 1), trades: [], payments: [], cash: [], ...booked },
        ...{ rate, nearestRate: rate ?? '0.5', pricing: () => ({ price, multiplier: 1, currency: 'USD' }) },
      }),
    start,
  );

/** A trade without fees, whose money is deposited or withdrawn that day. */
function trade(qty, price, rate = '0.5') {
  const traded = qty * price * 100;
  const [bought, sold] = [traded, -traded].map(amount => Math.max(amount / rate, 0));
  const cash = [{ amount: traded, part: 'deposits' }, { amount: -traded }].map(row => ({ ...row, currency: 'USD' }));
  return { price, rate, cash, trades: [{ symbol: 'X', qty, traded, bought, sold, fees: 0 }] };
}

it("takes a price's move at that day's rate, and leaves the rest to currency", () => {
  const overnight = through([{ price: '550', rate: '0.5' }], after(through([trade(10, 500, '0.8')])));
  const result = { start_value: 6250_00, gain: 4750_00, parts: { price: 1000_00, currency: 3750_00 } };
  const rates = { time_weighted_pct: 76_00, money_weighted_period_pct: 76_00 };
  expect(summarise(overnight)).toMatchObject({ ...result, ...rates, holdings: [{ ...result, ...rates }] });
});

it.each([
  ['price', { price: undefined }, ['X']],
  ['rate', { price: '11', rate: null }, ['AUDUSD', 'X']],
])('shows a missing %s as a gap, and loses none of the gain across it', (what, gap, missing) => {
  const untilGap = through([trade(10, 10), gap]);
  const unknown = { gain: null, parts: { price: null, currency: null }, time_weighted_pct: null, missing };
  expect(summarise(untilGap)).toMatchObject({ ...unknown, end_value: null });
  expect(summarise(through([{ price: '12' }], after(untilGap)))).toMatchObject({ ...unknown, start_value: null });

  const across = through([{ price: '12' }], untilGap);
  expect(summarise(across)).toMatchObject({
    parts: { price: 40_00, currency: 0 },
    time_weighted_pct: 20_00,
    missing: [],
  });
  expect(pointsOf(across.days, {}).map(point => point.value)).toEqual([0, 200_00, null, 240_00]);
});

it('counts a payment against the units that earned it, even once they are sold', () => {
  const payment = {
    payments: [{ symbol: 'X', qty: '100', amount: 100_00 }],
    cash: [{ currency: 'USD', amount: 50_00 }],
  };
  for (const sold of [99, 100]) {
    const { holdings } = summarise(through([trade(100, 10), trade(-sold, 10), { price: '10', ...payment }]));
    expect(holdings).toMatchObject([{ gain: 100_00, parts: { income: 100_00, currency: 0 }, time_weighted_pct: 5_00 }]);
  }
});

it('measures a holding afresh after a total loss, and leaves it out while it is not held', () => {
  const lost = through([trade(10, 10), trade(-10, 0)]);
  expect(summarise(lost).holdings).toMatchObject([
    { qty: '0', time_weighted_pct: -100_00, money_weighted_pct: -100_00 },
  ]);
  expect(summarise(through([{}], after(lost))).holdings).toEqual([]);
  const again = through([trade(10, 10), { price: '11' }], after(lost));
  expect(summarise(again).holdings).toMatchObject([{ days: 2, time_weighted_pct: 10_00 }]);
});

it('thins the points without losing an end or a gap', () => {
  const quiet = Array.from({ length: 99 }, (_, index) => ({ price: index === 40 ? undefined : '10' }));
  const points = pointsOf(through([trade(1, 10), ...quiet]).days, { most: 10 });
  expect(points).toHaveLength(10);
  expect([points[0].date, points.at(-1).date]).toEqual(['2027-02-28', '2027-06-08']);
  expect(points.filter(point => point.value === null)).toMatchObject([{ date: '2027-04-11', net_deposits: 20_00 }]);
});

it('writes cents without an exponent or a negative zero', () => {
  expect([-0, -5, 123456, 1e21].map(writeCents)).toEqual(['0.00', '-0.05', '1234.56', '10000000000000000000.00']);
});
