import { candleTime } from '#core/market/candles';
import { max, min } from '#core/money';
import { storedCandles } from './sql.js';

/** Brings the newest candle up to the latest quote, which may not have been saved yet. */
function addLatestQuote(ctx, byTime, instrument, interval) {
  if (!ctx.prices.isLive(instrument.symbol)) return;
  const { last, ts: quotedAt } = ctx.prices.latest(instrument.symbol);
  if (!ctx.controls.calendar().sessionFor(instrument, new Date(quotedAt)).isOpen) return;
  const ts = candleTime(Date.parse(quotedAt), interval, instrument.market);
  const { open = last, high = last, low = last, volume = 0 } = byTime.get(ts) ?? {};
  byTime.set(ts, { open, high: max(high, last), low: min(low, last), close: last, volume });
}

/** Up to `limit` candles before `before`, oldest first: published history, or else Brolga's own ticks. */
export async function readCandles(ctx, instrument, interval, { before, limit }) {
  const stored = await storedCandles(ctx.db, instrument.symbol, interval, { before, limit });
  const byTime = new Map(stored.map(candle => [new Date(candle.ts).getTime(), candle]));
  if (!before) addLatestQuote(ctx, byTime, instrument, interval);
  return [...byTime]
    .sort(([a], [b]) => a - b)
    .slice(-limit)
    .map(([ts, candle]) => ({ ...candle, ts: new Date(ts), volume: Math.round(Number(candle.volume)) }));
}
