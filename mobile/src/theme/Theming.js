import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { LookContext, palettes } from '.';

export default function Theming({ children }) {
  const { scheme, textScale } = useSelector((state) => state.appearance);
  const system = useColorScheme();
  const colors = palettes[scheme === 'system' ? system : scheme] ?? palettes.dark;
  const look = useMemo(() => ({ colors, textScale }), [colors, textScale]);

  return (
    <LookContext value={look}>
      <StatusBar style={colors.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </LookContext>
  );
}
