import { beforeAll, expect, it } from 'vitest';
import { accepted } from '../../support/sandbox.js';
import { importingInto } from '../imports/importing.js';
import { useTradingSandbox } from './trading.js';

const desk = useTradingSandbox();
const sentToProvider = [];
let imports = 0;

/** Each file is dated a day after the last, so that it replaces it. */
const load = text =>
  importingInto(desk.brolga).load({ 'terms.csv': text }, { as_of: `2027-01-${10 + (imports += 1)}` });
const refusalOf = async (investor, fields) =>
  (await investor.post(`/accounts/${investor.account_id}/orders`, { side: 'buy', type: 'market', ...fields })).body
    .message;

beforeAll(async () => {
  await desk.brolga.pin('BTC-USD', '100000');
  await desk.brolga.pin('VOO', '500');
  const provider = desk.brolga.ctx.links.venues.crypto_provider;
  const { stage } = provider;
  provider.stage = instructions => {
    sentToProvider.push(...instructions);
    return stage(instructions);
  };
});

it('imports terms beside a listing or alone, and names the rows that do not fit', async () => {
  const ann = await desk.investor();
  await load('symbol,name,class,Tick size,min_qty\nWREN-USD,Wren,crypto,0.0010,25');
  const { message } = await load('symbol,qty_step,fractional\nWREN-USD,1E-2,\nAAPL,0.1,\nBHP.AX,,no\nETH-USD,0,');
  expect(message).toMatch(/only for coins.*only for US shares.*is zero or has more than 8 decimals/s);
  expect(accepted(await ann.get('/instruments/WREN-USD'))).toMatchObject({
    price_step: '0.001',
    qty_step: '0.01',
    min_qty: '25',
    min_amount: null,
  });
});

it('sends a coin on its steps, and sells the whole of a holding from before them', async () => {
  const ann = await desk.investor({ USD: '1000' }, { crypto: true });
  const trade = async fields => ann.reread(await ann.order({ symbol: 'BTC-USD', ...fields }));
  expect(Number((await trade({ notional: '100' })).filled_qty)).toBe(0.000997);

  await load('symbol,price_step,qty_step,min_qty\nBTC-USD,0.5,0.0001,0.0002');
  expect(await refusalOf(ann, { symbol: 'BTC-USD', qty: '0.0001' })).toBe('Minimum 0.0002 BTC');
  await trade({ qty: '0.001' });
  const sale = await trade({ side: 'sell', qty: '0.001997', limit_price: '99000' });

  expect(sentToProvider.slice(1)).toMatchObject([
    { qty: '0.001', limit_price: '102000' },
    { qty: '0.0019', limit_price: '99298' },
  ]);
  expect([sale.status, Number(sale.filled_qty)]).toEqual(['filled', 0.001997]);
  expect(await ann.own('positions')).toEqual([]);
  expect(await ann.cash('USD')).toMatchObject({ available: '998.80', held: '0.00' });
});

it('holds the venue to the limit that it was sent, which lies on a step', async () => {
  const ann = await desk.investor({ USD: '1000' }, { crypto: true });
  const order = await ann.order({ symbol: 'BTC-USD', qty: '0.01', limit_price: '90000' });
  expect(sentToProvider.at(-1).limit_price).toBe('89730.5');
  await desk.report(order, { kind: 'fill', exec_id: 'A', qty: '0.01', price: '89730.7' });
  const fill = await desk.brolga.ctx.db.models.Fill.findOne({ where: { order_id: order.id } });
  expect([Number(fill.venue_price), await desk.exceptionsOf(order)]).toEqual([89730.5, ['price_past_limit']]);
});

it('lets a holding of less than one step be surrendered, since it cannot be sold', async () => {
  await desk.brolga.pin('ETH-USD', '3000');
  const ann = await desk.investor({ USD: '100' }, { crypto: true });
  const dust = { symbol: 'ETH-USD', qty: '0.0075' };
  await ann.order(dust);
  await load('symbol,qty_step\nETH-USD,0.01');
  expect(await refusalOf(ann, { ...dust, side: 'sell' })).toContain('The least that can be sold is 0.01 ETH');
  accepted(await ann.post(`/accounts/${ann.account_id}/surrenders`, { ...dust, approval: ann.approval }));
  expect(await ann.own('positions')).toEqual([]);
});

it('buys only whole units of a symbol that is not fractional, and still closes a fraction', async () => {
  const ann = await desk.investor({ USD: '5000' });
  const resting = await ann.order({ symbol: 'VOO', qty: '0.5', limit_price: '490' });
  await load('symbol,fractional\nVOO,no');
  await desk.brolga.pin('VOO', '490');
  expect(await ann.reread(resting)).toMatchObject({ status: 'filled' });
  expect(await refusalOf(ann, { symbol: 'VOO', qty: '1.5' })).toBe('VOO trades only in whole units');

  const terms = { name: 'Whole', legs: [{ symbol: 'VOO', weight: '100' }] };
  const basket = accepted(await ann.post(`/accounts/${ann.account_id}/baskets`, terms));
  accepted(await ann.post(`/baskets/${basket.id}/runs`, { amount: '1200', currency: 'USD', approval: ann.approval }));
  await desk.brolga.settle();
  await ann.order({ symbol: 'VOO', side: 'sell', qty: '2.5' });
  expect(await ann.own('positions')).toEqual([]);
});

it('keeps a fund that is not overnight for the open, and rechecks its size then', async () => {
  await load('symbol,fractional,overnight\nVOO,yes,no');
  await desk.brolga.setClock('2027-03-03T02:00:00Z');
  const ann = await desk.investor({ USD: '5000' });
  const orders = [await ann.order({ symbol: 'VOO', qty: '1' }), await ann.order({ symbol: 'VOO', qty: '1.5' })];
  expect(orders[0]).toMatchObject({ status: 'submitted', release_at: '2027-03-03T14:30:00.000Z' });
  const terms = { name: 'Waiting', legs: [{ symbol: 'VOO', weight: '100' }] };
  const basket = accepted(await ann.post(`/accounts/${ann.account_id}/baskets`, terms));
  accepted(await ann.post(`/baskets/${basket.id}/runs`, { amount: '1200', currency: 'USD', approval: ann.approval }));

  await load('symbol,fractional\nVOO,no');
  await desk.brolga.setClock('2027-03-03T14:31:00Z');
  expect(await Promise.all(orders.map(ann.reread))).toMatchObject([
    { status: 'filled' },
    { status: 'rejected', status_note: 'Not sent. VOO has changed to trading in multiples of 1.' },
  ]);
  expect((await ann.own('positions')).map(({ qty }) => Number(qty))).toEqual([3]);
});
