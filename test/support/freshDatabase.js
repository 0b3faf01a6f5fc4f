import { hash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { openDatabase } from '../../server/src/platform/db/database.js';
import { createEmbedded, embeddedFolder } from '../../server/src/platform/db/embedded.js';

const CACHE = fileURLToPath(new URL('../../node_modules/.cache/', import.meta.url));
const MIGRATIONS = new URL('../../server/src/platform/db/migrations/', import.meta.url);

/** Copying a database is many times faster than making one. Several processes may be making the same one. */
async function template(name, build) {
  const folder = path.join(CACHE, name);
  if (fs.existsSync(folder)) return folder;
  fs.mkdirSync(CACHE, { recursive: true });
  const unfinished = fs.mkdtempSync(`${folder}.`);
  try {
    await build(unfinished);
    fs.renameSync(unfinished, folder);
  } catch (error) {
    fs.rmSync(unfinished, { recursive: true });
    if (!fs.existsSync(folder)) throw error;
  }
  return folder;
}

const copyDatabase = (from, to) => fs.cpSync(embeddedFolder(from), embeddedFolder(to), { recursive: true });
const emptyTemplate = () => template('brolga-empty-database', createEmbedded);

function migratedTemplate() {
  const migrations = fs.readdirSync(MIGRATIONS).map(name => name + fs.readFileSync(new URL(name, MIGRATIONS)));
  return template(`brolga-schema-${hash('sha1', migrations.join())}`, async folder => {
    copyDatabase(await emptyTemplate(), folder);
    await (await openDatabase({ BROLGA_DATA_DIR: folder })).close();
  });
}

/** Called before starting processes that would each make the templates. */
export const prepareTemplate = async () => void (await migratedTemplate());

/** Clearing the usual 128 MB is a third of a start, and files that are in memory need little cache. */
const shrinkPageCache = dataDir =>
  fs.appendFileSync(path.join(embeddedFolder(dataDir), 'postgresql.auto.conf'), 'shared_buffers = 16MB\n');

async function administer(connectionString, sql) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/**
 * Settings for an empty data folder and database: on PostgreSQL where `postgresUrl` names one, otherwise embedded.
 * With `hasSchema` an embedded one is already migrated. With `isOnDisk` the folder is never in memory.
 */
export async function freshDatabase(postgresUrl = process.env.BROLGA_TEST_POSTGRES_URL, { hasSchema, isOnDisk } = {}) {
  const memoryDir = !isOnDisk && process.env.BROLGA_TEST_MEMORY_DIR;
  const dataDir = fs.mkdtempSync(path.join(memoryDir || os.tmpdir(), 'brolga-test-'));
  const name = `brolga_${randomBytes(6).toString('hex')}`;
  if (postgresUrl) {
    await administer(postgresUrl, `CREATE DATABASE ${name}`);
  } else {
    copyDatabase(await (hasSchema ? migratedTemplate() : emptyTemplate()), dataDir);
    if (memoryDir) shrinkPageCache(dataDir);
  }
  return {
    env: { BROLGA_DATA_DIR: dataDir, DATABASE_URL: postgresUrl ? new URL(`/${name}`, postgresUrl).href : '' },
    async remove() {
      if (postgresUrl) await administer(postgresUrl, `DROP DATABASE ${name} WITH (FORCE)`);
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
