import { FieldValue } from 'firebase-admin/firestore';
import {
  queryAlbumsByAuthor,
  queryEventsByInvitee,
  queryMediaByOwner,
  queryUsedInvites,
} from '@porchlight/core/queries/account';
import { queryAlertsByActor } from '@porchlight/core/queries/alerts';
import { queryChannelsByMember } from '@porchlight/core/queries/chat';
import { queryDigestsByActor, queryDigestsBySource } from '@porchlight/core/queries/digests';
import { runAll } from '../../lib/runAll.js';
import { deleteAlertsBySource } from '../alerts.js';
import { redactDigest } from '../digests/redaction.js';
import { getRequestPath } from '../households.js';
import { removeMedia } from '../media.js';
import { deleteMatches, iterateMatches, updateMatches } from './documents.js';

// Every function here is an idempotent step `(ctx, uid)` of deletionPolicies.js.

const DELETED_MEMBER_NAME = 'Former member';
const RETURNED_ALBUM_TITLE = 'From a shared album';

/** Deletes the Firebase Auth user, which also invalidates its refresh tokens. */
export async function deleteAuthUser({ auth }, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== 'auth/user-not-found') throw error;
  }
}

/** Also sets the status, because the account may have left or been removed from this family earlier. */
export async function anonymizeMember({ family, now }, uid) {
  const member = await family.get(`members/${uid}`);
  await family.ref(`members/${uid}`).update({
    status: 'deleted',
    deletedAt: new Date(member.deletedAt ?? now),
    displayName: DELETED_MEMBER_NAME,
    photoId: null,
    invitedAsPersonId: null,
  });
}

export async function removeOwnedMedia(ctx, uid) {
  for await (const page of iterateMatches(ctx, queryMediaByOwner(uid))) {
    // Sequential, because each removal updates the same usage document.
    for (const { id } of page) await removeMedia(ctx, id);
  }
}

/** Deleting an album copies its title to each contributor's returned album, so the title is replaced first. */
export const anonymizeAlbumTitles = (ctx, uid) =>
  updateMatches(ctx, queryAlbumsByAuthor(uid), { title: RETURNED_ALBUM_TITLE });

export const removeInvitee = (ctx, uid) =>
  updateMatches(ctx, queryEventsByInvitee(uid), { inviteeIds: FieldValue.arrayRemove(uid) });

/** An invite does not record who redeemed it, so `inviteeName` is cleared on every used invite. */
export const clearRedeemedInviteNames = (ctx) =>
  updateMatches(ctx, queryUsedInvites(), { inviteeName: null });

export async function deleteAlertsAboutMember(ctx, uid) {
  await deleteMatches(ctx, queryAlertsByActor(ctx.family.id, uid));
  // The alert for a household request names the member, but its actor is the admin who made the request.
  await deleteAlertsBySource(ctx, getRequestPath(uid));
}

export async function redactDigestsAboutMember(ctx, uid) {
  const redactMatches = async (query, predicate) =>
    runAll(await ctx.family.list(query), ({ id }) => redactDigest(ctx, id, predicate));

  await redactMatches(queryDigestsByActor(uid), (item) => item.actorId === uid);
  // The item for a direct chat has no actor, but its title is the other member's name.
  const channels = await ctx.family.list(queryChannelsByMember(uid));
  for (const channel of channels.filter(({ type }) => type === 'direct')) {
    const channelPath = `channels/${channel.id}`;
    await redactMatches(queryDigestsBySource(channelPath), (item) => item.sourcePath === channelPath);
  }
}
