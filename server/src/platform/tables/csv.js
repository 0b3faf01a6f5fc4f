import { CsvError, parse } from 'csv-parse/sync';
import { MAX_TABLE_ROWS } from '#core/imports/options';
import { createRowCounter, tooMany } from './limits.js';
import { unreadableFile } from './problems.js';

const SEPARATORS = ['\t', ';', ',', '|'];
const SAMPLE_BYTES = 64 * 1024;
const SAMPLE_ROWS = 60;
// A spreadsheet may save every row of its grid, however many are empty.
const MOST_LINES = [
  [/\w.*/g, MAX_TABLE_ROWS],
  [/\n/g, 2 ** 20],
  [/\r/g, 2 ** 20],
];
const LINE_END = /\r\n|\r|\n/g;

const optionsFor = delimiter => ({
  delimiter,
  bom: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: delimiter !== '\t',
});

/** The separator that cuts the most rows to one width, since values may hold any of the others. */
function chooseSeparator(bytes) {
  const trials = SEPARATORS.map(separator => {
    const options = { ...optionsFor(separator), to: SAMPLE_ROWS, skip_records_with_error: true };
    const widths = parse(bytes.subarray(0, SAMPLE_BYTES), options).map(cells => cells.length);
    const rowsOf = width => widths.filter(other => other === width).length;
    const [width = 0] = widths.filter(each => each > 1).sort((a, b) => rowsOf(b) - rowsOf(a) || b - a);
    return { separator, width, rows: rowsOf(width) };
  });
  return trials.sort((a, b) => b.rows - a.rows || b.width - a.width)[0].separator;
}

/** Counting lines is many times quicker than parsing up to the limit. */
function checkLineCount(bytes) {
  const text = bytes.toString('latin1');
  for (const [line, most] of MOST_LINES) {
    const matches = text.matchAll(line);
    for (let count = 1; !matches.next().done; count += 1) if (count > most) throw tooMany(MAX_TABLE_ROWS, 'rows');
  }
}

export function readCsv(bytes) {
  checkLineCount(bytes);
  const counts = createRowCounter();
  const separator = chooseSeparator(bytes);
  const rows = [];
  let line = 1;
  const on_record = cells => {
    if (counts({ cells })) rows.push({ line, cells });
    line += 1 + (cells.join(' ').match(LINE_END)?.length ?? 0);
  };
  try {
    parse(bytes, { ...optionsFor(separator), on_record });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadableFile(`Line ${line}: a quotation mark is not closed. The file is damaged or was cut short.`);
  }
  return [{ separator, rows }];
}
