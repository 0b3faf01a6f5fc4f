import { HOUR_MS } from '#core/calendar/dates';
import { blockersIn } from './blockers.js';
import { addDeletionQueueRoute } from './consoleRoutes.js';
import { models } from './models.js';
import { privacyOperations } from './operations.js';
import { purgeRecords, sealedRecords } from './retainedRecords.js';
import { addPrivacyRoutes } from './routes.js';
import { registerSurrenders } from './surrender.js';

/** Export and deletion reach every other area through its `exportUser`, `closingBlockers`, `retainUser` and `eraseUser`. */
export const privacyArea = {
  name: 'privacy',
  needs: [
    'db',
    'jobs',
    'rateLimits',
    'operations',
    'http',
    'mail',
    'auth',
    'access',
    'approvals',
    'notifications',
    'instruments',
    'controls',
    'prices',
    'books',
    'accounts',
    'secondApprovals',
    'onboarding',
    'members',
    'paper',
    'system',
  ],
  models,
  operations: privacyOperations,
  setup(ctx) {
    addPrivacyRoutes(ctx);
    registerSurrenders(ctx);
    addDeletionQueueRoute(ctx);
    ctx.jobs.add({ name: 'purge_retained_records', everyMs: HOUR_MS, run: now => purgeRecords(ctx, now) });
    ctx.hooks.on({ sealedColumns: () => [sealedRecords(ctx)] });
    return { blockersIn: account => blockersIn(ctx, [account]) };
  },
};
