import { setTimeout as rest } from 'node:timers/promises';
import { createProcessPool } from '#platform/runtime';
import { unreadableFile } from '#platform/tables';
import { PAGES } from './sql.js';

const COMPARISONS = {
  compareBank: new URL('./worker/compareBank.js', import.meta.url),
  compareHoldings: new URL('./worker/compareHoldings.js', import.meta.url),
  compareTrades: new URL('./worker/compareTrades.js', import.meta.url),
};
const HEAP_MB = 320;
const REST_MS = { least: 3, most: 40 };

/** Waits for the server's thread to fall quiet, though not so long that a busy server never finishes. */
async function giveWay() {
  const until = performance.now() + REST_MS.most;
  let before;
  do {
    before = performance.eventLoopUtilization();
    await rest(REST_MS.least);
  } while (performance.eventLoopUtilization(before).utilization > 0.5 && performance.now() < until);
}

/** Runs the comparisons of `worker/` in a process of their own, and reads the books for them in the gaps between orders. */
export function createComparer(ctx) {
  const pool = createProcessPool({ longestQueue: 8, heapMb: HEAP_MB, seconds: 15 * 60 });
  ctx.hooks.on({ stop: pool.stop });

  function explain(error) {
    if (error.code !== 'out_of_memory') throw error;
    throw unreadableFile(`Comparing needs more than ${HEAP_MB} MB of memory. Save the statement with fewer columns.`);
  }

  return function compare(name, args, questions) {
    const answers = { ...questions, page: (query, ...bind) => PAGES[query](ctx.db, ...bind) };
    async function answer(question, ...about) {
      await giveWay();
      return answers[question](...about);
    }
    return pool.run(COMPARISONS[name], name, args, answer).catch(explain);
  };
}
