import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';
import { formatSydneyTime } from '#core/calendar/dates';
import { pathTo } from '#core/paths';
import { IF_NOT_YOU } from '#identity/auth';

const ABLE_TO = { view: 'view', trade: 'view and trade in', admin: 'be an admin of' };

export async function tellOfInvitation(ctx, inviter, account, { email, role, expires_at: expiresAt }) {
  const what = `${ABLE_TO[role]} the Brolga account of ${await ctx.onboarding.holderName(account)}`;
  const link = ctx.settings.BROLGA_PUBLIC_URL + pathTo.invitations();
  const from = (await ctx.onboarding.legalName(inviter.id)) ?? inviter.email;
  await ctx.mail.sendAll([
    {
      to: email,
      subject: `${from} invited you to a Brolga account`,
      text: `${from} invited you to ${what}.\n\nTo accept, sign in or sign up with this e-mail address by ${formatSydneyTime(expiresAt)}: ${link}\n\nIf you do not know them, ignore this message.`,
    },
    {
      to: inviter.email,
      subject: 'You invited someone to your Brolga account',
      text: `You invited ${email} to ${what}.\n\n${IF_NOT_YOU}`,
    },
  ]);
}

const keyAbout = userId => `member ${userId} ${randomUUID()}`;

/** Takes an erased person's name out of what the other members were told. */
export async function forgetInNotices({ db }, userId) {
  const key = { [Op.startsWith]: `member ${userId}` };
  for (const [kind, title] of Object.entries({
    member_joined: 'A member has joined',
    member_removed: 'A member has left',
  }))
    await db.models.Notification.update({ title }, { where: { kind, key } });
}

export const joinedNotice = (userId, name, role) => ({
  key: keyAbout(userId),
  kind: 'member_joined',
  title: `${name} has joined`,
  body: `They accepted an invitation to ${ABLE_TO[role]} this account.`,
  link: pathTo.members(),
});

export const leftNotice = (userId, name) => ({
  key: keyAbout(userId),
  concerns: 'manage',
  kind: 'member_removed',
  title: `${name} is no longer a member`,
  body: 'They can no longer see this account.',
  link: pathTo.members(),
});

export const removedMail = holder => ({
  subject: 'Your access to a Brolga account has ended',
  text: `You are no longer a member of the account of ${holder}. Your login and any other accounts are unchanged.`,
});
