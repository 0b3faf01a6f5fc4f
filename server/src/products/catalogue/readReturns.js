import { addDays, sydneyDate } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { totalReturn } from '#core/performance/totalReturn';

const YEAR_DAYS = 365.25;
const MOST_TRADING_DAYS = 263;
// The rate is not an instrument, but it moves all week as a US fund does.
const EXCHANGE_RATE = { symbol: FX_SYMBOL, market: 'US', class: 'etf' };

/** For each instrument, its known `distributions`, and its `history` in `currency` with them reinvested. */
export async function readReturns(ctx, instruments, { years, currency = 'AUD' }) {
  const days = Math.round(years * YEAR_DAYS);
  const since = addDays(sydneyDate(ctx.clock.now()), -days);
  async function closesOf(instrument) {
    const limit = instrument.market === 'CRYPTO' ? days + 1 : years * MOST_TRADING_DAYS;
    return (await ctx.prices.candles(instrument, '1D', { limit }))
      .map(({ ts, close }) => ({ date: ts.toISOString().slice(0, 10), close }))
      .filter(({ date }) => date >= since);
  }

  const payments = await ctx.dividends.history(instruments.map(({ symbol }) => symbol));
  const isForeign = instrument => instrument.currency !== currency;
  const usdPerAud = instruments.some(isForeign) ? await closesOf(EXCHANGE_RATE) : [];
  const rates = currency === 'AUD' ? usdPerAud : usdPerAud.map(({ date, close }) => ({ date, close: 1 / close }));
  return Promise.all(
    instruments.map(async instrument => {
      const distributions = payments.get(instrument.symbol);
      const closes = await closesOf(instrument);
      const history = totalReturn({ closes, distributions, rates: isForeign(instrument) ? rates : undefined });
      return { distributions, history };
    }),
  );
}
