import { sydneyDate } from '#core/calendar/dates';
import { QTY_PLACES } from '#core/money';
import { deletionSubject, surrenderSubject } from '#core/privacy';
import { decimal, download, id, positiveDecimal, streamOf, symbol, timestamp, z } from '#platform/http';
import { createWorkerPool } from '#platform/runtime';
import { approvalSchema } from '#identity/approvals';
import { userSchema } from '#identity/auth';
import { findBlockers, HOLDINGS_REMAIN } from './blockers.js';
import { requestDeletion, withdrawRequest } from './requests.js';
import { findUnsellable, surrenderHolding } from './surrender.js';
import { writeExport } from './writeExport.js';

const REQUEST_PATH = '/me/deletion-request';

const standingSchema = z
  .object({
    requested_at: timestamp.nullable(),
    refusal: z.string().nullable().describe('The message with which a request would be refused now'),
    blockers: z.array(z.string()),
    unsellable: z.array(
      z.object({ account_id: id, account_name: z.string(), symbol: z.string(), qty: decimal, reason: z.string() }),
    ),
  })
  .openapi('DeletionStanding');

export function addPrivacyRoutes(ctx) {
  const { http } = ctx;
  const exports = ctx.rateLimits.define({ name: 'data_exports', points: 10, seconds: 3600 });
  const worker = createWorkerPool(ctx);
  ctx.hooks.on({ stop: worker.stop });

  http.route(
    { path: '/me/export', summary: "All the user's data, as a JSON file", produces: 'application/json' },
    async ({ user }) => {
      await exports.spend(user.id);
      const now = ctx.clock.now();
      const sections = Object.assign({}, ...(await ctx.hooks.exportUser(user)));
      return download(streamOf(writeExport(now, sections, worker)), {
        type: 'application/json',
        filename: `brolga-data-${sydneyDate(now)}.json`,
      });
    },
  );

  http.route(
    {
      path: REQUEST_PATH,
      summary: 'Whether deletion has been requested, and what stands in its way',
      response: standingSchema,
    },
    async ({ user }) => {
      const blockers = await findBlockers(ctx, user);
      return {
        blockers,
        refusal: blockers.length > 0 ? HOLDINGS_REMAIN : null,
        requested_at: (await ctx.db.models.DeletionRequest.findByPk(user.id))?.requested_at ?? null,
        unsellable: await findUnsellable(ctx, user),
      };
    },
  );

  http.route(
    {
      method: 'post',
      path: REQUEST_PATH,
      summary: 'Request data deletion',
      body: z.object({ approval: approvalSchema }),
      response: userSchema,
    },
    async ({ user, session, body }) => {
      await ctx.approvals.verify({ user, session, approval: body.approval, subject: deletionSubject() });
      return requestDeletion(ctx, user.id);
    },
  );

  http.route(
    { method: 'delete', path: REQUEST_PATH, summary: 'Withdraw a deletion request', response: userSchema },
    ({ user }) => withdrawRequest(ctx, user.id),
  );

  ctx.access.accountRoute(
    {
      method: 'post',
      path: '/surrenders',
      action: 'move',
      summary: 'Give up a holding that cannot be sold',
      body: z.object({ symbol, qty: positiveDecimal(QTY_PLACES, 20), approval: approvalSchema }),
    },
    async (account, { user, session, body }) => {
      const subject = surrenderSubject({ ...body, account_id: account.id });
      await ctx.approvals.verify({ user, session, approval: body.approval, subject });
      await surrenderHolding(ctx, user, account, body);
    },
  );
}
