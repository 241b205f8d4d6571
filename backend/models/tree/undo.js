import { isDeepStrictEqual } from 'node:util';
import { isOwnedBy } from '@porchlight/core/ids';
import { can } from '@porchlight/core/permissions';
import { refuseUnless } from '@porchlight/core/refusal';
import { DAY } from '@porchlight/core/time';
import { getProfile, listChangedFields, mergeProfiles } from '@porchlight/core/tree/person';
import { notifyDeathRecorded } from './alerts.js';
import { editTree } from './editTree.js';
import { deleteProfile, updateProfile } from './profiles.js';

const UNDO_PERIOD_MS = DAY;

/** Returns `{persons, relations}`, each `[{id, before, after}]`, where null stands for no document. */
function buildDiff(draft) {
  const listEntries = (changes, findStored) =>
    [...changes].map(([id, after]) => ({ id, before: findStored(id) ?? null, after }));
  return {
    persons: listEntries(draft.personChanges, (id) => draft.storedPersons.get(id)),
    relations: listEntries(draft.relationChanges, (id) =>
      draft.snapshot.relations.find((relation) => relation.id === id),
    ),
  };
}

/**
 * `editTree` with an undo record. Idempotent per `editId`. `applyEdit(draft)` may return the id of the person that it
 * added; the result is `{personId}`.
 */
export async function runUndoableEdit(ctx, editId, applyEdit) {
  const { family, uid, now } = ctx;
  refuseUnless(isOwnedBy(editId, uid), 'notAllowed');
  const path = `treeEdits/${editId}`;
  const edit = await editTree(ctx, async (draft) => {
    const existingEdit = await family.get(path, draft.tx);
    if (existingEdit) return existingEdit;
    const personId = (await applyEdit(draft)) ?? null;
    const diffJson = JSON.stringify(buildDiff(draft));
    const newEdit = {
      authorId: uid,
      personId,
      diffJson,
      isUndone: false,
      dueAt: new Date(now + UNDO_PERIOD_MS),
    };
    draft.tx.create(family.ref(path), newEdit);
    return newEdit;
  });
  await notifyDeathRecorded(ctx, editId, JSON.parse(edit.diffJson).persons);
  return { personId: edit.personId };
}

function revertRelation(draft, { id, before, after }) {
  refuseUnless(isDeepStrictEqual(draft.findRelation(id), after), 'undoConflict');
  draft.deleteRelation(id);
  const canRestore = before && draft.hasPerson(before.fromPersonId) && draft.hasPerson(before.toPersonId);
  if (canRestore && !draft.hasRelation(before)) draft.setRelation(before);
}

async function revertCreation(ctx, draft, { id, after }) {
  const changedFields = listChangedFields(getProfile(after), getProfile(await draft.getPerson(id)));
  refuseUnless(changedFields.length === 0 && draft.listRelationsByPerson(id).length === 0, 'undoConflict');
  await deleteProfile(ctx, draft, id);
}

async function revertUpdate(ctx, draft, { id, before, after }) {
  const { profile, conflicts } = mergeProfiles({
    base: getProfile(after),
    edited: getProfile(before),
    current: getProfile(await draft.getPerson(id)),
  });
  refuseUnless(conflicts.length === 0, 'undoConflict');
  await updateProfile(ctx, draft, id, profile);
}

/** Reverts the caller's edit `editId`. Refuses with `undoConflict` if that would discard a later change. Idempotent. */
export async function undoEdit(ctx, editId) {
  const { family, member } = ctx;
  const path = `treeEdits/${editId}`;
  const personDiffs = await editTree(ctx, async (draft) => {
    const edit = await family.get(path, draft.tx);
    refuseUnless(edit?.authorId === member.id, 'undoExpired');
    if (edit.isUndone) return [];

    const { persons, relations } = JSON.parse(edit.diffJson);
    const deletions = persons.filter(({ after }) => !after);
    const isProfileEdit = relations.length === 0 && deletions.length === 0;
    refuseUnless(isProfileEdit || can(member, 'editTree'), 'withheld', { permission: 'editTree' });

    for (const { before } of deletions) draft.createPerson(before);
    for (const diff of relations) revertRelation(draft, diff);
    for (const diff of persons.filter(({ after }) => after)) {
      await (diff.before ? revertUpdate(ctx, draft, diff) : revertCreation(ctx, draft, diff));
    }
    draft.tx.update(family.ref(path), { isUndone: true });
    return buildDiff(draft).persons;
  });
  await notifyDeathRecorded(ctx, `${editId}-undo`, personDiffs);
}
