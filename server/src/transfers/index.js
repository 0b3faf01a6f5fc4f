import { MINUTE_MS } from '#core/calendar/dates';
import { createCardLink } from '../links/cards.js';
import { inAccountsOf } from '../privacy/inAccountsOf.js';
import { amountOf } from './bookedTransfer.js';
import { expireCardDeposits } from './cardDeposits.js';
import { addTransferConsoleRoutes } from './consoleRoutes.js';
import { defineTransferModels } from './models.js';
import { transferOperations } from './operations.js';
import { addTransferRoutes } from './routes.js';
import { checkTransferSettings, TRANSFER_SETTINGS } from './settings.js';

function setup(ctx) {
  defineTransferModels(ctx.db);
  const { BankAccount, Transfer } = ctx.db.models;
  addTransferRoutes(ctx);
  addTransferConsoleRoutes(ctx);
  ctx.jobs.add({ name: 'expire_card_deposits', everyMs: MINUTE_MS, run: now => expireCardDeposits(ctx, now) });

  const rowsOf = async (Model, user, where) =>
    Model.findAll({ where: { ...(await inAccountsOf(ctx, user)), ...where }, order: ['seq'], raw: true });
  const bankingOf = async user => ({
    bank_accounts: await rowsOf(BankAccount, user),
  });

  return {
    cards: createCardLink(ctx.settings),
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
      const where = await inAccountsOf(ctx, user);
      await BankAccount.update({ holder_name: null, bank_code: null, number: null, status: 'removed' }, { where });
    },
  };
}

export const transfersArea = { name: 'transfers', settings: TRANSFER_SETTINGS, operations: transferOperations, setup };
