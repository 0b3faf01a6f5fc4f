// Saves this version's data beside the tests that every later version must pass on it.
import fs from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gunzipSync } from 'node:zlib';
import { openDatabase } from '../../../server/src/platform/db/database.js';
import { backupOperation } from '../../../server/src/office/restore/backup.js';
import { acquireBelongings } from '../../support/belongings.js';
import { startTestSandbox } from '../../support/sandbox.js';
import { keepTrading } from './keepTrading.js';
import { keptFile } from './keptFiles.js';
import { addLaterThings } from './laterThings.js';
import { digestTables, listTables } from './storedData.js';

const brolga = await startTestSandbox({ story: true });
const { version, settings } = brolga.ctx;
const investor = await brolga.investor({ cash: { AUD: '5000', USD: '5000' } });
const ids = await acquireBelongings(brolga, investor);
await addLaterThings(brolga);
const now = brolga.ctx.clock.now();
await brolga.sandbox.close();

const db = await openDatabase(settings);
const file = path.join(settings.BROLGA_DATA_DIR, 'backup.tar.gz');
const tables = await digestTables(db, await listTables(db));
// Most of the size would be write-ahead log that is no longer needed.
await db.query('SET wal_recycle = off');
for (let segment = 0; segment < 4; segment += 1) await db.query('SELECT pg_switch_wal(); CHECKPOINT');
await backupOperation.run({ db }, { file });
await db.close();

const save = (ending, content) => fs.writeFileSync(keptFile(version, ending), content);
save(
  'tar.br',
  brotliCompressSync(gunzipSync(fs.readFileSync(file)), {
    params: { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 },
  }),
);
save(
  'json',
  `${JSON.stringify({ now, secret: settings.BROLGA_SECRET, email: investor.email, password: investor.password, ids, tables }, null, 2)}\n`,
);
await brolga.close();

await keepTrading(startTestSandbox);
