import { listOf, timestamp, z } from '#platform/http';
import { forgetOldMessages } from '#platform/links';
import { createLinkStates } from './linkStates.js';
import { models } from './models.js';
import { LINK_OPERATIONS } from './operations.js';

const linkStateSchema = z
  .object({
    name: z.string(),
    kind: z.enum(['orders', 'feed']),
    state: z.enum(['connecting', 'up', 'down']),
    reason: z.string().nullable(),
    since: timestamp,
    address: z.string(),
    is_encrypted: z.boolean(),
    version: z.string(),
    sender: z.string(),
    target: z.string(),
    holder: z.string().nullable(),
    next_in: z.int().nullable(),
    next_out: z.int().nullable(),
    waiting_orders: z.int().nullable(),
  })
  .openapi('LinkState');

function setup(ctx) {
  const { db, jobs } = ctx;
  const { publish, list } = createLinkStates(ctx);
  jobs.add({ name: 'publish_link_states', everyMs: 1000, isUpkeep: true, run: publish });
  jobs.add({ name: 'forget_fix_messages', everyMs: 3_600_000, isUpkeep: true, run: () => forgetOldMessages(db) });
  ctx.bus.subscribe('link_reconnect', name =>
    ctx.links.connections?.find(({ config }) => config.name === name)?.reconnect(),
  );

  ctx.http.route(
    {
      path: '/console/links',
      summary: 'The state of each venue and feed connection',
      query: linkStateSchema.pick({ state: true }).partial(),
      response: listOf(linkStateSchema),
    },
    async ({ query }) => ({ items: (await list()).filter(link => !query.state || link.state === query.state) }),
  );
  return { list };
}

export const linkStatesArea = {
  name: 'linkStates',
  needs: ['db', 'bus', 'jobs', 'http', 'links', 'orders'],
  models,
  operations: LINK_OPERATIONS,
  setup,
};
