// Covers the page for a prompt. The modal traps focus and closes on Escape.
import { Modal, StyleSheet, View } from 'react-native';

export function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {/* The focus starts here and not on a button, which a gauge's next Enter would press. */}
      <View tabIndex={-1} style={styles.cover}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  cover: { flex: 1, outlineStyle: 'none' },
});
