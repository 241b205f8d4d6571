import * as queries from '@porchlight/core/queries/account';
import { queryAnswersByMember } from '@porchlight/core/queries/ask';
import { queryBlocksByBlockedMember } from '@porchlight/core/queries/blocks';
import { queryReadMarksByMember } from '@porchlight/core/queries/chat';
import { queryDigestsByMember } from '@porchlight/core/queries/digests';
import { queryTicketsByMember } from '@porchlight/core/queries/help';
import {
  queryPlacesByOwner,
  queryPlacesByWatchedMember,
  querySharesBySharer,
} from '@porchlight/core/queries/location';
import { queryPurchasesByPayer } from '@porchlight/core/queries/subscription';
import { syncMemberChannels } from '../channelMembership.js';
import { syncDigestSchedule } from '../digests/schedule.js';
import { purgeImportsByMember } from '../imports/purge.js';
import { purgeStoriesByMember } from '../stories/purge.js';
import { syncMemberPerson } from '../tree/index.js';
import { deleteDataExport } from './dataExports.js';
import { deleteMatches } from './documents.js';
import * as steps from './purgeSteps.js';

const deleteByQuery = (buildQuery) => (ctx, uid) => deleteMatches(ctx, buildQuery(uid));
const deleteMemberCollection = (name) => (ctx, uid) =>
  ctx.db.recursiveDelete(ctx.family.ref(`members/${uid}`).collection(name));

/**
 * What deleting an account does to each collection. A key is a collection path without ids or the family prefix.
 * A policy has exactly one of:
 * - `accountSteps`: idempotent functions `(ctx, uid)` that run once per account.
 * - `familySteps`: the same, run in table order in every family that the account was ever in.
 * - `cascadesFrom`: the collection whose steps, or whose triggers, also purge this one.
 * - `expiresInDays`: the maximum lifetime of a document, enforced by the collection's own job.
 * - `retainedBecause`: why the documents stay.
 */
export const DELETION_POLICIES = {
  // The account document tracks the purge, so purge.js deletes it last. `deleteAccount` removes its address.
  accounts: { accountSteps: [steps.deleteAuthUser] },
  agents: { accountSteps: [({ root }, uid) => root.ref(`agents/${uid}`).delete()] },
  purchases: { accountSteps: [deleteByQuery(queryPurchasesByPayer)] },
  pushTokens: { accountSteps: [deleteByQuery(queries.queryPushTokensByAccount)] },
  codes: { expiresInDays: 1 },
  rates: { expiresInDays: 1 },

  families: { retainedBecause: 'A family is shared. It is deleted with its last member.' },
  members: { familySteps: [steps.anonymizeMember] },
  'members/settings': { familySteps: [deleteMemberCollection('settings')] },
  'members/receipts': { familySteps: [deleteMemberCollection('receipts')] },
  'members/blocks': {
    familySteps: [deleteMemberCollection('blocks'), deleteByQuery(queryBlocksByBlockedMember)],
  },
  households: { cascadesFrom: 'members' },
  householdRequests: { cascadesFrom: 'members' },
  invites: { familySteps: [deleteByQuery(queries.queryInvitesByCreator), steps.clearRedeemedInviteNames] },
  adminLog: { retainedBecause: 'An entry refers to a member only by id.' },
  dataExports: { familySteps: [deleteDataExport] },

  locationPositions: { familySteps: [deleteByQuery(queries.queryPositionsBySharer)] },
  locationShares: { familySteps: [deleteByQuery(querySharesBySharer)] },
  savedPlaces: {
    familySteps: [deleteByQuery(queryPlacesByOwner), deleteByQuery(queryPlacesByWatchedMember)],
  },
  'members/placeWatchers': { cascadesFrom: 'savedPlaces' },

  // The person stays, without its `memberId` and without the photos that the member uploaded.
  persons: { familySteps: [syncMemberPerson] },
  tree: { cascadesFrom: 'persons' },
  treeChunks: { cascadesFrom: 'persons' },
  treeClaims: { cascadesFrom: 'persons' },
  relations: { retainedBecause: 'The tree belongs to the family.' },
  treeEdits: { expiresInDays: 1 },
  treeExports: { expiresInDays: 1 },
  imports: { familySteps: [purgeImportsByMember] },
  'members/groupImports': { cascadesFrom: 'imports' },
  stories: { familySteps: [purgeStoriesByMember] },
  storyConsents: { cascadesFrom: 'stories' },
  // Triggers redact others' answers that quote the member. One that only names them expires within 30 days.
  answers: { familySteps: [deleteByQuery(queryAnswersByMember)] },

  // Media precedes its holders, whose triggers would otherwise contend for the usage document.
  media: { familySteps: [steps.removeOwnedMedia] },
  usage: { cascadesFrom: 'media' },
  albums: { familySteps: [steps.anonymizeAlbumTitles, deleteByQuery(queries.queryAlbumsByAuthor)] },
  posts: { familySteps: [deleteByQuery(queries.queryPostsByAuthor)] },
  'posts/comments': { familySteps: [deleteByQuery(queries.queryCommentsByAuthor)] },
  // One collection-group query matches the reactions to posts and to messages.
  'posts/reactions': { familySteps: [deleteByQuery(queries.queryReactionsByMember)] },
  'channels/messages/reactions': { cascadesFrom: 'posts/reactions' },

  channels: { familySteps: [syncMemberChannels] },
  'channels/messages': { familySteps: [deleteByQuery(queries.queryMessagesBySender)] },
  readMarks: { familySteps: [deleteByQuery(queryReadMarksByMember)] },
  calls: { expiresInDays: 1 },
  'calls/signals': { cascadesFrom: 'calls' },

  events: { familySteps: [deleteByQuery(queries.queryEventsByCreator), steps.removeInvitee] },
  'events/rsvps': { familySteps: [deleteByQuery(queries.queryRsvpsByMember)] },
  tasks: { familySteps: [deleteByQuery(queries.queryTasksByCreator)] },

  helpTickets: { familySteps: [deleteByQuery(queryTicketsByMember)] },
  reports: {
    familySteps: [
      deleteByQuery(queries.queryReportsByReporter),
      deleteByQuery(queries.queryReportsBySubject),
    ],
  },

  'members/alerts': { familySteps: [deleteMemberCollection('alerts'), steps.deleteAlertsAboutMember] },
  alertEvents: { expiresInDays: 30 },
  digestSchedules: { familySteps: [syncDigestSchedule] },
  digests: { familySteps: [deleteByQuery(queryDigestsByMember), steps.redactDigestsAboutMember] },
  postResponses: { familySteps: [deleteByQuery(queries.queryPostResponsesByActor)] },
  revocations: { expiresInDays: 1 },
};
