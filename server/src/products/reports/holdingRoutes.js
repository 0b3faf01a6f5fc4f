import { cash, listOf, pageQuery, readCursor, symbol, timeAndId, toPage } from '#platform/http';
import { parcelSchema, transactionSchema } from './schemas.js';
import { realisedOn, transactionsBefore } from './sql.js';
import { presentTransaction } from './transactions.js';

const HISTORIES = [
  { path: '/transactions', summary: "Every change to an account's holdings, newest first, with its value in AUD" },
  { path: '/crypto/history', summary: "An account's crypto transactions, with their values in AUD", scope: 'crypto' },
];

export function addHoldingRoutes({ db, access: { accountRoute } }) {
  accountRoute(
    {
      path: '/parcels/:symbol',
      summary: "A holding's parcels, oldest first",
      response: listOf(parcelSchema, { realised_aud: cash.describe('Gains less losses on every sale of it') }),
    },
    async (account, { params }) => {
      const where = { account_id: account.id, symbol: params.symbol };
      const items = await db.models.Parcel.findAll({ where, order: ['acquired_at', 'seq'], raw: true });
      return { items, ...(await realisedOn(db, account.id, params.symbol)) };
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
