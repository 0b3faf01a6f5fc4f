import { PRICE_PLACES, QTY_PLACES } from '#core/money';
import { TRAIL_PLACES } from '#core/stops/terms';
import { currency, decimal, id, positiveDecimal, retryId, symbol, timestamp, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';

export const stopState = z.enum(['armed', 'triggered', 'cancelled']);

const price = () => positiveDecimal(PRICE_PLACES).nullish();
const terms = {
  qty: positiveDecimal(QTY_PLACES, 20),
  stop_price: price().describe('It fires when the last price and the bid are both at or under this'),
  trail_pct: positiveDecimal(TRAIL_PLACES, 2)
    .nullish()
    .describe('In place of stop_price: how far it stays under the highest last price since it was set'),
  limit_price: price().describe('The limit of its sale. Without one it sells at the market.'),
  target_price: price().describe('If the bid reaches this first, it sells with this limit'),
  approval: approvalSchema,
};

export const newStop = z.object({ id: retryId, symbol, ...terms });
export const stopChange = z.object({ edit_id: retryId, ...terms });

export const stopSchema = z
  .object({
    id,
    account_id: id,
    symbol: z.string(),
    name: z.string(),
    market: z.string(),
    class: z.string(),
    currency,
    is_paper: z.boolean(),
    state: stopState,
    status_note: z.string().describe('What is happening to the stop, in plain words'),
    qty: decimal,
    held_qty: decimal.describe('The units that it has set aside, which a cancel frees'),
    stop_price: decimal.describe('As it now stands'),
    trail_pct: decimal.nullable(),
    high_price: decimal.nullable().describe('The highest last price that a trail has seen'),
    limit_price: decimal.nullable(),
    target_price: decimal.nullable(),
    order_id: id.nullable().describe("Its latest sale, whose source_id is the stop's id"),
    resends: z.int().describe('How often the rest of its sale was sent again after the price ran past it'),
    approved_by: id,
    edit_id: id.nullable().describe('That of its latest change'),
    created_at: timestamp,
    expires_at: timestamp,
    ended_at: timestamp.nullable().describe('When it fired or was cancelled'),
  })
  .openapi('Stop');

export const stopDetailSchema = stopSchema
  .extend({ events: z.array(z.object({ kind: z.string(), message: z.string(), at: timestamp })) })
  .openapi('StopDetail');
