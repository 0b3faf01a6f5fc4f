import { formatCompact } from '@brolga/core/format';
import { Fragment, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { fonts, space, useTheme } from '../../theme';
import { Stack } from '../basics/layout';
import { Legend } from './allocation';
import { extentOf, pathThrough, scaleOf, seriesColor, ticksAround, useMeasuredWidth } from './plotting';

const AXIS_WIDTH = 54;
const AXIS_HEIGHT = 24;
const TOP = 16;

const nearest = (points, x) =>
  points.reduce((best, point) => (Math.abs(point.x - x) < Math.abs(best.x - x) ? point : best));

/**
 * Lines over shared axes. `series` are `{ label, points: [{ x, y }], color, area, dashed, stepped }`, and `markers`
 * are labelled uprights, `{ x, label }`. Pointing at the chart reads its values out in the legend.
 */
export function LineChart({
  label,
  series,
  markers = [],
  height = 180,
  formatX = String,
  formatValue = formatCompact,
}) {
  const { colors } = useTheme();
  const [width, onLayout] = useMeasuredWidth();
  const [pointer, setPointer] = useState(null);

  const lines = series
    .map((line, index) => ({
      ...line,
      color: line.color ?? seriesColor(colors, index),
      points: line.points.map(point => ({ x: Number(point.x), y: Number(point.y) })),
    }))
    .filter(line => line.points.length > 0);
  if (lines.length === 0) return null;

  const points = lines.flatMap(line => line.points);
  const span = extentOf(points.map(point => point.x));
  const ticks = ticksAround(extentOf(points.map(point => point.y)));
  const [right, bottom] = [width - AXIS_WIDTH, height - AXIS_HEIGHT];
  const x = scaleOf(span, 1, right);
  const y = scaleOf(extentOf(ticks), bottom, TOP);
  const floor = Math.min(Math.max(y(0), TOP), bottom);
  const picked = pointer !== null && lines.map(line => nearest(line.points, scaleOf([1, right], ...span)(pointer)));
  const uprights = picked ? [{ x: picked[0].x, label: formatX(picked[0].x) }] : markers;
  const lettering = { fill: colors.muted, fontSize: 11, fontFamily: fonts.regular };
  const anchorAt = position => (position < 40 ? 'start' : 'middle');

  return (
    <Stack gap={space.xs}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={onLayout}
        onPointerMove={event => setPointer(event.nativeEvent.offsetX)}
        onPointerLeave={() => setPointer(null)}
        onTouchMove={event => setPointer(event.nativeEvent.locationX ?? pointer)}
        onTouchEnd={() => setPointer(null)}
        style={{ height }}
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
                  {formatCompact(tick)}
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
            {lines.map((line, index) => {
              const path = pathThrough(
                line.points.map(point => [x(point.x), y(point.y)]),
                line.stepped,
              );
              const dot = picked ? picked[index] : line.points.length === 1 && line.points[0];
              return (
                <Fragment key={index}>
                  {line.area && (
                    <Path d={`${path}V${floor}H${x(line.points[0].x)}Z`} fill={line.color} fillOpacity={0.1} />
                  )}
                  <Path
                    d={path}
                    fill="none"
                    stroke={line.color}
                    strokeWidth={2}
                    strokeLinejoin="round"
                    strokeDasharray={line.dashed ? '4 4' : undefined}
                  />
                  {dot && <Circle cx={x(dot.x)} cy={y(dot.y)} r={3.5} fill={line.color} />}
                </Fragment>
              );
            })}
          </Svg>
        )}
      </View>
      <Legend parts={lines.map((line, index) => ({ ...line, note: picked && formatValue(picked[index].y) }))} />
    </Stack>
  );
}
