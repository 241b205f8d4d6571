import { queryDigestsByMember } from '@porchlight/core/queries/digests';

const OWNER = ['owner'];

export default [
  {
    path: 'digests/owner_1',
    data: { memberId: 'owner', body: '• 1 new post', aiWritten: false },
    change: { aiWritten: true },
    query: () => queryDigestsByMember('owner'),
    get: OWNER,
    list: OWNER,
  },
  { path: 'digestSchedules/owner', data: { dueAt: 0 } },
  { path: 'postResponses/a', data: { actorId: 'owner' } },
  { path: 'revocations/a', data: { sourcePath: 'posts/owner_1' } },
  {
    path: 'members/owner/settings/digest',
    data: { aiDigestConsent: true },
    get: OWNER,
    create: OWNER,
    update: OWNER,
  },
];
