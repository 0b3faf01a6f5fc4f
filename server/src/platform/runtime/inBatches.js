import { setImmediate as nextTurn } from 'node:timers/promises';

/** Long work goes a slice at a time, so that a running server answers other requests in between. */
export async function* inBatches(items, size = 1000) {
  for (let at = 0; at < items.length; at += size) {
    yield items.slice(at, at + size);
    await nextTurn();
  }
}
