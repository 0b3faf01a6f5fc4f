import { checkAccountActive } from '#core/accounts';
import { DAY_MS } from '#core/calendar/dates';
import { INVITATION_DAYS, invitationApproval } from '#core/invitations';
import { membersWho, roleOf } from '#core/members';
import { found, Refusal } from '#core/refusal';
import { checkInvitable, obstacleTo, outranks } from './eligibility.js';
import { joinedNotice, tellOfInvitation } from './notices.js';

const MOST_PEOPLE = 30;

export const invitationRows = account => [{ from: 'invitations', by: { account_id: account.id } }];

/** Has the invitee's devices read their invitations again, if they have a login. */
async function refreshInvitee(ctx, { email }) {
  const invitee = await ctx.db.models.User.findOne({ where: { email }, raw: true });
  if (invitee) ctx.auth.announce(invitee.id);
}

/** Inviting an address again replaces its earlier invitation. */
export async function invite(ctx, account, { approval, ...terms }, { user, session }) {
  checkAccountActive(account);
  await checkInvitable(ctx, account, terms);
  await ctx.approvals.verify({ user, session, approval, subject: invitationApproval(account.id, terms) });

  function decide(book) {
    ctx.access.check(user, book.account, 'manage');
    const own = { account_id: account.id };
    for (const earlier of book.find('invitations', { ...own, email: terms.email })) book.remove('invitations', earlier);
    const open = book.find('invitations', { ...own, accepted_at: null });
    if (open.length + membersWho(book.account, 'view').length >= MOST_PEOPLE) {
      throw new Refusal('too_many', `An account can have ${MOST_PEOPLE} members and invitations. Remove one first.`);
    }
    ctx.accounts.announce(book);
    const times = { created_at: book.now, expires_at: new Date(book.now.getTime() + INVITATION_DAYS * DAY_MS) };
    return book.insert('invitations', { ...terms, ...own, ...times, invited_by: user.id });
  }
  const [invitation] = await ctx.books.runTogether([{ account, load: invitationRows(account), decide }], ([made]) =>
    tellOfInvitation(ctx, user, account, made),
  );
  await refreshInvitee(ctx, invitation);
  return { ...invitation, account };
}

/** An admin withdraws an invitation, or its invitee declines it. */
export async function endInvitation(ctx, seen) {
  await ctx.books.run({
    account: seen.account,
    load: invitationRows(seen.account),
    decide(book) {
      if (book.get('invitations', seen)?.accepted_at)
        throw new Refusal('too_late', 'This invitation has already been accepted');
      book.remove('invitations', seen);
      ctx.accounts.announce(book);
    },
  });
  await refreshInvitee(ctx, seen);
}

/** Gives the account. Accepting again changes nothing. */
export async function acceptInvitation(ctx, seen, user) {
  const obstacle = !seen.accepted_at && (await obstacleTo(ctx, user, seen));
  if (obstacle) throw obstacle;
  const name = (await ctx.onboarding.verifiedPerson(user.id))?.legal_name ?? user.email;
  return ctx.books.run({
    account: seen.account,
    load: invitationRows(seen.account),
    decide(book) {
      const {
        role,
        accepted_at: acceptedAt,
        expires_at: expiresAt,
      } = found(book.get('invitations', seen), 'Invitation');
      if (acceptedAt || !outranks(role, roleOf(book.account, user.id)))
        return ctx.access.check(user, book.account, 'view', 'Invitation');
      if (expiresAt <= book.now)
        throw new Refusal('invitation_expired', 'This invitation has expired. Ask for another.');
      checkAccountActive(book.account);
      const admins = membersWho(book.account, 'manage');
      if (role === 'admin' && admins.some(id => roleOf(seen.account, id) !== 'admin'))
        throw new Refusal('changed', "This account's admins have just changed. Please try again.");
      book.update('invitations', seen, { accepted_at: book.now });
      ctx.notifications.write(book, { ...joinedNotice(user.id, name, role), to: admins });
      return ctx.accounts.change(book, { members: { ...book.account.members, [user.id]: role } });
    },
  });
}
