import { MINUTE_MS } from '#core/calendar/dates';
import { createCardLink } from '#platform/links';
import { findDepositAccount } from './bankDeposits.js';
import { amountOf } from './bookedTransfer.js';
import { expireCardDeposits } from './cardDeposits.js';
import { addTransferConsoleRoutes } from './consoleRoutes.js';
import { models } from './models.js';
import { transferOperations } from './operations.js';
import { findWithdrawal, paymentOperations } from './payments/operations.js';
import { markPastPayment, recordPastPayment } from './payments/pastPayments.js';
import { addPaymentRoutes } from './payments/routes.js';
import { presentTransfers } from './presentTransfers.js';
import { addTransferRoutes } from './routes.js';
import { checkTransferSettings, TRANSFER_SETTINGS } from './settings.js';
import { setUpStatements } from './statements/index.js';
import { statementOperations } from './statements/operations.js';

export { amountOf } from './bookedTransfer.js';
export { accountName } from './decision.js';
export { paymentReference } from './payments/bankFiles.js';

function setup(ctx) {
  const { BankAccount, Transfer } = ctx.db.models;
  addTransferRoutes(ctx);
  addTransferConsoleRoutes(ctx);
  setUpStatements(ctx);
  addPaymentRoutes(ctx);
  ctx.jobs.add({ name: 'expire_card_deposits', everyMs: MINUTE_MS, run: now => expireCardDeposits(ctx, now) });

  const rowsOf = async (Model, user, where) =>
    Model.findAll({ where: { ...(await ctx.access.inAccountsOf(user)), ...where }, order: ['seq'], raw: true });
  const bankingOf = async user => ({
    bank_accounts: await rowsOf(BankAccount, user),
  });

  ctx.hooks.on({
    start: () => checkTransferSettings(ctx.settings),

    heldAmountsSql: () => `
      SELECT account_id, currency AS asset, true AS is_cash, amount
      FROM transfers WHERE kind = 'withdraw' AND status = 'pending'`,

    deletionBlockers: async user =>
      (await rowsOf(Transfer, user, { status: 'pending' })).map(
        transfer =>
          `A ${transfer.kind === 'withdraw' ? 'withdrawal' : 'card deposit'} of ${amountOf(transfer)} is still pending.`,
      ),
    exportUser: async user => ({ transfers: await rowsOf(Transfer, user), ...(await bankingOf(user)) }),
    retainUser: bankingOf,
    async eraseUser(user) {
      const where = await ctx.access.inAccountsOf(user);
      await BankAccount.update({ holder_name: null, bank_code: null, number: null, status: 'removed' }, { where });
    },
  });

  return {
    cards: createCardLink(ctx.settings),
    present: transfers => presentTransfers(ctx, transfers),
    findDepositAccount: name => findDepositAccount(ctx, name),
    findWithdrawal: id => findWithdrawal(ctx, id),
    markPastPayment: (seen, actor) => markPastPayment(ctx, seen, actor),
    recordPastPayment: (payment, alongside) => recordPastPayment(ctx, payment, alongside),
  };
}

export const transfersArea = {
  name: 'transfers',
  needs: [
    'db',
    'restoreHold',
    'jobs',
    'operations',
    'http',
    'uploads',
    'exceptions',
    'links',
    'mail',
    'auth',
    'access',
    'approvals',
    'notifications',
    'controls',
    'prices',
    'books',
    'accounts',
    'onboarding',
    'yields',
  ],
  models,
  settings: TRANSFER_SETTINGS,
  operations: [...transferOperations, ...statementOperations, ...paymentOperations],
  setup,
};
