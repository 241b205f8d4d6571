import { Modal } from 'react-native';

/** Covers the whole window, including any sheet that is open. */
export default function TopmostModal({ label, onRequestClose, children }) {
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}
