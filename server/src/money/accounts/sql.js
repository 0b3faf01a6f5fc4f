import { approverNameSql } from '#core/approverName';
import { CAPITAL_KINDS } from '#core/corporateActions/outcomes';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { signedSql } from '#core/parcels/movementValue';
import { CASH_WORDING } from '#core/transfers/cashWording';

const CASH_MOVEMENTS = `
  SELECT id, effective_at AS at, kind, ${CASH_WORDING}, asset AS currency, amount, balance,
    (SELECT orders.id FROM orders WHERE orders.id = ref_id) AS order_id, ${approverNameSql('ledger_entries.ref_id')} AS approved_by_name, NULL AS move_id
  FROM ledger_entries
  WHERE account_id = $1 AND is_cash AND ($2::text IS NULL OR asset = $2) AND ($3::bigint IS NULL OR id < $3)
  ORDER BY id DESC LIMIT $4`;
export const cashMovements = (db, accountId, { currency = null, before = null, limit }) =>
  db.query(CASH_MOVEMENTS, [accountId, currency, before, limit]);

// No cash moves with them, so each carries on the AUD balance.
const UNIT_TRANSFERS = `
  SELECT entry.id, effective_at AS at, kind, description, 'AUD' AS currency, 0 AS amount, NULL AS order_id, move_id,
    ${approverNameSql('move_id', ['holding_moves'])} AS approved_by_name,
    coalesce((SELECT balance FROM ledger_entries
      WHERE account_id = $1 AND asset = 'AUD' AND is_cash AND id < entry.id ORDER BY id DESC LIMIT 1), 0) AS balance
  FROM ledger_entries entry LEFT JOIN holding_transfers ON holding_transfers.id = ref_id
  WHERE entry.account_id = $1 AND ($2::bigint IS NULL OR entry.id < $2)
    AND (kind IN ('transfer_in', 'transfer_out') OR kind = 'network_fee' OR NOT is_cash AND kind = ANY('{${CAPITAL_KINDS}}'))
  ORDER BY entry.id DESC LIMIT $3`;
export const unitTransfers = (db, accountId, { before = null, limit }) =>
  db.query(UNIT_TRANSFERS, [accountId, before, limit]);

const HELD_SINCE = `
  SELECT * FROM positions WHERE account_id = $1
    AND (qty <> 0 OR symbol IN (SELECT symbol FROM movements WHERE account_id = $1 AND at >= $2))
  ORDER BY symbol`;
export const positionsHeldSince = (db, accountId, since) => db.query(HELD_SINCE, [accountId, since]);

const SYMBOLS_SINCE = 'SELECT symbol FROM positions WHERE qty <> 0 UNION SELECT symbol FROM movements WHERE at >= $1';
export const symbolsHeldSince = async (db, since) => (await db.query(SYMBOLS_SINCE, [since])).map(row => row.symbol);

// A row for each split, and one for all the trades after it. A paper account starts afresh when it is reset.
const MOVED_TODAY = `
  SELECT symbol, ratio, sum(qty) AS qty, sum(${signedSql('amount')}) AS cost FROM (
    SELECT day.symbol, ratio, qty, amount, count(ratio) OVER (PARTITION BY day.symbol ORDER BY seq) AS splits
    FROM unnest($2::text[], $3::timestamptz[]) day (symbol, began_at)
    JOIN movements ON movements.symbol = day.symbol AND at >= day.began_at
    WHERE account_id = $1 AND cause NOT IN ('paper_reset', 'capital_return') AND at >= (
      SELECT coalesce(max(effective_at), $4) FROM ledger_entries
      WHERE $5 AND account_id = $1 AND is_cash AND effective_at >= $4 AND kind = 'paper_balance')
  ) moved GROUP BY symbol, splits, ratio ORDER BY splits, ratio IS NULL`;
export const movedToday = (db, account, symbols, dayStarts, earliest) =>
  db.query(MOVED_TODAY, [account.id, symbols, dayStarts, earliest, account.type === 'paper']);

// Starts from what is held now and undoes what came after each day, so that old trades are never added up.
// `width_bucket` counts the days that had ended by an instant. Prices are looked up one by one, since a join works out every stored one.
const CLOSING_VALUES = `
  WITH parts (asset, is_cash, amount, days_ended) AS (
    SELECT symbol, false, qty, $6::int FROM positions WHERE account_id = $1 AND qty <> 0
    UNION ALL SELECT currency, true, available + held, $6::int FROM cash_balances WHERE account_id = $1
    UNION ALL SELECT symbol, false, -sum(qty), width_bucket(at, $3::timestamptz[])
      FROM movements WHERE account_id = $1 AND at >= $4 GROUP BY 1, 4
    UNION ALL SELECT asset, true, -sum(amount), width_bucket(effective_at, $3::timestamptz[])
      FROM ledger_entries WHERE account_id = $1 AND is_cash AND effective_at >= $4 GROUP BY 1, 4
  ), held AS (
    SELECT date, asset, is_cash, sum(amount) AS amount
    FROM unnest($2::date[]) WITH ORDINALITY day (date, number) JOIN parts ON days_ended >= number
    GROUP BY 1, 2, 3 HAVING sum(amount) <> 0
  ), valued AS (
    SELECT date, asset AS currency, amount AS value FROM held WHERE is_cash
    UNION ALL SELECT held.date, currency, round(amount * multiplier * price, 2)
      FROM held LEFT JOIN instruments ON instruments.symbol = asset
      LEFT JOIN LATERAL (SELECT price FROM valuing_prices WHERE symbol = asset AND date = held.date OFFSET 0) closing ON true
      WHERE NOT is_cash
  )
  SELECT date::text,
    coalesce(sum(value) FILTER (WHERE currency = 'AUD'), 0) AS aud,
    coalesce(sum(value) FILTER (WHERE currency = 'USD'), 0) AS usd,
    (SELECT price FROM closing_prices WHERE symbol = $5 AND date = valued.date) AS fx_rate
  FROM valued GROUP BY valued.date HAVING count(value) = count(*) ORDER BY valued.date`;
export const closingValues = (db, accountId, days, ends) =>
  db.query(CLOSING_VALUES, [accountId, days, ends, ends[0], FX_SYMBOL, days.length]);
