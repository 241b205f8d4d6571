import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const DEFAULT_ZOOM_SCALE = 2.5;
const MAX_SCALE = 6;
const IDENTITY = { scale: 1, x: 0, y: 0 };

// Set on each gesture as well as on the detector, whose value gesture-handler resets whenever a config is reapplied.
const TOUCH_ACTION = 'pan-x';

/** Limits the translation so that the scaled content always covers a viewport of `size`. */
function clampTransform({ scale, x, y }, size) {
  'worklet';
  const maxX = (size.width * (scale - 1)) / 2;
  const maxY = (size.height * (scale - 1)) / 2;
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Returns `transform` at `targetScale`, keeping the content under the viewport point `focus` stationary. */
function scaleAroundPoint(transform, targetScale, focus, size) {
  'worklet';
  const scale = clamp(targetScale, 1, MAX_SCALE);
  const ratio = scale / transform.scale;
  const offsetX = focus.x - size.width / 2;
  const offsetY = focus.y - size.height / 2;
  const x = offsetX - (offsetX - transform.x) * ratio;
  const y = offsetY - (offsetY - transform.y) * ratio;
  return clampTransform({ scale, x, y }, size);
}

/** Zooms its children by pinch or double tap, and pans them while zoomed. The parent can also set `isZoomed`. */
export default function ZoomableView({ isZoomed, onZoomChange, children }) {
  const size = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ ...IDENTITY });
  const isZoomApplied = useSharedValue(false);

  useEffect(() => {
    if (isZoomed === isZoomApplied.get()) return;
    isZoomApplied.set(isZoomed);
    transform.set(withTiming({ ...IDENTITY, scale: isZoomed ? DEFAULT_ZOOM_SCALE : 1 }));
  }, [isZoomApplied, isZoomed, transform]);

  const reportZoom = (scale) => {
    'worklet';
    isZoomApplied.set(scale > 1);
    scheduleOnRN(onZoomChange, scale > 1);
  };

  const pinch = usePinchGesture({
    touchAction: TOUCH_ACTION,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const current = transform.get();
      transform.set(
        scaleAroundPoint(current, current.scale * scaleChange, { x: focalX, y: focalY }, size.get()),
      );
    },
    onDeactivate: () => {
      'worklet';
      reportZoom(transform.get().scale);
    },
  });

  const doubleTap = useTapGesture({
    touchAction: TOUCH_ACTION,
    numberOfTaps: 2,
    maxDistance: 24,
    onActivate: ({ x, y }) => {
      'worklet';
      const scale = isZoomApplied.get() ? 1 : DEFAULT_ZOOM_SCALE;
      transform.set(withTiming(scaleAroundPoint(transform.get(), scale, { x, y }, size.get())));
      reportZoom(scale);
    },
  });

  const zoom = useSimultaneousGestures(pinch, doubleTap);

  const pan = usePanGesture({
    enabled: isZoomed,
    simultaneousWith: [pinch, doubleTap],
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { scale, x, y } = transform.get();
      transform.set(clampTransform({ scale, x: x + changeX, y: y + changeY }, size.get()));
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const handleLayout = ({ nativeEvent: { layout } }) =>
    size.set({ width: layout.width, height: layout.height });

  // Each detector sets its view's CSS `touch-action`, so a browser scrolls the pager only while `pan` is disabled.
  return (
    <GestureDetector gesture={zoom} touchAction={TOUCH_ACTION}>
      <View collapsable={false} onLayout={handleLayout} style={styles.viewport}>
        <GestureDetector gesture={pan}>
          <View collapsable={false} style={styles.panArea}>
            <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
          </View>
        </GestureDetector>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  panArea: { flex: 1 },
  content: { flex: 1, pointerEvents: 'none' },
});
