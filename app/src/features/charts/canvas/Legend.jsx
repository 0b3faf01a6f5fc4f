import { formatCompact } from '@brolga/core/format';
import { createContext, memo, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dot, Row, Text } from '../../../shared';
import { formatReading } from './figures';

const PRICES = ['open', 'high', 'low', 'close'];

export const titleOf = ({ indicator, values }) => [indicator.id, ...values].join(' ');

const Figure = props => <Text variant="caption" tone="muted" numeric maxFontSizeMultiplier={1.3} {...props} />;

// Only the words follow the crosshair. The views around them are left as they are.
const ShownSlot = createContext(0);

function Reading({ values, shift, format }) {
  const value = values[useContext(ShownSlot) - shift];
  return Number.isFinite(value) ? format(value) : '–';
}

function Prices({ candles, format, t }) {
  const candle = candles[useContext(ShownSlot)];
  return t('readout', {
    ...Object.fromEntries(PRICES.map(name => [name, format(candle[name])])),
    volume: formatCompact(candle.volume),
  });
}

function Readings({ study, format }) {
  return (
    <Row gap={4} wrap testID={`legend-${study.indicator.id}`} style={styles.readings}>
      <Figure>{titleOf(study)}</Figure>
      {study.indicator.plots.map(({ shift }, line) => (
        <Row key={line} gap={3}>
          <Dot size={6} color={study.colors[line]} />
          <Figure tone="text">
            <Reading values={study.series[line]} shift={shift} format={format} />
          </Figure>
        </Row>
      ))}
    </Row>
  );
}

const Rows = memo(function Rows({ candles, studies, formatPrice, showsPrices, paneTop, paneHeight, width }) {
  const { t } = useTranslation('charts');
  return (
    <>
      <View style={[styles.legend, { width }]}>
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
          <View key={study.spec} style={[styles.legend, { width, top: paneTop + index * paneHeight }]}>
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
  legend: { position: 'absolute', flexDirection: 'row', flexWrap: 'wrap', paddingTop: 3, columnGap: 12 },
  readings: { flexShrink: 1 },
});
