import { initializeApp } from 'firebase/app';
import { disableNetwork, enableNetwork, initializeFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { signInWith } from './auth';
import { deferWatch, waitForIdle } from './deferWatch';
import { throwAsRefusal } from './errors';
import openAuth from './openAuth';
import { readOnce, watchEntry } from './reading';
import { commitOnce, writeNow } from './writing';

const ANSWER_WITHIN = 70_000;

/**
 * Returns the app's interface to Firebase. `connect` is called with `{auth, functions}`, and later with `{db}`, before
 * their first use. Firestore is slow to load, so the first listeners start only after the cached screen has rendered.
 */
export default function createApi(config, connect) {
  const app = initializeApp(config);
  const auth = openAuth(app);
  const functions = getFunctions(app);
  connect?.({ auth, functions });
  let db = null;
  let firstIdle = null;

  function getDatabase() {
    if (!db) {
      db = initializeFirestore(app, {});
      connect?.({ db });
    }
    return db;
  }

  return {
    auth: signInWith(auth),
    act: (action, input, { familyId, timeout = ANSWER_WITHIN } = {}) =>
      httpsCallable(functions, 'porchlight-act', { timeout })({ action, input, familyId }).then(
        ({ data }) => data,
        throwAsRefusal,
      ),
    watch(entry, options) {
      firstIdle ??= waitForIdle();
      return deferWatch(firstIdle, () => watchEntry(getDatabase(), entry, options), options.onError);
    },
    read: (entry, familyId) => readOnce(getDatabase(), entry, familyId).catch(throwAsRefusal),
    write: (writes, familyId) => writeNow(getDatabase(), writes, familyId).catch(throwAsRefusal),
    commitOnce: (parcel) => commitOnce(getDatabase(), parcel).catch(throwAsRefusal),
    // Left alone, Firestore waits out its back-off, up to a minute, after the network returns.
    reconnect: () => Promise.all([disableNetwork(getDatabase()), enableNetwork(getDatabase())]),
  };
}
