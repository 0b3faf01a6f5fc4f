const BATCH = 20;

// A sign-in code never waits behind a day's confirmations.
const CLAIM = `
  WITH due AS MATERIALIZED (
    SELECT id FROM mail_outbox WHERE due_at <= $1 AND (claimed_until IS NULL OR claimed_until <= $1)
    ORDER BY is_perishable DESC, id LIMIT ${BATCH} FOR UPDATE SKIP LOCKED
  ), claimed AS (
    UPDATE mail_outbox SET claimed_until = $2, attempts = attempts + 1 WHERE id IN (SELECT id FROM due) RETURNING *
  )
  SELECT * FROM claimed ORDER BY id`;

export const claimDueMail = (db, until) => db.query(CLAIM, [new Date(), until]);
