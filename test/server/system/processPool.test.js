import { fork, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createProcessPool } from '../../../server/src/platform/runtime/index.js';
import { eventually } from '../../support/processes.js';

const TASKS = new URL('./processTasks.js', import.meta.url);
const LIMITS = { longestQueue: 1, heapMb: 48, seconds: 60 };

let pool;
beforeEach(() => {
  pool = createProcessPool(LIMITS);
});
afterEach(() => {
  vi.unstubAllEnvs();
  return pool.stop();
});

const run = (name, ...args) => pool.run(TASKS, name, args);
const double = async (_, number) => number * 2;

/** An orphan that has ended stays listed, as a zombie, where nothing collects it. */
const isRunning = pid => /^\s*[^Z\s]/.test(spawnSync('ps', ['-o', 'stat=', '-p', pid], { encoding: 'utf8' }).stdout);

it("gives its process none of the server's settings or flags, and no core dump", async () => {
  vi.stubEnv('BROLGA_SECRET', 'not for readers');
  vi.stubEnv('NODE_OPTIONS', '--no-deprecation');
  const { settings, flags, coreLimit } = await run('describeSelf');
  expect(settings.filter(name => /BROLGA|NODE_OPTIONS/.test(name))).toEqual([]);
  expect([flags, coreLimit]).toEqual([['--max-old-space-size=48'], '0']);
});

it("passes on a task's error, and keeps the process", async () => {
  const { pid } = await run('describeSelf');
  await expect(run('fail')).rejects.toThrow(new RangeError('A bug in the reader'));
  expect(await run('describeSelf')).toMatchObject({ pid });
});

it.each([
  ['die', 'SIGKILL', 'ended with SIGKILL'],
  ['die', 'SIGABRT', 'ended with SIGABRT'],
  ['failLater', undefined, 'ended with code 1 (RangeError: A bug in the reader)'],
])('does not blame memory for %s %s, and runs the next task', async (name, signal, message) => {
  const [first, second] = await Promise.allSettled([run(name, signal), pool.run(TASKS, 'add', [], double)]);
  expect([first.reason.message, first.reason.code]).toEqual([expect.stringContaining(message), undefined]);
  expect(second.value).toBe(10);
});

it('outlasts a signal to the whole group, which the server takes as the start of a shutdown', async () => {
  const { pid } = await run('describeSelf');
  for (const signal of ['SIGINT', 'SIGTERM']) await run('die', signal);
  expect(await run('describeSelf')).toMatchObject({ pid });
});

it("keeps one task's answers from the next", async () => {
  const slowly = (...question) => sleep(100).then(() => double(...question));
  await expect(pool.run(TASKS, 'failWhileAsking', [], slowly)).rejects.toThrow('A bug in the reader');
  await expect(pool.run(TASKS, 'add', [], async () => double)).rejects.toThrow('could not be cloned');
  expect(await pool.run(TASKS, 'add', [], double)).toBe(10);
});

it('kills a task that is out of time, and gives the next its own time', async () => {
  pool = createProcessPool({ ...LIMITS, seconds: 3 });
  const { pid } = await run('describeSelf');
  const [first, second] = await Promise.allSettled([run('spin'), pool.run(TASKS, 'add', [], double)]);
  expect([first.reason.code, second.value, isRunning(pid)]).toEqual(['out_of_time', 10, false]);
});

it('refuses a task beyond its queue, and those that a stop cuts short', async () => {
  const { pid } = await run('describeSelf');
  const outcomes = Promise.allSettled([run('spin'), run('spin'), run('spin')]);
  await pool.stop();
  expect((await outcomes).map(({ reason }) => reason.code)).toEqual(['unavailable', 'unavailable', 'rate_limited']);
  expect(isRunning(pid)).toBe(false);
});

it("prints nothing in its server's log, and ends with a killed server even while spinning", async () => {
  const server = fork(new URL('./processPoolOwner.js', import.meta.url), { silent: true, execArgv: [] });
  const printed = Promise.all([text(server.stdout), text(server.stderr)]);
  const [pid] = await once(server, 'message');
  await sleep(200);
  expect(isRunning(pid)).toBe(true);
  server.kill('SIGKILL');
  await eventually(() => !isRunning(pid));
  expect(await printed).toEqual(['out_of_memory\n', '']);
});
