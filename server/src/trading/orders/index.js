import { Op } from 'sequelize';
import { z } from 'zod';
import { DAY_MS, HOUR_MS } from '#core/calendar/dates';
import { batchedById, orderPages } from '#platform/db';
import { applyTo, BookedOrder, orderCommand } from './bookedOrder.js';
import { createDrafter, submitDraft } from './drafts.js';
import { models } from './models.js';
import { placementRows, placeReviewed, reviewInBook } from './placeOrder.js';
import { presentOrder } from './presentOrder.js';
import { expireIfDue, requeueIfClosed, requeueIfReopened, sendCommand } from './releaseOrder.js';
import { addOrderRoutes } from './routes.js';
import { HELD_PROCEEDS } from './sql.js';
import { warningGuard } from './warningGuard.js';

export { REPORT_HEAD } from './models.js';
export { openOrderRows, venueFor } from './placeOrder.js';
export { instructionFor } from './releaseOrder.js';
export { orderDetailSchema, orderSchema } from './schemas.js';
export { acknowledgedSchema } from './warningGuard.js';

const EXPIRY_BATCH = 200;
const DRAFTS_KEPT_MS = 7 * DAY_MS;

function setup(ctx) {
  const { db, books, jobs } = ctx;
  const { Order, OrderDraft, Fill, OrderEvent } = db.models;
  addOrderRoutes(ctx);
  ctx.access.addPersonalRows(OrderDraft, { erased: true });

  const OpenOrder = Order.scope('open', 'head');
  const actOnEach = (heads, act) => Promise.all(heads.map(head => books.run(orderCommand(ctx, head, act))));

  jobs.add({
    name: 'expire_orders',
    everyMs: 1000,
    // An order that looks unsent may have traded since the backup.
    waitsAfterRestore: true,
    async run(now) {
      const where = { cancel_requested_at: null, expires_at: { [Op.lte]: now } };
      const due = await OpenOrder.findAll({ where, order: ['expires_at'], limit: EXPIRY_BATCH });
      return (await actOnEach(due, order => expireIfDue(ctx, order))).length;
    },
  });

  jobs.add({
    name: 'purge_drafts',
    everyMs: HOUR_MS,
    isUpkeep: true,
    run: async () =>
      void (await OrderDraft.destroy({ where: { stored_at: { [Op.lt]: new Date(Date.now() - DRAFTS_KEPT_MS) } } })),
  });

  const readOrder = batchedById(ids => Order.findAll({ where: { id: ids }, raw: true }));

  ctx.hooks.on({
    async recallEvent(event, { id, revision }) {
      const order = event === 'order_update' && (await readOrder(id));
      return order?.revision === revision && order;
    },

    async onClosuresChanged() {
      const unsent = await OpenOrder.findAll({ where: { sent_at: null } });
      const moved = await actOnEach(unsent, order => requeueIfClosed(ctx, order) || requeueIfReopened(ctx, order));
      return moved.filter(Boolean).length;
    },

    heldAmountsSql: () => HELD_PROCEEDS,
    neededSymbols: async () =>
      (await Order.scope('open').count({ attributes: ['symbol'], group: 'symbol' })).map(row => row.symbol),
    exportUser: user => ({
      orders: orderPages(db, Order, user, 'id'),
      fills: orderPages(db, Fill, user),
      order_events: orderPages(db, OrderEvent, user),
    }),
  });

  return {
    present: order => presentOrder(ctx, order),
    draft: createDrafter(ctx),
    submit: approved => submitDraft(ctx, approved),
    /** Asks to cancel orders, given their rows. The causes are listed in core's endings.js. */
    cancel: (orders, cause) => actOnEach(orders, order => order.apply('cancel_asked', { cause })),
    openIn: symbols => OpenOrder.findAll({ where: { symbol: symbols } }),

    // For areas that place or cancel orders inside commands of their own.
    marketFor: async symbols => ({ quotes: await ctx.prices.quotes(symbols), fxRate: ctx.prices.fxRate() }),
    rowsFor: (account, symbols, side = 'buy') => symbols.flatMap(symbol => placementRows(account, { symbol, side })),
    /** Refuses before it changes anything, so a caller may catch the refusal and carry on. */
    place: (book, request, market) =>
      placeReviewed(ctx, book, reviewInBook(ctx, book, { isUnattended: true, ...request }, market)),
    cancelIn: (book, { id }, cause) => applyTo(ctx, book, id, 'cancel_asked', { cause }),
    freeProceeds: (book, { id }) => new BookedOrder(ctx, book, id).freeProceeds(),
    command: (head, act, options) => orderCommand(ctx, head, act, options),
    sendCommand: (head, venueTerms) => sendCommand(ctx, head, venueTerms),
    warningGuard: (user, acknowledged) => warningGuard(ctx, user, acknowledged),
  };
}

export const ordersArea = {
  name: 'orders',
  needs: [
    'db',
    'restoreHold',
    'jobs',
    'rateLimits',
    'http',
    'exceptions',
    'auth',
    'access',
    'approvals',
    'notifications',
    'instruments',
    'controls',
    'prices',
    'books',
    'accounts',
  ],
  models,
  settings: {
    BROLGA_ORDERS_PER_MINUTE: z.coerce
      .number()
      .int()
      .min(120)
      .default(1200)
      .describe('How many orders one user may draft in a minute'),
  },
  setup,
};
