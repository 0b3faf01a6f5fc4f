import { MINUTE_MS } from '#core/calendar/dates';
import { models } from './models.js';
import { createRecoveries, CUSTOMER } from './recoveries.js';
import { addRecoveryRoutes } from './routes.js';

function setup(ctx) {
  const { Recovery } = ctx.db.models;
  const recoveries = createRecoveries(ctx);
  addRecoveryRoutes(ctx, recoveries);
  ctx.jobs.add({ name: 'expire_recoveries', everyMs: MINUTE_MS, isUpkeep: true, run: recoveries.expire });

  ctx.access.addPersonalRows(Recovery, { retained: true, erased: true, order: ['seq'] });
  ctx.hooks.on({
    recoveryFor: recoveries.readyFor,
    // Otherwise the mailbox that was left behind could still finish it.
    async onEmailChanged(user) {
      const recovery = await recoveries.underWayFor(user.id);
      if (recovery && !recovery.is_taken_over) await recoveries.cancel(recovery.id, CUSTOMER);
    },
    // Without the new address, since whoever asks may be the one from whom the login is being recovered.
    exportUser: async user => ({
      recoveries: await Recovery.findAll({
        where: { user_id: user.id },
        attributes: ['status', 'removes_authenticator', 'created_at', 'ended_at'],
        order: ['seq'],
        raw: true,
      }),
    }),
  });
}

export const recoveriesArea = {
  name: 'recoveries',
  needs: [
    'db',
    'restoreHold',
    'jobs',
    'operations',
    'http',
    'mail',
    'auth',
    'access',
    'reviewers',
    'notifications',
    'onboarding',
  ],
  models,
  setup,
};
