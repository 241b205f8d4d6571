import AsyncStorage from '@react-native-async-storage/async-storage';
import { onAuthStateChanged } from 'firebase/auth';
import { logFailure } from '../utils/log';

const LAST_UID_KEY = 'porchlight/device/auth/lastUid';
const INITIAL_STATE_TIMEOUT_MS = 1000;

const saveLastUid = (uid) =>
  uid ? AsyncStorage.setItem(LAST_UID_KEY, uid) : AsyncStorage.removeItem(LAST_UID_KEY);

/**
 * Calls `onUid` with the signed-in uid, or null, now and on each change. Returns the function that unsubscribes.
 *
 * Firebase Auth reports its persisted user only after a server request, which takes up to a minute to fail on a
 * stalled connection. After `INITIAL_STATE_TIMEOUT_MS` the last known uid is reported, as it would be offline.
 */
export default function watchUid(auth, onUid) {
  let reportedUid;

  function reportUid(uid) {
    if (uid === reportedUid) return;
    reportedUid = uid;
    onUid(uid);
  }

  async function reportLastUid() {
    const uid = await AsyncStorage.getItem(LAST_UID_KEY);
    if (uid && reportedUid === undefined) reportUid(uid);
  }

  const timer = setTimeout(
    () => reportLastUid().catch(logFailure('Reading the last uid')),
    INITIAL_STATE_TIMEOUT_MS,
  );
  const unsubscribe = onAuthStateChanged(auth, (user) => {
    const uid = user?.uid ?? null;
    reportUid(uid);
    saveLastUid(uid).catch(logFailure('Saving the last uid'));
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
