import { DRAWING_TOOLS } from '@brolga/core/charts/drawingTools';
import { distance, distanceToShape, joined } from '@brolga/core/charts/shapes';
import { clamp } from '@brolga/core/charts/viewport';

const tidy = price => Number(price.toPrecision(9));

/** The time and price under a point, on the nearest candle. */
export const anchorAt = (frame, { x, y }) => ({
  ts: frame.timeAt(Math.round(frame.positionAt(x))),
  price: tidy(frame.price.valueAt(clamp(y, 0, frame.price.height))),
});

/** A drawing's `handles` and `shapes` in pixels. One that is still being placed shows the points it has so far. */
export function project(frame, drawing, span) {
  const handles = drawing.points.map(anchor => {
    const index = frame.indexAt(anchor.ts);
    return { ...anchor, index, x: frame.xOf(index), y: frame.price.yOf(anchor.price) };
  });
  const tool = DRAWING_TOOLS.get(drawing.tool);
  const words = { price: frame.price.format, span };
  const shapes = handles.length < tool.pointCount ? joined(handles) : tool.shapes(handles, words, drawing.text);
  return { drawing, handles, shapes };
}

/** What lies within `reach` of a point: `{ drawing, handle }` of the selected drawing, else the nearest `{ drawing }`. */
export function findAt(projected, selectedId, at, reach) {
  const selected = projected.find(({ drawing }) => drawing.id === selectedId);
  const gaps = selected?.handles.map(handle => distance(handle, at)) ?? [];
  if (Math.min(...gaps) <= reach) return { drawing: selected.drawing, handle: gaps.indexOf(Math.min(...gaps)) };

  let nearest;
  for (const { drawing, shapes } of projected) {
    const gap = Math.min(...shapes.map(shape => distanceToShape(at, shape, reach)));
    if (gap <= (nearest?.gap ?? reach)) nearest = { drawing, gap, isOnLine: gap < reach };
  }
  return nearest;
}

/** The drawing after one handle, or the whole of it, has been dragged. It moves by whole candles. */
export function dragged(frame, { drawing, handle }, from, to) {
  const candles = Math.round((to.x - from.x) / frame.spacing);
  const rise = anchorAt(frame, to).price - anchorAt(frame, from).price;
  const points = drawing.points.map((anchor, index) => {
    if (handle !== undefined) return index === handle ? anchorAt(frame, to) : anchor;
    const ts = candles === 0 ? anchor.ts : frame.timeAt(frame.indexAt(anchor.ts) + candles);
    return { ts, price: tidy(anchor.price + rise) };
  });
  return { ...drawing, points };
}
