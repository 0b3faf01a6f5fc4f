import { rescalePrice, unitsOf } from '../market/splitPrices.js';
import { tickUp } from '../orders/prices.js';
import { sizeDown } from '../orders/sizes.js';
import { rescaleQty } from '../parcels/holding.js';

/** A split can be entered after its new prices, such as `last`, began at `repricedAt`. A stop set since is in new units. */
export function predatesSplit(stop, { ratio, repricedAt, last }) {
  if (!repricedAt) return true;
  const units = unitsOf(stop.armed_price, last, ratio);
  return units ? units === 'old' : stop.armed_at <= repricedAt;
}

/** A stop's figures in a split's new units. Its limits round up to a tick, so it never sells for less than was approved. */
export function rescaleStop(stop, ratio, instrument) {
  const units = qty => sizeDown(instrument, rescaleQty(qty, ratio)).toFixed();
  const price = value => value && rescalePrice(value, ratio);
  const limit = value => value && tickUp(instrument, price(value)).toFixed();
  return {
    qty: units(stop.qty),
    held: units(stop.held),
    stop_price: price(stop.stop_price),
    high_price: price(stop.high_price),
    armed_price: price(stop.armed_price),
    limit_price: limit(stop.limit_price),
    target_price: limit(stop.target_price),
  };
}
