import { MINUTE_MS } from '../calendar/dates.js';
import { candleTime } from '../market/candles.js';
import { tradedSince } from '../market/quotes.js';

/** Candles with a quote worked into the newest, or into a new one. They are returned as given if it changes nothing. */
export function withQuote(candles, quote, previous, { interval, market }) {
  const at = Date.parse(quote.ts);
  const ts = candleTime(at, interval, market);
  const price = Number(quote.last);
  // After a break in the stream, the history that is fetched again already counts what traded meanwhile.
  const volume = at - Date.parse(previous?.ts) < MINUTE_MS ? tradedSince(previous, quote) : 0;
  const newest = candles.at(-1);

  if (!newest || ts > newest.ts)
    return [...candles, { ts, open: price, high: price, low: price, close: price, volume }];
  if (ts < newest.ts || (price === newest.close && volume === 0)) return candles;
  const extremes = { high: Math.max(newest.high, price), low: Math.min(newest.low, price) };
  return [...candles.slice(0, -1), { ...newest, ...extremes, close: price, volume: newest.volume + volume }];
}
