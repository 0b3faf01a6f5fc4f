import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { createEmbedded, embeddedFolder } from '../../server/src/platform/db/embedded.js';

const TEMPLATE = fileURLToPath(new URL('../../node_modules/.cache/brolga-empty-database', import.meta.url));

/** Copying an empty database is many times faster than making one. */
export async function prepareTemplate() {
  if (fs.existsSync(embeddedFolder(TEMPLATE))) return;
  fs.mkdirSync(TEMPLATE, { recursive: true });
  await createEmbedded(TEMPLATE);
}

async function administer(connectionString, sql) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/** Settings for an empty data folder and database: on PostgreSQL where `postgresUrl` names one, otherwise embedded. */
export async function freshDatabase(postgresUrl = process.env.BROLGA_TEST_POSTGRES_URL) {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'brolga-test-'));
  const name = `brolga_${randomBytes(6).toString('hex')}`;
  if (postgresUrl) {
    await administer(postgresUrl, `CREATE DATABASE ${name}`);
  } else {
    await prepareTemplate();
    fs.cpSync(embeddedFolder(TEMPLATE), embeddedFolder(dataDir), { recursive: true });
  }
  return {
    env: { BROLGA_DATA_DIR: dataDir, DATABASE_URL: postgresUrl ? new URL(`/${name}`, postgresUrl).href : '' },
    async remove() {
      if (postgresUrl) await administer(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
