// Covers the app for a prompt. It is no native modal, since iOS would then refuse to present a
// print or share sheet until that had finished closing.
import { StyleSheet, View } from 'react-native';
import { useAndroidBack } from '../../hooks/useAndroidBack.js';

export function Overlay({ label, onClose, children }) {
  useAndroidBack(onClose);
  return (
    <View
      aria-modal
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
