import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers the whole window. iOS cannot present a Modal while another one is open, so this uses a window overlay. */
export default function TopmostModal({ label, onRequestClose, children }) {
  // The keyboard has its own window, above the overlay.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <FullWindowOverlay>
      <View
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onRequestClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </FullWindowOverlay>
  );
}
