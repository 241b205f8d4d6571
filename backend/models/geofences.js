import { INITIAL_GEOFENCE_STATE, applyFix, resolveAlert } from '@porchlight/core/geofence';
import { convertPositionToFix, getPositionPath } from '@porchlight/core/location';
import { getPlacePath } from '@porchlight/core/places';
import { queryPlacesByWatchedMember } from '@porchlight/core/queries/location';
import { runAll } from '../lib/runAll.js';
import { notifyMembers } from './alerts.js';
import { canViewPosition, listLiveShares } from './locationShares.js';

const TIMESTAMP_FIELDS = ['lastFixAt', 'lastAlertAt', 'correctionDueAt'];

const encodeTimestamps = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      TIMESTAMP_FIELDS.includes(name) && value !== null ? new Date(value) : value,
    ]),
  );

// `pendingAlert` is cleared only after delivery, so a run that fails in between is completed by its retry.
async function deliverPendingAlert(ctx, place) {
  const { isInside, createdAt } = place.pendingAlert;
  const path = getPlacePath(place.id);
  const { displayName } = await ctx.family.get(`members/${place.watchedMemberId}`);
  await notifyMembers(ctx, {
    id: `place-${place.id}-${createdAt}`,
    kind: 'place',
    recipientIds: [place.ownerId],
    actorId: place.watchedMemberId,
    title: isInside ? `${displayName} arrived at ${place.name}` : `${displayName} left ${place.name}`,
    body: 'See where they are on the map.',
    link: '/location',
    sourcePath: path,
  });
  await ctx.db.runTransaction(async (tx) => {
    const current = await ctx.family.get(path, tx);
    if (current?.pendingAlert?.createdAt === createdAt)
      tx.update(ctx.family.ref(path), { pendingAlert: null });
  });
}

/**
 * Applies `getChanges(place)` in a transaction and delivers any resulting alert. If the owner may no longer see
 * the watched member's position, resets the state instead.
 */
async function updateGeofence(ctx, placeId, getChanges) {
  const path = getPlacePath(placeId);
  const updatedPlace = await ctx.db.runTransaction(async (tx) => {
    const place = await ctx.family.get(path, tx);
    if (!place) return null;
    const isAuthorized = await canViewPosition(ctx, place.ownerId, place.watchedMemberId, tx);
    const changes = isAuthorized ? getChanges(place) : INITIAL_GEOFENCE_STATE;
    if (Object.keys(changes).length > 0) tx.update(ctx.family.ref(path), encodeTimestamps(changes));
    return { ...place, ...changes };
  });
  if (updatedPlace?.pendingAlert) await deliverPendingAlert(ctx, updatedPlace);
}

const applyPosition = (ctx, placeId, position) =>
  updateGeofence(ctx, placeId, (place) => applyFix(place, convertPositionToFix(position), ctx.now));

/** Evaluates `position` against the places with which the viewers of `share` watch its sharer. */
export async function evaluateGeofences(ctx, share, position) {
  const places = await ctx.family.list(queryPlacesByWatchedMember(share.sharerId));
  const viewerPlaces = places.filter((place) => share.viewerIds.includes(place.ownerId));
  await runAll(viewerPlaces, (place) => applyPosition(ctx, place.id, position));
}

/** Sets the baseline of a new or moved place from the newest position that its owner can see. */
export async function initializeGeofence(ctx, place) {
  const shares = await listLiveShares(ctx, place.watchedMemberId);
  const visibleShares = shares.filter((share) => share.viewerIds.includes(place.ownerId));
  const positions = await ctx.family.getAll(visibleShares.map((share) => getPositionPath(share.id)));
  const [newestPosition] = positions.filter(Boolean).sort((a, b) => b.lastAt - a.lastAt);
  if (newestPosition) await applyPosition(ctx, place.id, newestPosition);
}

/** Sends the alert that the debounce deferred, if the place's last alert is still untrue. */
export const sendCorrection = (ctx, placeId) =>
  updateGeofence(ctx, placeId, (place) => resolveAlert(place, ctx.now));

/** Resets each place in `placesQuery` whose owner has lost access, so a later share begins with a new baseline. */
export async function resetUnauthorizedGeofences(ctx, placesQuery) {
  const places = (await ctx.family.list(placesQuery)).filter((place) => place.baselineKey);
  await runAll(places, (place) => updateGeofence(ctx, place.id, () => ({})));
}
