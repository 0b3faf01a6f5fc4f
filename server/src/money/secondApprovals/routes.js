import { secondApproval } from '#core/members';
import { id, listOf, pageQuery, readSeqPage, timestamp, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';

const status = z.enum(['pending', 'approved', 'declined', 'cancelled', 'expired']);

const requestSchema = z
  .object({
    id: id.describe('Also the id of the transfer or bank account that waits'),
    account_id: id,
    kind: z.string(),
    summary: z.string(),
    member_id: id.nullable().describe('The admin who would be removed'),
    status,
    asked_by: id,
    asked_by_name: z.string().nullable(),
    decided_by: id.nullable(),
    decided_by_name: z.string().nullable(),
    created_at: timestamp,
    expires_at: timestamp,
    ended_at: timestamp.nullable(),
  })
  .openapi('SecondApproval');

export function addSecondApprovalRoutes(ctx, requests) {
  const { SecondApproval } = ctx.db.models;
  const requestRoute = ctx.access.routesUnder('/second-approvals', SecondApproval, { what: 'Request' });
  const answerRoute = (route, handle) =>
    requestRoute(
      { ...route, method: 'post', action: 'move', response: requestSchema },
      async (...given) => (await present([await handle(...given)]))[0],
    );

  async function present(rows) {
    const nameOf = await ctx.access.namesOf(rows.flatMap(row => [row.asked_by, row.decided_by]));
    return rows.map(row => ({
      ...row,
      asked_by_name: nameOf(row.asked_by),
      decided_by_name: nameOf(row.decided_by),
    }));
  }

  ctx.access.accountRoute(
    {
      path: '/second-approvals',
      summary: "What needs, or needed, a second admin's approval",
      query: pageQuery.extend({ status: status.optional() }),
      response: listOf(requestSchema),
    },
    async (account, { query: { cursor, limit, ...filters } }) => {
      const page = await readSeqPage(SecondApproval, { ...filters, account_id: account.id }, { cursor, limit });
      return { ...page, items: await present(page.items) };
    },
  );

  answerRoute(
    { path: '/approve', summary: "Approve another admin's request", body: z.object({ approval: approvalSchema }) },
    async (request, { user, session, body: { approval } }) => {
      await ctx.approvals.verify({ user, session, approval, subject: secondApproval(request.id) });
      return requests.answer(request, user, true);
    },
  );

  answerRoute(
    { path: '/decline', summary: "Decline another admin's request, or cancel your own" },
    (request, { user }) => requests.answer(request, user, false),
  );
}
