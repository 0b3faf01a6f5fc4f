import { setImmediate as nextTurn } from 'node:timers/promises';
import { Book } from './book.js';
import { digestOf, idInUse } from './requests.js';
import { SelectedRows } from './selectedRows.js';
import { isReaching, loadWorkingSets, saveWorkingSets } from './sql.js';

/** How many commands of a large unit are loaded, decided and written at a time. */
export const sliceSizeOn = db => (db.embedded ? 16 : 40);

const setOf = ({ sets }, command) => sets.get(command.account.user_id);

/** `moment` is what a transaction's commands share: their `loaded` rows, `now` and the `hooks`. */
function decide({ loaded, now, hooks }, command, announcements) {
  const rows = new SelectedRows(setOf(loaded, command), loaded.selections.get(command));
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

/** Gives a command's result, and leaves no trace of it for the next. */
export function decideAndUndo(moment, command) {
  try {
    return decide(moment, command, []);
  } finally {
    setOf(moment.loaded, command).undo();
  }
}

function decideTogether(moment, commands) {
  const announcements = [];
  try {
    const results = commands.map(command => decide(moment, command, announcements));
    for (const command of commands) setOf(moment.loaded, command).keep();
    return { results, announcements };
  } catch (error) {
    for (const command of commands) setOf(moment.loaded, command).undo();
    return { error };
  }
}

/** Loads, decides and writes each unit's commands, all or none. Gives each unit's `results` and `announcements`, or its `error`. */
export async function decideAndSave({ db, clock, hooks }, units) {
  const loaded = await loadWorkingSets(
    db,
    units.flatMap(unit => unit.commands),
  );
  const moment = { loaded, now: clock.now(), hooks };
  const outcomes = units.map(unit => decideTogether(moment, unit.commands));
  await saveWorkingSets(db, loaded);
  return outcomes;
}

/** The places of the commands in slices, with each owner's in the same one and in their order. */
function slicesOf(commands, size) {
  // Any owner may turn out to be linked to any other, and must then see what their commands have done.
  if (commands.some(isReaching)) return [[...commands.keys()]];
  const slices = [];
  const sliceOfOwner = new Map();
  commands.forEach(({ account: { user_id: owner } }, place) => {
    if (!sliceOfOwner.has(owner)) {
      if (slices.length === 0 || slices.at(-1).length >= size) slices.push([]);
      sliceOfOwner.set(owner, slices.at(-1));
    }
    sliceOfOwner.get(owner).push(place);
  });
  return slices;
}

/**
 * The same for one large unit, so that the database reads and writes other slices while this thread decides one. A refusal
 * comes too late to be undone in memory, so it is thrown, and rolls the transaction back.
 */
export async function decideInSlices({ db, clock, hooks }, [{ commands }]) {
  const results = [];
  const announcements = [];
  const now = clock.now();
  const statements = [];
  function start(statement) {
    // A failure is thrown where it is awaited.
    statements.push(statement.catch(() => {}));
    return statement;
  }
  const slices = slicesOf(commands, sliceSizeOn(db));
  const loadings = slices.map(places =>
    start(
      loadWorkingSets(
        db,
        places.map(place => commands[place]),
      ),
    ),
  );
  const savings = [];
  try {
    for (const [index, places] of slices.entries()) {
      const loaded = await loadings[index];
      for (const place of places) results[place] = decide({ loaded, now, hooks }, commands[place], announcements);
      savings.push(start(saveWorkingSets(db, loaded)));
      // The statement leaves during this turn.
      await nextTurn();
    }
    await Promise.all(savings);
  } finally {
    await Promise.all(statements);
  }
  return [{ results, announcements }];
}
