import { accountSchema } from '#money/accounts';
import { paperAccountOf, resetPaperAccount } from './paperAccount.js';
import { createPaperVenue } from './paperVenue.js';

function setup(ctx) {
  ctx.venues.add('paper', createPaperVenue(ctx));

  const reset = account => resetPaperAccount(ctx, account);
  const paperRoute = (path, summary, act) =>
    ctx.http.route({ method: 'post', path, summary, response: accountSchema }, async ({ user }) => {
      const account = await paperAccountOf(ctx, user);
      await act?.(account);
      return ctx.accounts.value(account);
    });
  paperRoute('/paper', "The user's paper account, opened on first use");
  paperRoute('/paper/reset', "Cancel the paper account's orders, empty it and restore its balance", reset);

  return { reset };
}

export const paperArea = {
  name: 'paper',
  needs: [
    'db',
    'jobs',
    'http',
    'access',
    'controls',
    'prices',
    'books',
    'accounts',
    'orders',
    'stops',
    'venues',
    'options',
  ],
  setup,
};
