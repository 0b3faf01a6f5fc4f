import { LRUCache } from 'lru-cache';
import { parseOptionSymbol } from '#core/instruments/optionSymbol';
import { FX_SYMBOL, marketOf } from '#core/instruments/symbols';
import { dec, max, min, roundTo, PRICE_PLACES } from '#core/money';
import { STARTER_INSTRUMENTS } from '../starter/index.js';
import { candlesOf } from './prices/candles.js';
import { createPricePath, yearlyVolatility } from './prices/model.js';
import { chance, seedOf } from './prices/noise.js';
import { listContracts, optionValue } from './prices/options.js';
import { onStep } from './prices/ticks.js';
import { latestSession, progressOf } from './prices/tradingTime.js';

const STARTERS = new Map(STARTER_INSTRUMENTS.map(instrument => [instrument.symbol, instrument]));
// Currencies trade around the clock on weekdays, as US funds do.
const EXCHANGE_RATE = { symbol: FX_SYMBOL, market: 'US', class: 'etf' };
const HALF_SPREADS = { share: 0.0001, etf: 0.00005, crypto: 0.0001, option: 0.012 };
const DAILY_TURNOVER = { US: 2e9, ASX: 4e7, CRYPTO: 3e8 };
const HISTORIES_KEPT = 100;

/** The simulated market's quotes and history: the price model, overridden by whatever is pinned. */
export function createMarket({ clock, pins, findInstrument = () => undefined }) {
  const paths = new Map();
  // After a split or a change of symbol, prices follow the `origin` symbol's path at some `scale`.
  const lineages = new Map();
  const lineageOf = symbol => lineages.get(symbol) ?? { origin: symbol, scale: 1 };
  const histories = new LRUCache({ max: HISTORIES_KEPT });
  let importedCloses = new Map();

  function describe(symbol) {
    if (symbol === FX_SYMBOL) return EXCHANGE_RATE;
    const market = marketOf(symbol);
    const known = findInstrument(symbol) ?? STARTERS.get(symbol) ?? parseOptionSymbol(symbol);
    return known ?? { symbol, market, class: market === 'CRYPTO' ? 'crypto' : 'share' };
  }

  function modelOf(instrument) {
    if (instrument.class !== 'option') {
      const { origin, scale } = lineageOf(instrument.symbol);
      if (!paths.has(origin)) paths.set(origin, createPricePath(describe(origin), importedCloses.get(origin)));
      const path = paths.get(origin);
      return (ms, session) => scale * path(ms, session);
    }
    const underlying = seriesOf(instrument.underlying);
    const volatility = yearlyVolatility(underlying.instrument);
    return (at, session = latestSession(instrument, at)) => {
      const ms = Math.min(at, session.closesAt);
      return optionValue(instrument, {
        spot: Number(underlying.pinnedAt(at) ?? underlying.priceAt(ms)),
        volatility,
        ms,
      });
    };
  }

  function seriesOf(symbol) {
    const instrument = describe(symbol);
    const model = modelOf(instrument);
    const pinnedAt = pins.history(symbol);
    const seed = seedOf(symbol);

    function volumeAt(ms, session) {
      const usual =
        instrument.class === 'option'
          ? 3000 * chance(seed, 1) ** 3
          : (DAILY_TURNOVER[instrument.market] * (0.2 + chance(seed, 1))) / model(session.opensAt, session);
      const minutes = (session.closesAt - session.opensAt) / 60_000;
      const minute = progressOf(session, ms) * minutes;
      // Uneven from minute to minute and hour to hour, yet never falling.
      const bunching = 0.3 * Math.sin(minute * 1.7) + 3 * Math.sin(minute / 13) + 14 * Math.sin(minute / 67);
      return Math.floor((usual * (0.6 + chance(seed, session.opensAt / 60_000)) * (minute + bunching)) / minutes);
    }

    return {
      instrument,
      model,
      pinnedAt,
      volumeAt,
      priceAt: (ms, session) => Number(pinnedAt(ms) ?? model(ms, session)),
      lastAt: (ms, session) => pinnedAt(ms) ?? onStep(instrument, model(ms, session)),
    };
  }

  function touchOf({ instrument, model }, ms, session) {
    const price = model(ms, session);
    const spread = price * HALF_SPREADS[instrument.class];
    return {
      bid: onStep(instrument, price - spread, Math.floor),
      ask: onStep(instrument, price + spread, Math.ceil),
      last: onStep(instrument, price),
    };
  }

  const nowMs = () => clock.now().getTime();

  function quote(symbol) {
    const ms = nowMs();
    const series = seriesOf(symbol);
    const session = latestSession(series.instrument, ms);
    const { bid, ask, last } = pins.get(symbol) ?? touchOf(series, ms, session);
    const volume = symbol === FX_SYMBOL ? 0 : series.volumeAt(ms, session);
    return { symbol, bid, ask, last, volume, ts: new Date(ms).toISOString() };
  }

  function simulateCandles(symbol, interval, before, limit) {
    const series = seriesOf(symbol);
    const range = { now: nowMs(), before: before ? new Date(before).getTime() : undefined, limit };
    const write = price =>
      pins.get(symbol) ? roundTo(price, price < 1 ? PRICE_PLACES : 4).toFixed() : onStep(series.instrument, price);
    return candlesOf(series, interval, range).map(({ ts, open, high, low, close, volume }) => ({
      ts: new Date(ts).toISOString(),
      open: write(open),
      high: write(high),
      low: write(low),
      close: write(close),
      volume,
    }));
  }

  /** Only the newest candle can still change, so those before it are worked out once. */
  function candles(symbol, interval, { before, limit = 300 } = {}) {
    const [newest] = simulateCandles(symbol, interval, before, 1);
    if (!newest || limit === 1) return newest ? [newest] : [];
    const key = [symbol, interval, newest.ts, Boolean(pins.get(symbol))].join();
    if (!(histories.get(key)?.limit >= limit))
      histories.set(key, { limit, older: simulateCandles(symbol, interval, newest.ts, limit - 1) });
    return [...histories.get(key).older, newest].slice(-limit);
  }

  return {
    describe,
    quote,
    candles,
    priceAt: (symbol, instant) => seriesOf(symbol).lastAt(new Date(instant).getTime()),
    /** The session under way, or else the last one, with `isOpen`. */
    sessionOf(symbol) {
      const session = latestSession(describe(symbol), nowMs());
      return { ...session, isOpen: nowMs() < session.closesAt };
    },

    /** A quote with the day's figures. */
    snapshot(symbol) {
      const current = quote(symbol);
      const { instrument, lastAt } = seriesOf(symbol);
      const previous = latestSession(instrument, latestSession(instrument, nowMs()).opensAt - 1);
      const [{ open, high, low }] = candles(symbol, '1D', { limit: 1 });
      return {
        ...current,
        prev_close: lastAt(previous.closesAt, previous),
        open,
        high: max(high, current.last).toFixed(),
        low: min(low, current.last).toFixed(),
        ...(instrument.class === 'option' && { open_interest: Math.ceil(25_000 * chance(seedOf(symbol), 1) ** 3) }),
      };
    },

    listOptions(underlying) {
      const listed = listContracts(underlying, dec(quote(underlying).last).toNumber(), nowMs());
      const pinned = pins.all().map(({ symbol }) => parseOptionSymbol(symbol));
      // A preferred share's symbol cannot be spelled in an option's.
      const contracts = [
        ...listed.filter(({ symbol }) => parseOptionSymbol(symbol)),
        ...pinned.filter(contract => contract?.underlying === underlying),
      ];
      return [...new Map(contracts.map(contract => [contract.symbol, contract])).values()];
    },

    applyAction({ symbol, new_symbol, ratio }) {
      const { origin, scale } = lineageOf(symbol);
      lineages.set(new_symbol ?? symbol, { origin, scale: ratio ? (scale * ratio.from) / ratio.to : scale });
      histories.clear();
    },

    /** `closes` maps symbols to their imported daily closes, oldest first. */
    joinHistory(closes) {
      importedCloses = closes;
      paths.clear();
      histories.clear();
    },
  };
}
