import { formatMoney, formatQty } from '#core/format';
import { CURRENCIES, dec } from '#core/money';
import { isOpen } from '#core/orders/states';
import { BookedOrder } from '../orders/bookedOrder.js';
import { requestCancel } from '../orders/endOrder.js';

function debtsOf(book, symbol) {
  const cash = CURRENCIES.map(currency => book.cash(currency)).filter(({ available }) => dec(available).lt(0));
  const units = book.freeUnits(symbol);
  return [
    ...cash.map(({ available, currency }) => formatMoney(dec(available).neg(), currency)),
    ...(units.lt(0) ? [`${formatQty(units.neg())} ${symbol}`] : []),
  ];
}

/** After the venue has had its last word: a balance below zero is a debt, which restricts the account. */
export function recordShortfall(order) {
  const { ctx, book } = order;
  const { symbol } = order.row;
  if (book.freeUnits(symbol).lt(0)) {
    for (const { id } of book.find('orders', { account_id: book.accountId, symbol, side: 'sell' }).filter(isOpen)) {
      const sale = new BookedOrder(ctx, book, id);
      requestCancel(sale, 'shortfall');
      sale.announce();
    }
  }

  const owed = debtsOf(book, symbol).join(' and ');
  if (!owed) return;
  if (book.account.state === 'active') ctx.accounts.change(book, { state: 'restricted', state_reason: `Owes ${owed}` });
  order.raise('debt', `The account owes ${owed} after a late fill or correction, and is restricted.`);
  ctx.notifications.write(book, {
    kind: 'account_restricted',
    title: `Your account is short ${owed}`,
    body: `A ${symbol} trade was reported late or corrected by ${order.venueName}. The account is restricted until the shortfall is settled. Please contact us.`,
    link: order.id ? `/orders/${order.id}` : '/portfolio',
  });
}
