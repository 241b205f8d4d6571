import { ActivityIndicator, StyleSheet } from 'react-native';
import { PILL, shadows, themed, tint, useColors } from '../theme';
import Gradient from './Gradient';
import Icon from './Icon';
import Tap from './Tap';
import Txt from './Txt';

const LETTERING = { main: 'onFill', danger: 'onFill', outline: 'heading', quiet: 'violet', amber: 'amber' };

/** `look` is main (the gradient), outline, quiet, amber or danger. A `small` one is a pill. */
export default function Button({
  title,
  label = title,
  icon,
  look = 'main',
  small,
  busy,
  disabled,
  style,
  ...props
}) {
  const styles = useStyles();
  const colors = useColors();
  const color = LETTERING[look];
  const shape = small ? styles.pill : styles.block;
  return (
    <Tap
      label={label}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, shape, styles[look], style]}
      {...props}
    >
      {look === 'main' && <Gradient style={[StyleSheet.absoluteFill, shape]} />}
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Txt size={small ? 13 : 15} weight="700" color={color} center style={styles.title}>
        {title}
      </Txt>
    </Tap>
  );
}

const useStyles = themed((colors) => ({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  block: { borderRadius: 14, paddingHorizontal: 24, paddingVertical: 14 },
  pill: { borderRadius: PILL, paddingHorizontal: 16, paddingVertical: 8 },
  title: { flexShrink: 1 },
  main: { backgroundColor: colors.fill, boxShadow: shadows.low },
  danger: { backgroundColor: colors.stop },
  outline: { borderWidth: 1, borderColor: colors.outline, backgroundColor: tint(colors.panel, 0.5) },
  amber: { borderWidth: 1, borderColor: tint(colors.amber, 0.45) },
  quiet: { paddingHorizontal: 12, paddingVertical: 8 },
}));
