import { Platform, Pressable, StyleSheet } from 'react-native';
import { TARGET } from '../theme';

/** Everything that can be pressed: it has a name, is large enough for a thumb, and shows the press. */
export default function Tap({
  label,
  role = 'button',
  checked,
  selected,
  disabled,
  onPress,
  style,
  ...props
}) {
  if (!label) throw new Error('A Tap needs a label.');

  // react-native-web handles the space key only for buttons.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      disabled={disabled}
      onPress={onPress && (() => onPress())}
      onKeyDown={Platform.select({ web: handleKeyDown })}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.75 },
  disabled: { opacity: 0.5 },
});
