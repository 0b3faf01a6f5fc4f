import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { Refusal } from '#core/refusal';
import { loadEmbedded, lockFolder, openDatabase } from '#platform/db';
import { checkpoint, placeHold } from './sql.js';

const onPostgres = tool =>
  new Refusal('not_embedded', `This is for the embedded database. With DATABASE_URL set, use ${tool}.`);

export const backupOperation = {
  name: 'backup',
  summary: 'Save the embedded database to a new file, even while the server runs',
  positional: ['file'],
  paths: ['file'],
  needsExistingData: true,
  input: z.object({ file: z.string().describe('The file to write, such as brolga.tar.gz') }),
  async run({ db }, { file }) {
    if (!db.embedded) throw onPostgres('pg_dump');
    if (fs.existsSync(file)) throw new Refusal('file_exists', `${file} already exists. Choose a new name.`);
    // Holding the only connection keeps every write out until the files have been read.
    const archive = await db.transaction(async () => {
      await checkpoint(db);
      return db.embedded.dump();
    });
    const unfinished = `${file}.unfinished`;
    fs.writeFileSync(unfinished, archive, { mode: 0o600, flush: true });
    fs.renameSync(unfinished, file);
    return {
      message: `Saved ${file}. Keep BROLGA_SECRET apart from it: documents and tax numbers cannot be read without the secret.`,
    };
  },
};

export async function restoreBackup({ BROLGA_DATA_DIR: dataDir, DATABASE_URL }, file) {
  if (DATABASE_URL) throw onPostgres('pg_restore');
  const { createEmbedded, embeddedFolder } = await loadEmbedded();
  // The database reaches its place only once it is on hold, so a kill halfway never leaves one that would pay twice.
  const unfinished = path.join(dataDir, 'restoring');
  const unlock = lockFolder(dataDir);
  try {
    if (fs.existsSync(embeddedFolder(dataDir))) {
      throw new Refusal(
        'database_exists',
        `${dataDir} already holds a database, which a restore never replaces. Set BROLGA_DATA_DIR to a new folder.`,
      );
    }
    fs.rmSync(unfinished, { recursive: true, force: true });
    fs.mkdirSync(unfinished);
    await createEmbedded(unfinished, { loadDataDir: new File([fs.readFileSync(file)], 'backup.tar.gz') }).catch(() => {
      throw new Refusal('unreadable_file', `${file} is not a Brolga backup, or is damaged. Nothing was restored.`);
    });
    const db = await openDatabase({ BROLGA_DATA_DIR: unfinished });
    await placeHold(db).finally(db.close);
    fs.renameSync(embeddedFolder(unfinished), embeddedFolder(dataDir));
  } finally {
    fs.rmSync(unfinished, { recursive: true, force: true });
    unlock();
  }
}
