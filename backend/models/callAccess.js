import { RING_RATE } from '@porchlight/core/calls';
import { isChannelMember } from '@porchlight/core/chat';
import { can } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';
import { entitlementsOf } from '@porchlight/core/tiers';
import { getRatePath } from '../lib/rates.js';

const listBlockPaths = (memberId, otherIds) =>
  otherIds.flatMap((otherId) => [
    `members/${memberId}/blocks/${otherId}`,
    `members/${otherId}/blocks/${memberId}`,
  ]);

/**
 * Returns `{callSize}`, after checking in the same batched read that the caller may join `call`. Throws
 * `callBlocked` if they have a block with anyone seated, since a mesh connects every pair.
 */
export async function authorizeJoin({ family, member, uid, now }, call) {
  const blockPaths = listBlockPaths(uid, Object.keys(call.seats));
  const [familyRecord, channel, ...blocks] = await family.getAll([
    '',
    `channels/${call.channelId}`,
    ...blockPaths,
  ]);
  const isInvitedGuest = call.isDirect && call.invitedIds.includes(uid);
  refuseUnless(isInvitedGuest || isChannelMember(channel, member), 'notFound');
  refuseUnless(!blocks.some(Boolean), 'callBlocked');
  return { callSize: entitlementsOf(member, familyRecord, now).callSize };
}

/**
 * Returns `{channel, callSize, callableMembers, ringRate}` from one batched read. `callableMembers` are those of
 * `inviteeIds` who have the `call` permission and no block with `participantIds`. `ringRate` is the caller's
 * argument for `consumeRate`.
 */
export async function loadInvitationContext(ctx, { channelId, inviteeIds, participantIds }) {
  const { root, family, member, uid, now } = ctx;
  const candidateIds = [...new Set(inviteeIds)].filter((inviteeId) => inviteeId !== uid);
  const ratePath = getRatePath(`call.ring ${uid}`);
  const paths = [
    '',
    `channels/${channelId}`,
    ...candidateIds.flatMap((id) => [`members/${id}`, ...listBlockPaths(id, participantIds)]),
  ];
  const [storedPeriod, ...documents] = await root.getAll([
    ratePath,
    ...paths.map((path) => family.ref(path).path),
  ]);
  const [familyRecord, channel] = documents;
  const getDocument = (path) => documents[paths.indexOf(path)];
  return {
    channel,
    callSize: entitlementsOf(member, familyRecord, now).callSize,
    callableMembers: candidateIds
      .filter((id) => !listBlockPaths(id, participantIds).some(getDocument))
      .map((id) => getDocument(`members/${id}`))
      .filter((candidate) => can(candidate, 'call')),
    ringRate: { ...RING_RATE, path: ratePath, storedPeriod },
  };
}
