import { CHECKS, VENUES } from '#core/reconciling/checks';
import { createComparer } from './comparer.js';
import { houseCreditsAmong } from './houseCredits.js';
import { models } from './models.js';
import { reconciliationOperations } from './operations.js';
import { checkName } from './recordCheck.js';
import { addReconciliationRoutes } from './routes.js';
import { settlementsBetween } from './settlements.js';
import { openCountsOn } from './sql.js';

export { marketSql, WITHHELD_ABROAD_SQL } from './sql.js';

/** Compares the books with what the brokers, the crypto provider and the bank say. */
function setup(ctx) {
  const { db, controls } = ctx;
  addReconciliationRoutes(ctx);
  ctx.hooks.on({ houseCreditsAmong: (currency, lines) => houseCreditsAmong(ctx, currency, lines) });

  return {
    compare: createComparer(ctx),
    settlementsBetween: (from, to) => settlementsBetween(ctx, from, to),

    /**
     * Every check, as `{ kind, subject, is_due, result, open_differences }`. The `result` is the date's latest, or null.
     * A venue's date is that of its own market, and a check is not due on a day when its market or the bank is closed.
     */
    async latestOn(date) {
      const newestFirst = { where: { date }, order: [['seq', 'DESC']], raw: true };
      const results = await db.models.Reconciliation.scope('head').findAll(newestFirst);
      const open = await openCountsOn(db, date);
      return CHECKS.map(check => ({
        ...check,
        is_due: controls.calendar().isTradingDay(VENUES[check.subject]?.market ?? 'ASX', date),
        result: results.find(result => checkName(result) === checkName(check)) ?? null,
        open_differences: open.find(row => row.check === checkName(check))?.count ?? 0,
      }));
    },
  };
}

export const reconciliationsArea = {
  name: 'reconciliations',
  needs: [
    'db',
    'operations',
    'http',
    'exceptions',
    'links',
    'controls',
    'instruments',
    'prices',
    'books',
    'transfers',
    'orders',
    'corporateActions',
    'holdingTransfers',
  ],
  models,
  operations: reconciliationOperations,
  setup,
};
