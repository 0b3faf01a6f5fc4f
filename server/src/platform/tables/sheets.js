import { fileTypeFromBuffer } from 'file-type';
import { readCsv } from './csv.js';
import { checkTableSize } from './limits.js';
import { unreadableFile } from './problems.js';

const NEEDS_TIDYING = /[^ -~]| {2}/;
const tidy = cell =>
  (NEEDS_TIDYING.test(cell)
    ? cell
        .toWellFormed()
        .normalize('NFC')
        .replace(/[\s\p{Cc}\u200b]+/gu, ' ')
    : cell
  ).trim();

async function readByType(bytes) {
  // file-type takes a UTF-16 byte-order mark for MPEG audio, and text that starts with "BM" for a picture.
  const { ext } = (await fileTypeFromBuffer(bytes.subarray(0, 8))) ?? {};
  if (ext === 'zip') return (await import('./xlsx.js')).readXlsx(bytes);
  if (ext === 'cfb') throw unreadableFile('This is an old or password-protected Excel file. Save it as XLSX or CSV.');
  if (['pdf', 'gz', 'jpg'].includes(ext)) throw unreadableFile(`This is a ${ext.toUpperCase()} file. Use CSV or XLSX.`);
  return readCsv(bytes);
}

/** Reads CSV or XLSX as `[{ name, rows: [{ line, cells }] }]`. Every cell is trimmed text, and empty rows are left out. */
export async function readSheets(content) {
  checkTableSize(content.byteLength);
  const sheets = await readByType(Buffer.isBuffer(content) ? content : Buffer.from(content));
  for (const sheet of sheets) {
    sheet.name = tidy(sheet.name ?? '');
    for (const row of sheet.rows) row.cells = row.cells.map(tidy);
    sheet.rows = sheet.rows.filter(row => row.cells.some(Boolean));
  }
  const filled = sheets.filter(sheet => sheet.rows.length > 0);
  if (filled.length === 0) throw unreadableFile('The file is empty.');
  return filled;
}
