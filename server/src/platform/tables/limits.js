import { formatQty } from '#core/format';
import { MAX_TABLE_MB, MAX_TABLE_ROWS } from '#core/imports/options';
import { unreadableFile } from './problems.js';

export const MAX_TABLE_BYTES = MAX_TABLE_MB * 1024 ** 2;
export const MAX_CELLS = 5_000_000;

export const tooMany = (limit, things) =>
  unreadableFile(`The file has more than ${formatQty(limit)} ${things}. Split it into parts.`);

export function checkTableSize(size) {
  if (size > MAX_TABLE_BYTES) throw unreadableFile(`The file is larger than ${MAX_TABLE_MB} MB. Split it into parts.`);
}

/** Gives a filter that drops a file's empty rows, and refuses the file as soon as the others are too many. */
export function createRowCounter() {
  let rowCount = 0;
  let cellCount = 0;
  return ({ cells }) => {
    if (!cells.some(Boolean)) return false;
    rowCount += 1;
    cellCount += cells.length;
    if (rowCount > MAX_TABLE_ROWS) throw tooMany(MAX_TABLE_ROWS, 'rows');
    if (cellCount > MAX_CELLS) throw tooMany(MAX_CELLS, 'cells');
    return true;
  };
}
