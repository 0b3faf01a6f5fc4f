import { addDays, endOfSydneyDay, MINUTE_MS, startOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { tidyQuote } from '#core/market/quotes';
import { lastCloseOf } from '#core/options/contracts';
import { openDays } from '../server/src/market/prices/takeClosingPrices.js';
import { RECORDING_MS } from '../server/src/trading/options/underlyingPrice.js';

/**
 * The server hears nothing while the sandbox is stopped or its clock jumps. This stores the ticks that its jobs will
 * look for: each day's last quotes and first exchange rate, and the close that decides an expired option.
 */
export async function storeMissedTicks({ db, clock, hooks, jobs, links, instruments, controls }, market) {
  const now = clock.now();
  const days = await openDays(db, now);
  const since = startOfSydneyDay(days[0] ?? sydneyDate(now));

  const held = (await hooks.heldSymbols(since)).flat().map(symbol => instruments.get(symbol));
  const quoted = held.filter(({ state, underlying }) => state !== 'delisted' || underlying);
  const symbols = new Set([FX_SYMBOL, ...quoted.flatMap(({ symbol, underlying }) => [symbol, underlying ?? symbol])]);

  function lastQuoteOf(symbol, date) {
    const ts = endOfSydneyDay(date) - 1;
    const last = market.priceAt(symbol, ts);
    return {
      symbol,
      date,
      source: links.feed.source,
      quote: tidyQuote({ symbol, bid: last, ask: last, last, ts }, now),
    };
  }
  function candleAt(symbol, span, ts, close = market.priceAt(symbol, ts)) {
    return { symbol, span, ts: new Date(ts), open: close, high: close, low: close, close, volume: 0 };
  }

  const candles = new Map(days.map(date => [date, candleAt(FX_SYMBOL, '1h', startOfSydneyDay(addDays(date, 1)))]));
  for (const contract of held.filter(({ underlying }) => underlying)) {
    const [symbol, at] = [contract.underlying, lastCloseOf(contract, controls.calendar())];
    if (at > now) continue;
    candles.set(`${symbol} ${at}`, candleAt(symbol, '1m', at - MINUTE_MS, market.priceAt(symbol, at)));
    // A jump to the very close also skips the server's short wait for the last ticks.
    if (clock.now() - at < RECORDING_MS) clock.set(at.getTime() + RECORDING_MS);
  }
  if (candles.size === 0) return;

  // What was heard before the gap must not be saved over these.
  await jobs.step('save_ticks');
  const quotes = days.flatMap(date => [...symbols].map(symbol => lastQuoteOf(symbol, date)));
  await db.insertRows('stored_quotes', quotes, 'ON CONFLICT (symbol, date) DO UPDATE SET quote = excluded.quote');
  await db.models.TickCandle.bulkCreate([...candles.values()], { updateOnDuplicate: ['close'] });
}

/** Charts get twenty simulated years at any interval, which are too many to store. Imported days still come first. */
export function addSimulatedCandles(prices, market) {
  const { candles: readStored } = prices;
  prices.candles = async (instrument, interval, range) => {
    const stored = await readStored(instrument, interval, range);
    const simulated = market
      .candles(instrument.symbol, interval, range)
      .map(each => ({ ...each, ts: new Date(each.ts) }));
    const weakestFirst = [...stored, ...simulated, ...stored.filter(candle => candle.is_published)];
    const byTime = new Map(weakestFirst.map(candle => [candle.ts.getTime(), candle]));
    return [...byTime.values()].sort((a, b) => a.ts - b.ts).slice(-range.limit);
  };
}
