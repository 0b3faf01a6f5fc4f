import { DateTime } from 'luxon';
import { sydneyDate } from '#core/calendar/dates';
import { dec } from '#core/money';
import { RowProblem } from '#platform/tables';
import { findStatementTable } from './layouts.js';
import { amountSigns, flagSigns } from './signs.js';

const SUMMARY_LINE = /^(grand |sub-?)?totals?\b|^(opening|closing) balance/i;
const BALANCE_LINE = /^(?:(?:opening|closing) balance|balance (?:brought|carried) forward)$/i;
const UNSETTLED = /pending|authori[sz]|held|scheduled|processing|declined|failed|rejected|cancel/i;
const MONEY_COLUMNS = ['amount', 'credit', 'debit'];
const WORD_COLUMNS = ['payer', 'narrative', 'reference'];
const CURRENCY_MARKS = { AUD: /(?<![a-z])(?:AUD(?![a-z])|AU?\$)/i, USD: /(?<![a-z])US(?:D(?![a-z])|\$)/i };
const ZONED_TIME = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+) ?(Z|[-+][\d:]+)$/;
const CURRENCY_TITLE = /\b[Cc]urrency\W+([A-Z]{3})\b/;

const placeOf = row => `Line ${row.line}`;
const currenciesIn = text => Object.keys(CURRENCY_MARKS).filter(code => CURRENCY_MARKS[code].test(text ?? ''));

/** Titles, notes and totals that a bank or a person has put around the transactions. */
function isAside(row) {
  const filled = row.cells.filter(Boolean);
  if (SUMMARY_LINE.test(filled[0]) || (filled.length <= 2 && !/^\d/.test(filled[0]))) return true;
  return BALANCE_LINE.test(row.text('narrative')) && MONEY_COLUMNS.every(column => !row.text(column));
}

/** Each figure that a row gives for its amount, with what it says of the direction. */
function readFigures(row, isSigned) {
  return MONEY_COLUMNS.flatMap(column => {
    const amount = dec(row.number(column) ?? 0);
    if (amount.eq(0)) return [];
    const source = `the ${row.heading(column)} column`;
    const signs =
      column === 'debit'
        ? [{ direction: 'out', source }]
        : amountSigns(amount, row.text(column), source, isSigned || column === 'credit');
    return { size: amount.abs(), signs };
  });
}

/** A flag counts under any heading, but not among the words that a payer types. */
function readFlags(row) {
  const cells = [...row.cells];
  for (const words of WORD_COLUMNS.map(column => row.text(column)).filter(Boolean))
    cells.splice(cells.indexOf(words), 1);
  const flag = row.text('flag');
  if (flag && flagSigns([flag]).length === 0) throw row.problem('flag', 'is neither debit nor credit');
  // A lone minus otherwise reads as an empty cell.
  const isMinus = row.heading('flag') && !flag && cells.includes('-');
  return [...flagSigns(cells), ...(isMinus ? [{ direction: 'out', source: '"-"' }] : [])];
}

/** Where the amount's heading names a currency, a currency column is only what the payer paid in. */
function readCurrencies(row, titled) {
  const columns = [...MONEY_COLUMNS, 'balance'];
  const headed = MONEY_COLUMNS.flatMap(column => currenciesIn(row.heading(column)));
  const named = headed.length === 0 && row.text('currency');
  return [
    ...(named ? [currenciesIn(named)[0] ?? named.toUpperCase().slice(0, 20)] : []),
    ...columns.flatMap(column => currenciesIn(`${row.heading(column)} ${row.text(column)}`)),
    ...titled,
  ];
}

/** A time with its zone reads the same wherever the statement was downloaded. */
function readMoment(row) {
  const date = row.date('date');
  if (!date) throw row.problem('date', 'is not a date');
  const time = row.text('time') ?? '';
  const instant = DateTime.fromISO(ZONED_TIME.test(time) ? time.replace(ZONED_TIME, '$1T$2$3') : '');
  if (instant.isValid) return { date: sydneyDate(instant.toJSDate()), time: instant.toUTC().toISO() };
  return { date, time: time.match(/(?!00:00:00)\d\d:\d\d:\d\d/)?.[0] ?? null };
}

function readEntry(row, { isSigned, titled }) {
  const { date, time } = readMoment(row);
  if (!row.heading('credit') && row.number('amount') === null) throw row.problem('amount', 'is not a number');
  const figures = readFigures(row, isSigned);
  const size = figures[0]?.size ?? dec(0);
  if (figures.some(figure => !figure.size.eq(size))) throw new RowProblem(row.line, 'it has two different amounts');
  return {
    place: placeOf(row),
    date,
    size,
    signs: [...figures.flatMap(figure => figure.signs), ...readFlags(row)],
    narrative: WORD_COLUMNS.map(column => row.text(column))
      .filter(Boolean)
      .join(' '),
    type: row.text('type') ?? '',
    balance: row.number('balance'),
    stamp: row.text('id') ?? time,
    currencies: readCurrencies(row, titled),
    isUnsettled: UNSETTLED.test(row.text('status')) || Boolean(row.heading('settled') && !row.text('settled')),
  };
}

/** The entries of a statement in CSV or XLSX, and the `asides` among them. */
export async function readRows(bytes) {
  const table = await findStatementTable(bytes);
  const asides = table.rows.filter(isAside);
  const rows = table.rows.filter(row => !isAside(row));
  // A file without a header may also be without its last column.
  const usualSurplus = table.isHeaderless && rows.every(row => row.surplus === -1) ? -1 : 0;
  for (const { line, surplus } of rows) {
    if (surplus > 0) throw new RowProblem(line, 'it has too many columns. Look for a stray comma.');
    if (surplus < usualSurplus) throw new RowProblem(line, 'it stops early. Download the statement again.');
  }
  const titles = [...table.titles, ...asides.map(row => row.cells.join(' '))];
  const file = {
    isSigned: rows.some(row => dec(row.number('amount') ?? 0).lt(0)),
    titled: [...new Set(titles.flatMap(title => title.match(CURRENCY_TITLE)?.[1] ?? currenciesIn(title)))],
  };
  return { entries: rows.map(row => readEntry(row, file)), asides: asides.map(row => ({ place: placeOf(row) })) };
}
