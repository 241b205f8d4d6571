import { initializeApp } from 'firebase/app';
import { disableNetwork, enableNetwork, initializeFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { signInWith } from './auth';
import { throwAsRefusal } from './errors';
import openAuth from './openAuth';
import { readOnce, watchEntry } from './reading';
import { commitOnce, writeNow } from './writing';

const ANSWER_WITHIN = 70_000;

/** The app's whole connection to Firebase. `connect` sees the clients before their first use. */
export default function createApi(config, connect) {
  const app = initializeApp(config);
  const auth = openAuth(app);
  const db = initializeFirestore(app, {});
  const functions = getFunctions(app);
  connect?.({ auth, db, functions });

  return {
    auth: signInWith(auth),
    act: (action, input, { familyId, timeout = ANSWER_WITHIN } = {}) =>
      httpsCallable(functions, 'porchlight-act', { timeout })({ action, input, familyId }).then(
        ({ data }) => data,
        throwAsRefusal,
      ),
    watch: (entry, options) => watchEntry(db, entry, options),
    read: (entry, familyId) => readOnce(db, entry, familyId).catch(throwAsRefusal),
    write: (writes, familyId) => writeNow(db, writes, familyId).catch(throwAsRefusal),
    commitOnce: (parcel) => commitOnce(db, parcel).catch(throwAsRefusal),
    // Left alone, Firestore waits out its back-off, up to a minute, after the network returns.
    reconnect: () => Promise.all([disableNetwork(db), enableNetwork(db)]),
  };
}
