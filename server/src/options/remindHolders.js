import { accountName } from '#core/accounts';
import { DAY_MS, formatSydneyTime } from '#core/calendar/dates';
import { formatMoney, formatQty } from '#core/format';
import { exerciseTerms, lastCloseOf } from '#core/options/contracts';
import { countContracts, expiringHoldings, noticeOf } from './holders.js';

const DAYS_AHEAD = [1, 7];

export function describeNeed(contract, qty) {
  const { cash, shares } = exerciseTerms(contract, qty);
  return contract.right === 'call'
    ? formatMoney(cash, contract.currency)
    : `${formatQty(shares)} ${contract.underlying} shares`;
}

/** Tells each holder a week and a day before expiry. The notification's key keeps each reminder to one. */
export async function remindHolders(ctx, now) {
  const holdings = await expiringHoldings(ctx, now, Math.max(...DAYS_AHEAD));
  const reminders = holdings.flatMap(({ account, contract, qty }) => {
    const closesAt = lastCloseOf(contract, ctx.controls.calendar());
    const days = now < closesAt && DAYS_AHEAD.find(ahead => closesAt - now <= ahead * DAY_MS);
    if (!days) return [];
    const body =
      `Your ${accountName(account)} account holds ${countContracts(qty)}, which can be traded until ${formatSydneyTime(closesAt)}. ` +
      `In the money, exercising takes ${describeNeed(contract, qty)}; what the account cannot cover is offered for sale ` +
      '30 minutes before then. Out of the money, it expires worthless.';
    const notice = noticeOf(account, contract, { kind: 'option_expiring', headline: 'Expiring soon', body });
    return {
      ...notice,
      user_id: account.user_id,
      account_id: account.id,
      key: `expiry ${account.id} ${contract.symbol} ${days}`,
    };
  });
  if (reminders.length > 0) await ctx.notifications.sendAll(reminders);
}
