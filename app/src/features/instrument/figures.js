import { formatPrice } from '@brolga/core/format';
import { tickerOf } from '@brolga/core/instruments/symbols';
import { dec } from '@brolga/core/money';
import { NO_FIGURE } from '../../shared';

/** Formats a figure that may not be known yet. */
export const shown = (value, format = formatPrice) =>
  value === null || value === undefined ? NO_FIGURE : format(value);

/** What a list calls an instrument: its ticker, or an option's terms. */
export const titleOf = instrument => (instrument.class === 'option' ? instrument.name : tickerOf(instrument.symbol));

/** The move since the previous close, as `{ amount, percent }`. */
export function dayChangeOf(quote) {
  if (!quote?.prev_close) return {};
  const amount = dec(quote.last).minus(quote.prev_close);
  return { amount, percent: amount.times(100).div(quote.prev_close) };
}
