import fs from 'node:fs';
import { replaceFile } from './files.js';

const COMPACT_PAST_BYTES = 32 * 1024 * 1024;

/**
 * Durable tables of JSON values in one append-only file. Each commit is one line, so a kill keeps
 * all of a commit's changes or none. Only one that `isSynced` also outlasts a power cut.
 */
export function openJournal(file, { isSynced = true } = {}) {
  const tables = new Map();
  const rowsOf = name => tables.get(name) ?? tables.set(name, new Map()).get(name);
  const uncommitted = new Map();
  let handle;
  let bytes;
  let compactAt;

  function apply([name, key, value]) {
    if (value === undefined) rowsOf(name).delete(key);
    else rowsOf(name).set(key, value);
  }

  function change(...entry) {
    apply(entry);
    uncommitted.set(`${entry[0]} ${entry[1]}`, entry);
  }

  function compact() {
    if (handle !== undefined) fs.closeSync(handle);
    const text = [...tables]
      .flatMap(([name, rows]) => [...rows].map(row => `${JSON.stringify([[name, ...row]])}\n`))
      .join('');
    replaceFile(file, text);
    handle = fs.openSync(file, 'a');
    bytes = text.length;
    compactAt = Math.max(COMPACT_PAST_BYTES, bytes * 3);
  }

  // Whatever follows the last newline is a commit that never finished.
  const lines = fs.existsSync(file) ? fs.readFileSync(file, 'utf8').split('\n').slice(0, -1) : [];
  for (const line of lines) JSON.parse(line).forEach(apply);
  compact();

  function commit() {
    if (uncommitted.size === 0) return;
    const line = `${JSON.stringify([...uncommitted.values()])}\n`;
    uncommitted.clear();
    fs.appendFileSync(handle, line);
    if (isSynced) fs.fdatasyncSync(handle);
    bytes += line.length;
    if (bytes > compactAt) compact();
  }

  return {
    table: name => ({
      get: key => rowsOf(name).get(key),
      keys: () => [...rowsOf(name).keys()],
      values: () => [...rowsOf(name).values()],
      set: (key, value) => change(name, key, value),
      delete: key => rowsOf(name).has(key) && change(name, key),
    }),
    commit,
    close() {
      commit();
      fs.closeSync(handle);
    },
  };
}
