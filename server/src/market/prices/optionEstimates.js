import { endOfSydneyDay } from '#core/calendar/dates';
import { ratesAt } from '#core/fees/rates';
import { rescalePrice } from '#core/market/splitPrices';
import { timesAdjusted } from '#core/options/adjustment';
import { estimatePrice, modelTerms, volatilityAt } from '#core/options/volatility';

const SOURCE = 'Brolga’s estimate';

/** No feed quotes a contract that delivers other than 100 shares, so it is valued from its underlying's price. */
export function createEstimates(ctx) {
  const { AdjustedOption } = ctx.db.models;
  const factsAt = (now, spot) => ({
    spot,
    now,
    calendar: ctx.controls.calendar(),
    rates: ratesAt(ctx.controls.fees(), now),
  });

  async function adjustedAmong(symbols) {
    const contracts = symbols
      .map(symbol => ctx.instruments.get(symbol))
      .filter(instrument => instrument?.class === 'option' && timesAdjusted(instrument) > 0);
    if (contracts.length === 0) return [];
    const rows = await AdjustedOption.findAll({ where: { symbol: contracts.map(({ symbol }) => symbol) } });
    const volatilities = new Map(rows.map(row => [row.symbol, row.volatility]));
    return contracts.map(contract => ({
      ...contract,
      priceAt: (at, spot) => spot && estimatePrice(contract, factsAt(at, spot), volatilities.get(contract.symbol)),
    }));
  }

  async function lastVolatility({ old, contract }, { ratio, repriced_at: repricedAt }) {
    if (timesAdjusted(old) > 0) return (await AdjustedOption.findByPk(old.symbol))?.volatility;
    const [quote, underlying] = [old.symbol, old.underlying].map(ctx.prices.latest);
    if (!quote || !underlying) return null;
    const spot = repricedAt || !ratio ? underlying.last : rescalePrice(underlying.last, ratio);
    const price = (quote.last * old.multiplier) / contract.multiplier;
    return volatilityAt(modelTerms(contract, factsAt(ctx.clock.now(), spot)), price);
  }

  return {
    /** Keeps the volatility at which an adjusted `contract` is worth what its `old` self last was. */
    async calibrate(move, action) {
      if (timesAdjusted(move.contract) === 0) return;
      const volatility = await lastVolatility(move, action);
      await AdjustedOption.bulkCreate([{ symbol: move.contract.symbol, volatility }], { ignoreDuplicates: true });
    },

    /** `[symbol, { last, prev_close }]` for the adjusted contracts among `symbols`. */
    async quotes(symbols) {
      const contracts = await adjustedAmong(symbols);
      const spots = await ctx.prices.quotes(contracts.map(contract => contract.underlying));
      const now = ctx.clock.now();
      return contracts
        .filter(contract => spots.has(contract.underlying))
        .map(({ symbol, underlying, priceAt }) => {
          const { last, prev_close: before } = spots.get(underlying);
          return [symbol, { last: priceAt(now, last), prev_close: priceAt(now, before) }];
        });
    },

    /** The closing prices that `read(symbols)` gives, with those of adjusted contracts estimated. */
    async closingPrices(symbols, read) {
      const contracts = await adjustedAmong(symbols);
      const quoted = new Set([...symbols, ...contracts.map(contract => contract.underlying)]);
      for (const { symbol } of contracts) quoted.delete(symbol);
      const prices = await read([...quoted]);
      const estimated = contracts.flatMap(({ symbol, underlying, priceAt }) =>
        prices
          .filter(close => close.symbol === underlying)
          .map(close => ({
            ...close,
            symbol,
            price: priceAt(endOfSydneyDay(close.date), close.price),
            source: SOURCE,
          })),
      );
      return [...prices, ...estimated];
    },
  };
}
