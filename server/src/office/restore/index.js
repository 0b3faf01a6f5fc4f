import { backupOperation } from './backup.js';
import { restoreOperations } from './operations.js';
import { addRestoreRoutes } from './routes.js';

/** What an operator checks and marks before releasing the hold that follows a restore. */
export const restoreArea = {
  name: 'restore',
  needs: [
    'db',
    'restoreHold',
    'http',
    'links',
    'mail',
    'auth',
    'access',
    'instruments',
    'controls',
    'books',
    'accounts',
    'members',
    'transfers',
    'orders',
    'stops',
    'holdingTransfers',
    'plans',
    'debits',
    'privacy',
    'accountDetails',
  ],
  operations: [backupOperation, ...restoreOperations],
  setup(ctx) {
    addRestoreRoutes(ctx);
    ctx.hooks.on({
      async reviewOrder({ order: { replaces_id: id } }) {
        const original = id && ctx.restoreHold.isHeld() && (await ctx.db.models.Order.findByPk(id, { raw: true }));
        if (original) ctx.restoreHold.checkChangeable(original);
      },
    });
  },
};
