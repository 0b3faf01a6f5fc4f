import { expect, it } from 'vitest';
import { wrapLegend } from './wrapLegend.js';

const wrap = (...groups) =>
  wrapLegend(
    groups.map(widths => widths.map(width => ({ width }))),
    100,
    { words: 4, groups: 12 },
  ).map(({ x, line }) => `${line}:${x}`);

it('moves a whole group to the next line', () => {
  expect(wrap([20, 20], [20, 20], [10, 10])).toEqual(['0:0', '0:24', '0:56', '0:80', '1:0', '1:14']);
});

it('breaks a group that no line can hold', () => {
  expect(wrap([10], [60, 30, 30])).toEqual(['0:0', '1:0', '1:64', '2:0']);
});
