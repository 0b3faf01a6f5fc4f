import { Op } from 'sequelize';
import { sumsOfLeg, sumsOfRun } from '#core/plans/runSums';
import { readCursor, toPage } from '../../http/paging.js';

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

/** Runs, newest first, each with its orders and the name of its plan or basket. */
export async function readRuns({ db }, where, limit) {
  const { Run, Order, Plan, Basket } = db.models;
  const runs = await Run.findAll({ where, order: [['seq', 'DESC']], limit, raw: true });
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

export async function readRunPage(ctx, where, { limit, cursor }) {
  const before = readCursor(cursor);
  const runs = await readRuns(ctx, { ...where, ...(before && { seq: { [Op.lt]: before } }) }, limit + 1);
  return toPage(runs, limit, run => run.seq);
}
