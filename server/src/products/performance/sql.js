import { SYDNEY } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { MOVEMENT_VALUE_AUD, signedSql } from '#core/parcels/movementValue';

const dayOf = instant => `(${instant} AT TIME ZONE '${SYDNEY}')::date`;
const cents = amount => `coalesce(${amount} * 100, 0)::float8`;

const IS_LANDMARK = `kind IN ('split', 'symbol_change', 'paper_balance', 'paper_reset')`;

// The range and order leave the planner only the account's own index, and not the whole ledger's.
const lastEntry = isCash => `(
  SELECT id FROM ledger_entries WHERE account_id = $1 AND is_cash <= ${isCash} ORDER BY is_cash DESC, id DESC LIMIT 1)`;

const beganAt = accountId => `least(
  (SELECT min(effective_at) FROM ledger_entries WHERE account_id = ${accountId} AND is_cash),
  (SELECT min(at) FROM movements WHERE account_id = ${accountId}))`;

// An adjusted option has no action of its own: its units leave one symbol and join another.
const HISTORY = `
  WITH landmarks AS MATERIALIZED (
    SELECT * FROM ledger_entries WHERE account_id = $1 AND ${IS_LANDMARK}
  ), reset AS (
    SELECT id, at FROM landmarks WHERE kind IN ('paper_balance', 'paper_reset') ORDER BY id DESC LIMIT 1
  ), renames AS (
    SELECT action.symbol, positions.symbol AS became, applied_at AS at, seq
    FROM corporate_actions action JOIN positions ON account_id = $1 AND positions.symbol = terms ->> 'new_symbol'
    WHERE kind = 'symbol_change' AND applied_at IS NOT NULL AND reversed_at IS NULL
    UNION ALL SELECT gone.asset, come.asset, come.at, come.id
    FROM landmarks gone JOIN landmarks come USING (ref_id, description) JOIN instruments ON symbol = gone.asset
    WHERE class = 'option' AND gone.balance = 0 AND come.asset <> gone.asset
  )
  SELECT greatest(${lastEntry(true)}, ${lastEntry(false)}, 0) AS entry_id,
    coalesce((SELECT id FROM reset), 0) AS reset_id,
    coalesce((SELECT at FROM reset), ${beganAt('$1')}) AS began_at,
    (SELECT coalesce(max(date), '0001-01-01')::text FROM closed_days) AS closed_through,
    (SELECT coalesce(json_agg(renames ORDER BY at, seq), '[]') FROM renames) AS renames,
    (SELECT coalesce(json_agg(${dayOf('effective_at')}), '[]') FROM price_splits JOIN positions USING (symbol)
      WHERE account_id = $1) AS split_days`;
export const accountHistory = (db, accountId) => db.one(HISTORY, [accountId]);

const EARLIEST_CHANGE = `
  SELECT coalesce(min(${dayOf('effective_at')}), '9999-12-31')::text AS date FROM ledger_entries
  WHERE account_id = $1 AND is_cash IN (true, false) AND id > $2`;
/** The first day that has been changed by what was booked after an entry. If none has, it is after every day. */
export const earliestChange = async (db, accountId, entryId) =>
  (await db.one(EARLIEST_CHANGE, [accountId, entryId])).date;

const NEXT_LACKING = `
  SELECT id FROM accounts WHERE ($2::uuid IS NULL OR id > $2) AND state <> 'closed'
    AND EXISTS (SELECT FROM closed_days WHERE date >= $1::date)
    AND NOT EXISTS (SELECT FROM performance_months WHERE account_id = accounts.id AND last_day = $1::date
      AND entry_id >= ALL (SELECT id FROM ledger_entries WHERE account_id = accounts.id AND ${IS_LANDMARK}))
    AND ${dayOf(beganAt('accounts.id'))} <= $1::date
  ORDER BY id LIMIT 1`;
/**
 * The first open account after `afterId` that had money or holdings by a month's end, and has not stored that month since its last
 * split, new symbol or reset.
 */
export const nextAccountLacking = (db, monthEnd, afterId) => db.one(NEXT_LACKING, [monthEnd, afterId]);

// What the house covered of a purchase comes off its fees. A transfer counts at its value, and not at its cost.
// Coins spent on a network fee are a sale whose proceeds all went in fees. The day's price does not fit units that moved before its split.
const TRADES = `
  SELECT ${dayOf('at')}::text AS date, symbol, sum(qty) AS qty,
    ${cents('sum(value_aud) FILTER (WHERE qty > 0)')} AS bought, ${cents("sum(value_aud) FILTER (WHERE qty <= 0 AND cause <> 'network_fee')")} AS sold,
    ${cents("sum(value_aud) FILTER (WHERE kind = 'transfer_in')")} AS moved_in,
    ${cents("sum(value_aud) FILTER (WHERE kind = 'transfer_out')")} AS moved_out,
    json_agg(json_build_object('qty', qty::text, 'own', ${cents(signedSql('amount'))}, 'aud', ${cents('value_aud')}))
      FILTER (WHERE kind IN ('transfer_in', 'transfer_out') AND NOT EXISTS (SELECT FROM price_splits split
        WHERE split.symbol = moved.symbol AND split.effective_at >= moved.at
          AND ${dayOf('split.effective_at')} = ${dayOf('moved.at')})) AS transfers,
    ${cents(`sum(${signedSql('amount')} - coalesce(costs, 0))`)} AS traded,
    ${cents('sum(CASE WHEN covered = 0 THEN 0 ELSE round(amount / rate, 2) - amount_aud END - round(costs / rate, 2))')}
      - ${cents("sum(value_aud) FILTER (WHERE cause = 'network_fee')")} AS fees
  FROM movements moved LEFT JOIN LATERAL (
    SELECT brokerage + fees + fx_fee + spread AS costs, covered, CASE WHEN symbol LIKE '%.AX' THEN 1 ELSE fx_rate END AS rate
    FROM fills WHERE id = moved.id OFFSET 0) fill ON true,
    LATERAL (SELECT ${MOVEMENT_VALUE_AUD} AS value_aud) valued
  WHERE account_id = $1 AND at >= $2 AND at < $3 AND cause <> 'paper_reset' GROUP BY 1, 2`;
export const tradesByDay = (db, accountId, { from, until }) => db.query(TRADES, [accountId, from, until]);

const PAYMENTS = `
  SELECT ${dayOf('paid_at')}::text AS date, income.symbol, applied_at, qty, ${cents('(gross_aud - withheld_aud)')} AS amount
  FROM income JOIN corporate_actions action ON action.id = action_id
  WHERE account_id = $1 AND paid_at >= $2 AND paid_at < $3 AND income.reversed_at IS NULL`;
export const paymentsByDay = (db, accountId, { from, until }) => db.query(PAYMENTS, [accountId, from, until]);

// Yield is paid at midnight, so its rate is the one that closed the day before. A paper account's reset is its one deposit.
const CASH = `
  WITH entries AS (
    SELECT ${dayOf('effective_at')} AS day, asset, amount, kind, ref_id, CASE
      WHEN contra IN ('bank', 'cards') OR kind = 'goodwill' THEN 'deposits'
      WHEN kind = 'fx_fee' AND (SELECT true FROM transfers WHERE id = ref_id) THEN 'fees'
      WHEN contra IN ('yield', 'tax_withheld') AND (SELECT id FROM income WHERE id = ref_id) IS NULL THEN 'income' END AS part
    FROM ledger_entries WHERE account_id = $1 AND is_cash AND effective_at >= $2 AND effective_at < $3 AND id + 0 > $4
    UNION ALL SELECT ${dayOf('$2::timestamptz')}, asset, amount, 'deposit', NULL, 'deposits'
    FROM ledger_entries WHERE $5 AND account_id = $1 AND is_cash AND id <= $4
  )
  SELECT day::text AS date, asset AS currency, part, CASE part
      WHEN 'fees' THEN (SELECT fx_rate FROM transfers WHERE id = ref_id)
      WHEN 'income' THEN (SELECT price FROM closing_prices WHERE symbol = '${FX_SYMBOL}' AND date = day - 1) END AS rate,
    ${cents('sum(amount)')} AS amount
  FROM entries GROUP BY 1, 2, 3, 4, kind`;
export const cashByDay = (db, accountId, { from, until, resetId, isFromReset }) =>
  db.query(CASH, [accountId, from, until, resetId, isFromReset]);

const PRICES = `
  SELECT symbol, json_object_agg(date, price::text) AS prices FROM valuing_prices
  WHERE symbol = ANY($1::text[]) AND date BETWEEN $2 AND $3 GROUP BY symbol`;
/** Each symbol's closing prices, by date. */
export const pricesByDay = async (db, symbols, first, last) =>
  new Map((await db.query(PRICES, [symbols, first, last])).map(row => [row.symbol, row.prices]));
