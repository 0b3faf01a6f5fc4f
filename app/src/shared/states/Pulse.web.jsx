import { StyleSheet, View } from 'react-native';

/** In a browser Animated renders on every frame, which keeps interrupting React's work on the screen being waited for. */
export function Pulse({ style, ...rest }) {
  return <View style={[style, styles.pulse]} {...rest} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ '50%': { opacity: 0.45 } }],
    animationDuration: '1200ms',
    animationIterationCount: 'infinite',
  },
});
