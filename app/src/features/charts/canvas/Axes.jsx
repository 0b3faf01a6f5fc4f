import { clamp } from '@brolga/core/charts/viewport';
import { INTERVAL_MS, isIntraday } from '@brolga/core/market/candles';
import { memo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { fonts, useTheme } from '../../../theme';
import { formatTimeTick } from './figures';
import { useFrame } from './frameContext';
import { rulesPath } from './paths';

const TAG_HEIGHT = 18;
const PIXELS_PER_TIME_LABEL = 76;
const HALF_TIME_LABEL = 26;
const CANDLES_PER_LABEL = [1, 2, 3, 5, 10, 15, 20, 30, 60];

// Text is laid out afresh whenever it is given a new place, and not when a group around it moves.
const Moved = ({ x = 0, y = 0, ...group }) => <G transform={`translate(${x} ${y})`} {...group} />;

const Tab = memo(function Tab({ width, fill, ink, text }) {
  return (
    <>
      <Rect y={-TAG_HEIGHT / 2} width={width} height={TAG_HEIGHT} rx={4} fill={fill} />
      <Text x={width / 2} y={4} textAnchor="middle" fontSize={11} fontFamily={fonts.semibold} fill={ink}>
        {text}
      </Text>
    </>
  );
});

/** A figure on a filled tab, centred on `y`. */
export const Tag = memo(function Tag({ x, y, testID, ...tab }) {
  return (
    <Moved x={x} y={y} testID={testID}>
      <Tab {...tab} />
    </Moved>
  );
});

export const AxisTag = ({ frame, ...tag }) => <Tag x={frame.plotWidth + 4} width={frame.axisWidth - 4} {...tag} />;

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

const TimeLabel = memo(function TimeLabel({ x, ts, tsBefore, interval }) {
  return (
    <Text x={x} textAnchor="middle">
      {formatTimeTick(ts, tsBefore, interval)}
    </Text>
  );
});

/** Each label keeps its distance from the newest candle, so a pan moves them all as one. */
function TimeLabels() {
  const frame = useFrame();
  const { candles, spacing, xOf, timeAt, interval, plotWidth, plotHeight } = frame;
  const newest = candles.length - 1;
  const slots = labelledSlots(frame);
  const times = slots.map(timeAt);
  const fits = x => x > HALF_TIME_LABEL && x < plotWidth;
  return (
    <Moved x={Math.round(xOf(newest))} y={plotHeight + 16} testID="chart-times">
      {slots.map(
        (slot, index) =>
          fits(Math.round(xOf(slot))) && (
            <TimeLabel
              key={slot}
              x={Math.round((slot - newest) * spacing)}
              ts={times[index]}
              tsBefore={times[index - 1]}
              interval={interval}
            />
          ),
      )}
    </Moved>
  );
}

const ValueText = memo(function ValueText({ value, format }) {
  return <Text textAnchor="end">{format(value)}</Text>;
});

const ValueLabel = memo(function ValueLabel({ x, y, ...text }) {
  return (
    <Moved x={x} y={y}>
      <ValueText {...text} />
    </Moved>
  );
});

function ValueLabels() {
  const { panes, width } = useFrame();
  return panes.flatMap(({ ticks, yOf, format }, pane) =>
    ticks.map(value => (
      <ValueLabel key={`${pane} ${value}`} x={width - 6} y={Math.round(yOf(value)) + 4} value={value} format={format} />
    )),
  );
}

function LastPrice() {
  const { colors } = useTheme();
  const frame = useFrame();
  const { open, close } = frame.candles.at(-1);
  const { yOf, height, format } = frame.price;
  const fill = close >= open ? colors.buy : colors.sell;
  const y = clamp(yOf(close), TAG_HEIGHT / 2, height - TAG_HEIGHT / 2);
  const look = { fill, ink: colors.onSide };
  return (
    <>
      {y === yOf(close) && <Path d={rulesPath([y], frame.plotWidth)} stroke={fill} strokeDasharray="3 3" />}
      <AxisTag frame={frame} y={Math.round(y)} text={format(close)} testID="chart-last-price" {...look} />
    </>
  );
}

export const Axes = memo(function Axes({ width, height }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height}>
      <G fontSize={11} fontFamily={fonts.regular} fill={colors.muted}>
        <ValueLabels />
        <TimeLabels />
      </G>
      <LastPrice />
    </Svg>
  );
});
