import { jsonPages } from '#platform/db';

/** Takes what is due to be mailed and reads it in one statement, passing over rows that another process has taken. */
export const claimDue = (db, now, limit) =>
  db.query(
    `WITH claimed AS (
       UPDATE notifications SET mail_due_at = NULL
       WHERE id = ANY (ARRAY(
         SELECT id FROM notifications WHERE mail_due_at <= $1 ORDER BY mail_due_at LIMIT $2 FOR UPDATE SKIP LOCKED))
       RETURNING user_id, account_id, seq, title, body, link)
     SELECT claimed.*, users.email, (SELECT to_jsonb(accounts) FROM accounts WHERE id = account_id) AS account
     FROM claimed JOIN users ON users.id = claimed.user_id ORDER BY seq`,
    [now, limit],
  );

// Notices of an account that another person owns are about that account, and stay out of this user's export.
const OWN_NOTIFICATIONS = `SELECT id FROM notifications
  WHERE user_id = $1 AND (account_id IS NULL OR account_id IN (SELECT id FROM accounts WHERE user_id = $1)) ORDER BY seq`;

export const notificationPages = (db, user) =>
  jsonPages(db, db.models.Notification, 'id', OWN_NOTIFICATIONS, [user.id]);
