import { Image, StyleSheet, View } from 'react-native';
import Tap from '@porchlight/mobile/src/components/Tap';
import Txt from '@porchlight/mobile/src/components/Txt';
import { PILL, themed } from '@porchlight/mobile/src/theme';
import { AVATAR_PX } from './labelLayout';

const PIN_WIDTH_PX = 200;
const DOT_PX = 20;

/** Draws `pin` centred on its `x` and `y`. Without a `labelBox`, its label is measured but not shown. */
export default function DrawnPin({ pin, labelBox, onLabelMeasured, onPress }) {
  const styles = useStyles();
  const isMember = pin.kind === 'member';
  const position = { left: pin.x - PIN_WIDTH_PX / 2, top: pin.y - (isMember ? AVATAR_PX : DOT_PX) / 2 };
  // A transform moves the label without changing its measured size.
  const labelStyle = labelBox
    ? {
        transform: [
          { translateX: labelBox.left - position.left },
          { translateY: labelBox.top - position.top },
        ],
      }
    : styles.hiddenTag;
  return (
    <View testID={`map-pin-${pin.kind}`} style={[styles.pin, position]}>
      {isMember ? (
        <Tap label={`Map pin of ${pin.label}`} onPress={() => onPress(pin.id)} style={styles.avatar}>
          <Txt size={17} weight="700" color="onFill">
            {[...pin.label][0]}
          </Txt>
          {pin.photoUri && (
            <Image aria-hidden source={{ uri: pin.photoUri }} style={StyleSheet.absoluteFill} />
          )}
        </Tap>
      ) : (
        <View style={styles.dot} />
      )}
      <View
        style={[styles.tag, labelStyle]}
        onLayout={({ nativeEvent }) => onLabelMeasured(nativeEvent.layout)}
      >
        <Txt size={12} weight="700" color="heading" numberOfLines={1}>
          {pin.label}
        </Txt>
        {pin.caption && (
          <Txt size={11} color="supporting" numberOfLines={1}>
            {pin.caption}
          </Txt>
        )}
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  pin: { position: 'absolute', width: PIN_WIDTH_PX, alignItems: 'center', gap: 4, pointerEvents: 'box-none' },
  avatar: {
    width: AVATAR_PX,
    height: AVATAR_PX,
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: PILL,
    borderWidth: 3,
    borderColor: colors.violet,
    backgroundColor: colors.fill,
  },
  dot: {
    width: DOT_PX,
    height: DOT_PX,
    borderRadius: PILL,
    borderWidth: 3,
    borderColor: colors.onFill,
    backgroundColor: colors.fill,
  },
  hiddenTag: { opacity: 0 },
  tag: {
    position: 'absolute',
    top: 0,
    left: 0,
    pointerEvents: 'none',
    maxWidth: '100%',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 10,
    backgroundColor: colors.panel,
  },
}));
