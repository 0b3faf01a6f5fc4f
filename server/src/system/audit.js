import { z } from 'zod';

const MOST_LISTED = 100;

const BALANCES = `
  SELECT account_id, currency AS asset, true AS is_cash, available + held AS amount, held FROM cash_balances
  UNION ALL SELECT account_id, symbol, false, qty, held_qty FROM positions`;
const UNITS = table => `SELECT account_id, symbol AS asset, qty AS amount FROM ${table}`;
const ORDER_HOLDS = `
  SELECT account_id, CASE side WHEN 'buy' THEN pay_currency ELSE symbol END AS asset, side = 'buy' AS is_cash, held AS amount
  FROM orders WHERE held <> 0`;
const SIGN = "CASE side WHEN 'buy' THEN 1 ELSE -1 END";

/** A check that two sets of amounts have the same sum for each account and `keys`. */
const agree = (keys, [leftName, left], [rightName, right]) => `
  SELECT account_id, format('%s: ${leftName} %s, but ${rightName} %s', ${keys[0]}, trim_scale(sum(a)), trim_scale(sum(b))) AS problem
  FROM (SELECT account_id, ${keys}, amount AS a, 0 AS b FROM (${left}) l
        UNION ALL SELECT account_id, ${keys}, 0, amount FROM (${right}) r) sides
  GROUP BY account_id, ${keys} HAVING sum(a) <> sum(b)`;

const ordersAgreeWithFills = (orderColumn, fillColumn = orderColumn) =>
  agree(
    ['order_id'],
    [`the order has ${orderColumn}`, `SELECT account_id, id AS order_id, ${orderColumn} AS amount FROM orders`],
    [
      'its fills give',
      `SELECT account_id, order_id, fills.${fillColumn} AS amount FROM fills JOIN orders ON orders.id = order_id WHERE NOT is_busted`,
    ],
  );

const checksWith = otherHolds => [
  agree(['asset', 'is_cash'], ['the balance is', BALANCES], ['the ledger gives', 'SELECT * FROM ledger_entries']),
  `SELECT account_id, format('%s: ledger entry %s breaks the running balance', asset, min(id)) AS problem
   FROM (SELECT *, sum(amount) OVER (PARTITION BY account_id, asset, is_cash ORDER BY id) AS running FROM ledger_entries) entries
   WHERE balance <> running GROUP BY account_id, asset`,
  agree(
    ['asset', 'is_cash'],
    ['the amount held is', `SELECT account_id, asset, is_cash, held AS amount FROM (${BALANCES}) balances`],
    [
      'open orders and transfers need',
      [ORDER_HOLDS, ...otherHolds]
        .map(sql => `SELECT account_id, asset, is_cash, amount FROM (${sql}) holds`)
        .join(' UNION ALL '),
    ],
  ),
  `SELECT account_id, format('order %s holds %s but needs %s', id, trim_scale(held), trim_scale(need)) AS problem
   FROM orders, LATERAL (SELECT CASE WHEN ended_at IS NOT NULL THEN 0 WHEN side = 'buy' THEN max_total - pay_total ELSE qty - filled_qty END AS need) needs
   WHERE held <> need AND NOT (awaits_original AND held < need)`,
  agree(['asset'], ['the position is', UNITS('positions')], ['its parcels hold', UNITS('parcels')]),
  agree(['asset'], ['the position is', UNITS('positions')], ['its history gives', UNITS('movements')]),
  agree(
    ['asset'],
    [
      'purchases less sales come to AUD',
      'SELECT account_id, symbol AS asset, sign(qty) * amount_aud AS amount FROM movements',
    ],
    [
      'parcels less gains give',
      'SELECT account_id, symbol AS asset, cost_aud AS amount FROM parcels UNION ALL SELECT account_id, symbol, cost_aud - proceeds_aud FROM disposals',
    ],
  ),
  ordersAgreeWithFills('filled_qty', 'qty'),
  ordersAgreeWithFills('pay_total'),
  agree(
    ['order_id', 'asset'],
    [
      'the order was charged',
      `SELECT account_id, id AS order_id, pay_currency AS asset, ${SIGN} * pay_total AS amount FROM orders`,
    ],
    [
      'the ledger took',
      'SELECT orders.account_id, orders.id AS order_id, asset, -amount AS amount FROM ledger_entries JOIN orders ON orders.id = ref_id WHERE is_cash',
    ],
  ),
  `SELECT account_id, format('order %s: its parts do not add up to its total', id) AS problem
   FROM orders WHERE total <> cost + ${SIGN} * (brokerage + fees + fx_fee)`,
  `SELECT account_id, format('%s is below zero with no debt recorded', asset) AS problem FROM (${BALANCES}) balances
   WHERE amount < held AND NOT EXISTS (SELECT FROM exceptions WHERE kind = 'debt' AND exceptions.account_id = balances.account_id)`,
  `SELECT DISTINCT account_id, 'paper money and real money have mixed' AS problem
   FROM ledger_entries JOIN accounts ON accounts.id = account_id WHERE (contra = 'paper') <> (type = 'paper')`,
];

/** Proves, from one snapshot, that balances, holds, positions, parcels and orders all follow from the ledger. */
export const audit = ctx =>
  ctx.db.snapshot(async () => ({
    problems: await ctx.db.query(
      checksWith(ctx.tell('heldAmountsSql'))
        .map(sql => `(${sql})`)
        .join(' UNION ALL '),
    ),
    ...(await ctx.db.one(
      'SELECT (SELECT count(*) FROM accounts) AS accounts, (SELECT count(*) FROM orders) AS orders, (SELECT count(*) FROM ledger_entries) AS entries',
    )),
  }));

export const auditOperation = {
  name: 'audit',
  summary: 'Prove that every balance, hold, position and order follows from the ledger',
  readOnly: true,
  needsExistingData: true,
  input: z.object({}),
  async run(ctx) {
    const { problems, accounts, orders, entries } = await audit(ctx);
    if (problems.length === 0)
      return { message: `The books balance: ${accounts} accounts, ${orders} orders, ${entries} ledger entries.` };
    const lines = problems
      .slice(0, MOST_LISTED)
      .map(({ account_id, problem }) => `  Account ${account_id}: ${problem}`);
    return {
      ok: false,
      message: [
        `The books are wrong in ${problems.length} ${problems.length === 1 ? 'place' : 'places'}:`,
        ...lines,
      ].join('\n'),
    };
  },
};
