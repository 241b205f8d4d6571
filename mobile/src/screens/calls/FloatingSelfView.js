import { useEffect, useMemo, useState } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { t } from '../../i18n';
import { themed, tint } from '../../theme';
import StreamView from './StreamView';

const WIDTH = 100;
const HEIGHT = 140;

/** Returns whichever of 0 and `limit` is closer to `value`. */
const snapToEdge = (value, limit) => (Math.abs(value - limit) < Math.abs(value) ? limit : 0);

/** Drags `translation` and snaps it to a corner. (0, 0) is the top right; (`minX`, `maxY`) is the bottom left. */
function createDragResponder(translation, minX, maxY) {
  let corner = { x: 0, y: 0 };

  function snapToCorner(_, { dx, dy }) {
    corner = { x: snapToEdge(corner.x + dx, minX), y: snapToEdge(corner.y + dy, maxY) };
    Animated.spring(translation, { toValue: corner, bounciness: 4, useNativeDriver: false }).start();
  }

  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderMove: (_, { dx, dy }) => translation.setValue({ x: corner.x + dx, y: corner.y + dy }),
    onPanResponderRelease: snapToCorner,
    onPanResponderTerminate: snapToCorner,
  });
}

/** The local camera preview, which can be dragged to any corner of its parent. */
export default function FloatingSelfView({ stream, isMirrored }) {
  const styles = useStyles();
  const [translation] = useState(() => new Animated.ValueXY());
  const [{ width, height }, setBounds] = useState({ width: WIDTH, height: HEIGHT });
  const responder = useMemo(
    () => createDragResponder(translation, WIDTH - width, height - HEIGHT),
    [height, translation, width],
  );

  // New bounds create a new responder, which starts from the top right corner.
  useEffect(() => translation.setValue({ x: 0, y: 0 }), [responder, translation]);

  return (
    <View style={styles.bounds} onLayout={({ nativeEvent }) => setBounds(nativeEvent.layout)}>
      <Animated.View
        accessible
        role="img"
        aria-label={t('call.selfView')}
        style={[styles.preview, { transform: translation.getTranslateTransform() }]}
        {...responder.panHandlers}
      >
        <StreamView isOverlay stream={stream} isMirrored={isMirrored} />
      </Animated.View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  bounds: {
    position: 'absolute',
    top: 12,
    right: 12,
    bottom: 12,
    left: 12,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  preview: {
    width: WIDTH,
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: 14,
    borderWidth: 2,
    borderColor: tint(colors.onFill, 0.3),
    backgroundColor: colors.panel,
  },
}));
