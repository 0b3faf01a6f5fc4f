import assert from 'node:assert/strict';
import { parse } from 'csv-parse/sync';
import { addDays, sydneyDate } from '#core/calendar/dates';
import { dec, sumOf } from '#core/money';

const OPENING_BALANCE = '1000000';

const unsigned = ({ amount }, isWanted = true) => (isWanted ? amount.abs().toFixed(2) : '');
const LAYOUTS = [
  ['Date,Description,Amount,Balance', line => [line.amount.toFixed(2), line.balance]],
  ['Date,Description,Amount', line => [line.amount.toFixed(2)]],
  ['Date,Details,Amount,DR/CR,Balance', line => [unsigned(line), line.amount.lt(0) ? 'DR' : 'CR', line.balance]],
  [
    'Date,Narrative,Debit,Credit,Balance',
    line => [unsigned(line, line.amount.lt(0)), unsigned(line, line.amount.gt(0)), line.balance],
  ],
];

const READ_PAYMENTS = {
  AUD: file =>
    file
      .split('\r\n')
      .filter(record => record[0] === '1')
      .map(record => ({
        number: record.slice(8, 17).trim(),
        amount: dec(record.slice(20, 30)).div(100),
        reference: record.slice(62, 80).trim(),
      })),
  USD: file =>
    parse(file, { columns: true, bom: true }).map(row => ({
      number: row.Account,
      amount: dec(row.Amount),
      reference: row.Reference,
    })),
};

/** The operator's bank account in one currency. It knows only what was paid in, and the files that it was given. */
export function bankAccount(currency, random, clock) {
  const lines = [];
  let shown = 0;

  function post(investor, amount, narrative) {
    const balance = dec(lines.at(-1)?.balance ?? OPENING_BALANCE)
      .plus(amount)
      .toFixed(2);
    lines.push({ investor, date: sydneyDate(clock.now()), amount: dec(amount), narrative, balance });
  }
  const linesOf = investor => lines.filter(line => line.investor === investor);

  return {
    linesOf,
    heldFor: investor => sumOf(linesOf(investor), 'amount'),
    receive: (investor, amount) => post(investor, amount, `Direct credit ${investor.reference}`),

    recall(investor) {
      const deposit = linesOf(investor).findLast(
        line => line.narrative.startsWith('Direct credit') && !line.isRecalled,
      );
      if (!deposit) return;
      deposit.isRecalled = true;
      investor.mayOwe = true;
      post(investor, deposit.amount.neg(), `Reversal ${investor.reference}`);
    },

    /** Whole days that take in all that is new and some that is not, in any layout and order. */
    statement() {
      if (shown === lines.length) return null;
      const from = addDays(lines[shown].date, -random.between(0, 2));
      const [heading, figuresOf] = random.pick(LAYOUTS);
      const rows = lines.filter(line => line.date >= from).map(line => [line.date, line.narrative, ...figuresOf(line)]);
      shown = lines.length;
      return Buffer.from([heading, ...(random.chance(0.5) ? rows : rows.reverse())].join('\n'));
    },

    /** Pays a file, each of whose payments must be one that its customer is still waiting for. */
    pay: (file, investors) =>
      READ_PAYMENTS[currency](file).map(({ number, amount, reference }) => {
        const investor = investors.find(each => each.bankNumber === number);
        const awaited = investor.withdrawals.find(
          each => !each.reference && each.currency === currency && amount.eq(each.amount),
        );
        assert(awaited, `${reference} pays ${currency} ${amount} that was never asked for, or was paid before`);
        post(investor, amount.neg(), 'Payment');
        return Object.assign(awaited, { reference, bounce: () => post(investor, amount, 'Returned payment') });
      }),
  };
}
