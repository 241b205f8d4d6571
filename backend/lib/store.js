import { Filter } from 'firebase-admin/firestore';
import { fullPath } from '@porchlight/core/queries/parts/paths';
import { mapTimes, plainDocument } from '@porchlight/core/stored';

function toFilter(filter) {
  if (filter.or) return Filter.or(...filter.or.map(toFilter));
  const [field, operator, value] = filter;
  return Filter.where(
    field,
    operator,
    mapTimes(value, (time) => new Date(time)),
  );
}

/**
 * One family's documents, or those outside any family. Paths are relative to it, reads give plain JSON, and each
 * read takes a transaction last.
 */
export function openStore(db, familyId) {
  const scope = familyId ? 'family' : 'root';
  const ref = (doc = '') => db.doc(fullPath({ scope, doc }, familyId));
  const read = (target, tx) => (tx ? tx.get(target) : target.get());
  const plain = (snapshots) => snapshots.map((snapshot) => plainDocument(snapshot));

  function query(entry) {
    let built =
      entry.scope === 'group' ? db.collectionGroup(entry.from) : db.collection(fullPath(entry, familyId));
    for (const filter of entry.where ?? []) built = built.where(toFilter(filter));
    for (const [field, direction] of entry.orderBy ?? []) built = built.orderBy(field, direction);
    return entry.limit ? built.limit(entry.limit) : built;
  }

  return {
    id: familyId,
    ref,
    query,
    newId: () => db.collection('families').doc().id,
    get: async (path, tx) => plainDocument(await read(ref(path), tx)),
    getAll: async (paths, tx) =>
      paths.length ? plain(await (tx ?? db).getAll(...paths.map((path) => ref(path)))) : [],
    list: async (entry, tx) => plain((await read(query(entry), tx)).docs),
    count: async (entry, tx) => (await read(query(entry).count(), tx)).data().count,

    /** Walks a query of any length, a page of snapshots at a time. */
    async *pages(entry, size = 200) {
      let page = (await query(entry).limit(size).get()).docs;
      while (page.length > 0) {
        yield page;
        if (page.length < size) return;
        page = (await query(entry).startAfter(page.at(-1)).limit(size).get()).docs;
      }
    },
  };
}
