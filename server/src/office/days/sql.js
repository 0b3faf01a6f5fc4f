import { byColumn } from '#platform/byColumn';
import { marketSql, WITHHELD_ABROAD_SQL } from '#office/reconciliations';

const spanBind = span => [span.starts_at, span.midnight_at, span.ends_at];
const entriesOfDay = (startsAt, midnightAt, endsAt) => `
  ledger_entries WHERE effective_at >= ${startsAt} AND effective_at < ${endsAt}
    AND (effective_at < ${midnightAt} OR contra = 'us_broker') AND contra <> 'paper'`;

// A day ends on the hour, so whatever joins it afterwards is booked in a later hour than it takes effect. Few entries are,
// and the ledger only grows, so their count is a cheap proof that the day's books are as they were.
const lateEntries = (...span) => `
  SELECT count(*)::int FROM ${entriesOfDay(...span)}
    AND date_trunc('hour', at AT TIME ZONE 'UTC') > effective_at AT TIME ZONE 'UTC'`;

export const countLateEntries = async (db, span) => (await db.one(lateEntries('$1', '$2', '$3'), spanBind(span))).count;

const SIGNED_DAYS = `
  SELECT date::text, late_entries <> (${lateEntries('starts_at', 'midnight_at', 'ends_at')}) OR EXISTS (
    SELECT FROM reconciliations WHERE date = latest.date AND created_at > signed_at AND difference_count > 0) AS is_reopened
  FROM (SELECT DISTINCT ON (date) * FROM sign_offs WHERE $1::date IS NULL OR date = $1 ORDER BY date, id DESC) latest`;

/** Every signed day, or just `date`. One `is_reopened` if its books have changed since, or a check has found a difference. */
export const signedDays = (db, date = null) => db.query(SIGNED_DAYS, [date]);

const LAST_BOOKINGS = `
  SELECT contra, CASE WHEN NOT is_cash THEN ${marketSql('asset')} WHEN effective_at < $2 THEN asset END AS currency_or_market,
    max(at) AS at
  FROM ${entriesOfDay('$1', '$2', '$3')} GROUP BY 1, 2`;

/** When each part of a day's books was last written to. */
export const lastBookings = (db, span) => db.query(LAST_BOOKINGS, spanBind(span));

// GST is rounded for each order, as its confirmation shows it, so brokerage is counted by amount.
const TAKINGS = `
  SELECT contra, currency, is_abroad, amount::text, count(*)::int FROM (
    SELECT contra, asset AS currency, -sum(amount) AS amount,
      contra = 'tax_withheld' AND coalesce((${WITHHELD_ABROAD_SQL}), false) AS is_abroad
    FROM ledger_entries WHERE effective_at >= $1 AND effective_at < $2 AND is_cash AND contra = ANY($3)
    GROUP BY 1, 2, 4, CASE WHEN contra = 'brokerage' AND asset = 'AUD' THEN ref_id END) totals
  GROUP BY 1, 2, 3, 4`;

/** What the house accounts `contras` took on a Sydney day: `count` times each `amount`. */
export const takingsOn = (db, span, contras) => db.query(TAKINGS, [span.starts_at, span.midnight_at, contras]);

const TRADES = `
  SELECT page.*, account_id, symbol, side, venue, source, pay_currency,
    (SELECT type FROM accounts WHERE id = account_id) AS account_type
  FROM (SELECT * FROM fills WHERE (ts, id) > ($1, $2::uuid) AND ts < $3 ORDER BY ts, id LIMIT 1000) page, LATERAL (
    SELECT account_id, symbol, side, venue, source, pay_currency
    FROM orders WHERE id = order_id LIMIT 1) its_order
  ORDER BY ts, id`;
const TRADE_COLUMNS = byColumn({
  plain: 'id order_id reports is_busted settles_on account_id account_type symbol side venue source pay_currency',
  exact: 'qty residue price venue_price cost spread brokerage fees fx_fee total pay_total',
  instants: 'ts',
});
const TRADE_PAGE = `SELECT ${TRADE_COLUMNS.gathered} FROM (${TRADES}) listed`;

/** Pages of the real fills that stand, oldest first. Other queries get their turn between pages. */
export async function* tradesBetween(db, from, until) {
  let last = { ts: from, id: '00000000-0000-0000-0000-000000000000' };
  while (last) {
    const fills = TRADE_COLUMNS.rowsOf(await db.one(TRADE_PAGE, [last.ts, last.id, until]));
    yield fills.filter(fill => fill.venue !== 'paper' && !fill.is_busted);
    last = fills.at(-1);
  }
}
