import { addDays, sydneyDate } from '#core/calendar/dates';
import { distributionCover, growthOf } from '#core/catalogue/growth';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { totalReturn } from '#core/performance/totalReturn';
import { found } from '#core/refusal';

const YEAR_DAYS = 365.25;
const MOST_TRADING_DAYS = 263;
// The rate is not an instrument, but it moves all week as a US fund does.
const EXCHANGE_RATE = { symbol: FX_SYMBOL, market: 'US', class: 'etf' };

/** The growth of one sum of Australian dollars in each fund, with its known distributions reinvested. */
export async function compareGrowth(ctx, { symbols, years }) {
  const days = Math.round(years * YEAR_DAYS);
  const since = addDays(sydneyDate(ctx.clock.now()), -days);
  const closesOf = async instrument =>
    (await ctx.prices.candles(instrument, '1D', { limit: years * MOST_TRADING_DAYS }))
      .map(({ ts, close }) => ({ date: ts.toISOString().slice(0, 10), close }))
      .filter(({ date }) => date >= since);

  const funds = symbols.map(symbol => {
    const instrument = ctx.instruments.get(symbol);
    return found(instrument?.class === 'etf' ? instrument : undefined, `Fund ${symbol}`);
  });
  const payments = await ctx.dividends.history(symbols);
  const isForeign = fund => fund.currency !== 'AUD';
  const rates = funds.some(isForeign) ? await closesOf(EXCHANGE_RATE) : [];
  const histories = await Promise.all(
    funds.map(async fund =>
      totalReturn({
        closes: await closesOf(fund),
        distributions: payments.get(fund.symbol),
        rates: isForeign(fund) ? rates : undefined,
      }),
    ),
  );

  const { from, to, lines } = growthOf(histories);
  const describe = (symbol, at) => {
    const exDates = payments.get(symbol).map(payment => payment.ex_date);
    const paid = payments.get(symbol).filter(({ ex_date }) => ex_date > from && ex_date <= to);
    return {
      symbol,
      ...lines[at],
      lacks_rates: histories[at].some(step => step.value === null),
      distributions: {
        cover: from ? distributionCover(exDates, from, to) : 'none',
        count: paid.length,
        sources: [...new Set(paid.flatMap(payment => payment.source ?? []))],
      },
    };
  };
  return { from, to, funds: symbols.map(describe) };
}
