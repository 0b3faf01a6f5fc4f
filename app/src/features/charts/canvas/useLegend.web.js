import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettled } from '../../../shared';
import { fonts, typeScale, useTheme } from '../../../theme';
import { pricesOf, readingOf, titleOf } from './Legend';

const { fontSize: size, lineHeight } = typeScale.caption;

function legendMarks({ candles, panes, price, plotWidth }, slot, { colors, t }) {
  const shown = candles[slot] ? slot : candles.length - 1;
  const ofPrices = () =>
    pricesOf(candles[slot], price.format, t)
      .split('  ')
      .map(text => ({ text, color: colors.muted }));
  const ofStudy = (study, format) => [
    { text: titleOf(study), color: colors.muted },
    ...study.colors.map((dot, line) => ({
      text: readingOf(study, line, shown, format),
      color: colors.text,
      dot,
    })),
  ];
  return panes.map(pane => ({
    kind: 'legend',
    groups: [
      ...(pane === price && candles[slot] ? [ofPrices()] : []),
      ...pane.studies.map(study => ofStudy(study, pane.format)),
    ],
    top: pane.top,
    width: plotWidth,
    font: fonts.regular,
    size,
    lineHeight,
  }));
}

/**
 * A browser's legend is painted with the chart, since laying the page out for its figures takes a quarter of a frame.
 * The views are then only for screen readers, and follow the crosshair's `slot` once it rests.
 */
export function useLegend({ frame, slot }) {
  const { colors } = useTheme();
  const { t } = useTranslation('charts');
  const marks = useMemo(() => legendMarks(frame, slot, { colors, t }), [frame, slot, colors, t]);
  return { marks, slot: useSettled(slot) };
}
