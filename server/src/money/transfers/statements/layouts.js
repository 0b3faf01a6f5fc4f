import { CURRENCIES } from '#core/money';
import { findTable, readSheets, readTable } from '#platform/tables';

const inAnyCurrency = names =>
  names.flatMap(name => [name, ...CURRENCIES.flatMap(code => [`${name} ${code}`, `${code} ${name}`])]);

const HEADED = {
  columns: {
    date: [
      'Date',
      'Transaction Date',
      'Processed Date',
      'Posting Date',
      'Posted Date',
      'Effective Date',
      'Value Date',
      'Time',
    ],
    time: ['Time'],
    amount: [...inAnyCurrency(['Amount', 'Transaction Amount']), 'Total AUD'],
    credit: inAnyCurrency(['Credit Amount', 'Credit', 'Credits', 'Deposit', 'Deposits', 'Money In']),
    debit: inAnyCurrency(['Debit Amount', 'Debit', 'Debits', 'Withdrawal', 'Withdrawals', 'Money Out']),
    flag: ['Debit/Credit', 'Credit/Debit', 'DR/CR', 'CR/DR', 'D/C', 'C/D', 'Direction', 'Sign'],
    type: ['Transaction Type', 'Type'],
    payer: ['Payee', 'Payer'],
    narrative: ['Narrative', 'Transaction Details', 'Description', 'Details', 'Narration', 'Transaction Description'],
    reference: ['Reference', 'Payment Reference'],
    balance: inAnyCurrency(['Balance', 'Running Balance']),
    currency: ['Account Currency', 'Currency', 'Currency Code', 'CCY'],
    status: ['Status', 'Transaction Status'],
    settled: ['Settled Date'],
    id: ['Transaction ID'],
  },
  required: ['date', ['amount', 'credit'], 'narrative'],
  dateOrder: 'day-first',
};

// These two banks' exports have no header row.
const COMMBANK = ['date', 'amount', 'narrative', 'balance'];
const BENDIGO = ['account', 'date', 'code', 'amount', 'type', 'narrative', 'reference'];
const isBendigo = ({ cells }) => cells.length > COMMBANK.length && /^[A-Z]{3}\d\d$/i.test(cells[2]);
const isHeader = ({ cells }) => cells.filter(Boolean).length > 2 && !/\d/.test(cells.join(''));

/** A statement's table, and whether it `isHeaderless`. */
export async function findStatementTable(bytes) {
  const sheets = await readSheets(bytes);
  const headed = findTable(sheets, HEADED);
  if (headed) return headed;
  const [{ rows }] = sheets;
  // A row of words is a header that lacks a column, and reading it as one says which.
  if (rows.some(isHeader)) return readTable(bytes, HEADED);
  const headerless = rows.some(isBendigo) ? BENDIGO : COMMBANK;
  return { ...findTable(sheets, { ...HEADED, headerless }), isHeaderless: true };
}
