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

export const getRatePath = (key) => `rates/${hash('sha256', key)}`;

/**
 * Adds one use of the rate document at `path`, whose content is `storedPeriod`, to `tx`, and returns the end of the
 * period. Throws `tooFast` if the period already has `limit` uses.
 */
export function consumeRate({ root, now }, tx, { path, storedPeriod, limit, minutes }) {
  const isCurrent = storedPeriod?.expiresAt > now;
  const period = isCurrent ? storedPeriod : { used: 0, expiresAt: now + minutes * MINUTE };
  refuseUnless(period.used < limit, 'tooFast', { count: Math.ceil((period.expiresAt - now) / MINUTE) });
  const expiresAt = new Date(period.expiresAt);
  // The increment also counts concurrent uses when `storedPeriod` was read outside `tx`.
  tx.set(root.ref(path), { used: isCurrent ? FieldValue.increment(1) : 1, expiresAt }, { merge: true });
  return expiresAt;
}

/**
 * Runs `work` unless `key` has used its `limit` within `minutes`, on any instance. With `failuresOnly`, a success
 * is not counted. The use is recorded before `work` runs, so concurrent attempts cannot exceed the limit.
 */
export async function withinRate(ctx, key, { limit, minutes, failuresOnly }, work) {
  const { db, root } = ctx;
  const path = getRatePath(key);
  const expiresAt = await db.runTransaction(async (tx) =>
    consumeRate(ctx, tx, { path, storedPeriod: await root.get(path, tx), limit, minutes }),
  );
  const result = await work();
  if (failuresOnly) await root.ref(path).set({ used: FieldValue.increment(-1), expiresAt }, { merge: true });
  return result;
}
