import { isChannelMember } from '@porchlight/core/chat';
import { can } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';
import { entitlementsOf } from '@porchlight/core/tiers';
import { isBlockedBetween } from './blocks.js';

/** Returns the call size of the family's tier at `ctx.now`. */
export async function getCallSize({ family, member, now }) {
  return entitlementsOf(member, await family.get(), now).callSize;
}

async function isBlockedWithAny(ctx, memberId, otherMemberIds) {
  const blocks = await Promise.all(otherMemberIds.map((otherId) => isBlockedBetween(ctx, memberId, otherId)));
  return blocks.includes(true);
}

/** Throws if the caller and anyone seated in `call` have a block between them, since a mesh connects every pair. */
export async function requireNoBlockedParticipant(ctx, call) {
  const isBlocked = await isBlockedWithAny(ctx, ctx.uid, Object.keys(call.seats));
  refuseUnless(!isBlocked, 'callBlocked');
}

/** Throws unless the caller is in the call's channel, or was invited into a one-to-one call. */
export async function requireCallAccess({ family, member }, call) {
  if (call.isDirect && call.invitedIds.includes(member.id)) return;
  const channel = await family.get(`channels/${call.channelId}`);
  refuseUnless(isChannelMember(channel, member), 'notFound');
}

/** Returns the members among `memberIds` who have the `call` permission and no block with `participantIds`. */
export async function listCallableMembers(ctx, memberIds, participantIds) {
  const candidateIds = [...new Set(memberIds)].filter((memberId) => memberId !== ctx.uid);
  const [members, blockedFlags] = await Promise.all([
    ctx.family.getAll(candidateIds.map((memberId) => `members/${memberId}`)),
    Promise.all(candidateIds.map((memberId) => isBlockedWithAny(ctx, memberId, participantIds))),
  ]);
  return members.filter((member, index) => can(member, 'call') && !blockedFlags[index]);
}
