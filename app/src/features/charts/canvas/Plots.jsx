import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { bandPath, barPaths, candlePaths, dotsPath, linePath, rulesPath, volumePaths } from './paths';

// Only curves are smoothed. Everything else lies on whole pixels, where smoothing costs time and changes nothing.
const SMOOTH = { shapeRendering: 'auto' };

function UpAndDown({ paths, opacity = 1, testID }) {
  const { colors } = useTheme();
  return (
    <G testID={testID}>
      <Path d={paths.up} fill={colors.chartUp} fillOpacity={opacity} />
      <Path d={paths.down} fill={colors.chartDown} fillOpacity={opacity} />
    </G>
  );
}

function PriceLine({ frame }) {
  const { colors } = useTheme();
  const { candles, price, first, last } = frame;
  const color = candles[last].close >= candles[first].close ? colors.chartUp : colors.chartDown;
  const line = linePath(frame, price, slot => candles[slot]?.close);
  return (
    <G testID="chart-line">
      <Path d={`${line}V${price.height}H${frame.xOf(first)}z`} fill={color} fillOpacity={0.08} />
      <Path d={line} fill="none" stroke={color} strokeWidth={1.75} strokeLinejoin="round" {...SMOOTH} />
    </G>
  );
}

function Study({ frame, pane, study: { indicator, series, colors } }) {
  const readers = indicator.plots.map(
    ({ shift }, line) =>
      slot =>
        series[line][slot - shift],
  );

  function draw({ style }, line) {
    if (style === 'bars') return <UpAndDown key={line} paths={barPaths(frame, pane, readers[line])} opacity={0.55} />;
    const isDots = style === 'dots';
    return (
      <Path
        key={line}
        d={(isDots ? dotsPath : linePath)(frame, pane, readers[line])}
        fill="none"
        stroke={colors[line]}
        strokeWidth={isDots ? 3 : 1}
        strokeLinecap={isDots ? 'round' : 'butt'}
        strokeLinejoin="bevel"
        {...SMOOTH}
      />
    );
  }

  const [upper, lower] = indicator.fill ?? [];
  return (
    <G testID={`indicator-${indicator.id}`}>
      {indicator.fill && (
        <Path d={bandPath(frame, pane, readers[upper], readers[lower])} fill={colors[upper]} fillOpacity={0.08} />
      )}
      {indicator.plots.map(draw)}
    </G>
  );
}

function zonePath({ guides, yOf }, width) {
  return guides.length === 2 ? `M0 ${Math.round(yOf(guides[0]))}H${width}V${Math.round(yOf(guides[1]))}H0z` : '';
}

/** The price, its volume and the indicators. */
export const Plots = memo(function Plots({ frame, style }) {
  const { colors } = useTheme();
  const { panes, price, plotWidth } = frame;
  const rules = panes.flatMap(pane =>
    pane === price
      ? pane.ticks.map(pane.yOf)
      : [pane.top, ...(pane.guides.length === 1 ? [pane.yOf(pane.guides[0])] : [])],
  );
  return (
    <Svg width={plotWidth} height={frame.plotHeight} shapeRendering="crispEdges">
      <Path d={panes.map(pane => zonePath(pane, plotWidth)).join('')} fill={colors.panel} />
      <Path d={rulesPath(rules, plotWidth)} stroke={colors.divider} strokeOpacity={0.7} />
      <UpAndDown paths={volumePaths(frame)} opacity={0.35} testID="chart-volume" />
      {style === 'line' ? <PriceLine frame={frame} /> : <UpAndDown paths={candlePaths(frame)} testID="chart-candles" />}
      {panes.flatMap(pane =>
        pane.studies.map(study => <Study key={study.spec} frame={frame} pane={pane} study={study} />),
      )}
    </Svg>
  );
});
