import { RowProblem } from '../table/index.js';
import { eachRow, PROVENANCE_COLUMNS, provenanceReader, symbolIn } from './cells.js';

export const SYMBOL_COLUMNS = {
  symbol: ['symbol', 'ACT Symbol', 'ASX code', 'ASX ticker', 'Ticker', 'Ticker symbol', 'Code'],
  market: ['market', 'Exchange'],
  ...PROVENANCE_COLUMNS,
};

/** Reads a table that has a row for each symbol. `valuesIn(row, symbol)` gives its fields, null where unknown. */
export async function readSymbolRows(table, file, origin, valuesIn) {
  const provenanceOf = provenanceReader(table, file, origin);
  const firstLines = new Map();
  const entries = [];
  const skipped = await eachRow(table, row => {
    const symbol = symbolIn(row, 'symbol', /^x?asx$/i.test(row.text('market')) ? 'ASX' : file.market);
    const values = Object.entries(valuesIn(row, symbol)).filter(([, value]) => value !== null);
    if (values.length === 0) throw new RowProblem(row.line, 'no figures');
    const provenance = provenanceOf(row);
    const key = [symbol, provenance.as_of, ...values.map(([field]) => field)].join();
    if (firstLines.has(key)) throw new RowProblem(row.line, `${symbol} is already on line ${firstLines.get(key)}`);
    firstLines.set(key, row.line);
    const facts = Object.fromEntries(values.map(([field, value]) => [field, { value, ...provenance }]));
    entries.push({ symbol, lines: [row.line], facts });
  });
  return { entries, skipped };
}
