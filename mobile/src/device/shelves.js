import openShelf from './openShelf';

/** Files of drafts and unsent items. Their names begin with their owner's uid. */
export const queuedFiles = openShelf('queued', { durable: true });

/** Copies of what the server holds: pictures, and anything too large for the cache. Wiped with the cache. */
export const seenFiles = openShelf('seen', { durable: false });

export async function clearShelf(shelf, prefix = '') {
  const files = (await shelf.list()).filter(({ name }) => name.startsWith(prefix));
  await Promise.all(files.map(({ name }) => shelf.remove(name)));
}

/** Deletes the oldest files for which `isEvictable(name)` is true, until the rest of those fit in `maxBytes`. */
export async function trimShelf(shelf, maxBytes, isEvictable) {
  let total = 0;
  const evictableFiles = (await shelf.list()).filter(({ name }) => isEvictable(name));
  const newestFirst = evictableFiles.sort((a, b) => b.savedAt - a.savedAt);
  const beyond = newestFirst.filter(({ bytes }) => (total += bytes) > maxBytes);
  await Promise.all(beyond.map(({ name }) => shelf.remove(name)));
}
