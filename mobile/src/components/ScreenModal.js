import { useIsFocused } from '@react-navigation/native';
import { Modal } from 'react-native';
import { ModalToasts } from './Toasts';

/**
 * An edge-to-edge Modal that shows toasts. It is hidden while its screen is not focused, so that it cannot cover a
 * screen that opens above, such as an accepted call.
 */
export default function ScreenModal({ visible = true, children, ...modalProps }) {
  const isFocused = useIsFocused();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      visible={visible && isFocused}
      {...modalProps}
    >
      {children}
      <ModalToasts />
    </Modal>
  );
}
