// Code works with times as milliseconds. Queries and queued writes mark them, so that they survive as JSON and
// reach Firestore as timestamps.

export const timeAt = (milliseconds) => ({ $time: milliseconds });
export const SERVER_TIME = timeAt('server');

function mapValues(value, isLeaf, convert) {
  if (value === null || typeof value !== 'object' || ArrayBuffer.isView(value)) return value;
  if (isLeaf(value)) return convert(value);
  const inner = (item) => mapValues(item, isLeaf, convert);
  if (Array.isArray(value)) return value.map(inner);
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, inner(item)]));
}

/** Replaces each marked time with `convert(milliseconds or 'server')`. */
export const mapTimes = (value, convert) =>
  mapValues(
    value,
    (item) => '$time' in item,
    (item) => convert(item.$time),
  );

/** A snapshot from either Firestore SDK as plain JSON with its id, or null when there is no such document. */
export function plainDocument(snapshot, data = snapshot.data()) {
  if (!data) return null;
  const fields = mapValues(
    data,
    (item) => typeof item.toMillis === 'function',
    (item) => item.toMillis(),
  );
  return { ...fields, id: snapshot.id };
}
