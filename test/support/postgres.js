import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

export async function freePort() {
  const probe = net.createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const output = (program, ...args) => execFileSync(program, args, { encoding: 'utf8' }).trim();

/** A PostgreSQL of its own on loopback, from the installation that `pg_config` names. */
export async function startPostgres(parent = os.tmpdir()) {
  const folder = fs.mkdtempSync(path.join(parent, 'brolga-postgres-'));
  const port = await freePort();
  // PostgreSQL will not run as root.
  const owner = process.getuid?.() === 0 && {
    uid: Number(output('id', '-u', 'nobody')),
    gid: Number(output('id', '-g', 'nobody')),
  };
  if (owner) fs.chownSync(folder, owner.uid, owner.gid);
  const programs = output('pg_config', '--bindir');
  const run = (program, ...args) =>
    execFileSync(path.join(programs, program), ['-D', folder, ...args], {
      ...owner,
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  const start = () =>
    run('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', `-p ${port} -h 127.0.0.1 -k ${folder} -N 300`, 'start');
  const crash = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  run('initdb', '-U', 'brolga', '-A', 'trust', '-E', 'UTF8', '--no-sync');
  start();
  return {
    url: `postgres://brolga@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove() {
      crash();
      fs.rmSync(folder, { recursive: true, force: true });
    },
  };
}
