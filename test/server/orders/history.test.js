import { beforeAll, describe, expect, it } from 'vitest';
import { addDays, sydneyDate } from '#core/calendar/dates';
import { accepted } from '../../support/sandbox.js';
import { useTradingSandbox } from './trading.js';

const desk = useTradingSandbox();
const pin = (symbol, quote) => desk.brolga.pin(symbol, quote);
const under = (investor, path) => `/accounts/${investor.account_id}/${path}`;

describe('order history', () => {
  let ann, sale;
  const symbolsFor = async query => (await ann.own(`orders?${query}`)).map(order => order.symbol);
  const totalsFor = async query => accepted(await ann.get(under(ann, `orders/totals?${query}`)));

  beforeAll(async () => {
    await Promise.all([pin('AAPL', '200'), pin('VOO', '500')]);
    ann = await desk.investor({ AUD: '5000', USD: '30000' });
    await ann.order({ symbol: 'AAPL', qty: '100' });
    await ann.order({ symbol: 'VOO', qty: '2', pay_currency: 'AUD' });
    const basket = accepted(
      await ann.post(under(ann, 'baskets'), { name: '100% Core', legs: [{ symbol: 'VOO', weight: 100 }] }),
    );
    accepted(await ann.post(`/baskets/${basket.id}/runs`, { amount: '500', currency: 'USD', approval: ann.approval }));
    await desk.brolga.settle();
    await pin('AAPL', '210');
    sale = await ann.order({ symbol: 'AAPL', qty: '10', side: 'sell', limit_price: '205' });
  });

  it('keeps the estimate at the bid of a limit that traded at once', () => {
    expect(sale).toMatchObject({
      status: 'filled',
      estimate: { cost: '2050.00', at_once: { cost: '2100.00', total: sale.total } },
    });
  });

  it('names the basket that placed an order', async () => {
    expect((await ann.own('orders')).map(order => order.source_name)).toEqual([null, '100% Core', null, null]);
  });

  it("searches symbols, names, baskets and ids, as plain text and only in one's own account", async () => {
    expect(await symbolsFor('q=vo')).toEqual(['VOO', 'VOO']);
    expect(await symbolsFor('q=+APPLE+')).toEqual(['AAPL', 'AAPL']);
    expect(await symbolsFor('q=%25+core')).toEqual(['VOO']);
    expect(await symbolsFor('q=_')).toEqual([]);
    expect(await symbolsFor(`q=${sale.id}`)).toEqual(['AAPL']);
    expect(await (await desk.investor({})).own(`orders?q=${sale.id}`)).toEqual([]);
  });

  it('takes whole Sydney days', async () => {
    const day = sydneyDate(new Date(sale.created_at));
    expect(await symbolsFor(`from=${day}&to=${day}`)).toHaveLength(4);
    expect(await symbolsFor(`to=${addDays(day, -1)}`)).toEqual([]);
    expect(await symbolsFor(`from=${addDays(day, 1)}`)).toEqual([]);
    expect((await ann.get(under(ann, `orders?from=${day}&to=2020-01-01`))).body.code).toBe('invalid_request');
  });

  it('totals all that match, each currency apart', async () => {
    expect(await totalsFor('tab=filled')).toEqual({
      count: 4,
      items: [
        { currency: 'AUD', bought: '1546.15', sold: '0.00', fees: '0.00' },
        { currency: 'USD', bought: '20505.00', sold: '2098.94', fees: '11.06' },
      ],
    });
    expect(await totalsFor('q=core')).toMatchObject({ count: 1, items: [{ bought: '0.00' }, { bought: '500.00' }] });
    expect(await totalsFor('tab=cancelled')).toMatchObject({ count: 0 });
  });

  it("gives each holding's realised result, as its own page does", async () => {
    const { realised_aud } = accepted(await ann.get(under(ann, 'parcels/AAPL')));
    expect(Number(realised_aud)).toBeCloseTo((2098.94 - 2000.5) / 0.65, 1);
    expect(await ann.own('realised')).toEqual([{ symbol: 'AAPL', realised_aud }]);
  });
});

it('forgets realised results when the paper account is reset', async () => {
  const ann = await desk.investor({});
  const paper = accepted(await ann.post('/paper'));
  const realised = async () => accepted(await ann.get(`/accounts/${paper.id}/realised`)).items;
  for (const side of ['buy', 'sell']) {
    await ann.submit(
      accepted(await ann.post(`/accounts/${paper.id}/orders`, { symbol: 'AAPL', side, type: 'market', qty: '1' })),
    );
    await desk.brolga.settle();
  }
  expect(await realised()).toMatchObject([{ symbol: 'AAPL' }]);
  accepted(await ann.post('/paper/reset'));
  expect(await realised()).toEqual([]);
});

it("cancels all of one account's orders, but none placed since those on show", async () => {
  await pin('VOO', '500');
  const [ann, bob] = [await desk.investor({ USD: '5000' }), await desk.investor({ USD: '5000' })];
  const bid = (investor, limit_price) => investor.order({ symbol: 'VOO', qty: '1', limit_price });
  const [, seen, , others] = [
    await bid(ann, '490'),
    await bid(ann, '491'),
    await bid(ann, '492'),
    await bid(bob, '490'),
  ];
  async function cancelAll(body) {
    const reply = await ann.post(under(ann, 'orders/cancel'), body);
    await desk.brolga.settle();
    return reply.body;
  }

  expect(await cancelAll({ up_to_id: others.id })).toMatchObject({ code: 'not_found' });
  expect(await cancelAll({ up_to_id: seen.id })).toEqual({ count: 2 });
  expect(await cancelAll({ up_to_id: seen.id })).toEqual({ count: 0 });
  expect(await ann.cash('USD')).toMatchObject({ held: '492.00' });
  expect(await cancelAll({})).toEqual({ count: 1 });
  expect(await ann.cash('USD')).toMatchObject({ available: '5000.00', held: '0.00' });
  expect(await bob.reread(others)).toMatchObject({ status: 'working' });
});
