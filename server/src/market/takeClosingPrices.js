import { addDays, endOfSydneyDay, startOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { valuingPrice } from '#core/market/quotes';
import { sourceOf } from './recordTicks.js';

const DAYS_AT_ONCE = 60;

async function openDays(db, now) {
  const today = sydneyDate(now);
  const { last } = await db.one('SELECT max(date)::text AS last FROM closed_days');
  const days = [];
  let date = last ? addDays(last, 1) : addDays(today, -1);
  for (; date < today && days.length < DAYS_AT_ONCE; date = addDays(date, 1)) days.push(date);
  return days;
}

/** Everything that can have been held at any time since `date` began. */
async function heldSince(db, date) {
  const rows = await db.query(
    'SELECT symbol FROM positions WHERE qty <> 0 UNION SELECT symbol FROM movements WHERE at >= $1',
    [startOfSydneyDay(date)],
  );
  return [FX_SYMBOL, ...rows.map(row => row.symbol)];
}

async function fromHistory({ links }, symbols, days) {
  const rows = [];
  for (const date of days) {
    const at = new Date(endOfSydneyDay(date) - 1);
    for (const symbol of symbols) {
      const price = await links.priceHistory.priceAt(symbol, at);
      if (price) rows.push({ symbol, date, price, source: sourceOf(links.feed, symbol), at });
    }
  }
  return rows;
}

async function fromTicks({ db }, symbols, days) {
  const rows = await db.models.StoredQuote.findAll({ where: { symbol: symbols, date: days }, raw: true });
  return rows.map(({ quote, ...row }) => ({ ...row, price: valuingPrice(quote), at: quote.ts }));
}

/**
 * Stores the closing prices of Sydney days that have ended, and gives the number of days. A day on which no quote was
 * heard gets no price, since a later one would be false evidence in a valuation.
 */
export async function takeClosingPrices(ctx, recorder, now) {
  const { db } = ctx;
  const days = await openDays(db, now);
  if (days.length === 0) return 0;
  await recorder.save();
  const symbols = await heldSince(db, days[0]);
  const prices = await (ctx.links.priceHistory ? fromHistory : fromTicks)(ctx, symbols, days);
  const closed = days.map(date => ({ date }));
  await db.transaction(async () => {
    await db.insertRows('closing_prices', prices, 'ON CONFLICT DO NOTHING');
    await db.insertRows('closed_days', closed, 'ON CONFLICT DO NOTHING');
  });
  await recorder.prune(endOfSydneyDay(days.at(-1)));
  return days.length;
}
