import { addressedTo } from './remindOfCash.js';
import { delistedNotice } from './runs/notices.js';

const renameKey = (map, from, to) =>
  Object.fromEntries(Object.entries(map).map(([symbol, value]) => [symbol === from ? to : symbol, value]));

const renamed = (source, { symbol, new_symbol: newSymbol }) => ({
  ...source,
  legs: source.legs.map(leg => (leg.symbol === symbol ? { ...leg, symbol: newSymbol } : leg)),
  ...(source.carry && { carry: renameKey(source.carry, symbol, newSymbol) }),
});

const BUYS_IT = `deleted_at IS NULL AND legs @> jsonb_build_array(jsonb_build_object('symbol', $1::text))`;

/** Carries the plans or baskets in `table` through a symbol change, inside the action's transaction. */
export async function followCorporateAction({ db }, table, action) {
  if (action.kind !== 'symbol_change') return;
  // The books' own lock, so that no run overwrites these rows with what it read before.
  await db.query(
    `SELECT 1 FROM users WHERE id IN (SELECT user_id FROM ${table} WHERE ${BUYS_IT}) ORDER BY id FOR NO KEY UPDATE`,
    [action.symbol],
  );
  const rows = await db.query(`SELECT * FROM ${table} WHERE ${BUYS_IT}`, [action.symbol]);
  await db.query(db.table(table).updateSql('$1'), [JSON.stringify(rows.map(row => renamed(row, action)))]);
}

export async function reportDelisting(ctx, symbol) {
  const plans = await ctx.db.query(`SELECT * FROM plans WHERE ${BUYS_IT}`, [symbol]);
  await ctx.notifications.sendAll(plans.map(plan => addressedTo(plan, delistedNotice(plan, symbol))));
}
