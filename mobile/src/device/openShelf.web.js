import { createStore, del, entries, get, set } from 'idb-keyval';

/** A named set of files in IndexedDB. The browser keeps a Blob's bytes outside the JavaScript heap. */
export default function openShelf(shelfName) {
  const store = createStore(`porchlight-${shelfName}`, 'files');

  async function add(name, blob) {
    await set(name, { blob, savedAt: Date.now() }, store);
    return blob.size;
  }

  async function copy(name, url) {
    const response = await fetch(url, { cache: 'no-store' });
    if (!response.ok) throw new Error(`Fetching ${name} gave ${response.status}.`);
    return add(name, await response.blob());
  }

  const open = async (name) => (await get(name, store))?.blob ?? null;

  return {
    copy,
    download: copy,
    write: (name, content) => add(name, new Blob([content])),
    open,
    async link(name) {
      const blob = await open(name);
      const uri = blob && URL.createObjectURL(blob);
      return blob && { uri, release: () => URL.revokeObjectURL(uri) };
    },
    remove: (name) => del(name, store),
    list: async () =>
      (await entries(store)).map(([name, { blob, savedAt }]) => ({ name, bytes: blob.size, savedAt })),
  };
}
