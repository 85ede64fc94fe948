// Anything that can be pressed: at least a glove wide, and dimmed under the finger.
import { Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../../constants/measures.js';

export function Tap({ label, role = 'button', style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
});
