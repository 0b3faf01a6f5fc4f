import { z } from 'zod';
import { givenInstant } from '#core/calendar/schemas';
import { PRICE_PLACES } from '#core/money';
import { found, Refusal } from '#core/refusal';
import { id, positiveDecimal } from '#platform/http';
import { receiveReports } from './receiveReports.js';

const VENUE_QTY_PLACES = 18;
const NEEDS = {
  fill: ['exec_id', 'qty', 'price', 'at'],
  bust: ['exec_id', 'ref_exec_id'],
  correction: ['exec_id', 'ref_exec_id', 'qty', 'price'],
  cancelled: [],
  rejected: [],
  done: [],
};

/** Books one line of a venue's statement just as if the venue had reported it, so a later real report is a repeat. */
export const settleOrderOperation = {
  name: 'settle-order',
  summary: "Book a line of the venue's statement against an order",
  positional: ['order_id', 'kind'],
  input: z.object({
    order_id: id.describe("The order's id"),
    kind: z
      .enum(Object.keys(NEEDS))
      .describe('fill, bust, correction, cancelled, rejected, or done (an order by amount has all its fills)'),
    exec_id: z.string().trim().min(1).max(100).optional().describe("The venue's id for this execution"),
    ref_exec_id: z.string().trim().min(1).max(100).optional().describe('The execution that is busted or corrected'),
    qty: positiveDecimal(VENUE_QTY_PLACES, 18).optional().describe('Units traded'),
    price: positiveDecimal(PRICE_PLACES).optional().describe("The venue's price, before any spread"),
    at: givenInstant.optional().describe('When it traded, such as 2027-01-07T15:04:05Z'),
    confirm: z.boolean().optional().describe('Book a price that is far from both the market and the limit'),
  }),
  async run(ctx, { confirm, ...report }) {
    const missing = NEEDS[report.kind].filter(field => !report[field]);
    if (missing.length > 0) throw new Refusal('invalid_request', `A ${report.kind} needs ${missing.join(', ')}`);
    const read = async () => found(await ctx.db.models.Order.findByPk(report.order_id, { raw: true }), 'Order');
    const before = await read();
    if (!before.sent_at) throw new Refusal('wrong_state', 'That order has not been sent to a venue');

    const line = {
      ...report,
      reason: 'settled from its statement',
      is_from_statement: true,
      is_price_confirmed: confirm,
    };
    await receiveReports(ctx, before.venue, [line]);
    const order = ctx.orders.present(await read());
    return { subject: order.id, message: `The order is ${order.status.replace('_', ' ')}. ${order.status_note}` };
  },
};
