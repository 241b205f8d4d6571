export default [{ path: 'members/owner/alerts/a', data: { kind: 'chat' }, get: ['owner'], list: ['owner'] }];
