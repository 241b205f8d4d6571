import { deepEqual, equal, notEqual, partialDeepStrictEqual } from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { ENDED_CALL_RETENTION_MS, RING_RATE, RING_TIMEOUT_MS, SEAT_LEASE_MS } from '@porchlight/core/calls';
import { MINUTE } from '@porchlight/core/time';
import {
  addPlan,
  listAlerts,
  makeFamily,
  refused,
  serverContext,
  sweep,
  waitUntil,
} from '../support/world.js';
import { createGroupChat, listMessages, openDirectChat } from '../support/chat.js';
import { getRatePath } from '../../backend/lib/rates.js';

const { ann, ben, cat, dan, eve, fay, gus, family } = await makeFamily({
  Ann: null,
  Ben: null,
  Cat: null,
  Dan: null,
  Eve: null,
  Fay: null,
  Gus: null,
});

const getUids = (people) => people.map((person) => person.uid);
const getCall = (callId) => family.get(`calls/${callId}`);
const listAlertsByLink = async (person, link) =>
  (await listAlerts(person, 'call')).filter((alert) => alert.link === link);

/** Ann rings Ben in a new group of `members`, then each of `joiners` joins. Ann has seat 1. */
async function startGroupCall({ members = [ben, cat], joiners = [], now = Date.now() } = {}) {
  const channelId = await createGroupChat(ann, members);
  const { call } = await ann.act('call.start', { kind: 'video', channelId, inviteeIds: [ben.uid] }, { now });
  for (const person of joiners) await person.act('call.join', { callId: call.id }, { now });
  return { callId: call.id, channelId, now };
}

/** Sets a document's fields for the duration of the test in `context`. */
async function overrideDocument(context, path, fields) {
  const original = (await family.ref(path).get()).data();
  await family.ref(path).set(fields, { merge: true });
  context.after(() => (original ? family.ref(path).set(original) : family.ref(path).delete()));
}

const blockMember = (context, blocker, blocked) =>
  overrideDocument(context, `members/${blocker.uid}/blocks/${blocked.uid}`, { blockedId: blocked.uid });
const withholdCalls = (context, person) =>
  overrideDocument(context, `members/${person.uid}`, { permissions: { call: false } });

describe('starting a call', () => {
  test('alerts the invitee with a link to the call', async () => {
    const { callId } = await startGroupCall();
    await waitUntil(async () =>
      partialDeepStrictEqual(await listAlertsByLink(ben, `/call/${callId}`), [{ title: 'Ann is calling' }]),
    );
  });

  test('creates the direct channel for a first call', async () => {
    const { call } = await dan.act('call.start', { kind: 'voice', memberId: eve.uid });
    deepEqual((await family.get(`channels/${call.channelId}`)).memberIds, [dan.uid, eve.uid]);
  });

  test('seats two members who call each other at once in one call', async () => {
    await openDirectChat(cat, dan);
    const [first] = await Promise.all([
      cat.act('call.start', { kind: 'voice', memberId: dan.uid }),
      dan.act('call.start', { kind: 'voice', memberId: cat.uid }),
    ]);
    deepEqual(new Set((await getCall(first.call.id)).participants), new Set([cat.uid, dan.uid]));
  });

  test('refuses more invitees than the tier allows', async () => {
    const invitees = [ben, cat, dan, eve];
    const channelId = await createGroupChat(ann, invitees);
    await refused(
      ann.act('call.start', { kind: 'voice', channelId, inviteeIds: getUids(invitees) }),
      'callFull',
    );
  });

  test('refuses a caller outside the channel', async () => {
    const channelId = await createGroupChat(ann, [ben]);
    await refused(
      cat.act('call.start', { kind: 'voice', channelId, inviteeIds: [ben.uid] }),
      'chatNotMember',
    );
  });

  test('does not ring an invitee outside the channel', async () => {
    const channelId = await createGroupChat(ann, [ben]);
    const { call } = await ann.act('call.start', {
      kind: 'voice',
      channelId,
      inviteeIds: getUids([ben, cat]),
    });
    deepEqual(call.ringingIds, [ben.uid]);
  });

  test('replaces a call whose participants have all crashed', async () => {
    const { callId, channelId, now } = await startGroupCall({ joiners: [ben] });
    const input = { kind: 'voice', channelId, inviteeIds: [ben.uid] };
    const { call } = await cat.act('call.start', input, { now: now + SEAT_LEASE_MS });
    notEqual(call.id, callId);
  });
});

describe('joining a call', () => {
  test('refuses a member outside the group', async () => {
    const { callId } = await startGroupCall();
    await refused(dan.act('call.join', { callId }), 'notFound');
  });

  test('refuses a fifth member on Free', async () => {
    const { callId } = await startGroupCall({ members: [ben, cat, dan, eve], joiners: [ben, cat, dan] });
    await refused(eve.act('call.join', { callId }), 'callFull');
  });

  test('gives the last seat to one of two racing members', async () => {
    const { callId } = await startGroupCall({ members: [ben, cat, dan, eve], joiners: [ben, cat] });
    const results = await Promise.allSettled([dan, eve].map((person) => person.act('call.join', { callId })));
    deepEqual(results.map((result) => result.reason?.reason ?? 'seated').sort(), ['callFull', 'seated']);
  });

  test('admits a third member who was invited into a one-to-one call', async () => {
    const { call } = await ben.act('call.start', { kind: 'voice', memberId: eve.uid });
    await ben.act('call.invite', { callId: call.id, inviteeIds: [fay.uid] });
    const joined = await fay.act('call.join', { callId: call.id });
    deepEqual(joined.call.participants, [ben.uid, fay.uid]);
  });
});

describe('inviting into a running call', () => {
  test('a missed invitation names the member who sent it', async () => {
    const { call, seatNumber } = await eve.act('call.start', { kind: 'voice', memberId: fay.uid });
    const guestSeat = await fay.act('call.join', { callId: call.id });
    await fay.act('call.invite', { callId: call.id, inviteeIds: [ann.uid] });
    await eve.act('call.leave', { callId: call.id, seatNumber });
    await fay.act('call.leave', { callId: call.id, seatNumber: guestSeat.seatNumber });
    await waitUntil(async () =>
      partialDeepStrictEqual(await listAlertsByLink(ann, '/chat'), [{ body: 'From Fay' }]),
    );
  });

  test('needs a seat', async () => {
    const { callId } = await startGroupCall();
    await refused(ben.act('call.invite', { callId, inviteeIds: [cat.uid] }), 'notAllowed');
  });

  test('cannot reach outside the group', async () => {
    const { callId } = await startGroupCall();
    await refused(ann.act('call.invite', { callId, inviteeIds: [dan.uid] }), 'callUnavailable');
  });

  test('counts ringing members towards the call size', async () => {
    const { callId } = await startGroupCall({ members: [ben, cat, dan, eve] });
    await refused(ann.act('call.invite', { callId, inviteeIds: getUids([cat, dan, eve]) }), 'callFull');
  });
});

describe('seat leases', () => {
  test('a heartbeat keeps connected peers and frees a crashed one', async () => {
    const { callId, now } = await startGroupCall({ joiners: [ben, cat] });
    const input = { callId, seatNumber: 1, connectedIds: [ben.uid] };
    await ann.act('call.heartbeat', input, { now: now + SEAT_LEASE_MS });
    deepEqual((await getCall(callId)).participants, [ann.uid, ben.uid]);
  });

  test('a replaced device cannot free the newer seat', async () => {
    const { callId } = await startGroupCall({ joiners: [ben, ann] });
    await ann.act('call.leave', { callId, seatNumber: 1 });
    deepEqual((await getCall(callId)).participants, [ben.uid, ann.uid]);
  });

  test('a member without a seat cannot renew others', async () => {
    const { callId } = await startGroupCall();
    await refused(
      cat.act('call.heartbeat', { callId, seatNumber: 1, connectedIds: [ann.uid] }),
      'callDisconnected',
    );
  });

  test('a heartbeat drops a participant who has left the group', async () => {
    const { callId, channelId } = await startGroupCall({ joiners: [ben, cat] });
    await family.ref(`channels/${channelId}`).update({ memberIds: [ann.uid, ben.uid] });
    await ann.act('call.heartbeat', { callId, seatNumber: 1, connectedIds: [ben.uid, cat.uid] });
    deepEqual((await getCall(callId)).participants, [ann.uid, ben.uid]);
  });
});

describe('an answered call that has ended', () => {
  let callId;
  let channelId;

  before(async () => {
    const now = Date.now();
    ({ callId, channelId } = await startGroupCall({ joiners: [ben], now }));
    await family.ref(`calls/${callId}/signals/${ann.uid}_${ben.uid}`).set({ payload: '{}' });
    await ann.act('call.leave', { callId, seatNumber: 1 }, { now: now + 30_000 });
  });

  test('is recorded in the thread with its duration', () =>
    waitUntil(async () =>
      partialDeepStrictEqual(await listMessages(family, channelId), [
        { senderId: ann.uid, call: { id: callId, kind: 'video', outcome: 'ended', durationMs: 30_000 } },
      ]),
    ));

  test('keeps no signals', () =>
    waitUntil(async () => deepEqual(await family.list({ from: `calls/${callId}/signals` }), [])));

  test('cannot be joined', () => refused(cat.act('call.join', { callId }), 'callEnded'));
});

describe('blocks and permissions', () => {
  test('a blocked member cannot call the blocker', async (context) => {
    await openDirectChat(dan, gus);
    await blockMember(context, gus, dan);
    await refused(dan.act('call.start', { kind: 'voice', memberId: gus.uid }), 'callUnavailable');
  });

  test('a blocked member cannot join the blocker in a group call', async (context) => {
    const { callId } = await startGroupCall({ joiners: [ben] });
    await blockMember(context, ben, cat);
    await refused(cat.act('call.join', { callId }), 'callBlocked');
  });

  test('a block during a one-to-one call ends it', async (context) => {
    const { call } = await cat.act('call.start', { kind: 'voice', memberId: fay.uid });
    await fay.act('call.join', { callId: call.id });
    await blockMember(context, fay, cat);
    await waitUntil(async () => equal((await getCall(call.id)).status, 'ended'));
  });

  test('a block during a group call drops the blocker', async (context) => {
    const { callId } = await startGroupCall({ members: [ben, gus], joiners: [ben, gus] });
    await blockMember(context, gus, ben);
    await waitUntil(async () => deepEqual((await getCall(callId)).participants, [ann.uid, ben.uid]));
  });

  test('a member without the call permission cannot call', async (context) => {
    await withholdCalls(context, gus);
    await refused(gus.act('call.start', { kind: 'voice', memberId: ann.uid }), 'withheld');
  });

  test('a member without the call permission cannot be called', async (context) => {
    await withholdCalls(context, gus);
    await refused(ann.act('call.start', { kind: 'voice', memberId: gus.uid }), 'callUnavailable');
  });
});

describe('a caller who has reached the ring limit', () => {
  const now = Date.now();
  const input = { kind: 'voice', memberId: dan.uid };
  let callId;

  before(async () => {
    const period = { used: RING_RATE.limit - 1, expiresAt: new Date(now + MINUTE) };
    await serverContext()
      .root.ref(getRatePath(`call.ring ${fay.uid}`))
      .set(period);
    callId = (await fay.act('call.start', input, { now })).call.id;
  });

  test('cannot start a call', () => refused(fay.act('call.start', input, { now }), 'tooFast'));

  test('cannot invite', () =>
    refused(fay.act('call.invite', { callId, inviteeIds: [eve.uid] }, { now }), 'tooFast'));

  test('can call again after the period', async () => {
    const { call } = await fay.act('call.start', input, { now: now + MINUTE });
    deepEqual(call.ringingIds, [dan.uid]);
  });
});

describe('after an upgrade to Plus during a call', () => {
  let callId;

  before(async () => {
    ({ callId } = await startGroupCall({
      members: [ben, cat, dan, eve, fay, gus],
      joiners: [ben, cat, dan],
    }));
    await addPlan(ann, 'plus');
    for (const person of [eve, fay]) await person.act('call.join', { callId });
  });

  test('six members are seated', async () => equal((await getCall(callId)).participants.length, 6));

  test('a seventh is refused', () => refused(gus.act('call.join', { callId }), 'callFull'));
});

describe('in a family whose clock and membership change', () => {
  let other;

  before(async () => {
    other = await makeFamily({ Ivy: null, Jon: null, Kim: null });
  });

  test('the sweep ends an unanswered call, and the invitee is alerted', async () => {
    await other.ivy.act('call.start', { kind: 'voice', memberId: other.jon.uid });
    await sweep('expireCalls', other.family, { now: Date.now() + RING_TIMEOUT_MS });
    const expected = [{ title: 'Missed voice call', body: 'From Ivy' }];
    await waitUntil(async () => partialDeepStrictEqual(await listAlerts(other.jon, 'call'), expected));
  });

  test('the sweep deletes an ended call after its retention period', async () => {
    const { call } = await other.jon.act('call.start', { kind: 'voice', memberId: other.kim.uid });
    await other.kim.act('call.decline', { callId: call.id });
    await sweep('expireCalls', other.family, { now: Date.now() + ENDED_CALL_RETENTION_MS });
    equal(await other.family.get(`calls/${call.id}`), null);
  });

  test('a removed member is dropped from the call', async () => {
    const { call } = await other.ivy.act('call.start', { kind: 'voice', memberId: other.jon.uid });
    await other.ivy.act('call.invite', { callId: call.id, inviteeIds: [other.kim.uid] });
    for (const person of [other.jon, other.kim]) await person.act('call.join', { callId: call.id });
    await other.family.ref(`members/${other.kim.uid}`).update({ status: 'removed' });
    await waitUntil(async () =>
      deepEqual((await other.family.get(`calls/${call.id}`)).participants, [other.ivy.uid, other.jon.uid]),
    );
  });
});
