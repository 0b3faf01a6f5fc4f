import { z } from 'zod';
import { HOUR_MS } from '#core/calendar/dates';
import { orderPages } from '#platform/db';
import { BookedOrder, ORDER_HEAD, orderCommand } from './bookedOrder.js';
import { createDraft, submitDraft } from './drafts.js';
import { requestCancel } from './endOrder.js';
import { models } from './models.js';
import { placementRows, placeReviewed, reviewInBook } from './placeOrder.js';
import { presentOrder } from './presentOrder.js';
import { expireIfDue, requeueIfClosed, requeueIfReopened } from './releaseOrder.js';
import { addOrderRoutes } from './routes.js';
import { warningGuard } from './warningGuard.js';

export { ORDER_HEAD } from './bookedOrder.js';
export {
  cancelReason,
  describeTraded,
  dropReplacement,
  endAsFilled,
  endOrder,
  expiryCause,
  requestCancel,
} from './endOrder.js';
export { placementRows, venueFor } from './placeOrder.js';
export { instructionFor, takeInstruction } from './releaseOrder.js';
export { orderSchema } from './schemas.js';
export { acknowledgedSchema } from './warningGuard.js';

const EXPIRY_BATCH = 200;

function setup(ctx) {
  const { db, books, jobs } = ctx;
  addOrderRoutes(ctx);

  const openOrders = (condition, bind) =>
    db.query(`SELECT ${ORDER_HEAD} FROM orders WHERE ended_at IS NULL AND ${condition}`, bind);
  const actOnEach = (heads, act) => Promise.all(heads.map(head => books.run(orderCommand(ctx, head, act))));

  jobs.add({
    name: 'expire_orders',
    everyMs: 1000,
    // An order that looks unsent may have traded since the backup.
    waitsAfterRestore: true,
    async run(now) {
      const due = await openOrders('cancel_requested_at IS NULL AND expires_at <= $1 ORDER BY expires_at LIMIT $2', [
        now,
        EXPIRY_BATCH,
      ]);
      return (await actOnEach(due, expireIfDue)).length;
    },
  });

  jobs.add({
    name: 'purge_drafts',
    everyMs: HOUR_MS,
    isUpkeep: true,
    run: async () => void (await db.query("DELETE FROM order_drafts WHERE stored_at < now() - interval '7 days'")),
  });

  ctx.hooks.on({
    onClosuresChanged: async () =>
      (
        await actOnEach(
          await openOrders('sent_at IS NULL'),
          order => requeueIfClosed(order) || requeueIfReopened(order),
        )
      ).filter(Boolean).length,

    neededSymbols: async () =>
      (await db.query('SELECT DISTINCT symbol FROM orders WHERE ended_at IS NULL')).map(row => row.symbol),

    exportUser: user => ({
      orders: orderPages(db, db.models.Order, user, 'id'),
      fills: orderPages(db, db.models.Fill, user),
      order_events: orderPages(db, db.models.OrderEvent, user),
    }),
    eraseUser: user => db.models.OrderDraft.destroy({ where: { user_id: user.id } }),
  });

  return {
    present: order => presentOrder(ctx, order),
    draft: (user, account, request) => createDraft(ctx, user, account, request),
    submit: approved => submitDraft(ctx, approved),
    /** Asks to cancel orders, given their rows. The causes are listed in endOrder.js. */
    cancel: (orders, cause) => actOnEach(orders, order => requestCancel(order, cause)),
    openIn: symbols => openOrders('symbol = ANY($1::text[])', [symbols]),

    // For areas that place or cancel orders inside commands of their own.
    marketFor: async symbols => ({ quotes: await ctx.prices.quotes(symbols), fxRate: ctx.prices.fxRate() }),
    rowsFor: (account, symbols, side = 'buy') => symbols.flatMap(symbol => placementRows(account, { symbol, side })),
    /** Refuses before it changes anything, so a caller may catch the refusal and carry on. */
    place: (book, request, market) => placeReviewed(ctx, book, reviewInBook(ctx, book, request, market)),
    booked: (book, id) => new BookedOrder(ctx, book, id),
    command: (head, act, options) => orderCommand(ctx, head, act, options),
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
