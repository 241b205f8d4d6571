export default [
  { path: 'dataExports/owner', data: { status: 'preparing' }, change: { status: 'ready' }, get: ['owner'] },
];
