import { dueInAnyFamily } from './parts/filters.js';

export const queryAnswersByMember = (memberId) => ({
  from: 'answers',
  where: [['memberId', '==', memberId]],
});

/** The first answer of each of the member's conversations. */
export const queryConversationsByMember = (memberId) => ({
  from: 'answers',
  where: [
    ['memberId', '==', memberId],
    ['isFirst', '==', true],
  ],
  orderBy: [['createdAt', 'desc']],
});

export const queryAnswersByConversation = (memberId, conversationId) => ({
  from: 'answers',
  where: [
    ['memberId', '==', memberId],
    ['conversationId', '==', conversationId],
  ],
  orderBy: [['createdAt', 'desc']],
});

export const queryAnswersByContextPath = (path) => ({
  from: 'answers',
  where: [['contextPaths', 'array-contains', path]],
});

export const queryExpiredAnswers = (nowMs) => dueInAnyFamily('answers', 'expiresAt', nowMs);
