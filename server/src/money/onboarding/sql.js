import { readCursor, timeAndId, toPage } from '#platform/http';
import { searchQueryOf } from './searchWords.js';

/** Waiting cases come oldest first, and decided ones newest first. Comparing whole rows lets the index find a deep page. */
export async function readQueue(db, { queue, status, q, limit, cursor }) {
  const [onwards, direction] = status === 'pending' ? ['>', 'ASC'] : ['<', 'DESC'];
  const [at = null, id = null] = readCursor(cursor, timeAndId) ?? [];
  const rows = await db.query(
    `SELECT page.*, holder.* FROM (
       SELECT id, user_id, kind, status, name, account_id, review_note, revision, created_at, submitted_at, decided_at,
         nullif(details ->> 'entity_reg_no', '') AS entity_reg_no
       FROM applications
       WHERE queue = $1 AND status = $2
         AND ($3::tsquery IS NULL OR search_words @@ $3)
         AND ($4::timestamptz IS NULL OR (submitted_at, id) ${onwards} ($4, $5::uuid))
       ORDER BY submitted_at ${direction}, id ${direction} LIMIT $6
     ) page, LATERAL (SELECT email, status AS holder_status FROM users WHERE id = page.user_id) holder
     ORDER BY submitted_at ${direction}, id ${direction}`,
    [queue, status, q ? searchQueryOf(q) : null, at, id, limit + 1],
  );
  return toPage(rows, limit, row => [row.submitted_at, row.id]);
}
