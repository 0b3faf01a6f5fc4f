import { formatDate, sydneyDate } from '#core/calendar/dates';
import { formatMoney, formatPrice, formatQty } from '#core/format';
import { dec, toCents } from '#core/money';
import { entitledHolders, incomeLink, paymentName } from './payIncome.js';

async function tellEntitled(ctx, action, noticeFor) {
  const notices = (await entitledHolders(ctx, action)).map(({ id, user_id, qty }) => ({
    ...{ user_id, account_id: id, kind: action.kind, link: incomeLink() },
    ...noticeFor(qty),
  }));
  await ctx.notifications.sendAll(notices);
  const accountIds = notices.map(notice => notice.account_id);
  await ctx.access.emit(accountIds, 'account_update');
}

function announce(ctx, action) {
  const { symbol, date, due_at, terms } = action;
  const { currency } = ctx.instruments.get(symbol);
  const isEntitled = ctx.clock.now() >= new Date(terms.entitled_before);
  const rate = `${currency} ${formatPrice(terms.amount)} a unit will be paid on ${formatDate(sydneyDate(due_at))}.`;
  const condition = isEntitled ? '' : `, if you still hold them when the ex-date, ${formatDate(date)}, begins`;
  return tellEntitled(ctx, action, qty => ({
    title: `${symbol} announced a ${paymentName(action)}`,
    body: `${rate} Your ${formatQty(qty)} units earn ${formatMoney(toCents(dec(qty).times(terms.amount)), currency)} before tax${condition}.`,
  }));
}

/** Tells holders of each payment that is recorded and not yet due. Gives how many payments that was. */
export async function announceIncome(ctx, now) {
  const unannounced = ctx.db.models.CorporateAction.scope({ method: ['unannouncedAt', now] });
  if ((await unannounced.count()) === 0) return 0;
  return ctx.db.transaction(async () => {
    const [count, actions] = await unannounced.update({ announced_at: now }, { where: {}, returning: true });
    for (const action of actions) await announce(ctx, action);
    return count;
  });
}

export async function announceWithdrawal(ctx, action) {
  if (!action.announced_at) return;
  await tellEntitled(ctx, action, () => ({
    title: `${action.symbol} ${paymentName(action)} withdrawn`,
    body: `The payment that was announced for ${formatDate(sydneyDate(action.due_at))} will not be made. You will be told if another takes its place.`,
  }));
}
