import { REPORT_HEAD } from '#trading/orders';

// Each half reads the queue's index in order, which holds an expression. Statistics nearly always say that the queue is
// empty, and a planner that could see the limit would then sort all of it for each batch.
const DUE = [false, true]
  .map(
    isAutomatic => `(SELECT id, account_id, user_id, symbol, side, is_deferred FROM orders
      WHERE venue = $1 AND (source <> 'manual') IS ${isAutomatic} AND send_at <= $2 ORDER BY source <> 'manual', send_at, seq LIMIT (SELECT $3::int))`,
  )
  .join(' UNION ALL ');

/** People's own orders go ahead of a queue of plan orders. */
export const ordersDue = (db, venue, now, limit) => db.prepared(DUE, [venue, now, limit]);

const SENT = `
  SELECT found.* FROM unnest($2::uuid[]) given (id), LATERAL (
    SELECT ${REPORT_HEAD} FROM orders
    WHERE orders.id = given.id AND venue = $1 AND sent_at IS NOT NULL OFFSET 0) found`;

/** Those of the orders that went to the venue, as in the scope `reportHead`. Every batch of reports waits for it. */
export const sentOrders = (db, venue, ids) => db.prepared(SENT, [venue, ids]);
