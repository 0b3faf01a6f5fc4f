import { Readable } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseNow } from 'csv-parse/sync';
import { inBatches } from '../inBatches.js';
import { unreadableFile } from './problems.js';

const SEPARATORS = ['\t', ';', ',', '|'];
const CHUNK_BYTES = 64 * 1024;
const SAMPLE_ROWS = 60;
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
    const widths = parseNow(bytes.subarray(0, CHUNK_BYTES), options).map(cells => cells.length);
    const rowsOf = width => widths.filter(other => other === width).length;
    const [width = 0] = widths.filter(each => each > 1).sort((a, b) => rowsOf(b) - rowsOf(a) || b - a);
    return { separator, width, rows: rowsOf(width) };
  });
  return trials.sort((a, b) => b.rows - a.rows || b.width - a.width)[0].separator;
}

export async function readCsv(bytes) {
  const separator = chooseSeparator(bytes);
  const rows = [];
  let line = 1;
  const on_record = cells => {
    rows.push({ line, cells });
    line += 1 + (cells.join(' ').match(LINE_END)?.length ?? 0);
  };
  try {
    await Readable.from(inBatches(bytes, CHUNK_BYTES))
      .pipe(parse({ ...optionsFor(separator), on_record }))
      .toArray();
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadableFile(`Line ${line}: a quotation mark is not closed. The file is damaged or was cut short.`);
  }
  return [{ separator, rows }];
}
