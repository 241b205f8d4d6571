import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../theme';

const REGULAR_TEXT_SCALE_MAX = 1.3;

/** Returns true if the app's and the system's text sizes together need a layout with fewer columns. */
export default function useIsLargeText() {
  return useTextScale() * useWindowDimensions().fontScale > REGULAR_TEXT_SCALE_MAX;
}
