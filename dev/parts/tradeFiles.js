import { addDays, instantAt, SYDNEY, sydneyDate } from '#core/calendar/dates';
import { tickerOf } from '#core/instruments/symbols';
import { toCents } from '#core/money';
import { download } from '#platform/http';
import { csvHeading, csvLines } from '#platform/tables';

const HEADINGS = ['Trade Date', 'Reference', 'ASX Code', 'Action', 'Units', 'Price', 'Brokerage', 'Total'];
const BROKERAGE = '9.50';
// Days ago, what was done, the symbol and the units. The dividend is there to be named as a row that is no trade.
const HISTORY = [
  [1500, 'Buy', 'VAS.AX', 60],
  [1320, 'Buy', 'BHP.AX', 120],
  [1100, 'Buy', 'VAS.AX', 40],
  [950, 'Buy', 'CBA.AX', 25],
  [700, 'Sell', 'VAS.AX', 30],
  [610, 'Dividend', 'BHP.AX', 120],
  [420, 'Sell', 'CBA.AX', 25],
  [200, 'Buy', 'NDQ.AX', 75],
  [60, 'Buy', 'VAS.AX', 15],
];

function sampleRows({ ctx, exchange }) {
  return HISTORY.map(([daysAgo, action, symbol, qty], index) => {
    const date = ctx.controls.calendar().tradingDayFrom(['ASX'], addDays(sydneyDate(ctx.clock.now()), -daysAgo));
    const start = [date, `N${40100 + index}`, tickerOf(symbol), action, String(qty)];
    if (action === 'Dividend') return [...start, '', '', '132.00'];
    const price = toCents(exchange.market.priceAt(symbol, instantAt(date, '12:00', SYDNEY).getTime()));
    const total = price.times(qty)[action === 'Buy' ? 'plus' : 'minus'](BROKERAGE);
    return [...start, price.toFixed(2), BROKERAGE, total.toFixed(2)];
  });
}

export function setup(sandbox) {
  sandbox.control({ method: 'get', path: '/trade-file' }, () =>
    download(csvHeading(HEADINGS) + csvLines(sampleRows(sandbox)), {
      type: 'text/csv; charset=utf-8',
      filename: 'old-broker-trades.csv',
    }),
  );
  sandbox.panels.push({
    title: 'Sample trade file',
    about: 'Four years at a made-up broker. Add it in the app, under Portfolio, Move holdings.',
    forms: [{ method: 'GET', path: '/trade-file', submit: 'Get the file' }],
  });
}
