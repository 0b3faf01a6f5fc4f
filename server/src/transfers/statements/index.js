import { MINUTE_MS } from '#core/calendar/dates';
import { BOOLEAN, DAY, DECIMAL, INSTANT, serial, TEXT, UUID, uuidKey } from '../../db/columns.js';
import { inAccountsOf } from '../../privacy/inAccountsOf.js';
import { creditMatched } from './importStatement.js';
import { statementOperations } from './operations.js';
import { addStatementRoutes } from './routes.js';

function setup(ctx) {
  const BankCredit = ctx.db.define('BankCredit', 'bank_credits', {
    id: uuidKey(),
    seq: serial(),
    account_id: UUID,
    user_id: UUID,
    currency: TEXT,
    status: TEXT,
    likeness: TEXT,
    date: DAY,
    amount: DECIMAL,
    balance: DECIMAL,
    narrative: TEXT,
    reason: TEXT,
    is_debit: BOOLEAN,
    reverses_id: UUID,
    stamp: TEXT,
    statement: TEXT,
    imported_at: INSTANT,
  });
  addStatementRoutes(ctx);
  ctx.jobs.add({ name: 'credit_bank_deposits', everyMs: MINUTE_MS, run: () => creditMatched(ctx) });

  const depositsOf = async user => ({
    bank_deposits: await BankCredit.findAll({
      where: { ...(await inAccountsOf(ctx, user)), status: ['credited', 'reversed'] },
      order: ['seq'],
      raw: true,
    }),
  });

  return {
    exportUser: depositsOf,
    retainUser: depositsOf,
    eraseUser: async user => BankCredit.update({ narrative: null }, { where: await inAccountsOf(ctx, user) }),
  };
}

/** Deposits, as the operator's bank statements show them. */
export const statementsArea = { name: 'statements', operations: statementOperations, setup };
