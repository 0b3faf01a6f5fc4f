import { VENUE_NAMES } from '#core/orders/progress';
import { pathTo } from '#core/paths';

/** After the venue has had its last word: a balance below zero is a debt, which restricts the account. */
export function recordShortfall(ctx, book, { symbol, venue, gainedUnits }, about) {
  const owner = { account_id: book.accountId, user_id: book.account.user_id };
  if (!gainedUnits && book.freeUnits(symbol).lt(0)) {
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
