import { invitationTerms } from '#core/invitations';
import { roleOf, ROLES, rolesIn } from '#core/members';
import { found } from '#core/refusal';
import { id, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { accountSchema } from '#money/accounts';
import { obstacleTo, officersToInvite } from './eligibility.js';
import { acceptInvitation, endInvitation, invite } from './invitations.js';
import { invitationSchema, membersSchema, ownInvitationsSchema, removalSchema } from './schemas.js';

export async function listMembers(ctx, account) {
  const roles = rolesIn(account);
  const users = await ctx.db.models.User.findAll({ where: { id: Object.keys(roles) }, order: ['email'], raw: true });
  const members = await Promise.all(
    users.map(async ({ id, email }) => ({
      user_id: id,
      email,
      name: (await ctx.onboarding.verifiedPerson(id))?.legal_name ?? null,
      role: roles[id],
    })),
  );
  return members.sort((a, b) => ROLES.indexOf(b.role) - ROLES.indexOf(a.role));
}

async function present(ctx, invitations) {
  const holders = await ctx.onboarding.holderNames(invitations.map(invitation => invitation.account));
  const nameOf = await ctx.access.namesOf(invitations.map(invitation => invitation.invited_by));
  return invitations.map(invitation => ({
    ...invitation,
    account_name: holders.get(invitation.account_id),
    account_type: invitation.account.type,
    invited_by_name: nameOf(invitation.invited_by),
  }));
}

export function addMemberRoutes(ctx, removals) {
  const { Invitation } = ctx.db.models;
  const { accountRoute, routesUnder } = ctx.access;
  const inviting = ctx.rateLimits.define({ name: 'invitations', points: 100, seconds: 3600 });
  const openInvitations = async where =>
    present(ctx, await Invitation.scope('withAccount', { method: ['openAt', ctx.clock.now()] }).findAll({ where }));

  accountRoute(
    { path: '/members', summary: 'Who can see the account', response: membersSchema },
    async (account, { user }) => ({
      items: await listMembers(ctx, account),
      invitations: await openInvitations({ account_id: account.id }),
      officers: roleOf(account, user.id) === 'admin' ? await officersToInvite(ctx, account) : [],
    }),
  );

  accountRoute(
    {
      method: 'post',
      path: '/members',
      action: 'manage',
      summary: 'Invite a person by e-mail, whether or not they have a login',
      body: invitationTerms.extend({ approval: approvalSchema }),
      response: invitationSchema,
      status: 201,
    },
    async (account, request) => {
      await inviting.spend(request.user.id);
      return (await present(ctx, [await invite(ctx, account, request.body, request)]))[0];
    },
  );

  const removalRoute = route =>
    accountRoute({ ...route, method: 'delete', response: removalSchema }, async (account, { user, params }) => ({
      awaits_approval: await removals.request(account, params.user_id ?? user.id, user),
    }));
  removalRoute({
    path: '/members/:user_id',
    params: z.object({ id, user_id: id }),
    action: 'manage',
    summary: 'Remove a member',
  });
  removalRoute({ path: '/membership', action: 'view', summary: 'Leave an account' });

  routesUnder('/invitations', Invitation)(
    { method: 'delete', action: 'manage', summary: 'Withdraw an invitation' },
    invitation => endInvitation(ctx, invitation),
  );

  ctx.http.route(
    {
      path: '/me/invitations',
      summary: "Open invitations to the user's e-mail address",
      response: ownInvitationsSchema,
    },
    async ({ user }) => {
      const withObstacle = async each => ({ ...each, obstacle: (await obstacleTo(ctx, user, each))?.toJSON() ?? null });
      return { items: await Promise.all((await openInvitations({ email: user.email })).map(withObstacle)) };
    },
  );

  // An invitee is not a member yet, so their address is what lets them in.
  const inviteeRoute = (answer, route, handle) =>
    ctx.http.route({ ...route, method: 'post', path: `/invitations/:id/${answer}` }, async ({ user, params }) => {
      const invitation = await Invitation.scope('withAccount').findOne({ where: { id: params.id, email: user.email } });
      return handle(found(invitation, 'Invitation'), user);
    });
  inviteeRoute('accept', { summary: 'Join the account', response: accountSchema }, async (invitation, user) => {
    const account = await acceptInvitation(ctx, invitation, user);
    return ctx.accounts.value({ ...account, role: roleOf(account, user.id) });
  });
  inviteeRoute('decline', { summary: 'Decline an invitation' }, invitation => endInvitation(ctx, invitation));
}
