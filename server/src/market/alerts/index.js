import { followCorporateAction } from './manageAlerts.js';
import { models } from './models.js';
import { addAlertRoutes } from './routes.js';
import { watchLevels } from './watchLevels.js';

function setup(ctx) {
  const { Alert } = ctx.db.models;
  addAlertRoutes(ctx);

  ctx.hooks.on({
    ...watchLevels(ctx),
    onCorporateAction: action => followCorporateAction(ctx, action),
    exportUser: async user => ({
      alerts: await Alert.findAll({ where: { user_id: user.id }, order: ['seq'], raw: true }),
    }),
    eraseUser: user => Alert.destroy({ where: { user_id: user.id } }),
  });
}

export const alertsArea = {
  name: 'alerts',
  needs: ['db', 'bus', 'http', 'notifications', 'instruments', 'controls', 'prices'],
  models,
  setup,
};
