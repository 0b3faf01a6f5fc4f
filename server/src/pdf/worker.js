import { once } from 'node:events';
import { MessageChannel, parentPort, Worker } from 'node:worker_threads';
import { Refusal } from '#core/refusal';

const IDLE_MS = 60_000;
const AT_ONCE = 4;
const LONGEST_QUEUE = 200;
const HEAP = { maxOldGenerationSizeMb: 384, maxYoungGenerationSizeMb: 32 };

/**
 * A thread for slow documents, so that they hold up nobody's order. It starts when first needed and ends when idle.
 * A task that needs data calls `ask(...)`, which `answer` serves here, where the database is.
 */
export function createWorker(file, answer) {
  const waiting = [];
  const running = new Set();
  let thread;
  let idleTimer;

  function start() {
    const started = new Worker(file, { resourceLimits: HEAP });
    started.on('error', error => {
      thread = undefined;
      for (const job of [...running]) job.finish({ error });
    });
    return started;
  }

  function begin({ task, input, resolve, reject }) {
    const { port1: port, port2: workerPort } = new MessageChannel();
    const job = {
      finish({ result, error }) {
        port.close();
        running.delete(job);
        if (error) reject(error);
        else resolve(result);
        advance();
      },
    };
    port.on('message', ({ question, ...outcome }) => {
      if (!question) return job.finish(outcome);
      return answer(...question).then(
        result => port.postMessage({ result }),
        error => port.postMessage({ error }),
      );
    });
    running.add(job);
    (thread ??= start()).postMessage({ task, input, port: workerPort }, [workerPort]);
  }

  function advance() {
    clearTimeout(idleTimer);
    while (waiting.length > 0 && running.size < AT_ONCE) begin(waiting.shift());
    if (running.size === 0) idleTimer = setTimeout(stop, IDLE_MS).unref();
  }

  async function stop() {
    const ending = thread;
    const error = new Refusal('unavailable', 'Brolga is restarting. Please try again.', { status: 503 });
    thread = undefined;
    for (const job of waiting.splice(0)) job.reject(error);
    for (const job of [...running]) job.finish({ error });
    await ending?.terminate();
  }

  return {
    stop,
    run: (task, input) =>
      new Promise((resolve, reject) => {
        if (waiting.length >= LONGEST_QUEUE) {
          throw new Refusal('rate_limited', 'Many documents are being made just now. Try again in a minute.');
        }
        waiting.push({ task, input, resolve, reject });
        advance();
      }),
  };
}

/** The worker's side. Each task is `(input, ask) => result`. */
export function serveTasks(tasks) {
  parentPort.on('message', async ({ task, input, port }) => {
    // A task asks one thing at a time, which also leaves the database free between its questions.
    async function ask(...question) {
      port.postMessage({ question });
      const [{ result, error }] = await once(port, 'message');
      if (error) throw error;
      return result;
    }
    try {
      port.postMessage({ result: await tasks[task](input, ask) });
    } catch (error) {
      port.postMessage({ error });
    }
  });
}
