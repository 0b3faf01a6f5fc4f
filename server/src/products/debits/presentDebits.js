import { isWithin } from '#core/debits/terms';
import { comingDebits } from '#core/debits/timing';
import { upcomingRuns } from '#core/plans/timetable';
import { creditorOf } from './requests.js';
import { standingOf } from './review.js';

const DRAWN_SHOWN = 6;
const RUNS_AHEAD = 6;

function stateOf(request, plan) {
  if (request.ended_at) return 'ended';
  return isWithin(request, plan) ? 'active' : 'outgrown';
}

/** A plan's request and the steps of its debits, ready for `planDebitSchema`. */
export async function presentPlanDebit(ctx, plan) {
  const { DebitRequest, DirectDebit, Run } = ctx.db.models;
  const [now, calendar, ofPlan] = [ctx.clock.now(), ctx.controls.calendar(), { plan_id: plan.id }];
  const newest = column => ({ order: [[column, 'DESC']], raw: true, nest: true });
  const request = await DebitRequest.findOne({ where: ofPlan, include: 'bank_account', ...newest('seq') });
  const stored = await DirectDebit.findAll({ where: ofPlan, limit: DRAWN_SHOWN, ...newest('due') });
  const drawn = stored.filter(debit => debit.status !== 'due');
  const runs = await Run.findAll({ where: { ...ofPlan, due: drawn.map(debit => debit.due) }, raw: true });

  const coming = comingDebits(standingOf(plan, request ? [request] : [], drawn), now, calendar, 1).map(debit => ({
    ...debit,
    amount: plan.amount,
    status: debit.dueAt <= now ? 'due' : 'scheduled',
  }));
  const ahead = upcomingRuns(plan, now, calendar, RUNS_AHEAD).filter(run => !run.skipped);
  const runAhead = debit => ahead.find(run => run.due === debit.due);
  return {
    creditor: plan.currency === 'AUD' ? creditorOf(ctx.settings) : null,
    request: request && { ...request, state: stateOf(request, plan) },
    debits: [...(plan.account.state === 'active' ? coming : []), ...drawn].map(debit => ({
      ...debit,
      is_run_ahead: Boolean(runAhead(debit)),
      run_date: runAhead(debit)?.date ?? debit.run_date,
      run: runs
        .filter(run => run.due === debit.due)
        .map(run => ({ ...run, has_orders: run.legs.some(leg => leg.order_id) }))[0],
    })),
  };
}

/** The debits that are on their way or still to be drawn for these plans' next runs, each with `plan_id`, `due` and `amount`. */
export async function expectedDebits(ctx, plans) {
  const { DebitRequest, DirectDebit } = ctx.db.models;
  const requests = await DebitRequest.findAll({ where: { plan_id: plans.map(plan => plan.id) }, raw: true });
  if (requests.length === 0) return [];
  const debits = await DirectDebit.findAll({
    attributes: ['plan_id', 'due', 'amount', 'status'],
    where: { plan_id: requests.map(request => request.plan_id) },
    raw: true,
  });
  const toBeDrawn = plans.flatMap(plan => {
    const isOwn = row => row.plan_id === plan.id;
    const standing = standingOf(plan, requests.filter(isOwn), debits.filter(isOwn));
    const coming = comingDebits(standing, ctx.clock.now(), ctx.controls.calendar(), RUNS_AHEAD);
    return coming.map(({ due }) => ({ plan_id: plan.id, due, amount: plan.amount }));
  });
  return [...debits.filter(debit => debit.status === 'sent'), ...toBeDrawn];
}
