// A viewport is `spacing`, the pixels from one candle to the next, and `back`, how many candles it has moved into the past.
const NARROWEST = 1.5;
const WIDEST = 60;
const ALWAYS_SHOWN = 3;
const MOST_EMPTY_SHARE = 0.6;

export const INITIAL_VIEWPORT = { spacing: 9, back: 0 };

export const clamp = (value, low, high) => Math.min(Math.max(value, low), high);

/** `room` is the plot's `width` and the `count` of candles. */
export function scrollTo({ spacing }, back, { width, count }) {
  return { spacing, back: clamp(back, (-MOST_EMPTY_SHARE * width) / spacing, Math.max(0, count - ALWAYS_SHOWN)) };
}

export const panBy = (viewport, dx, room) => scrollTo(viewport, viewport.back + dx / viewport.spacing, room);

/** Keeps whatever is at `x` where it is. */
export function zoomAt(viewport, factor, x, room) {
  const spacing = clamp(viewport.spacing * factor, NARROWEST, WIDEST);
  const fromRight = room.width - x;
  return scrollTo({ spacing }, viewport.back + fromRight / viewport.spacing - fromRight / spacing, room);
}

/** Where each candle lies, and which are in view. */
export function placeCandles({ spacing, back }, { width, count }) {
  const rightEdge = count - 0.5 - back;
  const positionAt = x => rightEdge - (width - x) / spacing;
  return {
    spacing,
    positionAt,
    xOf: position => width - (rightEdge - position) * spacing,
    first: clamp(Math.floor(positionAt(0)), 0, count - 1),
    last: clamp(Math.ceil(rightEdge), 0, count - 1),
    lastSlot: Math.ceil(rightEdge),
  };
}
