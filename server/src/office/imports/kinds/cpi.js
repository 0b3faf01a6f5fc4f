import { quarterEndOf } from '#core/tax/indexation';
import { RowProblem, unreadableFile } from '#platform/tables';
import { eachRow, numberWithin } from './cells.js';

// Entries are filed by symbol, and no instrument can have this one.
const SERIES = 'All groups CPI';
const MOST = 100_000;

function read(table, file) {
  const source = file.source ?? (table.has('series') ? 'Reserve Bank of Australia' : null);
  const entries = new Map();
  // The Reserve Bank lists the coming quarters, empty.
  const rows = table.rows.filter(row => !table.has('series') || row.text('cpi') !== null);
  const skipped = eachRow({ sections: [{ rows }] }, row => {
    const [date, value] = [row.date('quarter_end'), numberWithin(row, 'cpi', 1, MOST)];
    if (!date || value === null) throw new RowProblem(row.line, date ? 'no CPI' : 'no date');
    const quarterEnd = quarterEndOf(date);
    if (quarterEnd.slice(0, 7) !== date.slice(0, 7))
      throw unreadableFile(`Line ${row.line}: ${date} does not end a quarter. Use the quarterly CPI, not the monthly.`);
    const first = entries.get(quarterEnd)?.lines[0];
    if (first) throw new RowProblem(row.line, `this quarter is already on line ${first}`);
    const facts = { [quarterEnd]: { value, source, saved_at: file.saved_at } };
    entries.set(quarterEnd, { symbol: SERIES, lines: [row.line], facts });
  });
  return { entries: [...entries.values()], skipped };
}

export const cpi = {
  name: 'CPI',
  columns: { quarter_end: ['quarter_end', 'Series ID', 'Quarter', 'Date'], cpi: ['cpi', 'GCPIAG'], series: ['GCPIAG'] },
  required: ['quarter_end', 'cpi'],
  read,
};
