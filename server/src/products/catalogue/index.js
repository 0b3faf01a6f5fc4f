import { readFunds } from './readFunds.js';
import { createResearch } from './research.js';
import { addCatalogueRoutes } from './routes.js';
import { createSnapshots } from './snapshot.js';

export const catalogueArea = {
  name: 'catalogue',
  needs: ['bus', 'http', 'access', 'instruments', 'accounts'],
  setup(ctx) {
    const snapshots = createSnapshots(ctx);
    const research = createResearch(ctx, snapshots);
    const search = async query => (await snapshots.current()).search(query);
    addCatalogueRoutes(ctx, { search, research });
    ctx.hooks.on({ start: snapshots.start, stop: snapshots.stop });

    return { search, get: async symbol => (await readFunds(ctx, [symbol]))[0]?.fund, overlaps: research.overlaps };
  },
};
