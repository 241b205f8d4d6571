import { getLinkedMemberIds } from '../tree/access.js';
import { DEATH_FIELDS, EMPTY_PROFILE, NOTES_MAX, PERSON_NAME_MAX, PLACE_MAX } from '../tree/person.js';

const PROFILE_FIELDS = Object.keys(EMPTY_PROFILE);
const LIVING_FIELDS = PROFILE_FIELDS.filter((field) => !DEATH_FIELDS.includes(field));
const LENGTH_LIMITS = Object.entries({
  givenName: PERSON_NAME_MAX,
  surname: PERSON_NAME_MAX,
  birthName: PERSON_NAME_MAX,
  birthPlace: PLACE_MAX,
  deathPlace: PLACE_MAX,
  notes: NOTES_MAX,
});

const hasValue = (person, field) => Boolean(person[field]) && person[field] !== EMPTY_PROFILE[field];

/** Returns true if an import truncates a field of `person`. */
export const hasOversizedField = (person) =>
  LENGTH_LIMITS.some(([field, limit]) => person[field]?.length > limit);

/**
 * Returns the fields to set on `target` to merge in `sources`, persons of a file with their `sourceKey`. Empty fields
 * are filled and new notes are appended; no value is replaced. A present or former member is never marked deceased.
 */
export function buildMergePatch(target, sources) {
  const fields = getLinkedMemberIds(target).length > 0 ? LIVING_FIELDS : PROFILE_FIELDS;
  const patch = { sourceKeys: [...(target.sourceKeys ?? []), ...sources.map(({ sourceKey }) => sourceKey)] };
  for (const source of sources) {
    for (const field of fields) {
      if (hasValue(source, field) && !hasValue(target, field)) patch[field] ??= source[field];
    }
    const notes = patch.notes ?? target.notes;
    if (source.notes && !notes.includes(source.notes)) patch.notes = `${notes}\n\n${source.notes}`;
  }
  for (const [field, limit] of LENGTH_LIMITS) {
    if (patch[field]?.length > limit) patch[field] = patch[field].slice(0, limit).toWellFormed();
  }
  return patch;
}

/** Returns `buildMergePatch` for a stored `person`, plus the history that `buildMergeRevert` needs. */
export function buildRecordedMergePatch(person, sources, importId) {
  const { sourceKeys, ...fields } = buildMergePatch(person, sources);
  const merge = {
    importId,
    fields: Object.keys(fields),
    previousNotesLength: person.notes?.length ?? 0,
    previousKeyCount: person.sourceKeys?.length ?? 0,
    editedAtMs: person.editedAt ?? null,
  };
  return {
    ...fields,
    sourceKeys,
    importMerges: [...(person.importMerges ?? []), merge],
    lastMergeImportId: importId,
  };
}

/** Returns true if `person` was not edited after their latest import merge. */
export const canRevertMerge = (person) => person.importMerges.at(-1).editedAtMs === (person.editedAt ?? null);

/** Returns the fields to set on `person` to undo their latest import merge. An edited profile keeps its values. */
export function buildMergeRevert(person) {
  const { fields, previousNotesLength, previousKeyCount } = person.importMerges.at(-1);
  const importMerges = person.importMerges.slice(0, -1);
  const history = { importMerges, lastMergeImportId: importMerges.at(-1)?.importId ?? null };
  if (!canRevertMerge(person)) return history;
  return {
    ...history,
    ...Object.fromEntries(fields.map((field) => [field, EMPTY_PROFILE[field]])),
    notes: person.notes?.slice(0, previousNotesLength) ?? '',
    sourceKeys: person.sourceKeys.slice(0, previousKeyCount),
  };
}
