import { View } from 'react-native';

export function Gradient({ from, to, style }) {
  return <View style={[{ backgroundImage: `linear-gradient(to bottom right, ${from}, ${to})` }, style]} />;
}
