import { Op } from 'sequelize';
import { approvalSubject } from '#core/approvalSubject';
import { tooLateTo } from '#core/orders/endings';
import { found } from '#core/refusal';
import { batchedById } from '#platform/db';
import { id, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { draftAsOrder, submitDraft, withdrawDraft } from './drafts.js';
import { presentOrder } from './presentOrder.js';
import { orderDetailSchema, orderRequestSchema, orderSchema } from './schemas.js';
import { unplacedDrafts } from './sql.js';
import { acknowledgedSchema } from './warningGuard.js';

export function addOrderRoutes(ctx) {
  const { http, db } = ctx;
  const { Order, OrderDraft, Fill, OrderEvent } = db.models;
  const drafting = ctx.rateLimits.define({
    name: 'orders',
    points: ctx.settings.BROLGA_ORDERS_PER_MINUTE,
    seconds: 60,
  });
  const { accountRoute } = ctx.access;
  const unplacedDraft = batchedById(ids => unplacedDrafts(db, ids), 'draft_id');
  const orderRoute = ctx.access.routesUnder('/orders', Order, {
    /** Gives the `account`, with its `draft` or, once that is placed, its `order`. */
    async find(id) {
      const { draft_id, terms, ...account } = (await unplacedDraft(id)) ?? {};
      if (terms) return { account, draft: { id: draft_id, terms } };
      const order = await Order.findByPk(id, { include: 'account', raw: true, nest: true });
      return order && { account: order.account, order };
    },
  });

  const readDetail = id =>
    db.snapshot(async () => {
      const order =
        (await Order.findByPk(id, { raw: true })) ?? draftAsOrder(ctx, found(await OrderDraft.findByPk(id), 'Order'));
      return {
        ...presentOrder(ctx, order),
        fills: await Fill.findAll({
          where: { order_id: id, is_busted: false, qty: { [Op.gt]: 0 } },
          order: ['number'],
          raw: true,
        }),
        events: await OrderEvent.findAll({ where: { order_id: id }, order: ['id'], raw: true }),
      };
    });

  http.socketEvent('order_update', {
    from: 'server',
    summary: "One of the user's orders changed",
    schema: orderSchema,
    present: row => ctx.orders.present(row),
  });

  accountRoute(
    {
      method: 'post',
      path: '/orders',
      action: 'trade',
      summary: 'Price an order as a draft',
      body: orderRequestSchema,
      response: orderSchema,
      status: 201,
    },
    async (account, { user, body }) => {
      await drafting.spend(user.id);
      return presentOrder(ctx, draftAsOrder(ctx, await ctx.orders.draft(user, account, body)));
    },
  );

  orderRoute(
    {
      method: 'post',
      path: '/submit',
      action: 'trade',
      summary: 'Place an approved draft. Repeating it gives the same order.',
      body: z.object({ approval: approvalSchema, acknowledged: acknowledgedSchema }),
      response: orderSchema,
    },
    async ({ account, draft, order }, { user, session, params: { id }, body: { approval, acknowledged } }) => {
      if (order) return presentOrder(ctx, order);
      await ctx.approvals.verify({ user, session, approval, subject: approvalSubject('order', { id }) });
      return presentOrder(ctx, await submitDraft(ctx, { user, account, draft, acknowledged, method: approval.method }));
    },
  );

  orderRoute(
    {
      method: 'post',
      path: '/cancel',
      action: 'trade',
      summary: 'Cancel an order, or withdraw a draft',
      response: orderDetailSchema,
    },
    async ({ account, draft, order }, { params }) => {
      await (order ? ctx.orders.cancel([order], 'user') : withdrawDraft(ctx, account, draft));
      const detail = await readDetail(params.id);
      return detail.status === 'filled' ? { ...detail, status_note: tooLateTo('cancel') } : detail;
    },
  );

  orderRoute({ summary: 'An order with its fills and timeline', response: orderDetailSchema }, ({ draft, order }) =>
    readDetail((order ?? draft).id),
  );

  accountRoute(
    {
      method: 'post',
      path: '/orders/cancel',
      action: 'trade',
      summary: "Cancel all of an account's open orders",
      body: z.object({ up_to_id: id.optional().describe('Leaves alone the orders that were placed after this one') }),
      response: z.object({ count: z.int().describe('How many cancels were asked for') }),
    },
    async (account, { body }) => {
      const own = { account_id: account.id };
      const last = body.up_to_id && found(await Order.findOne({ where: { ...own, id: body.up_to_id } }), 'Order');
      const where = { ...own, cancel_requested_at: null, ...(last && { seq: { [Op.lte]: last.seq } }) };
      const open = await Order.scope('open', 'head').findAll({ where });
      await ctx.orders.cancel(open, 'user');
      return { count: open.length };
    },
  );
}
