import { StyleSheet, Text, View } from 'react-native';
import { PILL, themed } from '../theme';
import Gradient from './Gradient';
import Picture from './Picture';

/** A face, or the first letter of a name. It always stands beside that name, so screen readers pass over it. */
export default function Avatar({ name, holder, photoId, size = 40, ring }) {
  const styles = useStyles();
  const inner = ring ? size - 4 : size;
  const face = (
    <View aria-hidden style={[styles.face, ring && styles.ringed, { width: inner, height: inner }]}>
      <Text allowFontScaling={false} style={[styles.initial, { fontSize: size * 0.38 }]}>
        {[...name][0]?.toUpperCase()}
      </Text>
      {photoId && <Picture holder={holder} id={photoId} style={StyleSheet.absoluteFill} />}
    </View>
  );
  return ring ? (
    <Gradient name="ring" style={[styles.ring, { width: size, height: size }]}>
      {face}
    </Gradient>
  ) : (
    face
  );
}

const useStyles = themed((colors) => ({
  ring: { padding: 2, borderRadius: PILL },
  face: {
    borderRadius: PILL,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  ringed: { borderWidth: 1.5, borderColor: colors.page },
  initial: { color: colors.onFill, fontWeight: '700' },
}));
