import { dec } from '#core/money';
import { hasCoins } from '#core/plans/terms';

/**
 * What a run's coin legs must obey: whether one of `userIds` has accepted today's risk warning, and the `roomAud` under
 * the strategy limit. `addedAud` is cash that a preview supposes will have arrived.
 */
export async function readCoinRules(ctx, accountId, source, userIds, addedAud) {
  if (!hasCoins(source.legs)) return undefined;
  const { Account, CashBalance } = ctx.db.models;
  const accepted = await Promise.all(userIds.filter(Boolean).map(id => ctx.disclosures.hasAccepted(id, 'crypto')));
  return {
    isWarningAccepted: accepted.includes(true),
    balances: await CashBalance.findAll({ where: { account_id: accountId }, raw: true }),
    roomAud: await ctx.crypto.roomForCoins(await Account.findByPk(accountId, { raw: true }), addedAud),
  };
}

/** Cash that has moved since the rules were read may have taken some of their room. */
export const isRoomAsSeen = (book, coins) =>
  !coins?.roomAud ||
  coins.balances.every(({ currency, available }) => dec(book.cash(currency).available).eq(available));
