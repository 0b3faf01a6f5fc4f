import { readSpec } from '@brolga/core/charts/indicatorSpec';
import { EMPTY_LAYOUT } from '@brolga/core/charts/layout';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../hooks';
import { LazyBoundary, lazyNamed, openPath, pathTo } from '../../navigation';
import { Banner, EmptyState, QueryView, useKit } from '../../shared';
import { ChartCanvas } from './canvas/ChartCanvas';
import { ChartSkeleton } from './ChartSkeleton';
import { ChartToolbar } from './ChartToolbar';
import { DrawingBar } from './DrawingBar';
import { DrawingSheet } from './DrawingSheet';
import { IndicatorSheet } from './IndicatorSheet';
import { useCandles, useChartInterval } from './queries';
import { useDrawingEditor } from './useDrawingEditor';
import { useLayout } from './useLayout';
import { useLiveCandles } from './useLiveCandles';
import { useSize } from './useSize';
import { useSplitTime } from './useSplitTime';

const NoteSheet = lazyNamed(() => import('./NoteSheet'), 'NoteSheet');

// An indicator over the prices adds a line to their legend, and any other adds a pane.
const addedHeight = spec => (readSpec(spec).indicator.isOverPrice ? 15 : 70);

function LiveCanvas({ history, instrument, interval, splitTime, ...canvas }) {
  const { t } = useTranslation('charts');
  const candles = useLiveCandles(history, instrument, interval, splitTime);
  if (candles.length === 0)
    return <EmptyState icon="chart-line-variant" title={t('empty.title')} message={t('empty.message')} />;
  const canFetchOlder = history.hasNextPage && !history.isFetching && !history.isError;
  return (
    <ChartCanvas
      candles={candles}
      interval={interval}
      instrument={instrument}
      label={t('description', { symbol: instrument.symbol, interval })}
      onNearStart={canFetchOlder ? () => history.fetchNextPage({ cancelRefetch: false }) : undefined}
      {...canvas}
    />
  );
}

function Trouble({ history, saved }) {
  const { t } = useTranslation('charts');
  const { isOffline } = useKit();
  const say = (message, onPress) => (
    <Banner
      tone="neutral"
      icon="cloud-off-outline"
      message={message}
      action={isOffline ? undefined : { title: t('retry'), onPress }}
    />
  );
  if (saved.saveProblem) return say(t('unsaved', { reason: saved.saveProblem }), saved.retry);
  if (isOffline || !history.data) return null;
  if (saved.didNotLoad) return say(t('layoutFailed'), saved.retry);
  if (history.isRefetchError) return say(t('refreshFailed'), () => history.refetch());
  return history.isFetchNextPageError && say(t('olderFailed'), () => history.fetchNextPage());
}

export function ChartPanel({ instrument, height, isFullScreen }) {
  const [interval, setInterval] = useChartInterval();
  const [style, setStyle] = usePreference('chartStyle', 'candles');
  const [size, measuring] = useSize();
  const [sheet, setSheet] = useState(null);
  const history = useCandles(instrument.symbol, interval);
  const splitTime = useSplitTime(instrument.symbol);
  const saved = useLayout(instrument.symbol);
  const { indicators, drawings } = saved.layout ?? EMPTY_LAYOUT;
  const editor = useDrawingEditor(drawings, next => saved.change({ drawings: next }), saved.splitAt);

  const closeSheet = () => setSheet(null);
  const expand = () => openPath(pathTo.chart(instrument.symbol));

  return (
    <View style={!height && styles.fill}>
      {editor.isOpen ? (
        <DrawingBar editor={editor} onOpenTools={() => setSheet('tools')} />
      ) : (
        <ChartToolbar
          width={size.width}
          view={{ interval, setInterval, style, setStyle }}
          layout={saved.layout}
          onOpen={setSheet}
          onExpand={isFullScreen ? undefined : expand}
        />
      )}
      <View
        testID="chart-area"
        {...measuring}
        style={height ? { height: indicators.reduce((total, spec) => total + addedHeight(spec), height) } : styles.fill}
      >
        <View style={styles.plot}>
          <QueryView query={history} skeleton={<ChartSkeleton />} quiet>
            {() =>
              size.width === 0 ? (
                <ChartSkeleton />
              ) : (
                <LiveCanvas
                  key={interval}
                  history={history}
                  instrument={instrument}
                  interval={interval}
                  splitTime={splitTime}
                  style={style}
                  specs={indicators}
                  editor={editor}
                  isInScroller={Boolean(height)}
                  {...size}
                />
              )
            }
          </QueryView>
        </View>
      </View>
      <Trouble history={history} saved={saved} />
      {sheet === 'indicators' && (
        <IndicatorSheet specs={indicators} onChange={next => saved.change({ indicators: next })} onClose={closeSheet} />
      )}
      {sheet === 'tools' && <DrawingSheet editor={editor} onClose={closeSheet} />}
      <LazyBoundary>
        {editor.note && <NoteSheet note={editor.note} onSave={editor.put} onClose={editor.cancel} />}
      </LazyBoundary>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  plot: { position: 'absolute', inset: 0, justifyContent: 'center', overflow: 'hidden' },
});
