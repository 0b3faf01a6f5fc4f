import { expect, test } from 'vitest';
import { candleTime, INTERVALS } from '#core/market/candles';
import { faultOf } from '#core/market/quotes';
import { tickDown } from '#core/orders/prices';
import { STARTER_INSTRUMENTS } from '../starter/index.js';
import { createMarket } from './market.js';

const NO_PINS = { get() {}, all: () => [], history: () => () => undefined };
const marketAt = time => createMarket({ clock: { now: () => new Date(time) }, pins: NO_PINS });
const lastAt = (symbol, time) => marketAt(time).quote(symbol).last;

test('prices move only while their own market is open', () => {
  const moves = (symbol, day) => lastAt(symbol, `${day}T01:00Z`) !== lastAt(symbol, `${day}T04:00Z`);
  const symbols = ['MSFT', 'VOO', 'CBA.AX', 'BTC-USD'];
  expect(symbols.filter(symbol => moves(symbol, '2027-03-03'))).toEqual(['VOO', 'CBA.AX', 'BTC-USD']);
  expect(symbols.filter(symbol => moves(symbol, '2027-03-07'))).toEqual(['BTC-USD']);
});

test('any symbol has a usable quote on valid ticks, years from now too', () => {
  for (const time of ['2027-03-02T15:00Z', '2035-06-01T01:00Z']) {
    const market = marketAt(time);
    const contracts = market.listOptions('AAPL').filter((_, place) => place % 7 === 0);
    for (const instrument of [
      ...STARTER_INSTRUMENTS,
      ...contracts,
      market.describe('ZZZZ'),
      market.describe('ZZZ.AX'),
    ]) {
      const quote = market.quote(instrument.symbol);
      expect(faultOf(quote), instrument.symbol).toBeNull();
      for (const price of [quote.bid, quote.ask]) expect(tickDown(instrument, price).toFixed()).toBe(price);
    }
  }
});

test.each(INTERVALS)('%s candles end at the live price, and page back without a gap or overlap', interval => {
  const now = Date.parse('2027-03-03T01:07:30Z');
  const market = marketAt(now);
  const candles = market.candles('BHP.AX', interval, { limit: 12 });
  expect(candles.at(-1)).toMatchObject({
    ts: new Date(candleTime(now, interval, 'ASX')).toISOString(),
    close: market.quote('BHP.AX').last,
  });
  expect(market.candles('BHP.AX', interval, { limit: 6, before: candles[6].ts })).toEqual(candles.slice(0, 6));
  expect(candles.filter(({ high, low, volume }) => Number(high) < Number(low) || volume < 0)).toEqual([]);
});

test('the simulated past passes through imported closes, and carries on from the last without a jump', () => {
  const market = marketAt('2027-03-02T15:00Z');
  const today = market.quote('AAPL').last;
  const closes = [
    { date: '2024-05-01', close: '169.3' },
    { date: '2024-05-02', close: '173.03' },
  ];
  market.joinHistory(new Map([['AAPL', closes]]));
  expect(closes.map(({ date }) => market.priceAt('AAPL', `${date}T21:00Z`))).toEqual(['169.3', '173.03']);
  expect(market.priceAt('AAPL', '2024-05-03T21:00Z') / 173.03).toBeCloseTo(1, 1);
  expect(market.quote('AAPL').last).toBe(today);
});

test('a market that has shown its candles gives the same as a new one, later, after a split and after an import', () => {
  let now = '2027-03-02T15:00Z';
  const running = createMarket({ clock: { now: () => new Date(now) }, pins: NO_PINS });
  const changes = [];
  for (const change of [
    () => {},
    () => (now = '2027-03-02T18:00Z'),
    () => (now = '2027-03-04T18:00Z'),
    market => market.applyAction({ symbol: 'AAPL', ratio: { from: 1, to: 4 } }),
    market => market.joinHistory(new Map([['AAPL', [{ date: '2027-03-01', close: '99' }]]])),
  ]) {
    change(running);
    changes.push(change);
    for (const limit of [5, 9, 3]) {
      const fresh = marketAt(now);
      for (const each of changes) each(fresh);
      expect(running.candles('AAPL', '1D', { limit })).toEqual(fresh.candles('AAPL', '1D', { limit }));
    }
  }
});
