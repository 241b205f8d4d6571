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

const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** Replaces each lone surrogate in the strings of `value` with U+FFFD. Firestore fails on one, such as half an emoji. */
export function replaceLoneSurrogates(value) {
  if (typeof value === 'string')
    return value.replace(SURROGATE_PATTERN, (match) => (match.length === 2 ? match : '\ufffd'));
  if (Array.isArray(value)) return value.map(replaceLoneSurrogates);
  if (!value || Object.getPrototypeOf(value) !== Object.prototype) return value;
  return Object.fromEntries(Object.entries(value).map(([key, item]) => [key, replaceLoneSurrogates(item)]));
}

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
