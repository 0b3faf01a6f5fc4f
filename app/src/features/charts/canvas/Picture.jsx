import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';

const ANCHORS = { center: 'middle', right: 'end' };

// Marks of one colour share one path, so a frame changes a dozen elements however many candles are in view.
const boxPath = ([left, top, width, height]) => `M${left} ${top}h${width}v${height}H${left}z`;
const linePath = line => `M${line.map(place => Math.round(place * 10) / 10).join(' ')}`;

const KINDS = {
  boxes: ({ boxes, color, opacity }) => <Path d={boxes.map(boxPath).join('')} fill={color} fillOpacity={opacity} />,
  areas: ({ lines, color, opacity }) => <Path d={lines.map(linePath).join('')} fill={color} fillOpacity={opacity} />,
  lines: ({ lines, color, width = 1, isRound, dash }) => (
    <Path
      d={lines.map(linePath).join('')}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap={isRound ? 'round' : 'butt'}
      strokeLinejoin={isRound ? 'round' : 'bevel'}
      strokeDasharray={dash}
    />
  ),
  tab: ({ box: [x, y, width, height], radius, color }) => (
    <Rect x={x} y={y} width={width} height={height} rx={radius} fill={color} />
  ),
  texts: ({ labels, color, align, font, size }) => (
    <G fontSize={size} fontFamily={font} fill={color}>
      {labels.map(({ x, y, text }, index) => (
        <Text key={index} x={x} y={y} textAnchor={ANCHORS[align]}>
          {text}
        </Text>
      ))}
    </G>
  ),
};

const Layer = memo(function Layer({ marks, width, height }) {
  return (
    <Svg width={width} height={height} style={styles.layer}>
      {marks.map(({ kind, ...mark }, index) => {
        const Mark = KINDS[kind];
        return <Mark key={index} {...mark} />;
      })}
    </Svg>
  );
});

/** Draws the `layers` of `useLayers`. */
export const Picture = ({ layers }) => layers.map((layer, index) => <Layer key={index} {...layer} />);

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
