import { POSITION_ACCURACY_MAX_M, getPositionPath, isUpdateDue } from '@porchlight/core/location';
import { SERVER_TIME, timeAt } from '@porchlight/core/stored';
import { MINUTE } from '@porchlight/core/time';
import { isNetworkConnected } from '../../device/location';
import createSerialQueue from '../../utils/serialQueue';

// The operating system can deliver a cached fix first, which would reveal where the sharer was before sharing.
const CACHED_FIX_TOLERANCE_MS = MINUTE;

const getServerCaptureTime = (share, fix) => Math.round(fix.capturedAt + share.clockOffsetMs);
const isFixBeforeShare = (share, fix) =>
  getServerCaptureTime(share, fix) < share.startedAt - CACHED_FIX_TOLERANCE_MS;

const buildPositionWrite = (share, fix) => ({
  path: getPositionPath(share.id),
  set: {
    sharerId: share.sharerId,
    lastLat: fix.lat,
    lastLng: fix.lng,
    lastAt: timeAt(getServerCaptureTime(share, fix)),
    accuracyM: Math.min(Math.ceil(fix.accuracyM), POSITION_ACCURACY_MAX_M),
    receivedAt: SERVER_TIME,
  },
});

/**
 * Writes positions for the running shares of `registry`. Positions never enter the outbox: offline, they are
 * dropped. Calls `onRejected(share)` if the rules deny a write, which means that the share has ended.
 */
export default function createPositionSender({ api, registry, onRejected }) {
  const stateByShareId = new Map();

  function getShareState(shareId) {
    if (!stateByShareId.has(shareId))
      stateByShareId.set(shareId, { enqueue: createSerialQueue(), lastUpdate: null });
    return stateByShareId.get(shareId);
  }

  // Firestore cannot cancel a buffered write, so each share has at most one in flight.
  function writePosition(share, fix) {
    const state = getShareState(share.id);
    const update = { fix, sentAt: Date.now() };
    state.lastUpdate = update;
    return state.enqueue(async () => {
      const isRunning = registry.listRunning().some(({ id }) => id === share.id);
      if (!isRunning || state.lastUpdate !== update) return;
      try {
        await api.write([buildPositionWrite(share, fix)], share.familyId);
      } catch (error) {
        state.lastUpdate = null;
        if (error.reason !== 'notAllowed') throw error;
        await onRejected(share);
      }
    });
  }

  return {
    /** Sends `fix` for each share that is due. With `isTimerTick`, every running share is due. */
    async sendFix(uid, fix, { isForeground, isTimerTick = false }) {
      function isDue(share) {
        if (isFixBeforeShare(share, fix)) return false;
        const { lastUpdate } = getShareState(share.id);
        return (
          isTimerTick || isUpdateDue({ mode: share.mode, fix, lastUpdate, isForeground, now: Date.now() })
        );
      }
      if (!registry.listRunning().some(isDue) || !(await isNetworkConnected())) return;
      // Another browser tab may have stopped a share.
      await registry.loadShares(uid);
      const dueShares = registry.listRunning().filter(isDue);
      await Promise.all(dueShares.map((share) => writePosition(share, fix)));
    },
  };
}
