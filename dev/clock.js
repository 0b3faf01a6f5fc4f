import fs from 'node:fs';
import { replaceFile, sandboxFile } from './store/files.js';

/** The sandbox's business time: real time plus an offset that is kept in its data folder. */
export function sandboxClockOf(dataDir) {
  const file = sandboxFile(dataDir, 'clock');
  let offsetMs = fs.existsSync(file) ? Number(fs.readFileSync(file, 'utf8')) : 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    set(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
      replaceFile(file, String(offsetMs));
    },
  };
}
