// A sign-in code never waits behind a day's confirmations.
const CLAIM = `
  WITH due AS MATERIALIZED (
    SELECT id FROM mail_outbox WHERE due_at <= $1 AND (claimed_until IS NULL OR claimed_until <= $1)
    ORDER BY is_perishable DESC, id LIMIT $3 FOR UPDATE SKIP LOCKED
  ), claimed AS (
    UPDATE mail_outbox SET claimed_until = $2, attempts = attempts + 1 WHERE id IN (SELECT id FROM due) RETURNING *
  )
  SELECT id, message, attempts, expires_at, is_perishable, failing_since FROM claimed ORDER BY id`;

export const claimDueMail = (db, until, limit) => db.prepared(CLAIM, [new Date(), until, limit]);

const MOVE_ON = `
  WITH removed AS (DELETE FROM mail_outbox WHERE id = ANY($1::bigint[]))
  UPDATE mail_outbox SET claimed_until = $4
  WHERE id = ANY($2::bigint[]) AND attempts = ($3::int[])[array_position($2::bigint[], id)] RETURNING id`;

/**
 * Removes the `finished` mail, and gives those of `next` whose claim it could renew. A process that was held up past its
 * claim gets nothing, as another has counted an attempt since.
 */
export async function moveOn(db, finished, next, until) {
  const idsOf = mails => mails.map(mail => mail.id);
  const renewed = await db.prepared(MOVE_ON, [idsOf(finished), idsOf(next), next.map(mail => mail.attempts), until]);
  return next.filter(mail => idsOf(renewed).includes(mail.id));
}
