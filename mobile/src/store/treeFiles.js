import { seenFiles } from '../device/shelves';

// The offline copy of the tree: one file per chunk, and a manifest file that lists them. The files are in
// `seenFiles`, which is wiped at sign-out and when the member loses access.

const FORMAT_VERSION = 1;
export const TREE_FILE_PREFIX = 'tree-';

const getPrefix = (familyId) => `${TREE_FILE_PREFIX}${FORMAT_VERSION}-${familyId}-`;
const getFileName = (familyId, name) => `${getPrefix(familyId)}${name}.json`;

async function readArray(fileName) {
  const file = await seenFiles.open(fileName);
  if (!file) return null;
  const value = JSON.parse(await file.text());
  if (!Array.isArray(value)) throw new Error(`${fileName} does not contain a JSON array.`);
  return value;
}

/** Returns `{chunks, isComplete}`: the saved chunks, and whether they are a whole tree. */
export async function readSavedChunks(familyId) {
  const chunkIds = await readArray(getFileName(familyId, 'manifest'));
  if (!chunkIds) return { chunks: [], isComplete: false };
  const entries = await Promise.all(
    chunkIds.map(async (id) => ({ id, records: await readArray(getFileName(familyId, id)) })),
  );
  const chunks = entries.filter(({ records }) => records);
  return { chunks, isComplete: chunks.length === chunkIds.length };
}

/**
 * Writes the missing chunk files, then the manifest, then deletes unreferenced files, so an interruption leaves the
 * previous copy whole. Stops writing once `signal` is aborted.
 */
export async function saveChunks(familyId, chunks, signal) {
  const savedNames = (await seenFiles.list())
    .map(({ name }) => name)
    .filter((name) => name.startsWith(getPrefix(familyId)));
  const manifestName = getFileName(familyId, 'manifest');
  const contentByName = new Map(chunks.map(({ id, records }) => [getFileName(familyId, id), records]));
  contentByName.set(
    manifestName,
    chunks.map(({ id }) => id),
  );

  for (const [name, content] of contentByName) {
    if (signal.aborted) return;
    if (name === manifestName || !savedNames.includes(name))
      await seenFiles.write(name, JSON.stringify(content));
  }
  await Promise.all(savedNames.filter((name) => !contentByName.has(name)).map(seenFiles.remove));
}
