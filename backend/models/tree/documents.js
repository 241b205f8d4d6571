import { runAll } from '../../lib/runAll.js';

const BATCH_SIZE = 500;

/** Returns `[{path, record}]` for a set of tree changes. `record` is null for a deletion. */
export function listDocumentWrites({
  persons = [],
  relations = [],
  deletedPersonIds = [],
  deletedRelationIds = [],
}) {
  return [
    ...persons.map((record) => ({ path: `persons/${record.id}`, record })),
    ...relations.map((record) => ({ path: `relations/${record.id}`, record })),
    ...deletedPersonIds.map((id) => ({ path: `persons/${id}`, record: null })),
    ...deletedRelationIds.map((id) => ({ path: `relations/${id}`, record: null })),
  ];
}

/** Adds `writes` to `writer`, a transaction or a batch. */
export function addDocumentWrites({ family }, writer, writes) {
  for (const { path, record } of writes) {
    if (record) {
      const { id, ...fields } = record;
      writer.set(family.ref(path), { ...fields, familyId: family.id });
    } else {
      writer.delete(family.ref(path));
    }
  }
}

/**
 * Writes the `persons/` and `relations/` documents of `changes` in parallel batches. Idempotent but not atomic. The
 * app shows nothing of it until `publishTreeChanges` commits the same changes.
 */
export function writeTreeDocuments(ctx, changes) {
  const batches = Map.groupBy(listDocumentWrites(changes), (_, index) => Math.floor(index / BATCH_SIZE));
  return runAll(batches.values(), (writes) => {
    const batch = ctx.db.batch();
    addDocumentWrites(ctx, batch, writes);
    return batch.commit();
  });
}
