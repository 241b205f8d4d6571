import { refuseUnless } from './refusal.js';
import { TIERS } from './tiers.js';
import { HOUR, SECOND } from './time.js';

// State transitions of a call document. Each returns a new call; `resolveCall` runs last, before it is stored.

export const CALL_KINDS = ['voice', 'video'];
export const CALL_SIZE_MAX = TIERS.ultra.callSize;
export const RING_TIMEOUT_MS = 45 * SECOND;
export const RING_RATE = { limit: 30, minutes: 15 };
export const HEARTBEAT_INTERVAL_MS = 15 * SECOND;
export const SEAT_LEASE_MS = 50 * SECOND;
export const ENDED_CALL_RETENTION_MS = HOUR;
export const SIGNAL_PAYLOAD_MAX = 100_000;

const filterEntries = (object, predicate) => Object.fromEntries(Object.entries(object).filter(predicate));
const omitKeys = (object, keys) => filterEntries(object, ([key]) => !keys.includes(key));
const mergeIds = (ids, addedIds) => [...new Set([...ids, ...addedIds])];

export const createCall = ({ id, channel, channelName, kind, startedBy, now }) => ({
  id,
  channelId: channel.id,
  channelName,
  isDirect: channel.type === 'direct',
  kind,
  status: 'active',
  startedBy,
  startedAt: now,
  answeredAt: null,
  endedAt: null,
  outcome: null,
  seats: {},
  lastSeatNumber: 0,
  invitations: {},
  invitedIds: [],
  callerIdsByInvitee: {},
  joinedIds: [],
  declinedIds: [],
});

export const isSeatedOrRinging = (call, memberId) =>
  Object.hasOwn(call.seats, memberId) || Object.hasOwn(call.invitations, memberId);

/** Returns how many more members can be invited before seats and invitations reach `callSize`. */
export const countAvailableInvitations = (call, callSize) =>
  Math.max(0, callSize - Object.keys(call.seats).length - Object.keys(call.invitations).length);

/**
 * Seats `memberId` under a seat number that is unique within the call. A member who is already seated replaces
 * their own seat. Throws `callFull` if `callSize` other members are seated.
 */
export function addParticipant(call, memberId, { callSize, now }) {
  const hasCapacity = Object.hasOwn(call.seats, memberId) || Object.keys(call.seats).length < callSize;
  refuseUnless(hasCapacity, 'callFull', { limit: callSize });
  const number = call.lastSeatNumber + 1;
  const joinedIds = mergeIds(call.joinedIds, [memberId]);
  return {
    ...call,
    maxParticipants: callSize,
    seats: { ...call.seats, [memberId]: { number, expiresAt: now + SEAT_LEASE_MS } },
    lastSeatNumber: number,
    invitations: omitKeys(call.invitations, [memberId]),
    joinedIds,
    answeredAt: call.answeredAt ?? (joinedIds.length > 1 ? now : null),
  };
}

/** Rings those of `memberIds` who are not yet seated or ringing, as far as `callSize` allows. */
export function addInvitations(call, memberIds, { callerId, callSize, now }) {
  const addedIds = memberIds
    .filter((memberId) => !isSeatedOrRinging(call, memberId))
    .slice(0, countAvailableInvitations(call, callSize));
  const added = addedIds.map((memberId) => [memberId, { callerId, expiresAt: now + RING_TIMEOUT_MS }]);
  return {
    ...call,
    invitations: { ...call.invitations, ...Object.fromEntries(added) },
    invitedIds: mergeIds(call.invitedIds, addedIds),
    callerIdsByInvitee: {
      ...call.callerIdsByInvitee,
      ...Object.fromEntries(addedIds.map((id) => [id, callerId])),
    },
  };
}

/** Removes the seats and invitations of `memberIds`. */
export const removeMembers = (call, memberIds) => ({
  ...call,
  seats: omitKeys(call.seats, memberIds),
  invitations: omitKeys(call.invitations, memberIds),
});

/**
 * Separates two members of `call` after `blockerId` has blocked `blockedId`. The blocker leaves, so that a block
 * cannot eject anyone from a group call, unless `blockedId` is only ringing.
 */
export function separateBlockedMembers(call, blockerId, blockedId) {
  if (Object.hasOwn(call.seats, blockedId)) return removeMembers(call, [blockerId]);
  return Object.hasOwn(call.seats, blockerId) ? removeMembers(call, [blockedId]) : call;
}

export function declineInvitation(call, memberId) {
  if (!Object.hasOwn(call.invitations, memberId)) return call;
  return { ...removeMembers(call, [memberId]), declinedIds: mergeIds(call.declinedIds, [memberId]) };
}

/** Extends the lease of each of `memberIds` that has a seat. */
export function renewSeats(call, memberIds, now) {
  const seats = Object.entries(call.seats).map(([memberId, seat]) => [
    memberId,
    memberIds.includes(memberId) ? { ...seat, expiresAt: now + SEAT_LEASE_MS } : seat,
  ]);
  return { ...call, seats: Object.fromEntries(seats) };
}

export function removeExpiredEntries(call, now) {
  const isCurrent = ([, { expiresAt }]) => expiresAt > now;
  return {
    ...call,
    seats: filterEntries(call.seats, isCurrent),
    invitations: filterEntries(call.invitations, isCurrent),
  };
}

function getOutcome({ answeredAt, invitedIds, declinedIds }) {
  if (answeredAt !== null) return 'ended';
  return invitedIds.every((memberId) => declinedIds.includes(memberId)) ? 'declined' : 'missed';
}

/**
 * Derives the queryable fields (`participants`, `ringingIds`, `dueAt`). Ends the call if nobody is seated, or if
 * one member is seated and nobody is ringing.
 */
export function resolveCall(call, now) {
  const participants = Object.keys(call.seats).sort((a, b) => call.seats[a].number - call.seats[b].number);
  const ringingIds = Object.keys(call.invitations).sort();
  if (participants.length > 0 && participants.length + ringingIds.length > 1) {
    const entries = [...Object.values(call.seats), ...Object.values(call.invitations)];
    return { ...call, participants, ringingIds, dueAt: Math.min(...entries.map((entry) => entry.expiresAt)) };
  }
  return {
    ...call,
    status: 'ended',
    outcome: getOutcome(call),
    endedAt: now,
    dueAt: now + ENDED_CALL_RETENTION_MS,
    seats: {},
    invitations: {},
    participants: [],
    ringingIds: [],
  };
}

/** Returns the invited members who neither joined nor declined. */
export const getMissedMemberIds = ({ invitedIds, joinedIds, declinedIds }) =>
  invitedIds.filter((memberId) => !joinedIds.includes(memberId) && !declinedIds.includes(memberId));
