import { sydneyDate } from '#core/calendar/dates';
import { CASH_WORDING, describeCash } from '#core/transfers/cashWording';
import { streamOf } from '#platform/http';
import { csvHeading, csvLines } from '#platform/tables';
import { activitySchema } from './schemas.js';

const EXPORT_BATCH = 1000;
const HEADINGS = ['Date (Sydney)', 'Time (UTC)', 'Type', 'Description', 'Currency', 'Amount', 'Balance', 'Order'];

/** An account's cash movements, the last booked first. Each is dated when it took effect, as in the reports. */
export async function readActivity(db, accountId, { currency = null, before = null, limit }) {
  const rows = await db.query(
    `SELECT id, effective_at AS at, kind, ${CASH_WORDING}, asset AS currency, amount, balance,
       (SELECT orders.id FROM orders WHERE orders.id = ref_id) AS order_id
     FROM ledger_entries
     WHERE account_id = $1 AND is_cash AND ($2::text IS NULL OR asset = $2) AND ($3::bigint IS NULL OR id < $3)
     ORDER BY id DESC LIMIT $4`,
    [accountId, currency, before, limit],
  );
  return rows.map(row => ({ ...row, description: describeCash(row) }));
}

async function* activityLines(db, accountId, currency) {
  yield csvHeading(HEADINGS);
  let rows;
  do {
    rows = await readActivity(db, accountId, { currency, before: rows?.at(-1).id, limit: EXPORT_BATCH });
    yield csvLines(
      rows
        .map(row => activitySchema.parse(row))
        .map(row => [
          sydneyDate(row.at),
          row.at,
          row.kind,
          row.description,
          row.currency,
          row.amount,
          row.balance,
          row.order_id,
        ]),
    );
  } while (rows.length === EXPORT_BATCH);
}

export const streamActivityCsv = (db, accountId, currency) => streamOf(activityLines(db, accountId, currency));
