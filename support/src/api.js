import { initializeApp } from 'firebase/app';
import {
  browserSessionPersistence,
  initializeAuth,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import {
  collectionGroup,
  doc,
  getFirestore,
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { getFunctions, httpsCallable } from 'firebase/functions';
import { plainDocument } from '@porchlight/core/stored';

/** Creates the desk's Firebase client. `configureClients` receives the SDK clients before their first use. */
export function createSupportApi(firebaseConfig, configureClients) {
  const app = initializeApp(firebaseConfig);
  const auth = initializeAuth(app, { persistence: browserSessionPersistence });
  const db = getFirestore(app);
  const functions = getFunctions(app);
  configureClients?.({ auth, db, functions });

  async function callAction(action, input, familyId) {
    const { data } = await httpsCallable(functions, 'porchlight-act')({ action, input, familyId });
    return data;
  }

  /** Listens to a catalogue entry: `{doc}` with a full path, or a collection group query with a `limit`. */
  function subscribe(entry, onData, onError) {
    if (entry.doc)
      return onSnapshot(doc(db, entry.doc), (snapshot) => onData(plainDocument(snapshot)), onError);
    const groupQuery = query(
      collectionGroup(db, entry.from),
      ...entry.where.map((filter) => where(...filter)),
      ...entry.orderBy.map((order) => orderBy(...order)),
      limit(entry.limit),
    );
    return onSnapshot(
      groupQuery,
      ({ docs }) => onData(docs.map((snapshot) => plainDocument(snapshot))),
      onError,
    );
  }

  return {
    callAction,
    subscribe,
    subscribeToUid: (onUid) => onAuthStateChanged(auth, (user) => onUid(user?.uid ?? null)),
    sendCode: (address) => callAction('signIn.sendCode', { address }),
    async signInWithCode(address, code) {
      const { token } = await callAction('signIn.checkCode', { address, code });
      await signInWithCustomToken(auth, token);
    },
    signInWithPassword: (email, password) => signInWithEmailAndPassword(auth, email, password),
    signOut: () => signOut(auth),
  };
}
