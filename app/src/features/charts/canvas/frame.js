import { stretchedTo } from '@brolga/core/charts/levels';
import { CHARACTER_WIDTH } from '@brolga/core/charts/shapes';
import { createTimeline } from '@brolga/core/charts/timeline';
import { placeCandles } from '@brolga/core/charts/viewport';
import { formatDecimal } from '@brolga/core/format';
import { INTERVAL_MS } from '@brolga/core/market/candles';
import { scaleOf, ticksAround } from '../../../shared/graphics/plotting';
import { formatReading, placesFor } from './figures';

const TIME_AXIS_HEIGHT = 24;
const TALLEST_STUDY = 110;
const VOLUME_SHARE = 0.14;
const PIXELS_PER_TICK = 44;

/** How prices are written, and the room that their axis needs. Both follow the latest price, so panning moves neither. */
export function priceAxisFor(candles) {
  const { close } = candles.at(-1);
  const places = placesFor(close);
  const formatPrice = value => formatDecimal(value, places);
  const priceLength = formatPrice(close).length;
  return { formatPrice, priceLength, axisWidth: Math.ceil(Math.max(priceLength, 6) * CHARACTER_WIDTH) + 18 };
}

function rangeOf(include) {
  let [low, high] = [Infinity, -Infinity];
  include(value => {
    if (!Number.isFinite(value)) return;
    if (value < low) low = value;
    if (value > high) high = value;
  });
  if (low > high) return [0, 1];
  // Rounding noise in a flat series must not be blown up into a shape.
  const size = Math.max(Math.abs(low), Math.abs(high)) || 1;
  return high - low > size * 1e-9 ? [low, high] : [low - size * 0.005, high + size * 0.005];
}

function includeStudies(studies, { first, lastSlot }, take) {
  for (const { indicator, series } of studies) {
    indicator.guides.forEach(take);
    indicator.plots.forEach(({ shift }, line) => {
      for (let slot = first; slot <= lastSlot; slot += 1) take(series[line][slot - shift]);
    });
  }
}

function paneOf({ top, height, above, below, range, guides = [], ...rest }) {
  const yOf = scaleOf(range, top + height - below, top + above);
  const valueAt = scaleOf([top + height - below, top + above], ...range);
  const round = ticksAround(range, Math.max(2, (height - above - below) / PIXELS_PER_TICK));
  const fits = value => yOf(value) > top + 8 && yOf(value) < top + height - Math.max(below / 2, 3);
  return { ...rest, top, height, yOf, valueAt, guides, ticks: (guides.length > 1 ? guides : round).filter(fits) };
}

/** Everything that places a chart's marks, worked out from the candles in view and the prices of any `levels`. */
export function buildFrame({ candles, priceAxis, studies, interval, viewport, levels = [], ...room }) {
  const { width, height, legendHeights } = room;
  const { formatPrice, axisWidth } = priceAxis;
  const plotWidth = width - axisWidth;
  const plotHeight = height - TIME_AXIS_HEIGHT;
  const placing = placeCandles(viewport, { width: plotWidth, count: candles.length });

  const overPrice = studies.filter(study => study.indicator.isOverPrice);
  const apart = studies.filter(study => !study.indicator.isOverPrice);
  const studyHeight = Math.floor(Math.min(TALLEST_STUDY, plotHeight / (apart.length + 3.5)));
  const priceHeight = plotHeight - apart.length * studyHeight;
  const volumeHeight = Math.round(priceHeight * VOLUME_SHARE);
  const legendHeight = Math.min(priceHeight / 2, legendHeights[0]);

  const traded = rangeOf(take => {
    for (let index = placing.first; index <= placing.last; index += 1) {
      take(candles[index].low);
      take(candles[index].high);
    }
    includeStudies(overPrice, placing, take);
  });
  const price = paneOf({
    top: 0,
    height: priceHeight,
    legendHeight,
    above: legendHeight + 12,
    below: volumeHeight + 12,
    studies: overPrice,
    format: formatPrice,
    range: stretchedTo(traded, levels),
  });
  const others = apart.map((study, index) =>
    paneOf({
      top: priceHeight + index * studyHeight,
      height: studyHeight,
      above: Math.min(legendHeights[index + 1] + 2, studyHeight / 2),
      below: 5,
      studies: [study],
      format: formatReading,
      guides: study.indicator.guides,
      range: rangeOf(take => includeStudies([study], placing, take)),
    }),
  );

  const timeline = createTimeline(candles, INTERVAL_MS[interval]);
  const sizes = { width, height, plotWidth, plotHeight, axisWidth, volumeHeight };
  return { ...placing, ...timeline, ...sizes, candles, interval, price, panes: [price, ...others] };
}

/** The candle under a point, which can be an empty slot beyond the history. */
export const slotAt = (frame, { x }) => Math.round(frame.positionAt(x));
