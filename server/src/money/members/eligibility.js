import { membersWho, roleOf, ROLES, rolesOffered } from '#core/members';
import { isSamePerson } from '#core/onboarding/fields';
import { Refusal } from '#core/refusal';

export const outranks = (role, other) => ROLES.indexOf(role) > ROLES.indexOf(other);

/** The trustees or directors who are not admins yet. Nobody is an admin twice, or they could be their own second. */
export async function officersToInvite(ctx, account) {
  const admins = await Promise.all(membersWho(account, 'manage').map(ctx.onboarding.verifiedPerson));
  const isAdmin = officer => admins.some(admin => admin && isSamePerson(admin, officer));
  return (await ctx.onboarding.otherOfficers(account)).filter(officer => !isAdmin(officer));
}

/** No answer here tells whether an address has a login, unless it is a member's or an officer's. */
export async function checkInvitable(ctx, account, { email, role }) {
  if (account.type === 'paper') throw new Refusal('paper_account', 'A paper account cannot be shared');
  if (!rolesOffered(account).includes(role))
    throw new Refusal('not_permitted', 'Other people can only view an individual account', { field: 'role' });

  const invitee = await ctx.db.models.User.findOne({ where: { email }, raw: true });
  if (invitee && !outranks(role, roleOf(account, invitee.id))) {
    const message = 'They are already a member. To give them less access, remove them first.';
    throw new Refusal('already_member', message, { field: 'email' });
  }
  if (role !== 'admin') return;
  const person = invitee && (await ctx.onboarding.verifiedPerson(invitee.id));
  const isInvitee = officer => officer.email === email || (person && isSamePerson(person, officer));
  if (!(await officersToInvite(ctx, account)).some(isInvitee)) {
    const message = 'An admin must be a trustee or director on record. Use the e-mail address that you gave for them.';
    throw new Refusal('not_permitted', message, { field: 'email' });
  }
}

/** The refusal that stands between a user and a role, or null. */
export async function obstacleTo(ctx, user, { account, role }) {
  if (role === 'view') return null;
  const person = await ctx.onboarding.verifiedPerson(user.id);
  if (!person) return new Refusal('identity_required', 'We must verify your identity before you can accept this role.');
  if (role === 'trade' || (await officersToInvite(ctx, account)).some(officer => isSamePerson(person, officer)))
    return null;
  return new Refusal(
    'not_permitted',
    "Your name and date of birth match none of this account's trustees or directors. Ask its admin to correct them.",
  );
}
