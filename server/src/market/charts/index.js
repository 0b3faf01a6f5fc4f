import { createLayouts } from './layouts.js';
import { models } from './models.js';
import { addChartRoutes } from './routes.js';

function setup(ctx) {
  const { onCorporateAction, ...layouts } = createLayouts(ctx);
  addChartRoutes(ctx, layouts);

  ctx.hooks.on({ onCorporateAction });
  ctx.access.addPersonalRows(ctx.db.models.ChartLayout, { exported: true, erased: true, order: ['symbol'] });
}

export const chartsArea = { name: 'charts', needs: ['db', 'http', 'access', 'instruments', 'prices'], models, setup };
