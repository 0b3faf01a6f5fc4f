import fs from 'node:fs';

/** Runs the closing UPDATE of a migration again, on rows that a test has put back as they were before it. */
export function backfill({ db }, migration) {
  const sql = fs.readFileSync(
    new URL(`../../../server/src/platform/db/migrations/${migration}.sql`, import.meta.url),
    'utf8',
  );
  return db.query(sql.slice(sql.lastIndexOf('\nUPDATE')));
}
