import { dueInAnyFamily } from './parts/filters.js';

export const queryTreeManifest = () => ({ doc: 'tree/manifest' });
export const queryTreeChunk = (chunkId) => ({ doc: `treeChunks/${chunkId}` });
export const queryDueTreeChunks = (now) => dueInAnyFamily('treeChunks', 'dueAt', now);

export const queryPerson = (personId) => ({ doc: `persons/${personId}` });
export const queryPersonByMember = (memberId) => ({
  from: 'persons',
  where: [['memberId', '==', memberId]],
  limit: 1,
});

export const queryTreeClaims = () => ({ from: 'treeClaims' });
export const queryTreeClaimByMember = (memberId) => ({ doc: `treeClaims/${memberId}` });

export const queryDueTreeEdits = (now) => dueInAnyFamily('treeEdits', 'dueAt', now);
