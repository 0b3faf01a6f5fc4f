import fs from 'node:fs';
import path from 'node:path';
import locks from 'fs-native-extensions';
import { Refusal } from '#core/refusal';

/** Takes an operating-system lock, which ends with its process however that ends. Gives the function that frees it. */
export function lockFolder(folder) {
  fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = fs.openSync(path.join(folder, 'lock'), 'a+');
  if (!locks.tryLock(file)) {
    fs.closeSync(file);
    throw new Refusal(
      'data_dir_in_use',
      `Another Brolga process is using ${folder}. Stop it, or set BROLGA_DATA_DIR to another folder.`,
    );
  }
  return () => fs.closeSync(file);
}
