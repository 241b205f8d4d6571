import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { openStore } from './store.js';

export const inFamily = (ctx, familyId) => ({
  ...ctx,
  family: familyId ? openStore(ctx.db, familyId) : null,
});

/** What every action, trigger and job works with. `now` is the only clock that they read. */
export function createContext(services, { familyId, now = Date.now() } = {}) {
  const app = getApps()[0] ?? initializeApp();
  const db = getFirestore(app);
  return inFamily({ db, auth: getAuth(app), root: openStore(db), services, now }, familyId);
}
