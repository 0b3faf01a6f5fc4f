import { approverNameSql } from '#core/approverName';
import { SYDNEY } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { MOVEMENT_VALUE_AUD } from '#core/parcels/movementValue';
import { RESET_DAY } from '#core/tax/discount';
import { FIRST_YEAR, firstDayOf, yearAt, yearsBetween } from '#core/tax/years';
import { CASH_WORDING } from '#core/transfers/cashWording';
import { byColumn } from '#platform/byColumn';

// Reports read in many short queries and hold no transaction, so an order never waits long behind one.
// Most are made in a worker thread, which has no models and starts sooner for importing no other area.
// A `job` is `{ query, subject, scope, detail, now, live, sums, withCsv }`.
export const workerQueries = db => db.query;

const LISTED_PAGE = 1000;
const SUMMED_PAGE = 10_000;
const BEGINNING = new Date(0);

const pageSize = columns => (columns ? LISTED_PAGE : SUMMED_PAGE);

// A planner that expects fewer rows than a page would read and sort all that remain, for every page. Behind a limit
// that it cannot see, it follows the index.
const pageSizeFor = columns => `(SELECT ${pageSize(columns)})`;
const inScope = ({ scope }) => (scope === 'crypto' ? "symbol LIKE '%-USD'" : 'true');

/**
 * Walks an account's rows of `table` from `from` until `until`. `select` is SQL that reads the CTE `page` and gives
 * a `reached` column, highest last. A page takes in every row that ties with its last, so none is skipped or repeated.
 */
function pagesByTime(job, { table, time, from = BEGINNING, until, where = inScope(job), select, columns, bind = [] }) {
  const sql = `WITH page AS (
    SELECT * FROM ${table} WHERE account_id = $1 AND ${time} > $2 AND ${time} < $3 AND ${where}
    ORDER BY ${time} FETCH FIRST ${pageSizeFor(columns)} ROWS WITH TIES) ${select}`;
  return walk(job, { sql, columns, start: new Date(from - 1), bind: [until, ...bind] });
}

const ACCOUNT_CASH = 'ledger_entries WHERE account_id = $1 AND is_cash';
const IN_PERIOD = 'effective_at >= $3 AND effective_at < $4';

/**
 * The same for the account's cash movements, in the order in which they were booked. The index by time is not in that
 * order, so IS TRUE keeps the page off it, and it only tells whether the period is empty.
 */
function cashPages(job, { from = BEGINNING, until, select, columns }) {
  const sql = `WITH page AS (
    SELECT * FROM ${ACCOUNT_CASH} AND id > $2 AND (${IN_PERIOD}) IS TRUE
      AND (SELECT min(effective_at) FROM ${ACCOUNT_CASH} AND ${IN_PERIOD}) IS NOT NULL
    ORDER BY id LIMIT ${pageSizeFor(columns)}) ${select}`;
  return walk(job, { sql, columns, start: '0', bind: [from, until] });
}

/**
 * `sql` takes the account, where the last page reached, and then `bind`. Listings name their `columns`. Totals come as
 * rows, each with the number of `lines` in it.
 */
async function* walk(job, { sql, columns, start, bind }) {
  const pageSql = columns ? `SELECT max(reached) AS reached, ${columns.gathered} FROM (${sql}) listed` : sql;
  for (let after = start, isFull = true; isFull;) {
    const found = await job.query(pageSql, [job.subject.account.id, after, ...bind]);
    after = found.at(-1)?.reached;
    if (!after) return;
    const rows = columns ? columns.rowsOf(found[0]) : found;
    isFull = (columns ? rows.length : rows.reduce((count, row) => count + row.lines, 0)) >= pageSize(columns);
    yield rows;
  }
}

const MOVE_APPROVER = approverNameSql(
  'coalesce(fill.order_id, (SELECT move_id FROM holding_transfers WHERE id = moved.ref_id))',
  ['orders', 'holding_moves'],
);
// Only an entity's files name approvers, and planning the search for one takes longer than reading a page.
const ifEntity = (job, approver) => (job.subject.account.entity_name ? approver : 'NULL::text');

/** The movements in `source`, each with the price and fees of its fill, if it was a trade. */
const selectTransactions = (source, approver = MOVE_APPROVER) => `
  SELECT moved.id, symbol, seq, kind, cause, qty, amount, ${MOVEMENT_VALUE_AUD} AS amount_aud, fx_rate, ref_id, at, at AS reached, fill.*,
    ${approver} AS approver
  FROM ${source} moved
  LEFT JOIN LATERAL (SELECT order_id, price, brokerage + fees + fx_fee + spread AS costs FROM fills WHERE id = moved.id OFFSET 0) fill ON true`;

const DAY = `(effective_at AT TIME ZONE '${SYDNEY}')::date`;
const closingRate = day => `(SELECT price FROM closing_prices WHERE symbol = '${FX_SYMBOL}' AND date = ${day})`;
const IS_YIELD = "contra IN ('yield', 'tax_withheld') AND ref_id IS NULL";
// Yield is paid at midnight, so its rate is the one that closed the day before.
const RATE_OF_YIELD = closingRate(`${DAY} - 1`);
// A trade's entries name its order, and have the time of their fill.
const RATE_OF_ENTRY = `CASE WHEN asset = 'AUD' THEN NULL WHEN ${IS_YIELD} THEN ${RATE_OF_YIELD} ELSE coalesce(
  (SELECT fx_rate FROM fills WHERE order_id = page.ref_id AND ts = page.effective_at ORDER BY number LIMIT 1),
  ${['transfers', 'income'].map(table => `(SELECT fx_rate FROM ${table} WHERE id = page.ref_id)`)},
  (SELECT (terms ->> 'fx_rate')::numeric FROM corporate_actions WHERE id = page.ref_id), ${closingRate(DAY)}) END`;

const unitsListed = job => ({
  select: `${selectTransactions('page', ifEntity(job, MOVE_APPROVER))} ORDER BY at, symbol, seq`,
  columns: byColumn({
    plain: 'symbol kind cause ref_id approver',
    exact: 'qty amount amount_aud fx_rate price costs',
    instants: 'at',
  }),
});
const cashListed = job => ({
  select: `SELECT asset AS currency, contra, kind, amount, ${CASH_WORDING}, ref_id, effective_at AS at, id AS reached,
    ${RATE_OF_ENTRY} AS fx_rate, ${ifEntity(job, approverNameSql('page.ref_id'))} AS approver FROM page ORDER BY id`,
  columns: byColumn({
    plain: 'currency contra kind description ref_id approver',
    exact: 'amount venue_price fx_rate',
    instants: 'at',
  }),
});
const LINES = 'count(*)::int AS lines';
const UNITS_HELD = `SELECT symbol, sum(qty) AS qty, max(at) AS reached, ${LINES} FROM page GROUP BY 1 ORDER BY 3`;
const CASH_HELD = `SELECT asset AS currency, sum(amount) AS amount, max(id) AS reached, ${LINES} FROM page GROUP BY 1 ORDER BY 3`;
// Units that arrived with no purchase date are kept under the time of their arrival.
const IS_UNDATED = `CASE WHEN cost_aud IS NULL THEN acquired_at IN (SELECT at FROM movements WHERE account_id = $1 AND kind = 'transfer_in') END`;
const SOLD = `SELECT symbol, qty, acquired_at, disposed_at, cost_aud, cost_changes, origins, proceeds_aud, disposed_at AS reached,
  ${IS_UNDATED} AS is_undated
  FROM page ORDER BY disposed_at, symbol, acquired_at, movement_id, parcel_id`;
const SOLD_COLUMNS = byColumn({
  plain: 'symbol cost_changes origins is_undated',
  exact: 'qty cost_aud proceeds_aud',
  instants: 'acquired_at disposed_at',
});

const MOVEMENTS = { table: 'movements', time: 'at' };
const DISPOSALS = { table: 'disposals', time: 'disposed_at' };
export const unitFlowPages = (job, period) => pagesByTime(job, { ...MOVEMENTS, ...period, ...unitsListed(job) });
export const cashFlowPages = (job, period) => cashPages(job, { ...period, ...cashListed(job) });

// No sum runs across the start of a financial year, nor across the moment of the report.
const periodOf = (time, firstDays, now) => `page.${time} < ${now},
  width_bucket(page.${time}, ARRAY(SELECT day::timestamp AT TIME ZONE '${SYDNEY}' FROM unnest(${firstDays}::date[]) day ORDER BY 1))`;
const periodsOf = ({ now }) => [yearsBetween(FIRST_YEAR, yearAt(now)).map(firstDayOf), now];

const UNITS_SUMMED = `SELECT symbol, kind, cause, sum(qty) AS qty, max(at) AS at, max(at) AS reached, ${LINES}
  FROM page GROUP BY symbol, kind, cause, ${periodOf('at', '$4', '$5')} ORDER BY reached`;
/** The movements of some `symbols`, or else of all, with like ones added up. */
export const unitSumPages = (job, symbols) =>
  pagesByTime(job, {
    ...MOVEMENTS,
    until: 'infinity',
    where: '($6::text[] IS NULL OR symbol = ANY($6))',
    select: UNITS_SUMMED,
    bind: [...periodsOf(job), symbols],
  });

const CASH_SUMMED = `
  SELECT asset AS currency, contra, kind, sum(amount) AS amount, max(effective_at) AS at, max(id) AS reached, ${LINES}
  FROM (SELECT * FROM ${ACCOUNT_CASH} AND id > $2 ORDER BY id LIMIT ${pageSizeFor()}) page
  GROUP BY asset, contra, kind, ${periodOf('effective_at', '$3', '$4')} ORDER BY reached`;
/** The same for the cash entries after the id `start`. */
export const cashSumPages = (job, start) => walk(job, { sql: CASH_SUMMED, start, bind: periodsOf(job) });

const BOOKS = `SELECT
  (SELECT coalesce(json_agg(line), '[]') FROM (
    SELECT symbol, qty::text, xmin::text AS version FROM positions WHERE account_id = $1) line) AS units,
  (SELECT coalesce(json_agg(line), '[]') FROM (
    SELECT currency, (available + held)::text AS amount FROM cash_balances WHERE account_id = $1) line) AS cash`;
/** The `units` and `cash` that the books hold. Each symbol ever held is there, with the transaction that last wrote it as its `version`. */
export const heldInBooks = async job => (await job.query(BOOKS, [job.subject.account.id]))[0];

// What is held now is in the books, less whatever was booked since the report began. Earlier days add up their history.
const unitsNow = job => `SELECT symbol, sum(qty) AS qty FROM (
  SELECT symbol, qty FROM positions WHERE account_id = $1
  UNION ALL SELECT symbol, -qty FROM movements WHERE account_id = $1 AND at >= $2) parts WHERE ${inScope(job)} GROUP BY 1`;
const CASH_NOW = `SELECT currency, sum(amount) AS amount FROM (
  SELECT currency, available + held AS amount FROM cash_balances WHERE account_id = $1
  UNION ALL SELECT asset, -amount FROM ledger_entries WHERE account_id = $1 AND is_cash AND effective_at >= $2) parts GROUP BY 1`;

async function* heldNow(job, sql) {
  yield await job.query(sql, [job.subject.account.id, job.now]);
}

/** Pages of the `units` and `cash` that add up to what was held. Nothing is read until they are taken. */
export const balancePages = (job, until) =>
  until < job.now
    ? {
        units: pagesByTime(job, { ...MOVEMENTS, until, select: UNITS_HELD }),
        cash: cashPages(job, { until, select: CASH_HELD }),
      }
    : { units: heldNow(job, unitsNow(job)), cash: heldNow(job, CASH_NOW) };
export const disposalPages = (job, until) =>
  pagesByTime(job, { ...DISPOSALS, until, select: SOLD, columns: SOLD_COLUMNS });

// Pages are joined in full, since the planner cannot do that by comparing every pair, however few rows it expects.
// Funds' cost adjustments go with their tax components, and a split can find nothing held. An airdrop's value is its cost.
const UNITS_EXPORTED = `
  SELECT symbol, kind, cause, qty, fx_rate, ratio, parcels, cost_change, terms ->> 'cash_aud' AS cash_aud, at, at AS reached, fill.*,
    CASE cause WHEN 'airdrop' THEN amount_aud ELSE ${MOVEMENT_VALUE_AUD} END AS amount_aud,
    cause <> 'fund_statement' AND (kind <> 'split' OR qty <> 0) AS is_listed, is_option, exchange
  FROM page FULL JOIN (
    SELECT symbol, (SELECT class = 'option' FROM instruments WHERE symbol = moved.symbol) AS is_option,
      (SELECT facts #>> '{exchange,value}' FROM reference_facts WHERE symbol = moved.symbol) AS exchange
    FROM page moved GROUP BY symbol) described USING (symbol)
  LEFT JOIN LATERAL (
    SELECT orders.seq AS order_number, number AS fill_number, fills.cost,
      fills.brokerage + fills.fees + fills.fx_fee AS fees, fills.pay_total, pay_currency, settles_on
    FROM fills JOIN orders ON orders.id = order_id WHERE fills.id = page.id OFFSET 0) fill ON true
  ORDER BY at, symbol, seq`;
const UNIT_COLUMNS = byColumn({
  plain: `symbol kind cause ratio parcels cost_change cash_aud fill_number pay_currency settles_on is_listed is_option exchange`,
  exact: 'qty fx_rate amount_aud order_number cost fees pay_total',
  instants: 'at',
});
const CASH_EXPORTED = `SELECT asset AS currency, amount, ${CASH_WORDING}, effective_at AS at, id AS reached FROM page ORDER BY id`;
const CASH_COLUMNS = byColumn({ plain: 'currency description', exact: 'amount venue_price', instants: 'at' });
export const exportedMovementPages = (job, period) =>
  pagesByTime(job, { ...MOVEMENTS, ...period, select: UNITS_EXPORTED, columns: UNIT_COLUMNS });
export const exportedCashPages = (job, period) =>
  cashPages(job, { ...period, select: CASH_EXPORTED, columns: CASH_COLUMNS });

const CONFIRMATION_COLUMNS = byColumn({ plain: 'order_id version is_replaced trade', instants: 'issued_at' });
const confirmedIn = job => `
  WITH page AS (SELECT id, seq FROM orders WHERE account_id = $1 AND seq > $2 AND ${inScope(job)} ORDER BY seq LIMIT ${pageSizeFor(CONFIRMATION_COLUMNS)})
  SELECT seq AS reached, issued.* FROM page FULL JOIN (
    SELECT * FROM (
      SELECT *, version < max(version) OVER (PARTITION BY order_id) AS is_replaced
      FROM confirmations WHERE order_id = ANY (ARRAY(SELECT id FROM page))) versions
    WHERE trade @? $3::jsonpath) issued ON order_id = id
  ORDER BY seq, version`;
/** Walks the account's orders. One with no confirmed fill in the period gives a row without a `trade`. */
export function confirmationPages(job, { from, until }) {
  const bind = [`$.fills[*] ? (@.ts >= ${+from} && @.ts < ${+until})`];
  return walk(job, { sql: confirmedIn(job), columns: CONFIRMATION_COLUMNS, start: '0', bind });
}

const pricedOn = date => `LEFT JOIN instruments ON instruments.symbol = current_symbol
  LEFT JOIN valuing_prices closing ON closing.symbol = wanted.symbol AND closing.date = ${date}`;
const PRICES = `SELECT wanted.symbol, multiplier, closing.price
  FROM unnest($1::text[], $2::text[]) wanted (symbol, current_symbol) ${pricedOn('$3')}`;
export const closingPrices = (job, symbols, currentSymbols, date) => job.query(PRICES, [symbols, currentSymbols, date]);

const EVIDENCE = `
  SELECT wanted.symbol, name, multiplier, closing.price, closing.source AS price_source, closing.at AS price_at,
    published.close AS published_price, published.source AS published_source, published.date::text AS published_on,
    (SELECT jsonb_agg(ratio || jsonb_build_object('is_in_effect', effective_at < $5) ORDER BY effective_at) FROM price_splits
     WHERE symbol IN (wanted.symbol, current_symbol) AND date >= published.date) AS splits
  FROM unnest($1::text[], $2::text[], $3::date[]) wanted (symbol, current_symbol, date) ${pricedOn('$4')}
  LEFT JOIN daily_prices published ON published.symbol = current_symbol AND published.date = wanted.date`;
export const priceEvidence = (job, symbols, currentSymbols, publishedOn, { date, until }) =>
  job.query(EVIDENCE, [symbols, currentSymbols, publishedOn, date, until]);

const SYMBOL_CHANGES = `SELECT symbol, terms ->> 'new_symbol' AS became FROM corporate_actions
  WHERE kind = 'symbol_change' AND applied_at >= $1 ORDER BY applied_at DESC, seq DESC`;
export const symbolChangesSince = (job, instant) => job.query(SYMBOL_CHANGES, [instant]);

const SPLITS = 'SELECT ratio, effective_at FROM price_splits WHERE symbol = ANY($1::text[]) AND effective_at >= $2';
export const splitsSince = (job, symbols, instant) => job.query(SPLITS, [symbols, instant]);

const DIVIDENDS = `
  SELECT income.*, income.ex_date::text AS ex_date, terms ->> 'label' AS label, terms ->> 'entitled_before' AS entitled_before,
    instruments.symbol AS symbol_now, to_json(instruments) AS instrument, attributed.components AS per_unit_components,
    attributed.source AS components_source
  FROM income JOIN corporate_actions action ON action.id = action_id LEFT JOIN dividends USING (action_id)
    JOIN instruments ON instruments.symbol = coalesce(dividends.symbol, income.symbol)
    LEFT JOIN tax_components attributed ON attributed.symbol = instruments.symbol AND attributed.ex_date = income.ex_date
  WHERE account_id = $1 AND income.reversed_at IS NULL ORDER BY paid_at, income.symbol, action.is_special`;
export const paidDividends = job => job.query(DIVIDENDS, [job.subject.account.id]);

const UNPAID = `
  SELECT kind, symbol AS symbol_now, date::text AS ex_date, due_at AS paid_at, to_json(instruments) AS instrument
  FROM corporate_actions action JOIN instruments USING (symbol), CAST(terms ->> 'entitled_before' AS timestamptz) cut_off
  WHERE kind = 'distribution' AND applied_at IS NULL AND (cut_off <= $2 OR date - 7 <= $2::date)
    AND (SELECT sum(qty) FROM movements WHERE account_id = $1 AND symbol = action.symbol AND at < cut_off) > 0`;
/** The distributions that the account's units have earned, or will within a week, and that are still to be paid. */
export const unpaidDistributions = job => job.query(UNPAID, [job.subject.account.id, job.now]);

const WITHOUT_COMPONENTS = `
  SELECT kind, dividends.symbol, dividends.ex_date::text, count(DISTINCT account_id)::int AS holders
  FROM dividends JOIN income USING (action_id)
  WHERE kind = 'distribution' AND reversed_at IS NULL
    AND NOT EXISTS (SELECT FROM tax_components WHERE (symbol, ex_date) = (dividends.symbol, dividends.ex_date))
  GROUP BY 1, 2, 3 ORDER BY 3, 2`;
export const distributionsWithoutComponents = db => db.query(WITHOUT_COMPONENTS);

const MOVED = `SELECT kind, qty, at, acquired_at, ratio, parcels FROM movements
  WHERE account_id = $1 AND symbol = $2 AND at BETWEEN $3 AND $4 ORDER BY seq`;
export const movementsBetween = (job, symbol, from, until) =>
  job.query(MOVED, [job.subject.account.id, symbol, from, until]);

const PARCELS_EVER = `
  SELECT symbol, acquired_at, NULL::timestamptz AS disposed_at, qty, cost_aud, cost_changes, origins FROM parcels WHERE account_id = $1
  UNION ALL SELECT symbol, acquired_at, disposed_at, qty, cost_aud, cost_changes, origins FROM disposals WHERE account_id = $1
  UNION ALL SELECT symbol, gone.acquired_at, NULL, gone.qty, cost_aud, cost_changes, origins
  FROM movements, jsonb_to_recordset(parcels) gone (acquired_at timestamptz, qty numeric, cost_aud numeric, cost_changes jsonb, origins jsonb)
  WHERE account_id = $1 AND kind = 'transfer_out'`;
// Only a movement changes a cost, and finding that there is none spares reading every parcel.
const CHANGED_PARCELS = `(${PARCELS_EVER}) parcel WHERE cost_changes IS NOT NULL
  AND EXISTS (SELECT FROM movements WHERE account_id = $1 AND kind = 'change_cost')`;
/** The parcels whose cost has been changed, whether they are held, sold or transferred out. */
export const changedParcels = job =>
  job.query(`SELECT * FROM ${CHANGED_PARCELS} AND ${inScope(job)} ORDER BY symbol, acquired_at, disposed_at`, [
    job.subject.account.id,
  ]);

const ASSESSED = `
  SELECT FROM disposals WHERE account_id = $1 UNION ALL SELECT FROM income WHERE account_id = $1
  UNION ALL SELECT FROM ${CHANGED_PARCELS} OFFSET $2 LIMIT 1`;
/** Whether an account has over `count` sales, payments and changed parcels, each of which a tax report assesses. */
export const hasMoreToAssess = async (db, accountId, count) =>
  (await db.query(ASSESSED, [accountId, count])).length > 0;

const YIELD = `
  SELECT asset AS currency, effective_at AS paid_at, sum(amount) FILTER (WHERE contra = 'yield') AS gross,
    coalesce(-sum(amount) FILTER (WHERE contra = 'tax_withheld'), 0) AS withheld, ${RATE_OF_YIELD} AS fx_rate
  FROM ledger_entries WHERE account_id = $1 AND ${IS_YIELD} AND effective_at >= $2 AND effective_at < $3
  GROUP BY asset, effective_at ORDER BY effective_at, asset`;
export const yieldPayments = (job, { from, until }) => job.query(YIELD, [job.subject.account.id, from, until]);

// An ended year changes by a backdated entry, or by a distribution that is paid in the months after it.
const RESTATING = `FROM ledger_entries WHERE account_id = accounts.id AND (contra = 'issuers' OR at - effective_at > interval '1 day')`;
const TAKE_UNCHECKED = `
  WITH taken AS (
    INSERT INTO statement_checks
    SELECT id, $1, coalesce((SELECT max(id) ${RESTATING}), 0)
    FROM accounts LEFT JOIN statement_checks checked ON checked.account_id = id
    WHERE type <> 'paper' AND state <> 'closed' AND created_at < $2 AND (since IS DISTINCT FROM $1::date
      OR EXISTS (SELECT ${RESTATING} AND id > entry_id AND effective_at < $2::timestamptz + interval '4 months'))
    ORDER BY id LIMIT $3
    ON CONFLICT (account_id) DO UPDATE SET since = excluded.since, entry_id = excluded.entry_id
      WHERE (statement_checks.since, statement_checks.entry_id) <> (excluded.since, excluded.entry_id)
    RETURNING account_id)
  SELECT accounts.* FROM accounts JOIN taken ON account_id = id`;
/**
 * Marks as checked, and gives, the accounts that were open when a year ended and that have either not been checked
 * `since` a day, or had that year or an earlier one changed.
 */
export const takeUncheckedAccounts = (db, { since, yearEndedAt, limit }) =>
  db.query(TAKE_UNCHECKED, [since, yearEndedAt, limit]);

const historyPage = filter => `(
  SELECT * FROM movements WHERE account_id = $1 AND ${inScope(filter)} AND ($2::text IS NULL OR symbol = $2)
    AND qty <> 0 AND at <= $3 AND (at < $3 OR id < $4::uuid)
  ORDER BY at DESC, id DESC LIMIT $5)`;
export const transactionsBefore = (db, accountId, filter, before = ['infinity', null]) =>
  db.query(`${selectTransactions(historyPage(filter))} ORDER BY at DESC, moved.id DESC`, [
    accountId,
    filter.symbol ?? null,
    ...before,
    filter.limit + 1,
  ]);

// What took a cost below zero was a gain too, so every change counts in full.
const REALISED = `SELECT symbol, CASE WHEN count(*) = count(cost_aud) THEN coalesce(sum(proceeds_aud - cost_aud - coalesce(changed, 0)), 0) END AS realised_aud
  FROM disposals, LATERAL (SELECT sum(amount) AS changed FROM jsonb_to_recordset(cost_changes) change (amount numeric)) changes
  WHERE account_id = $1 AND ($2::text IS NULL OR symbol = $2)
    AND disposed_at >= ALL (SELECT at FROM ledger_entries WHERE account_id = $1 AND kind IN ('paper_balance', 'paper_reset'))
  GROUP BY symbol ORDER BY symbol`;
/** A row for each symbol that was sold, or for just one. A paper account counts from its last reset. */
export const realisedIn = (db, accountId, symbol = null) => db.query(REALISED, [accountId, symbol]);

const LINKS = `
  SELECT report_links.*, used.* FROM report_links,
    LATERAL (SELECT count(*)::int AS use_count, max(at) AS last_used_at FROM report_link_uses WHERE link_id = report_links.id) used
  WHERE user_id = coalesce($1, user_id) AND account_id = coalesce($2, account_id)
  ORDER BY (revoked_at IS NULL AND expires_at > $3) DESC, created_at DESC LIMIT $4`;
export const linksWithUse = (db, userId, accountId, now, limit) => db.query(LINKS, [userId, accountId, now, limit]);

const FILE_END = 'SELECT as_of::text FROM daily_prices WHERE symbol = $1 AND date = $2';
/** The last day in the file that gave the reset day's published close. */
export const closeFileEnd = async (job, symbol) => (await job.query(FILE_END, [symbol, RESET_DAY]))[0]?.as_of;

const ARRIVED_UNPRICED = `
  SELECT DISTINCT movements.symbol FROM holding_transfers JOIN movements USING (id)
  WHERE direction = 'in' AND at >= $1
    AND NOT EXISTS (SELECT FROM closing_prices WHERE symbol = movements.symbol AND date = $2)
    AND EXISTS (SELECT FROM jsonb_to_recordset(movements.parcels) parcel (acquired_at timestamptz) WHERE parcel.acquired_at < $1)`;
/** What was bought elsewhere before the reset, came to Brolga after it, and has no stored price of that day. */
export const arrivedUnpriced = (db, resetAt) => db.query(ARRIVED_UNPRICED, [resetAt, RESET_DAY]);
