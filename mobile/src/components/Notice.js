import { StyleSheet } from 'react-native';
import { tint, useColors } from '../theme';
import Icon from './Icon';
import { Across, Down } from './Layout';
import Txt from './Txt';

const TONES = {
  error: { color: 'negative', icon: 'alert-circle' },
  warning: { color: 'amber', icon: 'warning' },
  info: { color: 'notice', icon: 'information-circle' },
  success: { color: 'positive', icon: 'checkmark-circle' },
};

/** A sentence in a tinted box, with any actions as children. It draws nothing without `text`. */
export default function Notice({ text, tone = 'error', icon = TONES[tone].icon, children, style }) {
  const { color } = TONES[tone];
  const shade = useColors()[color];
  if (!text) return null;
  return (
    <Down
      gap={4}
      style={[styles.box, { backgroundColor: tint(shade, 0.1), borderColor: tint(shade, 0.3) }, style]}
    >
      <Across role={tone === 'error' ? 'alert' : 'status'}>
        <Icon name={icon} size={18} color={color} />
        <Txt size={13} style={styles.text}>
          {text}
        </Txt>
      </Across>
      {children && <Across wrap>{children}</Across>}
    </Down>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: 10, borderWidth: 1, padding: 12 },
  text: { flex: 1 },
});
