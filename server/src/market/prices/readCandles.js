import { candleTime, INTERVAL_MS, isIntraday } from '#core/market/candles';
import { max, min, PRICE_PLACES } from '#core/money';

const PERIODS = { '1D': 'day', '1W': 'week', '1M': 'month' };

const grouped = (bucket, parts) => `
  SELECT ${bucket} AS ts, (array_agg(open ORDER BY ts))[1] AS open, max(high) AS high, min(low) AS low,
    (array_agg(close ORDER BY ts DESC))[1] AS close, sum(volume) AS volume, bool_or(is_published) AS is_published
  FROM (${parts} ORDER BY ts DESC LIMIT $3) parts GROUP BY 1 ORDER BY 1 DESC LIMIT $4`;

const INTRADAY = grouped(
  `date_bin($5::interval, ts, timestamptz 'epoch')`,
  'SELECT *, false AS is_published FROM tick_candles WHERE symbol = $1 AND span = $6 AND ts < $2',
);

const rescaled = price => `trim_scale(round(coalesce(${price}, close) * scale, ${PRICE_PLACES})) AS ${price}`;

// A file that ends before a split has not been adjusted for it.
const PUBLISHED = `
  SELECT date::timestamp AT TIME ZONE 'UTC' AS ts, ${['open', 'high', 'low', 'close'].map(rescaled)},
    coalesce(volume, 0) / scale AS volume, true AS is_published
  FROM daily_prices, LATERAL (
    SELECT coalesce(exp(sum(ln((ratio ->> 'from')::numeric / (ratio ->> 'to')::numeric))), 1) AS scale
    FROM price_splits WHERE symbol = $1 AND date > as_of) splits
  WHERE symbol = $1`;

// Ticks are heard only while someone needs the symbol, so a published day replaces the one built from them.
const DAILY = grouped(
  `date_trunc($5, ts, 'UTC')`,
  `SELECT * FROM (
     SELECT DISTINCT ON (ts) * FROM (
       ${PUBLISHED}
       UNION ALL
       SELECT ts, open, high, low, close, volume, false FROM tick_candles WHERE symbol = $1 AND span = $6
     ) sources WHERE ts < $2 ORDER BY ts, is_published DESC
   ) days`,
);

function storedCandles(db, symbol, interval, { before, limit }) {
  const span = ['1D', '1h', '1m'].find(stored => INTERVAL_MS[stored] <= INTERVAL_MS[interval]);
  // One candle more than asked for is read, since the oldest may be cut short.
  const parts = (limit + 1) * Math.ceil(INTERVAL_MS[interval] / INTERVAL_MS[span]);
  const period = PERIODS[interval] ?? `${INTERVAL_MS[interval]} milliseconds`;
  return db.query(isIntraday(interval) ? INTRADAY : DAILY, [symbol, before ?? 'infinity', parts, limit, period, span]);
}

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
  const { symbol } = instrument;
  const stored = await storedCandles(ctx.db, symbol, interval, { before, limit });
  const byTime = new Map(stored.map(candle => [new Date(candle.ts).getTime(), candle]));
  if (!before) addLatestQuote(ctx, byTime, instrument, interval);
  return [...byTime]
    .sort(([a], [b]) => a - b)
    .slice(-limit)
    .map(([ts, candle]) => ({ ...candle, ts: new Date(ts), volume: Math.round(Number(candle.volume)) }));
}
