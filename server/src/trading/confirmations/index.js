import { MINUTE_MS } from '#core/calendar/dates';
import { dec } from '#core/money';
import { orderPages } from '#platform/db';
import { createWorkerPool } from '#platform/runtime';
import { createIssuer } from './issueConfirmations.js';
import { models } from './models.js';
import { addConfirmationRoutes, confirmationsOf } from './routes.js';
import { forgetApprover, queuePartlyFilled } from './sql.js';

export { confirmationSchema } from './routes.js';

/** An order can stay partly filled for months, so what has traded is confirmed once it has been quiet for a while. */
const quietSince = now => new Date(now - 15 * MINUTE_MS);

/** The books only note that a confirmation is due. A job issues it, and its PDF is made when someone asks for it. */
function setup(ctx) {
  const { db, jobs } = ctx;
  const [printer, wordsmith] = [createWorkerPool(ctx), createWorkerPool(ctx)];
  addConfirmationRoutes(ctx, printer);
  jobs.add({
    name: 'confirm_partly_filled',
    everyMs: 5 * MINUTE_MS,
    run: now => queuePartlyFilled(db, quietSince(now)),
  });
  jobs.add({ name: 'issue_confirmations', everyMs: 1000, run: createIssuer(ctx, wordsmith) });

  ctx.hooks.on({
    onOrderEnded(book, order) {
      if (!order.sent_at || order.venue === 'paper') return;
      // An order with nothing filled can still have fills, which were busted.
      const hasTraded =
        dec(order.filled_qty).gt(0) || book.find('fills', { order_id: order.id }).some(fill => dec(fill.qty).gt(0));
      if (hasTraded) book.insert('confirmations_due', { order_id: order.id });
    },
    exportUser: user => ({ confirmations: orderPages(db, db.models.Confirmation, user) }),
    eraseUser: user => forgetApprover(db, user.id),
    stop: () => Promise.all([printer.stop(), wordsmith.stop()]),
  });

  return { of: order => confirmationsOf(ctx, order) };
}

export const confirmationsArea = {
  name: 'confirmations',
  needs: [
    'db',
    'jobs',
    'rateLimits',
    'http',
    'mail',
    'access',
    'disclosures',
    'instruments',
    'controls',
    'onboarding',
    'orders',
  ],
  models,
  setup,
};
