import { StyleSheet, View } from 'react-native';
import { PILL, useColors } from '../theme';
import Txt from './Txt';

/** A count of what is new. It draws nothing at zero. */
export default function Badge({ count, fill = 'badge', size = 16, style }) {
  const backgroundColor = useColors()[fill];
  if (!count) return null;
  return (
    <View style={[styles.badge, { backgroundColor, minWidth: size, minHeight: size }, style]}>
      <Txt size={10} weight="800" color="onFill">
        {count > 99 ? '99+' : count}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: PILL, paddingHorizontal: 4, alignItems: 'center', justifyContent: 'center' },
});
