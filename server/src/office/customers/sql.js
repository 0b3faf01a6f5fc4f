import { id, readCursor, timeAndId, toPage } from '#platform/http';
import { searchQueryOf } from '#money/onboarding';

/** The condition on users that a search means, and its parameters from $4 on. Unlike OR, UNION uses both indexes. */
function matching(q) {
  if (!q) return ['true', []];
  if (id.safeParse(q).success) return ['users.id IN (SELECT user_id FROM accounts WHERE id = $4 UNION SELECT $4)', [q]];
  return [
    'users.id IN (SELECT user_id FROM applications WHERE search_words @@ $4::tsquery UNION SELECT id FROM users WHERE email = $5)',
    [searchQueryOf(q), q.toLowerCase()],
  ];
}

export async function findCustomers(db, { q, limit, cursor }) {
  const [at = null, lastId = null] = readCursor(cursor, timeAndId) ?? [];
  const [condition, values] = matching(q);
  const rows = await db.query(
    `SELECT users.*, (SELECT name FROM applications WHERE user_id = users.id AND queue = 'identities') AS legal_name
     FROM users
     WHERE email IS NOT NULL AND ${condition} AND ($1::timestamptz IS NULL OR (created_at, id) < ($1, $2::uuid))
     ORDER BY created_at DESC, id DESC LIMIT $3`,
    [at, lastId, limit + 1, ...values],
  );
  return toPage(rows, limit, row => [row.created_at, row.id]);
}
