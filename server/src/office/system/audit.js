import { z } from 'zod';
import { ACTION_CHECKS } from './auditChecks/actions.js';
import { balanceChecks } from './auditChecks/balances.js';
import { DEBIT_CHECKS } from './auditChecks/debits.js';
import { MOVE_CHECKS } from './auditChecks/moves.js';
import { ORDER_CHECKS } from './auditChecks/orders.js';
import { STOP_CHECKS } from './auditChecks/stops.js';
import { TRANSFER_CHECKS } from './auditChecks/transfers.js';
import { countBooks, runChecks } from './sql.js';

const MOST_LISTED = 100;

/** Each check, by name, is a query for the `account_id` and `problem` of whatever breaks it. */
export const auditChecks = ctx => ({
  ...balanceChecks(ctx.hooks.heldAmountsSql()),
  ...ORDER_CHECKS,
  ...STOP_CHECKS,
  ...TRANSFER_CHECKS,
  ...DEBIT_CHECKS,
  ...MOVE_CHECKS,
  ...ACTION_CHECKS,
});

/** Proves, from one snapshot, that the ledger agrees with every balance and with every record of money that moved. */
export const audit = ctx =>
  ctx.db.snapshot(async () => ({ problems: await runChecks(ctx.db, auditChecks(ctx)), ...(await countBooks(ctx.db)) }));

function describeAudit({ problems, accounts, orders, entries }) {
  if (problems.length === 0)
    return `The books balance: ${accounts} accounts, ${orders} orders, ${entries} ledger entries.`;
  const lines = problems.slice(0, MOST_LISTED).map(({ account_id, problem }) => `  Account ${account_id}: ${problem}`);
  return [`The books are wrong in ${problems.length} ${problems.length === 1 ? 'place' : 'places'}:`, ...lines].join(
    '\n',
  );
}

export const auditOperation = {
  name: 'audit',
  summary: 'Prove that balances, orders, transfers, income and corporate actions agree with the ledger',
  readOnly: true,
  needsExistingData: true,
  input: z.object({}),
  async run(ctx) {
    const result = await audit(ctx);
    const message = describeAudit(result);
    await ctx.days.recordAudit({ problem_count: result.problems.length, message });
    return { ok: result.problems.length === 0, message };
  },
};
