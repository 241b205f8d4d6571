import { queryInbox } from '@porchlight/core/queries/alerts';

const OWNER = ['owner'];
const OWN_SETTINGS = { get: OWNER, create: OWNER, update: OWNER };

export default [
  {
    path: 'members/owner/alerts/a',
    data: { kind: 'chat', unreadCount: 1 },
    change: { unreadCount: 0 },
    query: () => queryInbox('owner'),
    get: OWNER,
    list: OWNER,
  },
  { path: 'alertEvents/a', data: { recipientIds: ['owner'] } },
  { path: '/pushTokens/a', data: { memberId: 'owner', token: 'token' } },
  { path: 'members/owner/settings/notifications', data: { chat: 'off' }, ...OWN_SETTINGS },
  { path: 'members/owner/settings/timeZone', data: { timeZone: 'Asia/Tokyo' }, ...OWN_SETTINGS },
];
