import { MINUTE_MS } from '#core/calendar/dates';
import { AS_CASH } from '#core/plans/reinvestment';
import { addBasketRoutes } from './basketRoutes.js';
import { addChoosingRoutes } from './choosingRoutes.js';
import { restoreRuns } from './followCalendar.js';
import { followCorporateAction } from './followCorporateAction.js';
import { memberRows, stopAll, stopApprovedBy } from './followMembers.js';
import { models } from './models.js';
import { watchOutages } from './outages.js';
import { advanceRebalances } from './rebalance/advanceRebalances.js';
import { addRebalanceRoutes } from './rebalance/routes.js';
import { REBALANCE_JOB, stopRebalance } from './rebalance/stopRebalance.js';
import { reinvestDue } from './reinvestment/reinvestDue.js';
import { noteIncome, ROUTE_JOB, routeIncome } from './reinvestment/routeIncome.js';
import { addReinvestmentRoutes } from './reinvestment/routes.js';
import { REINVEST_JOB } from './reinvestment/uses.js';
import { offerCatchUps, warnOfShortfalls } from './remindOfCash.js';
import { addPlanRoutes } from './routes.js';
import { runDuePlans } from './runDuePlans.js';
import { readRuns } from './runs/presentRun.js';
import { runSchema } from './runs/schemas.js';
import { noteEndedOrder, SETTLE_JOB, settleRuns } from './runs/settleRuns.js';
import { RUN_JOB, STOPPED } from './savePlan.js';
import { createSourceStore } from './sources.js';

export { NOT_WAITING, noteDebitAnswered } from './advancePlan.js';

const CATCH_UP_JOB = 'offer_catch_ups';

function setup(ctx) {
  const { jobs } = ctx;
  const plans = createSourceStore(ctx, ctx.db.models.Plan);
  const baskets = createSourceStore(ctx, ctx.db.models.Basket);
  const outages = watchOutages(ctx);
  addPlanRoutes(ctx, plans);
  addBasketRoutes(ctx, baskets);
  addReinvestmentRoutes(ctx);
  addChoosingRoutes(ctx);
  addRebalanceRoutes(ctx, [plans, baskets]);

  jobs.add({ name: 'share_broker_states', everyMs: 2000, run: outages.tellOthers });
  jobs.add({ name: SETTLE_JOB, everyMs: 10_000, run: () => settleRuns(ctx) });
  jobs.add({ name: RUN_JOB, everyMs: 2000, waitsAfterRestore: true, run: now => runDuePlans(ctx, outages, now) });
  jobs.add({
    name: 'warn_of_shortfalls',
    everyMs: MINUTE_MS,
    waitsAfterRestore: true,
    run: now => warnOfShortfalls(ctx, now),
  });
  jobs.add({ name: CATCH_UP_JOB, everyMs: MINUTE_MS, waitsAfterRestore: true, run: () => offerCatchUps(ctx) });
  jobs.add({ name: ROUTE_JOB, everyMs: MINUTE_MS, run: () => routeIncome(ctx) });
  jobs.add({ name: REINVEST_JOB, everyMs: 5000, waitsAfterRestore: true, run: now => reinvestDue(ctx, outages, now) });
  jobs.add({
    name: REBALANCE_JOB,
    everyMs: 5000,
    waitsAfterRestore: true,
    run: now => advanceRebalances(ctx, outages, now),
  });

  ctx.access.addPersonalRows(ctx.db.models.Rebalance, { exported: true });
  ctx.access.addPersonalRows(ctx.db.models.Reinvestment, { exported: true, blanked: AS_CASH });
  ctx.access.addPersonalRows(ctx.db.models.IncomeUse, { exported: true });

  ctx.hooks.on({
    onMarketReopened: date => restoreRuns(ctx, date),
    memberRows,
    onMemberRemoved: (book, userId) => stopApprovedBy(ctx, book, userId),
    onAccountClosed: book => stopAll(ctx, book),
    onIncomeChanged: noteIncome,
    onOrderEnded: noteEndedOrder,
    onCashArrived: book => book.announce('wake_job', CATCH_UP_JOB),
    onCorporateAction: action => followCorporateAction(ctx, action),

    async exportUser(user) {
      const runs = (await readRuns(ctx, await ctx.access.inAccountsOf(user))).map(run => runSchema.parse(run));
      return { baskets: await baskets.exportUser(user), plans: await plans.exportUser(user), runs };
    },
    async eraseUser(user) {
      await baskets.eraseUser(user);
      await plans.eraseUser(user, STOPPED);
    },
  });

  return {
    /** After a restore: ends a rebalance whose buys may have been placed already. Gives how many it ended. */
    async markRebalanced(id) {
      const rebalance = await ctx.db.models.Rebalance.findByPk(id, { raw: true });
      return rebalance ? stopRebalance(ctx, rebalance, 'restored') : 0;
    },
  };
}

export const plansArea = {
  name: 'plans',
  needs: [
    'db',
    'bus',
    'jobs',
    'http',
    'exceptions',
    'links',
    'auth',
    'access',
    'approvals',
    'notifications',
    'disclosures',
    'instruments',
    'controls',
    'prices',
    'books',
    'accounts',
    'transfers',
    'orders',
    'corporateActions',
    'venues',
    'catalogue',
    'crypto',
  ],
  models,
  setup,
};
