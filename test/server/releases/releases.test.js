import fs from 'node:fs';
import path from 'node:path';
import { brotliDecompressSync, gzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { accepted } from '../../../dev/apiClient.js';
import { startSandbox } from '../../../dev/sandbox.js';
import { openDatabase } from '../../../server/src/platform/db/database.js';
import { createEmbedded, embeddedFolder } from '../../../server/src/platform/db/embedded.js';
import { audit } from '../../../server/src/office/system/audit.js';
import { restoreBackup } from '../../../server/src/office/restore/backup.js';
import { requestsFor } from '../../support/belongings.js';
import { freshDatabase } from '../../support/freshDatabase.js';
import { keptFile, versionsWith } from './keptFiles.js';
import { loadRows, readRows, withConnection } from './rows.js';
import { digestTables } from './storedData.js';

// A restore places a hold, and has every coin address declared again.
const CHANGED_BY_RESTORING = ['restore_holds', 'wallets'];

async function restoreEmbedded(place, archive) {
  const file = path.join(place.BROLGA_DATA_DIR, 'backup.tar.gz');
  fs.writeFileSync(file, gzipSync(archive, { level: 0 }));
  fs.rmSync(embeddedFolder(place.BROLGA_DATA_DIR), { recursive: true });
  await restoreBackup(place, file);
}

async function copyToPostgres(place, archive) {
  const { BROLGA_DATA_DIR } = place;
  await createEmbedded(BROLGA_DATA_DIR, { loadDataDir: new File([archive], 'backup.tar') });
  const rows = await withConnection({ BROLGA_DATA_DIR }, readRows);
  await withConnection(place, connection => loadRows(connection, rows));
}

it.each(versionsWith('tar.br'))('opens the database of release %s whole', async version => {
  const { now, secret, email, password, ids, tables } = JSON.parse(fs.readFileSync(keptFile(version, 'json'), 'utf8'));
  const { env: place, remove } = await freshDatabase();
  onTestFinished(remove);
  const isRestored = !place.DATABASE_URL;
  const archive = brotliDecompressSync(fs.readFileSync(keptFile(version, 'tar.br')));
  await (isRestored ? restoreEmbedded : copyToPostgres)(place, archive);

  const db = await openDatabase(place);
  const unchanged = tables.filter(({ name }) => !isRestored || !CHANGED_BY_RESTORING.includes(name));
  expect(await digestTables(db, unchanged).finally(db.close)).toEqual(unchanged);

  const sandbox = await startSandbox({
    ...place,
    PORT: '0',
    BROLGA_SECRET: secret,
    BROLGA_SANDBOX_NOW: now,
    BROLGA_LOG_LEVEL: 'error',
  });
  onTestFinished(sandbox.close);
  if (isRestored) await sandbox.ctx.operations.run('release-hold', { confirm: true }, { actor: 'test' });
  expect((await audit(sandbox.ctx)).problems).toEqual([]);
  const owner = sandbox.client(
    accepted(await sandbox.client().post('/auth/sign-in', { email, password })).access_token,
  );
  for (const { route, access, url, sendAs } of requestsFor(sandbox.ctx.http.document(), ids)) {
    // A release holds none of the kinds of thing that came after it.
    if (url.includes('/undefined')) continue;
    if (access === 'investor' && /^GET .*\{id\}/.test(route)) expect((await sendAs(owner)).status, route).toBe(200);
  }
});
