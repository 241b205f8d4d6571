import { SECOND } from '@porchlight/core/time';
import { logFailure } from '../../utils/log';
import createSerialQueue from '../../utils/serialQueue';
import openDrawer from '../drawer';
import { selectOnline } from '../slices/session';

const RETRY_DELAY_MS = 30 * SECOND;

/**
 * Delivers the Stops that are pending at sign-out. They are stored per device, keyed by share id, and authorized by
 * the account's `locationStopToken`, so they need neither the outbox nor a signed-in user.
 */
export default function createSignedOutStops({ api, store }) {
  const storage = openDrawer('device', 'locationStops');
  const enqueue = createSerialQueue();
  let retryTimer = null;
  let wasOnline = false;

  async function sendStop(shareId) {
    try {
      await api.act('location.stopWithToken', { ...(await storage.read(shareId)), shareId });
    } catch (error) {
      // `notAllowed` is permanent: the account has been deleted, which ended its shares.
      if (error.reason !== 'notAllowed') throw error;
    }
    await storage.remove(shareId);
  }

  function scheduleRetry(error) {
    if (error.reason !== 'unreachable') logFailure('Sending a location Stop after sign-out')(error);
    clearTimeout(retryTimer);
    retryTimer = setTimeout(sendStoredStops, RETRY_DELAY_MS);
  }

  /** Never rejects: after a failure it runs again in RETRY_DELAY_MS. */
  function sendStoredStops() {
    return enqueue(async () => {
      if (selectOnline(store.getState())) await Promise.all((await storage.names()).map(sendStop));
    }).catch(scheduleRetry);
  }

  // Runs at app start and at each reconnection.
  store.subscribe(() => {
    const isOnline = selectOnline(store.getState());
    if (isOnline && !wasOnline) sendStoredStops();
    wasOnline = isOnline;
  });

  return {
    sendStoredStops,
    storeStops: ({ id: sharerId, locationStopToken: token }, shareIds) =>
      Promise.all(shareIds.map((shareId) => storage.keep(shareId, { sharerId, token }))),
  };
}
