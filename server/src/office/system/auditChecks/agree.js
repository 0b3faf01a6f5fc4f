/** A check that two sets of amounts have the same sum for each account and `keys`. */
export const agree = (keys, [leftName, left], [rightName, right]) => `
  SELECT account_id, format('%s: ${leftName} %s, but ${rightName} %s', ${keys[0]}, trim_scale(sum(a)), trim_scale(sum(b))) AS problem
  FROM (SELECT account_id, ${keys}, amount AS a, 0 AS b FROM (${left}) l
        UNION ALL SELECT account_id, ${keys}, 0, amount FROM (${right}) r) sides
  GROUP BY account_id, ${keys} HAVING sum(a) IS DISTINCT FROM sum(b)`;

/** The cash entries that belong to rows of `table`. */
export const cashEntriesOf = table =>
  `SELECT * FROM ledger_entries WHERE is_cash AND ref_id IN (SELECT id FROM ${table})`;
