import { Op, UniqueConstraintError } from 'sequelize';
import { RECOVERY_WAIT_HOURS } from '#core/auth/security';
import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { found, Refusal } from '#core/refusal';
import { wrongCredentials } from '#identity/auth';
import { approvedMail, cancelledMail, warnHolder } from './notices.js';

const USABLE_MS = 7 * DAY_MS;
export const CUSTOMER = 'customer';

/**
 * Giving a login back to someone who has lost its mailbox or its authenticator. No one reviewer can hand it to a
 * stranger: two must each check the person, the holder is warned and has days to stop it, and staff never hold a code.
 */
export function createRecoveries(ctx) {
  const { db, clock, auth } = ctx;
  const { Recovery, User } = db.models;
  const underWay = () => ({ ended_at: null, expires_at: { [Op.gt]: clock.now() } });
  const checkBy = (reviewer, { method, note }) => ({ reviewer, method, note, at: clock.now() });
  const log = (actor, verb, { id, user_id: userId }, { method, note } = {}) =>
    ctx.operations.record({
      actor,
      action: `${verb}-recovery`,
      subject: userId,
      detail: { recovery_id: id, method, note },
    });

  async function checkImpartial(user, email, actor) {
    if (user.email === actor) throw new Refusal('own_case', 'Other reviewers must recover your own login');
    if (email === user.email) return;
    const isReviewers = (await ctx.reviewers.list()).some(reviewer => reviewer.email === email);
    if (isReviewers || (await auth.findUser(email)))
      throw new Refusal('already_registered', 'That address belongs to a reviewer or another login', {
        field: 'email',
      });
  }

  const change = (id, work) =>
    db.transaction(async () => {
      const recovery = found(await Recovery.findByPk(id, { lock: true }), 'Recovery');
      if (recovery.ended_at || recovery.expires_at <= clock.now())
        throw new Refusal('wrong_state', 'This recovery has already ended');
      await work(recovery);
      auth.announce(recovery.user_id);
      return recovery.get({ plain: true });
    });

  const cancel = (id, actor, reason) =>
    change(id, async recovery => {
      if (recovery.status === 'approved') await ctx.mail.send(cancelledMail(recovery));
      await recovery.update({ status: 'cancelled', ended_at: clock.now() });
      await log(actor, 'cancel', recovery, { note: reason });
    });

  const complete = id =>
    change(id, async recovery => {
      const { user_id: userId, email } = recovery;
      await recovery.update({ status: 'completed', ended_at: clock.now() });
      const holder = await auth.findUser(email);
      if (holder && holder.id !== userId) throw wrongCredentials();
      if (!holder) await auth.moveTo(userId, email);
      if (recovery.removes_authenticator) await auth.authenticators.remove(userId);
      await log(CUSTOMER, 'complete', recovery);
    });

  return {
    cancel,
    underWayFor: userId => Recovery.findOne({ where: { user_id: userId, ...underWay() }, raw: true }),

    async open(
      userId,
      { email: newEmail, removes_authenticator: removes, is_taken_over: isTakenOver, ...check },
      actor,
    ) {
      const user = found(await User.findOne({ where: { id: userId, email: { [Op.ne]: null } } }), 'Customer');
      const email = newEmail ?? user.email;
      await checkImpartial(user, email, actor);
      if (!(await ctx.onboarding.verifiedPerson(userId)))
        throw new Refusal('identity_required', 'This customer was never verified, so there is no identity to check');
      // Whoever has taken a login over could add an authenticator during the wait.
      const removesAuthenticator = isTakenOver || (removes && Boolean(await auth.authenticators.find(userId)));
      if (email === user.email && !removesAuthenticator)
        throw new Refusal('nothing_to_recover', 'Give a new address, or remove an authenticator that they have');

      const readyAt = new Date(clock.now().getTime() + RECOVERY_WAIT_HOURS * HOUR_MS);
      return db.transaction(async () => {
        const recovery = await Recovery.create({
          user_id: userId,
          email,
          removes_authenticator: removesAuthenticator,
          is_taken_over: isTakenOver,
          status: 'pending',
          checks: [checkBy(actor, check)],
          created_at: clock.now(),
          ready_at: readyAt,
          expires_at: new Date(readyAt.getTime() + USABLE_MS),
        }).catch(error => {
          if (!(error instanceof UniqueConstraintError)) throw error;
          throw new Refusal('wrong_state', 'A recovery is already under way for this customer or address');
        });
        await log(actor, 'open', recovery, check);
        await warnHolder(ctx, user, recovery);
        auth.announce(userId);
        return recovery.get({ plain: true });
      });
    },

    approve: (id, check, actor) =>
      change(id, async recovery => {
        if (recovery.status !== 'pending') throw new Refusal('wrong_state', 'This recovery is already approved');
        if (recovery.checks[0].reviewer === actor)
          throw new Refusal('not_permitted', 'You opened this recovery, so another reviewer must approve it');
        await checkImpartial(await User.findByPk(recovery.user_id), recovery.email, actor);
        await recovery.update({ status: 'approved', checks: [...recovery.checks, checkBy(actor, check)] });
        await log(actor, 'approve', recovery, check);
        await ctx.mail.send(approvedMail(recovery));
      }),

    async readyFor(email) {
      // It may have been stopped since the backup.
      if (ctx.restoreHold.isHeld()) return null;
      const where = { email, status: 'approved', ready_at: { [Op.lte]: clock.now() }, ...underWay() };
      const recovery = await Recovery.findOne({ where, raw: true });
      if (!recovery) return null;
      const holder = await auth.findUser(email);
      return holder && holder.id !== recovery.user_id ? null : { ...recovery, complete: () => complete(recovery.id) };
    },

    async expire(now) {
      const where = { ended_at: null, expires_at: { [Op.lte]: now } };
      return (await Recovery.update({ status: 'expired', ended_at: now }, { where }))[0];
    },
  };
}
