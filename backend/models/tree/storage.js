import { refuseUnless } from '@porchlight/core/refusal';
import { HOUR } from '@porchlight/core/time';
import { buildTree } from '@porchlight/core/tree';
import { repackChunks, unpackChunks } from '@porchlight/core/tree/chunks';
import { PERSONS_MAX, RELATIONS_MAX } from '@porchlight/core/tree/limits';
import { runAll } from '../../lib/runAll.js';

export const MANIFEST_PATH = 'tree/manifest';

const CACHED_FAMILY_COUNT = 4;
// A commit is limited to 10 MiB, and a chunk to 1 MiB.
const TRANSACTION_CHUNKS_MAX = 8;
// Every edit of a family's tree contends for its manifest.
const TRANSACTION_ATTEMPTS_MAX = 10;

// The last snapshot per family id, least recently used first. Chunks are immutable, so they never go stale.
const snapshotCache = new Map();

function cacheSnapshot(familyId, snapshot) {
  snapshotCache.delete(familyId);
  snapshotCache.set(familyId, snapshot);
  if (snapshotCache.size > CACHED_FAMILY_COUNT) snapshotCache.delete(snapshotCache.keys().next().value);
  return snapshot;
}

function createSnapshot(chunks) {
  const records = unpackChunks(chunks);
  let tree = null;
  return {
    ...records,
    chunks,
    // Built on first use, because most edits do not need the index.
    get tree() {
      tree ??= buildTree(records);
      return tree;
    },
  };
}

async function readSnapshot({ family }, tx) {
  const chunkIds = (await family.get(MANIFEST_PATH, tx))?.chunkIds ?? [];
  const cached = snapshotCache.get(family.id);
  const chunksById = new Map(cached?.chunks.map((chunk) => [chunk.id, chunk]));
  const missingPaths = chunkIds.filter((id) => !chunksById.has(id)).map((id) => `treeChunks/${id}`);
  if (missingPaths.length === 0 && cached?.chunks.length === chunkIds.length)
    return cacheSnapshot(family.id, cached);

  for (const { id, json } of await family.getAll(missingPaths, tx)) {
    chunksById.set(id, { id, records: JSON.parse(json) });
  }
  const chunks = chunkIds.map((id) => chunksById.get(id));
  return cacheSnapshot(family.id, createSnapshot(chunks));
}

/**
 * Returns the published tree as `{persons, relations, tree}`: summaries (see core/tree/chunks.js) and their
 * `buildTree` index. Costs one read, plus one per chunk that this instance has not cached. Do not mutate the result.
 */
export function loadTree(ctx, tx) {
  if (tx) return readSnapshot(ctx, tx);
  return ctx.db.runTransaction((readOnlyTx) => readSnapshot(ctx, readOnlyTx), { readOnly: true });
}

function requireWithinLimits(chunks) {
  const { persons, relations } = unpackChunks(chunks);
  refuseUnless(persons.length <= PERSONS_MAX, 'treeFull', { limit: PERSONS_MAX });
  refuseUnless(relations.length <= RELATIONS_MAX, 'treeTooManyLinks', { limit: RELATIONS_MAX });
}

async function writeChunks({ family, now }, tx, chunks) {
  const getRef = (chunk) => family.ref(`treeChunks/${chunk.id}`);
  if (chunks.length <= TRANSACTION_CHUNKS_MAX) {
    for (const chunk of chunks) tx.create(getRef(chunk), { json: JSON.stringify(chunk.records) });
    return;
  }
  // These stay unreferenced until the manifest commits. If it never does, the `stagedTreeChunks` job deletes them.
  const dueAt = new Date(now + HOUR);
  await runAll(chunks, (chunk) => getRef(chunk).set({ json: JSON.stringify(chunk.records), dueAt }));
}

/**
 * Atomically changes the published tree, by any number of records. `buildChanges(snapshot, tx)` runs in the
 * transaction and returns `{persons, relations, deletedPersonIds, deletedRelationIds}`, each optional. The caller
 * writes the matching `persons/` and `relations/` documents.
 */
export function publishTreeChanges(ctx, buildChanges) {
  const { db, family } = ctx;
  return db.runTransaction(
    async (tx) => {
      const snapshot = await readSnapshot(ctx, tx);
      const changes = await buildChanges(snapshot, tx);
      const { keptChunks, replacedChunks, newChunks } = repackChunks(snapshot.chunks, changes);
      if (replacedChunks.length === 0 && newChunks.length === 0) return;

      const addedChunks = newChunks.map((chunk) => ({ ...chunk, id: family.newId() }));
      const chunks = [...keptChunks, ...addedChunks];
      requireWithinLimits(chunks);
      await writeChunks(ctx, tx, addedChunks);
      for (const { id } of replacedChunks) tx.delete(family.ref(`treeChunks/${id}`));
      tx.set(family.ref(MANIFEST_PATH), { chunkIds: chunks.map(({ id }) => id) });
    },
    { maxAttempts: TRANSACTION_ATTEMPTS_MAX },
  );
}
