// Marks of one colour share one SVG path, so a frame changes a dozen elements however many candles are in view.

const tenth = value => Math.round(value * 10) / 10;
const box = (left, width, top, bottom) => `M${left} ${top}h${width}V${Math.max(bottom, top + 1)}h${-width}z`;

/** An odd number of pixels, so that a one-pixel wick sits in the middle. */
const bodyWidth = spacing => Math.max(1, 2 * Math.round((spacing * 0.62 - 1) / 2) + 1);

function column(frame, slot, width, y1, y2) {
  const left = Math.floor(frame.xOf(slot)) - (width - 1) / 2;
  return box(left, width, Math.round(Math.min(y1, y2)), Math.round(Math.max(y1, y2)));
}

function byDirection({ candles, first, last }, draw) {
  const paths = { up: '', down: '' };
  for (let index = first; index <= last; index += 1) {
    const candle = candles[index];
    paths[candle.close >= candle.open ? 'up' : 'down'] += draw(candle, index);
  }
  return paths;
}

export function candlePaths(frame) {
  const { yOf } = frame.price;
  const width = bodyWidth(frame.spacing);
  return byDirection(frame, ({ open, high, low, close }, index) => {
    const wick = column(frame, index, 1, yOf(high), yOf(low));
    return width > 1 ? wick + column(frame, index, width, yOf(open), yOf(close)) : wick;
  });
}

export function volumePaths(frame) {
  const floor = frame.price.height - 4;
  const width = bodyWidth(frame.spacing);
  const most = frame.candles.slice(frame.first, frame.last + 1).reduce((top, { volume }) => Math.max(top, volume), 0);
  return byDirection(frame, ({ volume }, index) =>
    volume > 0 ? column(frame, index, width, floor - (volume / most) * frame.volumeHeight, floor) : '',
  );
}

/** Each unbroken run of slots in view for which `has` holds, as `[from, to]`. */
function runsOf({ first, lastSlot }, has) {
  const runs = [];
  for (let slot = first; slot <= lastSlot; slot += 1) {
    if (!has(slot)) continue;
    if (runs.at(-1)?.[1] === slot - 1) runs.at(-1)[1] = slot;
    else runs.push([slot, slot]);
  }
  return runs;
}

function pointsOf(frame, pane, valueAt, [from, to]) {
  const points = [];
  for (let slot = from; slot <= to; slot += 1)
    points.push(`${tenth(frame.xOf(slot))} ${tenth(pane.yOf(valueAt(slot)))}`);
  return points;
}

const eachRun = (frame, pane, valueAt, draw) =>
  runsOf(frame, slot => Number.isFinite(valueAt(slot)))
    .map(run => draw(pointsOf(frame, pane, valueAt, run)))
    .join('');

export const linePath = (frame, pane, valueAt) => eachRun(frame, pane, valueAt, points => `M${points.join('L')}`);

/** Drawn with round caps, a line of no length is a dot. */
export const dotsPath = (frame, pane, valueAt) => eachRun(frame, pane, valueAt, points => `M${points.join('h.1M')}h.1`);

export const bandPath = (frame, pane, upperAt, lowerAt) =>
  runsOf(frame, slot => Number.isFinite(upperAt(slot)) && Number.isFinite(lowerAt(slot)))
    .map(run => [...pointsOf(frame, pane, upperAt, run), ...pointsOf(frame, pane, lowerAt, run).reverse()])
    .map(points => `M${points.join('L')}z`)
    .join('');

export function barPaths(frame, pane, valueAt) {
  const paths = { up: '', down: '' };
  const width = bodyWidth(frame.spacing);
  for (let slot = frame.first; slot <= frame.last; slot += 1) {
    const value = valueAt(slot);
    if (Number.isFinite(value))
      paths[value >= 0 ? 'up' : 'down'] += column(frame, slot, width, pane.yOf(value), pane.yOf(0));
  }
  return paths;
}

export const rulesPath = (heights, width) => heights.map(y => `M0 ${Math.round(y) + 0.5}H${width}`).join('');
