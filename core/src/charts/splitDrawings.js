import { unitsOf } from '../market/splitPrices.js';

const rescalePoint = (point, { from, to }) => ({ ...point, price: (point.price * from) / to });

export const rescaleDrawing = (drawing, { ratio }) => ({
  ...drawing,
  points: drawing.points.map(point => rescalePoint(point, ratio)),
});

/**
 * A drawing after a split. Its `as_of` is the time of the prices that it was drawn against. If the split is late,
 * the market moved to the new prices between `newPricesFrom` and `repricedAt`, and `price` is one of them.
 */
export function drawingAfterSplit(drawing, { ratio, price, repricedAt, newPricesFrom = repricedAt }) {
  const unitsAt = point => price && unitsOf(String(point.price), price, ratio);
  const asOf = new Date(drawing.as_of ?? 0);
  const sawNewPrices =
    repricedAt &&
    (asOf > repricedAt || (asOf >= newPricesFrom && drawing.points.some(point => unitsAt(point) === 'new')));
  if (!sawNewPrices) return rescaleDrawing(drawing, { ratio });

  // Earlier candles still stood at their old prices, and a point that was placed on one moves with it.
  const isOnOldCandle = point => point.ts < newPricesFrom && unitsAt(point) === 'old';
  return {
    ...drawing,
    points: drawing.points.map(point => (isOnOldCandle(point) ? rescalePoint(point, ratio) : point)),
  };
}
