// Anything that can be pressed: at least a glove wide, dimmed under the finger, deaf to a double tap.
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../constants/measures.js';
import { onFirstTap } from './doubleTap.js';

export function Tap({ label, role = 'button', style, onPress, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={onPress && onFirstTap(onPress)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});
