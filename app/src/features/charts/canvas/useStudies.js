import { createStudy } from '@brolga/core/charts/study';
import { candleTime, isIntraday } from '@brolga/core/market/candles';
import copyDeeply from '@ungap/structured-clone';
import { useMemo } from 'react';
import * as library from 'trading-signals';
import { useTheme } from '../../../theme';

// trading-signals calls this global, which React Native does not define.
globalThis.structuredClone ??= copyDeeply;

// Places in the theme's series. Green is left out, since it means a rise.
const OVER_PRICE_COLORS = [1, 2, 5, 6, 7, 3];
const OWN_PANE_COLORS = [0, 1, 2];

/** VWAP starts again each trading day, or each year on a chart of days. */
const anchorFor = (interval, market) =>
  isIntraday(interval) ? ts => candleTime(ts, '1D', market) : ts => new Date(ts).getUTCFullYear();

/** The active indicators, each with its `series` and a colour for each. */
export function useStudies({ specs, candles, interval, market }) {
  const { colors } = useTheme();
  const running = useMemo(
    () => specs.map(spec => createStudy(library, spec, anchorFor(interval, market))),
    [specs, interval, market],
  );

  return useMemo(() => {
    let taken = 0;
    const nextColor = () => colors.series[OVER_PRICE_COLORS[taken++ % OVER_PRICE_COLORS.length]];

    function colorsOf({ plots, isOverPrice, isBand }) {
      if (isBand) return Array(plots.length).fill(nextColor());
      if (isOverPrice) return plots.map(nextColor);
      return plots.map(({ style }, line) => (style === 'bars' ? colors.outline : colors.series[OWN_PANE_COLORS[line]]));
    }

    return running.map(study => ({ ...study, series: study.update(candles), colors: colorsOf(study.indicator) }));
  }, [running, candles, colors]);
}
