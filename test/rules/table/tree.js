import { MEMBERS } from '../support/harness.js';

const OWNER = ['owner'];

export const VIEWPORT_PATH = 'members/owner/settings/tree';
export const VIEWPORT = { anchorId: 'a', x: 12.5, y: -40, zoom: 1, sideParentId: null };

export default [
  { path: 'persons/a', data: { givenName: 'Olive', memberId: 'owner' }, get: MEMBERS, list: MEMBERS },
  {
    path: 'relations/a',
    data: { type: 'parent', fromPersonId: 'a', toPersonId: 'b' },
    get: MEMBERS,
    list: MEMBERS,
  },
  { path: 'tree/manifest', data: { chunkIds: ['a'] }, get: MEMBERS },
  { path: 'treeChunks/a', data: { json: '[]' }, get: MEMBERS },
  {
    path: 'treeClaims/owner',
    data: { memberId: 'owner', personId: 'a' },
    get: ['owner', 'admin'],
    list: ['admin'],
  },
  { path: 'treeEdits/owner_1', data: { authorId: 'owner' } },
  { path: VIEWPORT_PATH, data: VIEWPORT, get: OWNER, create: OWNER, update: OWNER },
];
