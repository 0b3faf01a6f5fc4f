import { dec, PRICE_PLACES, roundTo } from '../money.js';

// A feed does not say which side of a split a price is from, and repeats an old one under a new time, so its size must tell.

const SMALLEST_TELLING_RATIO = 1.25;
const DAY_FIGURES = ['prev_close', 'open', 'high', 'low'];

const gap = (a, b) => Math.abs(Math.log(Number(a) / Number(b)));
/** A smaller split moves the price no more than an ordinary day can. */
const isTelling = ({ from, to }) => Math.max(from / to, to / from) >= SMALLEST_TELLING_RATIO;

export const rescalePrice = (price, { from, to }) => roundTo(dec(price).times(from).div(to), PRICE_PLACES).toFixed();

/** Whether `price` is in the 'old' or 'new' units of a split, given a recent price in the new ones. Null if that is not plain. */
export function unitsOf(price, newPrice, ratio) {
  const leeway = isTelling(ratio) ? gap(ratio.from, ratio.to) / 4 : 0;
  if (gap(rescalePrice(price, ratio), newPrice) <= leeway) return 'old';
  return gap(price, newPrice) <= leeway ? 'new' : null;
}

/** A quote from around a split, with each figure that is from before it rescaled. `isOld` says so of its last price. */
export function rescaleQuote(quote, { ratio, price }, isOld) {
  const last = isOld ? rescalePrice(quote.last, ratio) : quote.last;
  const isOldFigure = figure => {
    const units = unitsOf(figure, isTelling(ratio) ? last : price, ratio);
    return units ? units === 'old' : isOld;
  };
  const outdated = [...DAY_FIGURES, ...(isOld ? ['bid', 'ask'] : [])].filter(
    field => Number(quote[field]) > 0 && isOldFigure(quote[field]),
  );
  return { ...quote, last, ...Object.fromEntries(outdated.map(field => [field, rescalePrice(quote[field], ratio)])) };
}

/**
 * A published close in the units of `price`, Brolga's own for that day. Publishers may or may not adjust history for the
 * `ratios` that lie between the two, so the reading nearest to `price` is taken.
 */
export function inUnitsOf(price, published, ratios) {
  const readings = ratios.reduce((all, ratio) => [...all, rescalePrice(all.at(-1), ratio)], [published]);
  return readings.reduce((best, reading) => (gap(reading, price) < gap(best, price) ? reading : best));
}
