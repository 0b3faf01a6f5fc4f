import { unitsOf } from '#core/moves/requests';
import { createWorkerPool } from '#platform/runtime';
import { failAndTell, failTransfer, moveOf, moveRows, openRows, pendingIn, pendingWith } from './bookedMove.js';
import { addMoveConsoleRoutes } from './consoleRoutes.js';
import { followLeaving, prepareForChange } from './followActions.js';
import { models } from './models.js';
import { moveOperations } from './operations.js';
import { addMoveRoutes } from './routes.js';
import { HELD_FOR_TRANSFERS } from './sql.js';
import { addWalletRoutes } from './walletRoutes.js';
import { dropWallet, walletRows, walletsOf } from './wallets.js';

/** Holdings that move between Brolga and another firm or wallet without being sold. A move is the request, and has a transfer for each. */
function setup(ctx) {
  const { HoldingMove, HoldingTransfer, Wallet } = ctx.db.models;
  const { addPersonalRows } = ctx.access;
  const worker = createWorkerPool(ctx);
  addMoveRoutes(ctx);
  addWalletRoutes(ctx);
  addMoveConsoleRoutes(ctx, worker);
  addPersonalRows(HoldingMove, {
    exported: true,
    retained: true,
    blanked: { counterparty: null, send_to: null },
    order: ['seq'],
  });
  addPersonalRows(HoldingTransfer, {
    exported: true,
    retained: true,
    blanked: { failure_reason: null, tx_hash: null },
    order: ['seq'],
  });
  addPersonalRows(Wallet, { exported: true, erased: true, order: ['seq'] });

  ctx.secondApprovals.register('holdings_out', {
    load: moveRows,
    approve: (book, { id }) => book.update('holding_moves', { id }, { awaits_approval: false }),
    refuse(book, request, reason) {
      for (const transfer of pendingIn(book, request)) failTransfer(ctx, book, transfer, reason);
    },
  });

  const pending = where =>
    HoldingTransfer.findAll({
      attributes: ['symbol', 'qty', 'direction'],
      where: { ...where, status: 'pending' },
      order: ['seq'],
      raw: true,
    });
  ctx.hooks.on({
    heldAmountsSql: () => HELD_FOR_TRANSFERS,
    leavingUnits: accountId => ({
      from: 'holding_transfers',
      by: { account_id: accountId, direction: 'out', status: 'pending' },
    }),
    setAsideRows: openRows,
    memberRows: account => walletRows(account.id),
    // Whoever declared a wallet may hold its keys.
    onMemberRemoved(book, userId) {
      for (const wallet of walletsOf(book, { approved_by: userId })) dropWallet(ctx, book, wallet);
    },
    onHoldingSplit: (book, symbol, { ratio, cutOff }) =>
      followLeaving(ctx, book, { kind: 'split', symbol, ratio, cut_off: cutOff }),
    onHoldingRenamed: (book, symbol, newSymbol) =>
      followLeaving(ctx, book, { kind: 'symbol_change', symbol, new_symbol: newSymbol }),
    onUnitsShort(book, symbol, cause) {
      // One that has gone to the other firm may already have moved, so it stands, as a sale at the venue does.
      for (const transfer of pendingWith(book, { direction: 'out', symbol })) {
        if (book.freeUnits(symbol).lt(0) && !moveOf(book, transfer).lodged_at)
          failAndTell(ctx, book, transfer, `${cause} left too few units.`);
      }
    },
    neededSymbols: async () => (await pending()).map(transfer => transfer.symbol),
    beforeCorporateAction: change => prepareForChange(ctx, change),
    async onCorporateAction({ kind, symbol, new_symbol: newSymbol }) {
      if (kind === 'symbol_change') await HoldingTransfer.update({ symbol: newSymbol }, { where: { symbol } });
    },
    closingBlockers: async where =>
      (await pending(where)).map(
        transfer => `A transfer ${transfer.direction} of ${unitsOf(transfer)} is still pending.`,
      ),
    stop: worker.stop,
  });
}

export const holdingTransfersArea = {
  name: 'holdingTransfers',
  needs: [
    'db',
    'restoreHold',
    'operations',
    'http',
    'links',
    'auth',
    'access',
    'approvals',
    'notifications',
    'disclosures',
    'instruments',
    'prices',
    'books',
    'accounts',
    'secondApprovals',
    'onboarding',
    'transfers',
    'orders',
    'corporateActions',
  ],
  models,
  operations: moveOperations,
  setup,
};
