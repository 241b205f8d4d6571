import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';

const HEIGHT = 28;
const BAR_HEIGHT_MIN = 3;

/** Draws `levels` (each 0 to 1) as bars. The bars after the `progress` fraction are dimmed. */
export default function Waveform({ levels, color, progress = 1 }) {
  const backgroundColor = useColors()[color];
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor, height: Math.max(BAR_HEIGHT_MIN, level * HEIGHT) },
            index >= progress * levels.length && styles.dimmed,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: '1.8%', maxWidth: 4, borderRadius: 2 },
  dimmed: { opacity: 0.45 },
});
