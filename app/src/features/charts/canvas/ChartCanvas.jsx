import { DAY_MS, HOUR_MS, MINUTE_MS } from '@brolga/core/calendar/dates';
import { memo, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Slot } from '../../../navigation';
import { AfterPaint, IconButton } from '../../../shared';
import { makeStyles } from '../../../theme';
import { createControls } from './createControls';
import { anchorAt, project } from './drawingGeometry';
import { Drawings } from './Drawings';
import { buildFrame, priceAxisFor, slotAt } from './frame';
import { FrameContext } from './frameContext';
import { Legend } from './Legend';
import { Picture } from './Picture';
import { Surface } from './Surface';
import { useLayers } from './useLayers';
import { useLegend } from './useLegend';
import { useLegendHeights } from './useLegendHeights';
import { useStudies } from './useStudies';
import { useViewport } from './useViewport';

// Older history is fetched this many candles early, so that indicators have warmed up before they come into view.
const FETCH_AHEAD = 200;
const SPAN_UNITS = [
  ['days', DAY_MS],
  ['hours', HOUR_MS],
  ['minutes', MINUTE_MS],
];

function useProjected({ frame, editor, moving, pointer }) {
  const { t } = useTranslation('charts');
  const { drawings, tool, placed } = editor;
  const next = tool && pointer;
  return useMemo(() => {
    function span(count, ms) {
      const [unit, size] = SPAN_UNITS.find(([, length]) => ms >= 2 * length) ?? SPAN_UNITS.at(-1);
      return `${t('span.candles', { count })}, ${t(`span.${unit}`, { count: Math.round(ms / size) })}`;
    }
    const draft = tool ? [{ tool: tool.id, points: next ? [...placed, anchorAt(frame, next)] : placed }] : [];
    const shown = [...drawings.map(drawing => (drawing.id === moving?.id ? moving : drawing)), ...draft];
    return shown.map(drawing => project(frame, drawing, span));
  }, [frame, drawings, tool, placed, moving, next, t]);
}

const Levels = memo(function Levels(props) {
  return <Slot name="chart.levels" {...props} />;
});

const LatestButton = memo(function LatestButton({ onPress, left, top }) {
  const { t } = useTranslation('charts');
  const styles = useStyles();
  return (
    <IconButton
      icon="chevron-double-right"
      label={t('showLatest')}
      onPress={onPress}
      style={[styles.latest, { left, top }]}
    />
  );
});

/** Draws at least one candle at a given size, and handles every gesture on it. */
export function ChartCanvas({ candles, specs, interval, instrument, style, editor, label, onNearStart, ...box }) {
  const { width, height, isInScroller } = box;
  const styles = useStyles();
  const [pointer, setPointer] = useState(null);
  const [moving, setMoving] = useState(null);
  const [levels, setLevels] = useState();
  const studies = useStudies({ specs, candles, interval, market: instrument.market });
  const priceAxis = useMemo(() => priceAxisFor(candles), [candles]);
  const plotWidth = width - priceAxis.axisWidth;
  const [viewport, camera] = useViewport({ candles, width: plotWidth });
  const legendHeights = useLegendHeights({ studies, priceLength: priceAxis.priceLength, width: plotWidth });
  const frame = useMemo(
    () => buildFrame({ candles, priceAxis, studies, interval, viewport, width, height, legendHeights, levels }),
    [candles, priceAxis, studies, interval, viewport, width, height, legendHeights, levels],
  );
  const legend = useLegend({ frame, slot: pointer ? slotAt(frame, pointer) : undefined });
  const layers = useLayers({ frame, studies, style, pointer, legend: legend.marks });
  const projected = useProjected({ frame, editor, moving, pointer });

  const scene = useRef(null);
  const controls = useMemo(() => createControls(scene), []);
  useLayoutEffect(() => {
    scene.current = { frame, projected, editor, camera, pointer, setPointer, setMoving };
    if (frame.first < FETCH_AHEAD) onNearStart?.();
  }, [frame, projected, editor, camera, pointer, onNearStart]);
  const leavesScrolling = Boolean(isInScroller) && !editor.tool && !editor.selected;

  const { price, panes } = frame;
  return (
    <View style={{ width, height }}>
      <FrameContext value={frame}>
        <View aria-hidden style={styles.picture}>
          <Picture layers={layers} width={width} height={height} />
          {projected.length > 0 && (
            <View style={styles.picture}>
              <Drawings projected={projected} selectedId={editor.selectedId} width={plotWidth} height={price.height} />
            </View>
          )}
        </View>
        <Legend
          candles={candles}
          studies={studies}
          slot={legend.slot}
          isPainted={Boolean(legend.marks)}
          formatPrice={priceAxis.formatPrice}
          paneTop={price.height}
          paneHeight={panes[1]?.height}
          width={plotWidth}
        />
        <AfterPaint>
          <Surface controls={controls} leavesScrolling={leavesScrolling} label={label} />
          {/* The account's lines would be in the way of a drawing. */}
          {!editor.isOpen && <Levels instrument={instrument} onPrices={setLevels} />}
        </AfterPaint>
        {viewport.back > 1 && (
          <LatestButton onPress={camera.showLatest} left={plotWidth - 52} top={price.height - 52} />
        )}
      </FrameContext>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  picture: { position: 'absolute', top: 0, left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  latest: { position: 'absolute', backgroundColor: colors.field },
}));
