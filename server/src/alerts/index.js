import { DECIMAL, INSTANT, serial, TEXT, UUID, uuidKey } from '../db/columns.js';
import { followCorporateAction } from './manageAlerts.js';
import { addAlertRoutes } from './routes.js';
import { watchLevels } from './watchLevels.js';

function setup(ctx) {
  const Alert = ctx.db.define('Alert', 'alerts', {
    id: uuidKey(),
    seq: serial(),
    user_id: UUID,
    symbol: TEXT,
    direction: TEXT,
    level: DECIMAL,
    state: TEXT,
    created_at: INSTANT,
    armed_at: INSTANT,
    outdated_price: DECIMAL,
    fired_at: INSTANT,
    fired_price: DECIMAL,
  });
  addAlertRoutes(ctx);

  return {
    ...watchLevels(ctx),
    onCorporateAction: action => followCorporateAction(ctx, action),
    exportUser: async user => ({
      alerts: await Alert.findAll({ where: { user_id: user.id }, order: ['seq'], raw: true }),
    }),
    eraseUser: user => Alert.destroy({ where: { user_id: user.id } }),
  };
}

export const alertsArea = { name: 'alerts', setup };
