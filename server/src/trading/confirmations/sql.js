const LATEST = 'SELECT version, trade FROM confirmations WHERE order_id = orders.id ORDER BY version DESC LIMIT 1';
// Decimals go into JSON as text, which keeps them exact.
const FILLS = `
  SELECT coalesce(jsonb_agg(jsonb_build_object('qty', qty::text, 'price', price::text, 'fx_rate', fx_rate::text,
    'ts', floor(extract(epoch FROM ts) * 1000), 'settles_on', settles_on, 'is_busted', is_busted) ORDER BY number), '[]') AS fills,
    max(ts) AS last_fill_at
  FROM fills WHERE order_id = orders.id AND qty > 0`;

// One statement, so that an order's totals and its fills are of the same moment.
const DUE = `
  SELECT due.id AS due_id, orders.id, seq, account_id, symbol, side, ended_at, filled_qty, avg_price, cost, spread, brokerage, fees, fx_fee,
    total, pay_total, covered, pay_currency, traded.fills, latest.version, latest.trade AS confirmed,
    approved_by, (SELECT to_jsonb(accounts) FROM accounts WHERE id = account_id) AS account
  FROM (SELECT * FROM confirmations_due ORDER BY id LIMIT $1) due
  LEFT JOIN LATERAL (SELECT * FROM orders WHERE id = due.order_id OFFSET 0) orders ON true
  CROSS JOIN LATERAL (${FILLS}) traded LEFT JOIN LATERAL (${LATEST}) latest ON true ORDER BY seq`;
/** A row for each note that a confirmation is due, with its order as it now stands. */
export const readDue = (db, limit) => db.prepared(DUE, [limit]);

export const takeDue = (db, ids) => db.prepared('DELETE FROM confirmations_due WHERE id = ANY($1::bigint[])', [ids]);

const QUEUE_PARTLY_FILLED = `
  INSERT INTO confirmations_due (order_id)
  SELECT orders.id FROM orders CROSS JOIN LATERAL (${FILLS}) traded LEFT JOIN LATERAL (${LATEST}) latest ON true
  WHERE ended_at IS NULL AND status <> 'submitted' AND venue <> 'paper' AND traded.last_fill_at <= $1
    AND traded.fills IS DISTINCT FROM latest.trade -> 'fills' AND orders.id NOT IN (SELECT order_id FROM confirmations_due)
  RETURNING id`;
export const queuePartlyFilled = async (db, quietSince) => (await db.query(QUEUE_PARTLY_FILLED, [quietSince])).length;

export const emailsOf = async (db, userIds) =>
  new Map(
    (await db.query('SELECT id, email FROM users WHERE id = ANY($1::uuid[])', [userIds])).map(row => [
      row.id,
      row.email,
    ]),
  );

export const forgetApprover = (db, userId) =>
  db.query(
    `UPDATE confirmations SET trade = trade - 'approver' FROM orders
     WHERE orders.id = order_id AND approved_by = $1 AND trade ? 'approver'`,
    [userId],
  );
