import { Op } from 'sequelize';
import { HOUR_MS } from '#core/calendar/dates';
import { membersWho } from '#core/members';
import { models } from './models.js';
import { forgetInNotices } from './notices.js';
import { createRemovals } from './removal.js';
import { addMemberRoutes, listMembers } from './routes.js';

export { memberSchema } from './schemas.js';

function setup(ctx) {
  const { Invitation, SecondApproval } = ctx.db.models;
  const removals = createRemovals(ctx);
  addMemberRoutes(ctx, removals);

  ctx.jobs.add({
    name: 'forget_invitations',
    everyMs: HOUR_MS,
    isUpkeep: true,
    run: now => Invitation.destroy({ where: { expires_at: { [Op.lte]: now } } }),
  });

  ctx.access.addPersonalRows(Invitation, { erased: true });
  ctx.hooks.on({
    onPasswordReset: user => Invitation.destroy({ where: { invited_by: user.id } }),
    // Whoever holds the old mailbox could otherwise sign up with it and accept them.
    async onEmailChanged(user, formerEmail) {
      const where = { email: formerEmail };
      const accountIds = (await Invitation.findAll({ where, raw: true })).map(invitation => invitation.account_id);
      await Invitation.destroy({ where });
      await ctx.access.emit(accountIds, 'account_update');
    },
    async eraseUser(user) {
      await Invitation.destroy({ where: { email: user.email } });
      await SecondApproval.update({ summary: 'Remove an admin' }, { where: { member_id: user.id } });
      await forgetInNotices(ctx, user.id);
    },
    // That someone is a member is theirs to export. Whose account it is, and what it holds, are not.
    exportUser: async user => ({
      memberships: (await ctx.access.reachedBy(user.id))
        .filter(account => account.user_id !== user.id)
        .map(({ type, role }) => ({ account_type: type, role })),
      invitations: await Invitation.findAll({
        where: { [Op.or]: { email: user.email, invited_by: user.id } },
        attributes: ['email', 'role', 'created_at', 'accepted_at'],
        raw: true,
      }),
    }),
  });

  return {
    list: account => listMembers(ctx, account),
    remove: removals.remove,

    /** Takes a user out of every account that has another admin to carry it on. */
    async leaveAll(userId) {
      for (const account of await ctx.access.reachedBy(userId))
        if (membersWho(account, 'manage').some(id => id !== userId)) await removals.remove(account, userId);
    },
  };
}

export const membersArea = {
  name: 'members',
  needs: [
    'db',
    'jobs',
    'rateLimits',
    'http',
    'mail',
    'auth',
    'access',
    'approvals',
    'notifications',
    'books',
    'accounts',
    'secondApprovals',
    'onboarding',
  ],
  models,
  setup,
};
