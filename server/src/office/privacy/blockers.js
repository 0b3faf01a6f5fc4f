import { accountName } from '#core/accounts';
import { formatMoney } from '#core/format';
import { dec } from '#core/money';
import { Refusal } from '#core/refusal';

export const HOLDINGS_REMAIN =
  'Close positions and withdraw cash first. Your data can be deleted only once every account is empty.';
const MOST_NAMED = 5;

const REMAINS = `
  SELECT accounts.*,
    ARRAY(SELECT symbol FROM positions WHERE account_id = accounts.id AND qty <> 0 ORDER BY symbol) AS symbols,
    (SELECT count(*)::int FROM orders WHERE account_id = accounts.id AND ended_at IS NULL) AS open_orders,
    ARRAY(SELECT DISTINCT symbol FROM corporate_actions action
          WHERE applied_at IS NULL AND kind IN ('dividend', 'distribution') AND 0 < (
            SELECT sum(qty) FROM movements
            WHERE account_id = accounts.id AND symbol = action.symbol AND at < (terms ->> 'entitled_before')::timestamptz)) AS payers,
    (SELECT json_object_agg(currency, (available + held)::text ORDER BY currency) FROM cash_balances
     WHERE account_id = accounts.id AND (available <> 0 OR held <> 0)) AS cash
  FROM accounts WHERE user_id = $1 AND type <> 'paper' ORDER BY created_at`;

function describeRemains({ symbols, open_orders: orders, payers, cash, ...account }) {
  const others = symbols.length > MOST_NAMED ? ` and ${symbols.length - MOST_NAMED} more` : '';
  const remains = [
    symbols.length > 0 && `holds ${symbols.slice(0, MOST_NAMED).join(', ')}${others}`,
    orders > 0 && `has ${orders} open ${orders === 1 ? 'order' : 'orders'}`,
    ...payers.map(symbol => `is still to be paid income from ${symbol}`),
    ...Object.entries(cash ?? {}).map(([currency, amount]) =>
      dec(amount).lt(0)
        ? `owes ${formatMoney(dec(amount).abs(), currency)}`
        : `has ${formatMoney(amount, currency)} in cash`,
    ),
  ].filter(Boolean);
  return remains.length > 0 ? [`${accountName(account)} account ${remains.join('; ')}.`] : [];
}

/** What stands in the way of deleting a user. Paper money never does. */
export async function findBlockers(ctx, user) {
  const own = (await ctx.db.query(REMAINS, [user.id])).flatMap(describeRemains);
  return [...own, ...(await ctx.hooks.deletionBlockers(user)).flat()];
}

export async function checkDeletable(ctx, user) {
  const blockers = await findBlockers(ctx, user);
  if (blockers.length > 0) throw new Refusal('holdings_remain', HOLDINGS_REMAIN, { blockers });
}
