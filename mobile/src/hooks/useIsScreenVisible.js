import { useIsFocused } from '@react-navigation/native';
import useIsForeground from './useIsForeground';

/** Returns true while the screen is focused and the app is not in the background. */
export default function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isFocused && isForeground;
}
