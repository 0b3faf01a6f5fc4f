import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import mark from '../../../assets/mark.json';
import { useTheme } from '../../theme';

// Reeds that are also a chart's candles: where each stands, and the top and length of its head.
const REEDS = [
  [22, 150, 18],
  [42, 136, 22],
  [62, 143, 14],
  [82, 122, 26],
  [244, 104, 28],
  [264, 112, 18],
  [284, 84, 34],
  [304, 62, 30],
];
const WATERLINE = 196;

/** A brolga wading at sunrise. */
export function Wetland({ height }) {
  const { colors, isDark } = useTheme();
  const ink = colors.series[0];
  return (
    <Svg aria-hidden width="100%" height={height} viewBox="0 0 326 220">
      <Circle cx={163} cy={104} r={66} fill={colors.accent} opacity={isDark ? 0.55 : 1} />
      {REEDS.map(([x, top, length]) => (
        <G key={x} fill={colors.accent}>
          <Rect x={x - 0.75} y={top - 10} width={1.5} height={WATERLINE - top + 10} />
          <Rect x={x - 4} y={top} width={8} height={length} rx={3} />
        </G>
      ))}
      <Path
        d={`M4 ${WATERLINE}H322M104 205H222M136 214H190`}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinecap="round"
      />
      <G transform="translate(68 6) scale(1.9)">
        <Path d={mark.legs} fill="none" stroke={ink} strokeWidth={1.7} strokeLinecap="round" strokeLinejoin="round" />
        <Path d={mark.body} fill={ink} />
        <Path d={mark.hood} fill={colors.chartDown} />
      </G>
    </Svg>
  );
}
