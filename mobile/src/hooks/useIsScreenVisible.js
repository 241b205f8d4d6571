import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isAppInForeground = () => AppState.currentState !== 'background';

/** Returns true while the screen is focused and the app is not in the background. */
export default function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(subscribeToAppState, isAppInForeground);
  return isFocused && isInForeground;
}
