// Covers the app for a prompt. It is no native modal, since iOS would then refuse to present a
// print or share sheet until that had finished closing.
import { useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export function Overlay({ label, onClose, children }) {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => listener.remove();
  }, [onClose]);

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
