import { deepEqual, equal } from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { postsFor } from '@porchlight/core/queries/wall';
import { deriveIndexes, readCatalogue } from '../../scripts/indexes.js';
import { inProject } from '../../scripts/paths.js';
import { assembleRules } from '../../scripts/rules.js';

const STALE = 'It is out of date: run `npm run generate`.';

test('firestore.rules holds the rules’ parts, with core’s limits', async () => {
  equal(await readFile(inProject('firestore.rules'), 'utf8'), await assembleRules(), STALE);
});

test('firestore.indexes.json holds exactly the indexes that the catalogue needs', async () => {
  deepEqual(
    JSON.parse(await readFile(inProject('firestore.indexes.json'))),
    deriveIndexes(await readCatalogue()),
    STALE,
  );
});

test('an "or" needs an index for each branch', () => {
  const { indexes } = deriveIndexes([postsFor({ id: 'ann' }, 'post')]);
  deepEqual(
    indexes.map(({ fields }) => fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`)),
    [
      ['audienceKey ASCENDING', 'kind ASCENDING', 'createdAt DESCENDING'],
      ['authorId ASCENDING', 'kind ASCENDING', 'createdAt DESCENDING'],
    ],
  );
});
