import { FX_SYMBOL } from '#core/instruments/symbols';
import { dec, PRICE_PLACES, roundTo } from '#core/money';
import { RowProblem } from '#platform/tables';
import { eachRow, numberWithin, shortText, subjectOf, symbolIn } from './cells.js';

const ADJUSTED = 'The closes are adjusted for later dividends, so they can be below the prices that traded.';

/** Exports carry binary noise, such as 242.83999633789062 for 242.84. */
function priceIn(row, column) {
  const written = numberWithin(row, column, 0, 1e12);
  const price = dec(written ?? 0);
  const rounded = price.gte(1) ? roundTo(price, 4) : roundTo(price.prec(6), PRICE_PLACES);
  return rounded.gt(0) ? rounded.toFixed() : null;
}

function barIn(row) {
  const [open, high, low, close] = ['open', 'high', 'low', 'close'].map(column => priceIn(row, column));
  if (close === null) throw new RowProblem(row.line, 'no closing figure');
  if (high && low && dec(high).lt(low)) throw new RowProblem(row.line, 'the high is below the low');
  return { open, high, low, close, volume: numberWithin(row, 'volume', 0, 1e20) };
}

function readDays(table, file, { subject, source }) {
  const days = new Map();
  const lastDates = new Map();
  const skipped = eachRow(table, row => {
    const symbol = subject ?? symbolIn(row, 'symbol', file.market);
    const date = row.date('date');
    if (date === null) throw new RowProblem(row.line, 'no date');
    const key = `${symbol} ${date}`;
    if (days.has(key)) throw new RowProblem(row.line, `${date} is already on line ${days.get(key).line}`);
    days.set(key, {
      symbol,
      date,
      line: row.line,
      value: barIn(row),
      source: shortText(row, 'source') ?? file.source ?? source,
    });
    if (date > (lastDates.get(symbol) ?? '')) lastDates.set(symbol, date);
  });
  // Publishers restate history, so the file that runs latest has the last word on each of its days.
  const entries = [...days.values()].map(({ symbol, date, line, ...fact }) => ({
    symbol,
    lines: [line],
    facts: { [date]: { ...fact, as_of: lastDates.get(symbol), saved_at: file.saved_at } },
  }));
  const isAdjusted = /adj/i.test(table.rows[0]?.heading('close'));
  return { entries, skipped, subject, notes: isAdjusted ? [ADJUSTED] : [] };
}

export const prices = {
  name: 'prices',
  columns: {
    symbol: ['symbol', 'Ticker', 'ASX code'],
    date: ['date', 'Trade date', 'Datetime', 'Timestamp'],
    open: ['open'],
    high: ['high'],
    low: ['low'],
    close: ['close', 'Close/Last', 'Closing price', 'Close price', 'Adj Close'],
    volume: ['volume'],
    source: ['source'],
  },
  required: ['date', 'close'],
  read: (table, file) =>
    readDays(table, file, {
      subject: table.has('symbol') ? undefined : subjectOf(table, file),
      source: `Price history file ${file.stem}`,
    }),
};

/** The Reserve Bank's table F11.1, whose last heading row is "Series ID", with the dates beneath it. */
export const exchangeRates = {
  name: 'exchange rates',
  columns: { date: ['Series ID', 'date'], close: ['FXRUSD', FX_SYMBOL], series: ['FXRUSD'], source: ['source'] },
  required: ['date', 'close'],
  read: (table, file) =>
    readDays(table, file, {
      subject: FX_SYMBOL,
      source: table.has('series') ? 'Reserve Bank of Australia' : file.stem,
    }),
};
