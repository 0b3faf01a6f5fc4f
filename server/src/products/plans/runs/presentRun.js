import { sumsOfLeg, sumsOfRun } from '#core/plans/runSums';
import { readSeqPage } from '#platform/http';
import { sourceOf } from '../sources.js';

function triggerOf(run) {
  if (run.basket_id) return 'basket';
  if (run.reinvestment_id) return 'reinvestment';
  return run.due ? 'schedule' : 'invest_now';
}

/** A run with its sums. What was spent is read from its orders, so a late fill or a correction shows at once. */
export function presentRun(run, orders) {
  const legs = run.legs.map(leg => {
    const order = orders.find(each => each.id === leg.order_id);
    return { ...leg, ...sumsOfLeg(leg, order, { carries: !run.basket_id }), order: order ?? null };
  });
  return { ...run, ...sumsOfRun(run.amount, legs), legs, trigger: triggerOf(run) };
}

async function presentRuns({ db }, runs) {
  const orders = new Map(runs.map(run => [run.id, []]));
  const where = { source_id: [...orders.keys()] };
  for (const order of await db.models.Order.findAll({ where, raw: true })) orders.get(order.source_id).push(order);
  return runs.map(({ plan, basket, reinvestment, ...run }) => {
    const source = { plans: plan, baskets: basket, reinvestments: { name: `${reinvestment.symbol} income` } }[
      sourceOf(run).table
    ];
    return { ...presentRun(run, orders.get(run.id)), name: source.name, is_source_deleted: Boolean(source.deleted_at) };
  });
}

/** Runs, oldest first, each with its orders and the name of its source. */
export const readRuns = async (ctx, where) =>
  presentRuns(ctx, await ctx.db.models.Run.scope('withSource').findAll({ where, order: ['seq'] }));

export async function readRunPage(ctx, where, query) {
  const page = await readSeqPage(ctx.db.models.Run.scope('withSource'), where, query);
  return { ...page, items: await presentRuns(ctx, page.items) };
}
