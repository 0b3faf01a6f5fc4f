import { found } from '#core/refusal';
import { id, listOf, pageQuery, readQueuePage, timestamp, z } from '#platform/http';
import { models } from './models.js';

const exceptionSchema = z
  .object({
    id,
    kind: z.string(),
    message: z.string(),
    account_id: id.nullable(),
    order_id: id.nullable(),
    detail: z.record(z.string(), z.unknown()).nullable(),
    raised_at: timestamp,
    resolved_at: timestamp.nullable(),
    resolved_by: z.string().nullable(),
    resolution: z.string().nullable(),
  })
  .openapi('Exception');

const LISTED_BY_COMMAND = 200;

const operations = [
  {
    name: 'exceptions',
    summary: 'List the oldest open exceptions',
    readOnly: true,
    input: z.object({}),
    async run(ctx) {
      const { items } = await ctx.exceptions.list({ state: 'open', limit: LISTED_BY_COMMAND });
      const lines = items.map(
        item => `${item.id}  ${item.kind}  ${item.message}${item.order_id ? `  (order ${item.order_id})` : ''}`,
      );
      return { message: lines.join('\n') || 'No open exceptions.' };
    },
  },
  {
    name: 'resolve-exception',
    summary: 'Close an exception, saying what was done',
    positional: ['id'],
    input: z.object({
      id: id.describe("The exception's id"),
      note: z.string().trim().min(1).max(1000).describe('What was done'),
    }),
    async run(ctx, input, { actor }) {
      await ctx.hooks.beforeResolvingException(input.id);
      const [resolved] = await ctx.db.models.Exception.update(
        { resolved_at: ctx.clock.now(), resolved_by: actor, resolution: input.note },
        { where: { id: input.id, resolved_at: null } },
      );
      found(resolved, 'Open exception');
      return { subject: input.id, message: 'Resolved.' };
    },
  },
];

/** Whatever Brolga will not guess at waits here for a person. */
function setup({ db, http, clock }) {
  const list = query => readQueuePage(db.models.Exception, 'resolved_at', query);

  http.route(
    {
      path: '/console/exceptions',
      summary: 'Open exceptions, oldest first, or resolved ones, newest first',
      query: pageQuery.extend({ state: z.enum(['open', 'resolved']).default('open') }),
      response: listOf(exceptionSchema),
    },
    ({ query }) => list(query),
  );

  return {
    list,
    /** A `key` that was raised before is not raised again. */
    raise: (...exceptions) =>
      db.insertRows(
        'exceptions',
        exceptions.map(exception => ({ ...exception, raised_at: clock.now() })),
        'ON CONFLICT (key) DO NOTHING',
      ),
    /** Inside the books it is the command that must not repeat, so no key is kept. */
    write: (book, exception) =>
      book.insert('exceptions', { account_id: book.accountId, ...exception, key: null, raised_at: book.now }),
  };
}

export const exceptionsArea = { name: 'exceptions', needs: ['db', 'http'], models, operations, setup };
