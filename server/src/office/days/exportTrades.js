import { setImmediate as nextTurn } from 'node:timers/promises';
import { endOfSydneyDay, startOfSydneyDay, sydneyDate } from '#core/calendar/dates';
import { exact, inCents } from '#core/decimalText';
import { venueQtyOf } from '#core/orders/fills';
import { VENUES } from '#core/reconciling/checks';
import { csvHeading, csvLines } from '#platform/tables';
import { tradesBetween } from './sql.js';

const text = field => fill => fill[field];
const figure = field => fill => exact(fill[field]);
const cents = field => fill => inCents(fill[field]);

const COLUMNS = {
  Time: fill => fill.ts.toISOString(),
  'Sydney date': fill => sydneyDate(fill.ts),
  'Trade date': (fill, calendar) => calendar.tradeDate(VENUES[fill.venue].market, fill.ts),
  'Settlement date': text('settles_on'),
  Venue: text('venue'),
  'Account id': text('account_id'),
  'Account type': text('account_type'),
  'Order id': text('order_id'),
  'Exec id': fill => fill.reports.at(-1)[0],
  Source: text('source'),
  Symbol: text('symbol'),
  Side: text('side'),
  Quantity: figure('qty'),
  Price: figure('price'),
  'Venue quantity': fill => venueQtyOf(fill).toFixed(),
  'Venue price': figure('venue_price'),
  Currency: fill => VENUES[fill.venue].currency,
  Value: cents('cost'),
  Spread: cents('spread'),
  Brokerage: cents('brokerage'),
  'Regulatory fees': cents('fees'),
  'FX fee': cents('fx_fee'),
  Total: cents('total'),
  'Paid in': text('pay_currency'),
  'Total paid or received': cents('pay_total'),
};

/** The pieces of a CSV file with a line for each fill of the Sydney days `from` to `to`. */
export async function* exportTrades({ db, controls }, { from, to }) {
  const cells = Object.values(COLUMNS);
  yield csvHeading(Object.keys(COLUMNS));
  for await (const fills of tradesBetween(db, startOfSydneyDay(from), endOfSydneyDay(to))) {
    yield csvLines(fills.map(fill => cells.map(cell => cell(fill, controls.calendar()))));
    await nextTurn();
  }
}
