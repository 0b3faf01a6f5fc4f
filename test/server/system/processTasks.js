import { execFileSync } from 'node:child_process';

export { gulp, spin } from '../imports/misbehavingReaders.js';

export const describeSelf = () => ({
  pid: process.pid,
  flags: process.execArgv,
  settings: Object.keys(process.env),
  coreLimit: execFileSync('/bin/sh', ['-c', 'ulimit -H -c'], { encoding: 'utf8' }).trim(),
});

export const die = signal => process.kill(process.pid, signal);

export function fail() {
  throw new RangeError('A bug in the reader');
}

export const failLater = () => new Promise(() => setImmediate(fail));

export const add = async ask => (await ask('double', 2)) + (await ask('double', 3));

export function failWhileAsking(ask) {
  ask('double', 1);
  fail();
}

export async function tellAndSpin(ask) {
  await ask(process.pid);
  for (;;);
}
