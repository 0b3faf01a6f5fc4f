import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { animateTo } from '../motion';

const PULSE = { duration: 1200, isInteraction: false };

export function Pulse({ style, ...rest }) {
  const [phase] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const pulse = Animated.loop(animateTo(phase, 1, PULSE));
    pulse.start();
    return () => pulse.stop();
  }, [phase]);
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.45, 1] });
  return <Animated.View style={[style, { opacity }]} {...rest} />;
}
