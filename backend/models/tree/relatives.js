import { refuseUnless } from '@porchlight/core/refusal';
import { BIRTH_PARENTS_MAX } from '@porchlight/core/tree/limits';
import { EMPTY_PROFILE, getFullName } from '@porchlight/core/tree/person';
import { createProfile } from './profiles.js';

// A `relative` is `{personId}` for an existing person, or `{profile}` for a new one.

function resolveRelative(ctx, draft, { personId, profile }) {
  return personId ?? createProfile(ctx, draft, profile);
}

const countBirthParents = (draft, childId) =>
  draft.listParentRelations(childId).filter(({ kind }) => kind === 'birth').length;

/** Writes `relation`. Refuses if that raises the child's birth parents above `BIRTH_PARENTS_MAX`. */
export async function saveRelation(draft, relation) {
  const name = getFullName(await draft.getPerson(relation.toPersonId));
  draft.setRelation(relation);
  const isWithinLimit =
    relation.kind !== 'birth' || countBirthParents(draft, relation.toPersonId) <= BIRTH_PARENTS_MAX;
  refuseUnless(isWithinLimit, 'tooManyBirthParents', { name });
}

async function addRelation(draft, relation) {
  refuseUnless(relation.fromPersonId !== relation.toPersonId, 'samePerson');
  refuseUnless(!draft.hasRelation(relation), 'alreadyRelated');
  await saveRelation(draft, relation);
}

async function ensureRelation(draft, relation) {
  if (!draft.hasRelation(relation)) await saveRelation(draft, relation);
}

const buildParentRelation = (fromPersonId, toPersonId, kind) => ({
  type: 'parent',
  kind,
  fromPersonId,
  toPersonId,
});
const buildSpouseRelation = (fromPersonId, toPersonId, kind) => ({
  type: 'spouse',
  kind,
  fromPersonId,
  toPersonId,
});

/** Deletes the placeholder parent of `childId` if it only joins siblings. Returns its relations to those siblings. */
async function removePlaceholderParent(draft, childId) {
  for (const { fromPersonId: parentId } of draft.listParentRelations(childId)) {
    const relations = draft.listRelationsByPerson(parentId);
    const hasOnlyChildren = relations.every(
      ({ type, fromPersonId }) => type === 'parent' && fromPersonId === parentId,
    );
    if (hasOnlyChildren && (await draft.getPerson(parentId)).unknown) {
      await draft.deletePerson(parentId);
      return relations.filter(({ toPersonId }) => toPersonId !== childId);
    }
  }
  return [];
}

/** Birth parents replace a placeholder parent, for the siblings too. A non-null `unionKind` joins the two parents. */
export async function addParents(ctx, draft, { personId, relatives, kind, unionKind }) {
  const siblingRelations = kind === 'birth' ? await removePlaceholderParent(draft, personId) : [];
  for (const relative of relatives) {
    const parentId = resolveRelative(ctx, draft, relative);
    await addRelation(draft, buildParentRelation(parentId, personId, kind));
    for (const sibling of siblingRelations) {
      await ensureRelation(draft, buildParentRelation(parentId, sibling.toPersonId, sibling.kind));
    }
  }
  const parentIds = draft
    .listParentRelations(personId)
    .filter((relation) => relation.kind === kind)
    .map(({ fromPersonId }) => fromPersonId);
  if (unionKind && parentIds.length >= 2) {
    await ensureRelation(draft, buildSpouseRelation(parentIds.at(-2), parentIds.at(-1), unionKind));
  }
  return parentIds.at(-1);
}

export async function addPartner(ctx, draft, { personId, relative, kind }) {
  const partnerId = resolveRelative(ctx, draft, relative);
  await addRelation(draft, buildSpouseRelation(personId, partnerId, kind));
  return partnerId;
}

/** For a stepchild, `otherParentId` becomes a birth parent; otherwise both parents get `kind`. */
export async function addChild(ctx, draft, { personId, relative, kind, otherParentId }) {
  const childId = resolveRelative(ctx, draft, relative);
  await addRelation(draft, buildParentRelation(personId, childId, kind));
  if (otherParentId) {
    await ensureRelation(
      draft,
      buildParentRelation(otherParentId, childId, kind === 'step' ? 'birth' : kind),
    );
  }
  return childId;
}

/**
 * Makes the sibling a child of `parentIds`, which must be parents of `personId`. A person with no parents takes the
 * sibling's birth parents; if there are none either, a placeholder parent joins the two.
 */
export async function addSibling(ctx, draft, { personId, relative, kind, parentIds }) {
  const siblingId = resolveRelative(ctx, draft, relative);
  refuseUnless(siblingId !== personId, 'samePerson');
  const ownParentIds = draft.listParentRelations(personId).map(({ fromPersonId }) => fromPersonId);

  if (ownParentIds.length > 0) {
    refuseUnless(
      parentIds.length > 0 && parentIds.every((id) => ownParentIds.includes(id)),
      'sharedParentRequired',
    );
    for (const parentId of parentIds)
      await ensureRelation(draft, buildParentRelation(parentId, siblingId, kind));
    refuseUnless(draft.relationChanges.size > 0, 'alreadyRelated');
    return siblingId;
  }

  const birthRelations = draft.listParentRelations(siblingId).filter((relation) => relation.kind === 'birth');
  const sharedParentIds = birthRelations.map(({ fromPersonId }) => fromPersonId);
  if (sharedParentIds.length === 0) {
    const placeholderId = draft.createPerson({ ...EMPTY_PROFILE, unknown: true });
    await addRelation(draft, buildParentRelation(placeholderId, siblingId, kind));
    sharedParentIds.push(placeholderId);
  }
  for (const parentId of sharedParentIds)
    await addRelation(draft, buildParentRelation(parentId, personId, 'birth'));
  return siblingId;
}
