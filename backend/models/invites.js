import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_DAYS, INVITE_LENGTH, SHARED_INVITE_USES } from '@porchlight/core/family';
import { invitesWithCode } from '@porchlight/core/queries/family';
import { refuseUnless } from '@porchlight/core/refusal';
import { plainDocument } from '@porchlight/core/stored';
import { DAY } from '@porchlight/core/time';

const randomCode = () =>
  Array.from({ length: INVITE_LENGTH }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');

/** A personal invite admits one person, and may name their place in the tree. A shared one admits many. */
export async function createInvite(
  { family, uid, now },
  { shared = false, inviteeName = null, personId = null },
) {
  const id = family.newId();
  const expiresAt = now + INVITE_DAYS * DAY;
  const invite = { code: randomCode(), shared, usesLeft: shared ? SHARED_INVITE_USES : 1, inviteeName };
  await family.ref(`invites/${id}`).create({
    ...invite,
    personId: shared ? null : personId,
    status: 'open',
    createdBy: uid,
    createdAt: new Date(now),
    expiresAt: new Date(expiresAt),
  });
  return { id, expiresAt, ...invite };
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
