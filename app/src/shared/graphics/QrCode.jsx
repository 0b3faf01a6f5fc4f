import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';

const SIDE = 208;
const QUIET_ZONE = 4;

/** Black on white in either theme, which is what every scanner reads. */
export function QrCode({ text, label }) {
  const { data, size } = encode(text, { border: QUIET_ZONE });
  const squares = data.flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill="white" />
        <Path d={squares.join('')} fill="black" />
      </Svg>
    </View>
  );
}
