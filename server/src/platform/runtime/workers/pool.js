import { Refusal } from '#core/refusal';
import { createProcessWorker } from './processWorker.js';
import { createThreadWorker } from './threadWorker.js';

const IDLE_MS = 60_000;

/** Starts a worker when it is first needed and ends it when idle. Tasks beyond `mostUnfinished` are refused. */
function createPool(createWorker, mostUnfinished) {
  let worker;
  let idleTimer;
  let unfinished = 0;
  let isStopped = false;

  async function end() {
    const ending = worker;
    worker = undefined;
    await ending?.end();
  }

  return {
    /**
     * Calls the export `name` of the module `file`. Its arguments and result must be plain data. Given
     * `answer`, it also receives a last argument, `ask`, which calls `answer` here, where the database is.
     */
    async run(file, name, args, answer) {
      if (unfinished >= mostUnfinished) throw new Refusal('rate_limited', 'Brolga is busy. Try again in a minute.');
      unfinished += 1;
      clearTimeout(idleTimer);
      worker ??= createWorker();
      const replyTo = question =>
        answer(...question).then(
          result => ({ result }),
          error => ({ error }),
        );
      try {
        const { result, refusal } = await worker.run({ file: String(file), name, args }, answer && replyTo);
        if (refusal) throw new Refusal(refusal.code, refusal.message, refusal.details);
        return result;
      } catch (error) {
        throw isStopped
          ? new Refusal('unavailable', 'Brolga is restarting. Please try again.', { status: 503 })
          : error;
      } finally {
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

/**
 * A thread for slow work, so that it holds up nobody's order. One large allocation past a thread's heap limit aborts
 * the whole server, so this is only for work that keeps a page or so in memory.
 */
export const createWorkerPool = ({ log }, { atOnce = 4, longestQueue = 200, heapMb = 384 } = {}) =>
  createPool(() => createThreadWorker(log, { atOnce, heapMb }), atOnce + longestQueue);

/**
 * A process for work whose size an outside file decides, one task at a time. A task that passes `heapMb` or `seconds`
 * fails alone, with the code `out_of_memory` or `out_of_time`.
 */
export const createProcessPool = ({ longestQueue, heapMb, seconds }) =>
  createPool(() => createProcessWorker({ heapMb, seconds }), 1 + longestQueue);
