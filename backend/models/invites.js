import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_DAYS, INVITE_LENGTH, SHARED_INVITE_USES } from '@porchlight/core/family';
import { queryOpenInvites } from '@porchlight/core/queries/admin';
import { invitesWithCode } from '@porchlight/core/queries/family';
import { refuseUnless } from '@porchlight/core/refusal';
import { plainDocument } from '@porchlight/core/stored';
import { DAY } from '@porchlight/core/time';
import { logAdminAction, runAdminTransaction } from './adminActions.js';

const randomCode = () =>
  Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

/**
 * Creates an invite and logs the action. A personal invite has one use and may link its redeemer to the tree person
 * `personId`. A `shared` invite has `SHARED_INVITE_USES` uses.
 */
export async function createInvite(ctx, { shared = false, inviteeName = null, personId = null }) {
  const { family, uid, now } = ctx;
  const id = family.newId();
  const expiresAt = now + INVITE_DAYS * DAY;
  const invite = {
    code: randomCode(),
    shared,
    usesLeft: shared ? SHARED_INVITE_USES : 1,
    inviteeName: shared ? null : inviteeName,
  };
  await runAdminTransaction(ctx, (tx) => {
    tx.create(family.ref(`invites/${id}`), {
      ...invite,
      personId: shared ? null : personId,
      status: 'open',
      createdBy: uid,
      createdAt: new Date(now),
      expiresAt: new Date(expiresAt),
    });
    logAdminAction(ctx, tx, shared ? 'sharedInviteCreated' : 'inviteCreated');
  });
  return { id, expiresAt, ...invite };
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
