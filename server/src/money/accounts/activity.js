import { sydneyDate } from '#core/calendar/dates';
import { describeCash } from '#core/transfers/cashWording';
import { csvHeading, csvLines } from '#platform/tables';
import { activitySchema } from './schemas.js';
import { cashMovements, unitTransfers } from './sql.js';

const EXPORT_BATCH = 1000;
const HEADINGS = [
  'Date (Sydney)',
  'Time (UTC)',
  'Type',
  'Description',
  'Currency',
  'Amount',
  'Balance',
  'Order',
  'Approved by',
];
const FIELDS = ['at', 'kind', 'description', 'currency', 'amount', 'balance', 'order_id', 'approved_by_name'];

const cellsOf = movement => [sydneyDate(movement.at), ...FIELDS.map(field => movement[field])];

/** An account's cash movements and transfers of holdings, the last booked first. Each is dated when it took effect. */
export async function readActivity(db, accountId, range) {
  const cash = (await cashMovements(db, accountId, range)).map(row => ({ ...row, description: describeCash(row) }));
  const units = range.currency ? [] : await unitTransfers(db, accountId, range);
  return [...cash, ...units].sort((a, b) => b.id - a.id).slice(0, range.limit);
}

export async function* activityLines(db, accountId, currency) {
  yield csvHeading(HEADINGS);
  let rows;
  do {
    rows = await readActivity(db, accountId, { currency, before: rows?.at(-1).id, limit: EXPORT_BATCH });
    yield csvLines(rows.map(row => cellsOf(activitySchema.parse(row))));
  } while (rows.length === EXPORT_BATCH);
}
