import { accountName } from '#core/accounts';
import {
  cryptoShare,
  formatShare,
  isPastLimit,
  measuredAgainst,
  roomUnder,
  wholeFund,
} from '#core/crypto/strategyLimit';
import { dec, max, sum } from '#core/money';
import { pathTo } from '#core/paths';
import { inAud } from '#core/valuation';
import { valueElsewhere } from './heldElsewhere.js';
import { limitedAccounts } from './sql.js';

const valueFund = async (ctx, account) =>
  wholeFund(await ctx.accounts.value(account), await valueElsewhere(ctx, account.id));

/** A null `limit` removes it. An account that is already past a new limit is not told: the wallet shows it. */
export async function setStrategyLimit(ctx, account, limit) {
  const { StrategyLimit } = ctx.db.models;
  if (limit === null) return StrategyLimit.destroy({ where: { account_id: account.id } });
  const share = cryptoShare(await valueFund(ctx, account));
  return StrategyLimit.upsert({ account_id: account.id, limit_pct: limit, is_past: isPastLimit({ share, limit }) });
}

/** An account's `limit`, its valuation, and the AUD that its open buys are yet to put into coins. Null without a limit. */
async function readStanding(ctx, account, ignoredOrderId) {
  const row = await ctx.db.models.StrategyLimit.findByPk(account.id, { raw: true });
  if (!row) return null;
  const where = { account_id: account.id, side: 'buy', venue: 'crypto_provider' };
  const buys = await ctx.db.models.Order.scope('open', 'head').findAll({ attributes: ['estimate', 'cost'], where });
  const others = buys.filter(buy => buy.id !== ignoredOrderId);
  const unfilled = sum(others.map(buy => max(dec(buy.estimate.cost).minus(buy.cost), 0)));
  // Read in this order, a buy that is filling counts twice rather than not at all.
  const valued = await valueFund(ctx, account);
  return { limit: row.limit_pct, valued, unfilled: inAud(unfilled, 'USD', valued.fx_rate) ?? 0 };
}

/** The AUD that can still go into coins, were the account worth `addedAud` more. Null without a limit. */
export async function roomForCoins(ctx, account, addedAud = 0) {
  const standing = await readStanding(ctx, account);
  if (!standing) return null;
  const { limit, valued, unfilled } = standing;
  return roomUnder(limit, { ...valued, total_value: sum([valued.total_value, addedAud]) }).minus(unfilled);
}

/** The warning for a buy that, with those still open, would take crypto past the account's limit. */
export async function limitWarnings(ctx, { account, order, estimate }) {
  const standing = await readStanding(ctx, account, order.replaces_id);
  if (!standing) return [];
  const { limit, valued, unfilled } = standing;
  const share = cryptoShare(valued, sum([inAud(estimate.cost, 'USD', valued.fx_rate) ?? 0, unfilled]));
  if (!isPastLimit({ share, limit })) return [];
  const message = `This would make crypto about ${formatShare(share)} of ${measuredAgainst(valued)}, past its strategy limit of ${formatShare(limit)}.`;
  return [{ code: 'strategy_limit', message }];
}

/** The update decides which process tells the holder. */
const recordCrossing = (ctx, account, valued) =>
  ctx.db.transaction(async () => {
    const { id, is_past: wasPast, limit_pct: limit } = account;
    const where = { account_id: id, is_past: wasPast, limit_pct: limit };
    const [changed] = await ctx.db.models.StrategyLimit.update({ is_past: !wasPast }, { where });
    if (changed === 0 || wasPast) return;
    await ctx.notifications.send({
      account_id: id,
      kind: 'strategy_limit',
      title: `${accountName(account)} is past its crypto limit`,
      body: `Crypto is now ${formatShare(cryptoShare(valued))} of ${measuredAgainst(valued)}, and its strategy limit is ${formatShare(limit)}. Nothing is sold for you.`,
      link: pathTo.crypto({ account: id }),
    });
  });

/** Values each account that has a limit, one at a time so that orders are never crowded out. */
export async function watchLimits(ctx) {
  for (const account of await limitedAccounts(ctx.db)) {
    const valued = await valueFund(ctx, account);
    const share = cryptoShare(valued);
    const isPast = isPastLimit({ share, limit: account.limit_pct, wasPast: account.is_past });
    if (!valued.is_partial && isPast !== account.is_past) await recordCrossing(ctx, account, valued);
  }
}
