// An edit holds only what one device changed, so it can be applied over another device's work, and applied twice.

export const NO_EDIT = { add_indicators: [], remove_indicators: [], put_drawings: [], remove_drawings: [] };

const idsOf = drawings => drawings.map(({ id }) => id);
const without = (list, unwanted) => list.filter(item => !unwanted.includes(item));

export const findDrawing = (drawings, { id }) => drawings.find(drawing => drawing.id === id);

export const haveSamePoints = (a, b) =>
  a.tool === b?.tool && a.points.every(({ ts, price }, at) => ts === b.points[at].ts && price === b.points[at].price);

/** The edit that turns one list of drawings into another. */
export function drawingEdit(before, after) {
  const isUnchanged = (drawing, old) => haveSamePoints(drawing, old) && drawing.text === old.text;
  return {
    put_drawings: after.filter(drawing => !isUnchanged(drawing, findDrawing(before, drawing))),
    remove_drawings: without(idsOf(before), idsOf(after)),
  };
}

export const editBetween = (before, after) => ({
  add_indicators: without(after.indicators, before.indicators),
  remove_indicators: without(before.indicators, after.indicators),
  ...drawingEdit(before.drawings, after.drawings),
});

export function editDrawings(drawings, { put_drawings: put, remove_drawings: removed }) {
  const kept = drawings.filter(({ id }) => !removed.includes(id));
  return [...new Map([...kept, ...put].map(drawing => [drawing.id, drawing])).values()];
}

/** A new indicator takes a removed one's place, so that changing a period keeps its colour and pane. */
export function editIndicators(indicators, { add_indicators: added, remove_indicators: removed }) {
  const arriving = without([...new Set(added)], indicators);
  const leaving = without(removed, added);
  const replaced = indicators.flatMap(spec => (leaving.includes(spec) ? arriving.splice(0, 1) : spec));
  return [...replaced, ...arriving];
}

/** One edit that does what `first` and then `second` do. */
export const combineEdits = (first, second) => ({
  add_indicators: editIndicators(first.add_indicators, second),
  remove_indicators: [...without(first.remove_indicators, second.add_indicators), ...second.remove_indicators],
  put_drawings: editDrawings(first.put_drawings, second),
  remove_drawings: [...without(first.remove_drawings, idsOf(second.put_drawings)), ...second.remove_drawings],
});
