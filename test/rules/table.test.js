import { deepEqual } from 'node:assert/strict';
import { readFile, readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { collectionOf } from '@porchlight/core/ids';
import { EVERYONE, familyWith, memberRecord } from './support/harness.js';
import { getCollectionKey } from '../support/storedData.js';
import { DELETION_POLICIES } from '../../backend/models/account/deletionPolicies.js';
import { stack } from '../../dev/stack/current.js';
import { readCatalogue } from '../../scripts/indexes.js';
import { inProject } from '../../scripts/paths.js';

/**
 * The one table of who × collection × operation, an area to a file in table/. A row has:
 * - `path` and `data`: a document of `owner`'s. `given` holds the documents that it depends on.
 * - `change`: an update to try; by default the document is written again as it is.
 * - `query(member)`: the app's query; by default the whole collection is listed.
 * - `get`, `list`, `create`, `update`, `remove`: who may. Everyone else must be refused.
 */
const files = await readdir(new URL('table', import.meta.url));
const TABLE = (await Promise.all(files.map((file) => import(`./table/${file}`)))).flatMap(
  (area) => area.default,
);

const wasAllowed = (attempt) =>
  attempt.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

function wholeCollection(path) {
  if (path === '') return { scope: 'root', from: 'families' };
  return path.startsWith('/')
    ? { scope: 'root', from: collectionOf(path.slice(1)) }
    : { from: collectionOf(path) };
}

for (const {
  name,
  path,
  data,
  given,
  change = data,
  query = () => wholeCollection(path),
  ...expected
} of TABLE) {
  test(name ?? (path || 'the family'), async () => {
    const { as, seed } = await familyWith(given);
    const operations = {
      get: (who) => as(who).get(path),
      list: (who) => as(who).list(query({ id: who, ...memberRecord(who) })),
      update: (who) => as(who).update(path, change),
      remove: (who) => as(who).remove(path),
      create: (who) => as(who).set(path, data),
    };
    const found = {};
    for (const [operation, attempt] of Object.entries(operations)) {
      const reset = () => seed({ ...given, [path]: operation === 'create' ? null : data });
      await reset();
      for (const who of EVERYONE) {
        if (!(await wasAllowed(attempt(who)))) continue;
        (found[operation] ??= []).push(who);
        if (operation !== 'get' && operation !== 'list') await reset();
      }
    }
    deepEqual(found, expected);
  });
}

// Everything that the other suites have left in the emulator.
async function storedPaths() {
  const response = await fetch(
    `${stack.urls.firestore}/v1/projects/${stack.projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { authorization: 'Bearer owner' },
      body: JSON.stringify({
        structuredQuery: {
          from: [{ allDescendants: true }],
          select: { fields: [{ fieldPath: '__name__' }] },
        },
      }),
    },
  );
  return (await response.json()).flatMap(({ document }) => document?.name.split('/documents/')[1] ?? []);
}

test('every collection that is ruled, queried or stored is in the table', async () => {
  const rules = await readFile(inProject('firestore.rules'), 'utf8');
  const ruled = [...rules.matchAll(/match \/(?!databases)(?:\{\w+=\*\*\}\/)?(\S+)/g)].map(([, path]) => path);
  const queried = (await readCatalogue())
    .filter(({ scope }) => scope !== 'group')
    .map((entry) => entry.from ?? entry.doc);
  const tabled = new Set(TABLE.map(({ path }) => getCollectionKey(path)));
  const known = new Set([...ruled, ...queried, ...(await storedPaths())].map(getCollectionKey));
  deepEqual([...known.difference(tabled)], []);
});

test('the collections in the table are exactly those with a deletion policy', () => {
  const collectionKeys = new Set(TABLE.map(({ path }) => getCollectionKey(path)));
  deepEqual([...collectionKeys.symmetricDifference(new Set(Object.keys(DELETION_POLICIES)))], []);
});
