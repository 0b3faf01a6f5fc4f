import { actionOf } from '#core/approvalSubject';
import { Refusal } from '#core/refusal';
import { sweepExpired } from '../auth/sweepExpired.js';
import { BIGINT, BLOB, INSTANT, JSONB, key, TEXT, UUID, uuidKey, withDefault } from '../db/columns.js';
import { createChallenges } from './challenges.js';
import { createDeviceKeys } from './deviceKeys.js';
import { createPasskeys } from './passkeys.js';
import { addApprovalRoutes } from './routes.js';

export const approvalsArea = {
  name: 'approvals',
  setup(ctx) {
    const ApprovalKey = ctx.db.define('ApprovalKey', 'approval_keys', {
      id: uuidKey(),
      user_id: UUID,
      method: TEXT,
      name: TEXT,
      public_key: BLOB,
      session_id: UUID,
      credential_id: TEXT,
      transports: JSONB,
      counter: withDefault(BIGINT, 0),
      created_at: INSTANT,
    });
    sweepExpired(
      ctx,
      ctx.db.define('SpentChallenge', 'spent_challenges', { challenge: key(TEXT), expires_at: INSTANT }),
    );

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

    return {
      /** Refuses unless `approval` is this user's consent to exactly `subject`. */
      async verify({ user, session, approval, subject }) {
        if (!approval) throw new Refusal('approval_failed', 'This needs your approval');
        if (approval.method === 'password') return ctx.auth.confirmPassword({ user, session }, approval.password);
        challenges.check(session, subject, approval.challenge);
        if (!(await signers[approval.method].hasSigned({ user, session }, approval))) {
          throw new Refusal('approval_failed', 'We could not verify that approval. Please try again.');
        }
        // A draft only ever becomes one order, so repeating its approval can do nothing and needs no record.
        if (actionOf(subject) !== 'order') await challenges.spend(approval.challenge);
      },
      onPasswordReset: removeKeys,
      exportUser: async user => ({ approval_keys: await keysOf(user) }),
      eraseUser: removeKeys,
    };
  },
};
