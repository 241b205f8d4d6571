import { refuseUnless } from '../refusal.js';
import { BIRTH_PARENTS_MAX } from '../tree/limits.js';
import { exportId, findImported, sourceKeys } from './identity.js';
import { pairKey } from './relatives.js';

/** Returns a string that is equal for relations of one `type` between the same two persons, in either direction. */
export const getRelationKey = ({ type, fromPersonId, toPersonId }) =>
  `${type} ${pairKey(fromPersonId, toPersonId)}`;

/**
 * Returns two Maps keyed by the ids in `file`: `keys` (source keys) and `knownIds` (the ids in `storedPersons` of
 * those who came from an earlier import or export).
 */
export function matchKnownPersons(file, storedPersons) {
  const keys = sourceKeys(file);
  // An export can predate a merge, so the export ids of merged persons also identify the merge target.
  const candidates = storedPersons.map((person) => ({
    id: person.id,
    sourceKeys: [...(person.sourceKeys ?? []), ...(person.mergedPersonIds ?? []).map(exportId)],
  }));
  return { keys, knownIds: findImported(keys, candidates) };
}

/** Returns the ids of the parents in `file` who have a child without a parent in `tree`. */
function findParentsOfOrphans(file, tree, targetIds) {
  const isParentRelation = ({ type }) => type === 'parent';
  const childIds = new Set(tree.relations.filter(isParentRelation).map(({ toPersonId }) => toPersonId));
  return new Set(
    file.relations
      .filter((relation) => isParentRelation(relation) && !childIds.has(targetIds.get(relation.toPersonId)))
      .map(({ fromPersonId }) => fromPersonId),
  );
}

/** Returns a Map from each id in `file` to its id in the tree. Redundant placeholder parents have no entry. */
function assignTargetIds({ file, tree, merges, createId }, knownIds, storedIds) {
  const mergesByPersonId = new Map(merges.map((merge) => [merge.personId, merge]));
  const targetIds = new Map(knownIds);

  function resolveMergeTarget({ otherId, where }) {
    // `findDuplicates` pairs a person only with an earlier one, whose target is already assigned.
    refuseUnless(where === 'file' ? targetIds.has(otherId) : storedIds.has(otherId), 'importTreeChanged');
    return where === 'file' ? targetIds.get(otherId) : otherId;
  }

  const unassigned = file.persons.filter(({ id }) => !knownIds.has(id));
  for (const { id } of unassigned.filter(({ unknown }) => !unknown)) {
    const merge = mergesByPersonId.get(id);
    targetIds.set(id, merge ? resolveMergeTarget(merge) : createId());
  }
  const requiredParentIds = findParentsOfOrphans(file, tree, targetIds);
  for (const { id } of unassigned.filter(({ unknown }) => unknown)) {
    if (requiredParentIds.has(id)) targetIds.set(id, createId());
  }
  return targetIds;
}

function planRelations({ file, tree, createId }, targetIds) {
  const relationKeys = new Set(tree.relations.map(getRelationKey));
  const relations = [];
  for (const { type, kind, ...ends } of file.relations) {
    const fromPersonId = targetIds.get(ends.fromPersonId);
    const toPersonId = targetIds.get(ends.toPersonId);
    if (!fromPersonId || !toPersonId || fromPersonId === toPersonId) continue;
    const key = getRelationKey({ type, fromPersonId, toPersonId });
    if (relationKeys.has(key)) continue;
    relationKeys.add(key);
    relations.push({ id: createId(), type, kind, fromPersonId, toPersonId });
  }
  return relations;
}

/** Sorts last each relation whose child already has a stored birth parent of that sex, so it is omitted first. */
function sortByMissingParentSex(relations, tree, targets) {
  const sexById = new Map([
    ...targets.map(({ id, sources }) => [id, sources[0].sex]),
    ...tree.persons.map(({ id, sex }) => [id, sex]),
  ]);
  const getRoleKey = ({ fromPersonId, toPersonId }) => `${toPersonId} ${sexById.get(fromPersonId)}`;
  const storedRoleKeys = new Set(tree.relations.filter(({ kind }) => kind === 'birth').map(getRoleKey));
  const isRoleFilled = (relation) => storedRoleKeys.has(getRoleKey(relation));
  return [...relations.filter((relation) => !isRoleFilled(relation)), ...relations.filter(isRoleFilled)];
}

/** Returns `relations` without those that would give a stored person more than `BIRTH_PARENTS_MAX` birth parents. */
function omitExcessBirthParents(relations, tree) {
  const birthParentCounts = new Map(tree.persons.filter(({ unknown }) => !unknown).map(({ id }) => [id, 0]));
  function countBirthParent({ kind, toPersonId }) {
    if (kind !== 'birth' || !birthParentCounts.has(toPersonId)) return 0;
    birthParentCounts.set(toPersonId, birthParentCounts.get(toPersonId) + 1);
    return birthParentCounts.get(toPersonId);
  }
  tree.relations.filter(({ fromPersonId }) => birthParentCounts.has(fromPersonId)).forEach(countBirthParent);
  return relations.filter((relation) => countBirthParent(relation) <= BIRTH_PARENTS_MAX);
}

/**
 * Plans the import of `file` (from `readGedcom`) into `tree` (full documents). `merges` holds the accepted
 * `findDuplicates` pairs, and `createId()` returns an unused id. Returns the new `relations`, the `knownCount` of
 * skipped persons, the `omittedRelationCount`, and `additions` and `updates`: each `[{id, sources}]`, a new or stored
 * person's id with the persons of the file that become that person.
 */
export function planImport(input) {
  const { file, tree } = input;
  const { keys, knownIds } = matchKnownPersons(file, tree.persons);
  const storedIds = new Set(tree.persons.map(({ id }) => id));
  const targetIds = assignTargetIds(input, knownIds, storedIds);

  const incomingPersons = file.persons
    .filter(({ id }) => targetIds.has(id) && !knownIds.has(id))
    .map((person) => ({ ...person, sourceKey: keys.get(person.id) }));
  const targets = [...Map.groupBy(incomingPersons, ({ id }) => targetIds.get(id))].map(([id, sources]) => ({
    id,
    sources,
  }));
  const newRelations = planRelations(input, targetIds);
  const relations = omitExcessBirthParents(sortByMissingParentSex(newRelations, tree, targets), tree);
  return {
    additions: targets.filter(({ id }) => !storedIds.has(id)),
    updates: targets.filter(({ id }) => storedIds.has(id)),
    relations,
    omittedRelationCount: newRelations.length - relations.length,
    knownCount: file.persons.filter(({ id, unknown }) => !unknown && knownIds.has(id)).length,
  };
}
