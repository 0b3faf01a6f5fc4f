import { membersWho, roleOf, rolesIn } from '#core/members';
import { found, Refusal } from '#core/refusal';
import { invitationRows } from './invitations.js';
import { leftNotice, removedMail } from './notices.js';
import { copyOwner } from './sql.js';

/** An account without one of its members. An owner's place goes to another admin, `heirId` if that is one. */
function without(account, userId, heirId) {
  const admins = membersWho(account, 'manage').filter(id => id !== userId);
  if (admins.length === 0) throw new Refusal('last_admin', "An account's only admin cannot be removed");
  const ownerId = [account.user_id, heirId].find(id => admins.includes(id)) ?? admins[0];
  const others = Object.entries(rolesIn(account)).filter(([id]) => id !== userId && id !== ownerId);
  return { user_id: ownerId, members: Object.fromEntries(others) };
}

/** The parts of a command that takes a member out of an account, with all that stood on their approval. */
async function prepareRemoval(ctx, account, userId) {
  const { User, Notification } = ctx.db.models;
  const member = found(await User.findByPk(userId, { raw: true }), 'Member');
  const name = (await ctx.onboarding.verifiedPerson(userId))?.legal_name ?? member.email;
  const { load, lapseIn } = await ctx.secondApprovals.prepareLapse(account);
  let changed;

  return {
    name,
    load: [
      ...load,
      ...invitationRows(account),
      ...ctx.hooks.memberRows(account).flat(),
      // This locks the heir too.
      { from: 'accounts', by: { user_id: account.user_id }, acrossTraders: true },
    ],

    removeIn(book, heirId) {
      found(roleOf(book.account, userId), 'Member');
      if (book.account.user_id !== account.user_id)
        throw new Refusal('changed', "This account's admins have just changed. Please try again.");
      const changes = without(book.account, userId, heirId);
      // These come first, while the member still hears of the account and its rows are found under their old owner.
      ctx.accounts.announce(book);
      ctx.hooks.onMemberRemoved(book, userId);
      lapseIn(book, membersWho(changes, 'manage'));
      for (const invitation of book.find('invitations', { account_id: account.id })) {
        if (invitation.invited_by === userId || invitation.email === member.email)
          book.remove('invitations', invitation);
      }
      changed = ctx.accounts.change(book, changes);
      ctx.notifications.write(book, leftNotice(userId, name));
    },

    async alongside() {
      if (!changed) return;
      if (changed.user_id !== account.user_id) {
        await ctx.onboarding.handOver(account, changed.user_id);
        await copyOwner(ctx.db, changed);
        ctx.auth.announce(changed.user_id);
      }
      await ctx.onboarding.dropChanges(account, { user_id: userId });
      await Notification.destroy({ where: { user_id: userId, account_id: account.id } });
      await ctx.mail.send({ to: member.email, ...removedMail(await ctx.onboarding.holderName(account)) });
      ctx.auth.announce(userId);
    },
  };
}

export function createRemovals(ctx) {
  ctx.secondApprovals.register('remove_admin', {
    load: () => [],
    refuse() {},
    async prepareApproval({ account, member_id: memberId }) {
      const removal = await prepareRemoval(ctx, account, memberId);
      const heirOf = request => (request.asked_by === memberId ? request.decided_by : request.asked_by);
      return { ...removal, approve: (book, request) => removal.removeIn(book, heirOf(request)) };
    },
  });

  async function run(account, userId, decide, alongside) {
    const removal = await prepareRemoval(ctx, account, userId);
    const command = { account, load: removal.load, decide: book => decide(book, removal) };
    const [result] = await ctx.books.runTogether([command], async () => {
      await removal.alongside();
      await alongside?.();
    });
    return result;
  }

  const remove = (account, userId, alongside) =>
    run(account, userId, (book, { removeIn }) => removeIn(book), alongside);
  ctx.hooks.on({ onOfficerDropped: remove });

  return {
    /** Removes a member, or asks a second admin where the member is an admin. Says whether it waits for that. */
    request: (account, userId, user) =>
      run(account, userId, (book, { name, removeIn }) => {
        ctx.access.check(user, book.account, userId === user.id ? 'view' : 'manage');
        const request = { account_id: account.id, kind: 'remove_admin', member_id: userId };
        const waits =
          roleOf(book.account, userId) === 'admin' &&
          (book.find('second_approvals', { ...request, status: 'pending' }).length > 0 ||
            ctx.secondApprovals.ask(book, { ...request, user, summary: `Remove ${name} as an admin` }));
        if (!waits) removeIn(book);
        return waits;
      }),

    /**
     * Removes a member with nobody's approval, as a reviewed change of trustees or a deletion does. `alongside()` runs in
     * the same transaction, once the account and its application have passed to another admin if need be.
     */
    remove,
  };
}
