import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { getInitialEndsAt } from '@porchlight/core/location';

export const { mockState: nativeState } = jest.requireMock('expo-location');
export const appStateListeners = new Set();

export const buildLocation = (latitude, timestamp = Date.now()) => ({
  coords: { latitude, longitude: 0, accuracy: 15 },
  timestamp,
});

/** Makes `api` answer the location actions, with a server clock that is `clockOffsetMs` ahead of the device. */
export function mockLocationActions(api, clockOffsetMs = 0) {
  let shareCount = 0;
  api.act.mockImplementation(async (name, input) => {
    const now = Date.now() + clockOffsetMs;
    if (!name.startsWith('location.start')) return { now };
    shareCount += 1;
    return {
      ...input,
      id: `ann_${shareCount}`,
      sharerId: 'ann',
      status: 'active',
      startedAt: now,
      endsAt: getInitialEndsAt(input.mode, now),
    };
  });
}

export async function resetLocationMocks() {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  nativeState.watchers.clear();
  nativeState.taskOptions = null;
  NetInfo.fetch.mockResolvedValue({ isConnected: true });
  AppState.currentState = 'active';
  appStateListeners.clear();
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}
