import { MATCHED_COLUMNS, NEEDED_COLUMNS } from '#core/tradeHistory/options';
import { currencyIn } from './cells.js';

const SEARCHED_ROWS = 100;
const MOST_HEADINGS = 60;
const LONGEST_SHOWN = 60;

const inAnyCurrency = (...names) =>
  ['AUD', 'A$', '', 'USD', 'US$'].flatMap(currency => names.map(name => `${name} ${currency}`.trim()));

export const byHeadings = {
  name: null,
  required: [...NEEDED_COLUMNS, ['price', 'total', 'value']],
  columns: {
    date: [
      ...['Trade Date', 'Transaction Date', 'Execution Date', 'Purchase Date', 'Date', 'Date/Time', 'Timestamp'],
      ...['Bought', 'Acquired', 'Acquired on', 'Date Acquired'],
    ],
    time: ['Time', 'Trade Time'],
    symbol: [
      ...['Symbol', 'Ticker', 'ASX Code', 'Code', 'Security Code', 'Stock Code', 'Instrument Code'],
      ...['Security', 'Stock', 'Instrument', 'Asset', 'Coin'],
    ],
    side: ['Side', 'Buy/Sell', 'B/S', 'Action', 'Transaction Type', 'Trade Type', 'Direction', 'Type', 'Transaction'],
    qty: ['Filled Quantity', 'Filled Qty', 'Quantity', 'Qty', 'Units', 'Shares', 'No. of shares', 'Volume'],
    price: inAnyCurrency('Average Price', 'Avg Price', 'Fill Price', 'Unit Price', 'Price per share', 'Price'),
    fee: inAnyCurrency(
      'Brokerage+GST',
      'Brokerage (inc GST)',
      'Brokerage (ex GST)',
      'Brokerage',
      'Brokerage Fee',
      'Commission',
    ),
    gst: inAnyCurrency('GST'),
    other_fee: inAnyCurrency('Fees', 'Fee', 'Other Fees', 'Transaction Fee'),
    total: inAnyCurrency('Total', 'Total Cost', 'Total Value', 'Total Amount', 'Net Amount', 'Cost', 'Cost Base'),
    value: inAnyCurrency('Consideration', 'Trade Value', 'Value', 'Gross Amount', 'Amount'),
    currency: ['Currency', 'Ccy', 'Trade Currency', 'Price Currency'],
    fee_currency: ['Brokerage Currency', 'Commission Currency'],
    other_fee_currency: ['Fee Currency', 'Fee Asset'],
    market: ['Market', 'Exchange', 'Market Code'],
    reference: ['Reference', 'Contract Note', 'Confirmation Number', 'Trade ID', 'Order ID'],
    status: ['Status'],
  },
};

const isWide = ({ cells }) => cells.filter(Boolean).length >= NEEDED_COLUMNS.length;
const hasFigure = ({ cells }) => cells.some(cell => /^\W?\d[\d\W]*$/.test(cell));

/** A sheet's first row of figures, and the header above it if it has one. */
function topOf({ rows }) {
  const top = rows.slice(0, SEARCHED_ROWS);
  const isHeader = row => row && isWide(row) && !hasFigure(row);
  const isData = row => isWide(row) && hasFigure(row);
  const headed = top.findIndex((row, at) => isData(row) && isHeader(top[at - 1]));
  return headed > 0 ? { start: headed, header: top[headed - 1].cells } : { start: top.findIndex(isData), header: [] };
}

const shown = text => (text ?? '').slice(0, LONGEST_SHOWN).toWellFormed();
const longestOf = sheets => sheets.reduce((best, sheet) => (sheet.rows.length > best.rows.length ? sheet : best));

/** The columns that a holder can choose from, each `{ heading, example }`. */
export function columnsOf(sheets) {
  const sheet = longestOf(sheets);
  const { start, header } = topOf(sheet);
  const first = sheet.rows[start]?.cells ?? [];
  const length = Math.min(MOST_HEADINGS, Math.max(header.length, first.length));
  return Array.from({ length }, (_, at) => ({ heading: shown(header[at]), example: shown(first[at]) }));
}

/** Where among `columns` a table's headings put those that a holder can match. */
export function matchedIn({ sections: [{ header }] }, columns) {
  const positions = { fee: header.positions.other_fee, ...header.positions };
  const isOffered = at => at < columns.length && shown(header.cells[at]) === columns[at].heading;
  return Object.fromEntries(MATCHED_COLUMNS.map(name => [name, positions[name]]).filter(([, at]) => isOffered(at)));
}

/** A layout of the columns that a holder matched by position, and the sheets with those columns under its headings. */
export function asMatched(sheets, positions) {
  const sheet = longestOf(sheets);
  const { start, header } = topOf(sheet);
  const rows = sheet.rows.slice(Math.max(start, 0)).filter(row => String(row.cells) !== String(header));
  const length = Math.max(header.length, rows[0]?.cells.length ?? 0, ...Object.values(positions).map(at => at + 1));
  const cells = Array.from({ length }, (_, at) => `Column ${at + 1} ${currencyIn(header[at]) ?? ''}`.trim());
  const columns = Object.fromEntries(Object.entries(positions).map(([column, at]) => [column, [cells[at]]]));
  return { layouts: [{ name: null, columns }], sheets: [{ ...sheet, rows: [{ line: 0, cells }, ...rows] }] };
}
