import { distributionCover, growthOf } from '#core/catalogue/growth';
import { found } from '#core/refusal';
import { readReturns } from './readReturns.js';

/** The growth of one sum of Australian dollars in each fund, with its known distributions reinvested. */
export async function compareGrowth(ctx, { symbols, years }) {
  const funds = symbols.map(symbol => {
    const instrument = ctx.instruments.get(symbol);
    return found(instrument?.class === 'etf' ? instrument : undefined, `Fund ${symbol}`);
  });
  const returns = await readReturns(ctx, funds, { years });
  const histories = returns.map(({ history }) => history);

  const { from, to, lines } = growthOf(histories);
  const describe = (symbol, at) => {
    const exDates = returns[at].distributions.map(payment => payment.ex_date);
    const paid = returns[at].distributions.filter(({ ex_date }) => ex_date > from && ex_date <= to);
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
