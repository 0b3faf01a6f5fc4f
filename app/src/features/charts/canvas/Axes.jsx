import { clamp } from '@brolga/core/charts/viewport';
import { INTERVAL_MS, isIntraday } from '@brolga/core/market/candles';
import { memo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { fonts, useTheme } from '../../../theme';
import { formatTimeTicks } from './figures';
import { rulesPath } from './paths';

const TAG_HEIGHT = 18;
const PIXELS_PER_TIME_LABEL = 76;
const HALF_TIME_LABEL = 26;
const CANDLES_PER_LABEL = [1, 2, 3, 5, 10, 15, 20, 30, 60];

/** A figure on a filled tab, centred on `y`. */
export function Tag({ x, y, width, fill, ink, testID, children }) {
  return (
    <G testID={testID}>
      <Rect x={x} y={y - TAG_HEIGHT / 2} width={width} height={TAG_HEIGHT} rx={4} fill={fill} />
      <Text x={x + width / 2} y={y + 4} textAnchor="middle" fontSize={11} fontFamily={fonts.semibold} fill={ink}>
        {children}
      </Text>
    </G>
  );
}

export const AxisTag = ({ frame, ...tag }) => <Tag x={frame.plotWidth + 4} width={frame.axisWidth - 4} {...tag} />;

function timeTicks({ candles, spacing, first, lastSlot, xOf, timeAt, interval, plotWidth }) {
  const step = CANDLES_PER_LABEL.find(count => count * spacing >= PIXELS_PER_TIME_LABEL);
  // Counting from the newest candle keeps each label on its candle when older history arrives.
  const pastRoundTime = isIntraday(interval) ? (candles.at(-1).ts / INTERVAL_MS[interval]) % step : 0;
  const anchor = candles.length - 1 - Math.floor(pastRoundTime);
  const slots = [];
  for (let slot = anchor + Math.floor((first - anchor) / step) * step; slot <= lastSlot; slot += step) {
    if (slot >= 0) slots.push(slot);
  }
  return formatTimeTicks(slots.map(timeAt), interval)
    .map((text, index) => ({ text, x: Math.round(xOf(slots[index])) }))
    .filter(({ x }) => x > HALF_TIME_LABEL && x < plotWidth);
}

function LastPrice({ frame }) {
  const { colors } = useTheme();
  const { open, close } = frame.candles.at(-1);
  const { yOf, height, format } = frame.price;
  const fill = close >= open ? colors.buy : colors.sell;
  const y = clamp(yOf(close), TAG_HEIGHT / 2, height - TAG_HEIGHT / 2);
  return (
    <>
      {y === yOf(close) && <Path d={rulesPath([y], frame.plotWidth)} stroke={fill} strokeDasharray="3 3" />}
      <AxisTag frame={frame} y={Math.round(y)} fill={fill} ink={colors.onSide} testID="chart-last-price">
        {format(close)}
      </AxisTag>
    </>
  );
}

export const Axes = memo(function Axes({ frame }) {
  const { colors } = useTheme();
  const values = frame.panes.flatMap(({ ticks, yOf, format }) =>
    ticks.map(value => ({ y: Math.round(yOf(value)) + 4, text: format(value) })),
  );
  return (
    <Svg width={frame.width} height={frame.height}>
      <G fontSize={11} fontFamily={fonts.regular} fill={colors.muted}>
        {values.map(({ y, text }, index) => (
          <Text key={index} x={frame.width - 6} y={y} textAnchor="end">
            {text}
          </Text>
        ))}
        <G testID="chart-times">
          {timeTicks(frame).map(({ x, text }, index) => (
            <Text key={index} x={x} y={frame.plotHeight + 16} textAnchor="middle">
              {text}
            </Text>
          ))}
        </G>
      </G>
      <LastPrice frame={frame} />
    </Svg>
  );
});
