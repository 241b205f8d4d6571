import { MEMBERS } from '../support/harness.js';

export default [
  { path: 'media/owner_1.image', data: { ownerId: 'owner', holder: 'posts/owner_1', bytes: 1 } },
  { path: 'usage/storage', data: { usedBytes: 5 }, change: { usedBytes: 0 }, get: MEMBERS },
];
