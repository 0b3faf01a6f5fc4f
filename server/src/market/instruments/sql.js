/**
 * A table's rows for the symbols in $1. During an import the planner's statistics are out of date, and OFFSET 0
 * keeps it from scanning the whole table for each batch.
 */
const rowsWithSymbols = table =>
  `unnest($1::text[]) wanted, LATERAL (SELECT * FROM ${table} WHERE symbol = wanted OFFSET 0) stored`;

// One JSON value crosses from the database several times faster than ten thousand rows do.
const selectFrom = rows => `SELECT coalesce(json_agg(listed), '[]') AS rows FROM (
  SELECT symbol, market, class, name, currency, underlying, expiry, strike::text, "right", multiplier,
         state, leveraged, sample, sector, popularity, reused_on, revision,
         price_step::text, qty_step::text, min_qty::text, min_amount::text, fractional, overnight
  FROM ${rows}) listed`;
export const allInstruments = async db => (await db.one(selectFrom('instruments'))).rows;
export const instrumentsWith = async (db, symbols) =>
  (await db.one(selectFrom(rowsWithSymbols('instruments')), [symbols])).rows;

export async function factsBySymbol(db, table, symbols) {
  const sql = `SELECT json_object_agg(symbol, facts) AS found FROM ${rowsWithSymbols(table)}`;
  return new Map(Object.entries((await db.one(sql, [symbols])).found ?? {}));
}

export const replacing = (key, columns) =>
  `ON CONFLICT (${key}) DO UPDATE SET ${columns.map(column => `"${column}" = excluded."${column}"`).join(', ')}`;
