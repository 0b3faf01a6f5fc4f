import { createCalendar } from '#core/calendar/calendar';
import { currencyOfMarket, marketOf } from '#core/instruments/symbols';
import { fieldOfDividend } from '#core/market/dividendHistory';
import { roundTo } from '#core/money';
import { RowProblem } from '#platform/tables';
import { eachRow, numberWithin, perUnit, shortText, subjectOf, symbolIn } from './cells.js';
import { SYMBOL_COLUMNS } from './symbolRows.js';

const PCT_PLACES = 6;
// Since it began to settle in two days, the ASX's ex-date has been the trading day before the record date.
const ASX_T2_FROM = '2016-03-08';
const NOT_PAID = 'Nothing is paid until it is confirmed, in the console or with "brolga confirm-dividend".';
const FROM_RECORD_DATE = 'Where a row has no ex-date, it is the ASX trading day before the record date.';

const calendar = createCalendar();

function datesIn(row, market) {
  const [given, recorded, pay_date] = ['ex_date', 'record_date', 'pay_date'].map(column => row.date(column));
  const ex_date = given ?? (market === 'ASX' && recorded >= ASX_T2_FROM && calendar.tradingDayBefore(market, recorded));
  if (!ex_date) throw new RowProblem(row.line, 'no ex-date');
  if (pay_date && pay_date < ex_date) throw row.problem('pay_date', 'is before the ex-date');
  return { ex_date, pay_date };
}

function frankingIn(row, market, amount) {
  const [franked, franking_credit] = [perUnit(row, 'franked_amount'), perUnit(row, 'franking_credit')];
  // A fund can attribute more franked income than the cash that it pays.
  const pct = numberWithin(row, 'franked_pct', 0, 100) ?? (franked && Math.min(100, (franked / amount) * 100));
  if (market !== 'ASX' && (pct > 0 || franking_credit > 0))
    throw new RowProblem(row.line, 'only Australian dividends are franked. An ASX symbol ends in .AX');
  return { franked_pct: pct === null ? null : roundTo(String(pct), PCT_PLACES).toFixed(), franking_credit };
}

function paymentIn(row, market) {
  const amount = perUnit(row, 'amount');
  if (!(amount > 0)) throw new RowProblem(row.line, 'no amount');
  const currency = currencyOfMarket(market);
  if ((row.text('currency')?.toUpperCase() ?? currency) !== currency)
    throw row.problem('currency', `is not ${currency}, in which this instrument pays`);
  const is_special = row.flag('special') ?? /special/i.test(row.text('type'));
  return { ...datesIn(row, market), is_special, amount, ...frankingIn(row, market, amount) };
}

function read(table, file) {
  const subject = table.has('symbol') ? undefined : subjectOf(table, file);
  const entries = new Map();
  const notes = new Set([NOT_PAID]);
  const skipped = eachRow(table, row => {
    const symbol = subject ?? symbolIn(row, 'symbol', /^x?asx$/i.test(row.text('market')) ? 'ASX' : file.market);
    const value = paymentIn(row, marketOf(symbol));
    const field = fieldOfDividend(value);
    const first = entries.get(`${symbol} ${field}`)?.lines[0];
    if (first) throw new RowProblem(row.line, `${field} is already on line ${first}. Mark a second payment as special`);
    if (row.date('ex_date') === null) notes.add(FROM_RECORD_DATE);
    const fact = { value, source: shortText(row, 'source') ?? file.source ?? null, saved_at: file.saved_at };
    const has_market = row.text('market') !== null;
    entries.set(`${symbol} ${field}`, { symbol, lines: [row.line], facts: { [field]: fact }, has_market });
  });
  return { entries: [...entries.values()], skipped, subject, notes: [...notes] };
}

const alsoInCents = (...names) => names.flatMap(name => [name, `${name} (cents)`, `${name} (c)`]);

export const dividends = {
  name: 'dividends',
  columns: {
    symbol: SYMBOL_COLUMNS.symbol,
    market: SYMBOL_COLUMNS.market,
    ex_date: ['ex_date', 'Ex-dividend date', 'Ex-distribution date', 'Ex-div date', 'Ex/EFF Date'],
    record_date: ['record_date'],
    pay_date: ['pay_date', 'Payment date', 'Payable date', 'Date payable'],
    amount: [
      ...alsoInCents('amount', 'Cash amount', 'Dividend', 'Distribution'),
      ...alsoInCents('Dividend per share', 'Distribution per unit'),
      ...['Cents per unit', 'Cents per share', 'CPU', 'CPS'],
    ],
    currency: ['currency'],
    franked_pct: ['franked_pct', 'Franking'],
    franked_amount: alsoInCents('franked_amount'),
    franking_credit: alsoInCents('franking_credit', 'Franking credits'),
    special: ['special', 'is_special'],
    type: ['type', 'Dividend type'],
    source: ['source'],
  },
  required: ['ex_date', 'amount'],
  read,
};
