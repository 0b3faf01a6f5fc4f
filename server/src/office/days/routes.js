import { sydneyDate } from '#core/calendar/dates';
import { givenDate } from '#core/calendar/schemas';
import { lastEndedDay } from '#core/reconciling/days';
import { date, download, listOf, streamOf, z } from '#platform/http';
import { exportTrades } from './exportTrades.js';
import { figuresOf } from './figures.js';
import { dayHeadSchema, daySchema, figuresSchema } from './schemas.js';
import { readDay, unsignedDays } from './signOffs.js';

const params = z.object({ date: givenDate() });

export function addDayRoutes(ctx) {
  const { http, clock } = ctx;

  http.route(
    {
      path: '/console/days',
      summary: 'The days that wait for a sign-off, oldest first',
      response: listOf(dayHeadSchema, { today: date, last_ended: date }),
    },
    async () => ({
      items: await unsignedDays(ctx),
      today: sydneyDate(clock.now()),
      last_ended: lastEndedDay(ctx.controls.calendar(), clock.now()),
    }),
  );

  http.route(
    { path: '/console/days/:date', summary: "A day's checks and sign-offs", params, response: daySchema },
    request => readDay(ctx, request.params.date),
  );

  http.route(
    {
      path: '/console/days/:date/figures',
      summary: "A Sydney day's fees, GST and tax withheld, and what is payable to each venue over the week from it",
      params,
      response: figuresSchema,
    },
    request => figuresOf(ctx, request.params.date),
  );

  http.route(
    {
      path: '/console/trades',
      summary: 'Every real fill of some Sydney days, as CSV',
      query: z
        .object({ from: givenDate(), to: givenDate() })
        .refine(({ from, to }) => from <= to, { path: ['to'], error: 'must not be before the first day' }),
      produces: 'text/csv',
    },
    async ({ query, actor }) => {
      await ctx.operations.record({ actor, action: 'export-trades', detail: query });
      const filename = `trades-${query.from}-to-${query.to}.csv`;
      return download(streamOf(exportTrades(ctx, query)), { type: 'text/csv; charset=utf-8', filename });
    },
  );
}
