/**
 * A table's rows for the symbols in $1. During an import the planner's statistics are out of date, and OFFSET 0
 * keeps it from scanning the whole table for each batch.
 */
export const rowsWithSymbols = table =>
  `unnest($1::text[]) wanted, LATERAL (SELECT * FROM ${table} WHERE symbol = wanted OFFSET 0) stored`;

export const replacing = (key, columns) =>
  `ON CONFLICT (${key}) DO UPDATE SET ${columns.map(column => `"${column}" = excluded."${column}"`).join(', ')}`;
