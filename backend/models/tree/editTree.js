import { refuseUnless } from '@porchlight/core/refusal';
import { buildTree, parentsOf, personOf, wouldBeOwnAncestor } from '@porchlight/core/tree';
import { BIRTH_PARENTS_MAX } from '@porchlight/core/tree/limits';
import { getFullName } from '@porchlight/core/tree/person';
import { addDocumentWrites, listDocumentWrites } from './documents.js';
import { publishTreeChanges } from './storage.js';
import TreeDraft from './TreeDraft.js';

/** Returns the draft's tree reduced to `personIds` and their ancestors, which is all that a cycle check needs. */
function buildAncestorTree(draft, personIds) {
  const parentRelations = draft.listRelations(({ type }) => type === 'parent');
  const relationsByChild = Map.groupBy(parentRelations, ({ toPersonId }) => toPersonId);
  const includedIds = new Set(personIds);
  const relations = [];
  for (const personId of includedIds) {
    for (const relation of relationsByChild.get(personId) ?? []) {
      includedIds.add(relation.fromPersonId);
      relations.push(relation);
    }
  }
  return buildTree({ persons: draft.listPersons(({ id }) => includedIds.has(id)), relations });
}

function validateRelations(draft) {
  const changedRelations = [...draft.relationChanges.values()].filter(Boolean);
  if (changedRelations.length === 0) return;
  const targetIds = changedRelations.map(({ toPersonId }) => toPersonId);
  const tree = buildAncestorTree(draft, targetIds);
  for (const { type, kind, fromPersonId, toPersonId } of changedRelations) {
    refuseUnless(draft.hasPerson(fromPersonId) && draft.hasPerson(toPersonId), 'personGone');
    const hasCycle = type === 'parent' && wouldBeOwnAncestor(tree, fromPersonId, toPersonId);
    const name = getFullName(personOf(tree, toPersonId));
    refuseUnless(!hasCycle, 'ownAncestor', { name });
    refuseUnless(fromPersonId !== toPersonId, 'samePerson');
    const birthParents = parentsOf(tree, toPersonId).filter((parent) => parent.kind === 'birth');
    refuseUnless(kind !== 'birth' || birthParents.length <= BIRTH_PARENTS_MAX, 'tooManyBirthParents', {
      name,
    });
  }
}

function collectChanges({ uid = null, now }, { personChanges, relationChanges }) {
  const listUpserts = (changes) =>
    [...changes.values()]
      .filter(Boolean)
      .map((record) => ({ ...record, editedBy: uid, editedAt: new Date(now) }));
  const listDeletedIds = (changes) => [...changes.keys()].filter((id) => changes.get(id) === null);
  return {
    persons: listUpserts(personChanges),
    relations: listUpserts(relationChanges),
    deletedPersonIds: listDeletedIds(personChanges),
    deletedRelationIds: listDeletedIds(relationChanges),
  };
}

/**
 * Runs `applyEdit(draft)` on a `TreeDraft`, then commits the documents and chunks in one transaction and returns the
 * callback's result. Edits of one family are serialized, so the ancestor check holds under races. The caller checks
 * permissions.
 */
export async function editTree(ctx, applyEdit) {
  let result;
  await publishTreeChanges(ctx, async (snapshot, tx) => {
    const draft = new TreeDraft(ctx.family, tx, snapshot);
    result = await applyEdit(draft);
    validateRelations(draft);
    const changes = collectChanges(ctx, draft);
    addDocumentWrites(ctx, tx, listDocumentWrites(changes));
    return changes;
  });
  return result;
}
