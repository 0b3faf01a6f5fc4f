import { wrapLegend } from '@brolga/core/charts/wrapLegend';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { typeScale } from '../../../theme';
import { formatReading } from './figures';
import { LEGEND_GAPS, LEGEND_MOST_SCALE, titleOf } from './Legend';

const DIGIT_WIDTH = 6.2;
// Such as "Vol 1.2M".
const VOLUME_LENGTH = 8;

const readingLength = ({ series }) =>
  Math.max(1, ...series.map(values => (Number.isFinite(values.at(-1)) ? formatReading(values.at(-1)).length : 0)));

function measure(studies, priceLength, width, scale) {
  const word = (length, extra = 0) => ({ width: length * DIGIT_WIDTH * scale + extra });
  const groupOf = study => {
    const length = study.indicator.isOverPrice ? priceLength : readingLength(study);
    const figure = word(length, LEGEND_GAPS.dotSize + LEGEND_GAPS.dot);
    return [word(titleOf(study).length), ...study.series.map(() => figure)];
  };
  const heightOf = groups =>
    LEGEND_GAPS.top + (wrapLegend(groups, width, LEGEND_GAPS).at(-1).line + 1) * typeScale.caption.lineHeight * scale;

  // The crosshair's prices keep their room, so that the scale does not jump when it appears.
  const prices = [...Array(4).fill(word(priceLength + 2)), word(VOLUME_LENGTH)];
  return [
    heightOf([prices, ...studies.filter(study => study.indicator.isOverPrice).map(groupOf)]),
    ...studies.filter(study => !study.indicator.isOverPrice).map(study => heightOf([groupOf(study)])),
  ];
}

/** About the room that each pane's legend takes once it has wrapped to `width`, the prices' pane first. */
export function useLegendHeights({ studies, priceLength, width }) {
  const scale = Math.min(useWindowDimensions().fontScale, LEGEND_MOST_SCALE);
  return useMemo(() => measure(studies, priceLength, width, scale), [studies, priceLength, width, scale]);
}
