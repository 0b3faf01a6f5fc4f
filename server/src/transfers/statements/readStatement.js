import { dec, toCents } from '#core/money';
import { readTable, RowProblem, unreadableFile } from '../../imports/table/index.js';

export const MAX_STATEMENT_BYTES = 20 * 1024 ** 2;
const LARGEST_CREDIT = '1e12';
const SUMMARY_LINE = /^(grand |sub-?)?totals?\b|^(opening|closing) balance/i;

const LAYOUT = {
  columns: {
    date: ['Date', 'Transaction Date', 'Processed Date', 'Posting Date'],
    amount: ['Amount', 'Transaction Amount'],
    credit: ['Credit Amount', 'Credit', 'Credits'],
    narrative: ['Narrative', 'Transaction Details', 'Description', 'Details'],
    reference: ['Reference', 'Payment Reference'],
    balance: ['Balance', 'Running Balance'],
  },
  required: ['date', ['amount', 'credit'], 'narrative'],
  // CommBank's export has no header row.
  headerless: ['date', 'amount', 'narrative', 'balance'],
  dateOrder: 'day-first',
};

/** Titles, notes and totals that a bank or a person has put around the transactions. */
function isAside({ cells }) {
  const filled = cells.filter(Boolean);
  return SUMMARY_LINE.test(filled[0]) || (filled.length <= 2 && !/^\d/.test(filled[0]));
}

function readLine(row, usualSurplus) {
  if (row.surplus > 0) throw new RowProblem(row.line, 'it has too many columns. Look for a stray comma.');
  if (row.surplus < usualSurplus) throw new RowProblem(row.line, 'it stops early. Download the statement again.');
  const date = row.date('date');
  if (!date) throw row.problem('date', 'is not a date');
  const column = row.heading('credit') ? 'credit' : 'amount';
  const written = row.number(column);
  if (written === null && column === 'amount') throw row.problem(column, 'is not a number');
  const amount = dec(written ?? 0);
  if (!toCents(amount).eq(amount) || amount.gte(LARGEST_CREDIT)) throw row.problem(column, 'is not dollars and cents');
  const narrative = [row.text('narrative'), row.text('reference')].filter(Boolean).join(' ');
  return { date, amount: amount.toFixed(2), narrative, balance: row.number('balance') };
}

/** Every transaction of a bank statement, as `{ date, amount, narrative, balance }`. One bad line refuses the file. */
export async function readStatement(bytes) {
  const rows = (await readTable(bytes, LAYOUT)).rows.filter(row => !isAside(row));
  if (rows.length === 0) throw unreadableFile('The statement has no transactions.');
  const isHeaderless = LAYOUT.headerless.every(column => rows[0].heading(column) === column);
  // A first row of words is a header that lacks a column, and reading it as one says which.
  if (isHeaderless && !/\d/.test(rows[0].cells.join(''))) await readTable(bytes, { ...LAYOUT, headerless: undefined });
  // A file without a header may also be without its last column, the balance.
  const usualSurplus = isHeaderless && rows.every(row => row.surplus === -1) ? -1 : 0;
  return rows.map(row => readLine(row, usualSurplus));
}
