import { FieldValue } from 'firebase-admin/firestore';
import { readAddress } from '@porchlight/core/address';
import { INVITE_DAYS } from '@porchlight/core/family';
import { isAdmin } from '@porchlight/core/permissions';
import { queryOpenInvites } from '@porchlight/core/queries/admin';
import { queryGroupImportById } from '@porchlight/core/queries/imports';
import { refuseUnless } from '@porchlight/core/refusal';
import { DAY } from '@porchlight/core/time';
import { personOf } from '@porchlight/core/tree';
import { isClaimable } from '@porchlight/core/tree/access';
import { EMPTY_PROFILE, splitDisplayName } from '@porchlight/core/tree/person';
import { logAdminAction } from '../adminActions.js';
import { buildInvite, sendInvite } from '../invites.js';
import { editTree } from '../tree/index.js';

// The document holds phone numbers and email addresses, so only the importing admin can read it.
const getGroupImportPath = ({ uid }, importId) => queryGroupImportById(uid, importId).doc;

/** Returns `personId` if that person can be invited, or creates a person called `name` when it is null. */
function resolvePerson({ uid }, draft, { name, personId }) {
  if (!personId) return draft.createPerson({ ...EMPTY_PROFILE, ...splitDisplayName(name), createdBy: uid });
  const person = personOf(draft.snapshot.tree, personId);
  refuseUnless(person && isClaimable(person), 'inviteeUnavailable', { name });
  return personId;
}

/**
 * Gives each of `people` a tree person and a personal invite in one transaction, and sends nothing. A person's open
 * invite is reused. Idempotent per `importId`.
 */
export function importGroup(ctx, { importId, people, region }) {
  const { family, uid, now } = ctx;
  const path = getGroupImportPath(ctx, importId);
  const addresses = people.map(({ address }) => (address ? readAddress(address, region).value : null));

  return editTree(ctx, async (draft) => {
    const { tx } = draft;
    const [existingImport, caller] = await family.getAll([path, `members/${uid}`], tx);
    refuseUnless(isAdmin(caller), 'adminOnly');
    if (existingImport) return;
    const openInvites = await family.list(queryOpenInvites(now), tx);

    const invitees = [];
    for (const [index, person] of people.entries()) {
      const { name } = person;
      const personId = resolvePerson(ctx, draft, person);
      refuseUnless(!invitees.some((invitee) => invitee.personId === personId), 'inviteeRepeated', { name });
      const openInvite = openInvites.find((invite) => invite.personId === personId);
      const inviteId = openInvite?.id ?? family.newId();
      if (!openInvite)
        tx.create(family.ref(`invites/${inviteId}`), buildInvite(ctx, { inviteeName: name, personId }));
      invitees.push({ inviteId, personId, name, address: addresses[index] });
    }
    tx.create(family.ref(path), {
      invitees,
      sentInviteIds: [],
      createdAt: new Date(now),
      dueAt: new Date(now + INVITE_DAYS * DAY),
    });
    logAdminAction(ctx, tx, 'groupImported');
  });
}

/** Sends one invite of the caller's group import to its stored address, unless it was already sent. */
export async function sendGroupInvite(ctx, { importId, inviteId }) {
  const path = getGroupImportPath(ctx, importId);
  const groupImport = await ctx.family.get(path);
  const invitee = groupImport?.invitees.find((candidate) => candidate.inviteId === inviteId);
  refuseUnless(invitee?.address, 'notFound');
  if (groupImport.sentInviteIds.includes(inviteId)) return;
  await sendInvite(ctx, { inviteId, address: invitee.address });
  await ctx.family.ref(path).update({ sentInviteIds: FieldValue.arrayUnion(inviteId) });
}
