import { JSONB, key, TEXT, UUID } from '../db/columns.js';
import { createLayouts } from './layouts.js';
import { addChartRoutes } from './routes.js';

function setup(ctx) {
  const { db } = ctx;
  const ChartLayout = db.define('ChartLayout', 'chart_layouts', {
    user_id: key(UUID),
    symbol: key(TEXT),
    indicators: JSONB,
    drawings: JSONB,
  });
  const layouts = createLayouts(ctx);
  addChartRoutes(ctx, layouts);

  return {
    async onCorporateAction(action) {
      if (action.kind === 'split') await layouts.followSplit(action);
      if (action.kind === 'symbol_change') await layouts.followSymbol(action);
    },
    exportUser: async user => ({
      chart_layouts: await ChartLayout.findAll({ where: { user_id: user.id }, order: ['symbol'], raw: true }),
    }),
    eraseUser: user => ChartLayout.destroy({ where: { user_id: user.id } }),
  };
}

export const chartsArea = { name: 'charts', setup };
