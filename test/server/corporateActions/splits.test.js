import { describe, expect, it } from 'vitest';
import { DAY_MS } from '#core/calendar/dates';
import { createAlert } from '../../../server/src/market/alerts/manageAlerts.js';
import { readCandles } from '../../../server/src/market/prices/readCandles.js';
import { paperAccountOf } from '../../../server/src/trading/paper/paperAccount.js';
import { useActionsDesk } from './desk.js';

const desk = useActionsDesk(['AAPL', 'AMZN', 'NVDA', 'TSLA', 'AAA.AX', 'BBB.AX', 'CCC.AX'], { funds: ['VOO'] });
const split = (symbol, to, from, options) => desk.operate('split', { symbol, to, from, ...options });

describe('a split that is entered late', () => {
  it('splits only what was held before its date, and restates the sales since', async () => {
    const [buyer, seller, newcomer] = [await desk.investor(), await desk.investor(), await desk.investor()];
    const watch = level => createAlert(desk.ctx(), buyer.user_id, { symbol: 'AAPL', direction: 'above', level });
    for (const account of [buyer, seller]) await desk.trade(account, 'AAPL', 10, '260');
    await watch('400');
    await desk.goTo('2027-03-03T15:00Z');
    await desk.trade(buyer, 'AAPL', 10, '65');
    await desk.trade(seller, 'AAPL', -10, '65');
    await desk.trade(newcomer, 'AAPL', 10, '65');
    await watch('70');
    await desk.goTo('2027-03-04T15:00Z');
    const { id, message } = await split('AAPL', 4, 1, { date: '2027-03-03' });

    expect(message).toContain(id);
    expect(await Promise.all([buyer, seller, newcomer].map(desk.held))).toEqual([[50], [30], [10]]);
    expect((await desk.value(buyer)).positions).toMatchObject([{ market_value: '3250', avg_cost: '65' }]);
    expect(await desk.parcels(buyer)).toMatchObject([
      { qty: '40.00000000', cost_aud: '4000.00' },
      { qty: '10.00000000', cost_aud: '1000.00' },
    ]);
    expect(await desk.disposals(seller)).toMatchObject([{ cost_aud: '1000.00', proceeds_aud: '1000.00' }]);
    expect(await desk.notices(newcomer)).toEqual([]);
    const { Alert, TickCandle } = desk.ctx().db.models;
    expect((await Alert.findAll({ order: ['seq'] })).map(alert => Number(alert.level))).toEqual([100, 70]);
    const candles = await TickCandle.findAll({ where: { symbol: 'AAPL' } });
    expect(new Set(candles.map(candle => Number(candle.close)))).toEqual(new Set([65]));
  });

  it("pays the fraction of what was held then, at that day's price, and records units that were oversold", async () => {
    const [holder, seller] = [await desk.investor(), await desk.investor()];
    await desk.goTo('2027-03-08T01:00Z');
    for (const account of [holder, seller]) await desk.trade(account, 'AAA.AX', 25, '4');
    await desk.goTo('2027-03-09T01:00Z');
    await desk.trade(holder, 'AAA.AX', 3, '40');
    await desk.trade(seller, 'AAA.AX', -25, '40');
    await desk.goTo('2027-03-10T01:00Z');
    await desk.price('AAA.AX', '44');
    await split('AAA.AX', 1, 10, { date: '2027-03-09' });

    expect(await desk.held(holder)).toEqual([5]);
    expect(await desk.disposals(holder)).toMatchObject([
      { qty: '0.50000000', cost_aud: '20.00', proceeds_aud: '20.00', disposed_at: new Date('2027-03-08T13:00Z') },
    ]);
    expect(await desk.held(seller)).toEqual([-23]);
    expect((await desk.notices(seller)).at(-1).title).toBe('Your account is short 23 AAA.AX');
  });

  it('waits for a later dividend, which was paid on too few units, to be reversed', async () => {
    const holder = await desk.investor();
    await desk.goTo('2027-03-10T15:00Z');
    await desk.trade(holder, 'TSLA', 10, '200');
    await desk.goTo('2027-03-12T15:00Z');
    const dividend = () => desk.operate('dividend', { symbol: 'TSLA', amount: '1', ex_date: '2027-03-12' });
    const { id } = await dividend();
    await expect(split('TSLA', 2, 1, { date: '2027-03-11' })).rejects.toThrow(`Reverse it first: its id is ${id}`);
    await desk.operate('reverse-action', { id, reason: 'A split was missed' });
    await split('TSLA', 2, 1, { date: '2027-03-11' });
    await dividend();
    expect(await desk.income(holder, { reversed_at: null })).toMatchObject([{ gross: '20.00' }]);
  });
});

describe('prices around a split', () => {
  it('values a holding at the rescaled price until the next trade, whatever the feed repeats', async () => {
    const holder = await desk.investor();
    const position = async () => (await desk.value(holder)).positions[0];
    await desk.goTo('2027-03-15T15:00Z');
    await desk.trade(holder, 'NVDA', 10, '200');
    await split('NVDA', 4, 1, { date: '2027-03-16' });
    await desk.goTo('2027-03-16T02:00Z');
    expect(await position()).toMatchObject({ last: '50', market_value: '2000' });
    await desk.server.restart();
    expect(await position()).toMatchObject({ last: '50', market_value: '2000' });
    expect(desk.ctx().prices.latest('NVDA')).toMatchObject({ bid: '50', ask: '50' });

    await desk.goTo('2027-03-16T15:00Z');
    desk.tick('NVDA', '51', { prev_close: '199' });
    expect(await position()).toMatchObject({ last: '51', day_change: '50' });
    await desk.goTo('2027-03-17T15:00Z');
    await desk.server.restart();
    expect(await position()).toMatchObject({ last: '200' });
  });

  it('rescales the chart of a published history that ends before the split, and no other', async () => {
    const day = (date, close, lastDay) => ({ symbol: 'NVDA', date, close, as_of: lastDay, source: 'A publisher' });
    await desk
      .ctx()
      .db.insertRows('daily_prices', [day('2027-02-01', '180', '2027-02-01'), day('2027-02-02', '46', '2027-03-16')]);
    const range = { before: new Date('2027-03-01'), limit: 9 };
    const candles = await readCandles(desk.ctx(), desk.ctx().instruments.get('NVDA'), '1D', range);
    expect(candles.map(candle => candle.close)).toEqual(['45', '46']);
  });

  it.each([
    ['the old price', 'BBB.AX', '2027-03-18T01:00Z', '4'],
    ['the new price', 'CCC.AX', '2027-03-22T01:00Z', '40'],
  ])('rescales the price of a fraction once while the feed shows %s', async (name, symbol, boughtAt, shown) => {
    const holder = await desk.investor({ AUD: '100' });
    await desk.goTo(boughtAt);
    await desk.trade(holder, symbol, 25, '4');
    await desk.goTo(Date.parse(boughtAt) + DAY_MS);
    await desk.price(symbol, shown);
    await split(symbol, 1, 10);
    expect(await desk.cash(holder, 'AUD')).toBe('20.00');
    expect((await desk.value(holder)).total_value).toBe('100');
  });

  it("leaves today's result as it was, and marks a paper holding's notice", async () => {
    const holder = await desk.investor();
    const paper = await paperAccountOf(desk.ctx(), { id: holder.user_id });
    await desk.goTo('2027-03-23T15:00Z');
    await desk.trade(holder, 'AMZN', 5, '190');
    await desk.goTo('2027-03-24T15:00Z');
    for (const account of [holder, paper]) await desk.trade(account, 'AMZN', 10, '200');
    desk.tick('AMZN', '204', { prev_close: '190' });
    const { total_value, day_change, day_change_pct } = await desk.value(holder);
    await split('AMZN', 4, 1);

    expect(await desk.value(holder)).toMatchObject({
      ...{ total_value, day_change, day_change_pct },
      positions: [{ day_qty: '40', day_change: '110' }],
    });
    expect(await desk.notices(holder)).toMatchObject([{ title: 'AMZN split 4 for 1' }]);
    expect(await desk.notices(paper)).toMatchObject([{ title: 'PAPER: AMZN split 4 for 1' }]);
  });
});

it('gives a split to whoever sold at 21:30 in New York on its eve, and not to the buyer', async () => {
  const [seller, buyer] = [await desk.investor(), await desk.investor()];
  await desk.goTo('2027-04-05T15:00Z');
  await desk.trade(seller, 'VOO', 10, '500');
  await desk.goTo('2027-04-06T01:30Z');
  await desk.trade(seller, 'VOO', -10, '250');
  await desk.trade(buyer, 'VOO', 10, '250');
  await split('VOO', 2, 1, { date: '2027-04-06' });
  for (const account of [seller, buyer]) {
    expect((await desk.value(account)).positions).toMatchObject([{ qty: '10.00000000', market_value: '2500' }]);
  }
});
