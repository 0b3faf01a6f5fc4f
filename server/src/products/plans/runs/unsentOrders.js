import { stoppingRows, stopRebalances } from '../rebalance/stopRebalance.js';

/** Rows to load in order to `cancelUnsentOrders`. */
export const unsentOrderRows = ({ account_id }) => [
  { from: 'runs', by: { account_id }, where: 'finished_at IS NULL' },
  { from: 'orders', by: { account_id }, where: 'ended_at IS NULL AND sent_at IS NULL' },
  ...stoppingRows({ account_id }),
];

/** Sending takes the same lock, so an order has either left already, and goes on, or never will. */
export function cancelUnsentOrders(ctx, book, source) {
  const own = { account_id: book.accountId };
  const isItsOwn = run => [run.plan_id, run.basket_id].includes(source.id);
  const cause = source.deleted_at ? 'source_deleted' : 'plan_paused';
  stopRebalances(ctx, book, isItsOwn, cause);
  const runs = book.find('runs', own).filter(isItsOwn);
  for (const order of runs.flatMap(run =>
    book.find('orders', { ...own, source_id: run.id, sent_at: null, ended_at: null }),
  ))
    ctx.orders.cancelIn(book, order, cause);
}
