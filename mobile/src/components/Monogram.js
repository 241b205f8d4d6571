import { Text } from 'react-native';

export default function Monogram({ letter, fontSize, color }) {
  return (
    <Text allowFontScaling={false} style={{ color, fontSize, fontWeight: '700' }}>
      {letter}
    </Text>
  );
}
