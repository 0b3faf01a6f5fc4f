import { setTimeout as sleep } from 'node:timers/promises';

const ANSWER_WITHIN_MS = 5000;
const CALM_MS = 2000;

// SQLSTATEs for a full disk, a failing one, and a database that has become read-only.
const CANNOT_STORE = /^(53100|58...|25006)$/;
// Those for a lost connection, a deadlock, a shortage and a shutdown.
const INTERRUPTED = /^(08|40|53|57)...$/;

const ASK_IF_WRITABLE = 'DELETE FROM migrations WHERE false';
// A small write can find space in a file that is already there, even on a full disk.
const ASK_FOR_ROOM = `
  CREATE TABLE room_to_write AS SELECT repeat('x', 1000) FROM generate_series(1, 1000); DROP TABLE room_to_write`;

/** Whether a query failed through the state of the database, and not through anything that it said. */
export function isOutage({ parent: cause }) {
  // Only what PostgreSQL itself answered has a severity.
  return Boolean(cause) && (!cause.severity || CANNOT_STORE.test(cause.code) || INTERRUPTED.test(cause.code));
}

/** Learns from real work that writes are failing, and tries for itself whether they work again. */
export function createHealth(query) {
  let failedAt;
  let probing;

  async function probe() {
    const failure = failedAt;
    if (performance.now() - failure < CALM_MS) return false;
    await query(failure ? ASK_FOR_ROOM : ASK_IF_WRITABLE);
    if (failedAt === failure) failedAt = undefined;
    return !failedAt;
  }

  return {
    note(error) {
      if (CANNOT_STORE.test(error.parent?.code)) failedAt = performance.now();
    },
    isWritable() {
      probing ??= probe()
        .catch(() => false)
        .finally(() => (probing = undefined));
      return Promise.race([probing, sleep(ANSWER_WITHIN_MS, false, { ref: false })]);
    },
  };
}
