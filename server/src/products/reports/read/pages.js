// Reports read in many short queries and hold no transaction, so an order never waits long behind one.
// A `job` is `{ query, subject, scope, now, live, withCsv }`.

const PAGE = 500;
const SUMMED_PAGE = 4000;
const BEGINNING = new Date(0);

const inScope = ({ scope }) => (scope === 'crypto' ? "symbol LIKE '%-USD'" : 'true');

/**
 * Walks an account's rows of `table` from `from` until `until`. `select` is SQL that reads the CTE `page` and gives
 * a `reached` column, highest last. A page takes in every row that ties with its last, so none is skipped or repeated.
 */
export async function* pagesByTime(job, { table, time, from = BEGINNING, until, select, isSummed = false }) {
  const sql = `WITH page AS (
    SELECT * FROM ${table} WHERE account_id = $1 AND ${time} > $2 AND ${time} < $3 AND ${inScope(job)}
    ORDER BY ${time} FETCH FIRST ${isSummed ? SUMMED_PAGE : PAGE} ROWS WITH TIES) ${select}`;
  yield* walk(new Date(from - 1), after => job.query(sql, [job.subject.account.id, after, until]));
}

/** The same for the account's cash movements, in the order in which they were booked. */
export async function* cashPages(job, { from = BEGINNING, until, select, isSummed = false }) {
  const sql = `WITH page AS (
    SELECT * FROM ledger_entries WHERE account_id = $1 AND is_cash AND id > $2 AND effective_at >= $3 AND effective_at < $4
    ORDER BY id LIMIT ${isSummed ? SUMMED_PAGE : PAGE}) ${select}`;
  yield* walk('0', after => job.query(sql, [job.subject.account.id, after, from, until]));
}

async function* walk(start, readAfter) {
  for (let rows = await readAfter(start); rows.length > 0; rows = await readAfter(rows.at(-1).reached)) yield rows;
}
