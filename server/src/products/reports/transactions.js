import { sydneyDate } from '#core/calendar/dates';
import { currencyOfMarket, marketOf } from '#core/instruments/symbols';

/** SQL for the movements in `source`, each with the price and fees of its fill, if it was a trade. */
export const selectTransactions = source => `
  SELECT moved.id, symbol, seq, kind, cause, qty, amount, amount_aud, fx_rate, ref_id, at, at AS reached, fill.*
  FROM ${source} moved
  LEFT JOIN LATERAL (SELECT order_id, price, brokerage + fees + fx_fee + spread AS costs FROM fills WHERE id = moved.id OFFSET 0) fill ON true`;

const inWords = cause => cause[0].toUpperCase() + cause.slice(1).replaceAll('_', ' ');

export function presentTransaction(row) {
  const currency = currencyOfMarket(marketOf(row.symbol));
  const side = row.kind === 'acquire' ? 'Buy' : 'Sell';
  return {
    ...row,
    currency,
    date: sydneyDate(row.at),
    type: row.cause === 'trade' ? side : inWords(row.cause),
    fx_rate: currency === 'AUD' ? null : row.fx_rate,
  };
}
