// Fills a small file system of its own under a trading server. `npm run test:full-disk` gives it a mount namespace.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInvestorClient } from '../../dev/apiClient.js';
import { openDatabase } from '../../server/src/platform/db/database.js';
import { embeddedFolder } from '../../server/src/platform/db/embedded.js';
import { startPostgres } from '../support/postgres.js';
import { eventually, runCommand, startProcess } from '../support/processes.js';
import { prepareProduction } from '../support/productionStage.js';
import { assertBooksWhole, keepOrdering, trade, within } from './orderLoad.js';

const ORDER = { symbol: 'BTC-USD', notional: '25' };

const disk = fs.mkdtempSync(path.join(os.tmpdir(), 'brolga-disk-'));
const ballast = path.join(disk, 'ballast');
execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=160m', 'tmpfs', disk]);

const freeDisk = () => fs.rmSync(ballast, { force: true });
const fillDisk = () =>
  assert.throws(() => {
    for (let megabytes = 0; megabytes <= 160; megabytes += 1) fs.appendFileSync(ballast, Buffer.alloc(2 ** 20));
  }, /ENOSPC/);

const untilHealthIs = (server, status) => eventually(async () => (await server.send('/healthz')).status === status);

/** Begins a new 16 MB file of the database's log, so that the log does not happen to run out during a trial. */
async function prepare(postgresUrl) {
  const stage = await prepareProduction({ investors: 3, postgresUrl });
  const db = await openDatabase(stage.env);
  await db.query('SELECT pg_switch_wal()').finally(db.close);
  return stage;
}

/** Runs `trial` while customers keep ordering, and then proves that nothing acknowledged was lost. */
async function underLoad(stage, trial) {
  const send = (route, init) => fetch(stage.env.BROLGA_PUBLIC_URL + route, init);
  const investors = stage.logins.map(login => createInvestorClient(send, login));
  const load = keepOrdering(investors.slice(1), [ORDER]);
  let server;

  async function start() {
    server = await startProcess('serve', stage.env);
    await trade(investors[0], ORDER);
    return server;
  }

  async function fillAndFree() {
    fillDisk();
    await untilHealthIs(server, 503);
    freeDisk();
    await untilHealthIs(server, 200);
    await trade(investors[0], ORDER);
  }

  try {
    await trial({ start, fillAndFree });
    await load.stop();
    await assertBooksWhole(stage, investors, load.acknowledged);
  } finally {
    freeDisk();
    await server?.stop('SIGKILL');
    await load.stop();
    await stage.remove();
  }
}

async function tryEmbedded() {
  const stage = await prepare('');
  const dataDir = path.join(disk, 'embedded');
  const logFolder = path.join(embeddedFolder(dataDir), 'pg_wal');
  fs.cpSync(embeddedFolder(stage.env.BROLGA_DATA_DIR), embeddedFolder(dataDir), { recursive: true });
  stage.env.BROLGA_DATA_DIR = dataDir;

  function allocateLog(...options) {
    const segments = fs.readdirSync(logFolder).filter(name => /^[\dA-F]{24}$/.test(name));
    for (const name of segments) execFileSync('fallocate', [...options, path.join(logFolder, name)]);
  }

  await underLoad(stage, async ({ start, fillAndFree }) => {
    // With no space set aside for it, the log needs more at the next commit, and not only after 16 MB.
    allocateLog('--dig-holes');
    const { child } = await start();
    fillDisk();
    assert.equal(await eventually(() => child.exitCode, 45_000), 1);
    assert.equal((await within(45_000, runCommand(['serve'], stage.env))).code, 1);
    freeDisk();
    console.log('Embedded, with no room for its log: it exits, and will not start again until there is.');

    allocateLog('--length', '16MiB');
    const server = await start();
    await fillAndFree();
    fillDisk();
    await untilHealthIs(server, 503);
    await within(30_000, server.stop());
    freeDisk();
    await start();
  });
  fs.rmSync(dataDir, { recursive: true });
  console.log(
    'Embedded, with no room for its tables: /healthz fails, it recovers or obeys SIGTERM, and loses nothing.',
  );
}

async function tryPostgres() {
  const postgres = await startPostgres(disk);
  try {
    const stage = await prepare(postgres.url);
    await underLoad(stage, ({ start, fillAndFree }) => start().then(fillAndFree));
  } finally {
    postgres.remove();
  }
  console.log('PostgreSQL: /healthz fails, it recovers, and loses nothing.');
}

try {
  await tryEmbedded();
  await tryPostgres();
} finally {
  execFileSync('umount', ['--lazy', disk]);
  fs.rmdirSync(disk);
}
