import { roleOf } from '#core/members';
import { sumOf } from '#core/money';
import { Refusal } from '#core/refusal';
import {
  cash,
  currency,
  download,
  id,
  listOf,
  pageQuery,
  readCursor,
  slicePage,
  streamOf,
  toPage,
  wholeListQuery,
  z,
} from '#platform/http';
import { cancelRequest, REQUEST_KINDS } from '#money/books';
import { activityLines, readActivity } from './activity.js';
import {
  accountChanges,
  accountSchema,
  activitySchema,
  cashBalanceSchema,
  positionSchema,
  totalsSchema,
} from './schemas.js';
import { readCash } from './valueAccount.js';

export function addAccountRoutes(ctx) {
  const { http, db } = ctx;
  const { accountRoute } = ctx.access;
  http.socketEvent('account_update', {
    from: 'server',
    summary: "An account's state, cash or holdings changed",
    schema: z.object({ account_id: id }),
  });

  http.route(
    {
      path: '/accounts',
      summary: "The user's accounts, with their values in AUD",
      query: wholeListQuery,
      response: listOf(accountSchema, {
        real_total: cash.describe('Leaves out paper, and accounts that the user only views'),
      }),
    },
    async ({ user, query }) => {
      const accounts = await Promise.all((await ctx.access.reachedBy(user.id)).map(ctx.accounts.value));
      const real = accounts.filter(account => account.type !== 'paper' && account.role !== 'view');
      return { ...slicePage(accounts, query), real_total: sumOf(real, 'total_value') };
    },
  );

  accountRoute({ summary: 'One account', response: accountSchema }, (account, { user }) =>
    ctx.accounts.value({ ...account, role: roleOf(account, user.id) }),
  );

  accountRoute(
    {
      method: 'patch',
      action: 'manage',
      summary: 'Switch yield, or choose the parcel method',
      body: accountChanges,
      response: accountSchema,
    },
    async (account, { body }) => {
      if (account.type === 'paper' && body.yield_enabled)
        throw new Refusal('paper_account', 'A paper account earns no yield');
      await ctx.hooks.beforeAccountChange(account, body);
      return ctx.accounts.value(await ctx.books.run({ account, decide: book => ctx.accounts.change(book, body) }));
    },
  );

  accountRoute(
    {
      method: 'post',
      path: '/cancelled-requests',
      action: 'trade',
      summary: 'Make sure that an unanswered request is never booked, unless it already has been',
      body: z.object({ makes: z.enum(REQUEST_KINDS), request_id: id }),
    },
    (account, { body }) => cancelRequest(ctx.books, account, body.makes, body.request_id),
  );

  accountRoute(
    { path: '/cash', summary: 'Cash in each currency', response: listOf(cashBalanceSchema) },
    async account => ({
      items: await readCash(ctx, account.id),
    }),
  );

  accountRoute(
    {
      path: '/positions',
      summary: 'Open positions at the latest prices',
      query: wholeListQuery,
      response: listOf(positionSchema, { totals: totalsSchema, cash: z.array(cashBalanceSchema) }),
    },
    async (account, { query }) => {
      const valued = await ctx.accounts.value(account);
      return { ...slicePage(valued.positions, query), totals: valued, cash: valued.cash };
    },
  );

  accountRoute(
    {
      path: '/activity',
      summary: 'Every cash movement, with a running balance. Without a currency, transfers of holdings too.',
      query: pageQuery.extend({ currency: currency.optional() }),
      response: listOf(activitySchema),
    },
    async (account, { query: { cursor, limit, ...filters } }) => {
      const rows = await readActivity(db, account.id, { ...filters, before: readCursor(cursor), limit: limit + 1 });
      return toPage(rows, limit, row => row.id);
    },
  );

  accountRoute(
    {
      path: '/activity.csv',
      summary: 'Every cash movement, as CSV',
      query: z.object({ currency: currency.optional() }),
      produces: 'text/csv',
    },
    (account, { query }) =>
      download(streamOf(activityLines(db, account.id, query.currency)), {
        type: 'text/csv; charset=utf-8',
        filename: 'brolga-activity.csv',
      }),
  );
}
