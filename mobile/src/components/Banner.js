import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../theme';
import Icon from './Icon';
import { Across } from './Layout';
import Tap from './Tap';
import Txt from './Txt';

/** A strip above every screen, for a state that lasts. `action` is `{title, onPress}`. */
export default function Banner({ icon, text, tone = 'info', action }) {
  const look = { backgroundColor: useColors().toast[tone], paddingTop: useSafeAreaInsets().top };
  return (
    <Across role="status" style={[styles.strip, look]}>
      <StatusBar style="light" />
      <Icon name={icon} size={16} color="onFill" />
      <Txt size={13} weight="600" color="onFill" style={styles.text}>
        {text}
      </Txt>
      {action && (
        <Tap label={action.label ?? action.title} onPress={action.onPress}>
          <Txt size={13} weight="800" color="onFill" style={styles.action}>
            {action.title}
          </Txt>
        </Tap>
      )}
    </Across>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingHorizontal: 16 },
  action: { textDecorationLine: 'underline' },
  text: { flexShrink: 1, paddingVertical: 6 },
});
