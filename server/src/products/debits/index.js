import { addDebitConsoleRoutes } from './consoleRoutes.js';
import { models } from './models.js';
import { inAud } from './notices.js';
import { debitOperations } from './operations.js';
import { expectedDebits } from './presentDebits.js';
import { endAll, endApprovedBy, memberRows } from './requests.js';
import { REVIEW_JOB, reviewAll, reviewDebits } from './review.js';
import { addDebitRoutes } from './routes.js';
import { checkIsNoDebit, claimStatementLines } from './statementLines.js';

function setup(ctx) {
  const { DebitRequest, DirectDebit } = ctx.db.models;
  const { addPersonalRows } = ctx.access;
  addDebitRoutes(ctx);
  addDebitConsoleRoutes(ctx);
  // It goes on after a restore, to list what is in doubt. Only a file reaches the bank, and files wait.
  ctx.jobs.add({ name: REVIEW_JOB, everyMs: 30_000, run: () => reviewDebits(ctx) });

  const kept = { exported: true, retained: true, order: ['seq'] };
  addPersonalRows(DebitRequest, { ...kept, blanked: { words: null } });
  addPersonalRows(DirectDebit, kept);

  ctx.hooks.on({
    memberRows,
    onMemberRemoved: (book, userId) => endApprovedBy(ctx, book, userId),
    expectedDebits: plans => expectedDebits(ctx, plans),
    claimStatementLines: (currency, lines) => claimStatementLines(ctx, currency, lines),
    beforeBookingLine: (line, account) => checkIsNoDebit(ctx, line, account),
    onAccountClosed: book => endAll(ctx, book),
    closingBlockers: async where =>
      (await DirectDebit.findAll({ where: { ...where, status: ['sent', 'withheld'] } })).map(
        debit => `A direct debit of ${inAud(debit.amount)} is still with the bank.`,
      ),
  });

  return { review: () => reviewAll(ctx) };
}

/** Draws a plan's amount from a bank account before each run. */
export const debitsArea = {
  name: 'debits',
  needs: [
    'db',
    'restoreHold',
    'jobs',
    'operations',
    'http',
    'exceptions',
    'access',
    'approvals',
    'notifications',
    'controls',
    'books',
    'accounts',
    'transfers',
    'plans',
  ],
  models,
  operations: debitOperations,
  setup,
};
