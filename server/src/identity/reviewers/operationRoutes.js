import { Op } from 'sequelize';
import { found } from '#core/refusal';
import { listOf, pageQuery, readSeqPage, timestamp, z } from '#platform/http';

const logEntrySchema = z
  .object({
    id: z.string(),
    at: timestamp,
    actor: z.string(),
    action: z.string(),
    subject: z.string().nullable(),
    detail: z.looseObject({}),
  })
  .openapi('LogEntry');

// A reviewer has no shell on the server, and must not gain its files or its network through an operation.
export const isForReviewers = operation => !operation.commandOnly && !operation.paths?.length;

export function addOperationRoutes({ http, db, operations }) {
  http.route(
    {
      method: 'post',
      path: '/console/operations/:name',
      summary: 'Run an operation of the brolga command, with its options as the body',
      params: z.object({ name: z.string() }),
      body: z.looseObject({}),
      response: z.looseObject({ ok: z.boolean(), message: z.string() }),
    },
    ({ params: { name }, body, actor }) => {
      found(
        operations.definitions.some(operation => operation.name === name && isForReviewers(operation)),
        'Operation',
      );
      return operations.run(name, body, { actor });
    },
  );

  http.route(
    {
      path: '/console/log',
      summary: 'Every decision, operation and document viewed',
      query: pageQuery.extend({
        q: z.string().trim().max(254).optional().describe('An exact actor, action or subject'),
      }),
      response: listOf(logEntrySchema),
    },
    ({ query: { q, ...page } }) => {
      const where = q ? { [Op.or]: { subject: q, actor: q.toLowerCase(), action: q.toLowerCase() } } : {};
      return readSeqPage(db.models.OperationsLogEntry, where, page, { by: 'id' });
    },
  );
}
