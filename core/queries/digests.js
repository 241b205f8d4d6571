import { timeAt } from '../stored.js';
import { dueInAnyFamily } from './parts/filters.js';

export const queryDigest = (digestId) => ({ doc: `digests/${digestId}` });

export const queryDigestsByMember = (memberId) => ({
  from: 'digests',
  where: [['memberId', '==', memberId]],
  orderBy: [['periodEnd', 'desc']],
});

export const queryDigestsBySource = (sourcePath) => ({
  from: 'digests',
  where: [['itemIds', 'array-contains', sourcePath]],
});

export const queryDigestsByActor = (actorId) => ({
  from: 'digests',
  where: [['actorIds', 'array-contains', actorId]],
});

const queryChangesSince = (collection, field, sinceMs) => ({
  from: collection,
  where: [[field, '>', timeAt(sinceMs)]],
});

export const queryPostsSince = (sinceMs) => queryChangesSince('posts', 'createdAt', sinceMs);
export const queryPostsWidenedSince = (sinceMs) => queryChangesSince('posts', 'widenedAt', sinceMs);
export const queryPostResponsesSince = (sinceMs) => queryChangesSince('postResponses', 'recordedAt', sinceMs);
export const queryEventsSince = (sinceMs) => queryChangesSince('events', 'updatedAt', sinceMs);
export const queryTasksSince = (sinceMs) => queryChangesSince('tasks', 'updatedAt', sinceMs);
export const queryMembersSince = (sinceMs) => queryChangesSince('members', 'joinedAt', sinceMs);
export const queryRevocationsSince = (sinceMs) => queryChangesSince('revocations', 'recordedAt', sinceMs);

export const queryDueDigestSchedules = (nowMs) => dueInAnyFamily('digestSchedules', 'dueAt', nowMs);
export const queryUndeliveredDigests = (nowMs) => dueInAnyFamily('digests', 'retryAt', nowMs);
export const queryExpiredDigests = (nowMs) => dueInAnyFamily('digests', 'expiresAt', nowMs);
export const queryExpiredPostResponses = (nowMs) => dueInAnyFamily('postResponses', 'expiresAt', nowMs);
export const queryExpiredRevocations = (nowMs) => dueInAnyFamily('revocations', 'expiresAt', nowMs);
