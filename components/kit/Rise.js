// Eases its content into place when it appears.
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

const RISE_MS = 180;

export function Rise({ from = 24, style, ...rest }) {
  const [translateY] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const motion = Animated.timing(translateY, {
      toValue: 0,
      duration: RISE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return motion.stop;
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}
