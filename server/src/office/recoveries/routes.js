import { emailSchema } from '#core/auth/schemas';
import { Refusal } from '#core/refusal';
import { id, listOf, pageQuery, readQueuePage, timestamp, z } from '#platform/http';
import { CUSTOMER } from './recoveries.js';

const typed = z.string().trim().min(1).max(500);
const check = z.object({
  method: z.enum(['video_call', 'in_person']).describe('How the reviewer saw the customer with their photo ID'),
  note: typed.describe('What was shown, and how it matched the record'),
});

const recoverySchema = z
  .object({
    id,
    user_id: id,
    name: z.string().nullable(),
    email: z.string().describe("The login's address once it is recovered"),
    removes_authenticator: z.boolean(),
    is_taken_over: z.boolean(),
    status: z.enum(['pending', 'approved', 'completed', 'cancelled', 'expired']),
    checks: z.array(check.extend({ reviewer: z.string(), at: timestamp })),
    created_at: timestamp,
    ready_at: timestamp.describe('From when, once approved, a password reset at `email` completes it'),
    expires_at: timestamp,
    ended_at: timestamp.nullable(),
  })
  .openapi('Recovery');

export function addRecoveryRoutes({ http, db, access }, recoveries) {
  async function present(rows) {
    const nameOf = await access.namesOf(rows.map(row => row.user_id));
    return rows.map(row => ({ ...row, name: nameOf(row.user_id) }));
  }
  const post = (path, route, handle) =>
    http.route(
      { method: 'post', path, response: recoverySchema, ...route },
      async ({ params, body, actor }) => (await present([await handle(params.id, body, actor)]))[0],
    );

  http.route(
    {
      path: '/console/recoveries',
      summary: 'Recoveries of lost mailboxes and authenticators',
      query: pageQuery.extend({ state: z.enum(['open', 'ended']).default('open') }),
      response: listOf(recoverySchema),
    },
    async ({ query }) => {
      const page = await readQueuePage(db.models.Recovery, 'ended_at', query);
      return { ...page, items: await present(page.items) };
    },
  );

  post(
    '/console/customers/:id/recoveries',
    {
      summary: "Begin recovering a customer's login, after checking their identity",
      status: 201,
      body: check.extend({
        email: emailSchema.optional().describe('The new address, if the mailbox is lost'),
        removes_authenticator: z.boolean().default(false),
        is_taken_over: z.boolean().default(false).describe('Someone else holds the login, so it cannot stop this'),
      }),
    },
    recoveries.open,
  );
  post(
    '/console/recoveries/:id/approve',
    { summary: "Approve another reviewer's recovery, after an identity check of your own", body: check },
    recoveries.approve,
  );
  post(
    '/console/recoveries/:id/cancel',
    { summary: 'Stop a recovery', body: z.object({ reason: typed }) },
    (recoveryId, { reason }, actor) => recoveries.cancel(recoveryId, actor, reason),
  );

  http.route(
    {
      path: '/me/recoveries',
      summary: 'The recovery of this login that is under way, if there is one',
      response: listOf(z.object({ id, created_at: timestamp, ready_at: timestamp, can_cancel: z.boolean() })),
    },
    async ({ user }) => {
      const recovery = await recoveries.underWayFor(user.id);
      return { items: recovery ? [{ ...recovery, can_cancel: !recovery.is_taken_over }] : [] };
    },
  );

  http.route(
    { method: 'delete', path: '/me/recoveries', summary: 'Stop the recovery of this login' },
    async ({ user }) => {
      const recovery = await recoveries.underWayFor(user.id);
      if (recovery?.is_taken_over)
        throw new Refusal('not_permitted', 'Only our staff can stop this. Contact us at once.');
      if (recovery) await recoveries.cancel(recovery.id, CUSTOMER);
    },
  );
}
