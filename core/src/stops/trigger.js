import { dec, max, percentOf, PRICE_PLACES, roundDown } from '../money.js';
import { sizeDown } from '../orders/sizes.js';

export const MOST_RESENDS = 5;

const trailPrice = (high, pct) => roundDown(dec(high).minus(percentOf(high, pct)), PRICE_PLACES).toFixed();

/** A stop as it stands once the price has been as high as `high`. */
export const atHigh = (stop, high) =>
  stop.trail_pct && high ? { ...stop, high_price: high, stop_price: trailPrice(high, stop.trail_pct) } : stop;

/** The last price and the bid must both have fallen, so neither one stray trade nor a thin book fires a stop. */
export const fallenTo = quote => max(quote.last, quote.bid);

/** Which of a stop's levels a quote has reached: 'stop', 'target' or null. */
export function levelReached({ stop_price: stopPrice, target_price: target }, quote) {
  if (fallenTo(quote).lte(stopPrice)) return 'stop';
  return target && dec(quote.bid).gte(target) ? 'target' : null;
}

/** Stops keep to regular hours, even in a fund that trades all day. */
export const stopSession = (calendar, { market }, now) => calendar.sessionFor({ market }, now);

/** Whether a stop may sell on this quote. At the open, the latest one can still be from the night before. */
export const canSellOn = (quote, { instrument, session, halt, isFeedSilent }) =>
  !halt && !isFeedSilent && session.isOpen && (instrument.market === 'CRYPTO' || new Date(quote.ts) >= session.opensAt);

/** The order that a stop places on reaching `level`. A limit stays open, unless it is for a fraction of a share. */
export function saleAt(level, { symbol, qty, limit_price: limit, target_price: target }, instrument) {
  const price = level === 'target' ? target : limit;
  const sale = { symbol, side: 'sell', qty };
  if (!price) return { ...sale, type: 'market', tif: 'day' };
  const staysOpen = instrument.market !== 'US' || sizeDown(instrument, qty, 'gtc').eq(qty);
  return { ...sale, type: 'limit', limit_price: price, tif: staysOpen ? 'gtc' : 'day' };
}
