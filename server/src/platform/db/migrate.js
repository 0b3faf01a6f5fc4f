import fs from 'node:fs';
import { Refusal } from '#core/refusal';

const FOLDER = new URL('./migrations/', import.meta.url);

/** Applies what is missing in one transaction, so that a kill or a second process never leaves half a schema. */
export function migrate(db) {
  const names = fs.readdirSync(FOLDER).sort();
  return db.transaction(async () => {
    await db.lock('migrations');
    await db.query('CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
    const applied = (await db.query('SELECT name FROM migrations')).map(row => row.name);
    if (applied.some(name => !names.includes(name))) {
      throw new Refusal(
        'database_too_new',
        'This database was last used by a newer Brolga. Upgrade Brolga to open it.',
      );
    }
    if (applied.length === names.length) return;
    const { Umzug } = await import('umzug');
    await new Umzug({
      migrations: names.map(name => ({ name, up: () => db.query(fs.readFileSync(new URL(name, FOLDER), 'utf8')) })),
      storage: {
        executed: async () => applied,
        logMigration: ({ name }) => db.query('INSERT INTO migrations VALUES ($1)', [name]),
        unlogMigration: ({ name }) => db.query('DELETE FROM migrations WHERE name = $1', [name]),
      },
      logger: undefined,
    }).up();
  });
}
