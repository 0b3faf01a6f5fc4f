const BATCH = 20;
// No other process sends a claimed mail for this long. After a crash, it is then sent again.
const CLAIM_MS = 3 * 60_000;
const LONGEST_WAIT_MS = 15 * 60_000;

// What expires soonest goes first, so a sign-in code never waits behind a day's confirmations.
const CLAIM_SQL = `
  WITH due AS MATERIALIZED (
    SELECT id FROM mail_outbox WHERE due_at <= $1 ORDER BY expires_at, id LIMIT ${BATCH} FOR UPDATE SKIP LOCKED
  ), claimed AS (
    UPDATE mail_outbox SET due_at = $2, attempts = attempts + 1 WHERE id IN (SELECT id FROM due) RETURNING *
  )
  SELECT * FROM claimed ORDER BY id`;

// Any other failure, such as a wrong SMTP password, is the operator's to fix and must not lose mail.
const isUndeliverable = error => error.command === 'RCPT TO' && [550, 551, 553].includes(error.responseCode);

async function deliver({ db, links, log }, { id, message, attempts, expires_at: expiresAt }) {
  const { OutboxMail } = db.models;
  try {
    if (expiresAt > new Date()) await links.mail.send(message);
    else log.error({ mail: id, attempts }, 'mail expired unsent');
  } catch (error) {
    // A mail server's own words may quote the address, so only codes are logged.
    log.warn({ mail: id, attempts, code: error.code, reply: error.responseCode }, 'mail not sent');
    if (!isUndeliverable(error)) {
      const wait = Math.min(1000 * 2 ** attempts, LONGEST_WAIT_MS);
      return OutboxMail.update({ due_at: new Date(Date.now() + wait) }, { where: { id } });
    }
  }
  return OutboxMail.destroy({ where: { id } });
}

/** Sends one batch: recipients side by side, and each one's mail in the order it was written. */
export async function deliverDueMail(ctx) {
  const claimed = await ctx.db.query(CLAIM_SQL, [new Date(), new Date(Date.now() + CLAIM_MS)]);
  const recipients = new Set(claimed.map(mail => mail.message.to));
  await Promise.all(
    [...recipients].map(async to => {
      for (const mail of claimed) if (mail.message.to === to) await deliver(ctx, mail);
    }),
  );
  return claimed.length;
}
