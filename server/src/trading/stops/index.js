import { MINUTE_MS } from '#core/calendar/dates';
import { cancelForAction, followSplit, rescaleStops, stopsHolding, trimStops } from './followHolding.js';
import { ageStops, askAboutRestored, markFired, stopRows } from './manageStops.js';
import { models } from './models.js';
import { addStopRoutes } from './routes.js';
import { keepRest, tendSales } from './sell.js';
import { HELD_FOR_STOPS } from './sql.js';
import { watchQuotes } from './watchQuotes.js';

export { stopRows } from './manageStops.js';

const TEND_JOB = 'tend_stop_sales';

function setup(ctx) {
  const { Stop, StopEvent } = ctx.db.models;
  addStopRoutes(ctx);
  const watcher = watchQuotes(ctx);

  ctx.jobs.add({ name: 'check_stops', everyMs: 1000, run: watcher.checkStanding });
  // A process can die between saving a stop and announcing it.
  ctx.jobs.add({ name: 'reread_stops', everyMs: 15_000, isUpkeep: true, run: watcher.readAll });
  ctx.jobs.add({ name: TEND_JOB, everyMs: 1000, waitsAfterRestore: true, run: now => tendSales(ctx, now) });
  ctx.jobs.add({ name: 'age_stops', everyMs: MINUTE_MS, waitsAfterRestore: true, run: now => ageStops(ctx, now) });
  ctx.jobs.add({ name: 'ask_about_restored_stops', everyMs: 1000, run: () => askAboutRestored(ctx) });

  ctx.hooks.on({
    heldAmountsSql: () => HELD_FOR_STOPS,
    onOrderEnded(book, order) {
      if (order.cancel_cause !== 'stop_gap') return;
      keepRest(ctx, book, order);
      book.announce('wake_job', TEND_JOB);
    },
    setAsideRows: stopRows,
    onHoldingSplit: (book, symbol, split) => rescaleStops(ctx, book, symbol, split),
    onUnitsShort: (book, symbol, cause) => trimStops(ctx, book, symbol, cause),
    memberRows: ({ id }) => [...stopRows(id), { from: 'positions', by: { account_id: id }, where: 'held_qty > 0' }],
    onMemberRemoved(book, userId) {
      for (const stop of stopsHolding(ctx, book, { approved_by: userId }))
        stop.cancelAndTell(
          'The person who approved it can no longer trade in this account, so these units have no stop.',
        );
    },
    beforeCorporateAction: action => cancelForAction(ctx, action),
    onCorporateAction: action => followSplit(ctx, action),
    async exportUser(user) {
      const stops = await Stop.findAll({ where: await ctx.access.inAccountsOf(user), order: ['seq'], raw: true });
      const where = { stop_id: stops.map(stop => stop.id) };
      return { stops, stop_events: await StopEvent.findAll({ where, order: ['id'], raw: true }) };
    },
  });

  return {
    markFired: id => markFired(ctx, id),
    /** For a command that has loaded the account's `stopRows` and positions. */
    cancelAll: (book, reason) => stopsHolding(ctx, book).forEach(stop => stop.finish('cancelled', reason)),
  };
}

export const stopsArea = {
  name: 'stops',
  needs: [
    'db',
    'bus',
    'restoreHold',
    'jobs',
    'http',
    'exceptions',
    'access',
    'approvals',
    'notifications',
    'instruments',
    'controls',
    'prices',
    'books',
    'accounts',
    'orders',
  ],
  models,
  setup,
};
