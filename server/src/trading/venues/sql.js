const HEAD = 'id, account_id, user_id, symbol, side';
const REPORTED = `SELECT ${HEAD}, created_at, ended_at, parked_reports FROM orders`;

// Each half reads the queue's index in order, which holds an expression.
const DUE = [false, true]
  .map(
    isAutomatic => `(SELECT ${HEAD}, is_deferred FROM orders
      WHERE venue = $1 AND (source <> 'manual') IS ${isAutomatic} AND send_at <= $2 ORDER BY source <> 'manual', send_at, seq LIMIT $3)`,
  )
  .join(' UNION ALL ');

/** People's own orders go ahead of a queue of plan orders. */
export const ordersDue = (db, venue, now, limit) => db.query(DUE, [venue, now, limit]);

export const ordersParkedSince = (db, since) =>
  db.query(
    `${REPORTED} WHERE parked_reports IS NOT NULL AND (parked_reports -> -1 ->> 'received_at')::timestamptz >= $1`,
    [since],
  );

/** Every report waits for this read. */
export const ordersSentTo = (db, venue, ids) =>
  db.query(`${REPORTED} WHERE id = ANY($1::uuid[]) AND venue = $2 AND sent_at IS NOT NULL`, [ids, venue]);
