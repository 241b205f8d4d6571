import createSerialQueue from '../../utils/serialQueue';
import openDrawer from '../drawer';
import { deviceSharesLoaded, getRunningShares, selectLocationState, sharesStopped } from '../slices/location';

const STORAGE_KEY = 'shares';

/**
 * Persists the shares started on this device, for the background task and for other browser tabs. It stores no
 * coordinates. A stopped share stays until the server has ended it, so a Stop survives an offline sign-out.
 */
export default function createShareRegistry({ dispatch, getState }) {
  const enqueue = createSerialQueue();

  const updateShares = (uid, transform) =>
    enqueue(async () => {
      const storage = openDrawer(uid, 'location', Array.isArray);
      const storedShares = (await storage.read(STORAGE_KEY)) ?? [];
      const shares = transform(storedShares);
      if (shares !== storedShares) await storage.keep(STORAGE_KEY, shares);
      dispatch(deviceSharesLoaded(shares));
    });

  return {
    listAll: () => selectLocationState(getState()).deviceShares,
    listRunning: () => getRunningShares(selectLocationState(getState()), Date.now()),
    loadShares: (uid) => updateShares(uid, (shares) => shares),
    addShare: (uid, share) => updateShares(uid, (shares) => [...shares, share]),
    removeShares: (uid, shareIds) =>
      updateShares(uid, (shares) => shares.filter(({ id }) => !shareIds.includes(id))),

    /** Takes effect in memory synchronously, and resolves once it is persisted. */
    markStopped(uid, shareIds) {
      dispatch(sharesStopped(shareIds));
      return updateShares(uid, (shares) =>
        shares.map((share) => (shareIds.includes(share.id) ? { ...share, isStopped: true } : share)),
      );
    },
  };
}
