import { getRenewedEndsAt, getSharePath } from '@porchlight/core/location';
import { can, isActive } from '@porchlight/core/permissions';
import { getPlacePath } from '@porchlight/core/places';
import {
  queryPlacesByOwner,
  queryPlacesByWatchedMember,
  querySharesByViewer,
} from '@porchlight/core/queries/location';
import { runAll } from '../lib/runAll.js';
import { deleteAlertsBySource } from '../models/alerts.js';
import { evaluateGeofences, initializeGeofence, resetUnauthorizedGeofences } from '../models/geofences.js';
import { endShare, endSharesByMember, removeViewer, renewLease } from '../models/locationShares.js';
import { deletePlaces, enforcePlaceLimit, updatePlaceWatcher } from '../models/savedPlaces.js';

const GEOMETRY_FIELDS = ['lat', 'lng', 'radiusM'];

async function handlePositionWrite(ctx, { after: position, params: { shareId } }) {
  if (!position) return;
  const share = await ctx.family.get(getSharePath(shareId));
  if (share?.status !== 'active') return;
  if (getRenewedEndsAt(share, position.receivedAt)) await renewLease(ctx, shareId, position.receivedAt);
  await evaluateGeofences(ctx, share, position);
}

async function handleShareWrite(ctx, { before, after }) {
  if (before?.status !== 'active' || !after) return;
  const hasEnded = after.status === 'ended';
  const hasLostViewer = before.viewerIds.some((id) => !after.viewerIds.includes(id));
  // The sharer's own Stop sets only `status`.
  if (hasEnded && !after.endedAt) await endShare(ctx, after.id);
  if (hasEnded || hasLostViewer)
    await resetUnauthorizedGeofences(ctx, queryPlacesByWatchedMember(after.sharerId));
}

async function handlePlaceWrite(ctx, { before, after }) {
  if (!before && !after) return;
  if (!before) await enforcePlaceLimit(ctx, after);
  if (!after) await deleteAlertsBySource(ctx, getPlacePath(before.id));
  if (!before || !after) await updatePlaceWatcher(ctx, before ?? after);
  if (after && GEOMETRY_FIELDS.some((field) => before?.[field] !== after[field]))
    await initializeGeofence(ctx, after);
}

async function removeMemberFromLocation(ctx, memberId) {
  await endSharesByMember(ctx, memberId);
  const viewedShares = await ctx.family.list(querySharesByViewer(memberId));
  await runAll(viewedShares, (share) => removeViewer(ctx, share.id, memberId));
  await deletePlaces(ctx, queryPlacesByOwner(memberId));
  await deletePlaces(ctx, queryPlacesByWatchedMember(memberId));
}

async function handleMemberWrite(ctx, { before, after, params: { memberId } }) {
  if (!isActive(before)) return;
  if (!isActive(after)) {
    await removeMemberFromLocation(ctx, memberId);
    return;
  }
  const hasSignedOutEverywhere = after.validSince > before.validSince;
  if (hasSignedOutEverywhere) await endSharesByMember(ctx, memberId);
  const hasLostPermission = can(before, 'viewLocation') && !can(after, 'viewLocation');
  if (hasLostPermission) await resetUnauthorizedGeofences(ctx, queryPlacesByOwner(memberId));
}

async function revokeViewer(ctx, { sharerId, viewerId }) {
  const viewedShares = await ctx.family.list(querySharesByViewer(viewerId));
  const sharerShares = viewedShares.filter((share) => share.sharerId === sharerId);
  await runAll(sharerShares, (share) => removeViewer(ctx, share.id, viewerId));
}

async function handleBlockWrite(ctx, { after, params: { memberId, blockedId } }) {
  if (!after) return;
  await revokeViewer(ctx, { sharerId: memberId, viewerId: blockedId });
  await revokeViewer(ctx, { sharerId: blockedId, viewerId: memberId });
}

export default [
  { document: 'locationPositions/{shareId}', run: handlePositionWrite },
  { document: 'locationShares/{shareId}', run: handleShareWrite },
  { document: 'savedPlaces/{placeId}', run: handlePlaceWrite },
  { document: 'members/{memberId}', run: handleMemberWrite },
  { document: 'members/{memberId}/blocks/{blockedId}', run: handleBlockWrite },
];
