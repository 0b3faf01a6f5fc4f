import { followCorporateAction } from '../plans/followCorporateAction.js';
import { sourceColumns } from '../plans/models.js';
import { createSourceStore } from '../plans/sources.js';
import { addBasketRoutes } from './routes.js';

/** A basket is a plan without a schedule or a carry, and shares its runs. */
function setup(ctx) {
  const store = createSourceStore(ctx, ctx.db.define('Basket', 'baskets', sourceColumns()));
  addBasketRoutes(ctx, store);
  return {
    onCorporateAction: action => followCorporateAction(ctx, 'baskets', action),
    exportUser: async user => ({ baskets: await store.exportUser(user) }),
    eraseUser: user => store.eraseUser(user),
  };
}

export const basketsArea = { name: 'baskets', setup };
