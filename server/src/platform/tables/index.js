import { findTable, missingColumns } from './findTable.js';
import { unreadableFile } from './problems.js';
import { readSheets } from './sheets.js';

export { findTable, readSheets };
export { RowProblem, unreadableFile } from './problems.js';
export { dateReadings } from './dates.js';
export { unusedHeadings } from './findTable.js';
export { checkTableSize, MAX_TABLE_BYTES } from './limits.js';
export { numberReadings } from './numbers.js';
export { csvHeading, csvLines } from './writeCsv.js';

/**
 * Reads the table in a CSV or XLSX file, as `{ titles, rows, has(column) }`. A layout has:
 * - `columns`: for each key, the headings that it may go by, the preferred one first
 * - `required`: the keys that make a row the header (all of them, unless given); an inner list means "any of these"
 * - `headerless`: the keys in order, for a file that has no header row
 * - `firstSheetOnly`: leaves out later sheets that have the same columns
 * - `dateOrder`: 'day-first' or 'month-first', for a file whose own dates do not settle it
 */
export async function readTable(bytes, layout) {
  const sheets = await readSheets(bytes);
  const table = findTable(sheets, layout);
  if (table) return table;
  const missing = missingColumns(sheets, layout).map(any =>
    any.map(column => `"${layout.columns[column][0]}"`).join(' or '),
  );
  throw unreadableFile(`The file has no column named ${missing.join(', and none named ')}.`);
}
