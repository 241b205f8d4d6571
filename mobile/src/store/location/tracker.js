import { AppState } from 'react-native';
import { ENDED_SHARE_RETENTION_MS, getPositionPath, getSharePath } from '@porchlight/core/location';
import { querySharesBySharer } from '@porchlight/core/queries/location';
import { SECOND } from '@porchlight/core/time';
import { stopBackgroundUpdates } from '../../device/location';
import { selectQueuedStopIds } from '../slices/location';
import { selectMe } from '../slices/session';
import { showError } from '../slices/toasts';
import createPositionSender from './positionSender';
import createSensors from './sensors';
import createShareRegistry from './shareRegistry';
import createSignedOutStops from './signedOutStops';

// iOS gives a background task about 30 seconds, and a Firestore write has no timeout of its own.
const BACKGROUND_TIMEOUT_MS = 20 * SECOND;

const getIds = (shares) => shares.map((share) => share.id);

const buildStopWrites = (shareId) => [
  { path: getSharePath(shareId), update: { status: 'ended' } },
  { path: getPositionPath(shareId), remove: true },
];

function waitAtMost(promise, timeoutMs) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Runs the shares started on this device. `member` arguments need only `id` and `familyId`. */
export default function createLocationTracker({ api, courier, session, store }) {
  // Null while no UI is mounted, as in a headless launch for the background task.
  let attachedMember = null;

  const reportError = (error) => store.dispatch(showError(error));
  const isForeground = () => attachedMember !== null && AppState.currentState !== 'background';

  const registry = createShareRegistry(store);
  const signedOutStops = createSignedOutStops({ api, store });
  const sender = createPositionSender({
    api,
    registry,
    onRejected: (share) => stopOnDevice(share.sharerId, [share.id]),
  });
  const sensors = createSensors({
    listShares: registry.listRunning,
    isForeground,
    onFix: () => sendLatestFix(),
    onTimerTick: () => sendLatestFix({ isTimerTick: true }),
    onDeadline: () => sensors.syncWithShares().catch(reportError),
    onDenied: (error) => handleSensorFailure(attachedMember, error),
  });

  function sendLatestFix(options) {
    const fix = sensors.getLatestFix();
    if (!fix || !isForeground()) return;
    sender
      .sendFix(attachedMember.id, fix, { isForeground: true, ...options })
      .then(sensors.syncWithShares)
      .catch(reportError);
  }

  async function stopOnDevice(uid, shareIds) {
    if (shareIds.length === 0) return;
    await Promise.all([registry.markStopped(uid, shareIds), sensors.syncWithShares()]);
  }

  // Each Stop has its own outbox lane, so it waits for nothing else.
  function enqueueStop(shareId) {
    const path = getSharePath(shareId);
    return courier.send({
      lane: path,
      slot: path,
      deniedReason: 'shareEnded',
      writes: buildStopWrites(shareId),
    });
  }

  /** Stops this device at once, and ends the shares on the server when a connection is available. */
  async function stopShares(member, shareIds) {
    await Promise.all([stopOnDevice(member.id, shareIds), ...shareIds.map(enqueueStop)]);
  }

  function stopWhileOpenShares(member) {
    return stopShares(member, getIds(registry.listRunning().filter(({ mode }) => mode === 'whileOpen')));
  }

  function handleSensorFailure(member, error) {
    reportError(error);
    // A start that was interrupted by leaving the app is retried in the next foreground instead.
    if (isForeground()) stopShares(member, getIds(registry.listRunning())).catch(reportError);
  }

  // Sign-out clears the outbox, which can also hold a Stop for a share that another device started.
  async function stopBeforeSignOut(member) {
    const state = store.getState();
    const deviceShareIds = getIds(registry.listAll());
    await Promise.all([
      stopOnDevice(member.id, deviceShareIds),
      signedOutStops.storeStops(state.session.account, [...deviceShareIds, ...selectQueuedStopIds(state)]),
    ]);
    await signedOutStops.sendStoredStops();
  }

  /** Removes the device shares that the server has ended, and resends any Stop that it has not received. */
  async function reconcileShares(member, serverShares) {
    function hasEndedOnServer({ id, familyId, startedAt, clockOffsetMs }) {
      const serverShare = serverShares.find((share) => share.id === id);
      if (serverShare) return serverShare.status === 'ended';
      // A share that has only just started can be missing from the snapshot.
      return (
        familyId !== member.familyId || Date.now() + clockOffsetMs - startedAt > ENDED_SHARE_RETENTION_MS
      );
    }
    await registry.loadShares(member.id);
    const endedIds = getIds(registry.listAll().filter(hasEndedOnServer));
    if (endedIds.length > 0) await registry.removeShares(member.id, endedIds);
    await Promise.all(getIds(registry.listAll().filter((share) => share.isStopped)).map(enqueueStop));
    await sensors.syncWithShares();
  }

  async function resumeShares(member) {
    await registry.loadShares(member.id);
    // A stored whileOpen share belongs to a process that was killed.
    await stopWhileOpenShares(member);
    await sensors.syncWithShares();
  }

  async function handleVisibilityChange(member) {
    if (!isForeground()) await stopWhileOpenShares(member);
    await sensors.syncWithShares();
  }

  // The UI also unmounts when Android destroys the activity, and timed and Always shares must survive that.
  function handleDetach(member) {
    const me = selectMe(store.getState());
    const isStillMember = me?.id === member.id && me.familyId === member.familyId;
    return isStillMember
      ? handleVisibilityChange(member)
      : stopOnDevice(member.id, getIds(registry.listAll()));
  }

  return {
    stopShares,

    /** Resumes the stored shares of `member` and follows the app state. Returns the function that detaches. */
    attachMember(member) {
      attachedMember = member;
      const handleFailure = (error) => handleSensorFailure(member, error);
      resumeShares(member).catch(handleFailure);
      const appStateSubscription = AppState.addEventListener('change', () =>
        handleVisibilityChange(member).catch(handleFailure),
      );
      const sharesListener = api.watch(querySharesBySharer(member.id), {
        familyId: member.familyId,
        onData: ({ docs }) => reconcileShares(member, docs).catch(reportError),
        // The session reports a removal itself.
        onError: (error) => error.reason !== 'notAllowed' && reportError(error),
      });
      const removeSignOutHook = session.beforeSignOut(() => stopBeforeSignOut(member));
      return () => {
        attachedMember = null;
        appStateSubscription.remove();
        sharesListener.stop();
        removeSignOutHook();
        handleDetach(member).catch(reportError);
      };
    },

    /** Starts sending positions for a `share` that the server has created. Ends it and throws if that fails. */
    async trackShare(member, share, clockOffsetMs) {
      try {
        await registry.addShare(member.id, { ...share, familyId: member.familyId, clockOffsetMs });
        await handleVisibilityChange(member);
      } catch (error) {
        await stopShares(member, [share.id]);
        throw error;
      }
      sendLatestFix();
    },

    /** The body of the background task. It uses neither the session nor the outbox, which need the UI. */
    async handleBackgroundFix(fix) {
      // In the foreground, the watcher supplies more accurate fixes.
      if (isForeground()) return;
      const uid = await api.auth.uid();
      if (!uid) {
        await stopBackgroundUpdates();
        return;
      }
      await registry.loadShares(uid);
      await Promise.all([
        sensors.syncWithShares(),
        waitAtMost(sender.sendFix(uid, fix, { isForeground: false }), BACKGROUND_TIMEOUT_MS),
      ]);
    },
  };
}
