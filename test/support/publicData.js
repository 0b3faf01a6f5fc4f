import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const FOLDER = fileURLToPath(new URL('../../../shared/data', import.meta.url));

/** Public files that may not be redistributed lie beside the checkout. Tests that read them skip without them. */
export const hasPublicData = fs.existsSync(FOLDER);
export const publicData = (...parts) => path.join(FOLDER, ...parts);
