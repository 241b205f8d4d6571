import { FieldValue } from 'firebase-admin/firestore';
import {
  FAMILY_CHANNEL_ID,
  getDirectChannelId,
  getHouseholdChannelId,
  getMessagePath,
  isChannelMember,
} from '@porchlight/core/chat';
import { isActive } from '@porchlight/core/permissions';
import { queryLatestMessage } from '@porchlight/core/queries/chat';
import { refuseUnless } from '@porchlight/core/refusal';
import { isBlockedBetween } from './blocks.js';

/** Returns the channel. Throws `chatNotMember` unless the caller is in it. */
export async function requireChannel({ family, member }, channelId, tx) {
  const channel = await family.get(`channels/${channelId}`, tx);
  refuseUnless(isChannelMember(channel, member), 'chatNotMember');
  return channel;
}

/** Throws unless each of `memberIds` is an active member with no block to or from the caller. */
export async function requireReachableMembers(ctx, memberIds) {
  const members = await ctx.family.getAll(memberIds.map((memberId) => `members/${memberId}`));
  refuseUnless(members.every(isActive), 'chatMemberGone');
  const blocks = await Promise.all(memberIds.map((memberId) => isBlockedBetween(ctx, ctx.uid, memberId)));
  const blockedMember = members[blocks.indexOf(true)];
  refuseUnless(!blockedMember, 'chatBlocked', { name: blockedMember?.displayName });
}

/** Returns the direct channel between the caller and `otherMemberId`, creating it if it does not exist. */
export async function ensureDirectChannel(ctx, otherMemberId) {
  const { db, family, uid, now } = ctx;
  refuseUnless(otherMemberId !== uid, 'chatNeedsMembers');
  await requireReachableMembers(ctx, [otherMemberId]);
  const path = `channels/${getDirectChannelId(uid, otherMemberId)}`;
  await db.runTransaction(async (tx) => {
    if (await family.get(path, tx)) return;
    tx.create(family.ref(path), {
      type: 'direct',
      name: null,
      memberIds: [uid, otherMemberId],
      createdBy: uid,
      createdAt: new Date(now),
    });
  });
  return family.get(path);
}

/** Adds the creation of a server-written message to `tx`. `fields` holds `senderId`, and `call` or `event`. */
export function createServerMessage({ family }, tx, { channelId, id, ...fields }) {
  const message = { channelId, text: '', sentAt: FieldValue.serverTimestamp(), ...fields };
  tx.create(family.ref(getMessagePath({ channelId, id })), message);
}

/**
 * Writes a server message, once per `messageId`. Does nothing if the channel does not exist. The stored id has a
 * prefix, because the rules let a member change any message whose id starts with their uid.
 */
export function writeServerMessage(ctx, channelId, messageId, fields) {
  const message = { ...fields, channelId, id: `server-${messageId}` };
  return ctx.db.runTransaction(async (tx) => {
    const [channel, existing] = await Promise.all([
      ctx.family.get(`channels/${channelId}`),
      ctx.family.get(getMessagePath(message), tx),
    ]);
    if (channel && !existing) createServerMessage(ctx, tx, message);
  });
}

/** Returns the name of a group, of the family or of the household. Returns null for a direct channel. */
export async function getChannelName({ family }, channel) {
  if (channel.id === FAMILY_CHANNEL_ID) return (await family.get())?.name ?? null;
  if (channel.householdId) return (await family.get(`households/${channel.householdId}`))?.name ?? null;
  return channel.name ?? null;
}

export async function hasHouseholdMessages({ family }, householdId, tx) {
  const messages = await family.list(queryLatestMessage(getHouseholdChannelId(householdId)), tx);
  return messages.length > 0;
}
