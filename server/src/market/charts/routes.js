import { drawingSchema, layoutEditSchema, layoutSchema } from '#core/charts/layoutSchemas';
import { found } from '#core/refusal';
import { id, timestamp, z } from '#platform/http';

const savedLayoutSchema = z
  .object({
    user_id: id,
    symbol: z.string(),
    indicators: z.array(z.string()),
    drawings: z.array(drawingSchema),
    as_of: timestamp.describe('When this was read. Send it with an edit.'),
    split_at: timestamp.nullable().describe("When the symbol's latest split was applied"),
  })
  .openapi('ChartLayout');

export function addChartRoutes(ctx, layouts) {
  const layoutRoute = (route, act) =>
    ctx.http.route({ ...route, path: '/charts/:symbol', response: savedLayoutSchema }, ({ user, params, body }) =>
      act({ user_id: user.id, symbol: found(ctx.instruments.get(params.symbol), 'Instrument').symbol }, body),
    );

  layoutRoute({ summary: "A symbol's indicators and drawings" }, layouts.read);
  layoutRoute(
    { method: 'put', summary: "Replace a symbol's indicators and drawings", body: layoutSchema },
    layouts.replace,
  );
  layoutRoute(
    { method: 'patch', summary: 'Change some indicators and drawings, and keep the rest', body: layoutEditSchema },
    layouts.edit,
  );
}
