// The source_id of a plan's or basket's order is its run or its rebalance.

async function namedRuns({ db }, where) {
  const { Run, Rebalance } = db.models;
  const include = () => ['plan', 'basket'].map(association => ({ association, attributes: ['name'] }));
  const read = Model => Model.findAll({ attributes: ['id'], where, include: include(), raw: true, nest: true });
  const runs = [...(await read(Run)), ...(await read(Rebalance))];
  return runs.map(({ id, plan, basket }) => ({ id, name: plan.name ?? basket.name })).filter(run => run.name);
}

/** The names of the plans and baskets that placed these orders, by source_id. */
export async function sourceNames(ctx, orders) {
  const ids = orders.filter(order => order.source !== 'manual').map(order => order.source_id);
  const runs = ids.length > 0 ? await namedRuns(ctx, { id: ids }) : [];
  return new Map(runs.map(run => [run.id, run.name]));
}

export const runsNamed = async (ctx, account, matches) =>
  (await namedRuns(ctx, { account_id: account.id })).filter(run => matches(run.name)).map(run => run.id);
