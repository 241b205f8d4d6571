import './testStack.js';
import { readFile, readdir } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { serverContext } from '../../dev/driver.js';
import { stack } from '../../dev/stack/current.js';
import { dataFolder } from '../../dev/stack/index.js';

// The list functions bypass the product's queries. Each returns `[{path, content}]`, where `content` is searchable text.

/** Returns `path` without ids or the family prefix: "/families/f/posts/a/comments" gives "posts/comments". */
export function getCollectionKey(path) {
  const segments = path.replace(/^\/?(families\/[^/]+(\/|$))?/, '').split('/');
  return segments.filter((_, index) => index % 2 === 0).join('/') || 'families';
}

/** Lists every Firestore document, or with `familyId` only those below that family. */
export async function listStoredDocuments(familyId) {
  const parentPath = familyId ? `/families/${familyId}` : '';
  const response = await fetch(
    `${stack.urls.firestore}/v1/projects/${stack.projectId}/databases/(default)/documents${parentPath}:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
    },
  );
  const documents = (await response.json()).flatMap(({ document }) => document ?? []);
  return documents.map(({ name, fields = {} }) => ({
    path: name.split('/documents/')[1],
    content: JSON.stringify(fields),
  }));
}

async function readFileIfPresent(filePath) {
  try {
    return await readFile(filePath, 'latin1');
  } catch (error) {
    // A concurrent test or trigger can delete an object after it was listed.
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}

/** Lists every object in the disk store, or with `familyId` only those of that family. */
export async function listStoredObjects(familyId) {
  const storeDirectory = join(dataFolder, 'objects');
  const directory = familyId ? join(storeDirectory, 'families', familyId) : storeDirectory;
  const objects = [];
  for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
    const filePath = join(entry.parentPath, entry.name);
    const content =
      entry.isFile() && !entry.name.endsWith('.type') ? await readFileIfPresent(filePath) : null;
    if (content !== null) objects.push({ path: relative(dataFolder, filePath), content });
  }
  return objects;
}

export async function listAuthUsers() {
  const records = [];
  let pageToken;
  do {
    const page = await serverContext().auth.listUsers(1000, pageToken);
    records.push(...page.users.map((user) => ({ path: `auth/${user.uid}`, content: JSON.stringify(user) })));
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** Returns the paths of the `records` whose path or content contains `text`. */
export const findPathsContaining = (records, text) =>
  records
    .filter(({ path, content }) => path.includes(text) || content.includes(text))
    .map(({ path }) => path);
