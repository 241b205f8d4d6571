import { isOwnedBy } from '@porchlight/core/ids';
import { isActive, isAdmin } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';
import {
  canUnlinkMember,
  getLinkedMemberIds,
  hasOtherMemberHistory,
  isClaimable,
} from '@porchlight/core/tree/access';
import { EMPTY_PROFILE, splitDisplayName } from '@porchlight/core/tree/person';
import { notifyClaimAnswered, notifyClaimRequested, notifyMemberUnlinked } from './alerts.js';
import { editTree } from './editTree.js';
import { transferMergedPhoto } from './photos.js';
import { mergePersons } from './profiles.js';

async function getClaimablePerson(draft, personId, memberId) {
  const person = await draft.getPerson(personId);
  refuseUnless(isClaimable(person), 'personNotClaimable');
  const ownId = draft.findPersonIdByMember(memberId);
  const isDirectRelative = draft
    .listRelationsByPerson(personId)
    .some(({ fromPersonId, toPersonId }) => fromPersonId === ownId || toPersonId === ownId);
  refuseUnless(!isDirectRelative, 'claimIsRelative');
  return person;
}

/** Links `memberId` to `personId`, merging in the member's previous person. Returns that person's id, or null. */
async function linkMember(draft, personId, memberId) {
  const person = await getClaimablePerson(draft, personId, memberId);
  const previousId = draft.findPersonIdByMember(memberId);
  if (previousId) {
    await mergePersons(draft, { sourceId: previousId, targetId: personId });
  } else {
    const linkedMemberIds = [...new Set([...getLinkedMemberIds(person), memberId])];
    await draft.updatePerson(personId, { memberId, linkedMemberIds });
  }
  return previousId;
}

async function ensureMemberPerson(draft, member) {
  const linkedId = draft.findPersonIdByMember(member.id);
  if (linkedId) return linkedId;
  const [invitedPerson] = draft.listPersons(({ id }) => id === member.invitedAsPersonId);
  const personId =
    invitedPerson && isClaimable(invitedPerson) && !getLinkedMemberIds(invitedPerson).includes(member.id)
      ? invitedPerson.id
      : draft.createPerson({ ...EMPTY_PROFILE, ...splitDisplayName(member.displayName) });
  await linkMember(draft, personId, member.id);
  return personId;
}

async function detachDeletedMember(draft, memberId) {
  for (const person of draft.listPersons()) {
    if (person.memberId === memberId) await draft.updatePerson(person.id, { memberId: null });
    // Account deletion purges the member's uploads.
    if (person.photoId && isOwnedBy(person.photoId, memberId))
      await draft.updatePerson(person.id, { photoId: null });
  }
  draft.tx.delete(draft.family.ref(`treeClaims/${memberId}`));
}

/**
 * Idempotent. Gives an active member a person (the one named by their invite, or a new one) and returns its id.
 * Unlinks a deleted member. A member who left or was removed stays linked.
 */
export function syncMemberPerson(ctx, memberId) {
  return editTree(ctx, async (draft) => {
    // Read outside the transaction, so that waiting for the manifest never locks the Member document.
    const member = await ctx.family.get(`members/${memberId}`);
    if (isActive(member)) return ensureMemberPerson(draft, member);
    if (member?.status === 'deleted') await detachDeletedMember(draft, memberId);
    return null;
  });
}

/**
 * Links an admin to `personId` at once, unless another member was ever linked to that person. Any other claim waits
 * for an admin. Returns `{status: 'linked' | 'pending'}`.
 */
export async function claimPerson(ctx, { personId }) {
  const { family, member, now } = ctx;
  const claimRef = family.ref(`treeClaims/${member.id}`);
  const { status, person, mergedId } = await editTree(ctx, async (draft) => {
    const claimed = await getClaimablePerson(draft, personId, member.id);
    if (!isAdmin(member) || hasOtherMemberHistory(claimed, member.id)) {
      draft.tx.set(claimRef, { memberId: member.id, personId, createdAt: new Date(now) });
      return { status: 'pending', person: claimed };
    }
    const previousId = await linkMember(draft, personId, member.id);
    draft.tx.delete(claimRef);
    return { status: 'linked', mergedId: previousId };
  });
  if (mergedId) await transferMergedPhoto(ctx, { sourceId: mergedId, targetId: personId });
  if (status === 'pending') await notifyClaimRequested(ctx, person);
  return { status };
}

/** Approves or declines the claim of `memberId` on `personId`. An admin cannot answer their own claim. */
export async function answerClaim(ctx, { memberId, personId, isApproved }) {
  const { family, uid } = ctx;
  refuseUnless(memberId !== uid, 'notAllowed');
  const { person, mergedId } = await editTree(ctx, async (draft) => {
    const [claim, claimant] = await family.getAll(
      [`treeClaims/${memberId}`, `members/${memberId}`],
      draft.tx,
    );
    refuseUnless(claim?.personId === personId && isActive(claimant), 'claimGone');
    const previousId = isApproved ? await linkMember(draft, personId, memberId) : null;
    const claimed = await draft.getPerson(personId);
    draft.tx.delete(family.ref(`treeClaims/${memberId}`));
    return { person: claimed, mergedId: previousId };
  });
  if (mergedId) await transferMergedPhoto(ctx, { sourceId: mergedId, targetId: personId });
  await notifyClaimAnswered(ctx, person, { memberId, isApproved });
}

/** Clears `memberId` on the person and alerts that member. `linkedMemberIds` keeps them. */
export async function unlinkMember(ctx, { personId }) {
  const person = await editTree(ctx, async (draft) => {
    const linkedPerson = await draft.getPerson(personId);
    refuseUnless(canUnlinkMember(ctx.member, linkedPerson), 'notAllowed');
    await draft.updatePerson(personId, { memberId: null });
    return linkedPerson;
  });
  await notifyMemberUnlinked(ctx, person);
}
