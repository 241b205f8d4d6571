const WRITES_PER_BATCH = 500;

/** Splits `items` into arrays of at most `chunkSize` items. */
export const splitIntoChunks = (items, chunkSize) =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** Deletes the documents at `refs`, in as many batches as needed. */
export async function deleteDocuments(db, refs) {
  for (const chunk of splitIntoChunks(refs, WRITES_PER_BATCH)) {
    const batch = db.batch();
    chunk.forEach((ref) => batch.delete(ref));
    await batch.commit();
  }
}

/** Returns a job that deletes every document matched by the catalogue entry `queryExpired(now)`. */
export const createExpiryJob = (queryExpired) => ({
  due: queryExpired,
  run({ db }, documents) {
    const refs = documents.map(({ path }) => db.doc(path));
    return deleteDocuments(db, refs);
  },
});
