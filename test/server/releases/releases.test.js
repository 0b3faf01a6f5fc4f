import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { brotliDecompressSync, gzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { accepted } from '../../../dev/apiClient.js';
import { startSandbox } from '../../../dev/sandbox.js';
import { openDatabase } from '../../../server/src/platform/db/database.js';
import { audit } from '../../../server/src/office/system/audit.js';
import { restoreBackup } from '../../../server/src/office/restore/backup.js';
import { requestsFor } from '../../support/belongings.js';
import { digestTables } from './storedData.js';

const here = name => new URL(name, import.meta.url);
const versions = fs
  .readdirSync(here('.'))
  .filter(name => name.endsWith('.json'))
  .map(name => path.basename(name, '.json'));

it.skipIf(process.env.BROLGA_TEST_POSTGRES_URL).each(versions)(
  'opens the database of release %s whole',
  async version => {
    const { now, secret, email, password, ids, tables } = JSON.parse(fs.readFileSync(here(`${version}.json`), 'utf8'));
    const place = { BROLGA_DATA_DIR: fs.mkdtempSync(path.join(os.tmpdir(), 'brolga-release-')) };
    onTestFinished(() => fs.rmSync(place.BROLGA_DATA_DIR, { recursive: true }));
    const file = path.join(place.BROLGA_DATA_DIR, 'backup.tar.gz');
    fs.writeFileSync(file, gzipSync(brotliDecompressSync(fs.readFileSync(here(`${version}.tar.br`))), { level: 0 }));
    await restoreBackup(place, file);

    const db = await openDatabase(place);
    expect(await digestTables(db, tables).finally(db.close)).toEqual(tables);

    const sandbox = await startSandbox({
      ...place,
      PORT: '0',
      BROLGA_SECRET: secret,
      BROLGA_SANDBOX_NOW: now,
      BROLGA_LOG_LEVEL: 'error',
    });
    onTestFinished(sandbox.close);
    await sandbox.ctx.operations.run('release-hold', { confirm: true }, { actor: 'test' });
    expect((await audit(sandbox.ctx)).problems).toEqual([]);
    const owner = sandbox.client(
      accepted(await sandbox.client().post('/auth/sign-in', { email, password })).access_token,
    );
    for (const { route, access, url, sendAs } of requestsFor(sandbox.ctx.http.document(), ids)) {
      // A release holds none of the kinds of thing that came after it.
      if (url.includes('/undefined')) continue;
      if (access === 'investor' && /^GET .*\{id\}/.test(route)) expect((await sendAs(owner)).status, route).toBe(200);
    }
  },
);
