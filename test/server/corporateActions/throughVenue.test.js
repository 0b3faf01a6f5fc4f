import { expect, it } from 'vitest';
import { accepted } from '../../support/sandbox.js';
import { useTradingSandbox } from '../orders/trading.js';

const desk = useTradingSandbox();
const read = async (investor, path = '') => accepted(await investor.get(`/accounts/${investor.account_id}${path}`));
async function on(instant, symbol, price) {
  await desk.brolga.setClock(instant);
  await desk.brolga.pin(symbol, price);
}

it("counts a holding that was sold out in today's result, and only today's", async () => {
  await on('2027-03-03T00:00:00Z', 'NAB.AX', '40');
  const [trader, holder] = [await desk.investor({ AUD: '5000' }), await desk.investor({ AUD: '5000' })];
  for (const investor of [trader, holder]) await investor.order({ symbol: 'NAB.AX', qty: '100' });
  await desk.brolga.pin('NAB.AX', '36');
  for (const qty of ['1', '99']) await trader.order({ symbol: 'NAB.AX', side: 'sell', qty });
  // 400 of price, and brokerage of 1.20, 1.00 and 1.07.
  expect(await read(trader)).toMatchObject({ day_change: '-403.27', day_change_pct: '-8.07' });
  expect(await trader.own('positions')).toEqual([]);

  await on('2027-03-04T00:00:00Z', 'NAB.AX', '38');
  await holder.order({ symbol: 'NAB.AX', side: 'sell', qty: '100' });
  expect([(await read(trader)).day_change, (await read(holder)).day_change]).toEqual(['0.00', '198.86']);
});

it('cancels the orders from before a late split, and keeps those placed at its new price', async () => {
  await desk.brolga.pin('CBA.AX', '100');
  const ann = await desk.investor({ AUD: '5000' });
  const rest = (side, price) => ann.order({ symbol: 'CBA.AX', side, qty: '2', limit_price: price, tif: 'gtc' });
  await ann.order({ symbol: 'CBA.AX', qty: '10' });
  const orders = [await rest('sell', '104')];
  await on('2027-03-05T00:00:00Z', 'CBA.AX', '25');
  orders.push(await rest('sell', '26'), await rest('buy', '24'));
  await ann.order({ symbol: 'CBA.AX', qty: '10' });

  const split = { symbol: 'CBA.AX', to: 4, from: 1 };
  await expect(desk.operate('split', split)).rejects.toThrow('give the date');
  await desk.operate('split', { ...split, date: '2027-03-05' });
  expect((await Promise.all(orders.map(ann.reread))).map(order => order.status)).toEqual([
    'cancelled',
    'working',
    'working',
  ]);
  expect(await ann.own('positions')).toMatchObject([{ qty: '50', held_qty: '2', market_value: '1250.00' }]);
});

it('values each day in its own units, beside a published history that was adjusted', async () => {
  await on('2027-03-08T00:00:00Z', 'TLS.AX', '2');
  const bo = await desk.investor({ AUD: '201' });
  await bo.order({ symbol: 'TLS.AX', qty: '100' });
  await desk.operate('split', { symbol: 'TLS.AX', to: 1, from: 50, date: '2027-03-09' });
  // Until it next trades, the feed repeats the old price.
  await on('2027-03-09T00:00:00Z', 'TLS.AX', '2');
  await desk.brolga.setClock('2027-03-11T00:00:00Z');
  const days = ['2027-03-08', '2027-03-09', '2027-03-10'];
  const closes = days.map(date => ({ symbol: 'TLS.AX', date, close: '100', source: 'A publisher' }));
  await desk.brolga.ctx.db.insertRows('daily_prices', closes);

  const valuations = await Promise.all(days.map(date => read(bo, `/reports/valuation?date=${date}`)));
  expect(valuations.map(({ holdings }) => holdings[0])).toMatchObject([
    { qty: '100', price: '2', published_price: '2', published_source: 'A publisher, restated for a split' },
    { qty: '2', price: '100', published_price: '100', published_source: 'A publisher' },
    { qty: '2', price: '100', published_price: '100' },
  ]);
  expect((await bo.own('daily-values')).map(day => day.total_value)).toEqual(['200.00', '200.00', '200.00']);
});

it("leaves a reversed payment out of the year's income, and its cash still reconciles", async () => {
  await desk.brolga.pin('BHP.AX', '10');
  const cy = await desk.investor({ AUD: '2000' });
  await cy.order({ symbol: 'BHP.AX', qty: '100' });
  await desk.brolga.setClock('2027-03-12T00:00:00Z');
  const pay = amount =>
    desk.operate('dividend', { symbol: 'BHP.AX', amount, ex_date: '2027-03-12', franked_pct: '100', confirm: true });
  await desk.operate('reverse-action', { id: (await pay('22.5')).id, reason: 'Entered in cents' });
  await pay('0.225');
  const year = await read(cy, '/reports/year-end?year=2027');
  expect(year.income).toMatchObject({ franked: '22.50' });
  expect(year.cash[0]).toMatchObject({ income: '22.50', difference: '0.00' });
});

it("takes neither a first pin nor an earlier split for a split's new price", async () => {
  await desk.brolga.setClock('2027-03-15T00:00:00Z');
  const di = await desk.investor({ AUD: '1000' });
  const simulated = accepted(await di.draft({ symbol: 'WES.AX', qty: '1' })).estimate.price;
  const ninth = Math.round((simulated * 2) / 3 / 9);
  await desk.brolga.pin('WES.AX', String(9 * ninth));
  await di.order({ symbol: 'WES.AX', qty: '4' });
  const split = () => desk.operate('split', { symbol: 'WES.AX', to: 3, from: 2 });
  await split();
  expect(await di.own('positions')).toMatchObject([{ qty: '6', last: String(6 * ninth) }]);

  await on('2027-03-16T00:00:00Z', 'WES.AX', '900');
  await desk.brolga.pin('WES.AX', '600');
  await split();
  await desk.brolga.setClock('2027-03-17T00:00:00Z');
  await di.order({ symbol: 'WES.AX', side: 'sell', qty: '1' });
  await split();
  expect(await di.own('positions')).toMatchObject([{ qty: '12', last: '400' }]);
});
