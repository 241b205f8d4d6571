import { randomInt } from 'node:crypto';
import { readAddress } from '@porchlight/core/address';
import {
  INVITE_ALPHABET,
  INVITE_DAYS,
  INVITE_LENGTH,
  SHARED_INVITE_USES,
  inviteLink,
  spellInviteCode,
} from '@porchlight/core/family';
import { queryOpenInvites } from '@porchlight/core/queries/admin';
import { invitesWithCode } from '@porchlight/core/queries/family';
import { refuseUnless } from '@porchlight/core/refusal';
import { plainDocument } from '@porchlight/core/stored';
import { DAY } from '@porchlight/core/time';
import { deliver } from '../lib/deliver.js';
import { withinRate } from '../lib/rates.js';
import { logAdminAction, runAdminTransaction } from './adminActions.js';

const INVITES_PER_ADDRESS = { limit: 3, minutes: 60 };

const randomCode = () =>
  Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

/**
 * Returns a new invite document. A personal invite has one use and may link its redeemer to the tree person
 * `personId`. A `shared` invite has `SHARED_INVITE_USES` uses.
 */
export function buildInvite({ uid, now }, { shared = false, inviteeName = null, personId = null }) {
  return {
    code: randomCode(),
    shared,
    usesLeft: shared ? SHARED_INVITE_USES : 1,
    inviteeName: shared ? null : inviteeName,
    personId: shared ? null : personId,
    status: 'open',
    createdBy: uid,
    createdAt: new Date(now),
    expiresAt: new Date(now + INVITE_DAYS * DAY),
  };
}

/** Creates an invite from the `buildInvite` options, and logs the action. */
export async function createInvite(ctx, options) {
  const id = ctx.family.newId();
  const invite = buildInvite(ctx, options);
  const { code, shared, usesLeft, inviteeName, expiresAt } = invite;
  await runAdminTransaction(ctx, (tx) => {
    tx.create(ctx.family.ref(`invites/${id}`), invite);
    logAdminAction(ctx, tx, shared ? 'sharedInviteCreated' : 'inviteCreated');
  });
  return { id, code, shared, usesLeft, inviteeName, expiresAt: expiresAt.getTime() };
}

function buildInviteMessage({ inviterName, familyName, code, webUrl }) {
  return {
    subject: `${inviterName} has invited you to ${familyName}`,
    text: [
      `${inviterName} has invited you to ${familyName} on Porchlight, a private place for your family.`,
      `Join here: ${inviteLink(webUrl, code)}`,
      `Or open the app and enter the code ${spellInviteCode(code)}`,
    ].join('\n'),
  };
}

/** Sends the invite `input.inviteId` to `input.address` by mail or SMS. Returns the normalized `{address}`. */
export async function sendInvite(ctx, input) {
  const address = readAddress(input.address, input.region);
  const [family, invite] = await ctx.family.getAll(['', `invites/${input.inviteId}`]);
  refuseUnless(invite, 'notFound');
  requireUsable(invite, ctx.now);
  const message = buildInviteMessage({
    inviterName: ctx.member.displayName,
    familyName: family.name,
    code: invite.code,
    webUrl: ctx.services.webUrl(),
  });
  const rateKey = `invites from ${ctx.uid} to ${address.value}`;
  await withinRate(ctx, rateKey, INVITES_PER_ADDRESS, () => deliver(ctx, address, message));
  return { address: address.value };
}

/** Reads the open invites that match `predicate`, and returns a function that revokes them in `tx`. */
export async function prepareInviteRevocation({ family, now }, tx, predicate) {
  const invites = (await family.list(queryOpenInvites(now), tx)).filter(predicate);
  return () => invites.forEach(({ id }) => tx.update(family.ref(`invites/${id}`), { status: 'revoked' }));
}

export function requireUsable(invite, now) {
  refuseUnless(invite.status !== 'revoked', 'inviteRevoked');
  refuseUnless(invite.status === 'open', 'inviteUsed');
  refuseUnless(invite.expiresAt > now, 'inviteExpired');
}

export async function findInvite({ root, now }, code) {
  const [snapshot] = (await root.query(invitesWithCode(code)).get()).docs;
  refuseUnless(snapshot, 'inviteUnknown');
  const invite = plainDocument(snapshot);
  requireUsable(invite, now);
  return { ...invite, familyId: snapshot.ref.parent.parent.id };
}
