import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { themed, tint, useColors } from '../theme';

export default function FrostedCard({ children, style, ...props }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} {...props}>
      <BlurView intensity={20} tint={useColors().scheme} style={StyleSheet.absoluteFill} />
      <View style={[StyleSheet.absoluteFill, styles.frost]} />
      {children}
    </View>
  );
}

const useStyles = themed((colors) => ({
  card: {
    padding: 16,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
    boxShadow: `0 4px 16px ${tint(colors.fill, 0.12)}`,
  },
  frost: { backgroundColor: tint(colors.panel, 0.6) },
}));
