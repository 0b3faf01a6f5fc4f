import { id, listOf, pageQuery, readCursor, timestamp, toPage, z } from '#platform/http';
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

const SELECTIONS = {
  open: 'completed_at IS NULL AND ($1::bigint IS NULL OR seq > $1) ORDER BY seq',
  completed: 'completed_at IS NOT NULL AND ($1::bigint IS NULL OR seq < $1) ORDER BY seq DESC',
};

export function addDeletionQueueRoute(ctx) {
  ctx.http.route(
    {
      method: 'get',
      path: '/console/deletion-requests',
      access: 'reviewer',
      summary: 'Open deletion requests, oldest first, or completed ones, newest first',
      query: pageQuery.extend({ state: z.enum(Object.keys(SELECTIONS)).default('open') }),
      response: listOf(requestSchema),
    },
    async ({ query }) => {
      const rows = await ctx.db.query(
        `SELECT deletion_requests.*, email, purge_at
         FROM deletion_requests LEFT JOIN retained_records USING (user_id) JOIN users ON users.id = user_id
         WHERE ${SELECTIONS[query.state]} LIMIT $2`,
        [readCursor(query.cursor) ?? null, query.limit + 1],
      );
      for (const row of rows) {
        row.name = row.completed_at ? null : await ctx.onboarding.legalName(row.user_id);
        row.blockers = row.completed_at ? [] : await findBlockers(ctx, { id: row.user_id, email: row.email });
      }
      return toPage(rows, query.limit, row => row.seq);
    },
  );
}
