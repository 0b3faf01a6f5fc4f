import { randomBytes } from 'node:crypto';
import { Op } from 'sequelize';
import { found, Refusal } from '#core/refusal';
import { sign } from '#platform/runtime';
import { codeMail, hashPassword, isPassword, signedOut, wrongCredentials } from '#identity/auth';

export const SHIFT_SECONDS = 10 * 3600;

/** Reviewers share no table and no kind of token with investors, so neither can pass for the other. */
export function createReviewers(ctx) {
  const { db, settings, clock } = ctx;
  const { Reviewer, ReviewerSession } = db.models;
  ctx.jobs.sweepExpired(ReviewerSession);

  const digestOf = token => sign(settings, 'reviewer sessions', token);

  const withPassword = ({ email, password, address }) =>
    ctx.auth.guess({ target: `reviewer ${email}`, address }, async () => {
      const reviewer = await Reviewer.findOne({ where: { email } });
      return (await isPassword(reviewer?.password_hash, password)) && reviewer;
    });

  async function startSession(reviewer) {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = new Date(Date.now() + SHIFT_SECONDS * 1000);
    await ReviewerSession.create({ digest: digestOf(token), reviewer_id: reviewer.id, expires_at: expiresAt });
    return token;
  }

  return {
    startSession,
    endEverySession: () => ReviewerSession.destroy({ where: {} }),
    list: () => Reviewer.findAll({ attributes: ['email'], order: ['email'], raw: true }),

    async add({ email, password }) {
      const row = { email, password_hash: await hashPassword(password), created_at: clock.now() };
      const [added] = await db.insertRows('reviewers', [row], 'ON CONFLICT DO NOTHING RETURNING id, email');
      if (!added) throw new Refusal('already_registered', `${email} is already a reviewer`);
      return added;
    },

    remove: async email => found(await Reviewer.destroy({ where: { email } }), 'Reviewer'),

    async requestCode({ email, password, address }) {
      if (!(await withPassword({ email, password, address }))) throw wrongCredentials();
      const mail = codeMail('Your Brolga console code', 'sign in to the operations console');
      await ctx.auth.codes.issue({ purpose: 'console', email, address }, mail);
    },

    async signIn({ email, password, code, address }) {
      const reviewer = await withPassword({ email, password, address });
      if (!reviewer) throw wrongCredentials();
      await ctx.auth.codes.redeem({ purpose: 'console', email, code, address });
      return { reviewer, token: await startSession(reviewer) };
    },

    async identify(token = '') {
      const where = { digest: digestOf(token), expires_at: { [Op.gt]: new Date() } };
      const session = await ReviewerSession.findOne({ where, include: 'reviewer' });
      if (!session) throw signedOut();
      const { id, email } = session.reviewer;
      return { reviewer: { id, email }, actor: email, session };
    },

    async changePassword({ reviewer, session }, { current_password: current, password }) {
      const row = await withPassword({ email: reviewer.email, password: current });
      if (!row) throw new Refusal('approval_failed', 'That password is not right');
      await row.update({ password_hash: await hashPassword(password) });
      await ReviewerSession.destroy({ where: { reviewer_id: reviewer.id, digest: { [Op.ne]: session.digest } } });
    },
  };
}
