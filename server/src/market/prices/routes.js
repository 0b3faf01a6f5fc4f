import { COMPANY_FIGURES, valuesAndSources } from '#core/catalogue/facts';
import { DAYS_FOR_STATS, keyStats } from '#core/market/keyStats';
import { found } from '#core/refusal';
import { listOf } from '#platform/http';
import { candleSchema, candlesQuery, keyStatsSchema, quoteSchema, quotesQuery } from './schemas.js';

export function addMarketRoutes(ctx) {
  const { route } = ctx.http;
  const instrumentAt = params => found(ctx.instruments.get(params.symbol), 'Instrument');

  route(
    {
      path: '/quotes',
      summary: 'The latest quotes. A symbol that has none is left out.',
      query: quotesQuery,
      response: listOf(quoteSchema),
    },
    async ({ query }) => ({ items: [...(await ctx.prices.quotes(query.symbols)).values()] }),
  );

  route(
    {
      path: '/instruments/:symbol/candles',
      summary: 'Candles, oldest first. The next page is older.',
      query: candlesQuery,
      response: listOf(candleSchema),
    },
    async ({ params, query: { interval, limit, cursor, before = cursor } }) => {
      const range = { before: before && new Date(before), limit: limit + 1 };
      const candles = await ctx.prices.candles(instrumentAt(params), interval, range);
      const items = candles.slice(-limit);
      return { items, next_cursor: candles.length > limit ? items[0].ts.toISOString() : null };
    },
  );

  route(
    {
      path: '/instruments/:symbol/stats',
      summary: 'The 52-week range, average volume, price changes and imported figures',
      response: keyStatsSchema,
    },
    async ({ params }) => {
      const days = await ctx.prices.candles(instrumentAt(params), '1D', { limit: DAYS_FOR_STATS });
      const facts = await ctx.instruments.stores.facts.read([params.symbol]);
      return {
        ...keyStats(days, ctx.clock.now()),
        ...valuesAndSources(facts.get(params.symbol) ?? {}, COMPANY_FIGURES),
      };
    },
  );
}
