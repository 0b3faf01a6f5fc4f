import { Transaction } from 'sequelize';
import { delistedNotice } from './runs/notices.js';
import { updateSources } from './sql.js';

const renameKey = (map, from, to) =>
  Object.fromEntries(Object.entries(map).map(([symbol, value]) => [symbol === from ? to : symbol, value]));

const renamed = (source, { symbol, new_symbol: newSymbol }) => ({
  ...source,
  legs: source.legs.map(leg => (leg.symbol === symbol ? { ...leg, symbol: newSymbol } : leg)),
  ...(source.symbol && { symbol: newSymbol }),
  ...(source.carry && { carry: renameKey(source.carry, symbol, newSymbol) }),
});

/** Carries one model's sources through a symbol change, inside the action's transaction. */
async function rename({ db }, Model, action) {
  const { User } = db.models;
  const Buying = Model.scope('living', { method: ['buying', action.symbol] });
  const include = { model: Buying, as: Model.tableName, attributes: [], required: true };
  // The books' own lock, so that no run overwrites these rows with what it read before.
  const lock = { level: Transaction.LOCK.NO_KEY_UPDATE, of: User };
  await User.findAll({ attributes: ['id'], include, order: ['id'], lock, raw: true });
  const rows = (await Buying.findAll({ raw: true })).map(row => renamed(row, action));
  await updateSources(db, Model.tableName, rows);
}

export async function followCorporateAction(ctx, action) {
  const { kind, symbol } = action;
  const { Plan, Basket, Rebalance, Reinvestment } = ctx.db.models;
  if (kind === 'symbol_change')
    for (const Model of [Basket, Plan, Rebalance, Reinvestment]) await rename(ctx, Model, action);
  if (!action.ends_listing) return;
  const plans = await Plan.scope('living', { method: ['buying', symbol] }).findAll({ raw: true });
  await ctx.notifications.sendAll(plans.map(plan => delistedNotice(plan, symbol)));
}
