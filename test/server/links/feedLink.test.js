import tls from 'node:tls';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { parseOptionSymbol } from '#core/instruments/optionSymbol';
import { faultOf } from '#core/market/quotes';
import { createFeedConnection } from '../../../server/src/platform/links/feed/feedConnection.js';
import { LINK_SETTINGS } from '../../../server/src/platform/links/index.js';
import { createLog } from '../../../server/src/platform/runtime/log.js';
import { makeCertificate } from './certificate.js';
import { until } from './linkHarness.js';
import { listenForLines, startScriptedVenue } from './peer.js';

const CALL = parseOptionSymbol('AAPL270319C00200000');
const share = symbol => ({ symbol, market: 'US', class: 'share' });

function startFeed(venue, { url = `fix://${venue.address}`, setting = 'BROLGA_US_FEED_URL' } = {}) {
  const heard = { quotes: [], halts: [], instruments: [], alive: 0 };
  const feed = createFeedConnection({ log: createLog('silent') }, LINK_SETTINGS[setting].parse(url));
  feed.start({
    instrumentOf: symbol => ['AAPL', 'BTC-USD'].includes(symbol) && share(symbol),
    haltOf: () => heard.halts.at(-1)?.halted,
    onQuotes: quotes => heard.quotes.push(...quotes),
    onHalt: halt => heard.halts.push(halt),
    onInstruments: rows => heard.instruments.push(...rows),
    onAlive: () => (heard.alive += 1),
  });
  onTestFinished(() => Promise.all([venue.close(), feed.stop()]));
  return { feed, heard };
}

async function subscribedTo(...instruments) {
  const venue = await startScriptedVenue();
  const { feed, heard } = startFeed(venue);
  instruments.forEach(feed.subscribe);
  await venue.logOn();
  await until(feed.connection.isUp);
  async function quotesAfter(type, body) {
    venue.send(type, body);
    await venue.sync();
    return heard.quotes.splice(0);
  }
  return { venue, feed, heard, quotesAfter, requests: await venue.sync() };
}

describe('prices', () => {
  const SNAPSHOT =
    '262=1|55=AAPL|268=7|269=0|270=199.9|272=20270302|273=15:00:00|269=0|270=199.8|269=1|270=200.1|269=2|270=200|269=5|270=198|269=7|270=201|269=B|271=5000';

  test('a snapshot gives the best prices, and increments change only what they name', async () => {
    const { quotesAfter } = await subscribedTo(share('AAPL'), share('MSFT'));
    expect(await quotesAfter('W', SNAPSHOT)).toMatchObject([
      {
        symbol: 'AAPL',
        bid: '199.9',
        ask: '200.1',
        last: '200',
        prev_close: '198',
        volume: '5000',
        ts: new Date('2027-03-02T15:00:00Z'),
      },
    ]);
    const entries = [
      '269=1|55=AAPL|270=202.1',
      '269=2|270=202',
      '269=0|55=MSFT|270=400',
      '269=1|270=401',
      '269=0|55=OTHER|270=1',
    ];
    expect(await quotesAfter('X', `268=5|${entries.map(entry => `279=1|${entry}`).join('|')}`)).toMatchObject([
      { symbol: 'AAPL', bid: '199.9', ask: '202.1', last: '202', high: '202' },
      { symbol: 'MSFT', bid: '400', ask: '401' },
    ]);
  });

  test('crossed and one-sided quotes are passed on as faulty, and do not spoil the next', async () => {
    const { quotesAfter } = await subscribedTo(share('AAPL'));
    const [good] = await quotesAfter('W', SNAPSHOT);
    const faultAfter = async entry => faultOf((await quotesAfter('X', `262=1|268=1|${entry}`))[0], good);
    expect(await faultAfter('279=1|269=0|270=200.5')).toBe('crossed');
    expect(await faultAfter('279=2|269=0')).toBe('zero');
    expect(await quotesAfter('X', '262=1|268=1|279=0|269=0|270=200')).toMatchObject([{ bid: '200', ask: '200.1' }]);
  });

  test('updates count in the order that they were sent, whatever their stamps', async () => {
    const { quotesAfter } = await subscribedTo(share('AAPL'));
    await quotesAfter('W', SNAPSHOT);
    const [trade] = await quotesAfter('X', '262=1|268=1|279=0|269=2|270=200.1|272=20270302|273=15:00:01.000');
    const [ask] = await quotesAfter('X', '262=1|268=1|279=1|269=1|270=200.4|272=20270302|273=15:00:00.999');
    const [snapshot] = await quotesAfter('W', SNAPSHOT);
    expect([ask, snapshot]).toMatchObject([{ ask: '200.4', last: '200.1' }, { ask: '200.1' }]);
    expect([faultOf(ask, trade), faultOf(snapshot, ask)]).toEqual([null, null]);
  });

  test('a feed that comes back with older prices has them dropped', async () => {
    const { venue, feed, quotesAfter } = await subscribedTo(share('AAPL'));
    const [good] = await quotesAfter('W', SNAPSHOT);
    venue.line.socket.destroy();
    await venue.logOn();
    await until(feed.connection.isUp);
    const [late] = await quotesAfter('W', SNAPSHOT.replace('15:00:00', '14:59:59'));
    expect(faultOf(late, good)).toBe('out_of_order');
  });

  test('a flagged print adds to the volume, and sets neither the last price nor the high', async () => {
    const { quotesAfter } = await subscribedTo(share('AAPL'));
    const sides = '262=1|268=4|269=0|270=199|269=1|270=201|269=7|270=201';
    await quotesAfter('W', `${sides}|269=2|270=200|271=1`);
    const print = async (price, conditions) =>
      (await quotesAfter('X', `262=1|268=1|279=0|269=2|270=${price}|271=10|277=${conditions}`))[0];
    expect(await print(250, 'B')).toMatchObject({ last: '200', high: '201', volume: 11 });
    expect(await print(250, 'E M')).toMatchObject({ last: '200' });
    expect(await print(202, 'R')).toMatchObject({ last: '202', high: '202' });
    expect(await quotesAfter('W', `${sides}|269=2|270=150|277=B`)).toMatchObject([{ last: '202' }]);
  });

  test('an option carries its open interest', async () => {
    const { quotesAfter, requests } = await subscribedTo(CALL);
    expect(requests).toMatchObject([{ 35: 'V', 55: 'AAPL', 167: 'OPT', 541: '20270319', 201: '1', 202: '200' }]);
    expect(
      await quotesAfter(
        'W',
        '55=AAPL|167=OPT|200=202703|205=19|201=1|202=200.00|268=3|269=0|270=2|269=1|270=2.1|269=C|271=812',
      ),
    ).toMatchObject([{ symbol: CALL.symbol, open_interest: 812 }]);
  });

  test('after a reconnection it asks again for just what is still wanted', async () => {
    const { venue, feed } = await subscribedTo(share('AAPL'), share('MSFT'));
    feed.unsubscribe('AAPL');
    expect(await venue.sync()).toMatchObject(['e', 'V'].map(type => ({ 35: type, 263: '2', 55: 'AAPL' })));
    venue.line.socket.destroy();
    expect(await venue.logOn()).toMatchObject({ 34: '1', 141: 'Y' });
    await until(feed.connection.isUp);
    expect(await venue.sync()).toMatchObject(['e', 'V'].map(type => ({ 35: type, 263: '1', 55: 'MSFT' })));
  });

  test('halts and their ends are passed on', async () => {
    const { venue, heard } = await subscribedTo(share('AAPL'));
    for (const status of [17, 2, 5, 3]) venue.send('f', `55=AAPL|326=${status}`);
    await venue.sync();
    expect(heard.halts).toEqual([true, false].map(halted => ({ symbol: 'AAPL', halted })));
  });

  test('a quiet feed counts as alive only while it answers', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'performance'] });
    onTestFinished(() => vi.useRealTimers());
    const { venue, heard } = await subscribedTo();
    vi.advanceTimersByTime(3000);
    const before = heard.alive;
    vi.advanceTimersByTime(15_000);
    expect(heard.alive).toBe(before);
    await venue.answerTestRequest();
    await venue.sync();
    expect(heard.alive).toBe(before + 1);
  });
});

describe('instrument lists', () => {
  test('a chain is gathered from its fragments, without adjusted contracts', async () => {
    const { venue, feed } = await subscribedTo();
    const listed = feed.listOptions('AAPL');
    const { 320: id } = await venue.next();
    const contract = (right, strike, multiplier) =>
      `55=AAPL|167=OPT|541=20270319|201=${right}|202=${strike}|231=${multiplier}`;
    venue.send('y', `320=${id}|560=0|893=N|146=2|${contract(1, 200, 100)}|${contract(1, 205, 150)}`);
    venue.send('y', `320=${id}|560=0|893=Y|146=1|${contract(0, 202.5, 100)}`);
    expect(await listed).toEqual([CALL, parseOptionSymbol('AAPL270319P00202500')]);
  });

  test("coins take their steps and minimums from the standard's fields or Kraken's", async () => {
    const venue = await startScriptedVenue();
    const { heard } = startFeed(venue, { setting: 'BROLGA_CRYPTO_FEED_URL' });
    await venue.logOn();
    const coins = [
      '55=BTC/USD|107=XBT|562=0.00000001|5011=0.00005|5013=0.5|5022=0.1',
      '55=SOL/USD|561=0.001|562=0.01|969=0.010',
      '55=PEPE/USD|561=100|562=1|969=0.000000000001',
    ];
    venue.send('y', `320=${(await venue.next())[320]}|560=0|146=3|${coins.join('|')}`);
    await venue.sync();
    expect(heard.instruments).toEqual([
      { symbol: 'BTC-USD', price_step: '0.1', qty_step: '0.00000001', min_qty: '0.00005', min_amount: '0.5' },
      { symbol: 'SOL-USD', name: 'SOL', class: 'crypto', price_step: '0.01', qty_step: '0.001', min_qty: '0.01' },
      { symbol: 'PEPE-USD', name: 'PEPE', class: 'crypto', price_step: null, min_qty: '1' },
    ]);
  });

  test('new USD coins are added at logon', async () => {
    const venue = await startScriptedVenue();
    const { heard } = startFeed(venue, { setting: 'BROLGA_CRYPTO_FEED_URL' });
    await venue.logOn();
    venue.send('y', `320=${(await venue.next())[320]}|560=0|146=3|55=BTC/USD|55=ETH/EUR|55=SOL/USD|107=Solana`);
    await venue.sync();
    expect(heard.instruments).toEqual([{ symbol: 'SOL-USD', name: 'Solana', class: 'crypto' }]);
  });
});

test('TLS is verified: a logon goes only to a server whose certificate is trusted and names its address', async () => {
  async function connectTo(name, { isTrusted }) {
    const certificate = makeCertificate(name);
    const server = tls.createServer(certificate);
    const venue = await startScriptedVenue('4.4', await listenForLines(server, 'secureConnection'));
    const { feed } = startFeed(venue, {
      url: `fixs://${venue.address}${isTrusted ? `&ca_file=${certificate.file}` : ''}`,
    });
    return { venue, failure: () => until(() => feed.connection.condition().reason) };
  }
  expect(await (await connectTo('IP:127.0.0.1', { isTrusted: true })).venue.hearLogon()).toMatchObject({ 35: 'A' });
  expect(await (await connectTo('IP:127.0.0.1', { isTrusted: false })).failure()).toContain('SELF_SIGNED');
  expect(await (await connectTo('DNS:other.example', { isTrusted: true })).failure()).toContain('ALTNAME');
});
