import { costBaseOf } from '#core/tax/costBase';
import { cash, listOf, pageQuery, readCursor, symbol, timeAndId, toPage, z } from '#platform/http';
import { bookFundCosts } from './funds/costChanges.js';
import { createResetPricer } from './read/resetPrices.js';
import { parcelSchema, taxpayerSchema, transactionSchema } from './schemas.js';
import { realisedIn, transactionsBefore, workerQueries } from './sql.js';
import { taxpayerOf } from './taxpayer.js';
import { presentTransaction } from './transactions.js';

const HISTORIES = [
  { path: '/transactions', summary: "Every change to an account's holdings, newest first, with its value in AUD" },
  { path: '/crypto/history', summary: "An account's crypto transactions, with their values in AUD", scope: 'crypto' },
];

const realised = cash.nullable().describe('Gains less losses on every sale of it, before indexation');

async function taxParcelsOf(ctx, account, heldSymbol) {
  await bookFundCosts(ctx, account);
  const where = { account_id: account.id, symbol: heldSymbol };
  const parcels = await ctx.db.models.Parcel.findAll({ where, order: ['acquired_at', 'seq'], raw: true });
  await createResetPricer({ query: workerQueries(ctx.db), now: ctx.clock.now() })(parcels);
  const items = parcels.map(parcel => ({ ...parcel, paid_aud: parcel.cost_aud, cost_aud: costBaseOf(parcel) }));
  return { items, taxpayer: await taxpayerOf(ctx, account) };
}

export function addHoldingRoutes(ctx) {
  const { db } = ctx;
  const { accountRoute } = ctx.access;
  ctx.hooks.on({ taxParcelsOf: (...holding) => taxParcelsOf(ctx, ...holding) });
  accountRoute(
    {
      path: '/parcels/:symbol',
      summary: "A holding's parcels, oldest first",
      response: listOf(parcelSchema, {
        realised_aud: realised,
        taxpayer: taxpayerSchema,
      }),
    },
    async (account, { params }) => {
      const held = await taxParcelsOf(ctx, account, params.symbol);
      const [{ realised_aud } = { realised_aud: 0 }] = await realisedIn(db, account.id, params.symbol);
      return { ...held, realised_aud };
    },
  );

  accountRoute(
    {
      path: '/realised',
      summary: 'The realised result of each instrument that an account has sold',
      response: listOf(z.object({ symbol: z.string(), realised_aud: realised })),
    },
    async account => {
      await bookFundCosts(ctx, account);
      return { items: await realisedIn(db, account.id) };
    },
  );

  for (const { scope, ...route } of HISTORIES) {
    accountRoute(
      { ...route, query: pageQuery.extend({ symbol: symbol.optional() }), response: listOf(transactionSchema) },
      async (account, { query }) => {
        const rows = await transactionsBefore(db, account.id, { ...query, scope }, readCursor(query.cursor, timeAndId));
        return toPage(rows.map(presentTransaction), query.limit, row => [row.at, row.id]);
      },
    );
  }
}
