import { useMemo } from 'react';
import { useTheme } from '../../../theme';
import { axisMarks, crosshairMarks } from './axisMarks';
import { timeTickFormatter } from './figures';
import { plotMarks } from './plotMarks';

/** The chart's picture from the back to the front. Each layer is `marks` within a `width` and `height`. */
export function useLayers({ frame, studies, style, pointer, legend }) {
  const { colors } = useTheme();
  const { width, height, plotWidth, plotHeight, interval } = frame;
  const formatTick = useMemo(() => timeTickFormatter(interval), [interval]);
  const plots = useMemo(() => plotMarks(frame, { studies, style, colors }), [frame, studies, style, colors]);
  const axes = useMemo(() => axisMarks(frame, { formatTick, colors }), [frame, formatTick, colors]);
  return useMemo(
    () => [
      { marks: plots, width: plotWidth, height: plotHeight },
      { marks: axes, width, height },
      ...(pointer ? [{ marks: crosshairMarks(frame, pointer, colors), width, height }] : []),
      ...(legend ? [{ marks: legend, width, height }] : []),
    ],
    [plots, axes, legend, frame, pointer, colors, width, height, plotWidth, plotHeight],
  );
}
