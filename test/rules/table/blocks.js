import { SERVER_TIME } from '@porchlight/core/stored';

const OWNER = ['owner'];

export default [
  {
    path: 'members/owner/blocks/member',
    data: { blockedId: 'member', createdAt: SERVER_TIME },
    get: OWNER,
    list: OWNER,
    create: OWNER,
    update: OWNER,
    remove: OWNER,
  },
];
