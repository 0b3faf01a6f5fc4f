import { Op } from 'sequelize';
import { addDays, DAY_MS, sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { candleTime } from '#core/market/candles';
import { tradedSince, valuingPrice } from '#core/market/quotes';
import { dropSupersededQuotes } from './sql.js';

const KEPT_DAYS = { '1m': 30, '1h': 730 };
const UNHELD_QUOTE_DAYS = 90;
const SPANS = ['1m', '1h', '1D'];
const RATE_SPANS = ['1m', '1h'];

const REPLACE_QUOTE = 'ON CONFLICT (symbol, date) DO UPDATE SET quote = excluded.quote, source = excluded.source';
const EXTEND_CANDLE = `ON CONFLICT (symbol, span, ts) DO UPDATE SET
  high = greatest(tick_candles.high, excluded.high), low = least(tick_candles.low, excluded.low),
  close = excluded.close, volume = tick_candles.volume + excluded.volume`;

/** A feed made of several vendors names the one behind each symbol. */
export const sourceOf = (feed, symbol) => feed.sourceOf?.(symbol) ?? feed.source;

/** Gathers ticks into candles and each day's last quote, and saves them a batch at a time. */
export function createRecorder(ctx) {
  const { db } = ctx;
  const { StoredQuote, TickCandle } = db.models;
  let quotes = new Map();
  let candles = new Map();
  let saving = Promise.resolve();

  function keep(quote, now) {
    const date = sydneyDate(now);
    quotes.set(`${quote.symbol} ${date}`, {
      symbol: quote.symbol,
      date,
      quote,
      source: sourceOf(ctx.links.feed, quote.symbol),
    });
  }

  function extend(part) {
    const key = `${part.symbol} ${part.span} ${part.ts}`;
    const candle = candles.get(key);
    if (!candle) return void candles.set(key, part);
    if (Number(part.high) > Number(candle.high)) candle.high = part.high;
    if (Number(part.low) < Number(candle.low)) candle.low = part.low;
    candle.close = part.close;
    candle.volume += part.volume;
  }

  function record(quote, previous, now) {
    keep(quote, now);
    const { symbol } = quote;
    const instrument = ctx.instruments.get(symbol);
    const at = new Date(quote.ts);
    const isRate = symbol === FX_SYMBOL;
    if (!isRate && !(instrument && ctx.controls.calendar().sessionFor(instrument, at).isOpen)) return;
    const price = valuingPrice(quote);
    const tick = { symbol, open: price, high: price, low: price, close: price, volume: tradedSince(previous, quote) };
    for (const span of isRate ? RATE_SPANS : SPANS) {
      extend({ ...tick, span, ts: candleTime(at.getTime(), span, instrument?.market) });
    }
  }

  async function write() {
    const batch = { quotes, candles: [...candles.values()] };
    if (batch.quotes.size === 0) return;
    quotes = new Map();
    candles = new Map();
    try {
      await db.transaction(async () => {
        await db.insertRows('stored_quotes', [...batch.quotes.values()], REPLACE_QUOTE);
        const rows = batch.candles.map(candle => ({ ...candle, ts: new Date(candle.ts) }));
        await db.insertRows('tick_candles', rows, EXTEND_CANDLE);
      });
    } catch (error) {
      // The batch goes back in front of what has arrived since, for the next try.
      const newer = [...candles.values()];
      quotes = new Map([...batch.quotes, ...quotes]);
      candles = new Map();
      [...batch.candles, ...newer].forEach(extend);
      throw error;
    }
  }

  async function prune(now) {
    for (const [span, days] of Object.entries(KEPT_DAYS)) {
      await TickCandle.destroy({ where: { span, ts: { [Op.lt]: new Date(now - days * DAY_MS) } } });
    }
    await dropSupersededQuotes(db, addDays(sydneyDate(now), -1));
    // Otherwise every expired option's last quote would be loaded at each start.
    const date = { [Op.lt]: addDays(sydneyDate(now), -UNHELD_QUOTE_DAYS) };
    await StoredQuote.destroy({ where: { date, symbol: { [Op.notIn]: (await ctx.hooks.heldSymbols()).flat() } } });
  }

  /** The latest minute up to `instant` that has not been saved yet. */
  const unsavedMinute = (symbol, instant) =>
    [...candles.values()].findLast(part => part.symbol === symbol && part.span === '1m' && part.ts <= instant);

  return { record, keep, prune, unsavedMinute, save: () => (saving = saving.then(write, write)) };
}
