import { createLayouts } from './layouts.js';
import { models } from './models.js';
import { addChartRoutes } from './routes.js';

function setup(ctx) {
  const { db } = ctx;
  const { ChartLayout } = db.models;
  const layouts = createLayouts(ctx);
  addChartRoutes(ctx, layouts);

  ctx.hooks.on({
    async onCorporateAction(action) {
      if (action.kind === 'split') await layouts.followSplit(action);
      if (action.kind === 'symbol_change') await layouts.followSymbol(action);
    },
  });
  ctx.access.addPersonalRows(ChartLayout, { exported: true, erased: true, order: ['symbol'] });
}

export const chartsArea = { name: 'charts', needs: ['db', 'http', 'access', 'instruments', 'prices'], models, setup };
