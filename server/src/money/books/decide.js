import { setImmediate as nextTurn } from 'node:timers/promises';
import { Book } from './book.js';
import { digestOf, idInUse } from './requests.js';
import { SelectedRows } from './selectedRows.js';
import { saveWorkingSets } from './sql.js';

/** How many commands are decided before their rows are sent to be written, while the next are decided. */
export const SLICE = 100;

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

/** Decides and writes each unit's commands, all or none. Gives each unit's `results` and `announcements`, or its `error`. */
export async function decideAndSave(db, moment, units) {
  const outcomes = units.map(unit => decideTogether(moment, unit.commands));
  await saveWorkingSets(db, new Set(moment.loaded.sets.values()));
  return outcomes;
}

/** The places of the commands in slices, with all that share a working set in the same one and in their order. */
function slicesOf(loaded, commands) {
  const slices = [];
  const sliceOfSet = new Map();
  commands.forEach((command, place) => {
    const set = setOf(loaded, command);
    if (!sliceOfSet.has(set)) {
      if (slices.length === 0 || slices.at(-1).places.length >= SLICE) slices.push({ places: [], sets: [] });
      sliceOfSet.set(set, slices.at(-1)).get(set).sets.push(set);
    }
    sliceOfSet.get(set).places.push(place);
  });
  return slices;
}

/**
 * The same for one large unit, so that PostgreSQL writes a slice while this thread decides the next. A refusal comes too
 * late to be undone in memory, so it is thrown, and rolls the transaction back.
 */
export async function decideWhileSaving(db, moment, [{ commands }]) {
  const results = [];
  const announcements = [];
  let saving = Promise.resolve();
  try {
    for (const { places, sets } of slicesOf(moment.loaded, commands)) {
      for (const place of places) results[place] = decide(moment, commands[place], announcements);
      await saving;
      saving = saveWorkingSets(db, sets);
      // The statement leaves during this turn. Its failure is thrown where it is awaited.
      saving.catch(() => {});
      await nextTurn();
    }
  } finally {
    await saving;
  }
  return [{ results, announcements }];
}
