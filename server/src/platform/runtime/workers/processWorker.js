import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';

const MAIN = fileURLToPath(new URL('./processMain.js', import.meta.url));
// V8 aborts when its heap is full, and the core dump would hold a customer's file. Node cannot set that limit itself.
const WITHOUT_CORE_DUMP = fs.existsSync('/bin/sh') ? ['/bin/sh', '-c', 'ulimit -c 0; exec "$@"', 'sh'] : [];
const HEAP_IS_FULL = /^FATAL ERROR: .* heap out of memory|Fatal JavaScript (?:invalid size error|out of memory)/m;
const KEPT_CHARACTERS = 16_384;

const ignore = () => {};
const failure = (code, message) => Object.assign(new Error(message), { code });

function causeOfDeath({ exitCode, signalCode }, lastWords) {
  if (HEAP_IS_FULL.test(lastWords)) return failure('out_of_memory', 'A worker process ran out of memory');
  const [uncaught = 'no error'] = lastWords.match(/^\w*Error\b.*/m) ?? [];
  return new Error(`A worker process ended with ${signalCode ?? `code ${exitCode}`} (${uncaught})`);
}

/** The child gets none of the server's flags or settings, and nothing that it prints reaches the server's log. */
async function startProcess(heapMb) {
  const [command, ...args] = [...WITHOUT_CORE_DUMP, process.execPath, `--max-old-space-size=${heapMb}`, MAIN];
  const { TZ, LD_LIBRARY_PATH } = process.env;
  const child = spawn(command, [...args, process.pid], {
    env: { TZ, LD_LIBRARY_PATH },
    stdio: ['ignore', 'ignore', 'pipe', 'ipc'],
    serialization: 'advanced',
  });
  await once(child, 'spawn');

  let lastWords = '';
  let killedFor;
  let waiting;
  child.stderr.setEncoding('utf8').on('data', text => (lastWords = (lastWords + text).slice(-KEPT_CHARACTERS)));
  child.on('message', message => waiting?.resolve(message));
  // A message fails to go only when the child has died, which `close` explains.
  child.on('error', ignore);
  const closed = new Promise(resolve => child.on('close', resolve));
  const death = closed.then(() => killedFor ?? causeOfDeath(child, lastWords));
  death.then(error => waiting?.reject(error));

  const isAlive = () => child.connected && !killedFor;
  return {
    isAlive,
    async exchange(message) {
      if (!isAlive()) throw await death;
      return new Promise((resolve, reject) => {
        waiting = { resolve, reject };
        child.send(message);
      }).finally(() => (waiting = undefined));
    },
    kill(reason) {
      killedFor ??= reason;
      child.kill('SIGKILL');
      return closed;
    },
  };
}

/** Runs one task at a time in a child process, which is replaced when it dies. A task's `seconds` count from its turn. */
export function createProcessWorker({ heapMb, seconds }) {
  let line = Promise.resolve();
  let child;
  let ended;

  async function converse(task, replyTo) {
    const tooLate = () => child.kill(failure('out_of_time', `A worker process took over ${seconds} seconds`));
    const timer = setTimeout(tooLate, seconds * 1000);
    try {
      let message = await child.exchange({ task, asks: Boolean(replyTo) });
      while (message.question) message = await child.exchange(await replyTo(message.question));
      return message;
    } catch (error) {
      // Left in the middle of a task, it would take the next one for an answer.
      await child.kill(error);
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  async function runNow(task, replyTo) {
    if (!ended && !child?.isAlive()) child = await startProcess(heapMb);
    if (ended) throw ended;
    const outcome = await converse(task, replyTo);
    if ('error' in outcome) throw outcome.error;
    return outcome;
  }

  return {
    run(task, replyTo) {
      const done = line.then(() => runNow(task, replyTo));
      line = done.then(ignore, ignore);
      return done;
    },
    async end() {
      ended = new Error('The worker process was stopped');
      await child?.kill(ended);
      // One may have been starting.
      await line;
      await child?.kill(ended);
    },
  };
}
