import { buildMergePatch, buildRecordedMergePatch } from '@porchlight/core/gedcom/merge';
import { getRelationKey, planImport } from '@porchlight/core/gedcom/plan';
import { refuseUnless } from '@porchlight/core/refusal';
import { personOf } from '@porchlight/core/tree';
import { PERSONS_MAX } from '@porchlight/core/tree/limits';
import { publishTreeChanges, writeTreeDocuments } from '../tree/index.js';
import { readImportJson, readSourceFile } from './files.js';
import { loadFullTree } from './fullTree.js';
import { createRecordId, getImportPath } from './records.js';

// Both stay below Firestore's 10 MiB per commit, index entries included.
const WRITE_STEP_BYTES = 8_000_000;
const MERGE_STEP_BYTES = 1_000_000;
const RECORD_BYTES = 1000;

const estimateBytes = ({ notes = '', sources = [] }) =>
  RECORD_BYTES + Buffer.byteLength(notes + sources.map((source) => source.notes).join(''));

/** Splits `records` into arrays whose estimated size is at most `maxBytes`. */
function splitBySize(records, maxBytes) {
  const groups = [];
  let groupBytes = Infinity;
  for (const record of records) {
    const recordBytes = estimateBytes(record);
    if (groupBytes + recordBytes > maxBytes) {
      groups.push([]);
      groupBytes = 0;
    }
    groups.at(-1).push(record);
    groupBytes += recordBytes;
  }
  return groups;
}

/** Returns the documents to create (`persons`, `relations`), the `updates` of stored persons, and the `report`. */
export async function buildPlan(ctx, { id: importId, codePage }) {
  const [file, tree, merges] = await Promise.all([
    readSourceFile(ctx, importId, codePage),
    loadFullTree(ctx),
    readImportJson(ctx, importId, 'merges'),
  ]);
  const createId = () => createRecordId(importId);
  const { additions, updates, relations, knownCount, omittedRelationCount } = planImport({
    file,
    tree,
    merges,
    createId,
  });
  refuseUnless(tree.persons.length + additions.length <= PERSONS_MAX, 'treeFull', { limit: PERSONS_MAX });

  const persons = additions.map(({ id, sources }) => ({
    id,
    importId,
    givenName: '',
    surname: '',
    sex: 'u',
    ...(sources[0].unknown && { unknown: true }),
    ...buildMergePatch({}, sources),
  }));
  const countNamed = (records) => records.filter(({ unknown }) => !unknown).length;
  const addedCount = countNamed(persons);
  return {
    persons,
    relations: relations.map((relation) => ({ ...relation, importId })),
    updates,
    report: {
      addedCount,
      knownCount,
      mergedCount: countNamed(file.persons) - addedCount - knownCount,
      relationCount: relations.length,
      notices: [...file.notices, { code: 'leftOutExtraParents', count: omittedRelationCount }].filter(
        ({ count }) => count > 0,
      ),
    },
  };
}

/**
 * Applies `buildPatch(person, index)` to the stored persons `personIds` in `tx`, skipping deleted ones. Returns the
 * updated documents, for `publishTreeChanges`.
 */
export async function patchPersons({ family }, { tree }, tx, personIds, buildPatch) {
  const paths = personIds.map((personId) => `persons/${personId}`);
  const updatedPersons = [];
  for (const [index, person] of (await family.getAll(paths, tx)).entries()) {
    if (!person || !personOf(tree, person.id)) continue;
    const patch = buildPatch(person, index);
    tx.update(family.ref(paths[index]), patch);
    updatedPersons.push({ ...person, ...patch });
  }
  return updatedPersons;
}

/** Refuses if an edit made after planning deleted a person that `plan` needs, or added one of its relations. */
function requirePlanApplies({ persons, relations, updates }, snapshot) {
  const newIds = new Set(persons.map(({ id }) => id));
  const hasPerson = (id) => newIds.has(id) || personOf(snapshot.tree, id) !== null;
  const storedKeys = new Set(snapshot.relations.map(getRelationKey));
  const canAddRelation = (relation) =>
    hasPerson(relation.fromPersonId) &&
    hasPerson(relation.toPersonId) &&
    !storedKeys.has(getRelationKey(relation));
  const isApplicable = relations.every(canAddRelation) && updates.every(({ id }) => hasPerson(id));
  refuseUnless(isApplicable, 'importTreeChanged');
}

/**
 * Returns the steps that carry out `plan`, each `async (checkpoint)`: it does its work and sets the `checkpoint`
 * fields on the import. The write steps change nothing that members see. One transaction then publishes every new
 * person and relation, with the first group of merges; merges that exceed one commit follow in further steps.
 */
export function listSteps(ctx, importId, plan) {
  const importRef = ctx.family.ref(getImportPath(importId));
  const [firstUpdates = [], ...otherUpdates] = splitBySize(plan.updates, MERGE_STEP_BYTES);

  function applyUpdates(snapshot, tx, updates) {
    const personIds = updates.map(({ id }) => id);
    return patchPersons(ctx, snapshot, tx, personIds, (person, index) =>
      buildRecordedMergePatch(person, updates[index].sources, importId),
    );
  }

  const createWriteStep = (changes) => async (checkpoint) => {
    await writeTreeDocuments(ctx, changes);
    await importRef.update(checkpoint);
  };

  const publishPlan = (checkpoint) =>
    publishTreeChanges(ctx, async (snapshot, tx) => {
      requirePlanApplies(plan, snapshot);
      const mergedPersons = await applyUpdates(snapshot, tx, firstUpdates);
      tx.update(importRef, { ...checkpoint, isPublished: true });
      return { persons: plan.persons.concat(mergedPersons), relations: plan.relations };
    });

  const createMergeStep = (updates) => (checkpoint) =>
    publishTreeChanges(ctx, async (snapshot, tx) => {
      const persons = await applyUpdates(snapshot, tx, updates);
      tx.update(importRef, checkpoint);
      return { persons };
    });

  return [
    ...splitBySize(plan.persons, WRITE_STEP_BYTES).map((persons) => createWriteStep({ persons })),
    ...splitBySize(plan.relations, WRITE_STEP_BYTES).map((relations) => createWriteStep({ relations })),
    publishPlan,
    ...otherUpdates.map(createMergeStep),
  ];
}
