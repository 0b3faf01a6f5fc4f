import { Op, Transaction } from 'sequelize';
import { found } from '#core/refusal';
import { checkDeletable } from './blockers.js';
import { requestedMail } from './mails.js';

/** Takes the lock that the books take, so that no money moves until the transaction ends. An erased user is not found. */
export async function lockUser(db, id) {
  const where = { id, email: { [Op.ne]: null } };
  return found(await db.models.User.findOne({ where, lock: Transaction.LOCK.NO_KEY_UPDATE, raw: true }), 'User');
}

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
