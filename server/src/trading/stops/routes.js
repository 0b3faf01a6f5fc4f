import { listOf, pageQuery, readSeqPage, symbol } from '#platform/http';
import { cancelStop, changeStop, createStop } from './manageStops.js';
import { presentStops } from './presentStops.js';
import { newStop, stopChange, stopDetailSchema, stopSchema, stopState } from './schemas.js';

export function addStopRoutes(ctx) {
  const { db } = ctx;
  const { Stop, StopEvent } = db.models;
  const { accountRoute, routesUnder } = ctx.access;

  const readDetail = (account, id) =>
    db.snapshot(async () => ({
      ...(await presentStops(ctx, account, [await Stop.findByPk(id, { raw: true })]))[0],
      events: await StopEvent.findAll({ where: { stop_id: id }, order: ['id'], raw: true }),
    }));

  const stopRoute = (route, act) =>
    routesUnder('/stops', Stop)({ ...route, response: stopDetailSchema }, async (stop, request) => {
      await act?.(stop, request);
      return readDetail(stop.account, stop.id);
    });

  accountRoute(
    {
      method: 'post',
      path: '/stops',
      action: 'trade',
      summary: 'Set a stop on a holding of shares, an ETF or a coin',
      body: newStop,
      response: stopDetailSchema,
      status: 201,
    },
    async (account, request) => readDetail(account, await createStop(ctx, account, request.body, request)),
  );

  accountRoute(
    {
      path: '/stops',
      summary: "An account's stops, newest first",
      query: pageQuery.extend({ state: stopState.optional(), symbol: symbol.optional() }),
      response: listOf(stopSchema),
    },
    async (account, { query: { limit, cursor, ...filters } }) => {
      const page = await readSeqPage(Stop, { account_id: account.id, ...filters }, { limit, cursor });
      return { ...page, items: await presentStops(ctx, account, page.items) };
    },
  );

  stopRoute({ summary: 'A stop with its timeline' });
  stopRoute(
    {
      method: 'put',
      action: 'trade',
      summary: "Replace an armed stop's terms. A trail keeps its high, and the stop's 90 days start again.",
      body: stopChange,
    },
    (stop, request) => changeStop(ctx, stop, request.body, request),
  );
  stopRoute(
    {
      method: 'post',
      path: '/cancel',
      action: 'trade',
      summary: 'Cancel a stop. One that has already fired stays triggered, and its sale stands.',
    },
    stop => cancelStop(ctx, stop.id),
  );
}
