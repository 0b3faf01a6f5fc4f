import { accountName } from '#core/accounts';
import { pathTo } from '#core/paths';

const BATCH = 200;

/** E-mails what no device showed in time. The claim and the mail commit together, so each is sent once. */
export const mailUnshown = (ctx, now) =>
  ctx.db.transaction(async () => {
    const due = await ctx.db.query(
      `WITH claimed AS (
         UPDATE notifications SET mail_due_at = NULL
         WHERE id = ANY (ARRAY(
           SELECT id FROM notifications WHERE mail_due_at <= $1 ORDER BY mail_due_at LIMIT $2 FOR UPDATE SKIP LOCKED))
         RETURNING user_id, account_id, seq, title, body, link)
       SELECT claimed.*, users.email, (SELECT to_jsonb(accounts) FROM accounts WHERE id = account_id) AS account
       FROM claimed JOIN users ON users.id = claimed.user_id ORDER BY seq`,
      [now, BATCH],
    );
    const mails = due.map(({ email, title, body, link, account }) => ({
      to: email,
      subject: title,
      text: `${body}\n\n${account ? `Account: ${accountName(account)}\n` : ''}Open in Brolga: ${ctx.settings.BROLGA_PUBLIC_URL}${link ?? pathTo.home()}`,
    }));
    await ctx.mail.sendAll(mails.filter(mail => mail.to));
    return due.length;
  });
