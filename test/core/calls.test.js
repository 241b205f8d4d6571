import { deepEqual, equal, ok, throws } from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { getVideoEncoding } from '@porchlight/core/callQuality';
import {
  RING_TIMEOUT_MS,
  SEAT_LEASE_MS,
  addInvitations,
  addParticipant,
  createCall,
  declineInvitation,
  getMissedMemberIds,
  removeExpiredEntries,
  removeMembers,
  renewSeats,
  resolveCall,
} from '@porchlight/core/calls';
import { holds } from '../support/property.js';

const CALL_SIZE = 4;
const OPTIONS = { callerId: 'ann', callSize: CALL_SIZE, now: 0 };
const HD_FRAME = { width: 1280, height: 720 };

function buildCall(participantIds, inviteeIds = []) {
  const channel = { id: 'family', type: 'group' };
  let call = createCall({ id: 'call1', channel, channelName: null, kind: 'voice', startedBy: 'ann', now: 0 });
  for (const memberId of participantIds) call = addParticipant(call, memberId, OPTIONS);
  return addInvitations(call, inviteeIds, OPTIONS);
}

test('a member cannot join a full call', () => {
  const call = buildCall(['ann', 'ben', 'cat', 'dan']);
  throws(() => addParticipant(call, 'eve', OPTIONS), { reason: 'callFull', values: { limit: 4 } });
});

test('a member who rejoins a full call replaces their own seat', () => {
  const call = addParticipant(buildCall(['ann', 'ben', 'cat', 'dan']), 'ben', OPTIONS);
  deepEqual(resolveCall(call, 0).participants, ['ann', 'cat', 'dan', 'ben']);
});

test('invitations stop at the call size', () => {
  deepEqual(buildCall(['ann', 'ben'], ['cat', 'dan', 'eve']).invitedIds, ['cat', 'dan']);
});

test('a call is next due at its earliest expiry', () => {
  equal(resolveCall(buildCall(['ann'], ['ben']), 0).dueAt, RING_TIMEOUT_MS);
});

test('a call that nobody answers is missed', () => {
  const call = removeExpiredEntries(buildCall(['ann'], ['ben']), RING_TIMEOUT_MS);
  equal(resolveCall(call, RING_TIMEOUT_MS).outcome, 'missed');
});

test('a call that every invitee declines is declined', () => {
  equal(resolveCall(declineInvitation(buildCall(['ann'], ['ben']), 'ben'), 0).outcome, 'declined');
});

test('a call continues while another invitee is ringing', () => {
  equal(resolveCall(declineInvitation(buildCall(['ann'], ['ben', 'cat']), 'ben'), 0).status, 'active');
});

test('a late decline from a second device leaves the seat alone', () => {
  const call = buildCall(['ann', 'ben']);
  deepEqual(declineInvitation(call, 'ben'), call);
});

test('an answered call ends when one participant remains', () => {
  equal(resolveCall(removeMembers(buildCall(['ann', 'ben']), ['ben']), 0).outcome, 'ended');
});

test('only renewed seats outlive the lease', () => {
  const call = renewSeats(buildCall(['ann', 'ben', 'cat']), ['ann', 'ben'], 1);
  deepEqual(Object.keys(removeExpiredEntries(call, SEAT_LEASE_MS).seats), ['ann', 'ben']);
});

test('renewal gives no seat to a member without one', () => {
  deepEqual(Object.keys(renewSeats(buildCall(['ann']), ['ben'], 1).seats), ['ann']);
});

test('only invitees who neither joined nor declined missed the call', () => {
  const answeredCall = addParticipant(buildCall(['ann'], ['ben', 'cat', 'dan']), 'ben', OPTIONS);
  deepEqual(getMissedMemberIds(declineInvitation(answeredCall, 'cat')), ['dan']);
});

function joinUnlessFull(call, memberId) {
  try {
    return addParticipant(call, memberId, OPTIONS);
  } catch (error) {
    equal(error.reason, 'callFull');
    return call;
  }
}

const TRANSITIONS = [
  joinUnlessFull,
  declineInvitation,
  (call, memberId) => addInvitations(call, [memberId], OPTIONS),
  (call, memberId) => removeMembers(call, [memberId]),
];
const arbitraryCall = fc
  .array(fc.tuple(fc.constantFrom(...TRANSITIONS), fc.constantFrom(...'abcdefgh')), { minLength: 30 })
  .map((steps) =>
    steps.reduce((call, [transition, memberId]) => transition(call, memberId), buildCall(['a'])),
  )
  .map((call) => resolveCall(call, 0));

test('no sequence of transitions seats more than the call size', () => {
  holds(fc.property(arbitraryCall, ({ participants }) => participants.length <= CALL_SIZE));
});

test('no sequence of transitions rings a seated member', () => {
  holds(fc.property(arbitraryCall, (call) => call.ringingIds.every((id) => !call.participants.includes(id))));
});

test('the bitrate per peer falls as the call grows', () => {
  const bitrates = [2, 4, 6].map((count) => getVideoEncoding(count, HD_FRAME).maxBitrate);
  deepEqual(bitrates, [1_200_000, 400_000, 200_000]);
});

test('the total upload stays within 1.2 Mbit/s at every call size', () => {
  for (const count of [2, 3, 4, 5, 6])
    ok((count - 1) * getVideoEncoding(count, HD_FRAME).maxBitrate <= 1_200_000);
});

test('a 720p camera is sent at 240p in a call of six', () => {
  equal(getVideoEncoding(6, HD_FRAME).scaleResolutionDownBy, 3);
});

test('a small camera frame is not scaled up', () => {
  equal(getVideoEncoding(2, { width: 320, height: 240 }).scaleResolutionDownBy, 1);
});
