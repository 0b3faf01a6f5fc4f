import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const BROLGA = fileURLToPath(new URL('../../bin/brolga.js', import.meta.url));

/** Tries `attempt` until it gives something truthy without throwing, and gives that. */
export async function eventually(attempt, patienceMs = 90_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      const result = await attempt();
      if (result) return result;
      throw new Error(`Still not so after ${patienceMs} ms: ${attempt}`);
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
    await sleep(50);
  }
}

/** Runs a `brolga` command to its end. */
export const runCommand = (args, env) =>
  new Promise(resolve => {
    execFile(process.execPath, [BROLGA, ...args], { env: { ...process.env, ...env } }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, output: stdout + stderr }),
    );
  });

/** Starts `brolga sandbox` or `brolga serve` as a process of its own on `env.PORT`, and waits until it is ready. */
export async function startProcess(command, env, { program = BROLGA, isReady, patienceMs = 180_000 } = {}) {
  const url = `http://localhost:${env.PORT}`;
  const child = spawn(process.execPath, [program, command], {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exited = once(child, 'exit');
  const running = { url, child, log: '' };
  running.send = (route, init) => fetch(url + route, init);
  child.stderr.on('data', text => (running.log += text));
  /** Gives the exit code. */
  running.stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    return (await exited)[0];
  };

  await eventually(
    async () => child.exitCode !== null || (isReady ? isReady(running) : (await fetch(`${url}/healthz`)).ok),
    patienceMs,
  );
  if (child.exitCode !== null) throw new Error(`brolga ${command} stopped:\n${running.log}`);
  return running;
}
