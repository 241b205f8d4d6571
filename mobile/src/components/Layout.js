import { View } from 'react-native';

/** Children one under another. With `grow`, it takes the room that is left. */
export function Down({ gap = 12, grow, center, style, ...props }) {
  return (
    <View style={[{ gap }, grow && { flex: 1 }, center && { alignItems: 'center' }, style]} {...props} />
  );
}

/** Children side by side, centred on one line. */
export function Across({ gap = 8, wrap, style, ...props }) {
  return (
    <Down
      gap={gap}
      center
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
