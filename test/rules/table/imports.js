export default [
  { path: 'imports/a', data: { createdBy: 'owner', status: 'review' }, get: ['admin'], list: ['admin'] },
  { path: 'treeExports/a', data: { dueAt: 1 } },
  { path: 'members/owner/groupImports/a', data: { invitees: [] }, get: ['owner'], list: ['owner'] },
];
