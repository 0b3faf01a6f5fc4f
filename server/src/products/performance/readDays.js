import { addDays, endOfSydneyDay, startOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { symbolAfter, symbolBefore } from '#core/instruments/renames';
import { currencyOfMarket, FX_SYMBOL, marketOf } from '#core/instruments/symbols';
import { isHeld } from '#core/performance/tally';
import { accountHistory, cashByDay, paymentsByDay, pricesByDay, tradesByDay } from './sql.js';

/** Where an account's books stand: its last ledger entry, its first day, and the splits and renames that bear on its prices. */
export async function readHistory({ db, clock }, account) {
  const history = await accountHistory(db, account.id);
  const beganAt = history.began_at ?? clock.now();
  return { ...history, account_id: account.id, began_at: beganAt, first_day: sydneyDate(beganAt) };
}

/** What was booked as of the days from `first` to `last`. Read it in a snapshot, or a fill could be seen without its cash. */
export async function readBooked({ db }, history, first, last) {
  const { account_id: accountId, began_at: beganAt, reset_id: resetId, renames } = history;
  const from = new Date(Math.max(startOfSydneyDay(first), beganAt));
  const span = { from, until: endOfSydneyDay(last), resetId, isFromReset: resetId > 0 && first === history.first_day };
  const payments = await paymentsByDay(db, accountId, span);
  const renamesSince = instant => renames.filter(({ at }) => instant && new Date(at) >= instant);
  return {
    trades: await tradesByDay(db, accountId, span),
    cash: await cashByDay(db, accountId, span),
    payments: payments.map(paid => ({ ...paid, symbol: symbolAfter(renamesSince(paid.applied_at), paid.symbol) })),
  };
}

function symbolsToPrice({ holdings }, { trades }) {
  const held = Object.keys(holdings).filter(symbol => isHeld(holdings[symbol]));
  return [...new Set([...held, ...trades.map(({ symbol }) => symbol)])];
}

const pricingOf = ({ instruments }, symbol, price) => ({
  price,
  multiplier: instruments.get(symbol)?.multiplier ?? 1,
  currency: currencyOfMarket(marketOf(symbol)),
});

/** The ended days from `first` to `last` that follow `tally`, as `addDay` takes them, at the year-end pack's prices. */
export async function readEndedDays(ctx, history, tally, first, last) {
  const booked = await ctx.db.snapshot(() => readBooked(ctx, history, first, last));
  const renamesAfter = date => history.renames.filter(({ at }) => sydneyDate(at) > date);
  const symbols = [FX_SYMBOL, ...symbolsToPrice(tally, booked), ...renamesAfter(first).map(({ symbol }) => symbol)];
  const prices = await pricesByDay(ctx.db, symbols, first, last);

  const days = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    const ofDay = rows => rows.filter(row => row.date === date);
    const [trades, cash, renames] = [ofDay(booked.trades), ofDay(booked.cash), renamesAfter(date)];
    const rate = prices.get(FX_SYMBOL)?.[date];
    const needsRate = !rate && trades.length + cash.length > 0;
    const nearestRate = needsRate ? await ctx.prices.fxRateAt(endOfSydneyDay(date) - 1) : rate;
    const pricing = current => {
      const symbol = symbolBefore(renames, current);
      return pricingOf(ctx, symbol, prices.get(symbol)?.[date]);
    };
    days.push({ date, rate, nearestRate, pricing, trades, cash, payments: ofDay(booked.payments) });
  }
  return days;
}

/** Today so far, at the prices of the account's own total. */
export async function priceToday(ctx, tally, booked, date) {
  const symbols = symbolsToPrice(tally, booked);
  const quotes = new Map([...(await ctx.prices.quotes(symbols)), ...(await ctx.prices.estimates.quotes(symbols))]);
  const rate = ctx.prices.fxRate();
  return {
    ...booked,
    date,
    rate,
    nearestRate: rate,
    pricing: symbol => pricingOf(ctx, symbol, quotes.get(symbol)?.last),
  };
}
