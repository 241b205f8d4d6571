import { isAdmin } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';

/**
 * Runs `callback(tx)` in a transaction that re-reads the caller's role. The router's check runs outside any
 * transaction, so it does not detect a concurrent demotion or removal of the caller.
 */
export function runAdminTransaction({ db, family, uid }, callback) {
  return db.runTransaction(async (tx) => {
    refuseUnless(isAdmin(await family.get(`members/${uid}`, tx)), 'adminOnly');
    return callback(tx);
  });
}

/** Appends an entry to the admin log. Every member reads it, so `details` must hold no invite code or address. */
export function logAdminAction({ family, uid, now }, tx, type, details = {}) {
  tx.create(family.ref(`adminLog/${family.newId()}`), {
    ...details,
    type,
    actorId: uid,
    createdAt: new Date(now),
  });
}
