import { readCursor, timeAndId, toPage } from '#platform/http';
import { searchQueryOf } from './searchWords.js';

/** Waiting cases come oldest first, and decided ones newest first. Comparing whole rows lets the index find a deep page. */
export async function readQueue(db, { queue, status, q, limit, cursor }) {
  const [onwards, direction] = status === 'pending' ? ['>', 'ASC'] : ['<', 'DESC'];
  const [at = null, id = null] = readCursor(cursor, timeAndId) ?? [];
  const rows = await db.query(
    `SELECT page.*, holder.* FROM (
       SELECT id, user_id, kind, status, name, account_id, amends_id, review_note, revision, created_at, submitted_at, decided_at,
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

// An individual's W-8 can also have been signed with a change to their identity.
const CLAIM_US_TAX_REMINDERS = `
  UPDATE applications SET us_tax_reminded_on = $1 FROM (
    SELECT own.id, type, entity_name, expires_on
    FROM applications own
    JOIN accounts ON accounts.id = own.account_id AND state IN ('active', 'restricted')
    LEFT JOIN applications holder ON own.kind = 'individual' AND holder.kind = 'identity' AND holder.user_id = own.user_id,
    make_date(3 + extract(year FROM greatest(
      (own.submitted_at AT TIME ZONE 'Australia/Sydney')::date, own.us_tax_signed_on, holder.us_tax_signed_on))::int, 12, 31) expires_on
    WHERE EXISTS (
      SELECT FROM unnest($2::int[]) days
      WHERE expires_on - days <= $1::date AND expires_on - days > coalesce(own.us_tax_reminded_on, '-infinity'))
    LIMIT $3 FOR NO KEY UPDATE OF own SKIP LOCKED
  ) due WHERE applications.id = due.id
  RETURNING due.id, account_id, type, entity_name, expires_on::text`;

/** Marks and gives the W-8s that have come within one of `daysBefore` their expiry since their last reminder. */
export const claimUsTaxReminders = (db, { today, daysBefore, limit }) =>
  db.query(CLAIM_US_TAX_REMINDERS, [today, daysBefore, limit]);
