import { timeAt } from '../stored.js';

export const queryInviteById = (inviteId) => ({ doc: `invites/${inviteId}` });

export const queryOpenInvites = (now) => ({
  from: 'invites',
  where: [
    ['status', '==', 'open'],
    ['expiresAt', '>', timeAt(now)],
  ],
  orderBy: [['expiresAt', 'desc']],
});

export const queryHouseholdRequests = () => ({ from: 'householdRequests' });

export const queryAdminLog = () => ({ from: 'adminLog', orderBy: [['createdAt', 'desc']] });

export const queryAnyPostByAudience = (audienceKey) => ({
  from: 'posts',
  where: [['audienceKey', '==', audienceKey]],
  limit: 1,
});

export const queryAnyAlbumByAudience = (audienceKey) => ({
  from: 'albums',
  where: [['audienceKey', '==', audienceKey]],
  limit: 1,
});

export const queryAnyParentRelation = (childId) => ({
  from: 'relations',
  where: [
    ['toPersonId', '==', childId],
    ['type', '==', 'parent'],
  ],
  limit: 1,
});
