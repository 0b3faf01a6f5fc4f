import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { openBareServer } from '../../support/bareServer.js';

let server;
beforeAll(async () => (server = await openBareServer({ instruments: [] })));
afterAll(() => server.close());

const rateAt = instant => server.ctx.prices.fxRateAt(instant);

test('a past moment has the rate that stood then, before and after a restart', async () => {
  server.clock.advance(HOUR_MS);
  server.quote('AUDUSD', '0.63', '0.65');
  server.clock.advance(2 * DAY_MS);
  server.quote('AUDUSD', '0.5');
  const rates = () => Promise.all(['2027-03-02T15:30Z', '2027-03-02T16:30Z', server.clock.now()].map(rateAt));
  expect(await rates()).toEqual(['0.65', '0.64', '0.5']);
  await server.restart();
  expect(await rates()).toEqual(['0.65', '0.64', '0.5']);
});

test("a day that was not heard has its published rate, and a Sunday has Friday's", async () => {
  const published = (date, close) => ({ symbol: 'AUDUSD', date, close, source: 'Reserve Bank of Australia' });
  await server.ctx.db.insertRows('daily_prices', [published('2027-02-05', '0.71'), published('2027-02-08', '0.72')]);
  expect(await rateAt('2027-02-07T02:00Z')).toBe('0.71');
  expect(await rateAt('2027-02-08T02:00Z')).toBe('0.72');
  expect(await rateAt('2027-01-04T02:00Z')).toBe('0.71');
});
