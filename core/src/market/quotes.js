import { parseOptionSymbol } from '../instruments/optionSymbol.js';
import { FX_SYMBOL } from '../instruments/symbols.js';
import { dec, midOf } from '../money.js';

const PLAIN_DECIMAL = /^-?\d{1,18}(\.\d{1,30})?$/;
const isDecimal = value => PLAIN_DECIMAL.test(value);
export const priceOrNull = value => (isDecimal(value) && Number(value) > 0 ? String(value) : null);

/** Why a quote from the feed cannot be used, or null if it can. `previous` is the symbol's last good quote. */
export function faultOf(quote, previous) {
  const at = new Date(quote.ts ?? NaN).getTime();
  if (!isDecimal(quote.bid) || !isDecimal(quote.ask) || Number.isNaN(at)) return 'malformed';
  const last = quote.last ?? quote.ask;
  if (!isDecimal(last)) return 'malformed';
  if (Number(quote.ask) <= 0 || Number(last) <= 0) return 'zero';
  // Nobody bids for a worthless option. Dropping that quote would leave its old price standing.
  if (Number(quote.bid) < 0 || (Number(quote.bid) === 0 && !parseOptionSymbol(quote.symbol))) return 'zero';
  if (dec(quote.bid).gt(quote.ask)) return 'crossed';
  return previous && at < Date.parse(previous.ts) ? 'out_of_order' : null;
}

/** A usable quote in the form that the API gives. What has never traded takes its mid price as `last`. */
export function tidyQuote(quote, now) {
  return {
    ...quote,
    bid: String(quote.bid),
    ask: String(quote.ask),
    last: String(quote.last ?? midOf(quote)),
    volume: Math.floor(Number(quote.volume)) || 0,
    // One quote dated in the future would make all that follow look out of order.
    ts: new Date(Math.min(new Date(quote.ts), now)).toISOString(),
    prev_close: priceOrNull(quote.prev_close),
    open: priceOrNull(quote.open),
    high: priceOrNull(quote.high),
    low: priceOrNull(quote.low),
  };
}

/** The price that values a holding: the last trade, or the mid for the exchange rate. */
export const valuingPrice = quote => (quote.symbol === FX_SYMBOL ? midOf(quote).toFixed() : quote.last);

/** A quote's volume is the day's running total, which starts again each day. */
export function tradedSince(previous, quote) {
  if (!previous) return 0;
  return quote.volume >= previous.volume ? quote.volume - previous.volume : quote.volume;
}
