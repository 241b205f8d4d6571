import { queryAnswersByConversation } from '@porchlight/core/queries/ask';

export default [
  {
    path: 'answers/owner_1',
    data: { memberId: 'owner', conversationId: 'a', question: 'What did I miss?', text: 'Nothing.' },
    change: { text: 'Forged answer' },
    query: () => queryAnswersByConversation('owner', 'a'),
    get: ['owner'],
    list: ['owner'],
  },
  { path: 'members/owner/settings/ask', data: { hasConsented: true }, get: ['owner'] },
];
