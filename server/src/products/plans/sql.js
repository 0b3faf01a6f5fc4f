import { firstIdOf } from '#core/plans/rebalance/ownParcels';

// All of an account's due plans come in the same batch, so that they can run oldest first.
const DUE = `
  SELECT plan.* FROM (
    (SELECT account_id FROM plans WHERE check_at <= $1 ORDER BY check_at LIMIT $3)
    UNION (SELECT account_id FROM plans WHERE waiting_for = ANY($2::text[]) ORDER BY waiting_for LIMIT $3)
  ) due, LATERAL (
    SELECT * FROM plans WHERE account_id = due.account_id OFFSET 0
  ) plan
  WHERE plan.check_at <= $1 OR plan.waiting_for = ANY($2::text[])
  ORDER BY plan.seq`;
export const duePlans = (db, now, endedOutages, limit) => db.query(DUE, [now, endedOutages, limit]);

const CLAIM_WARNINGS = `
  UPDATE plans SET warn_at = NULL WHERE id = ANY(ARRAY(
    SELECT id FROM plans WHERE warn_at <= $1 ORDER BY warn_at LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED)) RETURNING *`;
export const claimWarnings = (db, now, limit) => db.query(CLAIM_WARNINGS, [now, limit]);

const CLAIM_CATCH_UPS = `
  UPDATE plans SET catch_up = 'offered' WHERE id = ANY(ARRAY(
    SELECT id FROM plans JOIN cash_balances USING (account_id, currency)
    WHERE catch_up = 'awaiting_cash' AND available >= amount LIMIT $1 FOR NO KEY UPDATE OF plans SKIP LOCKED)) RETURNING *`;
export const claimCatchUps = (db, limit) => db.query(CLAIM_CATCH_UPS, [limit]);

// The plan or basket that placed an order.
const TRADER = 'coalesce(runs.plan_id, runs.basket_id, rebalances.plan_id, rebalances.basket_id)';
const TRADER_JOINS =
  'LEFT JOIN runs ON runs.id = orders.source_id LEFT JOIN rebalances ON rebalances.id = orders.source_id';

// A parcel has the id of the fill that opened it, or its origin has. Its AUD cost says how much of its order is left,
// whatever splits have done to its units. A plan counts in its own currency, and a basket in AUD.
// This starts from the sources' own orders, so that the rest of a large account is never read.
const HOLDINGS = `
  SELECT trade.source_id, symbol, sum(qty) AS qty, sum(round(cost_aud * coalesce(CASE WHEN is_foreign THEN (
    SELECT bought.pay_total / nullif(sum(total_aud), 0) FROM fills WHERE order_id = bought.id AND NOT is_busted
  ) ELSE paid_per_aud END, 1), 2)) AS cost
  FROM (
    SELECT id, coalesce(plan_id, basket_id) AS source_id, plan_id IS NOT NULL AND currency <> 'AUD' AS is_foreign,
      NULL AS paid_per_aud FROM runs WHERE account_id = ANY($1::uuid[])
    UNION ALL SELECT id, coalesce(plan_id, basket_id), false, paid_per_aud FROM rebalances WHERE account_id = ANY($1::uuid[])
  ) trade, LATERAL (
    SELECT id, pay_total FROM orders WHERE source_id = trade.id OFFSET 0
  ) bought, LATERAL (
    SELECT parcel.symbol, sum(parcel.qty) AS qty, sum(parcel.cost_aud) AS cost_aud FROM fills, LATERAL (
      SELECT symbol, qty, cost_aud FROM (
        SELECT * FROM parcels WHERE id = fills.id AND origins -> 0 ->> 'parcel_id' IS NULL
        UNION ALL SELECT * FROM parcels WHERE origins -> 0 ->> 'parcel_id' = fills.id::text OFFSET 0
      ) stored WHERE account_id = ANY($1::uuid[]) AND account_id || ' ' || symbol <> ALL($3::text[])
      UNION ALL SELECT * FROM jsonb_to_recordset($4::jsonb -> fills.id::text) given (symbol text, qty numeric, cost_aud numeric)
    ) parcel
    WHERE order_id = bought.id GROUP BY parcel.symbol
  ) remaining
  WHERE trade.source_id = ANY($2::uuid[])
  GROUP BY trade.source_id, symbol`;

/** `recounted` maps a holding, as its account's id, a space and its symbol, to parcels that stand in for the books'. */
export function holdingsOfSources(db, sources, recounted) {
  const byFill = {};
  for (const parcel of [...recounted.values()].flat()) (byFill[firstIdOf(parcel)] ??= []).push(parcel);
  return db.query(HOLDINGS, [
    sources.map(source => source.account_id),
    sources.map(source => source.id),
    [...recounted.keys()],
    JSON.stringify(byFill),
  ]);
}

// A movement follows a change of symbol, which its order does not.
const REBALANCED_HISTORIES = `
  SELECT account_id || ' ' || symbol AS holding, history.* FROM (
    SELECT DISTINCT sold.account_id AS owner, sold.symbol AS held FROM orders
    JOIN fills ON fills.order_id = orders.id JOIN movements sold ON sold.id = fills.id
    WHERE orders.account_id = ANY($1::uuid[]) AND purpose = 'rebalance' AND side = 'sell'
  ) rebalanced, LATERAL (
    SELECT movements.*, rebalances.id AS rebalance_id, (
        SELECT jsonb_object_agg(fills.id, ${TRADER})
        FROM jsonb_array_elements(movements.parcels) carried
        JOIN fills ON fills.id = (carried -> 'origins' -> 0 ->> 'parcel_id')::uuid
        JOIN orders ON orders.id = fills.order_id ${TRADER_JOINS}
      ) AS buyers,
      ${TRADER} AS source_id
    FROM movements LEFT JOIN orders ON orders.id = movements.ref_id
    ${TRADER_JOINS}
    WHERE movements.account_id = owner AND movements.symbol = rebalanced.held OFFSET 0
  ) history
  ORDER BY history.seq`;

// Most accounts have never rebalanced, and this takes far less time to plan.
const ANY_REBALANCED = `SELECT DISTINCT account_id FROM orders WHERE account_id = ANY($1::uuid[]) AND purpose = 'rebalance'`;

/** Every movement, in order, of each holding from which a rebalance has sold. */
export async function rebalancedHistories(db, sources) {
  const accounts = [sources.map(source => source.account_id)];
  return (await db.query(ANY_REBALANCED, accounts)).length > 0 ? db.query(REBALANCED_HISTORIES, accounts) : [];
}

const DUE_REBALANCES = `
  SELECT id FROM rebalances
  WHERE check_at <= $1 AND NOT EXISTS (SELECT FROM orders WHERE source_id = rebalances.id AND ended_at IS NULL)
  ORDER BY check_at LIMIT $2`;
export const dueRebalances = (db, now, limit) => db.query(DUE_REBALANCES, [now, limit]);

const UNWANTED_NEWS = `
  DELETE FROM income_news WHERE id = ANY(ARRAY(
    SELECT id FROM income_news news WHERE NOT EXISTS (SELECT FROM reinvestments WHERE account_id = news.account_id)
    FOR UPDATE SKIP LOCKED))`;
export const dropUnwantedNews = db => db.query(UNWANTED_NEWS);

// One for each account. A payment's history follows a change of symbol, which its own row does not.
const OLDEST_NEWS = `
  SELECT DISTINCT ON (news.account_id) news.*, accounts.user_id, income.ex_date, income.currency, used.run_id,
    income.gross - income.withheld AS net, coalesce(dividends.symbol, income.symbol) AS symbol
  FROM (SELECT * FROM income_news ORDER BY id LIMIT $1) news
  JOIN accounts ON accounts.id = news.account_id JOIN income ON income.id = news.income_id
  LEFT JOIN dividends USING (action_id) LEFT JOIN income_uses used ON used.income_id = news.income_id
  ORDER BY news.account_id, news.id`;
export const oldestNews = (db, limit) => db.query(OLDEST_NEWS, [limit]);

const DUE_USES = `
  SELECT due.*, reinvestments.symbol FROM (
    (SELECT * FROM income_uses WHERE check_at <= $1 ORDER BY check_at LIMIT $2)
    UNION ALL (SELECT used.* FROM income_uses used JOIN plans ON plans.id = plan_id
      WHERE used.state = 'waiting' AND used.check_at IS NULL AND plans.check_at IS NULL LIMIT $2)
  ) due JOIN reinvestments ON reinvestments.id = reinvestment_id
  ORDER BY due.seq`;
export const dueUses = (db, now, limit) => db.query(DUE_USES, [now, limit]);

export const updateSources = (db, table, rows) => db.query(db.table(table).updateSql('$1'), [JSON.stringify(rows)]);
