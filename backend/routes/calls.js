import * as z from 'zod';
import {
  CALL_KINDS,
  CALL_SIZE_MAX,
  addInvitations,
  addParticipant,
  countAvailableInvitations,
  createCall,
  declineInvitation,
  removeExpiredEntries,
  removeMembers,
  renewSeats,
} from '@porchlight/core/calls';
import { getDirectChannelId, isChannelMember } from '@porchlight/core/chat';
import { idField } from '@porchlight/core/fields';
import { queryActiveCallByChannel } from '@porchlight/core/queries/calls';
import { refuseUnless } from '@porchlight/core/refusal';
import { consumeRate } from '../lib/rates.js';
import { authorizeJoin, loadInvitationContext } from '../models/callAccess.js';
import { saveCall, updateActiveCall } from '../models/calls.js';
import { ensureDirectChannel, getChannelName } from '../models/channels.js';

const kindField = z.enum(CALL_KINDS);
const inviteeIdsField = z
  .array(idField)
  .min(1)
  .max(CALL_SIZE_MAX - 1);
const callInput = z.object({ callId: idField });
const seatInput = callInput.extend({ seatNumber: z.int() });

const getIceConfiguration = ({ services, uid, now }) => services.relay.getIceConfiguration(uid, now);
const holdsSeat = ({ uid }, call, seatNumber) => call.seats[uid]?.number === seatNumber;
const getIds = (members) => members.map((member) => member.id);

/** Starts a call in the channel, or joins the one running there, so that simultaneous callers share one call. */
function startOrJoinCall(ctx, { kind, ...target }) {
  const { db, family, uid, now } = ctx;
  const channelId = target.channelId ?? getDirectChannelId(uid, target.memberId);
  const invitation = { channelId, inviteeIds: target.inviteeIds ?? [target.memberId], participantIds: [uid] };
  return db.runTransaction(async (tx) => {
    const [{ channel: storedChannel, callSize, callableMembers, ringRate }, [storedCall]] = await Promise.all(
      [loadInvitationContext(ctx, invitation), family.list(queryActiveCallByChannel(channelId), tx)],
    );
    const isFirstDirectCall = !storedChannel && Boolean(target.memberId);
    const channel = isFirstDirectCall ? await ensureDirectChannel(ctx, target.memberId) : storedChannel;
    refuseUnless(isChannelMember(channel, ctx.member), 'chatNotMember');
    const inviteeIds = getIds(callableMembers.filter((member) => isChannelMember(channel, member)));
    refuseUnless(inviteeIds.length > 0, 'callUnavailable');
    refuseUnless(inviteeIds.length < callSize, 'callFull', { limit: callSize });

    let call = storedCall && removeExpiredEntries(removeMembers(storedCall, [uid]), now);
    if (call && Object.keys(call.seats).length > 0) {
      await authorizeJoin(ctx, call);
    } else {
      // Saving a call that has no seats ends it.
      if (call) saveCall(ctx, tx, call);
      const channelName = await getChannelName(ctx, channel);
      call = createCall({ id: family.newId(), channel, channelName, kind, startedBy: uid, now });
    }
    consumeRate(ctx, tx, ringRate);
    const joinedCall = addParticipant(call, uid, { callSize, now });
    return saveCall(ctx, tx, addInvitations(joinedCall, inviteeIds, { callerId: uid, callSize, now }));
  });
}

function joinCall(ctx, { callId }) {
  return updateActiveCall(ctx, callId, async (storedCall) => {
    const call = removeExpiredEntries(storedCall, ctx.now);
    const { callSize } = await authorizeJoin(ctx, call);
    const isAbandoned = Object.keys(call.seats).length === 0;
    return isAbandoned ? call : addParticipant(call, ctx.uid, { callSize, now: ctx.now });
  });
}

/** Wraps `seatCaller(ctx, input)`, which returns the stored call, in the response that a client needs to connect. */
const respondWithSeat = (seatCaller) => async (ctx, input) => {
  // Read first, so that a misconfigured relay refuses before anyone is rung.
  const iceConfiguration = getIceConfiguration(ctx);
  const call = await seatCaller(ctx, input);
  refuseUnless(call?.status === 'active', 'callEnded');
  return { call, seatNumber: call.seats[ctx.uid].number, iceConfiguration };
};

async function inviteMembers(ctx, { callId, inviteeIds }) {
  const updatedCall = await updateActiveCall(ctx, callId, async (storedCall, tx) => {
    const call = removeExpiredEntries(storedCall, ctx.now);
    refuseUnless(call.seats[ctx.uid], 'notAllowed');
    const { channel, callSize, callableMembers, ringRate } = await loadInvitationContext(ctx, {
      channelId: call.channelId,
      inviteeIds,
      participantIds: Object.keys(call.seats),
    });
    const invitees = callableMembers.filter((member) => call.isDirect || isChannelMember(channel, member));
    refuseUnless(invitees.length > 0, 'callUnavailable');
    refuseUnless(invitees.length <= countAvailableInvitations(call, callSize), 'callFull', {
      limit: callSize,
    });
    consumeRate(ctx, tx, ringRate);
    return addInvitations(call, getIds(invitees), { callerId: ctx.uid, callSize, now: ctx.now });
  });
  refuseUnless(updatedCall, 'callEnded');
}

/** Returns the ids of those seated in or ringing for a group call who have since left the group. */
async function listFormerGroupMemberIds({ family }, call) {
  if (call.isDirect) return [];
  const channel = await family.get(`channels/${call.channelId}`);
  return [...call.participants, ...call.ringingIds].filter(
    (memberId) => !channel?.memberIds.includes(memberId),
  );
}

// Android suspends JavaScript timers in the background, so a heartbeat also renews the peers that it is connected to.
async function renewLeases(ctx, { callId, seatNumber, connectedIds }) {
  await updateActiveCall(ctx, callId, async (call) => {
    refuseUnless(holdsSeat(ctx, call, seatNumber), 'callDisconnected');
    const renewedCall = renewSeats(call, [ctx.uid, ...connectedIds], ctx.now);
    return removeMembers(renewedCall, await listFormerGroupMemberIds(ctx, call));
  });
  return { iceConfiguration: getIceConfiguration(ctx) };
}

export default {
  'call.start': {
    access: 'member',
    permission: 'call',
    input: z.union([
      z.object({ kind: kindField, memberId: idField }),
      z.object({ kind: kindField, channelId: idField, inviteeIds: inviteeIdsField }),
    ]),
    run: respondWithSeat(startOrJoinCall),
  },

  'call.join': { access: 'member', permission: 'call', input: callInput, run: respondWithSeat(joinCall) },

  'call.invite': {
    access: 'member',
    permission: 'call',
    input: callInput.extend({ inviteeIds: inviteeIdsField }),
    run: inviteMembers,
  },

  'call.heartbeat': {
    access: 'member',
    permission: 'call',
    input: seatInput.extend({ connectedIds: z.array(idField).max(CALL_SIZE_MAX) }),
    run: renewLeases,
  },

  'call.decline': {
    access: 'member',
    input: callInput,
    async run(ctx, { callId }) {
      await updateActiveCall(ctx, callId, (call) => declineInvitation(call, ctx.uid));
    },
  },

  // `seatNumber` keeps a device whose seat was replaced from removing the member's newer seat.
  'call.leave': {
    access: 'member',
    input: seatInput,
    async run(ctx, { callId, seatNumber }) {
      await updateActiveCall(ctx, callId, (call) =>
        holdsSeat(ctx, call, seatNumber) ? removeMembers(call, [ctx.uid]) : call,
      );
    },
  },
};
