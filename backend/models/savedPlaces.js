import { PLACES_PER_OWNER_MAX, getPlacePath } from '@porchlight/core/places';
import { queryPlacesByOwner, queryPlacesByOwnerAndWatchedMember } from '@porchlight/core/queries/location';
import { runAll } from '../lib/runAll.js';

/** Recounts the places with which `ownerId` watches `watchedMemberId`, in a document that the latter can read. */
export function updatePlaceWatcher({ db, family }, { ownerId, watchedMemberId }) {
  const watcherRef = family.ref(`members/${watchedMemberId}/placeWatchers/${ownerId}`);
  return db.runTransaction(async (tx) => {
    const placeCount = await family.count(queryPlacesByOwnerAndWatchedMember(ownerId, watchedMemberId), tx);
    if (placeCount > 0) tx.set(watcherRef, { ownerId, placeCount });
    else tx.delete(watcherRef);
  });
}

/** Deletes a new `place` that exceeds PLACES_PER_OWNER_MAX. The app checks the limit, but the rules cannot count. */
export function enforcePlaceLimit({ db, family }, place) {
  return db.runTransaction(async (tx) => {
    const placeCount = await family.count(queryPlacesByOwner(place.ownerId), tx);
    if (placeCount > PLACES_PER_OWNER_MAX) tx.delete(family.ref(getPlacePath(place.id)));
  });
}

export async function deletePlaces({ family }, placesQuery) {
  await runAll(await family.list(placesQuery), (place) => family.ref(getPlacePath(place.id)).delete());
}
