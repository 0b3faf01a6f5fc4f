import { found } from '#core/refusal';
import { decimal, id, listOf, pageQuery, readCursor, timestamp, toPage, z } from '#platform/http';
import { ledgerEntries } from './sql.js';

const entrySchema = z.object({
  id: z.string(),
  at: timestamp.describe('When it was booked'),
  effective_at: timestamp,
  kind: z.string(),
  description: z.string(),
  asset: z.string().describe('A currency or a symbol'),
  amount: decimal,
  balance: decimal,
  contra: z.string().describe("The house's account on the other side"),
  order_id: id.nullable(),
});

export function addLedgerRoute({ http, db, onboarding }) {
  http.route(
    {
      path: '/console/accounts/:id/ledger',
      summary: "An account's ledger of cash or of units, the last booked first",
      query: pageQuery.extend({ of: z.enum(['cash', 'units']).default('cash') }),
      response: listOf(entrySchema, { holder: z.string().nullish() }),
    },
    async ({ params, query: { of, cursor, limit } }) => {
      const account = found(await db.models.Account.findByPk(params.id, { raw: true }), 'Account');
      const rows = await ledgerEntries(db, account.id, {
        isCash: of === 'cash',
        before: readCursor(cursor),
        limit: limit + 1,
      });
      return { ...toPage(rows, limit, row => row.id), holder: await onboarding.holderName(account) };
    },
  );
}
