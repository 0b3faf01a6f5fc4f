// A database as plain data, which loads into the embedded database and PostgreSQL alike.
import fs from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { embeddedFolder } from '../../../server/src/platform/db/embedded.js';

const MIGRATIONS = new URL('../../../server/src/platform/db/migrations/', import.meta.url);
const OUTSIDE_MIGRATIONS = `
  CREATE TABLE migrations (name text PRIMARY KEY);
  CREATE TABLE sandbox_story (state text NOT NULL)`;

/** Gives `work` a connection that, unlike Brolga's own, migrates nothing. */
export async function withConnection({ DATABASE_URL, BROLGA_DATA_DIR }, work) {
  if (!DATABASE_URL) {
    const pglite = await PGlite.create(embeddedFolder(BROLGA_DATA_DIR));
    return work(pglite).finally(() => pglite.close());
  }
  const client = new pg.Client({ connectionString: DATABASE_URL });
  await client.connect();
  const query = (...request) => client.query(...request);
  return work({ query, exec: query }).finally(() => client.end());
}

export async function readRows(connection) {
  const select = async sql => (await connection.query(sql)).rows;
  const tables = {};
  for (const { name } of await select("SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'")) {
    [{ rows: tables[name] }] = await select(`SELECT array_agg(stored)::text AS rows FROM ${name} stored`);
  }
  return {
    migrations: (await select('SELECT name FROM migrations')).map(({ name }) => name).sort(),
    sequences: await select('SELECT sequencename AS name, last_value::text FROM pg_sequences WHERE last_value > 0'),
    tables,
  };
}

/** A released migration never changes, so today's files give an empty database the release's own tables. */
export async function loadRows(connection, { migrations, sequences, tables }) {
  await connection.exec(`BEGIN; ${OUTSIDE_MIGRATIONS}`);
  for (const name of migrations) await connection.exec(fs.readFileSync(new URL(name, MIGRATIONS), 'utf8'));
  // Foreign keys go unchecked, so that tables can load in any order.
  await connection.exec('SET LOCAL session_replication_role = replica');
  for (const [name, rows] of Object.entries(tables)) {
    const sql = `INSERT INTO ${name} OVERRIDING SYSTEM VALUE SELECT * FROM unnest($1::text::${name}[])`;
    if (rows) await connection.query(sql, [rows]);
  }
  for (const { name, last_value } of sequences) await connection.query('SELECT setval($1, $2)', [name, last_value]);
  await connection.exec('COMMIT');
}
