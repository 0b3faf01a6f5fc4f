import { jsonReply } from '#platform/http';
import { compareGrowth } from './compareGrowth.js';
import {
  accountOverlapSchema,
  comparisonQuery,
  comparisonSchema,
  growthQuery,
  growthSchema,
  lookThroughSchema,
} from './comparisonSchemas.js';
import { fundListSchema, fundQuery, fundSchema } from './schemas.js';

export function addCatalogueRoutes(ctx, { snapshots, research, held }) {
  ctx.http.route(
    {
      path: '/etfs',
      summary: 'Search, filter and sort funds, with a count for each filter',
      query: fundQuery,
      response: fundListSchema,
    },
    async ({ query, c }) => {
      const { search, writeList } = await snapshots.current();
      return jsonReply(c, writeList(search(query), query.detail));
    },
  );

  ctx.http.route({ path: '/etfs/:symbol', summary: "A fund's research", response: fundSchema }, ({ params }) =>
    research.page(params.symbol),
  );

  ctx.http.route(
    {
      path: '/etf-comparison',
      summary: 'Funds side by side, with the overlap of each pair',
      query: comparisonQuery,
      response: comparisonSchema,
    },
    ({ query }) => research.compare(query.symbols),
  );

  ctx.http.route(
    {
      path: '/etf-growth',
      summary: "Funds' total return in AUD, with distributions reinvested",
      query: growthQuery,
      response: growthSchema,
    },
    ({ query }) => compareGrowth(ctx, query),
  );

  ctx.access.accountRoute(
    {
      path: '/overlap/:symbol',
      summary: 'How much of a fund an account already holds',
      response: accountOverlapSchema,
    },
    (account, { params }) => held.overlapWithAccount(account, params.symbol),
  );

  ctx.access.accountRoute(
    {
      path: '/look-through',
      summary: "An account's holdings by sector, country and company, seen through its funds, and their fees",
      response: lookThroughSchema,
    },
    held.lookThrough,
  );
}
