// Yellow corners round the place to aim at. They ease in when the camera starts.
import { Animated, StyleSheet, View } from 'react-native';
import { VIEWFINDER_YELLOW } from '../../constants/palette.js';
import { useEaseIn } from '../../hooks/useEaseIn.js';

const EASE_IN_MS = 450;

// One corner, turned a quarter more at each place.
const PLACES = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
].map((place, n) => ({ ...place, transform: [{ rotate: `${n * 90}deg` }] }));

export function Brackets({ shown }) {
  const opacity = useEaseIn(EASE_IN_MS, shown);
  const scale = opacity.interpolate({ inputRange: [0, 1], outputRange: [1.2, 1] });
  return (
    <Animated.View style={[styles.square, { opacity, transform: [{ scale }] }]}>
      {PLACES.map((place, n) => (
        <View key={n} style={[styles.corner, place]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  square: { width: 250, height: 250, flexShrink: 1, pointerEvents: 'none' },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: 16,
    borderColor: VIEWFINDER_YELLOW,
  },
});
