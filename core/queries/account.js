import { getDataExportPath } from '../account.js';
import { dueInAnyFamily } from './parts/filters.js';

const queryByField = (from, field, value) => ({ from, where: [[field, '==', value]] });
const queryGroupByField = (from, field, value) => ({ scope: 'group', ...queryByField(from, field, value) });

export const queryAccountsDueForPurge = (nowMs) => ({
  ...dueInAnyFamily('accounts', 'purgeDueAt', nowMs),
  scope: 'root',
});
export const queryFamiliesDueForPurge = (nowMs) => ({
  ...dueInAnyFamily('families', 'purgeDueAt', nowMs),
  scope: 'root',
});

export const queryDataExport = (memberId) => ({ doc: getDataExportPath(memberId) });
export const queryDataExports = () => ({ from: 'dataExports' });
export const queryDueDataExports = (nowMs) => dueInAnyFamily('dataExports', 'dueAt', nowMs);

export const queryAllMedia = () => ({ from: 'media' });
export const queryMediaByOwner = (memberId) => queryByField('media', 'ownerId', memberId);
export const queryPostsByAuthor = (memberId) => queryByField('posts', 'authorId', memberId);
export const queryAlbumsByAuthor = (memberId) => queryByField('albums', 'authorId', memberId);
export const queryEventsByCreator = (memberId) => queryByField('events', 'creatorId', memberId);
export const queryTasksByCreator = (memberId) => queryByField('tasks', 'creatorId', memberId);
export const queryPostResponsesByActor = (memberId) => queryByField('postResponses', 'actorId', memberId);
export const queryPositionsBySharer = (memberId) => queryByField('locationPositions', 'sharerId', memberId);
export const queryReportsByReporter = (memberId) => queryByField('reports', 'reporterId', memberId);
export const queryReportsBySubject = (memberId) => queryByField('reports', 'reportedMemberId', memberId);
export const queryInvitesByCreator = (memberId) => queryByField('invites', 'createdBy', memberId);
export const queryUsedInvites = () => queryByField('invites', 'status', 'used');

export const queryEventsByInvitee = (memberId) => ({
  from: 'events',
  where: [['inviteeIds', 'array-contains', memberId]],
});

// These are collection-group queries, so they match the member's documents in every family.
export const queryCommentsByAuthor = (memberId) => queryGroupByField('comments', 'authorId', memberId);
export const queryMessagesBySender = (memberId) => queryGroupByField('messages', 'senderId', memberId);
export const queryReactionsByMember = (memberId) => queryGroupByField('reactions', 'memberId', memberId);
export const queryRsvpsByMember = (memberId) => queryGroupByField('rsvps', 'memberId', memberId);

export const queryPushTokensByAccount = (uid) => ({
  scope: 'root',
  ...queryByField('pushTokens', 'memberId', uid),
});
