import { Text } from 'react-native';
import { useColors, useTextScale } from '../theme';

const KINDS = {
  title: { size: 22, weight: '800', color: 'heading' },
  heading: { size: 18, weight: '800', color: 'heading' },
  row: { size: 15, weight: '600', color: 'heading' },
  body: { size: 14, weight: '400', color: 'body' },
  caption: { size: 12, weight: '400', color: 'supporting' },
  label: {
    size: 11,
    weight: '700',
    color: 'supporting',
    extra: { letterSpacing: 1, textTransform: 'uppercase' },
  },
};

/** All lettering. `color` names a theme colour; `size`, `weight` and `color` override the kind's own. */
export default function Txt({ kind = 'body', size, weight, color, center, style, ...props }) {
  const base = KINDS[kind];
  const fontSize = (size ?? base.size) * useTextScale();
  const look = {
    fontSize,
    lineHeight: Math.round(fontSize * (fontSize > 20 ? 1.22 : 1.4)),
    fontWeight: weight ?? base.weight,
    color: useColors()[color ?? base.color],
  };
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      style={[look, base.extra, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
