import fs from 'node:fs';
import path from 'node:path';

/** Where the sandbox keeps everything that is not the server's own database. */
export const sandboxFile = (dataDir, ...name) => path.join(dataDir, 'sandbox', ...name);

/** A reader sees the old text or the new, even after a kill. */
export function replaceFile(file, text) {
  fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  fs.writeFileSync(`${file}.new`, text, { mode: 0o600, flush: true });
  fs.renameSync(`${file}.new`, file);
}
