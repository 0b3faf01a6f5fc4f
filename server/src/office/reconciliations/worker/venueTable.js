import { optionInstrument, parseOptionSymbol } from '#core/instruments/optionSymbol';
import { symbolAfter } from '#core/instruments/renames';
import { CURRENCIES } from '#core/money';
import { dateReadings, readTable, RowProblem } from '#platform/tables';

const SYMBOL = ['Symbol', 'Ticker', 'ASX Code', 'Security Code', 'Stock Code', 'Coin', 'Pair', 'Asset', 'Code'];
const SHARED_COLUMNS = {
  symbol: [...SYMBOL, 'Instrument', 'Security', 'Stock', 'Product'],
  level: ['Level Of Detail', 'Data Discriminator'],
  class: ['Asset Class', 'Asset Category', 'Security Type'],
};

const TOTAL_LINE = /^(?:grand |sub-?|account )?totals?:?$/i;
// These repeat, in more detail or less, what other lines give.
const REPEATED_LEVEL = /lot|^(?:symbol|asset)_summary$|^wash/i;
const CASH_CLASS = /^(?:cash|forex|fx|fiat)\b/i;
const SPELT_OPTIONS = [
  /^(?<root>\S+) (?<expiry>.+) \$?(?<strike>\d+(?:\.\d+)?) (?<right>C|P|CALL|PUT)$/,
  /^-?(?<root>[A-Z.]+)(?<expiry>\d{6})(?<right>[CP])(?<strike>\d{1,5}(?:\.\d+)?)$/,
];

function spellOption(written) {
  const { root, expiry, strike, right } = SPELT_OPTIONS.map(form => form.exec(written)).find(Boolean)?.groups ?? {};
  const date = root && dateReadings(expiry.replace(/^\d{6}$/, '20$&'))['month-first'];
  if (!date) return parseOptionSymbol(written.replaceAll(' ', ''))?.symbol;
  return optionInstrument({ underlying: root, expiry: date, strike, right: right[0] === 'C' ? 'call' : 'put' }).symbol;
}

const spelt = (form, symbol) => written => form.test(written) && written.replace(form, symbol).replace(/\.$/, '');
const spellShare = spelt(/^(?:[A-Z]+:)?([A-Z][A-Z\d$]{0,9})(?:[ ./-](?!US$)([A-Z]{1,3}))?(?:[ .:]US)?$/, '$1.$2');
const SPELLINGS = {
  US: written => spellOption(written) ?? spellShare(written),
  ASX: spelt(/^(?:ASX:)?([A-Z\d]{2,10})(?:[ .:](?:AX|ASX|AXW|AU))?$/, '$1.AX'),
  CRYPTO: spelt(/^([A-Z\d]{1,15})(?:[-/_]USD)?$/, '$1-USD'),
};

/**
 * Reads a venue's statement as its `table` and `rows`, less totals, notes and cash. `symbolOf(row)` is Brolga's symbol
 * today, given the `names` by which this venue may call an instrument and the `renames` since the statement.
 */
export async function readVenueTable(bytes, { columns, required }, { market, names = [], renames = [] }) {
  const symbol = market === 'CRYPTO' ? [...SHARED_COLUMNS.symbol, 'Currency'] : SHARED_COLUMNS.symbol;
  const table = await readTable(bytes, {
    columns: { ...SHARED_COLUMNS, symbol, ...columns },
    required,
  });

  function isAside(row) {
    const filled = row.cells.filter(Boolean);
    if (filled.some(cell => TOTAL_LINE.test(cell)) || (filled.length === 1 && filled[0].includes(' '))) return true;
    // USD is also the ticker of a US fund.
    if (market === 'CRYPTO' && CURRENCIES.includes(row.text('symbol'))) return true;
    return REPEATED_LEVEL.test(row.text('level')) || CASH_CLASS.test(row.text('class'));
  }

  const rows = table.rows.filter(row => !isAside(row));
  const spilt = rows.find(row => row.surplus > 0);
  if (spilt) throw new RowProblem(spilt.line, 'there are more values than headings');

  const symbols = new Map(names.map(([name, its]) => [name.toUpperCase(), its]));
  function symbolOf(row) {
    const written = row.text('symbol')?.toUpperCase() ?? '';
    if (!symbols.has(written)) symbols.set(written, SPELLINGS[market](written));
    if (!symbols.get(written)) throw row.problem('symbol', market === 'CRYPTO' ? 'is not a coin' : 'is not a ticker');
    return symbolAfter(renames, symbols.get(written));
  }
  return { table, rows, symbolOf };
}

export function requiredNumber(row, column) {
  const number = row.number(column);
  if (number === null) throw row.problem(column, 'is not a number');
  return number;
}
