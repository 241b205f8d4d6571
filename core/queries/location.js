import { ENDED_SHARE_RETENTION_MS, getPositionPath } from '../location.js';
import { dueInAnyFamily } from './parts/filters.js';

const IS_ACTIVE = ['status', '==', 'active'];

// Ended shares are deleted after ENDED_SHARE_RETENTION_MS, so these results do not grow with history.
export const querySharesBySharer = (sharerId) => ({
  from: 'locationShares',
  where: [['sharerId', '==', sharerId]],
});
export const querySharesByViewer = (viewerId) => ({
  from: 'locationShares',
  where: [['viewerIds', 'array-contains', viewerId]],
});

export const queryActiveSharesBySharer = (sharerId) => ({
  from: 'locationShares',
  where: [['sharerId', '==', sharerId], IS_ACTIVE],
});

export function queryExpiredShares(now) {
  const entry = dueInAnyFamily('locationShares', 'endsAt', now);
  return { ...entry, where: [IS_ACTIVE, ...entry.where] };
}
export const querySharesPastRetention = (now) =>
  dueInAnyFamily('locationShares', 'endedAt', now - ENDED_SHARE_RETENTION_MS);

export const queryPositionByShare = (shareId) => ({ doc: getPositionPath(shareId) });

export const queryPlacesByOwner = (ownerId) => ({ from: 'savedPlaces', where: [['ownerId', '==', ownerId]] });
export const queryPlacesByWatchedMember = (memberId) => ({
  from: 'savedPlaces',
  where: [['watchedMemberId', '==', memberId]],
});
export const queryPlacesByOwnerAndWatchedMember = (ownerId, memberId) => ({
  from: 'savedPlaces',
  where: [
    ['ownerId', '==', ownerId],
    ['watchedMemberId', '==', memberId],
  ],
});
export const queryPlacesWithDueCorrection = (now) => dueInAnyFamily('savedPlaces', 'correctionDueAt', now);

export const queryPlaceWatchers = (memberId) => ({ from: `members/${memberId}/placeWatchers` });
