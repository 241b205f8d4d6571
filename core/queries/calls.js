import { dueInAnyFamily } from './parts/filters.js';

export const queryCallById = (callId) => ({ doc: `calls/${callId}` });

export const queryActiveCallByChannel = (channelId) => ({
  from: 'calls',
  where: [
    ['channelId', '==', channelId],
    ['status', '==', 'active'],
  ],
  limit: 1,
});

export const queryActiveCalls = () => ({ from: 'calls', where: [['status', '==', 'active']] });

export const queryRingingCalls = (memberId) => ({
  from: 'calls',
  where: [['ringingIds', 'array-contains', memberId]],
});

export const queryDueCalls = (now) => dueInAnyFamily('calls', 'dueAt', now);

export const querySignalsByRecipient = (callId, memberId) => ({
  from: `calls/${callId}/signals`,
  where: [['recipientId', '==', memberId]],
});
