import { excerpt } from '../text.js';

// A chunk is an immutable array of person and relation summaries, stored in one document.
export const CHUNK_RECORD_COUNT = 1000;

// Keeps a full chunk under Firestore's 1 MiB document limit, whatever the length of imported names.
const SUMMARY_NAME_LENGTH = 60;

const NAME_FIELDS = ['givenName', 'surname', 'birthName'];
const SUMMARY_FIELDS = [
  'id',
  ...NAME_FIELDS,
  ...['sex', 'birthDate', 'deathDate', 'deceased', 'photoId', 'memberId', 'linkedMemberIds', 'unknown'],
  ...['type', 'kind', 'fromPersonId', 'toPersonId'],
];

/** Returns the non-empty fields of a person or relation that the canvas, search and kinship need. */
function summarizeRecord(record) {
  const summary = {};
  for (const field of SUMMARY_FIELDS) {
    if (record[field]) summary[field] = record[field];
  }
  for (const field of NAME_FIELDS) {
    if (summary[field]?.length > SUMMARY_NAME_LENGTH)
      summary[field] = excerpt(summary[field], SUMMARY_NAME_LENGTH);
  }
  return summary;
}

const isRelation = (record) => 'fromPersonId' in record;

/** Returns `{persons, relations}` from `chunks`, each `{records}`. */
export function unpackChunks(chunks) {
  const persons = [];
  const relations = [];
  for (const { records } of chunks) {
    for (const record of records) (isRelation(record) ? relations : persons).push(record);
  }
  return { persons, relations };
}

/**
 * Applies upserts (`persons`, `relations`) and deletions to `chunks`, each `{id, records}`. Returns `keptChunks`,
 * `replacedChunks` and `newChunks` (without ids). At most one chunk of the result is partially filled.
 */
export function repackChunks(
  chunks,
  { persons = [], relations = [], deletedPersonIds = [], deletedRelationIds = [] },
) {
  const personIds = new Set([...persons.map(({ id }) => id), ...deletedPersonIds]);
  const relationIds = new Set([...relations.map(({ id }) => id), ...deletedRelationIds]);
  const isChanged = (record) => (isRelation(record) ? relationIds : personIds).has(record.id);

  const replacedChunks = chunks.filter((chunk) => chunk.records.some(isChanged));
  const records = replacedChunks
    .flatMap((chunk) => chunk.records)
    .filter((record) => !isChanged(record))
    .concat(persons.map(summarizeRecord), relations.map(summarizeRecord));

  const partialChunk = chunks.find((chunk) => chunk.records.length < CHUNK_RECORD_COUNT);
  if (partialChunk && !replacedChunks.includes(partialChunk) && records.length % CHUNK_RECORD_COUNT > 0) {
    replacedChunks.push(partialChunk);
    records.push(...partialChunk.records);
  }

  const newChunks = [];
  for (let start = 0; start < records.length; start += CHUNK_RECORD_COUNT) {
    newChunks.push({ records: records.slice(start, start + CHUNK_RECORD_COUNT) });
  }
  return { keptChunks: chunks.filter((chunk) => !replacedChunks.includes(chunk)), replacedChunks, newChunks };
}
