import { collectionOf, idOf } from '@porchlight/core/ids';

/** An in-memory `api` over `documents`, a map of path to data. It honours `==` filters and records every write. */
export default function memoryApi(documents, uid) {
  const watchers = new Set();
  let onUid;

  const answer = ({ doc, from, where = [] }) =>
    Object.entries(documents)
      .filter(([path, data]) => data && (from ? collectionOf(path) === from : path === doc))
      .map(([path, data]) => ({ ...data, id: idOf(path) }))
      .filter((data) => where.every((filter) => filter[1] !== '==' || data[filter[0]] === filter[2]));

  return {
    auth: {
      watch(listener) {
        (onUid = listener)(uid);
        return () => {};
      },
      uid: async () => uid,
      time: async () => 1,
      signOut: async () => onUid(null),
    },
    watch(entry, { onData }) {
      const tell = () => watchers.has(tell) && onData({ docs: answer(entry), hasMore: false });
      watchers.add(tell);
      Promise.resolve().then(tell);
      return { stop: () => watchers.delete(tell) };
    },
    read: async (entry) => answer(entry),
    act: jest.fn(async () => ({})),
    write: jest.fn(async () => {}),
    commitOnce: jest.fn(async () => {}),
    reconnect: async () => {},

    /** Changes documents as the server would; null deletes. */
    put(changes) {
      Object.assign(documents, changes);
      watchers.forEach((tell) => tell());
    },
  };
}
