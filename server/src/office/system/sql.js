const STALE_TABLES = `
  SELECT relname FROM pg_class
  WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
    AND pg_relation_size(oid) / current_setting('block_size')::int > relpages * 1.2 + 16`;

/** The embedded database has no autovacuum or checkpointer of its own. Tables are vacuumed once they have grown by a fifth. */
export async function maintainEmbedded(db) {
  for (const { relname } of await db.query(STALE_TABLES)) await db.query(`VACUUM (ANALYZE) "${relname}"`);
  await db.query('CHECKPOINT');
}

export const lockInstallation = db => db.query('LOCK TABLE installation');

export function runChecks(db, checks) {
  const each = Object.values(checks).map((sql, index) => `SELECT $${index + 1}::text AS check, * FROM (${sql}) found`);
  return db.query(each.join(' UNION ALL '), Object.keys(checks));
}

export const countBooks = db =>
  db.one(`SELECT (SELECT count(*) FROM accounts) AS accounts, (SELECT count(*) FROM orders) AS orders,
            (SELECT count(*) FROM ledger_entries) AS entries`);
