import { CASH_WORDING, describeCash } from '#core/transfers/cashWording';
import { id, readCursor, timeAndId, toPage } from '#platform/http';
import { searchQueryOf } from '#money/onboarding';

/** The condition on users that a search means, and its parameters from $4 on. Unlike OR, UNION uses both indexes. */
function matching(q) {
  if (!q) return ['true', []];
  if (id.safeParse(q).success) return ['users.id IN (SELECT user_id FROM accounts WHERE id = $4 UNION SELECT $4)', [q]];
  return [
    'users.id IN (SELECT user_id FROM applications WHERE search_words @@ $4::tsquery UNION SELECT id FROM users WHERE strpos(email, $5) > 0)',
    [searchQueryOf(q), q.toLowerCase()],
  ];
}

const CONFIRMATION_NUMBER = /^C0*(\d{1,18})(-\d+)?$/i;
const CONFIRMED_ORDER = `
  SELECT orders.* FROM confirmations JOIN orders ON orders.id = order_id WHERE trade ->> 'order_number' = $1 LIMIT 1`;

/** The order that a search names by its id or its confirmation's number, if any. */
export function findOrderNamed(db, q = '') {
  if (id.safeParse(q).success) return db.one('SELECT * FROM orders WHERE id = $1', [q]);
  // A short one, such as C3, is more likely a company's name.
  const number = q.length > 7 && CONFIRMATION_NUMBER.exec(q)?.[1];
  return number ? db.one(CONFIRMED_ORDER, [number]) : undefined;
}

const LEDGER = `
  SELECT id, at, effective_at, kind, ${CASH_WORDING}, asset, amount, balance, contra,
    (SELECT orders.id FROM orders WHERE orders.id = ref_id) AS order_id
  FROM ledger_entries WHERE account_id = $1 AND is_cash = $2 AND ($3::bigint IS NULL OR id < $3)
  ORDER BY id DESC LIMIT $4`;
export const ledgerEntries = async (db, accountId, { isCash, before = null, limit }) =>
  (await db.query(LEDGER, [accountId, isCash, before, limit])).map(row => ({ ...row, description: describeCash(row) }));

export async function findCustomers(db, { q, limit, cursor }) {
  const [at = null, lastId = null] = readCursor(cursor, timeAndId) ?? [];
  const [condition, values] = matching(q);
  const rows = await db.query(
    `SELECT users.*, (SELECT name FROM applications WHERE user_id = users.id AND kind = 'identity' AND queue IS NOT NULL) AS legal_name
     FROM users
     WHERE email IS NOT NULL AND ${condition} AND ($1::timestamptz IS NULL OR (created_at, id) < ($1, $2::uuid))
     ORDER BY created_at DESC, id DESC LIMIT $3`,
    [at, lastId, limit + 1, ...values],
  );
  return toPage(rows, limit, row => [row.created_at, row.id]);
}
