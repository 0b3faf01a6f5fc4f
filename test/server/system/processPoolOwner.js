import { createProcessPool } from '../../../server/src/platform/runtime/index.js';

const TASKS = new URL('./processTasks.js', import.meta.url);
const pool = createProcessPool({ longestQueue: 0, heapMb: 48, seconds: 600 });

await pool.run(TASKS, 'gulp', []).catch(error => console.log(error.code));
await pool.run(TASKS, 'tellAndSpin', [], async pid => process.send(pid));
