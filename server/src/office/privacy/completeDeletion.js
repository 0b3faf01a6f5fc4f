import { DAY_MS } from '#core/calendar/dates';
import { found, Refusal } from '#core/refusal';
import { checkDeletable } from './blockers.js';
import { completedMail } from './mails.js';
import { lockUser } from './requests.js';
import { retain } from './retainedRecords.js';

const CLOSED_AND_NAMELESS = {
  state: 'closed',
  state_reason: null,
  closed_at: null,
  members: {},
  entity_name: null,
  entity_reg_no: null,
  options_enabled: false,
  crypto_enabled: false,
  yield_enabled: false,
};

/**
 * Leaves the accounts that others carry on. Then checks every blocker again, closes the other accounts, seals the
 * retained record and erases the rest, all or nothing.
 */
export async function completeDeletion(ctx, userId, actor) {
  const { db } = ctx;
  const readRequest = async () => found(await db.models.DeletionRequest.findByPk(userId), 'Deletion request');
  await readRequest();
  await checkDeletable(ctx, await db.models.User.findByPk(userId, { raw: true }));
  await ctx.members.leaveAll(userId);
  const accounts = await ctx.access.ofUser(userId);
  // Otherwise a paper order or option could still fill or expire, and notify the erased user.
  for (const account of accounts) if (account.type === 'paper') await ctx.paper.reset(account);
  const closings = accounts.map(account => ({
    account,
    decide: book => ctx.accounts.change(book, CLOSED_AND_NAMELESS),
  }));

  await ctx.books.runTogether(closings, async () => {
    const user = await lockUser(db, userId);
    const request = await readRequest();
    if ((await ctx.access.reachedBy(userId)).length !== accounts.length) {
      throw new Refusal('try_again', 'This customer has just opened or joined an account. Please try again.', {
        status: 409,
      });
    }
    await checkDeletable(ctx, user);
    const purgeAt = await retain(ctx, user, accounts);
    await ctx.hooks.eraseUser(user);
    await request.update({ completed_at: ctx.clock.now(), completed_by: actor });
    // The outbox forgets this last mail, and the address with it, once it is sent or after a week of trying.
    await ctx.mail.send({ to: user.email, ...completedMail(purgeAt), expiresAt: new Date(Date.now() + 7 * DAY_MS) });
  });
}
