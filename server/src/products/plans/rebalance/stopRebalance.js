import { accountOf } from '#money/books';
import { stoppedNotice } from './notices.js';

export const REBALANCE_JOB = 'advance_rebalances';

/** Rows to load in order to `stopRebalances`. */
export const stoppingRows = ({ account_id }) => [
  { from: 'rebalances', by: { account_id }, where: 'finished_at IS NULL' },
  { from: 'orders', by: { account_id }, where: "purpose = 'rebalance' AND (ended_at IS NULL OR holds_proceeds)" },
  { from: 'positions', by: { account_id } },
];

/** Ends the account's rebalances that `isMeant` picks. Open orders are asked to cancel, and the proceeds are freed. */
export function stopRebalances(ctx, book, isMeant, reason) {
  const own = { account_id: book.accountId };
  const meant = book.find('rebalances', { ...own, finished_at: null }).filter(isMeant);
  for (const rebalance of meant) {
    for (const order of book.find('orders', { ...own, source_id: rebalance.id })) {
      ctx.orders.freeProceeds(book, order);
      if (!order.ended_at) ctx.orders.cancelIn(book, order, 'rebalance_stopped');
    }
    const ended = { state: 'stopped', reason, check_at: null, finished_at: book.now };
    const row = book.update('rebalances', rebalance, ended);
    if (reason !== 'by_request') ctx.notifications.write(book, stoppedNotice(row));
    ctx.hooks.onCashArrived(book);
    ctx.accounts.announce(book);
  }
  return meant.length;
}

/** Gives how many it stopped: none, if it had already ended. */
export const stopRebalance = (ctx, rebalance, reason) =>
  ctx.books.run({
    account: accountOf(rebalance),
    load: stoppingRows(rebalance),
    decide: book => stopRebalances(ctx, book, ({ id }) => id === rebalance.id, reason),
  });
