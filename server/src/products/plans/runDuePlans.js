import { MINUTE_MS } from '#core/calendar/dates';
import { accountOf } from '#money/books';
import { advancePlan } from './advancePlan.js';
import { isAsSeen, runRows } from './runs/placeRun.js';
import { readValuation } from './valuation.js';

// Small enough that someone's own order never waits long behind a transaction of plans.
const BATCH = 40;
const RETRY_AFTER_FAULT_MS = 5 * MINUTE_MS;

// All of an account's due plans come in the same batch, so that they can run oldest first.
const DUE = `
  SELECT plan.* FROM (
    (SELECT account_id FROM plans WHERE check_at <= $1 ORDER BY check_at LIMIT ${BATCH})
    UNION (SELECT account_id FROM plans WHERE waiting_for = ANY($2::text[]) ORDER BY waiting_for LIMIT ${BATCH})
  ) due, LATERAL (
    SELECT * FROM plans WHERE account_id = due.account_id OFFSET 0
  ) plan
  WHERE plan.check_at <= $1 OR plan.waiting_for = ANY($2::text[])
  ORDER BY plan.seq`;

/** Keeps a plan that cannot be run from holding up the queue, and tells operations. */
async function setAside(ctx, plan, error) {
  ctx.log.error({ err: error, plan_id: plan.id }, 'plan run failed');
  await ctx.db.query('UPDATE plans SET check_at = $2, waiting_for = NULL WHERE id = $1 AND check_at IS NOT NULL', [
    plan.id,
    new Date(ctx.clock.now().getTime() + RETRY_AFTER_FAULT_MS),
  ]);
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
  const due = await ctx.db.query(DUE, [now, outages.ended()]);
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
