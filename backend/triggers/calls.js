import {
  getMissedMemberIds,
  isSeatedOrRinging,
  removeMembers,
  separateBlockedMembers,
} from '@porchlight/core/calls';
import { getChannelLink } from '@porchlight/core/chat';
import { can } from '@porchlight/core/permissions';
import { queryActiveCalls } from '@porchlight/core/queries/calls';
import { runAll } from '../lib/runAll.js';
import { deleteAlertsBySource, notifyMembers } from '../models/alerts.js';
import { getCallPath, updateActiveCall } from '../models/calls.js';
import { writeServerMessage } from '../models/channels.js';

async function getDisplayName({ family }, memberId) {
  const member = await family.get(`members/${memberId}`);
  return member?.displayName ?? 'A relative';
}

async function notifyOfInvitations(ctx, callId, memberIds) {
  // Read again, because a late trigger must not announce an invitation that has ended.
  const call = await ctx.family.get(getCallPath(callId));
  const invitations = Object.entries(call?.invitations ?? {}).filter(([memberId]) =>
    memberIds.includes(memberId),
  );
  await runAll(invitations, async ([memberId, { callerId, expiresAt }]) =>
    notifyMembers(ctx, {
      id: `call-ringing-${callId}-${memberId}-${expiresAt}`,
      kind: 'call',
      recipientIds: [memberId],
      actorId: callerId,
      title: `${await getDisplayName(ctx, callerId)} is calling`,
      body: `Tap to join the ${call.kind} call.`,
      link: `/call/${callId}`,
      sourcePath: getCallPath(callId),
    }),
  );
}

async function notifyOfMissedCall(ctx, call) {
  const missedIds = getMissedMemberIds(call);
  if (missedIds.length === 0) return;
  const channelPath = `channels/${call.channelId}`;
  const channel = await ctx.family.get(channelPath);
  await runAll(missedIds, async (memberId) => {
    const isInChannel = channel?.memberIds.includes(memberId);
    if (!isInChannel && !call.isDirect) return;
    // A third member who was invited into a one-to-one call cannot open its thread.
    const target = isInChannel
      ? { link: getChannelLink(call.channelId), sourcePath: channelPath }
      : { link: '/chat' };
    const callerId = call.callerIdsByInvitee[memberId];
    await notifyMembers(ctx, {
      ...target,
      id: `call-missed-${call.id}-${memberId}`,
      kind: 'call',
      recipientIds: [memberId],
      actorId: callerId,
      title: `Missed ${call.kind} call`,
      body: `From ${await getDisplayName(ctx, callerId)}`,
    });
  });
}

async function recordEndedCall(ctx, call) {
  const { id, kind, outcome, answeredAt, endedAt } = call;
  const durationMs = answeredAt === null ? 0 : Math.max(0, endedAt - answeredAt);
  await Promise.all([
    ctx.db.recursiveDelete(ctx.family.ref(getCallPath(id)).collection('signals')),
    writeServerMessage(ctx, call.channelId, `call-${id}`, {
      senderId: call.startedBy,
      call: { id, kind, outcome, durationMs },
    }),
    notifyOfMissedCall(ctx, call),
  ]);
}

async function handleCallWrite(ctx, { before, after }) {
  if (!after) return;
  const previousRingingIds = before?.ringingIds ?? [];
  const addedIds = after.ringingIds.filter(
    (memberId) => after.invitations[memberId].expiresAt !== before?.invitations[memberId]?.expiresAt,
  );
  const removedIds = previousRingingIds.filter((memberId) => !after.ringingIds.includes(memberId));
  if (addedIds.length > 0) await notifyOfInvitations(ctx, after.id, addedIds);
  if (removedIds.length > 0) await deleteAlertsBySource(ctx, getCallPath(after.id), removedIds);
  if (after.status === 'ended') await recordEndedCall(ctx, after);
}

/** Applies `applyChange` to each active call in which `memberId` is seated or ringing. */
async function updateCallsByMember(ctx, memberId, applyChange) {
  const activeCalls = await ctx.family.list(queryActiveCalls());
  await runAll(
    activeCalls.filter((call) => isSeatedOrRinging(call, memberId)),
    ({ id }) => updateActiveCall(ctx, id, applyChange),
  );
}

/** Drops a member from every call when they leave the family or lose the `call` permission. */
async function handleMemberWrite(ctx, { before, after, params: { memberId } }) {
  if (!can(before, 'call') || can(after, 'call')) return;
  const isPermittedAgain = can(await ctx.family.get(`members/${memberId}`), 'call');
  if (isPermittedAgain) return;
  await updateCallsByMember(ctx, memberId, (call) => removeMembers(call, [memberId]));
}

async function handleBlockWrite(ctx, { params: { memberId, blockedId } }) {
  // Read again, because a late trigger must not act on a block that has been deleted.
  const block = await ctx.family.get(`members/${memberId}/blocks/${blockedId}`);
  if (!block) return;
  await updateCallsByMember(ctx, memberId, (call) => separateBlockedMembers(call, memberId, blockedId));
}

export default [
  { document: 'calls/{callId}', run: handleCallWrite },
  { document: 'members/{memberId}', run: handleMemberWrite },
  { document: 'members/{memberId}/blocks/{blockedId}', run: handleBlockWrite },
];
