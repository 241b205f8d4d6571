import { FOREGROUND_INTERVAL_MS, isTimedMode } from '@porchlight/core/location';
import { startBackgroundUpdates, stopBackgroundUpdates, watchFixes } from '../../device/location';
import createSerialQueue from '../../utils/serialQueue';
import { getDeviceDeadline } from '../slices/location';

function getBackgroundProfile(shares) {
  if (shares.some(({ mode }) => isTimedMode(mode))) return 'timed';
  return shares.some(({ mode }) => mode === 'always') ? 'hourly' : null;
}

/**
 * Owns the one foreground watcher and the one background task that serve all of `listShares()`.
 * Calls `onTimerTick` every FOREGROUND_INTERVAL_MS while watching, and `onDeadline` when a timed share expires.
 */
export default function createSensors({
  listShares,
  isForeground,
  onFix,
  onTimerTick,
  onDeadline,
  onDenied,
}) {
  const enqueue = createSerialQueue();
  let watcher = null;
  let latestFix = null;
  let deadlineTimer = null;
  // Null until the first update, because a registration from an earlier process can still exist.
  let registration = null;

  function handleFix(fix) {
    latestFix = fix;
    onFix();
  }

  async function updateWatcher() {
    const shouldWatch = isForeground() && listShares().length > 0;
    if (shouldWatch && !watcher) {
      const subscription = await watchFixes({ onFix: handleFix, onDenied });
      watcher = { subscription, timer: setInterval(onTimerTick, FOREGROUND_INTERVAL_MS) };
    } else if (!shouldWatch && watcher) {
      watcher.subscription.remove();
      clearInterval(watcher.timer);
      watcher = null;
      latestFix = null;
    }
  }

  async function updateBackgroundTask() {
    const next = { profile: getBackgroundProfile(listShares()), isForeground: isForeground() };
    const canAddForegroundService = next.isForeground && !registration?.isForeground;
    if (next.profile === registration?.profile && !canAddForegroundService) return;
    // A timed share has only the foreground permission, so its task can be registered only in the foreground.
    if (next.profile === 'timed' && !next.isForeground) return;
    await (next.profile ? startBackgroundUpdates(next) : stopBackgroundUpdates());
    registration = next;
  }

  function updateDeadlineTimer() {
    clearTimeout(deadlineTimer);
    const deadline = Math.min(...listShares().map(getDeviceDeadline));
    if (Number.isFinite(deadline)) deadlineTimer = setTimeout(onDeadline, deadline - Date.now());
  }

  return {
    getLatestFix: () => latestFix,

    /** Starts or stops the sensors to match the current shares and app state. Idempotent. */
    syncWithShares: () =>
      enqueue(async () => {
        updateDeadlineTimer();
        await updateWatcher();
        await updateBackgroundTask();
      }),
  };
}
