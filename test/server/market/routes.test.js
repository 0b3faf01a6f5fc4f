import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { MAX_ALERTS } from '#core/alerts/alert';
import { candleTime, INTERVALS } from '#core/market/candles';
import { eventually } from '../../support/processes.js';
import { accepted, startTestSandbox } from '../../support/sandbox.js';
import { connectSocket } from '../../support/sockets.js';

let brolga;
let ann;
beforeAll(async () => {
  brolga = await startTestSandbox();
  ann = await brolga.investor({ cash: { USD: '5000' } });
});
afterAll(() => brolga.close());

const operate = (name, input) => brolga.ctx.operations.run(name, input, { actor: 'test' }).then(brolga.settle);

describe('market data', () => {
  test('a pinned quote is seen at once, subscribed or not', async () => {
    for (const last of ['123.45', '124']) {
      await brolga.pin('QQQ', last);
      expect(accepted(await ann.get('/quotes?symbols=qqq,NOPE,')).items).toMatchObject([{ symbol: 'QQQ', last }]);
    }
    expect((await brolga.anonymous.get('/quotes?symbols=QQQ')).status).toBe(401);
  });

  test.each(['AAPL', 'BHP.AX', 'BTC-USD'])("%s's candles page backwards without gap or overlap", async symbol => {
    const { market } = brolga.ctx.instruments.get(symbol);
    for (const interval of INTERVALS) {
      const page = async query =>
        accepted(await ann.get(`/instruments/${symbol}/candles?interval=${interval}&${query}`));
      const { next_cursor: start } = await page('limit=1');
      const newer = await page(`limit=5&before=${start}`);
      const older = await page(`limit=5&cursor=${newer.next_cursor}`);
      const { items } = await page(`limit=10&before=${start}`);
      expect([...older.items, ...newer.items]).toEqual(items);
      expect(new Set(items.map(({ ts }) => ts)).size).toBe(10);
      // Midday UTC falls on the candle's own date in every market.
      const offset = ['1D', '1W', '1M'].includes(interval) ? 12 * 3_600_000 : 0;
      for (const { ts } of items) expect(candleTime(Date.parse(ts) + offset, interval, market)).toBe(Date.parse(ts));
    }
  });

  test('key stats span a year of candles, and the live price', async () => {
    await brolga.pin('VTI', '9000');
    await ann.get('/quotes?symbols=VTI');
    const { items } = accepted(await ann.get('/instruments/VTI/candles?limit=400'));
    const lows = items.filter(({ ts }) => ts > '2026-03-03').map(({ low }) => Number(low));
    expect(accepted(await ann.get('/instruments/VTI/stats'))).toMatchObject({
      high_52w: '9000',
      low_52w: String(Math.min(...lows)),
    });
    expect((await ann.get('/instruments/NOPE/stats')).status).toBe(404);
    expect((await ann.get('/instruments/VTI/candles?interval=2y')).status).toBe(400);
  });

  test("events reach only their user, and signing out closes that sign-in's socket", async () => {
    const bob = await brolga.investor();
    const [anns, bobs] = await Promise.all([ann, bob].map(user => connectSocket(brolga.url, user.access_token)));
    await brolga.pin('MSFT', '400');
    const order = await ann.order({ symbol: 'MSFT', qty: '1' });
    await eventually(() => anns.heard('order_update').some(({ id, status }) => id === order.id && status === 'filled'));
    await bob.post('/auth/sign-out', {});
    expect(await bobs.ended).toBe('io server disconnect');
    expect(bobs.heard('order_update')).toEqual([]);
    expect(anns.connected).toBe(true);
    anns.close();
  });

  test("another process's news of an order is told as the order, unless later news is on its way", async () => {
    const { id } = await ann.order({ symbol: 'MSFT', qty: '2' });
    await brolga.settle();
    const { events, fills, ...order } = accepted(await ann.get(`/orders/${id}`));
    const socket = await connectSocket(brolga.url, ann.access_token);
    for (const revision of [order.revision - 1, order.revision])
      brolga.ctx.bus.publish('user_event', { user_id: ann.user_id, event: 'order_update', pointer: { id, revision } });
    await eventually(() => socket.heard('order_update').length > 0);
    expect(socket.heard('order_update')).toEqual([order]);
    socket.close();
  });

  test.each([['websocket'], ['polling']])('events of any length arrive whole and in order over %s', async transport => {
    const socket = await connectSocket(brolga.url, ann.access_token, { transports: [transport] });
    const texts = [1, 112, 113, 65_522, 65_523, 200_000].map(length => 'x'.repeat(length)).concat('é'.repeat(70));
    for (const payload of texts) brolga.ctx.bus.publish('user_event', { user_id: ann.user_id, event: 'test', payload });
    await eventually(() => socket.heard('test').length === texts.length);
    expect(socket.heard('test')).toEqual(texts);
    socket.close();
  });
});

test('a watchlist keeps every one of many simultaneous additions, once', async () => {
  const symbols = ['AAPL', 'VOO', 'BHP.AX', 'BTC-USD'];
  await Promise.all([...symbols, 'aapl'].map(symbol => ann.put(`/watchlist/${symbol}`)));
  expect(accepted(await ann.get('/watchlist')).symbols.sort()).toEqual(symbols.sort());
  expect(
    accepted(await ann.delete('/watchlist/VOO'))
      .items.map(item => item.symbol)
      .sort(),
  ).toEqual(['AAPL', 'BHP.AX', 'BTC-USD']);
  expect((await ann.put('/watchlist/NOPE')).status).toBe(404);
});

describe('chart layouts', () => {
  const level = { id: 'a', tool: 'horizontal_line', points: [{ ts: 1_800_000_000_000, price: 300 }] };

  test('are saved for each user and symbol', async () => {
    accepted(await ann.put('/charts/AAPL', { indicators: ['rsi', 'SMA(50)'], drawings: [level] }));
    expect(accepted(await ann.get('/charts/AAPL'))).toMatchObject({
      indicators: ['RSI(14)', 'SMA(50)'],
      drawings: [level],
    });
    expect(accepted(await ann.get('/charts/MSFT')).drawings).toEqual([]);
    expect(accepted(await (await brolga.investor()).get('/charts/AAPL')).drawings).toEqual([]);
  });

  test.each([
    [{ indicators: ['SMA', 'EMA', 'RSI', 'MACD', 'ATR', 'OBV'] }, 'at most 5 active indicators'],
    [{ indicators: ['SMA', 'SMA(20)'] }, 'already on the chart'],
    [{ indicators: ['SMA(0)'] }, 'whole number from 2 to 400'],
    [{ drawings: [{ ...level, tool: 'trend_line' }] }, 'wrong number of points'],
    [{ drawings: [{ ...level, tool: 'lasso' }] }, 'drawings.0.tool'],
    [{ drawings: [level, level] }, 'its own id'],
  ])('refuse %j and keep what was saved', async (fields, message) => {
    const { status, body } = await ann.put('/charts/AAPL', { indicators: [], drawings: [], ...fields });
    expect([status, body.message]).toEqual([400, expect.stringContaining(message)]);
    expect(accepted(await ann.get('/charts/AAPL')).drawings).toEqual([level]);
  });

  test('follow a split and a change of symbol, as alerts and watchlists do', async () => {
    const bob = await brolga.investor();
    await brolga.pin('NVDA', '200');
    await bob.put('/watchlist/NVDA');
    await bob.put('/charts/NVDA', { indicators: [], drawings: [level] });
    await bob.post('/alerts', { symbol: 'NVDA', direction: 'below', level: '0.04' });
    await operate('split', { symbol: 'NVDA', from: 1, to: 4 });
    await operate('change-symbol', { symbol: 'NVDA', new_symbol: 'NVDX1' });
    expect(accepted(await bob.get('/charts/NVDX1')).drawings[0].points[0].price).toBe(75);
    expect(accepted(await bob.get('/watchlist')).symbols).toEqual(['NVDX1']);
    expect(accepted(await bob.get('/alerts')).items).toMatchObject([{ symbol: 'NVDX1', level: '0.01' }]);
  });
});

describe('alerts', () => {
  async function watcher(symbol, price, ...conditions) {
    await brolga.pin(symbol, price);
    const user = await brolga.investor();
    const alerts = [];
    for (const [direction, level] of conditions)
      alerts.push(accepted(await user.post('/alerts', { symbol, direction, level })));
    const list = async path => accepted(await user.get(path)).items.reverse();
    return {
      ...user,
      alerts,
      states: async () => (await list('/alerts')).map(({ state }) => state),
      notices: async () => (await list('/notifications')).filter(({ kind }) => kind === 'alert_fired'),
    };
  }

  test('fire once at or past their level, and again only when re-armed', async () => {
    const user = await watcher('AAPL', '99', ['above', '100'], ['above', '101.01'], ['below', '90']);
    const socket = await connectSocket(brolga.url, user.access_token);
    await brolga.pin('AAPL', { bid: '100.5', ask: '101.5', last: '101' });
    expect(await user.states()).toEqual(['fired', 'armed', 'armed']);
    await eventually(() => socket.heard('alert_fired').length > 0);
    expect(socket.heard('alert_fired')).toMatchObject([
      { id: user.alerts[0].id, state: 'fired', level: '100', fired_price: '101' },
    ]);
    socket.close();

    for (const last of ['95', '101', '90']) await brolga.pin('AAPL', last);
    expect((await user.notices()).map(({ title }) => title)).toEqual(['AAPL is at USD 101.00', 'AAPL is at USD 90.00']);

    expect(accepted(await user.post(`/alerts/${user.alerts[0].id}/rearm`))).toMatchObject({
      state: 'armed',
      fired_at: null,
    });
    accepted(await user.delete(`/alerts/${user.alerts[1].id}`));
    await brolga.pin('AAPL', '150');
    expect(await user.notices()).toHaveLength(3);
  });

  test('catch a spike between two reads, and tell the smallest steps apart', async () => {
    const user = await watcher(
      'SHIB-USD',
      '0.00001',
      ['above', '0.0000200001'],
      ['above', '0.0000200002'],
      ['below', '0.000005'],
    );
    const quote = await brolga.settle().then(() => brolga.ctx.prices.latest('SHIB-USD'));
    const spike = ['0.0000200001', '0.000005', '0.00001'].map(last => ({ ...quote, last }));
    brolga.ctx.bus.publish('quotes', spike);
    await brolga.settle();
    expect(await user.states()).toEqual(['fired', 'armed', 'fired']);
  });

  test('are rescaled by a split, which does not itself fire them', async () => {
    const user = await watcher('TSLA', '200', ['above', '250'], ['below', '150']);
    await brolga.settle();
    await operate('split', { symbol: 'TSLA', from: 1, to: 2 });
    for (const last of ['200', '100']) await brolga.pin('TSLA', last);
    expect(await user.states()).toEqual(['armed', 'armed']);
    await brolga.pin('TSLA', '125');
    expect(await user.states()).toEqual(['fired', 'armed']);
  });

  test('are not doubled by arming one again beside its twin', async () => {
    const user = await watcher('MSFT', '90', ['above', '100']);
    await brolga.pin('MSFT', '101');
    await brolga.pin('MSFT', '90');
    const setAgain = () => user.post('/alerts', { symbol: 'MSFT', direction: 'above', level: '100' });
    const rearm = () => user.post(`/alerts/${user.alerts[0].id}/rearm`);
    accepted(await setAgain());
    (await Promise.all([rearm(), setAgain(), rearm()])).forEach(reply => accepted(reply));
    expect(accepted(await user.get('/alerts')).items).toMatchObject([{ state: 'armed' }]);
    await brolga.pin('MSFT', '101');
    expect(await user.notices()).toHaveLength(2);
  });

  test('are private, checked, safe to retry and limited in number', async () => {
    const user = await watcher('VOO', '500', ['above', '1,000.50']);
    const [{ id, level }] = user.alerts;
    const ask = fields => user.post('/alerts', { symbol: 'VOO', direction: 'above', level, ...fields });
    expect(level).toBe('1000.5');
    expect((await ask({ level: 1000.5 })).body.id).toBe(id);
    expect((await ann.delete(`/alerts/${id}`)).status).toBe(404);
    expect((await ann.post(`/alerts/${id}/rearm`)).status).toBe(404);
    expect((await ask({ symbol: 'NOPE' })).status).toBe(404);
    for (const bad of ['0', '-5', 'soon', '1e3', '0.00000000001', '9'.repeat(20), null]) {
      expect((await ask({ level: bad })).body).toMatchObject({ code: 'invalid_request', field: 'level' });
    }

    const row = await brolga.ctx.db.models.Alert.findByPk(id, { raw: true });
    await brolga.ctx.db.insertRows('alerts', Array(MAX_ALERTS - 2).fill({ ...row, id: null }));
    const replies = await Promise.all(['2000', '2001', '2002'].map(other => ask({ level: other })));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test('stay armed across a restart, with no app open', async () => {
    const user = await watcher('ETH-USD', '3000', ['below', '2500']);
    await brolga.restart();
    await brolga.pin('ETH-USD', '2400');
    expect(await user.notices()).toMatchObject([{ link: '/instruments/ETH-USD' }]);
  });
});

test('after a clock jump, each skipped day closes at the price that held on it', async () => {
  await brolga.pin('MSFT', '410');
  await brolga.setClock('2027-03-05T01:00:00Z');
  await brolga.pin('MSFT', '420');
  await brolga.setClock('2027-03-06T01:00:00Z');
  const rows = await brolga.ctx.db.models.ClosingPrice.findAll({ where: { symbol: 'MSFT' }, order: ['date'] });
  expect(rows.map(({ date, price }) => `${date} ${price}`)).toEqual([
    '2027-03-03 410',
    '2027-03-04 410',
    '2027-03-05 420',
  ]);
});
