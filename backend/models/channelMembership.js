import { FieldValue } from 'firebase-admin/firestore';
import {
  FAMILY_CHANNEL_ID,
  getHouseholdChannelId,
  getReadMarkPath,
  isCustomGroup,
} from '@porchlight/core/chat';
import { isActive } from '@porchlight/core/permissions';
import { queryChannelsByMember } from '@porchlight/core/queries/chat';
import { runAll } from '../lib/runAll.js';
import { deleteAlertsBySource } from './alerts.js';
import { removeMemberFromChannelShares } from './locationShares.js';

/** Adds the removal of `memberId` from the channel to `tx`. */
export function removeChannelMember({ family }, tx, channelId, memberId) {
  tx.update(family.ref(`channels/${channelId}`), {
    memberIds: FieldValue.arrayRemove(memberId),
    [`historyStartAt.${memberId}`]: FieldValue.delete(),
  });
  tx.delete(family.ref(getReadMarkPath(memberId, channelId)));
}

/**
 * Reads the channel of `householdId`, which may be null, and returns a function that removes `memberIds` from it in
 * `tx`. Waiting for the member trigger would leave the channel's last-message preview readable after a move.
 */
export async function prepareHouseholdChannelExit(ctx, tx, householdId, memberIds) {
  const channel = householdId
    ? await ctx.family.get(`channels/${getHouseholdChannelId(householdId)}`, tx)
    : null;
  return () => {
    if (channel) memberIds.forEach((memberId) => removeChannelMember(ctx, tx, channel.id, memberId));
  };
}

/** Removes a departed member's alerts and live locations in the channel, and deletes a custom group that is empty. */
export async function cleanUpAfterDeparture(ctx, channelId, memberId) {
  const path = `channels/${channelId}`;
  await removeMemberFromChannelShares(ctx, channelId, memberId);
  await deleteAlertsBySource(ctx, path, [memberId]);
  const channel = await ctx.family.get(path);
  if (channel?.memberIds.length === 0 && isCustomGroup(channel))
    await ctx.db.recursiveDelete(ctx.family.ref(path));
}

// Merges without reading the channel, so that members who join at the same time do not contend for it.
function joinManagedChannel({ family }, tx, memberId, householdId) {
  const channelId = householdId ? getHouseholdChannelId(householdId) : FAMILY_CHANNEL_ID;
  const fields = { type: 'group', name: null, householdId, memberIds: FieldValue.arrayUnion(memberId) };
  tx.set(family.ref(`channels/${channelId}`), fields, { merge: true });
}

// A direct channel keeps both ids, so that the remaining member keeps the conversation and its title.
function shouldLeaveChannel(channel, member) {
  if (channel.type === 'direct') return false;
  if (!isActive(member)) return true;
  return Boolean(channel.householdId) && channel.householdId !== member.householdId;
}

/** Updates the family, household and group channels to match the current member document. Idempotent. */
export async function syncMemberChannels(ctx, memberId, previousHouseholdId) {
  const leftChannelIds = await ctx.db.runTransaction(async (tx) => {
    const member = await ctx.family.get(`members/${memberId}`, tx);
    if (!member) return [];
    const channels = await ctx.family.list(queryChannelsByMember(memberId));
    const channelsToLeave = channels.filter((channel) => shouldLeaveChannel(channel, member));
    for (const channel of channelsToLeave) removeChannelMember(ctx, tx, channel.id, memberId);
    if (isActive(member)) {
      joinManagedChannel(ctx, tx, memberId, null);
      if (member.householdId) joinManagedChannel(ctx, tx, memberId, member.householdId);
    }
    const channelIds = new Set(channelsToLeave.map(({ id }) => id));
    // A move's own transaction has already removed the member from the previous household's channel.
    const hasMoved = previousHouseholdId && previousHouseholdId !== member.householdId;
    if (hasMoved) channelIds.add(getHouseholdChannelId(previousHouseholdId));
    return [...channelIds];
  });
  await runAll(leftChannelIds, (channelId) => cleanUpAfterDeparture(ctx, channelId, memberId));
}
