import { canRevertMerge } from '@porchlight/core/gedcom/merge';
import { queryOpenInvites } from '@porchlight/core/queries/admin';
import {
  queryAllStories,
  queryEditedPersons,
  queryEditedRelations,
  queryMergedPersons,
  queryPersonsByLastMerge,
} from '@porchlight/core/queries/imports';
import { queryStoryConsents } from '@porchlight/core/queries/stories';
import { queryTreeClaims } from '@porchlight/core/queries/tree';
import { refuseUnless } from '@porchlight/core/refusal';
import { getLinkedMemberIds } from '@porchlight/core/tree/access';
import { getFullName } from '@porchlight/core/tree/person';
import { logAdminAction } from '../adminActions.js';
import { loadTree, publishTreeChanges } from '../tree/index.js';
import {
  getImportPath,
  getLeaseExpiry,
  isFromImport,
  listDocumentIds,
  requireImport,
  requireNoRunningImport,
} from './records.js';
import { processImport } from './worker.js';

const PREVIEW_NAME_COUNT = 20;

const listEndpointIds = (relations) =>
  relations.flatMap(({ fromPersonId, toPersonId }) => [fromPersonId, toPersonId]);

async function listReferencedPersonIds({ family }, entry) {
  const { docs } = await family.query(entry).select('personId').get();
  return docs.map((document) => document.get('personId'));
}

/** Returns a Map from person id to the reason why an undo keeps that person. */
async function findKeepReasons(ctx, persons, otherRelations) {
  // A later entry takes precedence over an earlier one.
  const personIdsByReason = {
    related: listEndpointIds(otherRelations),
    merged: await listDocumentIds(ctx, queryMergedPersons()),
    edited: await listDocumentIds(ctx, queryEditedPersons()),
    invited: await listReferencedPersonIds(ctx, queryOpenInvites(ctx.now)),
    claimed: await listReferencedPersonIds(ctx, queryTreeClaims()),
    consent: await listReferencedPersonIds(ctx, queryStoryConsents()),
    story: await listReferencedPersonIds(ctx, queryAllStories()),
    member: persons.filter((person) => getLinkedMemberIds(person).length > 0).map(({ id }) => id),
  };
  return new Map(Object.entries(personIdsByReason).flatMap(([reason, ids]) => ids.map((id) => [id, reason])));
}

/** Returns `{removedPersons, keptPersons, removedRelations}` for undoing `importId` on the tree `snapshot`. */
async function planUndo(ctx, importId, { persons, relations }) {
  const editedRelationIds = new Set(await listDocumentIds(ctx, queryEditedRelations()));
  const isUnchanged = (relation) => isFromImport(relation, importId) && !editedRelationIds.has(relation.id);
  const otherRelations = relations.filter((relation) => !isUnchanged(relation));
  const keepReasons = await findKeepReasons(ctx, persons, otherRelations);

  const importedPersons = persons.filter((person) => isFromImport(person, importId));
  const removedPersons = importedPersons.filter(({ id }) => !keepReasons.has(id));
  const keptPersons = importedPersons
    .filter(({ id }) => keepReasons.has(id))
    .map((person) => ({ ...person, reason: keepReasons.get(person.id) }));
  const removedIds = new Set(removedPersons.map(({ id }) => id));
  const keptIds = new Set(keptPersons.map(({ id }) => id));

  // A kept person retains their relations to everyone who remains in the tree.
  function isRelationKept(relation) {
    const endpointIds = listEndpointIds([relation]);
    return endpointIds.some((id) => keptIds.has(id)) && !endpointIds.some((id) => removedIds.has(id));
  }
  const removedRelations = relations.filter((relation) => isUnchanged(relation) && !isRelationKept(relation));
  return { removedPersons, keptPersons, removedRelations };
}

/** Returns the counts and the first names of what `undoImport` would remove, keep and restore. */
export async function previewUndo(ctx, { importId }) {
  await requireImport(ctx, importId, ['imported']);
  const plan = await planUndo(ctx, importId, await loadTree(ctx));
  const mergedPersons = await ctx.family.list(queryPersonsByLastMerge(importId));
  const removedPersons = plan.removedPersons.filter(({ unknown }) => !unknown);
  const keptPersons = plan.keptPersons.filter(({ unknown }) => !unknown);
  return {
    removedCount: removedPersons.length,
    removedNames: removedPersons.map(getFullName).filter(Boolean).slice(0, PREVIEW_NAME_COUNT),
    relationCount: plan.removedRelations.length,
    keptCount: keptPersons.length,
    keptPersons: keptPersons.slice(0, PREVIEW_NAME_COUNT),
    restoredCount: mergedPersons.filter(canRevertMerge).length,
  };
}

/** Removes the import from the tree in one transaction, then deletes its documents and reverts its merges. */
export async function undoImport(ctx, { importId }) {
  await publishTreeChanges(ctx, async (snapshot, tx) => {
    await requireNoRunningImport(ctx, tx);
    const { dueAt } = await requireImport(ctx, importId, ['imported'], tx);
    refuseUnless(!dueAt || dueAt <= ctx.now, 'importBusy');
    // Every tree edit writes the manifest that this transaction has read, so none can commit during planning.
    const { removedPersons, removedRelations } = await planUndo(ctx, importId, snapshot);
    tx.update(ctx.family.ref(getImportPath(importId)), { status: 'undoing', dueAt: getLeaseExpiry(ctx) });
    logAdminAction(ctx, tx, 'treeImportUndone');
    return {
      deletedPersonIds: removedPersons.map(({ id }) => id),
      deletedRelationIds: removedRelations.map(({ id }) => id),
    };
  });
  await processImport(ctx, importId);
}
