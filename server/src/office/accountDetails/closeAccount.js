import { accountName, checkAccountActive, closureApproval } from '#core/accounts';
import { pathTo } from '#core/paths';
import { Refusal } from '#core/refusal';

const KIND = 'close_account';

export const pendingClosure = account => ({ account_id: account.id, kind: KIND, status: 'pending' });

function checkClosable(account) {
  if (account.type === 'paper') throw new Refusal('paper_account', 'A paper account can be reset, but not closed');
  checkAccountActive(account);
}

async function checkEmpty(ctx, account) {
  const blockers = await ctx.privacy.blockersIn(account);
  if (blockers.length > 0)
    throw new Refusal('holdings_remain', `Only an empty account can be closed. ${blockers.join(' ')}`, { blockers });
}

/** The parts of a command that closes an account for `userId` or, without one, for an operator. */
async function prepareClosure(ctx, account, userId) {
  const { load, lapseIn } = await ctx.secondApprovals.prepareLapse(account);
  let isClosed = false;
  return {
    load: [...load, ...ctx.hooks.memberRows(account).flat()],

    approve(book) {
      checkAccountActive(book.account);
      ctx.hooks.onAccountClosed(book);
      lapseIn(book, [], 'The account was closed.');
      ctx.accounts.change(book, { state: 'closed', closed_at: book.now });
      ctx.notifications.write(book, {
        concerns: 'view',
        kind: 'account_closed',
        title: `${accountName(book.account)} account is closed`,
        body: 'Its plans, debits and invitations have ended. You can still read its reports.',
        link: pathTo.accountDetails(account.id),
      });
      isClosed = true;
    },

    /** Still under the owner's lock, so a deposit or an order is either seen here or finds the account closed. */
    async alongside() {
      if (!isClosed) return;
      await checkEmpty(ctx, account);
      await ctx.db.models.Invitation.destroy({ where: { account_id: account.id } });
      await ctx.onboarding.dropChanges(account);
      await ctx.transfers.mailHolders(userId && { id: userId }, account, {
        subject: 'A Brolga account was closed',
        text: 'It can no longer trade or take deposits. Its reports can still be read.',
      });
      if (userId) await ctx.operations.record({ actor: 'customer', action: 'close-account', subject: account.id });
      ctx.auth.announce(userId ?? account.user_id);
    },
  };
}

/** Repeats a closure that a restore has undone. */
export async function closeAgain(ctx, account) {
  checkClosable(account);
  const { load, approve, alongside } = await prepareClosure(ctx, account);
  await ctx.books.runTogether([{ account, load, decide: approve }], alongside);
}

export function createClosures(ctx) {
  ctx.secondApprovals.register(KIND, {
    load: () => [],
    refuse() {},
    prepareApproval: request => prepareClosure(ctx, request.account, request.asked_by),
  });

  /** Says whether the closure waits for a second admin. Asking again changes nothing. */
  return async function close(account, { user, session, body: { approval } }) {
    if (account.closed_at) return false;
    checkClosable(account);
    await checkEmpty(ctx, account);
    await ctx.approvals.verify({ user, session, approval, subject: closureApproval(account.id) });

    const { load, approve, alongside } = await prepareClosure(ctx, account, user.id);
    function decide(book) {
      if (book.account.closed_at) return false;
      const waits =
        book.find('second_approvals', pendingClosure(account)).length > 0 ||
        ctx.secondApprovals.ask(book, { kind: KIND, user, summary: 'Close this account' });
      if (!waits) approve(book);
      return waits;
    }
    return (await ctx.books.runTogether([{ account, load, decide }], alongside))[0];
  };
}
