import { dec } from '#core/money';
import { rescaleQty } from '#core/parcels/holding';
import { addressedTo } from './remindOfCash.js';
import { delistedNotice } from './runs/notices.js';

const renameKey = (map, from, to) =>
  Object.fromEntries(Object.entries(map).map(([symbol, value]) => [symbol === from ? to : symbol, value]));

const CHANGES = {
  split({ holdings }, { symbol, ratio }) {
    const held = holdings[symbol];
    return { holdings: { ...holdings, ...(held && { [symbol]: { ...held, qty: rescaleQty(dec(held.qty), ratio) } }) } };
  },
  symbol_change: ({ legs, holdings, carry }, { symbol, new_symbol: newSymbol }) => ({
    legs: legs.map(leg => (leg.symbol === symbol ? { ...leg, symbol: newSymbol } : leg)),
    holdings: renameKey(holdings, symbol, newSymbol),
    ...(carry && { carry: renameKey(carry, symbol, newSymbol) }),
  }),
};

const INVOLVED = `deleted_at IS NULL
  AND (legs @> jsonb_build_array(jsonb_build_object('symbol', $1::text)) OR holdings -> $1::text IS NOT NULL)`;

/** Carries the plans or baskets in `table` through a split or a symbol change, inside the action's transaction. */
export async function followCorporateAction({ db }, table, action) {
  const changesTo = CHANGES[action.kind];
  if (!changesTo) return;
  // The books' own lock, so that no run overwrites these rows with what it read before.
  await db.query(
    `SELECT 1 FROM users WHERE id IN (SELECT user_id FROM ${table} WHERE ${INVOLVED}) ORDER BY id FOR NO KEY UPDATE`,
    [action.symbol],
  );
  const rows = await db.query(`SELECT * FROM ${table} WHERE ${INVOLVED}`, [action.symbol]);
  const changed = rows.map(row => ({ ...row, ...changesTo(row, action) }));
  await db.query(db.table(table).updateSql('$1'), [JSON.stringify(changed)]);
}

export async function reportDelisting(ctx, symbol) {
  const plans = await ctx.db.query(`SELECT * FROM plans WHERE ${INVOLVED}`, [symbol]);
  const buyers = plans.filter(plan => plan.legs.some(leg => leg.symbol === symbol));
  await ctx.notifications.sendAll(buyers.map(plan => addressedTo(plan, delistedNotice(plan, symbol))));
}
