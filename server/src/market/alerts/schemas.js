import { conditionSchema, DIRECTIONS } from '#core/alerts/alert';
import { decimal, id, pageQuery, symbol, timestamp, z } from '#platform/http';
import { instrumentSchema } from '#market/instruments';

const state = z.enum(['armed', 'fired']);

export const alertSchema = z
  .object({
    id,
    user_id: id,
    symbol: z.string(),
    direction: z.enum(DIRECTIONS),
    level: decimal,
    state,
    created_at: timestamp,
    fired_at: timestamp.nullable(),
    fired_price: decimal.nullable(),
    instrument: instrumentSchema,
  })
  .openapi('Alert');

export const newAlertSchema = z.object({ symbol, ...conditionSchema.shape });
export const alertsQuery = pageQuery.extend({ symbol: symbol.optional(), state: state.optional() });

export const withInstrument = (ctx, alert) => ({ ...alert, instrument: ctx.instruments.get(alert.symbol) });
