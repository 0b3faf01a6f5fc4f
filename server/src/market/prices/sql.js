import { SYDNEY, sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL, marketOf } from '#core/instruments/symbols';
import { INTERVAL_MS, isIntraday } from '#core/market/candles';
import { PRICE_PLACES } from '#core/money';

const PRICES = ['open', 'high', 'low', 'close'];
const PERIODS = { '1W': 'week', '1M': 'month' };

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
  SELECT ts, ${PRICES.map(rescaled)}, coalesce(volume, 0) / scale AS volume, true AS is_published
  FROM (
    SELECT date::timestamp AT TIME ZONE 'UTC' AS ts, ${PRICES}, volume, as_of FROM daily_prices
    WHERE symbol = $1 AND date < $2::timestamptz AT TIME ZONE 'UTC' ORDER BY date DESC LIMIT $3
  ) latest, LATERAL (
    SELECT coalesce(exp(sum(ln((ratio ->> 'from')::numeric / (ratio ->> 'to')::numeric))), 1) AS scale
    FROM price_splits WHERE symbol = $1 AND date > as_of) splits`;

// Ticks are heard only while someone needs the symbol, so a published day replaces the one built from them.
const DAYS = `
  SELECT DISTINCT ON (ts) * FROM (
    ${PUBLISHED}
    UNION ALL (
      SELECT ts, ${PRICES}, volume, false FROM tick_candles
      WHERE symbol = $1 AND span = '1D' AND ts < $2 ORDER BY ts DESC LIMIT $3)
  ) sources ORDER BY ts DESC, is_published DESC`;

const LONGER = grouped(`date_trunc($5, ts, 'UTC')`, `SELECT * FROM (${DAYS}) days`);

export function storedCandles(db, symbol, interval, { before, limit }) {
  const range = [symbol, before ?? 'infinity'];
  if (interval === '1D') return db.query(`${DAYS} LIMIT $3`, [...range, limit]);
  const span = ['1D', '1h', '1m'].find(stored => INTERVAL_MS[stored] <= INTERVAL_MS[interval]);
  // One candle more than asked for is read, since the oldest may be cut short.
  const parts = (limit + 1) * Math.ceil(INTERVAL_MS[interval] / INTERVAL_MS[span]);
  return isIntraday(interval)
    ? db.query(INTRADAY, [...range, parts, limit, `${INTERVAL_MS[interval]} milliseconds`, span])
    : db.query(LONGER, [...range, parts, limit, PERIODS[interval]]);
}

const RESCALE = `
  UPDATE tick_candles SET volume = round(volume * $3 / $2),
    ${PRICES.map(price => `${price} = round(${price} * $2 / $3, ${PRICE_PLACES})`)}
  WHERE symbol = $1 AND ts < CASE span WHEN '1D' THEN $5::timestamptz ELSE $4::timestamptz END`;
export function rescaleCandles(db, { symbol, ratio, new_prices_from: until }, calendar) {
  const firstNewDay = until && new Date(calendar.sessionFor({ market: marketOf(symbol) }, until).date);
  return db.query(RESCALE, [symbol, ratio.from, ratio.to, until ?? 'infinity', firstNewDay ?? 'infinity']);
}

const COPY_CANDLES = `
  INSERT INTO tick_candles SELECT $2, span, ts, open, high, low, close, volume FROM tick_candles WHERE symbol = $1
  ON CONFLICT DO NOTHING`;
export const copyCandles = (db, symbol, newSymbol) => db.query(COPY_CANDLES, [symbol, newSymbol]);

const LONGEST_CLOSURE_DAYS = 4;

const lastHeard = (span, rank) => `(
  SELECT close, (ts AT TIME ZONE '${SYDNEY}')::date, ${rank} FROM tick_candles
  WHERE symbol = $1 AND span = '${span}' AND ts <= $2 ORDER BY ts DESC LIMIT 1)`;

const NEAREST_RATE = `
  SELECT rate FROM (
    ${lastHeard('1m', 1)} UNION ALL ${lastHeard('1h', 2)}
    UNION ALL SELECT price, date, 3 FROM closing_prices WHERE symbol = $1
    UNION ALL SELECT close, date, 4 FROM daily_prices WHERE symbol = $1
    UNION ALL SELECT $4::numeric, $5::date, 5
  ) known (rate, date, rank) WHERE rate IS NOT NULL
  ORDER BY $3::date - date NOT BETWEEN 0 AND ${LONGEST_CLOSURE_DAYS}, abs($3::date - date), rank LIMIT 1`;
export const nearestRate = async (db, instant, liveRate, now) =>
  (await db.one(NEAREST_RATE, [FX_SYMBOL, instant, sydneyDate(instant), liveRate, sydneyDate(now)]))?.rate ?? null;

export const lastQuotes = db =>
  db.query('SELECT DISTINCT ON (symbol) quote FROM stored_quotes ORDER BY symbol, date DESC');

const RENAME_QUOTES = `
  UPDATE stored_quotes SET symbol = $2::text, quote = quote || jsonb_build_object('symbol', $2::text) WHERE symbol = $1`;
export const renameQuotes = (db, symbol, newSymbol) => db.query(RENAME_QUOTES, [symbol, newSymbol]);

const DROP_SUPERSEDED = `
  DELETE FROM stored_quotes old WHERE date < $1
    AND EXISTS (SELECT FROM stored_quotes newer WHERE newer.symbol = old.symbol AND newer.date > old.date)`;
export const dropSupersededQuotes = (db, before) => db.query(DROP_SUPERSEDED, [before]);
