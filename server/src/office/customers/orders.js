import { describeOrder } from '#core/orders/progress';
import { found, Refusal } from '#core/refusal';
import { cash, decimal, id, timestamp, z } from '#platform/http';
import { confirmationSchema } from '#trading/confirmations';
import { orderDetailSchema } from '#trading/orders';
import { readVenueMessages } from './venueMessages.js';

const text = z.string().nullable();
const evidenceSchema = z.object({
  ...orderDetailSchema.shape,
  title: z.string(),
  holder: z.string().nullish(),
  venue: z.string(),
  sent_at: timestamp.nullable(),
  approval: z.object({
    at: timestamp.describe('When it was placed'),
    email: text.describe(
      'Who approved it, or its plan or stop. Null for what Brolga placed, and once they are erased.',
    ),
    method: text.describe('How they approved this very order'),
  }),
  at_approval: z
    .object({
      quote: z.object({ bid: decimal, ask: decimal, last: decimal, ts: timestamp }).optional(),
      qty: decimal,
      price: decimal,
      protection_price: decimal.nullish(),
      fx_rate: decimal.nullish(),
      pay_total: cash,
      max_total: cash,
    })
    .nullable()
    .describe('Null for an order that 1.0.0 placed'),
  fills: z.array(z.object({ ...orderDetailSchema.shape.fills.element.shape, is_busted: z.boolean() })),
  messages: z.array(
    z.object({
      direction: z.enum(['unsent', 'sent', 'received', 'statement']),
      at: timestamp,
      kind: z.string(),
      fields: z.record(z.string(), z.string()),
    }),
  ),
  confirmations: z.array(confirmationSchema),
});

const findOrder = async ({ db }, orderId) =>
  found(await db.models.Order.findByPk(orderId, { include: 'account', raw: true, nest: true }), 'Order');

async function readEvidence(ctx, orderId) {
  const { Fill, OrderEvent, User } = ctx.db.models;
  const order = await findOrder(ctx, orderId);
  const ofOrder = { where: { order_id: order.id }, raw: true };
  const approver = await User.findByPk(order.approved_by, { raw: true });
  return {
    ...ctx.orders.present(order),
    title: describeOrder(order, ctx.instruments.get(order.symbol)),
    holder: await ctx.onboarding.holderName(order.account),
    approval: { at: order.submitted_at, email: approver?.email ?? null, method: order.at_approval?.method ?? null },
    fills: await Fill.findAll({ ...ofOrder, order: ['number'] }),
    events: await OrderEvent.findAll({ ...ofOrder, order: ['id'] }),
    messages: await readVenueMessages(ctx.db, order.id),
    confirmations: await ctx.confirmations.of(order),
  };
}

export function addOrderEvidenceRoute(ctx) {
  ctx.http.route(
    {
      path: '/console/orders/:id',
      summary: "An order with its approval, fills, confirmations and the venue's messages",
      response: evidenceSchema,
    },
    ({ params }) => ctx.db.snapshot(() => readEvidence(ctx, params.id)),
  );
}

export const cancelOrderOperation = {
  name: 'cancel-order',
  summary: "Cancel a customer's open order, and tell them",
  positional: ['order_id'],
  input: z.object({
    order_id: id.describe("The order's id"),
    reason: z.string().trim().min(1).max(500).describe('Why, for the log'),
  }),
  async run(ctx, { order_id: orderId }) {
    const order = await findOrder(ctx, orderId);
    if (order.ended_at) throw new Refusal('order_not_open', `That order is already ${order.status}`);
    await ctx.orders.cancel([order], 'staff');
    return { subject: orderId, message: ctx.orders.present(await findOrder(ctx, orderId)).status_note };
  },
};
