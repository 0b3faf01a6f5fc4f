import { MessageChannel } from 'node:worker_threads';
import { Refusal } from '#core/refusal';

const IDLE_MS = 60_000;

async function startPool(log, { atOnce, heapMb }) {
  const { Piscina } = await import('piscina');
  const pool = new Piscina({
    filename: new URL('./workerTask.js', import.meta.url).href,
    // With a minimum of none, a thread that dies is not replaced, and the tasks behind it wait for ever.
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: atOnce,
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: heapMb, maxYoungGenerationSizeMb: 32 },
  });
  return pool.on('error', error => log.error({ err: error }, 'worker failed'));
}

/** Serves a task's questions here, where the database is. */
function answerOn(port, answer) {
  port.on('message', question =>
    answer(...question).then(
      result => port.postMessage({ result }),
      error => port.postMessage({ error }),
    ),
  );
}

/** A thread for slow work, so that it holds up nobody's order. It starts when first needed and ends when idle. */
export function createWorkerPool({ log }, { atOnce = 4, longestQueue = 200, heapMb = 384, seconds } = {}) {
  let started;
  let idleTimer;
  let unfinished = 0;
  let isStopped = false;

  async function end() {
    const ending = started;
    started = undefined;
    await (await ending)?.destroy();
  }

  async function runOn(pool, task) {
    const signal = seconds && AbortSignal.timeout(seconds * 1000);
    const { result, refusal } = await pool.run(task, { signal, transferList: task.port && [task.port] });
    if (refusal) throw new Refusal(refusal.code, refusal.message, refusal.details);
    return result;
  }

  return {
    /**
     * Calls the export `name` of the module `file`. Its arguments and result must be plain data. Given
     * `answer`, it also receives a last argument, `ask`, which calls `answer` on this thread.
     */
    async run(file, name, args, answer) {
      if (unfinished >= atOnce + longestQueue)
        throw new Refusal('rate_limited', 'Brolga is busy. Try again in a minute.');
      unfinished += 1;
      clearTimeout(idleTimer);
      started ??= startPool(log, { atOnce, heapMb });
      const { port1, port2: port } = answer ? new MessageChannel() : {};
      if (answer) answerOn(port1, answer);
      try {
        return await runOn(await started, { file: String(file), name, args, port });
      } catch (error) {
        throw isStopped
          ? new Refusal('unavailable', 'Brolga is restarting. Please try again.', { status: 503 })
          : error;
      } finally {
        port1?.close();
        unfinished -= 1;
        if (unfinished === 0) idleTimer = setTimeout(end, IDLE_MS).unref();
      }
    },

    stop() {
      isStopped = true;
      return end();
    },
  };
}
