import { VENUE_NAMES } from '#core/orders/progress';
import { pathTo } from '#core/paths';
import { openOrderRows } from '#trading/orders';

/** Rows to load in order to record a shortfall of units: all that has them set aside. */
export const shortfallRows = (ctx, head, symbol = head.symbol) => [
  ...openOrderRows(head, symbol, 'sell'),
  ...ctx.hooks.setAsideRows(head.account_id, symbol).flat(),
];

/** After the venue has had its last word: a balance below zero is a debt, which restricts the account. */
export function recordShortfall(ctx, book, { symbol, venue, gainedUnits }, about) {
  const owner = { account_id: book.accountId, user_id: book.account.user_id };
  const isShort = () => !gainedUnits && book.freeUnits(symbol).lt(0);
  if (isShort()) ctx.hooks.onUnitsShort(book, symbol, 'A corrected trade');
  if (isShort()) {
    for (const sale of book.find('orders', { ...owner, symbol, side: 'sell', ended_at: null }))
      ctx.orders.cancelIn(book, sale, 'shortfall');
  }

  ctx.accounts.recordDebt(book, {
    symbol,
    cause: 'a late fill or correction',
    about,
    explanation: `A ${symbol} trade was reported late or corrected by ${VENUE_NAMES[venue]}.`,
    link: about.order_id ? pathTo.order(about.order_id) : pathTo.portfolio({ tab: 'positions' }),
  });
}
