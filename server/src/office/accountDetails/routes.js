import { date, id, timestamp, z } from '#platform/http';
import { approvalSchema } from '#identity/approvals';
import { pendingClosure } from './closeAccount.js';
import { readDetails } from './readDetails.js';

const text = z.string().nullable();

const detailsSchema = z
  .object({
    holder: z.string(),
    application_id: id.nullable().describe('For an admin: the approved application, through which details change'),
    address: text,
    trustee_name: text,
    trustee_acn: text,
    people: z.array(
      z.object({
        name: z.string(),
        roles: z.array(z.enum(['trustee', 'director', 'member', 'owner'])),
        owned_pct: text,
      }),
    ),
    documents: z
      .array(
        z.object({
          id,
          name: z.string(),
          purpose: z.enum(['entity', 'change', 'identity']),
          person: text,
          created_at: timestamp,
        }),
      )
      .describe('Those that the user may read'),
    has_tax_number: z.boolean().describe('A TFN, an ABN in its place or an exemption is on record'),
    is_foreign_resident: z.boolean(),
    us_tax_expires_on: date.nullable().describe("The W-8's last day"),
    today: date.describe('The date in Sydney'),
  })
  .openapi('AccountDetails');

const closureSchema = z.object({
  awaits_approval: z.boolean().describe('It stays open until a second admin approves'),
});

export function addAccountDetailsRoutes(ctx, close) {
  const { accountRoute } = ctx.access;

  accountRoute(
    { path: '/details', summary: "An account's holder, people, documents and tax forms", response: detailsSchema },
    (account, { user }) => readDetails(ctx, account, user),
  );

  accountRoute(
    {
      path: '/closure',
      summary: 'What stands in the way of closing the account',
      response: closureSchema.extend({ blockers: z.array(z.string()) }),
    },
    async account => ({
      blockers: await ctx.privacy.blockersIn(account),
      awaits_approval: (await ctx.db.models.SecondApproval.count({ where: pendingClosure(account) })) > 0,
    }),
  );

  accountRoute(
    {
      method: 'post',
      path: '/closure',
      action: 'manage',
      summary: 'Close an empty account. It opens again if money or units reach it later.',
      body: z.object({ approval: approvalSchema }),
      response: closureSchema,
    },
    async (account, request) => ({ awaits_approval: await close(account, request) }),
  );
}
