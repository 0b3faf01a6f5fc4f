import { date, id, listOf, pageQuery, timestamp, z } from '#platform/http';
import { CHECKS, readCheck } from './checks.js';

const checkKind = z.enum(Object.keys(CHECKS));

const holdSchema = z
  .object({
    restored_to: timestamp.nullable(),
    checks: z.array(z.object({ kind: checkKind, title: z.string(), advice: z.string() })),
  })
  .openapi('RestoreHold');

const doubtSchema = z
  .object({
    id,
    user_id: id,
    description: z.string(),
    due: date.optional(),
    can_mark: z.boolean().default(false),
    needs_terms: z.boolean().default(false),
  })
  .openapi('RestoreDoubt');

export function addRestoreRoutes(ctx) {
  const checks = Object.entries(CHECKS).map(([kind, check]) => ({ kind, ...check }));

  ctx.http.route(
    {
      path: '/console/restore-holds',
      summary: 'The hold that follows a restore, while it lasts',
      response: listOf(holdSchema),
    },
    () => ({ items: ctx.restoreHold.isHeld() ? [{ ...ctx.restoreHold.hold(), checks }] : [] }),
  );

  ctx.http.route(
    {
      path: '/console/restore-doubts',
      summary: 'What may have happened since the backup, oldest first',
      query: pageQuery.extend({ kind: checkKind.default('withdrawals') }),
      response: listOf(doubtSchema),
    },
    ({ query: { kind, ...page } }) => readCheck(ctx, kind, page),
  );
}
