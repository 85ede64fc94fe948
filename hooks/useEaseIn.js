// An animated value that eases from 0 to 1 each time something is shown.
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

export function useEaseIn(duration, shown = true) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    progress.setValue(0);
    if (!shown) return undefined;
    const motion = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    });
    motion.start();
    return motion.stop;
  }, [progress, duration, shown]);
  return progress;
}
