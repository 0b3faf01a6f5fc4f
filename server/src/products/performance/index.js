import { MINUTE_MS } from '#core/calendar/dates';
import { models } from './models.js';
import { createPerformanceReader } from './readPerformance.js';
import { performanceQuery, performanceSchema } from './schemas.js';
import { createMonthStorer } from './storeAhead.js';
import { createTallier } from './tallier.js';

function setup(ctx) {
  const tallier = createTallier(ctx);
  const readPerformance = createPerformanceReader(ctx, tallier);
  const run = createMonthStorer(ctx, tallier);
  ctx.jobs.add({ name: 'store_performance_months', everyMs: 5 * MINUTE_MS, isUpkeep: true, run });
  ctx.access.accountRoute(
    {
      path: '/performance',
      summary: 'The gain in AUD and rates of return over Sydney days. What needs a missing price is null.',
      query: performanceQuery,
      response: performanceSchema,
    },
    (account, { query }) => readPerformance(account, query),
  );
  // They hold nothing that the exported ledger does not.
  ctx.access.addPersonalRows(ctx.db.models.PerformanceMonth, { erased: true });
}

export const performanceArea = {
  name: 'performance',
  needs: [
    'db',
    'bus',
    'jobs',
    'http',
    'access',
    'instruments',
    'prices',
    'dividends',
    'books',
    'transfers',
    'orders',
    'corporateActions',
  ],
  models,
  setup,
};
