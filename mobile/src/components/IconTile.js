import { StyleSheet, View } from 'react-native';
import { tint, useColors } from '../theme';
import Icon from './Icon';

/** A coloured icon on a square, or a `round` disc, of its own tint. */
export default function IconTile({ icon, color = 'violet', size = 34, round }) {
  const shape = { width: size, height: size, borderRadius: size * (round ? 0.5 : 0.3) };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tint(useColors()[color]) }]}>
      <Icon name={icon} color={color} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
