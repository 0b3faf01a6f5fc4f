import { drawingSchema, EMPTY_LAYOUT, layoutSchema } from '#core/charts/layout';
import { found, Refusal } from '#core/refusal';
import { id, symbolParams, z } from '../http/schemas.js';

const MAX_LAYOUTS = 1000;

const savedLayoutSchema = z
  .object({ user_id: id, symbol: z.string(), indicators: z.array(z.string()), drawings: z.array(drawingSchema) })
  .openapi('ChartLayout');

export function addChartRoutes(ctx) {
  const { ChartLayout } = ctx.db.models;
  const layoutRoute = { path: '/charts/:symbol', params: symbolParams, response: savedLayoutSchema };
  const keyOf = (user, { symbol }) => ({
    user_id: user.id,
    symbol: found(ctx.instruments.get(symbol), 'Instrument').symbol,
  });

  const save = layout =>
    ctx.db.transaction(async () => {
      await ChartLayout.upsert(layout);
      if ((await ChartLayout.count({ where: { user_id: layout.user_id } })) > MAX_LAYOUTS) {
        throw new Refusal('limit_reached', 'Layouts can be saved for up to 1,000 symbols. Clear another chart first.');
      }
    });

  ctx.http.route(
    { ...layoutRoute, method: 'get', summary: "A symbol's indicators and drawings" },
    async ({ user, params }) => {
      const where = keyOf(user, params);
      return (await ChartLayout.findOne({ where, raw: true })) ?? { ...where, ...EMPTY_LAYOUT };
    },
  );

  ctx.http.route(
    { ...layoutRoute, method: 'put', summary: "Save a symbol's indicators and drawings", body: layoutSchema },
    async ({ user, params, body }) => {
      const where = keyOf(user, params);
      const layout = { ...where, ...body };
      await (body.indicators.length + body.drawings.length > 0 ? save(layout) : ChartLayout.destroy({ where }));
      return layout;
    },
  );
}
