import { hash, randomBytes } from 'node:crypto';
import { acceptsSignIn, isActive } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';
import { MINUTE } from '@porchlight/core/time';

export const HANDOFF_LIFETIME_MS = 3 * MINUTE;

// Only the hash is stored. The `expiredCodes` job deletes unused codes.
const getCodePath = (code) => `codes/handoff-${hash('sha256', code)}`;

/** Returns a single-use code that continues the session of `uid`, which signed in at `authTime`. */
export async function createHandoffCode({ root }, { uid, authTime, expiresAt }) {
  const code = randomBytes(32).toString('base64url');
  await root.ref(getCodePath(code)).create({ uid, authTime, expiresAt: new Date(expiresAt) });
  return code;
}

/**
 * Deletes `code` and returns `{uid, authTime, expiresAt, address}`. Refuses with `handoffExpired` if it is unknown,
 * used or expired, or if the session that created it was revoked.
 */
export function consumeHandoffCode({ db, root, now }, code) {
  const path = getCodePath(code);
  return db.runTransaction(async (tx) => {
    const handoff = await root.get(path, tx);
    refuseUnless(handoff?.expiresAt > now, 'handoffExpired');
    const account = await root.get(`accounts/${handoff.uid}`, tx);
    refuseUnless(isActive(account) && acceptsSignIn(account, handoff.authTime), 'handoffExpired');
    tx.delete(root.ref(path));
    return { ...handoff, address: account.address };
  });
}
