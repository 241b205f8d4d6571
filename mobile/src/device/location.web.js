import { FOREGROUND_INTERVAL_MS } from '@porchlight/core/location';
import { Refusal, refuseUnless } from '@porchlight/core/refusal';
import { SECOND } from '@porchlight/core/time';

const POSITION_OPTIONS = { enableHighAccuracy: true, maximumAge: 0 };
const FIX_TIMEOUT_MS = 20 * SECOND;

export const SUPPORTS_BACKGROUND_LOCATION = false;

// `maximumAge: 0` excludes cached positions, and Safari's own timestamps can use a different epoch.
const convertToFix = ({ coords }) => ({
  lat: coords.latitude,
  lng: coords.longitude,
  accuracyM: coords.accuracy,
  capturedAt: Date.now(),
});

const isPermissionError = (error) => error.code === error.PERMISSION_DENIED;

const convertToRefusal = (error) =>
  isPermissionError(error) ? new Refusal('locationDeniedInBrowser') : new Refusal('locationUnavailable');

export const isNetworkConnected = async () => navigator.onLine;

export const getCurrentFix = () =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      (position) => resolve(convertToFix(position)),
      (error) => reject(convertToRefusal(error)),
      { ...POSITION_OPTIONS, timeout: FIX_TIMEOUT_MS },
    );
  });

/** A browser prompts only when a position is requested. Throws a Refusal if the permission is denied. */
export async function requestLocationPermission() {
  refuseUnless(navigator.geolocation, 'locationUnavailable');
  const permission = await navigator.permissions?.query({ name: 'geolocation' });
  if (permission?.state !== 'granted') await getCurrentFix();
}

/** Starts the watcher and resolves to its subscription. It recovers by itself from every error but a denial. */
export async function watchFixes({ onFix, onDenied }) {
  let currentPosition = null;

  function emitFix() {
    if (currentPosition) onFix(convertToFix(currentPosition));
  }
  function handlePosition(position) {
    currentPosition = position;
    emitFix();
  }
  function handleError(error) {
    currentPosition = null;
    if (isPermissionError(error)) onDenied(convertToRefusal(error));
  }

  const watchId = navigator.geolocation.watchPosition(handlePosition, handleError, POSITION_OPTIONS);
  // Unlike a phone, a browser reports only changes, so a position stays current until the next one or an error.
  const timer = setInterval(emitFix, FOREGROUND_INTERVAL_MS);
  return {
    remove() {
      navigator.geolocation.clearWatch(watchId);
      clearInterval(timer);
    },
  };
}

// Browsers deliver no position to a hidden page, so there is no background task.
export async function startBackgroundUpdates() {}
export async function stopBackgroundUpdates() {}
export function defineBackgroundTask() {}
