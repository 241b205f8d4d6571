import { TextInput } from 'react-native';
import { TARGET, useColors, useTextScale } from '../theme';

/** The bare text input, in the theme's colours and size. `Field` gives it a frame and a visible label. */
export default function Input({ label, size = 15, style, ...props }) {
  const colors = useColors();
  const look = { color: colors.heading, fontSize: size * useTextScale(), minHeight: TARGET, minWidth: 0 };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.faint}
      keyboardAppearance={colors.scheme}
      maxFontSizeMultiplier={1.6}
      style={[look, style]}
      {...props}
    />
  );
}
