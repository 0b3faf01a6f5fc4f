import { actionOf } from '#core/approvalSubject';
import { Refusal } from '#core/refusal';
import { createChallenges } from './challenges.js';
import { checkCoolingOff } from './coolingOff.js';
import { createDeviceKeys } from './deviceKeys.js';
import { models } from './models.js';
import { createPasskeys } from './passkeys.js';
import { addApprovalRoutes } from './routes.js';

export { approvalSchema } from './schemas.js';

export const approvalsArea = {
  name: 'approvals',
  needs: ['db', 'bus', 'jobs', 'http', 'mail', 'auth'],
  models,
  setup(ctx) {
    const { ApprovalKey } = ctx.db.models;
    ctx.jobs.sweepExpired(ctx.db.models.SpentChallenge);

    const challenges = createChallenges(ctx, 'approvals');
    const signers = { device_key: createDeviceKeys(ctx), passkey: createPasskeys(ctx) };
    const keysOf = user =>
      ApprovalKey.findAll({
        where: { user_id: user.id },
        attributes: ['id', 'method', 'name', 'session_id', 'created_at'],
        order: [['created_at', 'DESC']],
        raw: true,
      });
    const removeKeys = user => ApprovalKey.destroy({ where: { user_id: user.id } });
    addApprovalRoutes(ctx, { challenges, deviceKeys: signers.device_key, passkeys: signers.passkey, keysOf });

    ctx.hooks.on({
      onPasswordReset: removeKeys,
      exportUser: async user => ({ approval_keys: await keysOf(user) }),
      eraseUser: removeKeys,
    });

    async function checkConsent({ user, session, approval, subject }) {
      if (!approval) throw new Refusal('approval_failed', 'This needs your approval');
      if (approval.method === 'password') return ctx.auth.confirmPassword({ user, session }, approval.password);
      challenges.check(session, subject, approval.challenge);
      if (!(await signers[approval.method].hasSigned({ user, session }, approval))) {
        throw new Refusal('approval_failed', 'We could not verify that approval. Please try again.');
      }
      // A draft only ever becomes one order, so repeating its approval can do nothing and needs no record.
      if (actionOf(subject) !== 'order') await challenges.spend(approval.challenge);
    }

    return {
      /** Refuses unless `approval` is this user's consent to exactly `subject`, and no hold on their login forbids it. */
      async verify(request) {
        await checkConsent(request);
        await checkCoolingOff(ctx, request);
      },
    };
  },
};
