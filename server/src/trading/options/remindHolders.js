import { accountName } from '#core/accounts';
import { DAY_MS, formatSydneyTime } from '#core/calendar/dates';
import { lastCloseOf } from '#core/options/contracts';
import { describeNeed } from '#core/options/cover';
import { countContracts, expiringHoldings, NOTICE_DAYS, noticeOf } from './holders.js';

const DAYS_AHEAD = [1, NOTICE_DAYS];

function describeExpiry({ account, contract, qty, isDeclined }, closesAt) {
  const close = formatSydneyTime(closesAt);
  const [trading, otherwise] =
    contract.state === 'active'
      ? [`can be traded until ${close}`, 'is offered for sale 30 minutes before then']
      : [`cannot be traded in the app. Expiry is ${close}`, 'lapses, and its value is lost'];
  const inTheMoney = isDeclined
    ? `it ${otherwise}, as you chose not to exercise it`
    : `exercising takes ${describeNeed(contract, qty)}; what the account cannot cover ${otherwise}`;
  return (
    `Your ${accountName(account)} account holds ${countContracts(qty)}, which ${trading}. ` +
    `In the money, ${inTheMoney}. Out of the money, it expires worthless.`
  );
}

/** Tells each holder a week and a day before expiry. The notification's key keeps each reminder to one. */
export async function remindHolders(ctx, now) {
  const reminders = (await expiringHoldings(ctx, now)).flatMap(holding => {
    const { account, contract } = holding;
    const closesAt = lastCloseOf(contract, ctx.controls.calendar());
    const days = now < closesAt && DAYS_AHEAD.find(ahead => closesAt - now <= ahead * DAY_MS);
    if (!days) return [];
    const body = describeExpiry(holding, closesAt);
    const key = `expiry ${account.id} ${contract.symbol} ${days}`;
    return noticeOf(account, contract, { key, kind: 'option_expiring', headline: 'Expiring soon', body });
  });
  if (reminders.length > 0) await ctx.notifications.sendAll(reminders);
}
