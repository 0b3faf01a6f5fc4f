import { createHeldFunds } from './heldFunds.js';
import { readFunds } from './readFunds.js';
import { readReturns } from './readReturns.js';
import { createResearch } from './research.js';
import { addCatalogueRoutes } from './routes.js';
import { createSnapshots } from './snapshot.js';

export { pairOverlapSchema } from './comparisonSchemas.js';

export const catalogueArea = {
  name: 'catalogue',
  needs: ['bus', 'http', 'access', 'instruments', 'prices', 'dividends', 'accounts'],
  setup(ctx) {
    const snapshots = createSnapshots(ctx);
    const research = createResearch(ctx, snapshots);
    addCatalogueRoutes(ctx, { snapshots, research, held: createHeldFunds(ctx, snapshots) });
    ctx.hooks.on({ start: snapshots.start, stop: snapshots.stop });

    return {
      search: async query => (await snapshots.current()).search(query),
      get: async symbol => (await readFunds(ctx, [symbol]))[0]?.fund,
      overlaps: research.overlaps,
      returns: (instruments, period) => readReturns(ctx, instruments, period),
    };
  },
};
