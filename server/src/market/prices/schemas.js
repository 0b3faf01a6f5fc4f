import { givenInstant } from '#core/calendar/schemas';
import { INTERVALS } from '#core/market/candles';
import { decimal, symbol, timestamp, z } from '#platform/http';
import { factSourceSchema } from '#market/instruments';

const MAX_QUOTES = 200;
const MAX_CANDLES = 1000;

export const quoteSchema = z
  .object({
    symbol: z.string(),
    bid: z.string(),
    ask: z.string(),
    last: z.string(),
    volume: z.number(),
    ts: timestamp,
    prev_close: z.string().nullable(),
    open: z.string().nullable(),
    high: z.string().nullable(),
    low: z.string().nullable(),
    open_interest: z.coerce.number().nullish(),
  })
  .openapi('Quote');

export const quotesQuery = z.object({
  symbols: z
    .string()
    .transform(list => list.split(',').filter(entry => entry.trim()))
    .pipe(z.array(symbol).max(MAX_QUOTES))
    .openapi({ type: 'string', description: `Up to ${MAX_QUOTES} symbols, separated by commas` }),
});

export const candlesQuery = z.object({
  interval: z.enum(INTERVALS).default('1D'),
  before: givenInstant.optional(),
  cursor: givenInstant.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_CANDLES).default(300),
});

export const candleSchema = z
  .object({ ts: timestamp, open: decimal, high: decimal, low: decimal, close: decimal, volume: z.number() })
  .openapi('Candle');

export const keyStatsSchema = z
  .object({
    high_52w: decimal.nullable(),
    low_52w: decimal.nullable(),
    avg_volume_30d: z.number().nullable(),
    change_1m_pct: decimal.nullable(),
    change_1y_pct: decimal.nullable(),
    market_cap: decimal.nullable().describe("The company's market value, in the instrument's currency"),
    pe_ratio: decimal.nullable(),
    yield_pct: decimal.nullable(),
    franked_pct: decimal.nullable(),
    sources: z.record(z.string(), factSourceSchema).describe('Where each imported figure came from'),
  })
  .openapi('KeyStats');
