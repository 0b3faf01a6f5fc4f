import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../../theme';
import { useFrame } from './frameContext';
import { bandPath, barPaths, candlePaths, dotsPath, linePath, rulesPath, volumePaths } from './paths';

// Only curves are smoothed. Everything else lies on whole pixels, where smoothing costs time and changes nothing.
const SMOOTH = { shapeRendering: 'auto' };

function UpAndDown({ paths, opacity = 1 }) {
  const { colors } = useTheme();
  return (
    <>
      <Path d={paths.up} fill={colors.chartUp} fillOpacity={opacity} />
      <Path d={paths.down} fill={colors.chartDown} fillOpacity={opacity} />
    </>
  );
}

const Volume = () => <UpAndDown paths={volumePaths(useFrame())} opacity={0.35} />;
const Candles = () => <UpAndDown paths={candlePaths(useFrame())} />;

function PriceLine() {
  const frame = useFrame();
  const { colors } = useTheme();
  const { candles, price, first, last } = frame;
  const color = candles[last].close >= candles[first].close ? colors.chartUp : colors.chartDown;
  const line = linePath(frame, price, slot => candles[slot]?.close);
  return (
    <>
      <Path d={`${line}V${price.height}H${frame.xOf(first)}z`} fill={color} fillOpacity={0.08} />
      <Path d={line} fill="none" stroke={color} strokeWidth={1.75} strokeLinejoin="round" {...SMOOTH} />
    </>
  );
}

function Study({ study }) {
  const { indicator, series, colors } = study;
  const frame = useFrame();
  const pane = frame.panes.find(({ studies }) => studies.includes(study));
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
    <>
      {indicator.fill && (
        <Path d={bandPath(frame, pane, readers[upper], readers[lower])} fill={colors[upper]} fillOpacity={0.08} />
      )}
      {indicator.plots.map(draw)}
    </>
  );
}

function zonePath({ guides, yOf }, width) {
  return guides.length === 2 ? `M0 ${Math.round(yOf(guides[0]))}H${width}V${Math.round(yOf(guides[1]))}H0z` : '';
}

function Grid() {
  const { colors } = useTheme();
  const { panes, price, plotWidth } = useFrame();
  const rules = panes.flatMap(pane =>
    pane === price
      ? pane.ticks.map(pane.yOf)
      : [pane.top, ...(pane.guides.length === 1 ? [pane.yOf(pane.guides[0])] : [])],
  );
  return (
    <>
      <Path d={panes.map(pane => zonePath(pane, plotWidth)).join('')} fill={colors.panel} />
      <Path d={rulesPath(rules, plotWidth)} stroke={colors.divider} strokeOpacity={0.7} />
    </>
  );
}

/** The price, its volume and the indicators. */
export const Plots = memo(function Plots({ studies, style, width, height }) {
  return (
    <Svg width={width} height={height} shapeRendering="crispEdges">
      <Grid />
      <G testID="chart-volume">
        <Volume />
      </G>
      <G testID={`chart-${style}`}>{style === 'line' ? <PriceLine /> : <Candles />}</G>
      {studies.map(study => (
        <G key={study.spec} testID={`indicator-${study.indicator.id}`}>
          <Study study={study} />
        </G>
      ))}
    </Svg>
  );
});
