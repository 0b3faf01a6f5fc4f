import { dec, max } from '../money.js';
import { tickAt, tickDown } from '../orders/prices.js';
import { CHARACTER_WIDTH } from './shapes.js';
import { clamp } from './viewport.js';

// Clear of the legend above, and of the time axis below.
const TOP_MARGIN = 10;
const BOTTOM_MARGIN = 12;
const LEAST_LABEL_WIDTH = 148;
// A label's icon, edges and gaps.
const LABEL_TRIM = 35;
// A pixel is coarser than this, and a coin's tick is far finer.
const DRAGGED_DIGITS = 5;

// How much of its own span a scale gives up, on each side, to bring a level into view.
const MOST_STRETCH = 0.6;

/** A scale's `[low, high]`, widened to take in those of `prices` that are near enough not to flatten the candles. */
export function stretchedTo([low, high], prices) {
  const reach = (high - low) * MOST_STRETCH;
  const near = prices.filter(price => price >= low - reach && price <= high + reach);
  return [Math.min(low, ...near), Math.max(high, ...near)];
}

function withinPlot(y, { legendHeight, height }) {
  const top = legendHeight + TOP_MARGIN;
  return clamp(y, top, Math.max(top, height - BOTTOM_MARGIN));
}

/**
 * The `width` for each label, of which two must fit across the plot, and the `levels`, each with `isTight` if its
 * `title` and `figure` need more than that.
 */
export function fitLabels(levels, plotWidth) {
  const needed = ({ title, figure }) => (title + figure).length * CHARACTER_WIDTH + LABEL_TRIM;
  const width = Math.min(plotWidth / 2, Math.max(LEAST_LABEL_WIDTH, ...levels.map(needed)));
  return { width, levels: levels.map(level => ({ isTight: needed(level) > width, ...level })) };
}

/**
 * Gives each `{ price }` its `y` on a plot `{ yOf, width, height, legendHeight }`, and its label an `x` at which it covers no other.
 * One that is off the scale waits at that `edge`. Where labels do not all fit, the furthest get an `x` of null.
 */
export function placeLevels(levels, plot, label) {
  const placed = levels.map(level => {
    const exact = plot.yOf(Number(level.price));
    const y = withinPlot(exact, plot);
    return {
      ...level,
      y,
      x: null,
      beyond: Math.abs(exact - y),
      edge: y === exact ? null : exact < y ? 'above' : 'below',
    };
  });
  const lanes = Array.from(
    { length: Math.max(1, Math.floor(plot.width / label.width)) },
    (_, lane) => lane * label.width,
  );
  // Only between two labels that can be pressed must a whole finger fit.
  const clearance = (a, b) => (a.onPress && b.onPress ? label.height : label.height / 2);
  for (const level of [...placed].sort((a, b) => a.beyond - b.beyond)) {
    const isTaken = x => placed.some(other => other.x === x && Math.abs(other.y - level.y) < clearance(level, other));
    level.x = lanes.find(x => !isTaken(x)) ?? null;
  }
  return placed;
}

/** Where a line that is dragged to `y` lands, and the valid `price` there. */
export function priceDraggedTo(y, plot, instrument) {
  const landed = withinPlot(y, plot);
  const rough = dec(Math.max(plot.valueAt(landed), 0).toPrecision(DRAGGED_DIGITS));
  return { y: landed, price: max(tickDown(instrument, rough), tickAt(instrument, 0)).toFixed() };
}
