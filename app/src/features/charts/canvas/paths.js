// Marks of one colour share one SVG path, so a frame changes a dozen elements however many candles are in view.

const box = (left, width, top, bottom) => `M${left} ${top}h${width}v${Math.max(bottom - top, 1)}H${left}z`;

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
    const from = slot;
    while (slot <= lastSlot && has(slot)) slot += 1;
    if (slot > from) runs.push([from, slot - 1]);
  }
  return runs;
}

/**
 * Goes through the values from one slot to another, with the command `first` to the first and `step` to each later one.
 * Steps are relative, since short and repeated numbers are much quicker to write and to parse.
 */
function trace({ xOf }, { yOf }, valueAt, from, to, { first = 'M', step = 'l' } = {}) {
  const direction = to < from ? -1 : 1;
  let x = Math.round(xOf(from) * 10);
  let y = Math.round(yOf(valueAt(from)) * 10);
  let path = `${first}${x / 10} ${y / 10}`;
  for (let slot = from + direction; slot !== to + direction; slot += direction) {
    const dx = Math.round(xOf(slot) * 10) - x;
    const dy = Math.round(yOf(valueAt(slot)) * 10) - y;
    path += `${step}${dx / 10} ${dy / 10}`;
    x += dx;
    y += dy;
  }
  return path;
}

const eachRun = (frame, readers, draw) =>
  runsOf(frame, slot => readers.every(valueAt => Number.isFinite(valueAt(slot))))
    .map(([from, to]) => draw(from, to))
    .join('');

export const linePath = (frame, pane, valueAt) =>
  eachRun(frame, [valueAt], (from, to) => trace(frame, pane, valueAt, from, to));

/** Drawn with round caps, a line of next to no length is a dot. */
export const dotsPath = (frame, pane, valueAt) =>
  eachRun(frame, [valueAt], (from, to) => `${trace(frame, pane, valueAt, from, to, { step: 'h.1m-.1 0m' })}h.1`);

export const bandPath = (frame, pane, upperAt, lowerAt) =>
  eachRun(
    frame,
    [upperAt, lowerAt],
    (from, to) => `${trace(frame, pane, upperAt, from, to)}${trace(frame, pane, lowerAt, to, from, { first: 'L' })}z`,
  );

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
