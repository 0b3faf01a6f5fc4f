import { formatPrice } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import i18next from 'i18next';
import { useQuote } from '../../hooks';
import { NO_FIGURE } from '../../shared';

/** Formats a figure that may not be known yet. */
export const shown = (value, format = formatPrice) =>
  value === null || value === undefined ? NO_FIGURE : format(value);

/** Formats a cost, or a figure that needs one. Units from another firm have none until it is given. */
export const shownCost = (cost, format) => (cost === null ? i18next.t('instrument:position.unknown') : format(cost));

/** What a list calls an instrument: its ticker, or an option's terms. */
export const titleOf = instrument => (instrument.class === 'option' ? instrument.name : tickerOf(instrument.symbol));

/** The move since the previous close, as `{ amount, percent }`. */
export function dayChangeOf(quote) {
  if (!quote?.prev_close) return {};
  const amount = dec(quote.last).minus(quote.prev_close);
  return { amount, percent: amount.times(100).div(quote.prev_close) };
}

/** A symbol's `last` price with its day change. A tick that moves neither does not render the caller. */
export function useLastPrice(symbol) {
  const last = useQuote(symbol, quote => quote.last);
  return { last, ...dayChangeOf({ last, prev_close: useQuote(symbol, quote => quote.prev_close) }) };
}
