import { accountSchema } from '#money/accounts';
import { paperAccountOf, resetPaperAccount } from './paperAccount.js';
import { createPaperVenue } from './paperVenue.js';

function setup(ctx) {
  ctx.venues.add('paper', createPaperVenue(ctx));

  ctx.http.route(
    {
      method: 'post',
      path: '/paper',
      summary: "The user's paper account, opened on first use",
      response: accountSchema,
    },
    async ({ user }) => ctx.accounts.value(await paperAccountOf(ctx, user)),
  );

  ctx.http.route(
    {
      method: 'post',
      path: '/paper/reset',
      summary: "Cancel the paper account's orders, empty it and restore its balance",
      response: accountSchema,
    },
    async ({ user }) => {
      const account = await paperAccountOf(ctx, user);
      await resetPaperAccount(ctx, account);
      return ctx.accounts.value(account);
    },
  );

  return { reset: account => resetPaperAccount(ctx, account) };
}

export const paperArea = {
  name: 'paper',
  needs: ['db', 'jobs', 'http', 'access', 'controls', 'prices', 'books', 'accounts', 'orders', 'venues', 'options'],
  setup,
};
