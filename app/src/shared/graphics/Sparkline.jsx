import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { extentOf, pathThrough, scaleOf, useMeasuredWidth } from './plotting';

/** A bare line, green if it ends higher than it began. It fills its parent's width. */
export function Sparkline({ values = [], height = 28, tone, style }) {
  const { colors } = useTheme();
  const [across, onLayout] = useMeasuredWidth();
  const numbers = values.map(Number);
  const x = scaleOf([0, numbers.length - 1], 1, across - 1);
  const y = scaleOf(extentOf(numbers), height - 2, 2);
  const direction = numbers[numbers.length - 1] < numbers[0] ? 'chartDown' : 'chartUp';
  return (
    <View aria-hidden onLayout={onLayout} style={[{ height }, style]}>
      {numbers.length > 1 && across > 0 && (
        <Svg width={across} height={height} style={{ position: 'absolute' }}>
          <Path
            d={pathThrough(numbers.map((value, index) => [x(index), y(value)]))}
            fill="none"
            stroke={colors[tone ?? direction]}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
}
