import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '#core/calendar/dates';
import { readCandles } from '../../../server/src/market/prices/readCandles.js';
import { MAX_BACKLOG_BYTES, MAX_SYMBOLS } from '../../../server/src/market/sockets/limits.js';
import { openFeedServer } from '../../support/feedServer.js';
import { eventually } from '../../support/processes.js';
import { connectLightClient, connectSocket } from '../../support/sockets.js';

const MANY = Array.from({ length: MAX_SYMBOLS + 1 }, (unused, index) => `S${index}`);
const SHARES = ['AAPL', 'MSFT', 'NVDA', 'TSLA', 'HELD', 'BRIEF', 'HALTED', ...MANY];

let server;
beforeAll(async () => {
  server = await openFeedServer(SHARES.map(symbol => ({ symbol, class: 'share' })));
  const { account } = await server.investor();
  await server.ctx.db.models.Position.create({ account_id: account.id, symbol: 'HELD', qty: '5' });
});
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

async function runJobs() {
  for (const job of ['review_subscriptions', 'closing_prices', 'save_ticks']) await server.ctx.jobs.step(job);
}

function passRealTime(ms) {
  const now = performance.now() + ms;
  vi.spyOn(performance, 'now').mockReturnValue(now);
}

test('crossed, zero, out-of-order and malformed quotes are dropped and counted', async () => {
  server.quote('AAPL', '200');
  await server.ctx.prices.quote('AAPL');
  server.tick('AAPL', '201', { bid: '202' });
  server.tick('AAPL', '201', { bid: '0' });
  server.tick('AAPL', '201', { last: '-1' });
  server.tick('AAPL', '201', { ts: new Date(server.clock.now() - 1) });
  server.tick('AAPL', '1e3');
  expect(server.ctx.prices.droppedQuotes()).toEqual({ crossed: 1, zero: 2, out_of_order: 1, malformed: 1 });
  expect(server.ctx.prices.latest('AAPL').last).toBe('200');

  server.tick('AAPL', '202', { ts: '2099-01-01T00:00:00Z' });
  server.tick('AAPL', '203', { bid: '202', ask: '205', last: undefined });
  expect(server.ctx.prices.latest('AAPL').last).toBe('203.5');
});

test('a quote that nobody had asked for is waited for', async () => {
  const asked = server.ctx.prices.quote('MSFT');
  await sleep(20);
  server.tick('MSFT', '410.5');
  expect((await asked).last).toBe('410.5');
  expect(await server.ctx.prices.quote('UNLISTED')).toBeNull();
});

test('candles are built from ticks and joined to imported history', async () => {
  const day = (date, close) => ({
    symbol: 'NVDA',
    date,
    open: '90',
    high: '99',
    low: '80',
    close,
    volume: 7,
    source: 'file',
  });
  await server.ctx.db.insertRows('daily_prices', [day('2027-02-26', '91'), day('2027-03-01', '95')]);
  server.ctx.prices.want(['NVDA']);
  for (const [index, last] of ['100', '104', '98', '101', '102'].entries()) {
    server.tick('NVDA', last, { volume: 1000 + index * 10 });
    server.clock.advance(20_000);
    // The first minute is saved in two parts.
    if (index === 1) await runJobs();
  }
  await runJobs();

  async function read(interval, range) {
    const candles = await readCandles(server.ctx, server.ctx.instruments.get('NVDA'), interval, {
      limit: 10,
      ...range,
    });
    return candles.map(({ ts, open, high, low, close, volume }) =>
      [ts.toISOString().slice(5, 16), ...[open, high, low, close, volume].map(Number)].join(' '),
    );
  }
  expect(await read('1m')).toEqual(['03-02T15:00 100 104 98 98 20', '03-02T15:01 101 102 101 102 20']);
  expect(await read('15m')).toEqual(['03-02T15:00 100 104 98 102 40']);
  expect(await read('4h')).toEqual(['03-02T12:00 100 104 98 102 40']);
  expect(await read('1D', { limit: 2 })).toEqual(['03-01T00:00 90 99 80 95 7', '03-02T00:00 100 104 98 102 40']);
  expect(await read('1D', { before: new Date('2027-03-01') })).toEqual(['02-26T00:00 90 99 80 91 7']);
  expect(await read('1W')).toEqual(['02-22T00:00 90 99 80 91 7', '03-01T00:00 90 104 80 102 47']);
  expect(await read('1M')).toEqual(['02-01T00:00 90 99 80 91 7', '03-01T00:00 90 104 80 102 47']);

  await server.ctx.hooks.onCorporateAction({
    kind: 'split',
    symbol: 'NVDA',
    date: '2027-03-02',
    repriced_at: null,
    ratio: { from: 1, to: 2 },
  });
  expect((await read('1m'))[0]).toBe('03-02T15:00 50 52 49 49 40');
});

test("the feed's halts hold across a restart until it lifts them", async () => {
  const haltOf = () => server.ctx.controls.haltOf(server.ctx.instruments.get('HALTED'));
  await server.feed.onHalt({ symbol: 'HALTED', halted: true });
  await server.restart();
  expect(haltOf()).toMatchObject({ source: 'feed' });
  expect(server.ctx.prices.subscribedSymbols()).toContain('HALTED');
  await server.feed.onHalt({ symbol: 'HALTED', halted: false });
  expect(haltOf()).toBeFalsy();
});

test('only what is still needed stays subscribed, and a silent feed gives the last known quote', async () => {
  const { prices } = server.ctx;
  server.quote('BRIEF', '3');
  await prices.quote('BRIEF');
  expect(prices.subscribedSymbols()).toContain('BRIEF');

  passRealTime(3 * MINUTE_MS);
  expect(prices.isFeedSilent('US')).toBe(true);
  await runJobs();
  expect(prices.subscribedSymbols().sort()).toEqual(['AUDUSD', 'HELD']);
  expect(prices.isLive('BRIEF')).toBe(false);

  vi.restoreAllMocks();
  await server.restart();
  expect(server.ctx.prices.latest('BRIEF').last).toBe('3');
  expect(server.ctx.prices.fxRate()).toBe('0.65');
});

test("a day's closing price is its own last tick, and a day that was missed has none", async () => {
  server.tick('HELD', '10');
  server.clock.advance(HOUR_MS);
  server.tick('HELD', '11');
  const heardAt = server.clock.now();
  await runJobs();
  server.clock.advance(3 * DAY_MS);
  server.tick('HELD', '50');
  await runJobs();

  const { ClosingPrice } = server.ctx.db.models;
  const closes = () => ClosingPrice.findAll({ order: ['date', 'symbol'], raw: true });
  expect(await closes()).toMatchObject([
    { symbol: 'AUDUSD', date: '2027-03-03', price: '0.65' },
    { symbol: 'HELD', date: '2027-03-03', price: '11', source: 'script', at: heardAt },
  ]);
  await expect(ClosingPrice.update({ price: '1' }, { where: {} })).rejects.toThrow('append-only');

  // Nothing trades on Sunday the 7th, so Saturday's price stands although nothing is heard that day.
  server.clock.advance(2 * DAY_MS);
  await runJobs();
  const held = (await closes()).filter(({ symbol }) => symbol === 'HELD');
  expect(held.map(({ date, price }) => `${date} ${price}`)).toEqual([
    '2027-03-03 11',
    '2027-03-06 50',
    '2027-03-07 50',
  ]);
});

test('after a silence, a price is live again only once the feed has sent it afresh', () => {
  passRealTime(11_000);
  server.feed.onAlive(['US']);
  expect(server.ctx.prices.isLive('HELD')).toBe(false);
  server.tick('HELD', '51');
  expect(server.ctx.prices.isLive('HELD')).toBe(true);
});

test('a suspended holding keeps its last price, however its feed shows the suspension', async () => {
  const { db, prices, instruments } = server.ctx;
  const symbols = ['EMPTY', 'MUTE', 'STUBS'];
  const { account } = await server.investor();
  await instruments.upsert(symbols.map(symbol => ({ symbol, name: symbol, class: 'share' })));
  await db.models.Position.bulkCreate(symbols.map(symbol => ({ account_id: account.id, symbol, qty: '1' })));
  prices.want(symbols);
  for (const symbol of symbols) server.tick(symbol, '7');
  const tradedAt = server.clock.now();
  for (const symbol of ['MUTE', 'STUBS']) await server.feed.onHalt({ symbol, halted: true });
  await server.restart();

  server.tick('EMPTY', '7', { bid: '0', ask: '0', ts: tradedAt });
  server.tick('STUBS', undefined, { bid: '0.01', ask: '999' });
  for (let day = 0; day < 3; day += 1) {
    server.clock.advance(DAY_MS);
    await runJobs();
  }
  const where = { symbol: symbols, date: '2027-03-10' };
  expect(await server.ctx.db.models.ClosingPrice.findAll({ where, order: ['symbol'], raw: true })).toMatchObject(
    symbols.map(symbol => ({ symbol, price: '7', at: tradedAt })),
  );
  expect(server.ctx.prices.isLive('EMPTY')).toBe(false);
});

describe('the quote stream', () => {
  let door;
  const opened = [];
  beforeAll(async () => (door = await server.listen()));
  afterEach(() => opened.splice(0).forEach(socket => socket.close()));

  async function connect(options) {
    opened.push(await connectSocket(door.url, door.token, options));
    return opened.at(-1);
  }
  const pricesAt = socket => socket.heard('quote').map(quote => quote.last);

  test.each([
    ['WebSocket', { transports: ['websocket'] }],
    ['polling', { transports: ['polling'] }],
    ["Socket.IO's defaults", {}],
  ])('gives a snapshot, then one quote an event until unsubscribed, over %s', async (name, options) => {
    server.ctx.prices.want(['TSLA']);
    server.tick('TSLA', '300');
    const socket = await connect(options);
    expect(await socket.emitWithAck('subscribe', ['tsla', 'AAPL', 'NOPE'])).toEqual({
      subscribed: 2,
      unknown: ['NOPE'],
    });
    server.tick('TSLA', '301', { volume: 12 });
    await eventually(() => pricesAt(socket).includes('301'));
    expect(socket.heard('quote').filter(quote => quote.symbol === 'TSLA')).toMatchObject([
      { last: '300' },
      { bid: '301', ask: '301', last: '301', volume: 12, ts: server.clock.now().toISOString() },
    ]);

    await socket.emitWithAck('unsubscribe', ['TSLA']);
    server.tick('TSLA', '302');
    server.tick('AAPL', `${name.length}`);
    await eventually(() => pricesAt(socket).includes(`${name.length}`));
    expect(pricesAt(socket)).not.toContain('302');
  });

  test("repeats a quiet symbol's quote while the feed is alive, and not once it is silent", async () => {
    const socket = await connect();
    await socket.emitWithAck('subscribe', ['TSLA']);
    passRealTime(5000);
    await eventually(() => pricesAt(socket).length === 2);

    server.ctx.links.feed.stop();
    passRealTime(11_000);
    const late = await connect();
    await sleep(550);
    expect(pricesAt(socket)).toEqual(['302', '302']);
    expect(late.heard('heartbeat')[0]).toEqual({ silent_markets: ['ASX', 'US', 'CRYPTO'] });
    vi.restoreAllMocks();
    server.ctx.links.feed.start(server.feed);
  });

  test('needs a good token and a private transport, and ends when the token does', async () => {
    for (const token of [undefined, 'forged']) {
      await expect(connectSocket(door.url, token)).rejects.toMatchObject({ data: { code: 'unauthorized' } });
    }
    vi.spyOn(server.ctx.http.edge, 'isPrivate').mockReturnValueOnce(false);
    await expect(connect()).rejects.toThrow('websocket error');

    const caller = await server.ctx.auth.identify(door.token);
    vi.spyOn(server.ctx.auth, 'identify').mockResolvedValue({ ...caller, expiresAt: new Date(Date.now() + 200) });
    expect(await (await connect()).ended).toBe('io server disconnect');
  });

  test('refuses what is malformed, too many, too large or too fast', async () => {
    const socket = await connect();
    expect(await socket.emitWithAck('subscribe', 'AAPL')).toMatchObject({ code: 'invalid_request' });
    expect(await socket.emitWithAck('subscribe', MANY)).toMatchObject({ code: 'limit_reached' });
    socket.emit('subscribe', ['A'.repeat(40_000)]);
    expect(await socket.ended).toBe('transport close');

    const hasty = await connect();
    for (let count = 0; count <= 600; count += 1) hasty.emit('unsubscribe', []);
    await hasty.ended;
    expect(hasty.heard('refusal')).toMatchObject([{ code: 'rate_limited' }]);
  });

  test('queues nothing for a client that has stopped reading, and gives it the latest price when it resumes', async () => {
    const symbols = MANY.slice(0, 200);
    const serverEnd = new Promise(resolve => door.listener.once('connection', resolve));
    let heard;
    const wire = await connectLightClient({ ...door, symbols, onQuoteText: text => (heard = text) });
    const connection = await serverEnd;
    const tickAll = last => symbols.forEach(symbol => server.tick(symbol, last, { padding: 'x'.repeat(20_000) }));

    wire.pause();
    await eventually(() => tickAll('1') ?? connection.writableLength > 0);
    const backlog = connection.writableLength;
    for (const last of ['2', '3', '4']) await sleep(270, tickAll(last));
    expect(connection.writableLength).toBeLessThan(backlog + 1000);

    wire.resume();
    await eventually(() => JSON.parse(heard)[1].last === '4');

    wire.pause();
    const event = { user_id: door.user.id, event: 'notification', payload: 'x'.repeat(MAX_BACKLOG_BYTES / 100) };
    for (let sent = 0; sent < 1000 && !connection.destroyed; sent += 1)
      await sleep(0, server.ctx.bus.publish('user_event', event));
    expect(connection.destroyed).toBe(true);
    wire.destroy();
  });
});
