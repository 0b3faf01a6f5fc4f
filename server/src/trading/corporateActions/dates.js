import { MARKET_ZONES } from '#core/calendar/calendar';
import { instantAt } from '#core/calendar/dates';
import { marketOf } from '#core/instruments/symbols';

export const startOfDay = (symbol, date) => instantAt(date, '00:00', MARKET_ZONES[marketOf(symbol)]);

/** Units that were traded before this instant take part in a dividend or split of that `date`. */
export const cutOffOf = ({ controls }, { symbol, date }) =>
  marketOf(symbol) === 'US' ? controls.calendar().tradeDateStart('US', date) : startOfDay(symbol, date);

/** Whether the units go on trading without it, from its date. */
export const hasExDate = ({ kind }) => ['split', 'demerger'].includes(kind);

/** A change that was entered without a date applies to whatever is held when it is applied. */
export const isDated = action => Boolean(action.terms.trades_from);
