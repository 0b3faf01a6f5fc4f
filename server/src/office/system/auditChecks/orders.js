import { agree, cashEntriesOf } from './agree.js';

const SIGN = "CASE side WHEN 'buy' THEN 1 ELSE -1 END";

const agreeWithFills = (orderColumn, fillColumn = orderColumn) =>
  agree(
    ['order_id'],
    [`the order has ${orderColumn}`, `SELECT account_id, id AS order_id, ${orderColumn} AS amount FROM orders`],
    [
      'its fills give',
      `SELECT account_id, order_id, fills.${fillColumn} AS amount FROM fills JOIN orders ON orders.id = order_id WHERE NOT is_busted`,
    ],
  );

export const ORDER_CHECKS = {
  'an order holds what it still needs': `
    SELECT account_id, format('order %s holds %s but needs %s', id, trim_scale(held), trim_scale(need)) AS problem
    FROM orders, LATERAL (SELECT CASE WHEN ended_at IS NOT NULL THEN 0 WHEN side = 'buy' THEN max_total - pay_total ELSE qty - filled_qty END AS need) needs
    WHERE held <> need AND NOT (awaits_original AND held < need)`,

  "an order's units are its fills'": agreeWithFills('filled_qty', 'qty'),

  "an order's total is its fills'": agreeWithFills('pay_total'),

  'the ledger took what each order was charged': agree(
    ['ref_id', 'asset'],
    [
      'the order moved',
      `SELECT account_id, id AS ref_id, pay_currency AS asset, ${SIGN} * -pay_total AS amount FROM orders`,
    ],
    ['the ledger moved', cashEntriesOf('orders')],
  ),

  "an order's parts add up": `
    SELECT account_id, format('order %s: its parts do not add up to its total', id) AS problem
    FROM orders WHERE total <> cost + ${SIGN} * (brokerage + fees + fx_fee)`,
};
