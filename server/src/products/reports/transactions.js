import { sydneyDate } from '#core/calendar/dates';
import { currencyOfMarket, marketOf } from '#core/instruments/symbols';

const inWords = cause => cause[0].toUpperCase() + cause.slice(1).replaceAll('_', ' ');

export function presentTransaction(row) {
  const currency = currencyOfMarket(marketOf(row.symbol));
  const side = row.kind === 'acquire' ? 'Buy' : 'Sell';
  return {
    currency,
    date: sydneyDate(row.at),
    type: row.cause === 'trade' ? side : inWords(row.cause),
    ...row,
    fx_rate: currency === 'AUD' ? null : row.fx_rate,
  };
}
