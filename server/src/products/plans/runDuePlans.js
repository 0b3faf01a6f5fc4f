import { Op } from 'sequelize';
import { MINUTE_MS } from '#core/calendar/dates';
import { accountOf } from '#money/books';
import { advancePlan } from './advancePlan.js';
import { isAsSeen, runRows } from './runs/placeRun.js';
import { duePlans } from './sql.js';
import { readValuation } from './valuation.js';

// Small enough that someone's own order never waits long behind a transaction of plans.
const BATCH = 40;
const RETRY_AFTER_FAULT_MS = 5 * MINUTE_MS;

/** Keeps a plan that cannot be run from holding up the queue, and tells operations. */
async function setAside(ctx, plan, error) {
  ctx.log.error({ err: error, plan_id: plan.id }, 'plan run failed');
  const later = { check_at: new Date(ctx.clock.now().getTime() + RETRY_AFTER_FAULT_MS), waiting_for: null };
  await ctx.db.models.Plan.update(later, { where: { id: plan.id, check_at: { [Op.ne]: null } } });
  await ctx.exceptions.raise({
    key: `plan ${plan.id} ${plan.next_due}`,
    kind: 'plan_failed',
    message: 'An Auto-Invest run failed and placed nothing. It is tried again every five minutes.',
    account_id: plan.account_id,
    detail: { plan_id: plan.id, due: plan.next_due },
  });
}

/** Advances one batch of plans, and gives its size. */
export async function runDuePlans(ctx, outages, now) {
  const due = await duePlans(ctx.db, now, outages.ended(), BATCH);
  if (due.length === 0) return 0;
  const valuation = await readValuation(ctx, due);

  const advance = seen =>
    ctx.books
      .run({
        account: accountOf(seen),
        load: runRows(ctx, 'plans', seen),
        decide(book) {
          // One that was edited, or run by another process, since it was read is left for the next batch.
          const plan = book.get('plans', seen);
          const isUntouched = plan.check_at?.getTime() === seen.check_at.getTime() && isAsSeen(seen, plan);
          if (isUntouched) advancePlan(ctx, book, plan, { ...valuation, outages });
        },
      })
      .catch(error => setAside(ctx, seen, error));

  const turns = new Map();
  for (const plan of due) {
    turns.set(plan.account_id, turns.get(plan.account_id)?.then(() => advance(plan)) ?? advance(plan));
  }
  await Promise.all(turns.values());
  return due.length;
}
