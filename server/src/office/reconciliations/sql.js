// Each query reads one short page, as JSON text: `rows`, and where the `next` page starts.
const page =
  (sql, size) =>
  async (db, after, ...bind) =>
    (await db.one(`SELECT to_json(found)::text AS json FROM (${sql}) found`, [size, after, ...bind])).json;

const NO_ID = "'00000000-0000-0000-0000-000000000000'";
const AFTER = `coalesce($2::uuid, ${NO_ID})`;
export const marketSql = symbol =>
  `CASE WHEN ${symbol} LIKE '%.AX' THEN 'ASX' WHEN ${symbol} LIKE '%-USD' THEN 'CRYPTO' ELSE 'US' END`;

// An account's positions and its later movements are read together, so a trade made meanwhile is in both or neither.
const HELD = `
  WITH last AS (
    SELECT account_id FROM (SELECT account_id FROM positions WHERE account_id > ${AFTER} ORDER BY account_id LIMIT $1) page
    ORDER BY account_id DESC LIMIT 1
  ), owners AS (SELECT id, type FROM accounts WHERE id > ${AFTER} AND id <= (TABLE last))
  SELECT json_agg(ARRAY[symbol, qty::text]) AS rows, (TABLE last) AS next FROM (
    SELECT account_id, symbol, qty FROM positions WHERE account_id > ${AFTER} AND account_id <= (TABLE last)
    UNION ALL SELECT later.* FROM owners, LATERAL (
      SELECT account_id, symbol, -qty FROM movements
      WHERE account_id = owners.id AND at >= $5 AND (at >= $4 OR cause IN ('trade', 'exercise')) OFFSET 0) later) parts
  WHERE ${marketSql('symbol')} = $3 AND account_id NOT IN (SELECT id FROM owners WHERE type = 'paper')`;

const fillsWhere = (condition, columns) => `
  WITH page AS (
    SELECT id, ts, order_id, is_busted, qty, residue, venue_price FROM fills
    WHERE (ts, id) > (coalesce(($2::text[])[1]::timestamptz, $4), coalesce(($2::text[])[2]::uuid, ${NO_ID}))
      AND ts < $5 AND ${condition} ORDER BY ts, id LIMIT $1)
  SELECT (
    SELECT json_agg(json_build_array(${columns}))
    FROM page, LATERAL (SELECT symbol, side, venue FROM orders WHERE id = order_id LIMIT 1) its_order
    WHERE venue = $3 AND NOT is_busted) AS rows,
    (SELECT json_build_array(ts, id) FROM page ORDER BY ts DESC, id DESC LIMIT 1) AS next`;

const FILLS = fillsWhere('true', 'order_id, symbol, side, (qty + residue)::text, venue_price::text');
const RESIDUES = fillsWhere('residue <> 0', "symbol, ts, (CASE side WHEN 'buy' THEN residue ELSE -residue END)::text");

// Tax that another country withholds never reaches the bank, so it comes off what the issuer pays.
export const WITHHELD_ABROAD_SQL = `
  SELECT coalesce(domicile, CASE market WHEN 'ASX' THEN 'AU' ELSE 'US' END) <> 'AU'
  FROM income JOIN instruments USING (symbol) WHERE income.id = ref_id`;

// Every day and trade date begins on the hour.
const CASH = `
  WITH page AS (
    SELECT id, account_id, contra, asset, is_cash, amount, ref_id, effective_at FROM ledger_entries
    WHERE id > coalesce($2::bigint, 0) ORDER BY id LIMIT $1
  ), totals AS (
    SELECT CASE WHEN contra <> 'tax_withheld' THEN contra WHEN (${WITHHELD_ABROAD_SQL}) THEN 'issuers' ELSE contra END AS contra,
      date_trunc('hour', effective_at, 'UTC') AS hour,
      CASE contra WHEN 'bank' THEN jsonb_build_object('id', coalesce(ref_id::text, 'ledger entry ' || id), 'transfer_id', ref_id,
        'account_id', account_id, 'batch_id', (SELECT batch_id FROM transfers WHERE transfers.id = ref_id),
        'reference', (SELECT reference FROM deposit_references WHERE account_id = page.account_id)) END AS source,
      sum(amount)::text AS amount, count(*)
    FROM page WHERE is_cash AND asset = $3 AND contra <> 'paper' GROUP BY 1, 2, 3, amount > 0 ORDER BY min(id))
  SELECT (SELECT json_agg(totals) FROM totals) AS rows, (SELECT max(id) FROM page) AS next`;

const inCurrency = (table, columns) => `
  SELECT json_agg(page) AS rows, max(seq) AS next FROM (
    SELECT id, seq, ${columns} FROM ${table} WHERE seq > coalesce($2::bigint, 0) AND currency = $3 ORDER BY seq LIMIT $1) page`;

const CREDITS = inCurrency('bank_credits', 'date, amount::text, narrative, is_debit, status, reason, reverses_id');
const BANK_LINES = inCurrency('bank_lines', 'date, amount::text, narrative, reference, purpose, is_usual');
const BATCHES = inCurrency(
  'payment_batches',
  `total::text, pay_date, created_at, downloaded_at, (
    SELECT coalesce(json_agg(json_build_object('amount', amount::text, 'status', status,
      'isWithheld', EXISTS (SELECT FROM withheld_payments WHERE transfer_id = transfers.id))), '[]')
    FROM transfers WHERE batch_id = payment_batches.id) AS payments`,
);

export const PAGES = {
  held: page(HELD, 1500),
  fills: page(FILLS, 400),
  residues: page(RESIDUES, 200),
  cash: page(CASH, 600),
  credits: page(CREDITS, 300),
  bankLines: page(BANK_LINES, 300),
  batches: page(BATCHES, 5),
};

const VENUE_CASH = `
  SELECT date_trunc('hour', effective_at, 'UTC') AS hour, sum(amount)::text AS amount, count(*)::int FROM ledger_entries
  WHERE contra = $1 AND is_cash AND effective_at >= $2 AND effective_at < $3 GROUP BY 1`;
export const venueCashByHour = (db, venue, from, until) => db.query(VENUE_CASH, [venue, from, until]);

const SENT_AS = `
  SELECT order_id, client_number::text, venue_order_id FROM fix_messages WHERE order_id = ANY($2) AND session = $1`;
/** The other ids by which a venue knows these orders. */
export const otherIdsOf = (db, venue, orderIds) => db.query(SENT_AS, [venue, orderIds]);

const KNOWN_AS = `
  SELECT order_id, client_number::text, venue_order_id FROM fix_messages
  WHERE session = $1 AND (client_number::text = ANY($2) OR lower(venue_order_id) = ANY($2))`;
export const ordersKnownAs = (db, venue, ids) => db.query(KNOWN_AS, [venue, ids]);

const OPEN_COUNTS = `
  SELECT detail ->> 'check' AS check, count(*)::int AS count FROM exceptions
  WHERE resolved_at IS NULL AND detail ->> 'check' IS NOT NULL AND $1 BETWEEN detail ->> 'date' AND detail ->> 'last_date'
  GROUP BY 1`;
/** How many of each check's differences on a date are still open. */
export const openCountsOn = (db, date) => db.query(OPEN_COUNTS, [date]);
