import { hash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { refuseUnless } from '@porchlight/core/refusal';
import { MINUTE } from '@porchlight/core/time';

export const CALLS_A_MINUTE = 1200;

let pace = { minute: 0, calls: new Map() };

/** A loose ceiling on every caller, kept in this instance's memory so that it costs no read. */
export function checkPace(caller, now) {
  const minute = Math.floor(now / MINUTE);
  if (pace.minute !== minute) pace = { minute, calls: new Map() };
  const calls = (pace.calls.get(caller) ?? 0) + 1;
  pace.calls.set(caller, calls);
  refuseUnless(calls <= CALLS_A_MINUTE, 'tooFast', { count: 1 });
}

/**
 * Runs `work` unless `key` has used its `limit` within `minutes`, on any instance. With `failuresOnly`, a success
 * gives its turn back. The turn is taken first, so parallel guesses cannot slip past.
 */
export async function withinRate({ db, root, now }, key, { limit, minutes, failuresOnly }, work) {
  const path = `rates/${hash('sha256', key)}`;
  const expiresAt = await db.runTransaction(async (tx) => {
    const kept = await root.get(path, tx);
    const period = kept?.expiresAt > now ? kept : { used: 0, expiresAt: now + minutes * MINUTE };
    refuseUnless(period.used < limit, 'tooFast', { count: Math.ceil((period.expiresAt - now) / MINUTE) });
    tx.set(root.ref(path), { used: period.used + 1, expiresAt: new Date(period.expiresAt) });
    return new Date(period.expiresAt);
  });
  const result = await work();
  if (failuresOnly) await root.ref(path).set({ used: FieldValue.increment(-1), expiresAt }, { merge: true });
  return result;
}
