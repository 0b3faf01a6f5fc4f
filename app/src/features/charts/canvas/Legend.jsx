import { formatCompact } from '@brolga/core/format';
import { createContext, memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dot, Row, Text } from '../../../shared';
import { formatReading } from './figures';

const PRICES = ['open', 'high', 'low', 'close'];

export const titleOf = ({ indicator, values }) => [indicator.id, ...values].join(' ');

export const LEGEND_GAPS = { top: 3, groups: 12, words: 4, dot: 3, dotSize: 6 };
export const LEGEND_MOST_SCALE = 1.3;

export function readingOf({ indicator, series }, line, slot, format) {
  const value = series[line][slot - indicator.plots[line].shift];
  return Number.isFinite(value) ? format(value) : '–';
}

export const pricesOf = (candle, format, t) =>
  t('readout', {
    ...Object.fromEntries(PRICES.map(name => [name, format(candle[name])])),
    volume: formatCompact(candle.volume),
  });

const Figure = props => (
  <Text variant="caption" tone="muted" numeric maxFontSizeMultiplier={LEGEND_MOST_SCALE} {...props} />
);

// Only the words follow the crosshair. The views around them are left as they are.
const ShownSlot = createContext(0);

const Reading = ({ study, line, format }) => readingOf(study, line, useContext(ShownSlot), format);
const Prices = ({ candles, format, t }) => pricesOf(candles[useContext(ShownSlot)], format, t);

function Readings({ study, format }) {
  return (
    <Row gap={LEGEND_GAPS.words} wrap testID={`legend-${study.indicator.id}`} style={styles.readings}>
      <Figure>{titleOf(study)}</Figure>
      {study.colors.map((color, line) => (
        <Row key={line} gap={LEGEND_GAPS.dot}>
          <Dot size={LEGEND_GAPS.dotSize} color={color} />
          <Figure tone="text">
            <Reading study={study} line={line} format={format} />
          </Figure>
        </Row>
      ))}
    </Row>
  );
}

const Rows = memo(function Rows({ candles, studies, formatPrice, showsPrices, paneTop, paneHeight, width, isPainted }) {
  const { t } = useTranslation('charts');
  const look = [styles.legend, isPainted && styles.unseen, { width }];
  return (
    <>
      <View style={look}>
        {showsPrices && (
          <Figure testID="chart-readout">
            <Prices candles={candles} format={formatPrice} t={t} />
          </Figure>
        )}
        {studies
          .filter(study => study.indicator.isOverPrice)
          .map(study => (
            <Readings key={study.spec} study={study} format={formatPrice} />
          ))}
      </View>
      {studies
        .filter(study => !study.indicator.isOverPrice)
        .map((study, index) => (
          <View key={study.spec} style={[look, { top: paneTop + index * paneHeight }]}>
            <Readings study={study} format={formatReading} />
          </View>
        ))}
    </>
  );
});

/** Each indicator's value at the crosshair's `slot`, or at the newest candle. `paneTop` is where the first own pane begins. */
export function Legend({ candles, slot, ...rows }) {
  const isOnCandle = Boolean(candles[slot]);
  return (
    <ShownSlot value={isOnCandle ? slot : candles.length - 1}>
      <Rows candles={candles} showsPrices={isOnCandle} {...rows} />
    </ShownSlot>
  );
}

const styles = StyleSheet.create({
  legend: {
    position: 'absolute',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: LEGEND_GAPS.top,
    columnGap: LEGEND_GAPS.groups,
  },
  unseen: { opacity: 0 },
  readings: { flexShrink: 1 },
});
