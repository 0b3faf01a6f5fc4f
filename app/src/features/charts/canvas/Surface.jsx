import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useChartGesture } from './useChartGesture';
import { useMouseAndKeys } from './useMouseAndKeys';

/** Takes a chart's touches, mouse and keys. It stays out of a pan's renders, each of which would set its gestures up again. */
export const Surface = memo(function Surface({ controls, leavesScrolling, label }) {
  const surface = useRef(null);
  const gesture = useChartGesture(controls, leavesScrolling);
  useMouseAndKeys(surface, controls, leavesScrolling);
  return (
    <GestureDetector gesture={gesture} touchAction={leavesScrolling ? 'pan-y' : 'none'}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View ref={surface} accessible role="img" aria-label={label} tabIndex={0} style={styles.surface} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({ surface: { flex: 1, outlineOffset: -2 } });
