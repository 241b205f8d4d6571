import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getMetresPerPixel, projectPoint, unprojectPoint } from '@porchlight/core/geo';
import IconButton from '@porchlight/mobile/src/components/IconButton';
import { t } from '@porchlight/mobile/src/i18n';
import DrawnPin from './DrawnPin';
import DrawnTerrain from './DrawnTerrain';
import { layOutLabels } from './labelLayout';

const ZOOM_MAX = 19;
const DRAG_THRESHOLD_PX = 6;
const ZOOM_CONTROLS_SIZE = { width: 60, height: 112 };

/** The MapView stand-in: real Web Mercator positions over fictional streets, with no network access. */
export default function DrawnMap({ pins, camera: requestedCamera, cameraKey, onPress, onPinPress }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [userCamera, setUserCamera] = useState(null);
  const [labelSizeById, setLabelSizeById] = useState({});
  const gestureRef = useRef(null);

  const camera = userCamera && userCamera.cameraKey === cameraKey ? userCamera : requestedCamera;
  const { zoom } = camera;
  const center = projectPoint(camera, zoom);
  const origin = { x: center.x - size.width / 2, y: center.y - size.height / 2 };
  const projectedPins = pins.map((pin) => {
    const { x, y } = projectPoint(pin, zoom);
    return {
      ...pin,
      x: x - origin.x,
      y: y - origin.y,
      radiusPx: pin.radiusM / getMetresPerPixel(pin.lat, zoom),
    };
  });

  const labelBoxById = layOutLabels(projectedPins, {
    labelSizeById,
    mapSize: size,
    reservedBoxes: [{ left: size.width - ZOOM_CONTROLS_SIZE.width, top: 0, ...ZOOM_CONTROLS_SIZE }],
  });

  const updateCamera = (changes) => setUserCamera({ ...camera, ...changes, cameraKey });

  function handleGrant({ nativeEvent: { pageX, pageY } }) {
    gestureRef.current = { pageX, pageY, center, isDrag: false };
  }

  function handleMove({ nativeEvent: { pageX, pageY } }) {
    const gesture = gestureRef.current;
    const deltaX = pageX - gesture.pageX;
    const deltaY = pageY - gesture.pageY;
    gesture.isDrag ||= Math.hypot(deltaX, deltaY) > DRAG_THRESHOLD_PX;
    if (gesture.isDrag)
      updateCamera(unprojectPoint({ x: gesture.center.x - deltaX, y: gesture.center.y - deltaY }, zoom));
  }

  function handleRelease({ nativeEvent: { locationX, locationY } }) {
    if (!gestureRef.current.isDrag)
      onPress?.(unprojectPoint({ x: origin.x + locationX, y: origin.y + locationY }, zoom));
  }

  return (
    <View
      role="group"
      aria-label={t('map.title')}
      style={styles.map}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <DrawnTerrain origin={origin} size={size} circles={projectedPins} />
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={handleMove}
        onResponderRelease={handleRelease}
      />
      {projectedPins.map((pin) => (
        <DrawnPin
          key={pin.id}
          pin={pin}
          labelBox={labelBoxById.get(pin.id)}
          onLabelMeasured={(labelSize) => setLabelSizeById((sizes) => ({ ...sizes, [pin.id]: labelSize }))}
          onPress={onPinPress}
        />
      ))}
      <View style={styles.zoom}>
        <IconButton
          icon="add"
          fill="panel"
          size={44}
          label={t('map.zoomIn')}
          disabled={zoom >= ZOOM_MAX}
          onPress={() => updateCamera({ zoom: zoom + 1 })}
        />
        <IconButton
          icon="remove"
          fill="panel"
          size={44}
          label={t('map.zoomOut')}
          disabled={zoom <= 0}
          onPress={() => updateCamera({ zoom: zoom - 1 })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  zoom: { position: 'absolute', top: 12, right: 12, gap: 8 },
});
