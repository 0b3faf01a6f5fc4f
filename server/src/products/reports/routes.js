import { sydneyDate } from '#core/calendar/dates';
import { dollarsSchema } from '#core/reports/inputs';
import { date, z } from '#platform/http';
import { recheck } from './announceStatements.js';
import { REPORT_FILES, REPORTS } from './kinds.js';
import { checkReportable, yearsOf } from './makeReport.js';
import { year } from './schemas.js';

export function addReportRoutes(ctx, maker) {
  const { accountRoute } = ctx.access;

  accountRoute(
    {
      path: '/reports',
      summary: 'The financial years that an account can report on, newest first',
      response: z.object({ years: z.array(z.number().int()), today: date }),
    },
    account => ({ years: yearsOf(account, ctx.clock.now()), today: sydneyDate(ctx.clock.now()) }),
  );

  for (const report of REPORTS) {
    const { name, title, query, response } = report;
    accountRoute({ path: `/reports/${name}`, summary: title, query, response }, (account, request) =>
      maker.figures(account, report, request.query),
    );
  }

  for (const file of REPORT_FILES) {
    const summary = `${file.title} as a ${file.format.toUpperCase()} file`;
    accountRoute(
      { path: `/reports/${file.file}`, summary, query: file.query, produces: file.type },
      (account, request) => maker.file(account, file, request.query),
    );
  }

  accountRoute(
    {
      method: 'put',
      path: '/reports/earlier-losses',
      action: 'manage',
      summary: 'Enter the net capital losses, made outside Brolga, that are brought into a year',
      body: z.object({ year, amount: dollarsSchema }),
    },
    async (account, { body }) => {
      checkReportable(account);
      await ctx.db.models.EarlierLoss.upsert({ ...body, account_id: account.id });
      await recheck(ctx, { account_id: account.id });
    },
  );
}
