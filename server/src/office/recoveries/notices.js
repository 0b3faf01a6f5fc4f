import { formatSydneyTime } from '#core/calendar/dates';
import { pathTo } from '#core/paths';

/** Reaches the present mailbox and every signed-in device, since the person who asked may not be the customer. */
export async function warnHolder(ctx, user, recovery) {
  const title = 'Someone has asked to recover your Brolga login';
  const remedy = recovery.is_taken_over ? '' : 'stop it in Settings, under Security, and ';
  const body = `They could take it over from ${formatSydneyTime(recovery.ready_at)}. If this was not you, ${remedy}contact us at once.`;
  const notice = { user_id: user.id, kind: 'identity_recovery', title, body, link: pathTo.security(), emailed: true };
  await ctx.notifications.send(notice);
  await ctx.mail.send({ to: user.email, subject: title, text: body });
}

export const approvedMail = ({ email, ready_at: readyAt, expires_at: expiresAt }) => ({
  to: email,
  subject: 'How to get back into Brolga',
  text: [
    'We have confirmed your identity.',
    `From ${formatSydneyTime(readyAt)}, choose "Forgot password" on the sign-in screen and enter this address. You have until ${formatSydneyTime(expiresAt)}.`,
    'If you did not ask for this, contact us at once.',
  ].join('\n\n'),
});

export const cancelledMail = ({ email }) => ({
  to: email,
  subject: 'The recovery of your Brolga login was stopped',
  text: 'The recovery of your login will not go ahead. If you still cannot sign in, contact us.',
});
