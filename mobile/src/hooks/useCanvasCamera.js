import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { usePanGesture, usePinchGesture, useSimultaneousGestures } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ZOOM_MAX } from '@porchlight/core/tree/limits';
import { getMinZoom, isSameCamera } from '@porchlight/core/tree/viewport';
import watchWheel from '../device/watchWheel';

/** Content is mounted this far beyond each edge, and remounted when the camera has moved half as far. */
export const OVERSCAN_PX = 240;

const RENDER_ZOOM_RATIO = 1.2;
const ANIMATED_ZOOM_RATIO_MAX = 3;
const TIMING = { duration: 220 };

function getZoomRatio(first, second) {
  'worklet';
  return Math.max(first.zoom / second.zoom, second.zoom / first.zoom);
}

function getDistancePx(first, second) {
  'worklet';
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) * first.zoom;
}

/**
 * Moves a camera on the UI thread: by pan, pinch and wheel, and to `targetCamera` when that changes. `onMoveEnd` gets
 * the camera after each gesture. React sees only `renderCamera`, which changes when other content must be mounted.
 */
export default function useCanvasCamera({ targetCamera, bounds, size, onMoveEnd }) {
  const x = useSharedValue(targetCamera.x);
  const y = useSharedValue(targetCamera.y);
  const zoom = useSharedValue(targetCamera.zoom);
  const requestedCamera = useSharedValue(targetCamera);
  const activeDecayCount = useSharedValue(0);
  const lastDragTimeMs = useSharedValue(0);
  const [renderCamera, setRenderCamera] = useState(targetCamera);
  const settledRef = useRef({ camera: targetCamera, bounds });
  const elementRef = useRef(null);
  const minZoom = getMinZoom(bounds, size);

  function readCamera() {
    'worklet';
    return { x: x.get(), y: y.get(), zoom: zoom.get() };
  }

  function requestRender(camera) {
    'worklet';
    requestedCamera.set(camera);
    scheduleOnRN(setRenderCamera, camera);
  }

  function reportMoveEnd(camera) {
    if (isSameCamera(camera, settledRef.current.camera)) return;
    settledRef.current.camera = camera;
    requestRender(camera);
    onMoveEnd(camera);
  }

  function endMove() {
    'worklet';
    scheduleOnRN(reportMoveEnd, readCamera());
  }

  function moveBy(deltaX, deltaY) {
    'worklet';
    x.set(clamp(x.get() + deltaX, bounds.left, bounds.right));
    y.set(clamp(y.get() + deltaY, bounds.top, bounds.bottom));
  }

  /** Scales by `factor`, keeping the layout point under the canvas point (`focalX`, `focalY`) fixed. */
  function zoomAt(factor, focalX, focalY) {
    'worklet';
    const nextZoom = clamp(zoom.get() * factor, minZoom, ZOOM_MAX);
    const shift = 1 / zoom.get() - 1 / nextZoom;
    zoom.set(nextZoom);
    moveBy((focalX - size.width / 2) * shift, (focalY - size.top - size.height / 2) * shift);
  }

  function handleDecayEnd(isFinished) {
    'worklet';
    if (!isFinished) return;
    activeDecayCount.set(activeDecayCount.get() - 1);
    if (activeDecayCount.get() === 0) endMove();
  }

  const pan = usePanGesture({
    testID: 'tree-pan',
    averageTouches: true,
    onBegin: () => {
      'worklet';
      cancelAnimation(x);
      cancelAnimation(y);
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      moveBy(-changeX / zoom.get(), -changeY / zoom.get());
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      lastDragTimeMs.set(Date.now());
      activeDecayCount.set(2);
      x.set(
        withDecay({ velocity: -velocityX / zoom.get(), clamp: [bounds.left, bounds.right] }, handleDecayEnd),
      );
      y.set(
        withDecay({ velocity: -velocityY / zoom.get(), clamp: [bounds.top, bounds.bottom] }, handleDecayEnd),
      );
    },
    onFinalize: endMove,
  });
  const pinch = usePinchGesture({
    testID: 'tree-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      zoomAt(scaleChange, focalX, focalY);
    },
    onDeactivate: endMove,
  });
  const gesture = useSimultaneousGestures(pan, pinch);

  const handleWheelZoom = useEffectEvent(zoomAt);
  const handleWheelEnd = useEffectEvent(endMove);
  useEffect(() => watchWheel(elementRef.current, { onZoom: handleWheelZoom, onEnd: handleWheelEnd }), []);

  useAnimatedReaction(
    () => ({ x: x.get(), y: y.get(), zoom: zoom.get() }),
    (camera) => {
      const requested = requestedCamera.get();
      const isOutOfRange =
        getDistancePx(camera, requested) > OVERSCAN_PX / 2 ||
        getZoomRatio(camera, requested) > RENDER_ZOOM_RATIO;
      const hasReachedTargetZoom = camera.zoom === targetCamera.zoom && camera.zoom !== requested.zoom;
      if (isOutOfRange || hasReachedTargetZoom) requestRender(camera);
    },
  );

  const moveToTarget = useEffectEvent(() => {
    const previous = settledRef.current;
    settledRef.current = { camera: targetCamera, bounds };
    if (isSameCamera(previous.camera, targetCamera)) return;
    // A new layout moves the cards at once, so the camera must follow without an animation.
    const isAnimated =
      previous.bounds === bounds &&
      getDistancePx(previous.camera, targetCamera) < size.width + size.height &&
      getZoomRatio(previous.camera, targetCamera) < ANIMATED_ZOOM_RATIO_MAX;
    const toValue = (value) => (isAnimated ? withTiming(value, TIMING) : value);
    x.set(toValue(targetCamera.x));
    y.set(toValue(targetCamera.y));
    zoom.set(toValue(targetCamera.zoom));
    requestedCamera.set(targetCamera);
    setRenderCamera(targetCamera);
  });
  useLayoutEffect(() => moveToTarget(), [bounds, targetCamera]);

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: size.width / 2 - x.get() * zoom.get() },
      { translateY: size.top + size.height / 2 - y.get() * zoom.get() },
      { scale: zoom.get() },
    ],
  }));

  return { elementRef, gesture, transformStyle, renderCamera, lastDragTimeMs };
}
