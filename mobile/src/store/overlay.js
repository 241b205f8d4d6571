import { collectionOf, idOf } from '@porchlight/core/ids';
import { mapTimes } from '@porchlight/core/stored';

const isMap = (value) => value?.constructor === Object;

const merged = (doc, fields) => ({
  ...doc,
  ...Object.fromEntries(
    Object.entries(fields).map(([key, value]) => [key, isMap(value) ? merged(doc?.[key], value) : value]),
  ),
});

const passesEqualities = ({ where = [] }, doc) =>
  where.every((filter) => filter[1] !== '==' || doc[filter[0]] === filter[2]);

/** The writes of a parcel that a catalogue entry's answer should show. */
export const writesFor = (entry, { writes = [], shows = [] }) =>
  [...writes, ...shows].filter(({ path }) =>
    entry.from ? collectionOf(path) === entry.from : path === entry.doc,
  );

// `create` is valid only in `shows`: it acts as `set` until the server's document exists, then has no effect.
function applyWrite(docs, { path, create, set = create, merge, update, remove }, parcel) {
  const id = idOf(path);
  const known = docs.find((doc) => doc.id === id);
  if (create && known) return docs;
  // A refused change rolls back, but a refused new item stays, to say why.
  if (parcel.status === 'refused' && (known || !set)) return docs;
  if (remove) return docs.filter((doc) => doc !== known);
  if (!known && update) return docs;
  const fields = mapTimes(set ?? merge ?? update, (time) => (time === 'server' ? parcel.order : time));
  const mark = parcel.about && parcel.status !== 'sent' && { parcelId: parcel.id };
  const doc = { ...merged(known, fields), id, ...mark };
  return known ? docs.map((each) => (each === known ? doc : each)) : [doc, ...docs];
}

/**
 * A query's answer as it will be once the outbox is empty. New documents come first, newest on top, and each that is
 * still on its way carries its `parcelId`.
 */
export function withUnsent(docs, entry, parcels) {
  if (parcels.length === 0) return docs;
  const apply = (shown, parcel) =>
    writesFor(entry, parcel).reduce((list, write) => applyWrite(list, write, parcel), shown);
  return parcels.reduce(apply, docs).filter((doc) => passesEqualities(entry, doc));
}
