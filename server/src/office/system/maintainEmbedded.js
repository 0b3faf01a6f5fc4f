const STALE_TABLES = `
  SELECT relname FROM pg_class
  WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace
    AND pg_relation_size(oid) / current_setting('block_size')::int > relpages * 1.2 + 16`;

/** The embedded database has no autovacuum or checkpointer of its own. Tables are vacuumed once they have grown by a fifth. */
export async function maintainEmbedded(db) {
  for (const { relname } of await db.query(STALE_TABLES)) await db.query(`VACUUM (ANALYZE) "${relname}"`);
  await db.query('CHECKPOINT');
}
