import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const isForeground = () => AppState.currentState !== 'background';

/** Returns false while the app is in the background or its browser tab is hidden. */
export default function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, isForeground);
}
