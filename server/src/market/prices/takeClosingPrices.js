import { Op } from 'sequelize';
import { addDays, endOfSydneyDay, startOfSydneyDay, sydneyDate, weekdayOf } from '#core/calendar/dates';
import { FX_SYMBOL, marketOf } from '#core/instruments/symbols';
import { valuingPrice } from '#core/market/quotes';
import { sourceOf } from './recordTicks.js';

const DAYS_AT_ONCE = 60;
const SUNDAY = 7;

/** The Sydney days that have ended and have no closing prices yet. */
export async function openDays(db, now) {
  const today = sydneyDate(now);
  const last = await db.models.ClosedDay.max('date');
  const days = [];
  let date = last ? addDays(last, 1) : addDays(today, -1);
  for (; date < today; date = addDays(date, 1)) days.push(date);
  return days;
}

/** Whether a symbol's price cannot move at any time of a Sydney day, which spans two dates in New York. */
function standsStill(calendar, symbol, date) {
  if (symbol === FX_SYMBOL) return weekdayOf(date) === SUNDAY;
  const market = marketOf(symbol);
  return (market === 'US' ? [addDays(date, -1), date] : [date]).every(day => !calendar.isTradingDay(market, day));
}

const priceOf = ({ quote, ...row }) => ({ ...row, price: valuingPrice(quote), at: quote.ts });

/** The symbols that are themselves halted: since when, and the last price heard of each before `date`. */
async function suspendedAmong({ db, instruments }, symbols, date) {
  const halts = await db.models.Halt.findAll({ order: ['at'], raw: true });
  const haltOf = symbol => halts.find(({ scope }) => [symbol, instruments.get(symbol)?.underlying].includes(scope));
  const halted = symbols.filter(haltOf);
  const where = { symbol: halted, date: { [Op.lt]: date } };
  const heard = await db.models.StoredQuote.findAll({ where, order: ['date'], raw: true });
  return {
    haltedAt: new Map(halted.map(symbol => [symbol, haltOf(symbol).at])),
    lastHeard: new Map(heard.map(row => [row.symbol, priceOf(row)])),
  };
}

/** A feed may log out while its market is closed and say nothing of a suspended symbol, so both keep their last price. */
async function fromTicks(ctx, symbols, days) {
  const { ClosingPrice, StoredQuote } = ctx.db.models;
  const heard = await StoredQuote.findAll({ where: { symbol: symbols, date: days }, raw: true });
  const { haltedAt, lastHeard } = await suspendedAmong(ctx, symbols, days[0]);
  let prices = await ClosingPrice.findAll({ where: { symbol: symbols, date: addDays(days[0], -1) }, raw: true });
  return days.flatMap(date => {
    const kept = [
      ...[...lastHeard.values()].filter(({ symbol }) => haltedAt.get(symbol) < endOfSydneyDay(date)),
      ...prices.filter(({ symbol }) => standsStill(ctx.controls.calendar(), symbol, date)),
    ];
    const fresh = heard.filter(row => row.date === date).map(priceOf);
    for (const row of fresh) lastHeard.set(row.symbol, row);
    prices = [...new Map([...kept, ...fresh].map(row => [row.symbol, { ...row, date }])).values()];
    return prices;
  });
}

/** No feed prices a delisted share or fund, so its last price stands for as long as it is held. */
const fromLastQuotes = ({ instruments, links, prices }, symbols, days) =>
  symbols.flatMap(symbol => {
    const instrument = instruments.get(symbol);
    const quote = prices.latest(symbol);
    if (!quote || instrument?.state !== 'delisted' || instrument.class === 'option') return [];
    return days
      .filter(date => sydneyDate(quote.ts) <= date)
      .map(date => priceOf({ symbol, date, quote, source: sourceOf(links.feed, symbol) }));
  });

/**
 * Stores the closing prices of Sydney days that have ended, and gives the number of days. A trading day on which no quote
 * was heard gets no price unless it was halted or delisted, since another day's would be false evidence in a valuation.
 */
export async function takeClosingPrices(ctx, recorder, now) {
  const { db } = ctx;
  const days = (await openDays(db, now)).slice(0, DAYS_AT_ONCE);
  if (days.length === 0) return 0;
  await recorder.save();
  const symbols = [FX_SYMBOL, ...(await ctx.hooks.heldSymbols(startOfSydneyDay(days[0]))).flat()];
  const prices = await ctx.prices.estimates.closingPrices(symbols, quoted => fromTicks(ctx, quoted, days));
  const closed = days.map(date => ({ date }));
  await db.transaction(async () => {
    await db.insertRows('closing_prices', [...fromLastQuotes(ctx, symbols, days), ...prices], 'ON CONFLICT DO NOTHING');
    await db.insertRows('closed_days', closed, 'ON CONFLICT DO NOTHING');
  });
  await recorder.prune(endOfSydneyDay(days.at(-1)));
  return days.length;
}
