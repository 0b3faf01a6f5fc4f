import { found } from '#core/refusal';
import { checkDeletable } from './blockers.js';
import { requestedMail } from './mails.js';

/** Takes the lock that the books take, so that no money moves until the transaction ends. An erased user is not found. */
export const lockUser = async (db, userId) =>
  found(await db.one('SELECT * FROM users WHERE id = $1 AND email IS NOT NULL FOR NO KEY UPDATE', [userId]), 'User');

/** Asking again changes nothing. */
export const requestDeletion = (ctx, userId) =>
  ctx.db.transaction(async () => {
    const user = await lockUser(ctx.db, userId);
    await checkDeletable(ctx, user);
    if (user.status === 'deletion_requested') return user;
    await ctx.db.models.DeletionRequest.create({
      user_id: user.id,
      earlier_status: user.status,
      requested_at: ctx.clock.now(),
    });
    await ctx.auth.setStatus(user.id, 'deletion_requested');
    await ctx.mail.send({ to: user.email, ...requestedMail(ctx.settings) });
    return { ...user, status: 'deletion_requested' };
  });

export const withdrawRequest = (ctx, userId) =>
  ctx.db.transaction(async () => {
    const user = await lockUser(ctx.db, userId);
    const request = await ctx.db.models.DeletionRequest.findByPk(userId);
    if (!request) return user;
    await request.destroy();
    await ctx.auth.setStatus(user.id, request.earlier_status);
    return { ...user, status: request.earlier_status };
  });
