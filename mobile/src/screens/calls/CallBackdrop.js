import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Gradient from '../../components/Gradient';
import { LookContext, palettes, useTextScale } from '../../theme';

/** The background of every call screen. Its children use the dark palette in both colour schemes. */
export default function CallBackdrop({ isFocused = true, children }) {
  const textScale = useTextScale();
  const look = useMemo(() => ({ colors: palettes.dark, textScale }), [textScale]);
  const { top, right, bottom, left } = useSafeAreaInsets();
  const padding = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return (
    <LookContext value={look}>
      {isFocused && <StatusBar style="light" />}
      <Gradient name="night" style={[styles.backdrop, padding]}>
        {children}
      </Gradient>
    </LookContext>
  );
}

const styles = StyleSheet.create({ backdrop: { flex: 1, backgroundColor: palettes.dark.page } });
