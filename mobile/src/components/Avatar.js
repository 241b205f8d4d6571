import { StyleSheet, View } from 'react-native';
import { PILL, themed, useColors } from '../theme';
import Gradient from './Gradient';
import Monogram from './Monogram';
import Picture from './Picture';

/** A face, or the first letter of a name. It always stands beside that name, so screen readers pass over it. */
export default function Avatar({ name, holder, photoId, size = 40, ring }) {
  const styles = useStyles();
  const { onFill } = useColors();
  const [firstLetter = ''] = name;
  const inner = ring ? size - 4 : size;
  const face = (
    <View aria-hidden style={[styles.face, ring && styles.ringed, { width: inner, height: inner }]}>
      <Monogram letter={firstLetter.toUpperCase()} fontSize={size * 0.38} color={onFill} />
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
}));
