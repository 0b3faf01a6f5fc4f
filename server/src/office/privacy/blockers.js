import { accountName } from '#core/accounts';
import { formatMoney } from '#core/format';
import { membersWho } from '#core/members';
import { dec } from '#core/money';
import { Refusal } from '#core/refusal';
import { remainsOf } from './sql.js';

export const HOLDINGS_REMAIN =
  'Close positions and withdraw cash first. Your data can be deleted only once every account is empty.';
const MOST_NAMED = 5;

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

/** What stands in the way of closing some accounts. Paper money never does. */
export async function blockersIn(ctx, accounts) {
  const ids = accounts.map(account => account.id);
  const own = (await remainsOf(ctx.db, ids)).flatMap(describeRemains);
  return [...own, ...(await ctx.hooks.closingBlockers({ account_id: ids })).flat()];
}

/** What stands in the way of deleting a user. An account that has another admin passes to them, so it never does. */
export async function findBlockers(ctx, user) {
  const owned = await ctx.access.ofUser(user.id);
  return blockersIn(
    ctx,
    owned.filter(account => membersWho(account, 'manage').length === 1),
  );
}

export async function checkDeletable(ctx, user) {
  const blockers = await findBlockers(ctx, user);
  if (blockers.length > 0) throw new Refusal('holdings_remain', HOLDINGS_REMAIN, { blockers });
}
