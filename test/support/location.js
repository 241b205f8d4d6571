import { getPositionPath } from '@porchlight/core/location';
import { getPlacePath } from '@porchlight/core/places';
import { serverContext } from './world.js';

const METRES_PER_DEGREE = 111_195;

export const SCHOOL = { lat: 51.5, lng: -0.12 };

export const getPointNorthOfSchool = (distanceM) => ({
  ...SCHOOL,
  lat: SCHOOL.lat + distanceM / METRES_PER_DEGREE,
});

/** Starts a share through the router and returns it. `options` can set `now`. */
export const startShare = (sharer, viewers, { mode = 'm15', ...options } = {}) =>
  sharer.act('location.start', { mode, viewerIds: viewers.map(({ uid }) => uid) }, options);

/** Writes a position `distanceM` north of SCHOOL, as the sharer's device would. */
export function writePosition(sharer, share, { distanceM, capturedAt = Date.now() }) {
  const { family } = serverContext({ familyId: sharer.familyId });
  const { lat, lng } = getPointNorthOfSchool(distanceM);
  return family.ref(getPositionPath(share.id)).set({
    sharerId: sharer.uid,
    lastLat: lat,
    lastLng: lng,
    lastAt: new Date(capturedAt),
    accuracyM: 15,
    receivedAt: new Date(capturedAt),
  });
}

/** Saves SCHOOL with a 100 m radius, and returns the document path. */
export async function saveSchool(owner, watchedPerson) {
  const { family } = serverContext({ familyId: owner.familyId });
  const path = getPlacePath(owner.newId());
  await family
    .ref(path)
    .set({ ownerId: owner.uid, watchedMemberId: watchedPerson.uid, name: 'School', ...SCHOOL, radiusM: 100 });
  return path;
}
