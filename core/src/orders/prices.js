import { dec, max, min, percentOf, PRICE_PLACES, QTY_PLACES, roundDown, roundUp, stepDown, stepUp } from '../money.js';

const COIN_TICK = '0.0000000001';
const ALWAYS_PENNY_OPTIONS = ['SPY', 'QQQ', 'IWM'];

export function tickAt(instrument, price) {
  const at = dec(price);
  if (instrument.market === 'CRYPTO') return instrument.price_step ?? COIN_TICK;
  if (instrument.market === 'ASX') return at.lte('0.1') ? '0.001' : at.lte(2) ? '0.005' : '0.01';
  // Which other option classes trade in pennies changes monthly, so the finer tick is allowed and the venue decides.
  if (instrument.class === 'option')
    return at.lt(3) || ALWAYS_PENNY_OPTIONS.includes(instrument.underlying) ? '0.01' : '0.05';
  return at.lt(1) ? '0.0001' : '0.01';
}

export const tickDown = (instrument, price) => stepDown(price, tickAt(instrument, price));
export const tickUp = (instrument, price) => stepUp(price, tickAt(instrument, price));

/** The next valid price above (`direction` 1) or below (-1), never under the smallest. */
export function stepPrice(instrument, price, direction) {
  const nudged = dec(price).plus(dec(COIN_TICK).times(direction));
  return max((direction > 0 ? tickUp : tickDown)(instrument, nudged), tickAt(instrument, 0));
}

/** How many decimals a quantity may have in its market. An instrument's orders may take a coarser `qtyStep`. */
export function qtyPlaces(instrument, tif = 'day') {
  if (instrument.market === 'CRYPTO') return QTY_PLACES;
  return instrument.market === 'US' && instrument.class !== 'option' && tif === 'day' ? 6 : 0;
}

/** `price` moved by `pct` against the customer: up for a buy, down for a sale. */
export const through = (price, side, pct) => dec(price)[side === 'buy' ? 'plus' : 'minus'](percentOf(price, pct));

/** Whether `price` is worse for the customer than `limit`. */
export const isPast = (price, side, limit) => (side === 'buy' ? dec(price).gt(limit) : dec(price).lt(limit));

/** A venue's price with the crypto spread added. It rounds the customer's way, so an amount is never overspent. */
export function customerPrice({ instrument, side, rates }, price) {
  if (instrument.market !== 'CRYPTO') return dec(price);
  return (side === 'buy' ? roundDown : roundUp)(through(price, side, rates.crypto_spread_pct), PRICE_PLACES);
}

/** The worst price at the venue whose `customerPrice` is still within `limit`. */
export function venuePrice({ instrument, side, rates }, limit) {
  if (instrument.market !== 'CRYPTO') return dec(limit);
  const factor = through(1, side, rates.crypto_spread_pct);
  return side === 'buy'
    ? roundUp(dec(limit).plus(COIN_TICK).div(factor), PRICE_PLACES).minus(COIN_TICK)
    : roundDown(dec(limit).minus(COIN_TICK).div(factor), PRICE_PLACES).plus(COIN_TICK);
}

/** The limit that the venue is sent: the nearest of its steps that keeps within the customer's, spread included. */
export function venueLimit(trade, limit) {
  if (trade.instrument.market !== 'CRYPTO') return dec(limit);
  return (trade.side === 'buy' ? tickDown : tickUp)(trade.instrument, venuePrice(trade, limit));
}

/** What the venue may spend of a buy's `cost`, once the spread is set aside. */
export function venueAmount({ instrument, rates }, cost) {
  if (instrument.market !== 'CRYPTO') return dec(cost);
  return stepDown(dec(cost).div(through(1, 'buy', rates.crypto_spread_pct)), min(tickAt(instrument, 0), '0.01'));
}

/** The price at which the customer could trade now. */
export const quotedPrice = (trade, quote) => customerPrice(trade, trade.side === 'buy' ? quote.ask : quote.bid);

/** Every option class takes these steps, whether or not it also trades in pennies. */
function optionStepTowards(side, price) {
  const step = dec(price).lt(3) ? '0.05' : '0.10';
  return (side === 'buy' ? roundDown : roundUp)(dec(price).div(step), 0).times(step);
}

/** The price nearest `furthest` that a venue is sure to take, rounded towards the quote and never short of it. */
export function protectionWithin({ instrument, side }, quoted, furthest) {
  const [towards, away] = side === 'buy' ? [tickDown, tickUp] : [tickUp, tickDown];
  const [rounded, atQuote] =
    instrument.class === 'option'
      ? [optionStepTowards(side, furthest), quoted]
      : [towards(instrument, furthest), away(instrument, quoted)];
  return max((side === 'buy' ? max : min)(rounded, atQuote), tickAt(instrument, 0));
}

/** The limit at which a market order goes out. */
export function protectionPrice(trade, quoted) {
  const { instrument, side, rates } = trade;
  const pct = instrument.class === 'option' ? rates.option_protection_pct : rates.protection_pct;
  return protectionWithin(trade, quoted, through(quoted, side, pct));
}

/** The limit that an order of either type works at. */
export const workingLimit = order => order.limit_price ?? order.protection_price;
