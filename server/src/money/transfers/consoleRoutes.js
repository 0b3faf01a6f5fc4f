import { listOf, pageQuery, readSeqPage, z } from '#platform/http';
import { holder, reviewerRoutes, withHolders } from './reviewerRoutes.js';
import { bankAccountSchema } from './schemas.js';

export function addTransferConsoleRoutes(ctx) {
  const { BankAccount } = ctx.db.models;
  const route = reviewerRoutes(ctx);

  route(
    {
      path: '/bank-accounts',
      summary: 'Bank accounts that wait to be verified, oldest first, or decided ones, newest first',
      query: pageQuery.extend({ status: z.enum(['pending', 'verified', 'rejected']).default('pending') }),
      response: listOf(bankAccountSchema.extend(holder)),
    },
    async ({ query: { status, ...page } }) =>
      withHolders(ctx, await readSeqPage(BankAccount, { status }, page, { oldestFirst: status === 'pending' })),
  );
}
