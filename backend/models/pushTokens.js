import { hash } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { acceptsSignIn, isActive } from '@porchlight/core/permissions';
import { queryPushTokensByMembers } from '@porchlight/core/queries/alerts';
import { deleteDocuments, splitIntoChunks } from '../lib/batches.js';

export const DEVICES_PER_MEMBER_MAX = 10;
const IN_FILTER_MAX = 30;

// The document id derives from the token, so a device belongs to the account that registered it last.
const getTokenRef = ({ root }, token) => root.ref(`pushTokens/${hash('sha256', token)}`);
const getTokens = (devices) => devices.map(({ token }) => token);
const isSessionValid = (device, member) => isActive(member) && acceptsSignIn(member, device.authTime);

async function listDevices({ root, family }, memberIds) {
  const queries = splitIntoChunks(memberIds, IN_FILTER_MAX).map((ids) =>
    queryPushTokensByMembers(family.id, ids),
  );
  const results = await Promise.all(queries.map((query) => root.list(query)));
  return results.flat();
}

export function deletePushTokens(ctx, tokens) {
  const refs = tokens.map((token) => getTokenRef(ctx, token));
  return deleteDocuments(ctx.db, refs);
}

export async function deleteMemberPushTokens(ctx, memberId) {
  await deletePushTokens(ctx, getTokens(await listDevices(ctx, [memberId])));
}

/** Binds `token` to the caller's session. Past the device limit, the least recently registered is deleted. */
export async function savePushToken(ctx, { token, platform }) {
  const { family, uid, authTime, now } = ctx;
  await getTokenRef(ctx, token).set({
    token,
    platform,
    familyId: family.id,
    memberId: uid,
    authTime,
    registeredAt: new Date(now),
  });
  const devices = await listDevices(ctx, [uid]);
  const newestFirst = devices.toSorted((a, b) => b.registeredAt - a.registeredAt);
  await deletePushTokens(ctx, getTokens(newestFirst.slice(DEVICES_PER_MEMBER_MAX)));
}

/** Deletes the member's tokens whose session ended through removal or sign-out-everywhere. */
export async function deleteRevokedPushTokens(ctx, memberId) {
  const devices = await listDevices(ctx, [memberId]);
  const member = await ctx.family.get(`members/${memberId}`);
  await deletePushTokens(ctx, getTokens(devices.filter((device) => !isSessionValid(device, member))));
}

/**
 * Pushes `notification` to the devices of `members`. A gateway failure is logged and not thrown: the alert is
 * already in the inbox, and the caller's own work must not fail with it.
 */
export async function pushToMembers(ctx, members, notification) {
  const membersById = new Map(members.map((member) => [member.id, member]));
  const registeredDevices = await listDevices(ctx, [...membersById.keys()]);
  const devices = registeredDevices.filter((device) =>
    isSessionValid(device, membersById.get(device.memberId)),
  );
  if (devices.length === 0) return;
  try {
    const { invalidTokens } = await ctx.services.push.send(devices, notification);
    await deletePushTokens(ctx, invalidTokens);
  } catch (error) {
    logger.error(`Push of kind "${notification.kind}" to ${devices.length} devices failed.`, error);
  }
}
