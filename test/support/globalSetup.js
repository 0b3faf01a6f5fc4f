import fs from 'node:fs';
import { prepareTemplate } from './freshDatabase.js';

const MEMORY_DISK = '/dev/shm';
// Containers often have only 64 MB there.
const ROOM_NEEDED = 2 * 2 ** 30;

function hasMemoryDisk() {
  if (!fs.existsSync(MEMORY_DISK)) return false;
  const { bavail, bsize } = fs.statfsSync(MEMORY_DISK);
  return bavail * bsize >= ROOM_NEEDED;
}

/** For Vitest and Playwright. Their databases go in memory where there is room, so that no test waits for a disk. */
export default async function setUp() {
  await prepareTemplate();
  if (!hasMemoryDisk()) return;
  const folder = fs.mkdtempSync(`${MEMORY_DISK}/brolga-`);
  process.env.BROLGA_TEST_MEMORY_DIR = folder;
  // Unlike a teardown, this also runs after Ctrl-C.
  process.once('exit', () => fs.rmSync(folder, { recursive: true, force: true, maxRetries: 3 }));
}
