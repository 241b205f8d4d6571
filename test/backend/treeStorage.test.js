import { deepEqual, equal, ok } from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY } from '@porchlight/core/time';
import { PERSONS_MAX } from '@porchlight/core/tree/limits';
import { generateFamily } from '../support/families.js';
import { refused, serverContext, sweep } from '../support/world.js';
import { loadTree, publishTreeChanges, writeTreeDocuments } from '../../backend/models/tree/index.js';

const ctx = serverContext({ familyId: randomUUID() });
const readChunkIds = async () => (await ctx.family.get('tree/manifest')).chunkIds;

await publishTreeChanges(ctx, () => generateFamily({ size: 5000 }));

test('loadTree returns every published person', async () =>
  equal((await loadTree(ctx)).persons.length, 5000));

test('5,000 people fit in fewer than 30 documents', async () => ok((await readChunkIds()).length + 1 < 30));

test('changing one person replaces one chunk', async () => {
  const previousIds = await readChunkIds();
  await publishTreeChanges(ctx, () => ({ persons: [{ id: 'p7', givenName: 'Renamed' }] }));
  equal((await readChunkIds()).filter((id) => !previousIds.includes(id)).length, 1);
});

test('a written document is not in the tree until it is published', async () => {
  await writeTreeDocuments(ctx, { persons: [{ id: 'staged', givenName: 'Staged' }] });
  equal((await loadTree(ctx)).tree.indexOf.has('staged'), false);
});

test('a change that exceeds PERSONS_MAX is refused', async () => {
  const persons = Array.from({ length: PERSONS_MAX - 4999 }, (_, index) => ({ id: `extra${index}` }));
  await refused(
    publishTreeChanges(ctx, () => ({ persons })),
    'treeFull',
  );
});

test('the sweep deletes only the staged chunks that the manifest does not reference', async () => {
  await ctx.family.ref('treeChunks/orphan').set({ json: '[]', dueAt: new Date() });
  await sweep('stagedTreeChunks', ctx.family, { now: Date.now() + DAY });
  const storedChunks = await ctx.family.list({ from: 'treeChunks' });
  deepEqual(storedChunks.map(({ id }) => id).sort(), (await readChunkIds()).sort());
});
