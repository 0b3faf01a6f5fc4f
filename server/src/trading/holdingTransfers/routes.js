import { listOf, pageQuery, readSeqPage, symbol, z } from '#platform/http';
import { giveCosts } from './costs.js';
import { parcelHistory } from './parcelHistory.js';
import { presentMoves, presentTransfers, readMove } from './presentMoves.js';
import { cancelMove, requestMove } from './requestMove.js';
import { moveSchema, newCosts, newMove, newTransfer, transferSchema } from './schemas.js';

const MAKING = { method: 'post', action: 'move', status: 201 };

export function addMoveRoutes(ctx) {
  const { HoldingMove, HoldingTransfer } = ctx.db.models;
  const { accountRoute, routesUnder } = ctx.access;
  const moveRoute = routesUnder('/moves', HoldingMove, { what: 'Move' });
  const transferRoute = routesUnder('/holding-transfers', HoldingTransfer, { what: 'Holding transfer' });
  const readTransfer = async ({ id }) =>
    (await presentTransfers(ctx, [await HoldingTransfer.findByPk(id, { raw: true })]))[0];
  const listing =
    (Model, present) =>
    async (account, { query: { limit, cursor, ...filters } }) => {
      const page = await readSeqPage(Model, { ...filters, account_id: account.id }, { limit, cursor });
      return { ...page, items: await present(ctx, page.items) };
    };

  accountRoute(
    {
      ...MAKING,
      path: '/moves',
      summary: 'Move several holdings from or to another firm, with one approval',
      body: newMove,
      response: moveSchema,
    },
    async (account, request) => readMove(ctx, await requestMove(ctx, account, request.body, request)),
  );
  accountRoute(
    { path: '/moves', summary: 'Requests to move holdings', query: pageQuery, response: listOf(moveSchema) },
    listing(HoldingMove, presentMoves),
  );
  moveRoute({ summary: 'One move, with a transfer for each holding', response: moveSchema }, ({ id }) =>
    readMove(ctx, id),
  );
  moveRoute(
    {
      method: 'post',
      path: '/cancel',
      action: 'move',
      summary: 'Cancel a move that has not gone to the other firm',
      response: moveSchema,
    },
    move => cancelMove(ctx, move).then(() => readMove(ctx, move.id)),
  );
  moveRoute(
    { path: '/parcels.csv', summary: 'The dates and costs of the parcels that moved', produces: 'text/csv' },
    async ({ id, account_id: accountId }) => {
      await ctx.hooks.beforeReadingCosts(accountId);
      return parcelHistory(await readMove(ctx, id));
    },
  );

  accountRoute(
    {
      ...MAKING,
      path: '/holding-transfers',
      summary: 'Move one holding from or to another firm',
      body: newTransfer,
      response: transferSchema,
    },
    async (account, request) => {
      const { symbol: moving, qty, parcels, ...terms } = request.body;
      const move = { ...terms, holdings: [{ symbol: moving, qty, parcels }] };
      return readTransfer({ id: await requestMove(ctx, account, move, request) });
    },
  );
  accountRoute(
    {
      path: '/holding-transfers',
      summary: 'Each holding that has moved, or was asked to',
      query: pageQuery.extend({ symbol: symbol.optional(), lacks_costs: z.stringbool().optional() }),
      response: listOf(transferSchema),
    },
    listing(HoldingTransfer, presentTransfers),
  );
  transferRoute({ summary: 'One holding transfer', response: transferSchema }, readTransfer);
  transferRoute(
    {
      method: 'put',
      path: '/parcels',
      action: 'move',
      summary: 'Give or correct the costs of a transfer in, in the units that moved. Sales since are restated.',
      body: newCosts,
      response: transferSchema,
    },
    (transfer, request) => giveCosts(ctx, transfer, request.body, request).then(() => readTransfer(transfer)),
  );
}
