import { cash, currency, listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { orderSchema } from '#trading/orders';
import { filterFields, matching } from './filter.js';
import { sourceNames } from './sources.js';
import { totalsOf } from './totals.js';

const listedOrder = orderSchema.extend({
  source_name: z.string().nullable().describe('The name of the plan or basket that placed it'),
});

const totalsSchema = z.object({
  count: z.int(),
  items: z.array(
    z.object({
      currency,
      bought: cash.describe('Paid in this currency for what traded, with its fees'),
      sold: cash.describe('Received in this currency, after fees'),
      fees: cash.describe('Brokerage, FX and regulatory fees that were charged in this currency'),
    }),
  ),
});

function setup(ctx) {
  const { accountRoute } = ctx.access;

  accountRoute(
    {
      path: '/orders',
      summary: "An account's orders, newest first",
      query: pageQuery.extend(filterFields),
      response: listOf(listedOrder),
    },
    async (account, { query }) => {
      const page = await readSeqPage(ctx.db.models.Order, await matching(ctx, account, query), query);
      const names = await sourceNames(ctx, page.items);
      const present = row => ({ ...ctx.orders.present(row), source_name: names.get(row.source_id) ?? null });
      return { ...page, items: page.items.map(present) };
    },
  );

  accountRoute(
    {
      path: '/orders/totals',
      summary: "How many of an account's orders match, and what they came to in each currency",
      query: z.object(filterFields),
      response: totalsSchema,
    },
    async (account, { query }) => totalsOf(ctx, await matching(ctx, account, query)),
  );
}

export const orderHistoryArea = {
  name: 'orderHistory',
  needs: ['db', 'http', 'access', 'instruments', 'orders', 'plans'],
  setup,
};
