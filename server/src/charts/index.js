import { JSONB, key, TEXT, UUID } from '../db/columns.js';
import { addChartRoutes } from './routes.js';

function setup(ctx) {
  const { db } = ctx;
  const ChartLayout = db.define('ChartLayout', 'chart_layouts', {
    user_id: key(UUID),
    symbol: key(TEXT),
    indicators: JSONB,
    drawings: JSONB,
  });
  addChartRoutes(ctx);

  async function rescaleDrawings(symbol, { from, to }) {
    const rescale = point => ({ ...point, price: (point.price * from) / to });
    for (const layout of await ChartLayout.findAll({ where: { symbol }, lock: true })) {
      const drawings = layout.drawings.map(drawing => ({ ...drawing, points: drawing.points.map(rescale) }));
      await layout.update({ drawings });
    }
  }

  const moveLayouts = (symbol, newSymbol) =>
    db.query(
      `WITH moved AS (DELETE FROM chart_layouts WHERE symbol = $1 RETURNING *)
       INSERT INTO chart_layouts SELECT user_id, $2, indicators, drawings FROM moved ON CONFLICT DO NOTHING`,
      [symbol, newSymbol],
    );

  return {
    async onCorporateAction({ kind, symbol, new_symbol, ratio }) {
      if (kind === 'split') await rescaleDrawings(symbol, ratio);
      if (kind === 'symbol_change') await moveLayouts(symbol, new_symbol);
    },
    exportUser: async user => ({
      chart_layouts: await ChartLayout.findAll({ where: { user_id: user.id }, order: ['symbol'], raw: true }),
    }),
    eraseUser: user => ChartLayout.destroy({ where: { user_id: user.id } }),
  };
}

export const chartsArea = { name: 'charts', setup };
