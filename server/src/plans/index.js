import { MINUTE_MS } from '#core/calendar/dates';
import { inAccountsOf } from '../privacy/inAccountsOf.js';
import { restoreRuns } from './followCalendar.js';
import { followCorporateAction, reportDelisting } from './followCorporateAction.js';
import { definePlanModels } from './models.js';
import { watchOutages } from './outages.js';
import { offerCatchUps, warnOfShortfalls } from './remindOfCash.js';
import { addPlanRoutes } from './routes.js';
import { runDuePlans } from './runDuePlans.js';
import { readRuns } from './runs/presentRun.js';
import { runSchema } from './runs/schemas.js';
import { noteEndedOrder, SETTLE_JOB, settleRuns } from './runs/settleRuns.js';
import { RUN_JOB, STOPPED } from './savePlan.js';
import { createSourceStore } from './sources.js';

const CATCH_UP_JOB = 'offer_catch_ups';

function setup(ctx) {
  const { jobs } = ctx;
  definePlanModels(ctx.db);
  const store = createSourceStore(ctx, ctx.db.models.Plan);
  const outages = watchOutages(ctx);
  addPlanRoutes(ctx, store);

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

  return {
    restoreRuns: date => restoreRuns(ctx, date),
    onOrderEnded: noteEndedOrder,
    onCashArrived: book => book.announce('wake_job', CATCH_UP_JOB),
    onCorporateAction: action =>
      action.kind === 'delisting' ? reportDelisting(ctx, action.symbol) : followCorporateAction(ctx, 'plans', action),

    async exportUser(user) {
      const runs = await readRuns(ctx, await inAccountsOf(ctx, user));
      return { plans: await store.exportUser(user), runs: runs.map(run => runSchema.parse(run)) };
    },
    eraseUser: user => store.eraseUser(user, STOPPED),
  };
}

export const plansArea = { name: 'plans', setup };
