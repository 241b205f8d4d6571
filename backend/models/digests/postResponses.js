import { DIGEST_RETENTION_MS } from '@porchlight/core/digest';

/**
 * Mirrors the existence of a comment or reaction in `postResponses`. The sources are in one subcollection per post,
 * which no single-family query can search by time.
 */
export function syncPostResponse({ db, family, now }, { type, postId, sourcePath }) {
  const recordPath = `postResponses/${sourcePath.replaceAll('/', '_')}`;
  return db.runTransaction(async (tx) => {
    const [source, record] = await family.getAll([sourcePath, recordPath], tx);
    if (!source) {
      tx.delete(family.ref(recordPath));
    } else if (!record) {
      tx.create(family.ref(recordPath), {
        type,
        postId,
        actorId: type === 'comment' ? source.authorId : source.memberId,
        recordedAt: new Date(now),
        expiresAt: new Date(now + DIGEST_RETENTION_MS),
      });
    }
  });
}
