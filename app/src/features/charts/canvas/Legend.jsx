import { formatCompact } from '@brolga/core/format';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Dot, Row, Text } from '../../../shared';
import { formatReading } from './figures';
import { priceAxisFor } from './frame';

const PRICES = ['open', 'high', 'low', 'close'];

export const titleOf = ({ indicator, values }) => [indicator.id, ...values].join(' ');

const Figure = props => <Text variant="caption" tone="muted" numeric maxFontSizeMultiplier={1.3} {...props} />;

function Readings({ study, slot, format }) {
  return (
    <Row gap={4} wrap testID={`legend-${study.indicator.id}`} style={styles.readings}>
      <Figure>{titleOf(study)}</Figure>
      {study.indicator.plots.map(({ shift }, line) => {
        const value = study.series[line][slot - shift];
        return (
          <Row key={line} gap={3}>
            <Dot size={6} color={study.colors[line]} />
            <Figure tone="text">{Number.isFinite(value) ? format(value) : '–'}</Figure>
          </Row>
        );
      })}
    </Row>
  );
}

/** Each indicator's value at the crosshair, or at the newest candle. `paneTop` is where the first own pane begins. */
export const Legend = memo(function Legend({ candles, studies, slot, paneTop, paneHeight, width }) {
  const { t } = useTranslation('charts');
  const { formatPrice } = priceAxisFor(candles);
  const candle = candles[slot];
  const shown = candle ? slot : candles.length - 1;
  return (
    <>
      <View style={[styles.legend, { width }]}>
        {candle && (
          <Figure testID="chart-readout">
            {t('readout', {
              ...Object.fromEntries(PRICES.map(name => [name, formatPrice(candle[name])])),
              volume: formatCompact(candle.volume),
            })}
          </Figure>
        )}
        {studies
          .filter(study => study.indicator.isOverPrice)
          .map(study => (
            <Readings key={study.spec} study={study} slot={shown} format={formatPrice} />
          ))}
      </View>
      {studies
        .filter(study => !study.indicator.isOverPrice)
        .map((study, index) => (
          <View key={study.spec} style={[styles.legend, { width, top: paneTop + index * paneHeight }]}>
            <Readings study={study} slot={shown} format={formatReading} />
          </View>
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  legend: { position: 'absolute', flexDirection: 'row', flexWrap: 'wrap', paddingTop: 3, columnGap: 12 },
  readings: { flexShrink: 1 },
});
