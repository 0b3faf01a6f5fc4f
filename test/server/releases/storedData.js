const COLUMNS = `
  SELECT table_name::text AS name, array_agg(column_name::text ORDER BY ordinal_position) AS columns
  FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
  WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND table_name <> 'migrations'
  GROUP BY table_name ORDER BY table_name`;

/** Tables whose rows a later release moved. */
const MOVED_TO = { provider_reconciliations: 'reconciliations' };

export const listTables = async db =>
  (await db.query(COLUMNS)).map(({ name, columns }) => ({ name, columns: columns.join() }));

/** Adds each table's row count, and a digest of what the listed columns hold. */
export async function digestTables(db, tables) {
  const digests = [];
  for (const { name, columns } of tables) {
    const row = `ROW("${columns.replaceAll(',', '","')}")::text`;
    digests.push({
      name,
      columns,
      ...(await db.one(
        `SELECT count(*)::int AS rows, md5(string_agg(${row}, '' ORDER BY ${row} COLLATE "C")) AS digest FROM ${MOVED_TO[name] ?? name}`,
      )),
    });
  }
  return digests;
}
