import { reportLinkSchema, reportLinkSubject } from '#core/reports/inputs';
import { listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { checkReportable } from './makeReport.js';
import { linkSchema, linkUseSchema } from './schemas.js';

const PATH = '/report-links';

export function addLinkRoutes(ctx, links) {
  const { ReportLink, ReportLinkUse } = ctx.db.models;
  const { accountRoute, routesUnder } = ctx.access;
  const linkRoute = routesUnder(PATH, ReportLink, { what: 'Link' });

  accountRoute({ path: PATH, summary: "An account's report links", response: listOf(linkSchema) }, async account => ({
    items: await links.list(null, account.id),
  }));

  accountRoute(
    {
      method: 'post',
      path: PATH,
      action: 'manage',
      summary: "Make a read-only link to an account's reports",
      body: reportLinkSchema.extend({ approval: approvalSchema }),
      response: linkSchema.extend({ url: z.string().describe('Given only here') }),
      status: 201,
    },
    async (account, { user, session, body }) => {
      checkReportable(account);
      const subject = reportLinkSubject(account.id, body);
      await ctx.approvals.verify({ user, session, approval: body.approval, subject });
      return ctx.auth.whileSignedIn({ user, session }, () => links.create(user, account, body));
    },
  );

  linkRoute({ method: 'delete', action: 'manage', summary: 'Revoke a report link' }, link =>
    links.revoke({ id: link.id }),
  );

  linkRoute(
    { path: '/uses', summary: 'Each use of a report link', query: pageQuery, response: listOf(linkUseSchema) },
    (link, { query }) => readSeqPage(ReportLinkUse, { link_id: link.id }, query, { by: 'id' }),
  );
}
