import { expect, it } from 'vitest';
import { fitLabels, placeLevels, priceDraggedTo, stretchedTo } from './levels.js';

// From 200 at the top to 100 at the bottom.
const PLOT = { width: 300, height: 400, legendHeight: 18, yOf: price => (200 - price) * 4, valueAt: y => 200 - y / 4 };
const LABEL = { width: 150, height: 44 };
const SHARE = { market: 'US', class: 'share' };

const place = (...prices) =>
  placeLevels(
    prices.map(price => ({ price })),
    PLOT,
    LABEL,
  );

it('sets close labels side by side, and leaves out one that would cover another', () => {
  expect(place('150', '151', '152', '120')).toMatchObject([
    { y: 200, x: 0, edge: null },
    { x: 150 },
    { x: null },
    { y: 320, x: 0 },
  ]);
});

it('keeps a level that is off the scale at its edge, the nearest first', () => {
  expect(place('10', '90', '50', '300')).toMatchObject([
    { edge: 'below', y: 388, x: null },
    { edge: 'below', x: 0 },
    { edge: 'below', x: 150 },
    { edge: 'above', y: 28, x: 0 },
  ]);
});

it('keeps labels below a legend of several lines', () => {
  expect(placeLevels([{ price: '195' }], { ...PLOT, legendHeight: 63 }, LABEL)).toMatchObject([
    { y: 73, edge: 'above' },
  ]);
});

it('widens labels where the plot allows, and otherwise marks those that would be cut short', () => {
  const levels = [
    { title: 'Target 0.01234567', figure: '104,250.00' },
    { title: 'Stop 10', figure: '190.00' },
  ];
  const tightAt = plotWidth => fitLabels(levels, plotWidth).levels.map(level => level.isTight);
  expect(tightAt(290)).toEqual([true, false]);
  expect(tightAt(800)).toEqual([false, false]);
  expect(fitLabels(levels, 290).width).toBe(145);
});

it('drags to a valid price, and never off the plot or to nothing', () => {
  expect(priceDraggedTo(200.333, PLOT, SHARE).price).toBe('149.92');
  expect(priceDraggedTo(200.333, PLOT, { market: 'CRYPTO', price_step: '0.5' }).price).toBe('149.5');
  expect(priceDraggedTo(9000, PLOT, SHARE)).toEqual({ y: 388, price: '103' });
  expect(priceDraggedTo(300, { ...PLOT, valueAt: () => -4 }, SHARE).price).toBe('0.0001');
});

it('stretches the scale for near levels only', () => {
  expect(stretchedTo([100, 110], [95, 105, 400])).toEqual([95, 110]);
});
