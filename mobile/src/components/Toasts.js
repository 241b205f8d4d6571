import { useEffect, useId, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { modalLayerMounted, modalLayerUnmounted, toastEnded } from '../store/slices/toasts';
import { COLUMN, useColors } from '../theme';
import Icon from './Icon';
import Txt from './Txt';

const ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' };

// Long enough to read slowly.
const getDisplayDurationMs = (text) => Math.max(3000, text.length * 80);

function Toast({ text, tone }) {
  const top = useSafeAreaInsets().top + 56;
  const backgroundColor = useColors().toast[tone];
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(opacity, { toValue: 1, duration: 200, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [opacity]);

  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [-20, 0] });
  return (
    <View style={[styles.layer, { top }]}>
      <Animated.View
        role={tone === 'error' ? 'alert' : 'status'}
        testID="toast"
        style={[styles.toast, { backgroundColor, opacity, transform: [{ translateY }] }]}
      >
        <Icon name={ICONS[tone]} color="onFill" />
        <Txt weight="600" color="onFill" style={styles.text}>
          {text}
        </Txt>
      </Animated.View>
    </View>
  );
}

/** Draws the current toast inside a Modal, which covers the app's root view. Only the topmost Modal draws it. */
export function ModalToasts() {
  const dispatch = useDispatch();
  const layerId = useId();
  const toast = useSelector(({ toasts }) => (toasts.modalLayerIds.at(-1) === layerId ? toasts.shown : null));

  useEffect(() => {
    dispatch(modalLayerMounted(layerId));
    return () => dispatch(modalLayerUnmounted(layerId));
  }, [dispatch, layerId]);

  return toast && <Toast key={toast.id} {...toast} />;
}

/** Announces and times the current toast, and draws it while no Modal is open. */
export default function Toasts() {
  const dispatch = useDispatch();
  const { shown: toast, modalLayerIds } = useSelector((state) => state.toasts);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dispatch(toastEnded()), getDisplayDurationMs(toast.text));
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  return toast && modalLayerIds.length === 0 && <Toast key={toast.id} {...toast} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 16, right: 16, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    width: '100%',
    maxWidth: COLUMN - 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 14,
    borderRadius: 14,
  },
  text: { flex: 1 },
});
