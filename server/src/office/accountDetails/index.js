import { MINUTE_MS } from '#core/calendar/dates';
import { closeAgain, createClosures } from './closeAccount.js';
import { recheckBankAccounts } from './recheckBankAccounts.js';
import { reopenAccounts } from './reopenAccounts.js';
import { addAccountDetailsRoutes } from './routes.js';

/** An open account's details, and its end. Closing reaches other areas through `closingBlockers` and `onAccountClosed`. */
export const accountDetailsArea = {
  name: 'accountDetails',
  needs: [
    'db',
    'jobs',
    'operations',
    'http',
    'auth',
    'access',
    'approvals',
    'notifications',
    'books',
    'accounts',
    'secondApprovals',
    'onboarding',
    'members',
    'transfers',
    'privacy',
  ],
  setup(ctx) {
    addAccountDetailsRoutes(ctx, createClosures(ctx));
    ctx.jobs.add({ name: 'reopen_accounts', everyMs: MINUTE_MS, run: () => reopenAccounts(ctx) });
    ctx.hooks.on({ onHolderChanged: account => recheckBankAccounts(ctx, account) });
    return { closeAgain: account => closeAgain(ctx, account) };
  },
};
