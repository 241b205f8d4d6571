import { FieldValue } from 'firebase-admin/firestore';
import { queryDueTreeChunks, queryDueTreeEdits } from '@porchlight/core/queries/tree';
import { removePhotoIfUnused } from '../models/tree/photos.js';
import { MANIFEST_PATH } from '../models/tree/storage.js';

/** Deletes an undo record, and the replaced photos that were kept so that it could restore them. */
async function expireEdit(ctx, edit) {
  for (const { before } of JSON.parse(edit.diffJson).persons) {
    if (before?.photoId) await removePhotoIfUnused(ctx, before.photoId);
  }
  await ctx.family.ref(`treeEdits/${edit.id}`).delete();
}

/** Keeps the staged chunks that the manifest references, and deletes the others. */
function resolveStagedChunks({ db, family }, chunks) {
  return db.runTransaction(async (tx) => {
    const publishedIds = new Set((await family.get(MANIFEST_PATH, tx))?.chunkIds);
    for (const { id } of chunks) {
      const ref = family.ref(`treeChunks/${id}`);
      if (publishedIds.has(id)) tx.update(ref, { dueAt: FieldValue.delete() });
      else tx.delete(ref);
    }
  });
}

export default {
  expiredTreeEdits: {
    due: queryDueTreeEdits,
    async run(ctx, edits) {
      for (const edit of edits) await expireEdit(ctx, edit);
    },
  },
  stagedTreeChunks: { due: queryDueTreeChunks, run: resolveStagedChunks },
};
