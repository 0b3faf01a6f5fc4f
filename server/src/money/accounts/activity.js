import { sydneyDate } from '#core/calendar/dates';
import { describeCash } from '#core/transfers/cashWording';
import { csvHeading, csvLines } from '#platform/tables';
import { activitySchema } from './schemas.js';
import { cashMovements } from './sql.js';

const EXPORT_BATCH = 1000;
const HEADINGS = ['Date (Sydney)', 'Time (UTC)', 'Type', 'Description', 'Currency', 'Amount', 'Balance', 'Order'];
const FIELDS = ['at', 'kind', 'description', 'currency', 'amount', 'balance', 'order_id'];

const cellsOf = movement => [sydneyDate(movement.at), ...FIELDS.map(field => movement[field])];

/** An account's cash movements, the last booked first. Each is dated when it took effect, as in the reports. */
export const readActivity = async (db, accountId, range) =>
  (await cashMovements(db, accountId, range)).map(row => ({ ...row, description: describeCash(row) }));

export async function* activityLines(db, accountId, currency) {
  yield csvHeading(HEADINGS);
  let rows;
  do {
    rows = await readActivity(db, accountId, { currency, before: rows?.at(-1).id, limit: EXPORT_BATCH });
    yield csvLines(rows.map(row => cellsOf(activitySchema.parse(row))));
  } while (rows.length === EXPORT_BATCH);
}
