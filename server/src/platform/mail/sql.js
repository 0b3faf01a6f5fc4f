// A sign-in code never waits behind a day's confirmations.
const CLAIM = `
  WITH due AS MATERIALIZED (
    SELECT id FROM mail_outbox WHERE due_at <= $1 AND (claimed_until IS NULL OR claimed_until <= $1)
    ORDER BY is_perishable DESC, id LIMIT $3 FOR UPDATE SKIP LOCKED
  ), claimed AS (
    UPDATE mail_outbox SET claimed_until = $2, attempts = attempts + 1 WHERE id IN (SELECT id FROM due) RETURNING *
  )
  SELECT * FROM claimed ORDER BY id`;

export const claimDueMail = (db, until, limit) => db.query(CLAIM, [new Date(), until, limit]);

const RENEW = 'UPDATE mail_outbox SET claimed_until = $3 WHERE id = $1 AND attempts = $2 RETURNING id';

/** A process that was held up past its claim gets nothing, as another has counted an attempt since. */
export const renewClaim = (db, { id, attempts }, until) => db.one(RENEW, [id, attempts, until]);

export const removeMail = (db, { id }) => db.query('DELETE FROM mail_outbox WHERE id = $1', [id]);
