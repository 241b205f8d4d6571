import { queryReportsByReviewer, queryTicketsByMember } from '@porchlight/core/queries/help';

export default [
  { path: '/agents/owner', data: { displayName: 'Sam' }, get: ['owner'] },
  {
    path: 'helpTickets/owner_1',
    data: { memberId: 'owner', question: 'How?', status: 'open', messages: [] },
    change: { messages: [{ authorRole: 'agent', text: 'Forged reply' }] },
    query: () => queryTicketsByMember('owner'),
    get: ['owner'],
    list: ['owner'],
  },
  {
    path: 'reports/a',
    data: { reporterId: 'owner', recipient: 'admins', reviewerIds: ['admin', 'member', 'removed'] },
    query: (member) => queryReportsByReviewer(member.id),
    get: ['admin'],
    list: ['admin'],
  },
];
