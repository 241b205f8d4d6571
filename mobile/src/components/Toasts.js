import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { toastEnded } from '../store/slices/toasts';
import { COLUMN, useColors } from '../theme';
import Icon from './Icon';
import Txt from './Txt';

const ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' };

// Long enough to read slowly.
const timeToRead = (text) => Math.max(3000, text.length * 80);

function Shown({ text, tone }) {
  const dispatch = useDispatch();
  const [arrival] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(arrival, { toValue: 1, duration: 200, useNativeDriver: Platform.OS !== 'web' }).start();
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(() => dispatch(toastEnded()), timeToRead(text));
    return () => clearTimeout(timer);
  }, [arrival, dispatch, text]);

  const translateY = arrival.interpolate({ inputRange: [0, 1], outputRange: [-20, 0] });
  const look = { backgroundColor: useColors().toast[tone], opacity: arrival, transform: [{ translateY }] };
  return (
    <Animated.View role={tone === 'error' ? 'alert' : 'status'} testID="toast" style={[styles.toast, look]}>
      <Icon name={ICONS[tone]} color="onFill" />
      <Txt weight="600" color="onFill" style={styles.text}>
        {text}
      </Txt>
    </Animated.View>
  );
}

export default function Toasts() {
  const shown = useSelector((state) => state.toasts.shown);
  const top = useSafeAreaInsets().top + 56;
  return <View style={[styles.layer, { top }]}>{shown && <Shown key={shown.id} {...shown} />}</View>;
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
