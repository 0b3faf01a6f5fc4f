// In key order, so that two processes cannot each wait for the other.
const ADD_USES = `
  INSERT INTO rate_limits AS held (key, points, expire)
  SELECT key, count(*), $2::bigint + $3::bigint FROM unnest($1::text[]) key GROUP BY key ORDER BY key
  ON CONFLICT (key) DO UPDATE SET
    points = excluded.points + CASE WHEN held.expire <= $2 THEN 0 ELSE held.points END,
    expire = CASE WHEN held.expire <= $2 THEN excluded.expire ELSE held.expire END
  RETURNING key, points, expire`;

/** Counts a use for each of `keys` in one statement. Gives each its number within its window, and the time left in that. */
export async function addUses(db, keys, windowMs) {
  const now = Date.now();
  const rows = new Map((await db.prepared(ADD_USES, [keys, now, windowMs])).map(row => [row.key, row]));
  const lastFirst = keys.toReversed().map(key => rows.get(key));
  return lastFirst.map(row => ({ number: row.points--, msLeft: row.expire - now })).reverse();
}
