import { fork } from 'node:child_process';
import { once } from 'node:events';
import { afterAll, beforeAll, it } from 'vitest';
import { openDatabase } from '../../server/src/platform/db/database.js';
import { within } from '../faults/orderLoad.js';
import { freshDatabase } from '../support/freshDatabase.js';

const children = [];
let database, db;

beforeAll(async () => {
  database = await freshDatabase();
  db = await openDatabase(database.env);
});

afterAll(async () => {
  for (const child of children) child.kill('SIGKILL');
  await db.close();
  await database.remove();
});

async function holdLock(way) {
  const child = fork(new URL('holdLock.js', import.meta.url), [way], { env: database.env, execArgv: [], silent: true });
  children.push(child);
  const hasCommitted = once(child, 'exit').then(([code]) => code === 0);
  await once(child, 'message');
  return { child, hasCommitted };
}

const takeLock = way => db.transaction(() => db.lock(way));

it.concurrent.for(['reading a large result', 'with more of its own in the queue'])(
  'undoes the work of a process that freezes %s',
  async (way, { expect }) => {
    const { child, hasCommitted } = await holdLock(way);
    child.kill('SIGSTOP');
    await within(25_000, takeLock(way));
    child.kill('SIGCONT');
    expect(await hasCommitted).toBe(false);
  },
);

it.concurrent.for(['between statements', 'in a slow statement'])(
  'waits for a live process, however long it spends %s',
  async (way, { expect }) => {
    const { hasCommitted } = await holdLock(way);
    await takeLock(way);
    expect(await hasCommitted).toBe(true);
  },
);

it.concurrent("spares a process that is too busy to be heard, but in nobody's way", async ({ expect }) => {
  expect(await (await holdLock('computing')).hasCommitted).toBe(true);
});
