import {
  and,
  collection,
  doc,
  endAt,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  or,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';
import { fullPath } from '@porchlight/core/queries/parts/paths';
import { mapTimes, plainDocument } from '@porchlight/core/stored';
import { asRefusal } from './errors';

const plain = (snapshot) => plainDocument(snapshot, snapshot.data({ serverTimestamps: 'estimate' }));

function toFilter(filter) {
  if (filter.or) return or(...filter.or.map(toFilter));
  const [field, operator, value] = filter;
  return where(
    field,
    operator,
    mapTimes(value, (time) => new Date(time)),
  );
}

function toTarget(db, entry, familyId) {
  const path = fullPath(entry, familyId);
  if (!entry.from) return doc(db, path);
  return query(
    collection(db, path),
    and(...(entry.where ?? []).map(toFilter)),
    ...(entry.orderBy ?? []).map((order) => orderBy(...order)),
    ...(entry.limit ? [limit(entry.limit)] : []),
  );
}

export async function readOnce(db, entry, familyId) {
  const target = toTarget(db, entry, familyId);
  const snapshots = entry.from ? (await getDocsFromServer(target)).docs : [await getDocFromServer(target)];
  return snapshots.map(plain).filter(Boolean);
}

// Until the server has answered, Firestore offers only what this run happens to hold, which offline is nothing.
function listen(target, onAnswer, onError) {
  let answered = false;
  const next = (snapshot) => {
    const first = !answered;
    answered ||= !snapshot.metadata.fromCache;
    if (answered) onAnswer(snapshot, first);
  };
  return onSnapshot(target, { includeMetadataChanges: true }, next, (error) => onError(asRefusal(error)));
}

/**
 * Each page is a listener of its own. Asking for more pins the last page to its last document and starts the next
 * one there, so pages stay live, with no gap or overlap, and earlier ones are not read again.
 */
function watchPages(base, { pageSize, onData, onError }) {
  const pages = [];
  const hasMore = () => pages.at(-1).docs?.length === pageSize;

  function attach(page, bounds) {
    const onAnswer = (snapshot, first) => {
      const changed = new Set(snapshot.docChanges().map((change) => change.doc.id));
      page.last = snapshot.docs.findLast((each) => !each.metadata.hasPendingWrites);
      if (!first && changed.size === 0) return;
      const known = new Map(first ? [] : page.docs.map((each) => [each.id, each]));
      page.docs = snapshot.docs.map((each) => (!changed.has(each.id) && known.get(each.id)) || plain(each));
      // A document whose order changed can stand on two pages for a moment.
      const byId = new Map(pages.flatMap(({ docs = [] }) => docs).map((each) => [each.id, each]));
      onData({ docs: [...byId.values()], hasMore: !pages.at(-1).docs || hasMore() });
    };
    const stopEarlier = page.stop;
    page.stop = listen(query(base, ...page.start, ...bounds), onAnswer, onError);
    stopEarlier?.();
  }

  function addPage(start) {
    pages.push({ start });
    attach(pages.at(-1), pageSize ? [limit(pageSize)] : []);
  }

  addPage([]);
  return {
    stop: () => pages.forEach((page) => page.stop()),
    more() {
      const page = pages.at(-1);
      if (!page.last || !hasMore()) return;
      attach(page, [endAt(page.last)]);
      addPage([startAfter(page.last)]);
    },
  };
}

/** Follows a catalogue entry. `onData` gets `{docs, hasMore}`; a single document is a list of one or none. */
export function watchEntry(db, entry, { familyId, ...options }) {
  const target = toTarget(db, entry, familyId);
  if (entry.from) return watchPages(target, options);
  const onAnswer = (snapshot) => options.onData({ docs: [plain(snapshot)].filter(Boolean), hasMore: false });
  return { stop: listen(target, onAnswer, options.onError) };
}
