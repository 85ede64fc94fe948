// Covers the page for a prompt. The modal traps focus and closes on Escape.
import { Modal } from 'react-native';

export function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
