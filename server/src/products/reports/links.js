import { createHash, randomBytes } from 'node:crypto';
import { accountName } from '#core/accounts';
import { DAY_MS, formatSydneyTime } from '#core/calendar/dates';
import { roleOf } from '#core/members';
import { Refusal } from '#core/refusal';
import { linksWithUse } from './sql.js';

export const SHARED_PATH = '/shared-reports';
const MOST_ACTIVE = 20;
const MOST_LISTED = 200;

const digestOf = token => createHash('sha256').update(token).digest('base64url');

function withState(link, now) {
  const lapsed = link.expires_at <= now ? 'expired' : 'active';
  return { use_count: 0, last_used_at: null, ...link, state: link.revoked_at ? 'revoked' : lapsed };
}

/** Read-only links to one account's reports. Only a token's digest is stored, so its address is shown just once. */
export function createLinks(ctx) {
  const { db, clock } = ctx;
  const { ReportLink } = db.models;

  async function list(userId, accountId = null) {
    const rows = await linksWithUse(db, userId, accountId, clock.now(), MOST_LISTED);
    return rows.map(row => withState(row, clock.now()));
  }

  async function create(user, account, { label, days }) {
    const active = (await list(null, account.id)).filter(link => link.state === 'active');
    if (active.length >= MOST_ACTIVE) {
      throw new Refusal('too_many_links', `An account can have ${MOST_ACTIVE} links at once. Revoke one first.`);
    }
    const now = clock.now();
    const token = randomBytes(32).toString('base64url');
    const link = await ReportLink.create({
      account_id: account.id,
      user_id: user.id,
      label,
      token_digest: digestOf(token),
      created_at: now,
      expires_at: new Date(now.getTime() + days * DAY_MS),
    });
    await ctx.mail.send({
      to: user.email,
      subject: 'You shared your Brolga reports',
      text: `A read-only link to the reports of ${accountName(account)} was made for “${label}”. It works until ${formatSydneyTime(link.expires_at)}.\n\nIf this was not you, reset your password, which revokes every link.`,
    });
    return {
      ...withState(link.get({ plain: true }), now),
      url: `${ctx.settings.BROLGA_PUBLIC_URL}/v1${SHARED_PATH}/${token}`,
    };
  }

  ctx.hooks.on({
    memberRows: account => [{ from: 'report_links', by: { account_id: account.id }, where: 'revoked_at IS NULL' }],
    onMemberRemoved(book, userId) {
      for (const link of book.find('report_links', { account_id: book.accountId, user_id: userId }))
        book.update('report_links', link, { revoked_at: book.now });
    },
  });

  return {
    list,
    create,
    revoke: where => ReportLink.update({ revoked_at: clock.now() }, { where: { ...where, revoked_at: null } }),
    async findActive(token) {
      const where = { token_digest: digestOf(token) };
      const link = await ReportLink.findOne({ where, include: 'account', raw: true, nest: true });
      const isActive = link && withState(link, clock.now()).state === 'active' && roleOf(link.account, link.user_id);
      return isActive ? link : null;
    },
  };
}
