import { signInWithCustomToken, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { throwAsRefusal } from './errors';
import watchUid from './watchUid';

export const signInWith = (auth) => ({
  watch: (onUid) => watchUid(auth, onUid),
  uid: () => auth.authStateReady().then(() => auth.currentUser?.uid ?? null),
  /** When this device signed in, in seconds. */
  time: () =>
    auth.currentUser.getIdTokenResult().then(({ claims }) => Number(claims.auth_time), throwAsRefusal),
  withToken: (token) => signInWithCustomToken(auth, token).catch(throwAsRefusal),
  withPassword: (email, password) => signInWithEmailAndPassword(auth, email, password).catch(throwAsRefusal),
  signOut: () => signOut(auth),
});
