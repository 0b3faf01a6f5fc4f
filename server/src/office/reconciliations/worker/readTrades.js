import { dec } from '#core/money';
import { dateReadings, unreadableFile } from '#platform/tables';
import { readVenueTable, requiredNumber } from './venueTable.js';

const LAYOUT = {
  columns: {
    order: [
      'Client Order ID',
      'ClOrdID',
      'Order Reference',
      'Order Ref',
      'Order ID',
      'Order Number',
      'Order No',
      'Order',
    ],
    side: ['Side', 'Buy/Sell', 'B/S', 'Action', 'Direction', 'Transaction Type', 'Type'],
    qty: [
      'Filled Quantity',
      'Filled Qty',
      'Fill Qty',
      'LastQty',
      'Quantity',
      'Qty',
      'Units',
      'Shares',
      'Volume',
      'Size',
    ],
    price: [
      'Trade Price',
      'T. Price',
      'Fill Price',
      'Execution Price',
      'LastPx',
      'Filled Avg Price',
      'Average Price',
      'Avg Price',
      'Price',
      'Unit Price',
      'Price USD',
      'Price AUD',
    ],
    exec: ['Exec ID', 'Execution ID', 'IB Exec ID', 'Trade ID', 'Fill ID'],
    status: ['Status', 'Trade Status'],
    trade: ['Trade Date', 'Date', 'Date/Time', 'Transaction Time', 'Executed At', 'Filled At', 'Timestamp'],
    settlement: ['Settlement Date', 'Settle Date', 'Settle Date Target', 'Value Date'],
    time: ['Transaction Time', 'Executed At', 'Filled At', 'Timestamp', 'Date/Time', 'Time'],
  },
  required: ['order', 'symbol', 'qty', 'price'],
};

const SIDES = { buy: /^(?:b|buy|bought|bot|purchase|1)(?![a-z\d])/i, sell: /^(?:s|sell|sold|sld|sale|2)(?![a-z\d])/i };
const CANCELS = /\(ca\.\)|cancel|cxl|bust|revers/i;
const BUSTED = /bust|revers|void/i;
const ZONED_TIME = /^\d{4}-\d\d-\d\d[T ][\d:.]+ ?(?:Z|UTC|[-+]\d\d:?\d\d)$/;

function instantIn(row, column) {
  const text = row.text(column);
  return ZONED_TIME.test(text) && Date.parse(text) ? new Date(text) : undefined;
}

/** Gives a test of whether a row is the day's. Unless other dates show the file's order, 02/03 is the day if it can be. */
function dayFilter(rows, { basis, date, from, until }) {
  const cells = new Set(rows.map(row => row.text(basis)).filter(cell => /^\d\d?[-/]\d/.test(cell)));
  const readings = new Map([...cells].map(cell => [cell, Object.values(dateReadings(cell))]));
  const isOrderUnknown = [...readings.values()].every(both => both.every(Boolean));
  return row => {
    const instant = basis === 'trade' && instantIn(row, basis);
    if (instant) return instant >= from && instant < until;
    const either = isOrderUnknown && readings.get(row.text(basis));
    return either ? either.includes(date) : (row.date(basis) ?? date) === date;
  };
}

function readSide(row, qty) {
  if (!row.heading('side')) return qty.lt(0) ? 'sell' : 'buy';
  const side = Object.keys(SIDES).find(each => SIDES[each].test(row.text('side')));
  if (!side) throw row.problem('side', 'is neither buy nor sell');
  return side;
}

/**
 * Reads one day of a venue's trades, as a Map of each order's id, in lower case, to its lines. A cancellation takes the
 * trade that it repeats away. `otherDays` counts the lines that are dated otherwise.
 */
export async function readTrades(bytes, day) {
  const { table, rows, symbolOf } = await readVenueTable(bytes, LAYOUT, day);
  if (!table.has('side') && rows.length > 0 && !rows.some(row => row.number('qty')?.startsWith('-'))) {
    throw unreadableFile('The file has no column named "Side", and no quantity below zero to show a sale.');
  }
  const hasExecutions = rows.some(row => /^(?:execution|trade)$/i.test(row.text('level')));
  const isOfDay = dayFilter(rows, day);
  const orders = new Map();
  const cancellations = [];
  let otherDays = 0;
  for (const row of rows) {
    const qty = dec(requiredNumber(row, 'qty'));
    if (qty.eq(0) || (hasExecutions && /^order$/i.test(row.text('level')))) continue;
    if (!isOfDay(row)) {
      otherDays += 1;
      continue;
    }
    const written = row.text('order')?.slice(0, 100).toWellFormed() ?? 'without an id';
    const id = row.text('order') ? written.toLowerCase() : `line ${row.line}`;
    const line = {
      line: row.line,
      written,
      symbol: symbolOf(row),
      side: readSide(row, qty),
      qty: qty.abs().toFixed(),
      price: requiredNumber(row, 'price'),
      exec_id: row.text('exec')?.slice(0, 100).toWellFormed(),
      at: instantIn(row, 'time')?.toISOString(),
    };
    if (!orders.has(id)) orders.set(id, []);
    // In a list of orders, "cancelled" is said of the part that did not trade.
    const isBusted = (line.exec_id ? CANCELS : BUSTED).test(row.text('status'));
    if (isBusted || CANCELS.test(row.text('side')) || (line.side === 'buy' && qty.lt(0))) {
      cancellations.push({ ...line, id, isBusted });
    } else orders.get(id).push(line);
  }
  for (const gone of cancellations) {
    const fields = gone.isBusted ? ['exec_id'] : ['side', 'qty', 'price'];
    const at = orders.get(gone.id).findIndex(line => fields.every(field => gone[field] && line[field] === gone[field]));
    if (at >= 0) orders.get(gone.id).splice(at, 1);
  }
  return { orders, otherDays };
}
