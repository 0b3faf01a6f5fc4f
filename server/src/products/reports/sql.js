import { SYDNEY } from '#core/calendar/dates';
import { FX_SYMBOL } from '#core/instruments/symbols';
import { CASH_WORDING } from '#core/transfers/cashWording';

// Reports read in many short queries and hold no transaction, so an order never waits long behind one.
// They are made in a worker thread, which has no models. A `job` is `{ query, subject, scope, now, live, withCsv }`.
export const workerQueries = db => db.query;

const PAGE = 500;
const SUMMED_PAGE = 4000;
const BEGINNING = new Date(0);

const pageSizeFor = select => (select.includes('GROUP BY') ? SUMMED_PAGE : PAGE);
const inScope = ({ scope }) => (scope === 'crypto' ? "symbol LIKE '%-USD'" : 'true');

/**
 * Walks an account's rows of `table` from `from` until `until`. `select` is SQL that reads the CTE `page` and gives
 * a `reached` column, highest last. A page takes in every row that ties with its last, so none is skipped or repeated.
 */
async function* pagesByTime(job, { table, time, from = BEGINNING, until, select }) {
  const sql = `WITH page AS (
    SELECT * FROM ${table} WHERE account_id = $1 AND ${time} > $2 AND ${time} < $3 AND ${inScope(job)}
    ORDER BY ${time} FETCH FIRST ${pageSizeFor(select)} ROWS WITH TIES) ${select}`;
  yield* walk(new Date(from - 1), after => job.query(sql, [job.subject.account.id, after, until]));
}

/** The same for the account's cash movements, in the order in which they were booked. */
async function* cashPages(job, { from = BEGINNING, until, select }) {
  const sql = `WITH page AS (
    SELECT * FROM ledger_entries WHERE account_id = $1 AND is_cash AND id > $2 AND effective_at >= $3 AND effective_at < $4
    ORDER BY id LIMIT ${pageSizeFor(select)}) ${select}`;
  yield* walk('0', after => job.query(sql, [job.subject.account.id, after, from, until]));
}

async function* walk(start, readAfter) {
  for (let rows = await readAfter(start); rows.length > 0; rows = await readAfter(rows.at(-1).reached)) yield rows;
}

/** The movements in `source`, each with the price and fees of its fill, if it was a trade. */
const selectTransactions = source => `
  SELECT moved.id, symbol, seq, kind, cause, qty, amount, amount_aud, fx_rate, ref_id, at, at AS reached, fill.*
  FROM ${source} moved
  LEFT JOIN LATERAL (SELECT order_id, price, brokerage + fees + fx_fee + spread AS costs FROM fills WHERE id = moved.id OFFSET 0) fill ON true`;

// Only the pack lists each line. For the screen the database adds up like lines first.
const UNITS_LISTED = `${selectTransactions('page')} ORDER BY at, symbol, seq`;
const UNITS_SUMMED = `SELECT symbol, kind, cause, count(*)::int AS lines, sum(qty) AS qty, sum(amount_aud) AS amount_aud,
  max(at) AS at, max(at) AS reached FROM page GROUP BY symbol, kind, cause ORDER BY reached`;
const CASH_LISTED = `SELECT id, asset AS currency, contra, amount, ${CASH_WORDING}, ref_id, effective_at AS at, id AS reached
  FROM page ORDER BY id`;
const CASH_SUMMED = `SELECT max(id) AS id, asset AS currency, contra, sum(amount) AS amount, max(effective_at) AS at,
  max(id) AS reached FROM page GROUP BY asset, contra, CASE contra WHEN 'yield' THEN id END ORDER BY reached`;
const UNITS_HELD = 'SELECT symbol AS asset, sum(qty) AS amount, max(at) AS reached FROM page GROUP BY 1 ORDER BY 3';
const CASH_HELD = 'SELECT asset, sum(amount) AS amount, max(id) AS reached FROM page GROUP BY 1 ORDER BY 3';
const SOLD = `SELECT symbol, qty, acquired_at, disposed_at, cost_aud, proceeds_aud, disposed_at AS reached
  FROM page ORDER BY disposed_at, symbol, acquired_at, movement_id, parcel_id`;

const MOVEMENTS = { table: 'movements', time: 'at' };
const DISPOSALS = { table: 'disposals', time: 'disposed_at' };
export const unitFlowPages = (job, period) =>
  pagesByTime(job, { ...MOVEMENTS, ...period, select: job.withCsv ? UNITS_LISTED : UNITS_SUMMED });
export const cashFlowPages = (job, period) =>
  cashPages(job, { ...period, select: job.withCsv ? CASH_LISTED : CASH_SUMMED });
export const unitBalancePages = (job, until) => pagesByTime(job, { ...MOVEMENTS, until, select: UNITS_HELD });
export const cashBalancePages = (job, until) => cashPages(job, { until, select: CASH_HELD });
export const disposalPages = (job, until) => pagesByTime(job, { ...DISPOSALS, until, select: SOLD });

const EVIDENCE = `
  SELECT wanted.symbol, name, multiplier, closing.price, closing.source AS price_source, closing.at AS price_at,
    published.close AS published_price, published.source AS published_source, published.date::text AS published_on,
    (SELECT jsonb_agg(ratio || jsonb_build_object('is_in_effect', effective_at < $5) ORDER BY effective_at) FROM price_splits
     WHERE symbol IN (wanted.symbol, current_symbol) AND date >= published.date) AS splits
  FROM unnest($1::text[], $2::text[], $3::date[]) wanted (symbol, current_symbol, date)
  LEFT JOIN daily_prices published ON published.symbol = current_symbol AND published.date = wanted.date
  LEFT JOIN instruments ON instruments.symbol = current_symbol
  LEFT JOIN valuing_prices closing ON closing.symbol = wanted.symbol AND closing.date = $4`;
export const priceEvidence = (job, symbols, currentSymbols, publishedOn, { date, until }) =>
  job.query(EVIDENCE, [symbols, currentSymbols, publishedOn, date, until]);

const SYMBOL_CHANGES = `SELECT symbol, terms ->> 'new_symbol' AS became FROM corporate_actions
  WHERE kind = 'symbol_change' AND applied_at >= $1 ORDER BY applied_at DESC, seq DESC`;
export const symbolChangesSince = (job, instant) => job.query(SYMBOL_CHANGES, [instant]);

const DIVIDENDS = `
  SELECT income.*, income.ex_date::text AS ex_date, terms ->> 'label' AS label, to_json(instruments) AS instrument
  FROM income JOIN corporate_actions action ON action.id = action_id LEFT JOIN dividends USING (action_id)
    JOIN instruments ON instruments.symbol = coalesce(dividends.symbol, income.symbol)
  WHERE account_id = $1 AND paid_at >= $2 AND income.ex_date < $3::timestamptz + interval '1 month' AND income.reversed_at IS NULL
  ORDER BY paid_at, income.symbol`;
/** Every payment that can be taxed in the period, and some that are taxed either side of it. */
export const dividendsAround = (job, { from, until }) => job.query(DIVIDENDS, [job.subject.account.id, from, until]);

// Yield is paid at midnight, so its rate is the one that closed the day before.
const YIELD = `
  SELECT asset AS currency, amount AS gross, effective_at AS paid_at,
    (SELECT price FROM closing_prices WHERE symbol = '${FX_SYMBOL}' AND date = (effective_at AT TIME ZONE '${SYDNEY}')::date - 1) AS fx_rate
  FROM ledger_entries WHERE id = ANY($1::bigint[]) ORDER BY id`;
export const yieldPayments = (job, entryIds) => job.query(YIELD, [entryIds]);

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

const REALISED = `SELECT coalesce(sum(proceeds_aud - cost_aud), 0) AS realised_aud FROM disposals
  WHERE account_id = $1 AND symbol = $2`;
export const realisedOn = (db, accountId, symbol) => db.one(REALISED, [accountId, symbol]);

const LINKS = `
  SELECT report_links.*, used.* FROM report_links,
    LATERAL (SELECT count(*)::int AS use_count, max(at) AS last_used_at FROM report_link_uses WHERE link_id = report_links.id) used
  WHERE user_id = $1 AND account_id = coalesce($2, account_id)
  ORDER BY (revoked_at IS NULL AND expires_at > $3) DESC, created_at DESC LIMIT $4`;
export const linksWithUse = (db, userId, accountId, now, limit) => db.query(LINKS, [userId, accountId, now, limit]);
