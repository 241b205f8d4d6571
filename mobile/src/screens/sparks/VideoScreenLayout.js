import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Across } from '../../components/Layout';
import { COLUMN, themed, tint, useColors } from '../../theme';

/** A black screen filled by `children`, with `topBar` and `bottomBar` over gradients that keep their text legible. */
export default function VideoScreenLayout({ topBar, bottomBar, children }) {
  const styles = useStyles();
  const { black } = useColors();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const sidePadding = { paddingLeft: insets.left + 12, paddingRight: insets.right + 12 };
  const gradientColors = [tint(black, 0.75), tint(black, 0.55), tint(black, 0)];
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.column}>
        {children}
        <View style={[styles.bar, styles.top, sidePadding, { paddingTop: insets.top + 8 }]}>
          <LinearGradient colors={gradientColors} style={[StyleSheet.absoluteFill, styles.gradient]} />
          <Across gap={4}>{topBar}</Across>
        </View>
        <View style={[styles.bar, styles.bottom, sidePadding, { paddingBottom: insets.bottom + 24 }]}>
          <LinearGradient
            colors={gradientColors.toReversed()}
            style={[StyleSheet.absoluteFill, styles.gradient]}
          />
          {bottomBar}
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.black },
  column: { flex: 1, width: '100%', maxWidth: COLUMN },
  bar: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  top: { top: 0, paddingBottom: 40 },
  bottom: { bottom: 0, gap: 12, paddingTop: 56 },
  gradient: { pointerEvents: 'none' },
}));
