// Where a frame's marks lie. A box is `[left, top, width, height]` in whole pixels, and a line is `[x, y, x, y, ...]`.

/** An odd number of pixels, so that a one-pixel wick sits in the middle. */
const bodyWidth = spacing => Math.max(1, 2 * Math.round((spacing * 0.62 - 1) / 2) + 1);

function column(frame, slot, width, y1, y2) {
  const top = Math.round(Math.min(y1, y2));
  return [Math.floor(frame.xOf(slot)) - (width - 1) / 2, top, width, Math.max(Math.round(Math.max(y1, y2)) - top, 1)];
}

function byDirection({ candles, first, last }, add) {
  const boxes = { up: [], down: [] };
  for (let index = first; index <= last; index += 1) {
    const candle = candles[index];
    add(candle.close >= candle.open ? boxes.up : boxes.down, candle, index);
  }
  return boxes;
}

export function candleBoxes(frame) {
  const { yOf } = frame.price;
  const width = bodyWidth(frame.spacing);
  return byDirection(frame, (boxes, { open, high, low, close }, index) => {
    boxes.push(column(frame, index, 1, yOf(high), yOf(low)));
    if (width > 1) boxes.push(column(frame, index, width, yOf(open), yOf(close)));
  });
}

export function volumeBoxes(frame) {
  const floor = frame.price.height - 4;
  const width = bodyWidth(frame.spacing);
  const most = frame.candles.slice(frame.first, frame.last + 1).reduce((top, { volume }) => Math.max(top, volume), 0);
  return byDirection(frame, (boxes, { volume }, index) => {
    if (volume > 0) boxes.push(column(frame, index, width, floor - (volume / most) * frame.volumeHeight, floor));
  });
}

export function barBoxes(frame, pane, valueAt) {
  const boxes = { up: [], down: [] };
  const width = bodyWidth(frame.spacing);
  for (let slot = frame.first; slot <= frame.last; slot += 1) {
    const value = valueAt(slot);
    if (Number.isFinite(value))
      (value >= 0 ? boxes.up : boxes.down).push(column(frame, slot, width, pane.yOf(value), pane.yOf(0)));
  }
  return boxes;
}

/** Each unbroken run of slots in view that every one of `readers` has a value for, as `[from, to]`. */
function runsOf({ first, lastSlot }, readers) {
  const runs = [];
  for (let slot = first; slot <= lastSlot; slot += 1) {
    const from = slot;
    while (slot <= lastSlot && readers.every(valueAt => Number.isFinite(valueAt(slot)))) slot += 1;
    if (slot > from) runs.push([from, slot - 1]);
  }
  return runs;
}

function trace({ xOf }, { yOf }, valueAt, from, to) {
  const direction = to < from ? -1 : 1;
  const line = [];
  for (let slot = from; slot !== to + direction; slot += direction) line.push(xOf(slot), yOf(valueAt(slot)));
  return line;
}

export const linesOf = (frame, pane, valueAt) =>
  runsOf(frame, [valueAt]).map(([from, to]) => trace(frame, pane, valueAt, from, to));

/** Drawn with round caps, a line of next to no length is a dot. */
export function dotsOf(frame, pane, valueAt) {
  const places = linesOf(frame, pane, valueAt).flat();
  return Array.from({ length: places.length / 2 }, (_, at) => {
    const [x, y] = places.slice(2 * at, 2 * at + 2);
    return [x, y, x + 0.1, y];
  });
}

export const bandsOf = (frame, pane, upperAt, lowerAt) =>
  runsOf(frame, [upperAt, lowerAt]).map(([from, to]) =>
    trace(frame, pane, upperAt, from, to).concat(trace(frame, pane, lowerAt, to, from)),
  );
