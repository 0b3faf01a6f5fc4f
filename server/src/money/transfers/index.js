import { MINUTE_MS } from '#core/calendar/dates';
import { createCardLink } from '#platform/links';
import { mailHolders } from './bankAccounts.js';
import { findDepositAccount } from './bankDeposits.js';
import { addDeposit, amountOf, unsettledRows } from './bookedTransfer.js';
import { expireCardDeposits } from './cardDeposits.js';
import { addTransferConsoleRoutes } from './consoleRoutes.js';
import { offerConversion } from './convert.js';
import { models } from './models.js';
import { transferOperations } from './operations.js';
import { findWithdrawal, paymentOperations } from './payments/operations.js';
import { markPastPayment, recordPastPayment } from './payments/pastPayments.js';
import { addPaymentRoutes } from './payments/routes.js';
import { presentTransfers } from './presentTransfers.js';
import { takeBackDeposit } from './reverseDeposit.js';
import { addTransferRoutes } from './routes.js';
import { registerSecondApprovals } from './secondAdmin.js';
import { checkTransferSettings, TRANSFER_SETTINGS } from './settings.js';
import { HELD_FOR_WITHDRAWALS } from './sql.js';
import { creditMatched, readStatementFile } from './statements/importStatement.js';
import { statementOperations } from './statements/operations.js';
import { addStatementRoutes } from './statements/routes.js';
import { prepareWithdrawable } from './withdrawable.js';
import { withHolders } from './withHolders.js';

export { abaFile, MOST_IN_A_FILE, withinFileTotal } from './aba.js';
export { amountOf } from './bookedTransfer.js';
export { accountName, decision, oneOf } from './decision.js';
export { paymentReference } from './payments/bankFiles.js';
export { holder } from './withHolders.js';

function setup(ctx) {
  const { BankAccount, BankCredit, Transfer } = ctx.db.models;
  const { addPersonalRows } = ctx.access;
  addTransferRoutes(ctx);
  addTransferConsoleRoutes(ctx);
  addStatementRoutes(ctx);
  addPaymentRoutes(ctx);
  registerSecondApprovals(ctx);
  ctx.jobs.add({ name: 'credit_bank_deposits', everyMs: MINUTE_MS, run: () => creditMatched(ctx) });
  ctx.jobs.add({ name: 'expire_card_deposits', everyMs: MINUTE_MS, run: now => expireCardDeposits(ctx, now) });

  const kept = { exported: true, retained: true, order: ['seq'] };
  const booked = { status: ['credited', 'reversed'] };
  const removed = { holder_name: null, bank_code: null, number: null, status: 'removed' };
  addPersonalRows(BankCredit, { ...kept, section: 'bank_deposits', only: booked, blanked: { narrative: null } });
  addPersonalRows(Transfer, { exported: true, order: ['seq'] });
  addPersonalRows(BankAccount, { ...kept, blanked: removed });

  ctx.hooks.on({
    start: () => checkTransferSettings(ctx.settings),
    heldAmountsSql: () => HELD_FOR_WITHDRAWALS,
    closingBlockers: async where =>
      (await Transfer.findAll({ where: { ...where, status: 'pending' }, order: ['seq'] })).map(
        transfer =>
          `A ${transfer.kind === 'withdraw' ? 'withdrawal' : 'card deposit'} of ${amountOf(transfer)} is still pending.`,
      ),
  });

  return {
    cards: createCardLink(ctx.settings),
    present: transfers => presentTransfers(ctx, transfers),
    conversionRows: accountId => unsettledRows(accountId, ctx.clock.now()),
    offerConversion: (book, wanted) => offerConversion(ctx, book, wanted),
    addDeposit: (book, fields) => addDeposit(ctx, book, fields),
    takeBackDeposit: (book, transfer, reason) => takeBackDeposit(ctx, book, transfer, reason),
    withHolders: page => withHolders(ctx, page),
    findDepositAccount: name => findDepositAccount(ctx, name),
    prepareWithdrawable: account => prepareWithdrawable(ctx, account),
    mailHolders: (user, account, mail) => mailHolders(ctx, user, account, mail),
    readStatement: (currency, bytes) => readStatementFile(ctx, currency, bytes),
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
    'secondApprovals',
    'onboarding',
    'yields',
  ],
  models,
  settings: TRANSFER_SETTINGS,
  operations: [...transferOperations, ...statementOperations, ...paymentOperations],
  setup,
};
