import { isOpen } from '#core/orders/states';
import { requestCancel } from '#trading/orders';

/** After the venue has had its last word: a balance below zero is a debt, which restricts the account. */
export function recordShortfall(order, about = { order_id: order.id }) {
  const { ctx, book } = order;
  const { symbol } = order.row;
  if (book.freeUnits(symbol).lt(0)) {
    for (const { id } of book.find('orders', { account_id: book.accountId, symbol, side: 'sell' }).filter(isOpen)) {
      const sale = ctx.orders.booked(book, id);
      requestCancel(sale, 'shortfall');
      sale.announce();
    }
  }

  ctx.accounts.recordDebt(book, {
    symbol,
    cause: 'a late fill or correction',
    about,
    explanation: `A ${symbol} trade was reported late or corrected by ${order.venueName}.`,
    link: order.id ? `/orders/${order.id}` : '/portfolio',
  });
}
