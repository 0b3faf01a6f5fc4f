import { Op } from 'sequelize';
import { approvalSubject } from '#core/approvalSubject';
import { ORDER_TABS } from '#core/orders/states';
import { found } from '#core/refusal';
import { idParams, listOf, pageQuery, readSeqPage, symbol, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { createDraft, draftAsOrder, submitDraft, withdrawDraft } from './drafts.js';
import { tooLateTo } from './endOrder.js';
import { presentOrder } from './presentOrder.js';
import { orderDetailSchema, orderRequestSchema, orderSchema } from './schemas.js';
import { acknowledgedSchema } from './warningGuard.js';

const TAB_FILTERS = {
  open: { ended_at: null },
  filled: { ended_at: { [Op.ne]: null }, filled_qty: { [Op.gt]: 0 } },
  cancelled: { status: ['cancelled', 'rejected'] },
};

const UNPLACED_DRAFT = `
  SELECT draft.terms, accounts.* FROM order_drafts draft JOIN accounts ON accounts.id = (draft.terms ->> 'account_id')::uuid
  WHERE draft.id = $1 AND draft.user_id = $2 AND NOT EXISTS (SELECT FROM orders WHERE orders.id = $1)`;

export function addOrderRoutes(ctx) {
  const { http, db } = ctx;
  const { Order, OrderDraft, Fill, OrderEvent } = db.models;
  const drafting = ctx.rateLimits.define({
    name: 'orders',
    points: ctx.settings.BROLGA_ORDERS_PER_MINUTE,
    seconds: 60,
  });
  const findOwn = (model, user, id) => model.findOne({ where: { id, user_id: user.id }, raw: true });

  const readDetail = (user, id) =>
    db.snapshot(async () => {
      const order =
        (await findOwn(Order, user, id)) ?? draftAsOrder(ctx, found(await findOwn(OrderDraft, user, id), 'Order'));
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
  });

  http.route(
    {
      method: 'post',
      path: '/accounts/:id/orders',
      summary: 'Price an order as a draft',
      params: idParams,
      body: orderRequestSchema,
      response: orderSchema,
      status: 201,
    },
    async ({ user, params, body }) => {
      await drafting.spend(user.id);
      const draft = await createDraft(ctx, user, await ctx.access.owned(user, params.id), body);
      return presentOrder(ctx, draftAsOrder(ctx, draft));
    },
  );

  http.route(
    {
      method: 'post',
      path: '/orders/:id/submit',
      summary: 'Place an approved draft. Repeating it gives the same order.',
      params: idParams,
      body: z.object({ approval: approvalSchema, acknowledged: acknowledgedSchema }),
      response: orderSchema,
    },
    async ({ user, session, params: { id }, body: { approval, acknowledged } }) => {
      const unplaced = await db.one(UNPLACED_DRAFT, [id, user.id]);
      if (!unplaced) return presentOrder(ctx, found(await findOwn(Order, user, id), 'Order'));
      const { terms, ...account } = unplaced;
      await ctx.approvals.verify({ user, session, approval, subject: approvalSubject('order', { id }) });
      return presentOrder(ctx, await submitDraft(ctx, { user, account, draft: { id, terms }, acknowledged }));
    },
  );

  http.route(
    {
      method: 'post',
      path: '/orders/:id/cancel',
      summary: 'Cancel an order, or withdraw a draft',
      params: idParams,
      response: orderDetailSchema,
    },
    async ({ user, params: { id } }) => {
      const order = await findOwn(Order, user, id);
      if (order) await ctx.orders.cancel([order], 'user');
      else await withdrawDraft(ctx, found(await findOwn(OrderDraft, user, id), 'Order'));
      const detail = await readDetail(user, id);
      return detail.status === 'filled' ? { ...detail, status_note: tooLateTo('cancel') } : detail;
    },
  );

  http.route(
    {
      method: 'get',
      path: '/orders/:id',
      summary: 'An order with its fills and timeline',
      params: idParams,
      response: orderDetailSchema,
    },
    ({ user, params }) => readDetail(user, params.id),
  );

  http.route(
    {
      method: 'get',
      path: '/accounts/:id/orders',
      summary: "An account's orders, newest first",
      params: idParams,
      query: pageQuery.extend({
        tab: z
          .enum([...ORDER_TABS, 'all'])
          .default('all')
          .describe('An order that was cancelled after it traded in part is both filled and cancelled'),
        symbol: symbol.optional(),
      }),
      response: listOf(orderSchema),
    },
    async ({ user, params, query }) => {
      const account = await ctx.access.owned(user, params.id);
      const where = {
        account_id: account.id,
        ...TAB_FILTERS[query.tab],
        ...(query.symbol && { symbol: query.symbol }),
      };
      const page = await readSeqPage(Order, where, query);
      return { ...page, items: page.items.map(row => presentOrder(ctx, row)) };
    },
  );
}
