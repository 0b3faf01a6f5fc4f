import { View } from 'react-native';

/** react-native-linear-gradient for the browser. */
export default function LinearGradient({
  colors,
  locations,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...props
}) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const stops = colors.map((color, index) => (locations ? `${color} ${locations[index] * 100}%` : color));
  return <View {...props} style={[style, { backgroundImage: `linear-gradient(${angle}rad, ${stops.join(', ')})` }]} />;
}
