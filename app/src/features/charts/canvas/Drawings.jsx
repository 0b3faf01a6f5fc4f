import { memo } from 'react';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';
import { pathThrough } from '../../../shared/graphics/plotting';
import { fonts, useTheme } from '../../../theme';

const pathOf = ({ points }) => pathThrough(points.map(({ x, y }) => [x, y]));

/** An outline in the page's colour keeps the words readable over candles. */
function Label({
  label: {
    points: [{ x, y }],
    text,
    align,
  },
  color,
}) {
  const { colors } = useTheme();
  const place = { x, y, textAnchor: align, fontSize: 11, fontFamily: fonts.medium };
  return (
    <>
      <Text {...place} fill={colors.page} stroke={colors.page} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...place} fill={color}>
        {text}
      </Text>
    </>
  );
}

export function Shapes({ shapes, color }) {
  const { colors } = useTheme();
  const ofKind = kind => shapes.filter(shape => shape.kind === kind);
  const lines = isGuide =>
    ofKind('line')
      .filter(line => line.isGuide === isGuide)
      .map(pathOf)
      .join('');
  return (
    <>
      {ofKind('area').map((area, index) => (
        <Path
          key={index}
          d={`${pathOf(area)}z`}
          fill={colors[area.tone] ?? color}
          fillOpacity={area.tone ? 0.18 : 0.1}
        />
      ))}
      <Path d={lines(true)} fill="none" stroke={color} strokeOpacity={0.5} />
      <Path d={lines(false)} fill="none" stroke={color} strokeWidth={1.5} strokeLinecap="round" />
      {ofKind('label').map((label, index) => (
        <Label key={index} label={label} color={color} />
      ))}
    </>
  );
}

export function Handles({ points, radius, color }) {
  const { colors } = useTheme();
  return points.map(({ x, y }, index) => (
    <Circle key={index} cx={x} cy={y} r={radius} fill={colors.page} stroke={color} strokeWidth={1.5} />
  ));
}

export const Drawings = memo(function Drawings({ projected, selectedId, width, height }) {
  const { colors } = useTheme();
  return (
    <Svg width={width} height={height}>
      {projected.map(({ drawing, shapes, handles }) => (
        <G key={drawing.id ?? 'draft'} testID={drawing.id ? `drawing-${drawing.tool}` : undefined}>
          <Shapes shapes={shapes} color={colors.link} />
          {(!drawing.id || drawing.id === selectedId) && <Handles points={handles} radius={5} color={colors.link} />}
        </G>
      ))}
    </Svg>
  );
});
