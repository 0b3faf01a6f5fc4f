// A process that takes a lock and then keeps it in one of the ways below. It tells its parent once it is in place.
import { setTimeout as sleep } from 'node:timers/promises';
import { openDatabase } from '../../server/src/platform/db/database.js';
import { HUNG_AFTER_MS } from '../../server/src/platform/db/peers.js';

const LONG_MS = HUNG_AFTER_MS + 3000;
const way = process.argv[2];
const db = await openDatabase(process.env);

const WAYS = {
  'between statements': () => sleep(LONG_MS),
  'in a slow statement': () => db.query('SELECT pg_sleep($1)', [LONG_MS / 1000]),
  'reading a large result': () => db.query("SELECT repeat('x', 1000000) FROM pg_sleep(2), generate_series(1, 50)"),
  'with more of its own in the queue': () => sleep(LONG_MS),
  computing: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, LONG_MS),
};

let onLocked;
const locked = new Promise(resolve => (onLocked = resolve));
const queued = Array.from({ length: way.endsWith('queue') ? 5 : 0 }, () =>
  locked.then(() => db.transaction(() => db.lock(way))),
);
const holding = db.transaction(async () => {
  await db.lock(way).then(onLocked);
  await sleep(500);
  await new Promise(resolve => process.send('in place', resolve));
  await WAYS[way]();
});

const [{ status }] = await Promise.allSettled([holding, ...queued]);
await db.close();
process.exit(status === 'fulfilled' ? 0 : 1);
