import { setImmediate as nextTurn } from 'node:timers/promises';
import { isOutage } from './health.js';
import { inTransaction } from './transactions.js';

const MOST_AT_ONCE = 500;

/**
 * Makes a function of one item from `work(items)`, which gives a result for each item, or nothing. Calls that arrive
 * while a batch is running share the next one. Nothing is remembered, and no call is given a batch that began before it,
 * so an answer is as fresh as a query of its own.
 */
export function batched(work) {
  const waiting = [];
  let isRunning = false;

  async function run(calls) {
    try {
      const results = await work(calls.map(call => call.item));
      calls.forEach((call, place) => call.resolve(results?.[place]));
    } catch (error) {
      if (calls.length === 1 || isOutage(error)) calls.forEach(call => call.reject(error));
      // An item that the database refuses must not take its neighbours down.
      else for (const call of calls) await run([call]);
    }
  }

  async function drain() {
    isRunning = true;
    while (waiting.length > 0) {
      await nextTurn();
      await run(waiting.splice(0, MOST_AT_ONCE));
    }
    isRunning = false;
  }

  return item =>
    new Promise((resolve, reject) => {
      const call = { item, resolve, reject };
      // A transaction sees its own writes, and must not carry other people's.
      if (inTransaction()) return void run([call]);
      waiting.push(call);
      if (!isRunning) drain();
    });
}

/** The same for `readRows(ids)`, whose rows have their uuid in `key`. Each caller is given its own copy, or undefined. */
export const batchedById = (readRows, key = 'id') =>
  batched(async ids => {
    const rows = new Map((await readRows([...new Set(ids)])).map(row => [row[key], row]));
    return ids.map(id => rows.get(id.toLowerCase())).map(row => row && { ...row });
  });
