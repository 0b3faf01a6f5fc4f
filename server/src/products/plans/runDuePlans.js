import { Op } from 'sequelize';
import { accountOf } from '#money/books';
import { advancePlan } from './advancePlan.js';
import { debitsFor } from './presentPlan.js';
import { incomeForRuns, incomeRows } from './reinvestment/addToPlan.js';
import { isRoomAsSeen, readCoinRules } from './runs/coinRules.js';
import { isAsSeen, runRows } from './runs/placeRun.js';
import { setAside } from './runs/setAside.js';
import { duePlans } from './sql.js';
import { readValuation } from './valuation.js';

// Small enough that someone's own order never waits long behind a transaction of plans.
const BATCH = 40;

const setPlanAside = (ctx, plan, error) =>
  setAside(ctx, error, {
    key: `plan ${plan.id} ${plan.next_due}`,
    what: 'An Auto-Invest run',
    account_id: plan.account_id,
    detail: { plan_id: plan.id, due: plan.next_due },
    delay: later =>
      ctx.db.models.Plan.update(
        { ...later, waiting_for: null },
        { where: { id: plan.id, check_at: { [Op.ne]: null } } },
      ),
  });

async function advanceAsSeen(ctx, seen, facts) {
  const coins = await readCoinRules(ctx, seen.account_id, seen, [seen.user_id, seen.approved_by]);
  await ctx.books.run({
    account: accountOf(seen),
    load: [...runRows(ctx, 'plans', seen), ...incomeRows(ctx, seen, facts.income)],
    decide(book) {
      // One that was edited, or run by another process, since it was read is left for the next batch.
      const plan = book.get('plans', seen);
      const isUntouched = plan.check_at?.getTime() === seen.check_at.getTime() && isAsSeen(seen, plan);
      if (isUntouched && isRoomAsSeen(book, coins)) advancePlan(ctx, book, plan, { ...facts, coins });
    },
  });
}

/** Advances one batch of plans, and gives its size. */
export async function runDuePlans(ctx, outages, now) {
  const due = await duePlans(ctx.db, now, outages.ended(), BATCH);
  if (due.length === 0) return 0;
  const income = await incomeForRuns(ctx, due, now);
  const debits = (await debitsFor(ctx, due)).filter(debit => debit.status === 'sent');
  const facts = { ...(await readValuation(ctx, due)), outages, debits };

  const advance = seen =>
    advanceAsSeen(ctx, seen, { ...facts, income: income.filter(use => use.plan_id === seen.id) }).catch(error =>
      setPlanAside(ctx, seen, error),
    );

  const turns = new Map();
  for (const plan of due) {
    turns.set(plan.account_id, turns.get(plan.account_id)?.then(() => advance(plan)) ?? advance(plan));
  }
  await Promise.all(turns.values());
  return due.length;
}
