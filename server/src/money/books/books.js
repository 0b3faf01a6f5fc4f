import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { CURRENCIES } from '#core/money';
import { Book } from './book.js';
import { digestOf, idInUse } from './requests.js';
import { SelectedRows } from './selectedRows.js';
import { loadWorkingSets, saveWorkingSets } from './sql.js';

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

  function decide(command, rows, now, announcements) {
    const book = new Book({ rows, account: command.account, now, announcements, hooks });
    if (command.key) {
      const [booked, digest] = [rows.get('command_keys', command), digestOf(command)];
      if (booked && booked.digest !== digest) throw idInUse();
      if (booked) return command.onRepeat?.(book);
      rows.insert('command_keys', { key: command.key, digest, at: now });
    }
    const result = command.decide(book);
    book.checkLimits(command.mayOverdraw);
    return result;
  }

  function decideTogether({ commands }, { sets, selections }, now) {
    const setOf = command => sets.get(command.account.user_id);
    const announcements = [];
    try {
      const results = commands.map(command =>
        decide(command, new SelectedRows(setOf(command), selections.get(command)), now, announcements),
      );
      for (const command of commands) setOf(command).keep();
      return { results, announcements };
    } catch (error) {
      for (const command of commands) setOf(command).undo();
      return { error };
    }
  }

  function publish(announcements) {
    const jobsToWake = new Set();
    for (const [topic, payload] of announcements) {
      if (topic === 'wake_job') jobsToWake.add(payload);
      else bus.publish(topic, payload);
    }
    for (const job of jobsToWake) bus.publish('wake_job', job);
  }

  async function commit(batch) {
    let outcomes;
    try {
      await db.transaction(async () => {
        const loaded = await loadWorkingSets(
          db,
          batch.flatMap(unit => unit.commands),
        );
        const now = clock.now();
        const decided = batch.map(unit => ({ ...unit, ...decideTogether(unit, loaded, now) }));
        await saveWorkingSets(db, loaded.sets);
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

  function takeBatch() {
    let size = 0;
    const overflow = waiting.findIndex((unit, index) => (size += unit.commands.length) > batchSize && index > 0);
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

  /** Books all of `commands` or none. `alongside(results)` may write more in the same transaction. */
  function runTogether(commands, alongside) {
    if (db.inTransaction()) return Promise.reject(new Error('The books cannot be called inside a transaction'));
    return new Promise((resolve, reject) => {
      waiting.push({ commands, alongside, resolve, reject });
      if (running.size < lanes) openLane();
    });
  }

  return {
    runTogether,
    run: async command => (await runTogether([command]))[0],
    /** Gives a new account its empty balances, in the transaction that makes it. */
    open: ({ id }) => db.models.CashBalance.bulkCreate(CURRENCIES.map(currency => ({ account_id: id, currency }))),
    async idle() {
      while (running.size > 0) await Promise.all(running);
    },
  };
}
