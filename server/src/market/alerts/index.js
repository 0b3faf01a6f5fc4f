import { followCorporateAction } from './manageAlerts.js';
import { models } from './models.js';
import { addAlertRoutes } from './routes.js';
import { watchLevels } from './watchLevels.js';

function setup(ctx) {
  addAlertRoutes(ctx);

  ctx.hooks.on({
    ...watchLevels(ctx),
    onCorporateAction: action => followCorporateAction(ctx, action),
  });
  ctx.access.addPersonalRows(ctx.db.models.Alert, { exported: true, erased: true, order: ['seq'] });
}

export const alertsArea = {
  name: 'alerts',
  needs: ['db', 'bus', 'http', 'access', 'notifications', 'instruments', 'controls', 'prices'],
  models,
  setup,
};
