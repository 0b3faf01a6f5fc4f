import { RowProblem } from '#platform/tables';
import { eachRow, PROVENANCE_COLUMNS, provenanceReader, symbolIn } from './cells.js';

export const SYMBOL_COLUMNS = {
  symbol: ['symbol', 'ACT Symbol', 'ASX code', 'ASX ticker', 'Ticker', 'Ticker symbol', 'Code'],
  market: ['market', 'Exchange'],
  ...PROVENANCE_COLUMNS,
};

/**
 * Reads a table that has a row for each symbol. `valuesIn(row, { symbol, leaveOut })` gives its fields, null where
 * unknown, and hands `leaveOut` the problem of any one cell that the row can do without.
 */
export function readSymbolRows(table, file, origin, valuesIn) {
  const provenanceOf = provenanceReader(table, file, origin);
  const firstLines = new Map();
  const entries = [];
  const left_out = [];
  const skipped = eachRow(table, row => {
    const symbol = symbolIn(row, 'symbol', /^x?asx$/i.test(row.text('market')) ? 'ASX' : file.market);
    const problems = [];
    const fields = valuesIn(row, { symbol, leaveOut: problem => problems.push(problem) });
    const values = Object.entries(fields).filter(([, value]) => value !== null);
    if (values.length === 0) throw problems[0] ?? new RowProblem(row.line, 'no figures');
    const provenance = provenanceOf(row);
    const key = [symbol, provenance.as_of, ...values.map(([field]) => field)].join();
    if (firstLines.has(key)) throw new RowProblem(row.line, `${symbol} is already on line ${firstLines.get(key)}`);
    firstLines.set(key, row.line);
    const facts = Object.fromEntries(values.map(([field, value]) => [field, { value, ...provenance }]));
    entries.push({ symbol, lines: [row.line], facts, has_market: origin.is_us || row.text('market') !== null });
    left_out.push(...problems.map(({ line, reason }) => ({ line, reason })));
  });
  return { entries, skipped, left_out };
}
