import { refuseUnless } from '@porchlight/core/refusal';
import { EMPTY_PROFILE } from '@porchlight/core/tree/person';
import { createProfile } from './profiles.js';

// A `relative` is `{personId}` for an existing person, or `{profile}` for a new one.

function resolveRelative(ctx, draft, { personId, profile }) {
  return personId ?? createProfile(ctx, draft, profile);
}

function addRelation(draft, relation) {
  refuseUnless(relation.fromPersonId !== relation.toPersonId, 'samePerson');
  refuseUnless(!draft.hasRelation(relation), 'alreadyRelated');
  draft.setRelation(relation);
}

function ensureRelation(draft, relation) {
  if (!draft.hasRelation(relation)) draft.setRelation(relation);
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

function addPlaceholderParent(draft, childId, kind) {
  const placeholderId = draft.createPerson({ ...EMPTY_PROFILE, unknown: true });
  addRelation(draft, buildParentRelation(placeholderId, childId, kind));
  return placeholderId;
}

/** If `childId` has a placeholder parent that only joins siblings, deletes it and links them to `newParentIds`. */
async function replacePlaceholderParent(draft, childId, newParentIds) {
  for (const { fromPersonId: parentId } of draft.listParentRelations(childId)) {
    const relations = draft.listRelationsByPerson(parentId);
    const hasOnlyChildren = relations.every(
      ({ type, fromPersonId }) => type === 'parent' && fromPersonId === parentId,
    );
    const isReplaceable = hasOnlyChildren && !newParentIds.includes(parentId);
    if (!isReplaceable || !(await draft.getPerson(parentId)).unknown) continue;
    await draft.deletePerson(parentId);
    for (const { toPersonId, kind } of relations.filter((relation) => relation.toPersonId !== childId)) {
      newParentIds.forEach((id) => ensureRelation(draft, buildParentRelation(id, toPersonId, kind)));
    }
    return;
  }
}

/** Birth parents replace a placeholder parent, for the siblings too. A non-null `unionKind` joins the two parents. */
export async function addParents(ctx, draft, { personId, relatives, kind, unionKind }) {
  const newParentIds = relatives.map((relative) => resolveRelative(ctx, draft, relative));
  for (const parentId of newParentIds) addRelation(draft, buildParentRelation(parentId, personId, kind));
  if (kind === 'birth') await replacePlaceholderParent(draft, personId, newParentIds);
  const parentIds = draft
    .listParentRelations(personId)
    .filter((relation) => relation.kind === kind)
    .map(({ fromPersonId }) => fromPersonId);
  if (unionKind && parentIds.length >= 2) {
    ensureRelation(draft, buildSpouseRelation(parentIds.at(-2), parentIds.at(-1), unionKind));
  }
  return parentIds.at(-1);
}

export function addPartner(ctx, draft, { personId, relative, kind }) {
  const partnerId = resolveRelative(ctx, draft, relative);
  addRelation(draft, buildSpouseRelation(personId, partnerId, kind));
  return partnerId;
}

/** For a stepchild, `otherParentId` becomes a birth parent; otherwise both parents get `kind`. */
export async function addChild(ctx, draft, { personId, relative, kind, otherParentId }) {
  const childId = resolveRelative(ctx, draft, relative);
  addRelation(draft, buildParentRelation(personId, childId, kind));
  if (otherParentId) {
    ensureRelation(draft, buildParentRelation(otherParentId, childId, kind === 'step' ? 'birth' : kind));
  }
  if (kind === 'birth')
    await replacePlaceholderParent(draft, childId, [personId, otherParentId].filter(Boolean));
  return childId;
}

/**
 * Makes the sibling a child of `parentIds`, which must be parents of `personId`. A person with no parents takes the
 * sibling's birth parents; if there are none either, a placeholder parent joins the two.
 */
export function addSibling(ctx, draft, { personId, relative, kind, parentIds }) {
  const siblingId = resolveRelative(ctx, draft, relative);
  refuseUnless(siblingId !== personId, 'samePerson');
  const ownParentIds = draft.listParentRelations(personId).map(({ fromPersonId }) => fromPersonId);

  if (ownParentIds.length > 0) {
    refuseUnless(
      parentIds.length > 0 && parentIds.every((id) => ownParentIds.includes(id)),
      'sharedParentRequired',
    );
    for (const parentId of parentIds) ensureRelation(draft, buildParentRelation(parentId, siblingId, kind));
    refuseUnless(draft.relationChanges.size > 0, 'alreadyRelated');
    // Without a different second parent, the two would count as full siblings.
    const hasUnsharedParent = draft.listBirthParentIds(personId).some((id) => !parentIds.includes(id));
    if (relative.profile && kind === 'birth' && parentIds.length === 1 && hasUnsharedParent)
      addPlaceholderParent(draft, siblingId, kind);
    return siblingId;
  }

  const sharedParentIds = draft.listBirthParentIds(siblingId);
  if (sharedParentIds.length === 0) sharedParentIds.push(addPlaceholderParent(draft, siblingId, kind));
  for (const parentId of sharedParentIds)
    addRelation(draft, buildParentRelation(parentId, personId, 'birth'));
  return siblingId;
}
