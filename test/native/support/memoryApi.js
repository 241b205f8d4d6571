import { collectionOf, idOf } from '@porchlight/core/ids';

function matchesFilter(data, filter) {
  if (filter.or) return true;
  const [fieldName, operator, value] = filter;
  if (operator === '==') return data[fieldName] === value;
  if (operator === 'array-contains') return Boolean(data[fieldName]?.includes(value));
  return true;
}

/** An in-memory `api` over `documents`, a map of path to data. It applies `==` and `array-contains` filters and records every write. */
export default function memoryApi(documents, uid) {
  const watchers = new Set();
  let onUid;

  const answer = ({ doc, from, where = [] }) =>
    Object.entries(documents)
      .filter(([path, data]) => data && (from ? collectionOf(path) === from : path === doc))
      .map(([path, data]) => ({ ...data, id: idOf(path) }))
      .filter((data) => where.every((filter) => matchesFilter(data, filter)));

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
