import { daysBetween } from './rates.js';

const LONGEST_CLOSURE_DAYS = 4;

/** Gives `rowOn(date)`: the latest of `rows` by then, unless it is older than a market's closure. Dates must be asked in order. */
export function followDates(rows) {
  let next = 0;
  return date => {
    while (rows[next]?.date <= date) next += 1;
    const row = rows[next - 1];
    return row && (row.date === date || daysBetween(row.date, date) <= LONGEST_CLOSURE_DAYS) ? row : undefined;
  };
}

/**
 * What one unit of a fund is worth in AUD on each date of `closes`, with each distribution reinvested at its ex-date's close.
 * `closes` and `rates` (USD per AUD, left out for an AUD fund) are `{ date, close }`, oldest first. `distributions` are
 * `{ ex_date, amount }`, in the closes' units. A day without a rate has the value null.
 */
export function totalReturn({ closes, distributions, rates }) {
  const waiting = distributions
    .filter(({ ex_date: exDate }) => exDate > closes[0]?.date)
    .sort((a, b) => b.ex_date.localeCompare(a.ex_date));
  const rateOn = rates ? followDates(rates) : () => ({ close: 1 });
  let units = 1;
  return closes.map(({ date, close }) => {
    let paid = 0;
    while (waiting.at(-1)?.ex_date <= date) paid += Number(waiting.pop().amount);
    units *= 1 + paid / close;
    const rate = rateOn(date)?.close;
    return { date, value: rate ? (units * close) / rate : null };
  });
}
