import { runAll } from '../lib/runAll.js';

/**
 * Stores an alert in the inbox of each of `recipientIds` except `actorId`. Idempotent per `id`.
 * `link` is the app URL path that the alert opens, and `sourcePath` is the document that it describes.
 */
export function notifyMembers({ db, family, now }, { id, recipientIds, actorId = null, ...alert }) {
  return runAll(
    recipientIds.filter((memberId) => memberId !== actorId),
    (memberId) =>
      db.runTransaction(async (tx) => {
        const path = `members/${memberId}/alerts/${id}`;
        if (await family.get(path, tx)) return;
        tx.create(family.ref(path), { ...alert, actorId, createdAt: new Date(now) });
      }),
  );
}
