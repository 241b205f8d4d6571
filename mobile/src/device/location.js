import NetInfo from '@react-native-community/netinfo';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import {
  FOREGROUND_INTERVAL_MS,
  POSITION_ACCURACY_MAX_M,
  SIGNIFICANT_CHANGE_M,
} from '@porchlight/core/location';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { HOUR, MINUTE, SECOND } from '@porchlight/core/time';
import { t } from '../i18n';
import { logFailure } from '../utils/log';

const TASK_NAME = 'porchlight-location';
const WATCHER_RESTART_DELAY_MS = 5 * SECOND;

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  timeInterval: FOREGROUND_INTERVAL_MS,
  distanceInterval: 0,
  // On Android this dialog pauses the activity, which would end a whileOpen share.
  mayShowUserSettingsDialog: false,
};

const TASK_OPTIONS_BY_PROFILE = {
  timed: Platform.select({
    ios: { distanceInterval: SIGNIFICANT_CHANGE_M },
    // Android pauses JavaScript timers in the background. Without a distance filter the task also runs on a
    // stationary phone, which lets it unregister itself when the share expires.
    android: { timeInterval: MINUTE, distanceInterval: 0 },
  }),
  hourly: Platform.select({
    ios: { deferredUpdatesInterval: HOUR },
    android: { timeInterval: HOUR, distanceInterval: 0 },
  }),
};

export const SUPPORTS_BACKGROUND_LOCATION = true;

const convertToFix = ({ coords, timestamp }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // Android reports an unknown accuracy as 0, and iOS as a negative number.
  accuracyM: coords.accuracy > 0 ? coords.accuracy : POSITION_ACCURACY_MAX_M,
  capturedAt: timestamp,
});

function throwUnavailable(error) {
  throw new Refusal('locationUnavailable', { cause: error.message });
}

/** Works in a headless launch, where the session does not track connectivity. */
export const isNetworkConnected = async () => (await NetInfo.fetch()).isConnected !== false;

// On Android, even a request for a granted permission pauses the activity, which would end a whileOpen share.
async function ensurePermission(getPermission, requestPermission) {
  return (await getPermission()).granted || (await requestPermission()).granted;
}

/** Prompts for the permissions if necessary. Throws a Refusal if one is denied or location services are off. */
export async function requestLocationPermission({ includeBackground = false } = {}) {
  refuseUnless(await Location.hasServicesEnabledAsync(), 'locationServicesOff');
  const hasForeground = await ensurePermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  );
  refuseUnless(hasForeground, 'locationDenied');
  if (!includeBackground) return;
  const hasBackground = await ensurePermission(
    Location.getBackgroundPermissionsAsync,
    Location.requestBackgroundPermissionsAsync,
  );
  refuseUnless(hasBackground, 'backgroundLocationDenied');
}

export const getCurrentFix = () =>
  Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }).then(convertToFix, throwUnavailable);

/**
 * Starts the foreground watcher and resolves to its subscription. Rejects if the permission was revoked. On iOS an
 * error ends the stream, so the watcher is restarted; `onDenied` is called if that fails.
 */
export async function watchFixes({ onFix, onDenied }) {
  let subscription = null;
  let restartTimer = null;
  let isRemoved = false;

  async function startWatcher() {
    subscription?.remove();
    const handleLocation = (location) => onFix(convertToFix(location));
    subscription = await Location.watchPositionAsync(WATCH_OPTIONS, handleLocation, scheduleRestart).catch(
      throwUnavailable,
    );
    if (isRemoved) subscription.remove();
  }

  function scheduleRestart(reason) {
    logFailure('Reading a location fix')(reason);
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => startWatcher().catch(onDenied), WATCHER_RESTART_DELAY_MS);
  }

  await startWatcher();
  return {
    remove() {
      isRemoved = true;
      clearTimeout(restartTimer);
      subscription.remove();
    },
  };
}

/** Registers the background task, or updates its options. `profile` is 'timed' or 'hourly'. */
export function startBackgroundUpdates({ profile, isForeground }) {
  const foregroundService = {
    notificationTitle: t('location.banner'),
    notificationBody: t('location.notificationBody'),
  };
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    ...TASK_OPTIONS_BY_PROFILE[profile],
    // Balanced, about 100 m, cannot resolve a small saved place, but High would drain the battery in an endless share.
    accuracy: profile === 'timed' ? Location.Accuracy.High : Location.Accuracy.Balanced,
    showsBackgroundLocationIndicator: true,
    // Android rejects this option in the background. A service that is already running continues without it.
    ...(isForeground && { foregroundService }),
  }).catch(throwUnavailable);
}

export async function stopBackgroundUpdates() {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))
    await Location.stopLocationUpdatesAsync(TASK_NAME);
}

/** Defines the task, which passes the newest fix of each batch to `onFix`. Must be called while the bundle loads. */
export function defineBackgroundTask(onFix) {
  TaskManager.defineTask(TASK_NAME, async ({ data, error }) => {
    if (error) {
      logFailure('Reading a background location fix')(error);
      return;
    }
    const [newestFix] = data.locations.map(convertToFix).sort((a, b) => b.capturedAt - a.capturedAt);
    if (newestFix) await onFix(newestFix);
  });
}
