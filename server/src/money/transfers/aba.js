import Aba from 'aba-generator';
import anyAscii from 'any-ascii';
import { dec, sumOf } from '#core/money';
import { MAX_PAYMENT } from '#core/transfers/requests';
import { operatorAccounts } from './settings.js';

/** The most that every bank takes in one ABA file. */
export const MOST_IN_A_FILE = 500;

export function withinFileTotal(entries) {
  let total = dec(0);
  return entries.filter(entry => (total = total.plus(entry.amount)).lte(MAX_PAYMENT));
}

/** ABA lines are counted in bytes and take few characters, so letters are spelt in ASCII and odd signs become spaces. */
const abaText = text =>
  anyAscii(text)
    .replace(/[^\w^[\]',?;:=#/.*()&%!$@+-]+/g, ' ')
    .trim();

/** A file that pays its `entries`, or `draws` from them. `reference` is for the record that balances it. */
export function abaFile(settings, { draws, userId, description, reference, date, entries }) {
  const [own] = operatorAccounts(settings);
  const operator = abaText(own.holder_name);
  const [year, month, day] = date.split('-');
  const header = {
    bank: settings.BROLGA_BANK_ABBREVIATION,
    user: operator,
    userNumber: userId,
    description,
    date: day + month + year.slice(2),
  };
  const record = (transactionCode, entry) => ({
    bsb: entry.bank_code,
    account: entry.number,
    transactionCode,
    // The library wants a number. Ten digits are well within what one holds to the cent.
    amount: Number(entry.amount),
    accountTitle: abaText(entry.holder_name),
    reference: entry.reference,
    traceBsb: own.bank_code,
    traceAccount: own.number,
    remitter: operator,
  });
  const total = sumOf(entries, 'amount').toFixed(2);
  const isBalanced = settings.BROLGA_ABA_BALANCING_RECORD;
  const records = entries.map(entry => record(draws ? Aba.DEBIT : Aba.CREDIT, entry));
  if (isBalanced) records.push(record(draws ? Aba.CREDIT : Aba.DEBIT, { ...own, reference, amount: total }));
  const [balancing, netTotal] = isBalanced ? [total, '0'] : ['0', total];
  const [creditTotal, debitTotal] = draws ? [balancing, total] : [total, balancing];
  return new Aba({ header, footer: { creditTotal, debitTotal, netTotal } }).generate(records);
}
