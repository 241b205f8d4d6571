import { doc, getDocFromServer, serverTimestamp, writeBatch } from 'firebase/firestore';
import { fullPath } from '@porchlight/core/queries/parts/paths';
import { SERVER_TIME, mapTimes, replaceLoneSurrogates } from '@porchlight/core/stored';

const stored = (data) => mapTimes(data, (time) => (time === 'server' ? serverTimestamp() : new Date(time)));
const refTo = (db, path, familyId) => doc(db, fullPath({ doc: path }, familyId));

/** Applies writes together. Each is `{path}` with one of `set`, `merge`, `update` or `remove: true`. */
export async function writeNow(db, writes, familyId) {
  const batch = writeBatch(db);
  for (const { path, set, merge, update } of replaceLoneSurrogates(writes)) {
    const ref = refTo(db, path, familyId);
    if (update) batch.update(ref, stored(update));
    else if (set || merge) batch.set(ref, stored(set ?? merge), { merge: !set });
    else batch.delete(ref);
  }
  await batch.commit();
}

/** Safe to repeat: the receipt makes a replay fail, and its presence tells a replay from a refusal. */
export async function commitOnce(db, { id, uid, familyId, writes }) {
  const path = `members/${uid}/receipts/${id}`;
  try {
    await writeNow(db, [...writes, { path, set: { at: SERVER_TIME } }], familyId);
  } catch (error) {
    const receipt = await getDocFromServer(refTo(db, path, familyId));
    if (!receipt.exists()) throw error;
  }
}
