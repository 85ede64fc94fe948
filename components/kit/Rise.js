// Eases its content into place when it appears.
import { Animated } from 'react-native';
import { useEaseIn } from '../../hooks/useEaseIn.js';

const RISE_MS = 180;

export function Rise({ from = 24, style, ...rest }) {
  const translateY = useEaseIn(RISE_MS).interpolate({ inputRange: [0, 1], outputRange: [from, 0] });
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...rest} />;
}
