// Briefly covers the place of the last tap, so that a second one reaches no tab, field or key there.
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_REACH as REACH, useLastTap } from './doubleTap.js';

// In a browser, the press would take the focus from a field that the first tap opened.
const keepFocus = (event) => event.preventDefault();

export function DoubleTapShield() {
  const tap = useLastTap((last) => last.fresh && last.tap);
  if (!tap) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.frame]}>
      <View
        onStartShouldSetResponder={() => true}
        onMouseDown={keepFocus}
        style={[styles.shield, { left: tap.x - REACH, top: tap.y - REACH }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
