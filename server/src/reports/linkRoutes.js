import { Op } from 'sequelize';
import { found } from '#core/refusal';
import { reportLinkSchema, reportLinkSubject } from '#core/reports/inputs';
import { approvalSchema } from '../approvals/schemas.js';
import { listOf, pageQuery, readCursor, toPage } from '../http/paging.js';
import { idParams, z } from '../http/schemas.js';
import { checkReportable } from './makeReport.js';
import { linkSchema, linkUseSchema } from './schemas.js';

export function addLinkRoutes(ctx, links) {
  const { http } = ctx;
  const { ReportLink, ReportLinkUse } = ctx.db.models;
  const ownedLink = async (user, id) => found(await ReportLink.findOne({ where: { id, user_id: user.id } }), 'Link');

  http.route(
    {
      method: 'get',
      path: '/accounts/:id/report-links',
      summary: "An account's report links",
      params: idParams,
      response: listOf(linkSchema),
    },
    async ({ user, params }) => ({ items: await links.list(user.id, (await ctx.accounts.owned(user, params.id)).id) }),
  );

  http.route(
    {
      method: 'post',
      path: '/accounts/:id/report-links',
      summary: "Make a read-only link to an account's reports",
      params: idParams,
      body: reportLinkSchema.extend({ approval: approvalSchema }),
      response: linkSchema.extend({ url: z.string().describe('Given only here') }),
      status: 201,
    },
    async ({ user, session, params, body }) => {
      const account = await ctx.accounts.owned(user, params.id);
      checkReportable(account);
      await ctx.approvals.verify({
        user,
        session,
        approval: body.approval,
        subject: reportLinkSubject(account.id, body),
      });
      return ctx.auth.whileSignedIn({ user, session }, () => links.create(user, account, body));
    },
  );

  http.route(
    { method: 'delete', path: '/report-links/:id', summary: 'Revoke a report link', params: idParams },
    async ({ user, params }) => links.revoke({ id: (await ownedLink(user, params.id)).id }),
  );

  http.route(
    {
      method: 'get',
      path: '/report-links/:id/uses',
      summary: 'Each use of a report link',
      params: idParams,
      query: pageQuery,
      response: listOf(linkUseSchema),
    },
    async ({ user, params, query }) => {
      const before = readCursor(query.cursor);
      const where = { link_id: (await ownedLink(user, params.id)).id, ...(before && { id: { [Op.lt]: before } }) };
      const rows = await ReportLinkUse.findAll({ where, order: [['id', 'DESC']], limit: query.limit + 1, raw: true });
      return toPage(rows, query.limit, row => row.id);
    },
  );
}
