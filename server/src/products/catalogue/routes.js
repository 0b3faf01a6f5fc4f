import { withSummary } from './research.js';
import {
  accountOverlapSchema,
  comparisonQuery,
  comparisonSchema,
  fundListSchema,
  fundQuery,
  fundSchema,
  lookThroughSchema,
} from './schemas.js';

export function addCatalogueRoutes(ctx, { search, research }) {
  ctx.http.route(
    {
      path: '/etfs',
      summary: 'Search, filter and sort funds, with a count for each filter',
      query: fundQuery,
      response: fundListSchema,
    },
    async ({ query }) => {
      const page = await search(query);
      return { ...page, items: page.items.map(withSummary) };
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

  ctx.access.accountRoute(
    {
      path: '/overlap/:symbol',
      summary: 'How much of a fund an account already holds',
      response: accountOverlapSchema,
    },
    (account, { params }) => research.overlapWithAccount(account, params.symbol),
  );

  ctx.access.accountRoute(
    {
      path: '/look-through',
      summary: "An account's holdings by sector and company, seen through its funds",
      response: lookThroughSchema,
    },
    research.lookThrough,
  );
}
