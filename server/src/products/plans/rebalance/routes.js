import { found } from '#core/refusal';
import { listOf, pageQuery, readSeqPage } from '#platform/http';
import { SOURCE_KEYS } from '../sources.js';
import { presentRebalances } from './presentRebalance.js';
import { previewRebalance } from './previewRebalance.js';
import { newRebalance, previewRequest, rebalancePreviewSchema, rebalanceSchema } from './schemas.js';
import { startRebalance } from './startRebalance.js';
import { stopRebalance } from './stopRebalance.js';

const TRADING = { method: 'post', action: 'trade' };

/** `stores` are those of plans and of baskets. */
export function addRebalanceRoutes(ctx, stores) {
  const { Rebalance } = ctx.db.models;

  async function read(where) {
    const [rebalance] = await presentRebalances(ctx, await Rebalance.scope('withSource').findAll({ where }));
    return found(rebalance, 'Rebalance');
  }

  for (const store of stores) {
    store.route(
      { path: '/rebalances', summary: 'Its rebalances', query: pageQuery, response: listOf(rebalanceSchema) },
      async ({ id, account_id }, { query }) => {
        const where = { account_id, [SOURCE_KEYS[store.table]]: id };
        const page = await readSeqPage(Rebalance.scope('withSource'), where, query);
        return { ...page, items: await presentRebalances(ctx, page.items) };
      },
    );
    store.route(
      {
        ...TRADING,
        path: '/rebalances/preview',
        summary: 'The sales and buys that would restore its targets, with their fees and capital gain',
        body: previewRequest,
        response: rebalancePreviewSchema,
      },
      (source, { body, user }) => previewRebalance(ctx, source, body, user),
    );
    store.route(
      {
        ...TRADING,
        path: '/rebalances',
        summary: 'Rebalance: sell its own units, then buy with what they bring',
        body: newRebalance,
        response: rebalanceSchema,
        status: 201,
      },
      async (source, request) =>
        read({ id: await startRebalance(ctx, store, source, request.body, request), account_id: source.account_id }),
    );
  }

  const rebalanceRoute = ctx.access.routesUnder('/rebalances', Rebalance);
  rebalanceRoute({ summary: 'One rebalance', response: rebalanceSchema }, ({ id }) => read({ id }));
  rebalanceRoute(
    {
      ...TRADING,
      path: '/cancel',
      summary: 'Stop a rebalance: cancel its open orders, and free its proceeds',
      response: rebalanceSchema,
    },
    rebalance => stopRebalance(ctx, rebalance, 'by_request').then(() => read({ id: rebalance.id })),
  );
}
