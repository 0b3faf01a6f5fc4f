import { sydneyDate } from '#core/calendar/dates';
import { currencyOfMarket, marketOf } from '#core/instruments/symbols';

const inWords = cause => cause[0].toUpperCase() + cause.slice(1).replaceAll('_', ' ');

/** Adds to a movement's row what is shown of it. */
export function presentTransaction(row) {
  const side = row.kind === 'acquire' ? 'Buy' : 'Sell';
  row.currency = currencyOfMarket(marketOf(row.symbol));
  row.date = sydneyDate(row.at);
  row.type = row.cause === 'trade' ? side : inWords(row.cause);
  if (row.currency === 'AUD') row.fx_rate = null;
  return row;
}
