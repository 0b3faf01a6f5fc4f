import { CHARACTER_WIDTH } from '@brolga/core/charts/shapes';
import { clamp } from '@brolga/core/charts/viewport';
import { INTERVAL_MS, isIntraday } from '@brolga/core/market/candles';
import { fonts } from '../../../theme';
import { formatCandleTime } from './figures';
import { slotAt } from './frame';

const TAG_HEIGHT = 18;
const PIXELS_PER_TIME_LABEL = 76;
const HALF_TIME_LABEL = 26;
const CANDLES_PER_LABEL = [1, 2, 3, 5, 10, 15, 20, 30, 60];

const texts = (labels, color, align, font = fonts.regular) => ({ kind: 'texts', labels, color, align, font, size: 11 });
const across = (y, width) => [0, Math.round(y) + 0.5, width, Math.round(y) + 0.5];

/** A figure on a filled tab, centred on `y`. */
const tag = ({ x, y, width, text }, { fill, ink }) => [
  { kind: 'tab', box: [x, y - TAG_HEIGHT / 2, width, TAG_HEIGHT], radius: 4, color: fill },
  texts([{ x: x + width / 2, y: y + 4, text }], ink, 'center', fonts.semibold),
];

const axisTag = ({ plotWidth, axisWidth }, y, text, look) =>
  tag({ x: plotWidth + 4, y, width: axisWidth - 4, text }, look);

function labelledSlots({ candles, spacing, first, lastSlot, interval }) {
  const step = CANDLES_PER_LABEL.find(count => count * spacing >= PIXELS_PER_TIME_LABEL);
  // Counting from the newest candle keeps each label on its candle when older history arrives.
  const pastRoundTime = isIntraday(interval) ? (candles.at(-1).ts / INTERVAL_MS[interval]) % step : 0;
  const anchor = candles.length - 1 - Math.floor(pastRoundTime);
  const slots = [];
  for (let slot = anchor + Math.floor((first - anchor) / step) * step; slot <= lastSlot; slot += step) {
    if (slot >= 0) slots.push(slot);
  }
  return slots;
}

function timeLabels(frame, formatTick) {
  const { xOf, timeAt, plotWidth, plotHeight } = frame;
  const slots = labelledSlots(frame);
  const times = slots.map(timeAt);
  return slots.flatMap((slot, index) => {
    const x = Math.round(xOf(slot));
    const fits = x > HALF_TIME_LABEL && x < plotWidth;
    return fits ? { x, y: plotHeight + 16, text: formatTick(times[index], times[index - 1]) } : [];
  });
}

const valueLabels = ({ panes, width }) =>
  panes.flatMap(({ ticks, yOf, format }) =>
    ticks.map(value => ({ x: width - 6, y: Math.round(yOf(value)) + 4, text: format(value) })),
  );

function lastPrice(frame, colors) {
  const { open, close } = frame.candles.at(-1);
  const { yOf, height, format } = frame.price;
  const fill = close >= open ? colors.buy : colors.sell;
  const y = clamp(yOf(close), TAG_HEIGHT / 2, height - TAG_HEIGHT / 2);
  return [
    { kind: 'lines', lines: y === yOf(close) ? [across(y, frame.plotWidth)] : [], color: fill, dash: [3, 3] },
    ...axisTag(frame, Math.round(y), format(close), { fill, ink: colors.onSide }),
  ];
}

export const axisMarks = (frame, { formatTick, colors }) => [
  texts(valueLabels(frame), colors.muted, 'right'),
  texts(timeLabels(frame, formatTick), colors.muted, 'center'),
  ...lastPrice(frame, colors),
];

export function crosshairMarks(frame, pointer, colors) {
  const { plotWidth, plotHeight } = frame;
  const { y } = pointer;
  const slot = slotAt(frame, pointer);
  const x = Math.floor(frame.xOf(slot)) + 0.5;
  const pane = frame.panes.findLast(({ top }) => top <= y);
  const text = formatCandleTime(frame.timeAt(slot), frame.interval);
  const width = text.length * CHARACTER_WIDTH + 8;
  const look = { fill: colors.text, ink: colors.page };
  return [
    ...[[x, 0, x, plotHeight], across(y, plotWidth)].map(line => ({
      kind: 'lines',
      lines: [line],
      color: colors.outline,
      dash: [4, 3],
    })),
    ...axisTag(frame, Math.max(y, 9), pane.format(pane.valueAt(y)), look),
    ...tag({ x: clamp(x - width / 2, 0, frame.width - width), y: plotHeight + 12, width, text }, look),
  ];
}
