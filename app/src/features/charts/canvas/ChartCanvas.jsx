import { DAY_MS, HOUR_MS, MINUTE_MS } from '@brolga/core/calendar/dates';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Slot } from '../../../navigation';
import { IconButton } from '../../../shared';
import { makeStyles } from '../../../theme';
import { Axes } from './Axes';
import { createControls } from './createControls';
import { Crosshair } from './Crosshair';
import { anchorAt, project } from './drawingGeometry';
import { Drawings } from './Drawings';
import { buildFrame, priceAxisFor } from './frame';
import { Legend } from './Legend';
import { Plots } from './Plots';
import { useChartGesture } from './useChartGesture';
import { useMouseAndKeys } from './useMouseAndKeys';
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

/** Draws at least one candle at a given size, and handles every gesture on it. */
export function ChartCanvas({ candles, specs, interval, instrument, style, editor, label, onNearStart, ...box }) {
  const { width, height, isInScroller } = box;
  const { t } = useTranslation('charts');
  const styles = useStyles();
  const [pointer, setPointer] = useState(null);
  const [moving, setMoving] = useState(null);
  const [levels, setLevels] = useState();
  const studies = useStudies({ specs, candles, interval, market: instrument.market });
  const [viewport, camera] = useViewport({ candles, width: width - priceAxisFor(candles).axisWidth });
  const frame = useMemo(
    () => buildFrame({ candles, studies, interval, viewport, width, height, levels }),
    [candles, studies, interval, viewport, width, height, levels],
  );
  const projected = useProjected({ frame, editor, moving, pointer });

  const scene = useRef(null);
  const surface = useRef(null);
  const controls = useMemo(() => createControls(scene), []);
  useLayoutEffect(() => {
    scene.current = { frame, projected, editor, camera, pointer, setPointer, setMoving };
    if (frame.first < FETCH_AHEAD) onNearStart?.();
  }, [frame, projected, editor, camera, pointer, onNearStart]);
  const leavesScrolling = Boolean(isInScroller) && !editor.tool && !editor.selected;
  const gesture = useChartGesture(controls, leavesScrolling);
  useMouseAndKeys(surface, controls, leavesScrolling);

  const slot = pointer ? Math.round(frame.positionAt(pointer.x)) : undefined;
  const { plotWidth, price, panes } = frame;
  const touchSurface = useMemo(
    () => (
      <GestureDetector gesture={gesture} touchAction={leavesScrolling ? 'pan-y' : 'none'}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <View ref={surface} accessible role="img" aria-label={label} tabIndex={0} style={styles.surface} />
        </View>
      </GestureDetector>
    ),
    [gesture, leavesScrolling, label, styles],
  );

  return (
    <View style={{ width, height }}>
      <View aria-hidden style={styles.layer}>
        <Plots frame={frame} style={style} />
        <View style={styles.layer}>
          <Axes frame={frame} />
        </View>
        {projected.length > 0 && (
          <View style={styles.layer}>
            <Drawings projected={projected} selectedId={editor.selectedId} width={plotWidth} height={price.height} />
          </View>
        )}
        <View style={styles.layer}>{pointer && <Crosshair frame={frame} slot={slot} y={pointer.y} />}</View>
      </View>
      <Legend
        candles={candles}
        studies={studies}
        slot={slot}
        paneTop={price.height}
        paneHeight={panes[1]?.height}
        width={plotWidth}
      />
      {touchSurface}
      {/* The account's lines would be in the way of a drawing. */}
      {!editor.isOpen && <Slot name="chart.levels" instrument={instrument} frame={frame} onPrices={setLevels} />}
      {viewport.back > 1 && (
        <IconButton
          icon="chevron-double-right"
          label={t('showLatest')}
          onPress={camera.showLatest}
          style={[styles.latest, { left: plotWidth - 52, top: price.height - 52 }]}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  surface: { flex: 1, outlineOffset: -2 },
  latest: { position: 'absolute', backgroundColor: colors.field },
}));
