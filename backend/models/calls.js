import { removeExpiredEntries, resolveCall } from '@porchlight/core/calls';

export const getCallPath = (callId) => `calls/${callId}`;

const toNullableDate = (time) => (time === null ? null : new Date(time));

/** Resolves `changedCall` (see core/calls.js), adds its write to `tx`, and returns the stored state. */
export function saveCall({ family, now }, tx, changedCall) {
  const call = resolveCall(changedCall, now);
  const { id, ...fields } = call;
  tx.set(family.ref(getCallPath(id)), {
    ...fields,
    startedAt: new Date(call.startedAt),
    answeredAt: toNullableDate(call.answeredAt),
    endedAt: toNullableDate(call.endedAt),
    dueAt: new Date(call.dueAt),
  });
  return call;
}

/**
 * Stores `applyChange(call, tx)`, less its expired seats and invitations, in a transaction, and returns the stored
 * state. Returns null without calling `applyChange` if the call is missing or has ended.
 */
export function updateActiveCall(ctx, callId, applyChange) {
  return ctx.db.runTransaction(async (tx) => {
    const call = await ctx.family.get(getCallPath(callId), tx);
    if (call?.status !== 'active') return null;
    return saveCall(ctx, tx, removeExpiredEntries(await applyChange(call, tx), ctx.now));
  });
}
