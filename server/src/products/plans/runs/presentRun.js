import { sumsOfLeg, sumsOfRun } from '#core/plans/runSums';
import { readSeqPage } from '#platform/http';

function triggerOf(run) {
  if (run.basket_id) return 'basket';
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
  const { Order, Plan, Basket } = db.models;
  const idsOf = field => [...new Set(runs.map(run => run[field]).filter(Boolean))];
  const sourcesIn = (Model, field) =>
    Model.findAll({ attributes: ['id', 'name', 'deleted_at'], where: { id: idsOf(field) }, raw: true });
  const sources = [...(await sourcesIn(Plan, 'plan_id')), ...(await sourcesIn(Basket, 'basket_id'))];

  const orders = new Map(runs.map(run => [run.id, []]));
  for (const order of await Order.findAll({ where: { source_id: idsOf('id') }, raw: true })) {
    orders.get(order.source_id).push(order);
  }
  return runs.map(run => {
    const source = sources.find(each => each.id === (run.plan_id ?? run.basket_id));
    return { ...presentRun(run, orders.get(run.id)), name: source.name, is_source_deleted: Boolean(source.deleted_at) };
  });
}

/** Runs, oldest first, each with its orders and the name of its plan or basket. */
export const readRuns = async (ctx, where) =>
  presentRuns(ctx, await ctx.db.models.Run.findAll({ where, order: ['seq'], raw: true }));

export async function readRunPage(ctx, where, query) {
  const page = await readSeqPage(ctx.db.models.Run, where, query);
  return { ...page, items: await presentRuns(ctx, page.items) };
}
