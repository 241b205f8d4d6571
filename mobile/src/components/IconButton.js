import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import Badge from './Badge';
import Icon from './Icon';
import Tap from './Tap';

/** A round action. `fill` names the disc's theme colour, or is null for a bare icon. */
export default function IconButton({
  icon,
  color = 'heading',
  fill = 'hairline',
  size = 38,
  iconSize = size * 0.54,
  badge,
  style,
  ...props
}) {
  const disc = { width: size, height: size, borderRadius: size / 2, backgroundColor: useColors()[fill] };
  return (
    <Tap style={[styles.centred, style]} {...props}>
      <View style={[styles.centred, disc]}>
        <Icon name={icon} color={color} size={Math.round(iconSize)} />
      </View>
      <Badge count={badge} style={styles.badge} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: 0, right: 0 },
});
