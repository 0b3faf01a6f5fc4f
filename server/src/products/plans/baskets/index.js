import { followCorporateAction } from '../followCorporateAction.js';
import { createSourceStore } from '../sources.js';
import { addBasketRoutes } from './routes.js';

/** A basket is a plan without a schedule or a carry, and shares its runs. */
export function setUpBaskets(ctx) {
  const store = createSourceStore(ctx, ctx.db.models.Basket);
  addBasketRoutes(ctx, store);
  ctx.hooks.on({
    onCorporateAction: action => followCorporateAction(ctx, 'baskets', action),
    exportUser: async user => ({ baskets: await store.exportUser(user) }),
    eraseUser: user => store.eraseUser(user),
  });
}
