import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Tap from '../../components/Tap';
import Txt from '../../components/Txt';
import { useColors } from '../../theme';

/** A round button with a caption. `fill` names a theme colour, and `isHangUp` turns the handset icon face down. */
export default function CallControl({
  icon,
  title,
  label = title,
  fill = 'outline',
  size = 56,
  isHangUp,
  ...props
}) {
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: useColors()[fill] };
  return (
    <Tap label={label} style={styles.control} {...props}>
      <View style={[styles.disc, disc]}>
        <Icon name={icon} size={Math.round(size * 0.43)} color="onFill" style={isHangUp && styles.hangUp} />
      </View>
      <Txt size={Math.round(size / 5)} weight="600" center numberOfLines={1}>
        {title}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  control: { flexShrink: 1, alignItems: 'center', gap: 6 },
  disc: { alignItems: 'center', justifyContent: 'center' },
  hangUp: { transform: [{ rotate: '135deg' }] },
});
