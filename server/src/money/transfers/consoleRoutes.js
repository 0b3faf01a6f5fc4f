import { listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { holder, withHolders } from './withHolders.js';
import { bankAccountSchema } from './schemas.js';

export function addTransferConsoleRoutes(ctx) {
  const { BankAccount } = ctx.db.models;

  ctx.http.route(
    {
      path: '/console/bank-accounts',
      summary: 'Bank accounts that wait to be verified, oldest first, or decided ones, newest first',
      query: pageQuery.extend({ status: z.enum(['pending', 'verified', 'rejected']).default('pending') }),
      response: listOf(bankAccountSchema.extend(holder)),
    },
    async ({ query: { status, ...page } }) =>
      withHolders(
        ctx,
        await readSeqPage(BankAccount, { status, awaits_approval: false }, page, { oldestFirst: status === 'pending' }),
      ),
  );
}
