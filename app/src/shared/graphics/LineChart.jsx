import { formatCompact } from '@brolga/core/format';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { fonts, space, useTheme } from '../../theme';
import { Stack } from '../basics/layout';
import { Legend } from './allocation';
import { extentOf, pathThrough, scaleOf, seriesColor, ticksAround, useMeasuredWidth } from './plotting';
import { useChartReader } from './useChartReader';

const AXIS_WIDTH = 54;
const AXIS_HEIGHT = 24;
const TOP = 16;

const nearest = (points, x) =>
  points.reduce((best, point) => (Math.abs(point.x - x) < Math.abs(best.x - x) ? point : best));

/** The stretches of a line between its gaps. */
function runsOf(points) {
  const runs = [[]];
  for (const point of points) {
    if (point.y === null) runs.push([]);
    else runs.at(-1).push(point);
  }
  return runs.filter(run => run.length > 0);
}

function Run({ line, places, floor }) {
  const [[left, top]] = places;
  if (places.length === 1) return <Circle cx={left} cy={top} r={2.5} fill={line.color} />;
  const path = pathThrough(places, line.stepped);
  return (
    <>
      {line.area && <Path d={`${path}V${floor}H${left}Z`} fill={line.color} fillOpacity={0.1} />}
      <Path
        d={path}
        fill="none"
        stroke={line.color}
        strokeWidth={2}
        strokeLinejoin="round"
        strokeDasharray={line.dashed ? '4 4' : undefined}
      />
    </>
  );
}

/**
 * Lines over shared axes. `series` are `{ label, points: [{ x, y }], color, area, dashed, stepped }`, where a null `y`
 * is a gap, and `markers` are labelled uprights, `{ x, label }`. The values at a picked place show in the legend, or in
 * a `Readout` above the chart, which gets them as `readings` and has the last ones while nothing is picked.
 */
export function LineChart({
  label,
  series,
  markers = [],
  height = 180,
  formatX = String,
  formatValue = formatCompact,
  hidesScale,
  Readout,
}) {
  const { t } = useTranslation('kit');
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();

  const lines = series
    .map((line, index) => ({
      ...line,
      color: line.color ?? seriesColor(colors, index),
      points: line.points.map(point => ({ x: Number(point.x), y: point.y === null ? null : Number(point.y) })),
    }))
    .filter(line => line.points.length > 0);
  const points = lines.flatMap(line => line.points);
  const stops = [...new Set(points.map(point => point.x))].sort((a, b) => a - b);
  const span = extentOf(stops);
  const [right, bottom] = [width - AXIS_WIDTH, height - AXIS_HEIGHT];
  const x = scaleOf(span, 1, right);
  // A pick takes the place of the markers, so they come back as the finger lifts.
  const [picked, reader] = useChartReader(stops.map(x), { keepsTouch: markers.length === 0 });
  const values = points.map(point => point.y).filter(value => value !== null);
  if (values.length === 0) return null;

  const ticks = ticksAround(extentOf(values));
  const y = scaleOf(extentOf(ticks), bottom, TOP);
  const floor = Math.min(Math.max(y(0), TOP), bottom);
  const isPicked = picked !== null;
  const stop = stops.at(picked ?? -1);
  const readings = lines.map(line => {
    const point = nearest(line.points, stop);
    return {
      ...point,
      label: line.label,
      color: line.color,
      note: point.y === null ? t('notKnown') : formatValue(point.y),
    };
  });
  const uprights = isPicked ? [{ x: stop, label: formatX(stop) }] : markers;
  const lettering = { fill: colors.muted, fontSize: 11, fontFamily: fonts.regular };
  const anchorAt = position => (position < 40 ? 'start' : 'middle');

  return (
    <Stack gap={space.xs}>
      {Readout && <Readout readings={readings} />}
      <View
        {...reader}
        aria-label={label}
        aria-valuetext={[formatX(stop), ...readings.map(reading => `${reading.label} ${reading.note}`)].join(', ')}
        onLayout={onLayout}
        style={{ height, touchAction: 'pan-y' }}
      >
        {width > AXIS_WIDTH && (
          <Svg width={width} height={height} style={{ position: 'absolute', pointerEvents: 'none' }}>
            {ticks.map(tick => (
              <Fragment key={tick}>
                <Line
                  x1={0}
                  x2={right}
                  y1={y(tick)}
                  y2={y(tick)}
                  stroke={tick === 0 ? colors.outline : colors.divider}
                />
                <SvgText x={width} y={y(tick) + 4} textAnchor="end" {...lettering}>
                  {hidesScale ? '' : formatCompact(tick)}
                </SvgText>
              </Fragment>
            ))}
            {span.map((value, end) => (
              <SvgText key={end} x={end ? right : 0} y={height - 5} textAnchor={end ? 'end' : 'start'} {...lettering}>
                {formatX(value)}
              </SvgText>
            ))}
            {uprights.map(marker => (
              <Fragment key={marker.label}>
                <Line
                  x1={x(marker.x)}
                  x2={x(marker.x)}
                  y1={TOP}
                  y2={bottom}
                  stroke={colors.outline}
                  strokeDasharray="2 3"
                />
                <SvgText x={x(marker.x)} y={TOP - 5} textAnchor={anchorAt(x(marker.x))} {...lettering}>
                  {marker.label}
                </SvgText>
              </Fragment>
            ))}
            {lines.map((line, index) =>
              runsOf(line.points).map(run => (
                <Run
                  key={`${index} ${run[0].x}`}
                  line={line}
                  places={run.map(point => [x(point.x), y(point.y)])}
                  floor={floor}
                />
              )),
            )}
            {readings.map(
              (reading, index) =>
                isPicked &&
                reading.y !== null && (
                  <Circle key={index} cx={x(reading.x)} cy={y(reading.y)} r={3.5} fill={reading.color} />
                ),
            )}
          </Svg>
        )}
      </View>
      {!Readout && <Legend parts={isPicked ? readings : lines} />}
    </Stack>
  );
}
