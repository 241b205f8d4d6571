import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes } from './tokens';

export * from './tokens';

export const LookContext = createContext({ colors: palettes.dark, textScale: 1 });

export const useColors = () => use(LookContext).colors;
export const useTextScale = () => use(LookContext).textScale;

/** Makes a hook that gives a stylesheet for the present colours. Each sheet is built once. */
export function themed(build) {
  const sheets = {};
  const sheetFor = (colors) => (sheets[colors.scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}
