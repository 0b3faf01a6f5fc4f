import { expect, test } from 'vitest';
import { combineEdits, editBetween, editDrawings, editIndicators } from './layoutEdits.js';
import { drawingAfterSplit } from './splitDrawings.js';

const level = (id, price, ts = 0) => ({ id, tool: 'horizontal_line', points: [{ ts, price }] });

test("a run of offline changes applies over another device's, once or twice", () => {
  const steps = [
    { indicators: ['SMA(9)', 'OBV'], drawings: [level('a', 1), level('b', 2)] },
    { indicators: ['SMA(20)', 'OBV'], drawings: [level('a', 1), level('c', 3)] },
    { indicators: ['SMA(50)', 'OBV'], drawings: [level('a', 1), level('b', 4)] },
  ];
  const edit = combineEdits(editBetween(steps[0], steps[1]), editBetween(steps[1], steps[2]));
  const apply = ([indicators, drawings]) => [editIndicators(indicators, edit), editDrawings(drawings, edit)];
  const merged = apply([
    ['SMA(9)', 'RSI(14)'],
    [level('a', 7), level('b', 2), level('z', 9)],
  ]);
  expect(merged).toEqual([
    ['SMA(50)', 'RSI(14)'],
    [level('a', 7), level('b', 4), level('z', 9)],
  ]);
  expect(apply(merged)).toEqual(merged);
});

test.each([
  ['saved by 1.0.0', undefined, level('a', 200), 50],
  ['made before prices moved', 50, level('a', 52), 13],
  ['at the old price while they moved', 150, level('a', 200, 150), 50],
  ['at the new price while they moved', 150, level('a', 52), 52],
  ['made afterwards', 250, level('a', 52), 52],
  ['made afterwards, far above the market', 250, level('a', 200, 250), 200],
  ['made afterwards, on a candle that was not yet rescaled', 250, level('a', 200), 50],
])('a late split and a drawing %s', (name, asOf, drawing, price) => {
  const split = { ratio: { from: 1, to: 4 }, price: '50', newPricesFrom: new Date(100), repricedAt: new Date(200) };
  expect(drawingAfterSplit({ ...drawing, as_of: asOf }, split).points[0].price).toBe(price);
});
