import { useState } from 'react';

/** Maps a value in `[low, high]` to a position between `from` and `to`. A flat range maps to the middle. */
export const scaleOf =
  ([low, high], from, to) =>
  value =>
    high === low ? (from + to) / 2 : from + ((value - low) / (high - low)) * (to - from);

export const extentOf = values => [
  values.reduce((low, value) => Math.min(low, value), Infinity),
  values.reduce((high, value) => Math.max(high, value), -Infinity),
];

/** An SVG path through `[x, y]` points. A `stepped` one holds each value until the next. */
export const pathThrough = (points, stepped) =>
  points
    .map(([x, y], index) => {
      if (index > 0 && stepped) return `H${x.toFixed(1)}V${y.toFixed(1)}`;
      return `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');

/** Round values, in about `steps` even steps, that take in the whole range. */
export function ticksAround([low, high], steps = 4) {
  const rough = (high - low || Math.abs(high) || 1) / steps;
  const magnitude = 10 ** Math.floor(Math.log10(rough));
  const step = magnitude * [1, 2, 2.5, 5, 10].find(multiple => multiple * magnitude >= rough);
  const first = Math.floor(low / step);
  const count = Math.max(Math.ceil(high / step) - first, 1) + 1;
  return Array.from({ length: count }, (_, index) => Number(((first + index) * step).toPrecision(12)));
}

export const seriesColor = (colors, index) => colors.series[index % colors.series.length];

/** Gives a view's width, and the `onLayout` that measures it. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  return [width, event => setWidth(event.nativeEvent.layout.width)];
}
