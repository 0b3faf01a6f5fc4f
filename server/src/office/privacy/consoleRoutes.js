import { col } from 'sequelize';
import { id, listOf, pageQuery, readQueuePage, timestamp, z } from '#platform/http';
import { findBlockers } from './blockers.js';

const requestSchema = z
  .object({
    user_id: id,
    email: z.string().nullable(),
    name: z.string().nullable(),
    requested_at: timestamp,
    blockers: z.array(z.string()),
    completed_at: timestamp.nullable(),
    completed_by: z.string().nullable(),
    purge_at: timestamp.nullable(),
  })
  .openapi('DeletionRequest');

export function addDeletionQueueRoute(ctx) {
  const WithCustomer = ctx.db.models.DeletionRequest.scope({
    attributes: { include: ['email', 'purge_at'].map(name => [col(name), name]) },
    include: { association: 'user', attributes: [], include: { association: 'retained_records', attributes: [] } },
    subQuery: false,
  });
  ctx.http.route(
    {
      path: '/console/deletion-requests',
      summary: 'Open deletion requests, oldest first, or completed ones, newest first',
      query: pageQuery.extend({ state: z.enum(['open', 'completed']).default('open') }),
      response: listOf(requestSchema),
    },
    async ({ query }) => {
      const page = await readQueuePage(WithCustomer, 'completed_at', query);
      for (const row of page.items) {
        row.name = row.completed_at ? null : await ctx.onboarding.legalName(row.user_id);
        row.blockers = row.completed_at ? [] : await findBlockers(ctx, { id: row.user_id, email: row.email });
      }
      return page;
    },
  );
}
