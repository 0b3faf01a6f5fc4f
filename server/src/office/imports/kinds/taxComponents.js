import { COMPONENTS, eachComponent } from '#core/tax/components';
import { RowProblem, unreadableFile } from '#platform/tables';
import { eachRow, perUnit, shortText, subjectOf, symbolIn } from './cells.js';
import { SYMBOL_COLUMNS } from './symbolRows.js';

function componentsIn(row) {
  const given = eachComponent(name => perUnit(row, name, { isSigned: name === 'cost_base_change' }));
  if (Object.values(given).every(value => value === null)) throw new RowProblem(row.line, 'no components');
  const unknown = COMPONENTS.find(name => given[name] === null && row.text(name) !== null);
  if (unknown) throw row.problem(unknown, 'is not a number');
  return eachComponent(name => given[name] ?? '0');
}

function read(table, file) {
  // A column that is misspelt must not pass for one of zeros.
  const missing = COMPONENTS.filter(name => !table.has(name));
  if (missing.length > 0) throw unreadableFile(`Tax components also need these columns: ${missing.join(', ')}.`);

  const subject = table.has('symbol') ? undefined : subjectOf(table, { ...file, market: 'ASX' });
  const entries = new Map();
  const rowsRead = [];
  const skipped = eachRow(table, row => {
    const [symbol, exDate] = [subject ?? symbolIn(row, 'symbol', 'ASX'), row.date('ex_date')];
    if (!exDate) throw new RowProblem(row.line, 'no ex-date');
    const first = entries.get(`${symbol} ${exDate}`)?.lines[0];
    if (first) throw new RowProblem(row.line, `${exDate} is already on line ${first}`);
    const source = shortText(row, 'source') ?? file.source ?? null;
    const facts = { [exDate]: { value: componentsIn(row), source, saved_at: file.saved_at } };
    entries.set(`${symbol} ${exDate}`, { symbol, lines: [row.line], facts });
    rowsRead.push(row);
  });
  const withGaps = COMPONENTS.filter(name => rowsRead.some(row => row.text(name) === null));
  const notes = withGaps.length > 0 ? [`Empty cells were read as zero in ${withGaps.join(', ')}.`] : [];
  return { entries: [...entries.values()], skipped, subject, notes };
}

export const taxComponents = {
  name: 'tax components',
  columns: {
    symbol: SYMBOL_COLUMNS.symbol,
    ex_date: ['ex_date', 'Ex-distribution date'],
    source: ['source'],
    ...eachComponent(name => [name, `${name} (cents)`]),
  },
  required: ['ex_date', ['australian_income', 'discounted_gain', 'cost_base_change']],
  read,
};
