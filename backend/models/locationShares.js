import { getPositionPath, getRenewedEndsAt, getSharePath, isShareLive } from '@porchlight/core/location';
import { can, isActive } from '@porchlight/core/permissions';
import { queryActiveSharesBySharer, querySharesByViewer } from '@porchlight/core/queries/location';
import { runAll } from '../lib/runAll.js';
import { isBlockedBetween, listBlockedMemberIds } from './blocks.js';

function writeShareEnd({ family, now }, share, tx) {
  tx.update(family.ref(getSharePath(share.id)), {
    status: 'ended',
    endedAt: new Date(share.endedAt ?? Math.min(now, share.endsAt)),
  });
  tx.delete(family.ref(getPositionPath(share.id)));
}

/** Calls `update(share, tx)` in a transaction. Does nothing if the share does not exist. */
const updateShare = ({ db, family }, shareId, update) =>
  db.runTransaction(async (tx) => {
    const share = await family.get(getSharePath(shareId), tx);
    if (share) update(share, tx);
  });

/** Marks the share as ended and deletes its coordinates. Idempotent. */
export const endShare = (ctx, shareId) =>
  updateShare(ctx, shareId, (share, tx) => writeShareEnd(ctx, share, tx));

/** Ends the share unless its lease was renewed after the caller queried it. */
export const endShareIfExpired = (ctx, shareId) =>
  updateShare(ctx, shareId, (share, tx) => {
    if (!isShareLive(share, ctx.now)) writeShareEnd(ctx, share, tx);
  });

/** Ends every active share of `memberId` and deletes its coordinates. */
export async function endSharesByMember(ctx, memberId) {
  const shares = await ctx.family.list(queryActiveSharesBySharer(memberId));
  await runAll(shares, (share) => endShare(ctx, share.id));
}

/** Extends an open-ended share for a position that the server accepted at `receivedAt`. */
export const renewLease = (ctx, shareId, receivedAt) =>
  updateShare(ctx, shareId, (share, tx) => {
    const endsAt = isShareLive(share, receivedAt) && getRenewedEndsAt(share, receivedAt);
    if (endsAt) tx.update(ctx.family.ref(getSharePath(shareId)), { endsAt: new Date(endsAt) });
  });

/** Removes `viewerId` from the share, and ends the share if no viewer remains. */
export const removeViewer = (ctx, shareId, viewerId) =>
  updateShare(ctx, shareId, (share, tx) => {
    const viewerIds = share.viewerIds.filter((id) => id !== viewerId);
    tx.update(ctx.family.ref(getSharePath(shareId)), { viewerIds });
    if (viewerIds.length === 0) writeShareEnd(ctx, share, tx);
  });

/** Removes `memberId` as a viewer of the shares started in `channelId`, and ends those that they started there. */
export async function removeMemberFromChannelShares(ctx, channelId, memberId) {
  const isInChannel = (share) => share.channelId === channelId;
  const [viewedShares, ownShares] = await Promise.all([
    ctx.family.list(querySharesByViewer(memberId)),
    ctx.family.list(queryActiveSharesBySharer(memberId)),
  ]);
  await runAll(viewedShares.filter(isInChannel), (share) => removeViewer(ctx, share.id, memberId));
  await runAll(ownShares.filter(isInChannel), (share) => endShare(ctx, share.id));
}

export async function listLiveShares({ family, now }, sharerId, tx) {
  const shares = await family.list(queryActiveSharesBySharer(sharerId), tx);
  return shares.filter((share) => isShareLive(share, now));
}

/** Returns the ids of the `members` that are active, are not the caller, and have no block with the caller. */
export async function listEligibleViewerIds(ctx, members) {
  const blockedIds = await listBlockedMemberIds(ctx, ctx.uid);
  const activeIds = members.filter(isActive).map(({ id }) => id);
  return activeIds.filter((id) => id !== ctx.uid && !blockedIds.has(id));
}

/** Returns true if `viewerId` may see the position of `sharerId` now. Mirrors the security rules. */
export async function canViewPosition(ctx, viewerId, sharerId, tx) {
  const shares = await listLiveShares(ctx, sharerId, tx);
  if (!shares.some((share) => share.viewerIds.includes(viewerId))) return false;
  const [viewer, sharer] = await ctx.family.getAll([`members/${viewerId}`, `members/${sharerId}`], tx);
  return (
    can(viewer, 'viewLocation') && isActive(sharer) && !(await isBlockedBetween(ctx, viewerId, sharerId, tx))
  );
}
