import { test } from 'node:test';
import { ZOOM_MAX } from '@porchlight/core/tree/limits';
import { allowed, denied, familyWith } from './support/harness.js';
import { VIEWPORT, VIEWPORT_PATH } from './table/tree.js';

const REMOVED_VIEWPORT_PATH = 'members/removed/settings/tree';

const family = await familyWith({
  'treeClaims/removed': { personId: 'a' },
  [REMOVED_VIEWPORT_PATH]: VIEWPORT,
});
const saveViewport = (fields) => family.as('owner').set(VIEWPORT_PATH, { ...VIEWPORT, ...fields });

test('a viewport may have a side filter', () => allowed(saveViewport({ sideParentId: 'mother' })));
test('a viewport may have the maximum zoom', () => allowed(saveViewport({ zoom: ZOOM_MAX })));

const INVALID_FIELDS = {
  'an empty anchorId': { anchorId: '' },
  'an anchorId over 200 characters': { anchorId: 'a'.repeat(201) },
  'a non-numeric x': { x: '1' },
  'a non-numeric y': { y: null },
  'a zoom of 0': { zoom: 0 },
  'a zoom over the maximum': { zoom: ZOOM_MAX + 0.1 },
  'a non-string sideParentId': { sideParentId: 1 },
  'an unknown field': { role: 'admin' },
};

for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
  test(`a viewport with ${description} is denied`, () => denied(saveViewport(fields)));
}

test('a removed member cannot read their viewport', () =>
  denied(family.as('removed').get(REMOVED_VIEWPORT_PATH)));
test('a removed member cannot write their viewport', () =>
  denied(family.as('removed').set(REMOVED_VIEWPORT_PATH, VIEWPORT)));
test('a removed member cannot read their claim', () =>
  denied(family.as('removed').get('treeClaims/removed')));
