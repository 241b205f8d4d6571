import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

/** The lit porch at dusk, filling a share of the window's height. Children sit at its foot. */
export default function PorchArt({ share, children }) {
  const minHeight = Math.min(useWindowDimensions().height * share, 520);
  const isFocused = useIsFocused();
  return (
    <View style={[styles.frame, { minHeight }]}>
      {isFocused && <StatusBar style="light" />}
      <Image
        source={require('../../../assets/porch.jpg')}
        alt=""
        accessibilityLabel=""
        aria-hidden
        contentFit="cover"
        contentPosition={{ top: '30%', left: '50%' }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    margin: -16,
    marginBottom: 0,
    padding: 24,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
  },
});
