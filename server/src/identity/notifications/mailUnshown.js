import { accountName } from '#core/accounts';
import { pathTo } from '#core/paths';
import { claimDue } from './sql.js';

const BATCH = 200;

/** E-mails what no device showed in time. The claim and the mail commit together, so each is sent once. */
export const mailUnshown = (ctx, now) =>
  ctx.db.transaction(async () => {
    const due = await claimDue(ctx.db, now, BATCH);
    const mails = due.map(({ email, title, body, link, account }) => ({
      to: email,
      subject: title,
      text: `${body}\n\n${account ? `Account: ${accountName(account)}\n` : ''}Open in Brolga: ${ctx.settings.BROLGA_PUBLIC_URL}${link ?? pathTo.home()}`,
    }));
    await ctx.mail.sendAll(mails.filter(mail => mail.to));
    return due.length;
  });
