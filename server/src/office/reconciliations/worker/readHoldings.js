import { dec } from '#core/money';
import { readVenueTable, requiredNumber } from './venueTable.js';

const QTY = ['Quantity', 'Qty', 'Units', 'Position', 'Shares', 'Units Held', 'Holding', 'Total Balance', 'Balance'];
const QTY_BY_BASIS = {
  trade: ['Trade Date Quantity', 'Trade Date Qty', 'Trade Date Position', 'Trade Quantity', 'TD Qty'],
  settlement: [
    'Settled Quantity',
    'Settled Qty',
    'Settled Units',
    'Settlement Date Quantity',
    'Settle Date Quantity',
    'Settled Position',
    'SD Qty',
  ],
};

/** Reads a venue's holdings as a Map of symbol to quantity. A symbol's lines, one an account or wallet, are added up. */
export async function readHoldings(bytes, { basis = 'trade', ...naming }) {
  const columns = { qty: [...QTY_BY_BASIS[basis], ...QTY, 'Amount'], side: ['Long/Short', 'Side'] };
  const { rows, symbolOf } = await readVenueTable(bytes, { columns, required: ['symbol', 'qty'] }, naming);
  const held = new Map();
  for (const row of rows) {
    const [symbol, qty] = [symbolOf(row), dec(requiredNumber(row, 'qty'))];
    const signed = /^s(?:hort)?$/i.test(row.text('side')) ? qty.abs().neg() : qty;
    held.set(symbol, signed.plus(held.get(symbol) ?? 0).toFixed());
  }
  return held;
}
