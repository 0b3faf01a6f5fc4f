import { models } from './models.js';
import { createPerformanceReader } from './readPerformance.js';
import { performanceQuery, performanceSchema } from './schemas.js';

function setup(ctx) {
  const readPerformance = createPerformanceReader(ctx);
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
