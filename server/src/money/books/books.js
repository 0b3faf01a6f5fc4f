import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { CURRENCIES } from '#core/money';
import { batched } from '#platform/db';
import { decideAndSave, decideAndUndo, decideInSlices, sliceSizeOn } from './decide.js';
import { loadWorkingSets, lockPeople } from './sql.js';

const LONG_BATCH_MS = 120;
const GIVE_WAY_MS = 100;

/**
 * The one door to cash, positions, parcels and orders. A command is
 *
 *   account    { id, user_id }; its owner is locked, and its row and cash are always loaded
 *   key        optional; a command whose key has been booked runs `onRepeat(book)` instead
 *   terms      with `key`, from `requested`; a repeat with other terms, or for another account, is refused
 *   load       more rows: [{ from: table, by: { column: value }, where: fixed SQL, latest: column }]; reading others throws
 *              one with `acrossTraders` is repeated for the `user_id` of each account that shares a trader with this one
 *   decide     (book) => result; synchronous; whatever it throws undoes it
 *   mayOverdraw  set only where a venue has the last word
 *
 * Commands that arrive together share a transaction.
 */
export function createBooks({ db, bus, clock, hooks }, { batchSize = 256, lanes = db.embedded ? 1 : 3 } = {}) {
  const waiting = [];
  const running = new Set();
  const runningAlone = new Set();

  function publish(announcements) {
    const jobsToWake = new Set();
    const latest = new Map(announcements.map(announcement => [announcement.about, announcement]));
    for (const announcement of announcements) {
      const { topic, payload, about, relayed } = announcement;
      if (topic === 'wake_job') jobsToWake.add(payload);
      else if (!about || latest.get(about) === announcement) bus.publish(topic, payload, relayed);
    }
    for (const job of jobsToWake) bus.publish('wake_job', job);
  }

  const isLarge = unit => unit.commands.length >= sliceSizeOn(db);

  async function commit(batch) {
    const decideAll = isLarge(batch[0]) ? decideInSlices : decideAndSave;
    let outcomes;
    try {
      await db.transaction(async () => {
        await lockPeople(
          db,
          batch.flatMap(unit => unit.commands),
        );
        const verdicts = await decideAll({ db, clock, hooks }, batch);
        const decided = batch.map((unit, place) => Object.assign(verdicts[place], unit));
        for (const { alongside, results } of decided) if (results && alongside) await alongside(results);
        outcomes = decided;
      });
    } catch (error) {
      // A failed commit may still have happened, so it is never repeated here.
      if (outcomes || batch.length === 1) return batch.forEach(unit => unit.reject(error));
      // Halving finds the command that the database refused, and lets its neighbours through.
      await commit(batch.slice(0, batch.length >> 1));
      return commit(batch.slice(batch.length >> 1));
    }
    publish(outcomes.flatMap(outcome => outcome.announcements ?? []));
    for (const { results, error, resolve, reject } of outcomes) {
      if (results) resolve(results);
      else reject(error);
    }
  }

  /** A large unit is a batch by itself. */
  function takeBatch() {
    if (isLarge(waiting[0])) return waiting.splice(0, 1);
    let size = 0;
    const overflow = waiting.findIndex(
      (unit, index) => ((size += unit.commands.length) > batchSize || isLarge(unit)) && index > 0,
    );
    return waiting.splice(0, overflow < 0 ? waiting.length : overflow);
  }

  /**
   * The embedded database has one connection, so each query of other work would wait out another long batch.
   * After one, work that has not yet reached the books is given a moment to get there.
   */
  const shouldGiveWay = batchMs =>
    db.embedded && batchMs > LONG_BATCH_MS && hooks.hasWorkOlderThan(batchMs / 2).some(Boolean);

  function openLane() {
    const lane = (async () => {
      await nextTurn();
      while (waiting.length > 0) {
        const started = performance.now();
        await commit(takeBatch());
        await nextTurn();
        if (shouldGiveWay(performance.now() - started)) await sleep(GIVE_WAY_MS);
      }
      running.delete(lane);
    })();
    running.add(lane);
  }

  /** A venue's large batch neither waits for a lane nor carries other work, since a morning of plans goes at its pace. */
  function runAlone(unit) {
    const run = commit([unit]).finally(() => runningAlone.delete(run));
    runningAlone.add(run);
  }

  /** Books all of `commands` or none. `alongside(results)` may write more in the same transaction. */
  function runTogether(commands, alongside) {
    if (db.inTransaction()) return Promise.reject(new Error('The books cannot be called inside a transaction'));
    return new Promise((resolve, reject) => {
      const unit = { commands, alongside, resolve, reject };
      if (!db.embedded && isLarge(unit)) return runAlone(unit);
      waiting.push(unit);
      if (running.size < lanes) openLane();
    });
  }

  const loadUnlocked = batched(async commands => {
    const loaded = await loadWorkingSets(db, commands);
    return commands.map(() => loaded);
  });

  /** What a command would give now. Nothing is locked, written or announced, so the answer binds nobody. */
  async function preview(command) {
    const loaded = await loadUnlocked(command);
    return decideAndUndo({ loaded, now: clock.now(), hooks }, command);
  }

  return {
    preview,
    runTogether,
    run: async command => (await runTogether([command]))[0],
    /** Gives a new account its empty balances, in the transaction that makes it. */
    open: ({ id }) => db.models.CashBalance.bulkCreate(CURRENCIES.map(currency => ({ account_id: id, currency }))),
    async idle() {
      while (running.size + runningAlone.size > 0) await Promise.all([...running, ...runningAlone]);
    },
  };
}
