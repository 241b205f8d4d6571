import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { themed, useColors } from '../../theme';

const WIDTH = 58;
const HEIGHT = 66;
const BORDER_PATH = 'M29 2 56 17.5V48.5L29 64 2 48.5V17.5Z';
const MASK_PATH = `M0 0H${WIDTH}V${HEIGHT}H0ZM29 5.5 53 19.3V46.7L29 60.5 5 46.7V19.3Z`;

/** Shows `children` inside a hexagon, by covering the corners with the page colour. */
export default function HexagonFrame({ children }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.content}>{children}</View>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path d={MASK_PATH} fill={colors.page} fillRule="evenodd" />
        <Path d={BORDER_PATH} fill="none" stroke={colors.violet} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { width: WIDTH, height: HEIGHT, padding: 4 },
  content: { flex: 1, backgroundColor: colors.outline },
}));
