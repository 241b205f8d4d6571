import { UNREAD_ALERTS_MAX } from '../alerts.js';
import { timeAt } from '../stored.js';
import { dueInAnyFamily } from './parts/filters.js';

export const queryInbox = (memberId) => ({
  from: `members/${memberId}/alerts`,
  where: [['delivery', '==', 'instant']],
  orderBy: [['createdAt', 'desc']],
});

export const queryUnreadAlerts = (memberId) => ({
  from: `members/${memberId}/alerts`,
  where: [['unreadCount', '>', 0]],
  limit: UNREAD_ALERTS_MAX,
});

export const queryAlertsByKind = (memberId, kind) => ({
  from: `members/${memberId}/alerts`,
  where: [['kind', '==', kind]],
});

const queryFamilyAlerts = (familyId, ...filters) => ({
  scope: 'group',
  from: 'alerts',
  where: [['familyId', '==', familyId], ...filters],
});

export const queryAlertsBySource = (familyId, sourcePath) =>
  queryFamilyAlerts(familyId, ['sourcePaths', 'array-contains', sourcePath]);

export const queryAlertsByActor = (familyId, actorId) =>
  queryFamilyAlerts(familyId, ['actorId', '==', actorId]);

/** Alerts in (`startMs`, `endMs`] whose recipients chose to receive them in the digest. */
export const queryAlertsHeldForDigest = (familyId, startMs, endMs) =>
  queryFamilyAlerts(
    familyId,
    ['delivery', '==', 'digest'],
    ['createdAt', '>', timeAt(startMs)],
    ['createdAt', '<=', timeAt(endMs)],
  );

export const queryDeferredPushes = (nowMs) => dueInAnyFamily('alerts', 'pushAt', nowMs);
export const queryExpiredAlerts = (nowMs) => dueInAnyFamily('alerts', 'expiresAt', nowMs);
export const queryExpiredAlertEvents = (nowMs) => dueInAnyFamily('alertEvents', 'expiresAt', nowMs);

/** `memberIds` may hold at most 30 ids, the limit of an `in` filter. */
export const queryPushTokensByMembers = (familyId, memberIds) => ({
  scope: 'root',
  from: 'pushTokens',
  where: [
    ['familyId', '==', familyId],
    ['memberId', 'in', memberIds],
  ],
});
