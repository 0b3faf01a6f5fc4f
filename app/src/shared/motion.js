import { Animated, Platform } from 'react-native';

const STANDARD_MS = 200;

/** The kit's one timing. Browsers have no native driver. */
export const animateTo = (value, toValue, options) =>
  Animated.timing(value, { toValue, duration: STANDARD_MS, useNativeDriver: Platform.OS !== 'web', ...options });
