import { MINUTE_MS } from '#core/calendar/dates';
import { creditMatched } from './importStatement.js';
import { addStatementRoutes } from './routes.js';

/** Deposits, as the operator's bank statements show them. */
export function setUpStatements(ctx) {
  const { BankCredit } = ctx.db.models;
  addStatementRoutes(ctx);
  ctx.jobs.add({ name: 'credit_bank_deposits', everyMs: MINUTE_MS, run: () => creditMatched(ctx) });

  const depositsOf = async user => ({
    bank_deposits: await BankCredit.findAll({
      where: { ...(await ctx.access.inAccountsOf(user)), status: ['credited', 'reversed'] },
      order: ['seq'],
      raw: true,
    }),
  });

  ctx.hooks.on({
    exportUser: depositsOf,
    retainUser: depositsOf,
    eraseUser: async user => BankCredit.update({ narrative: null }, { where: await ctx.access.inAccountsOf(user) }),
  });
}
