import { timeAt } from '../stored.js';

export const queryChannelsByMember = (memberId) => ({
  from: 'channels',
  where: [['memberIds', 'array-contains', memberId]],
});

export const queryChannelsActiveSince = (sinceMs) => ({
  from: 'channels',
  where: [['lastMessage.sentAt', '>', sinceMs]],
});

/** Newest first. `historyStartAt` is the reader's `getHistoryStart`, which the rules require as a lower bound. */
export const queryMessagesByChannel = (channelId, historyStartAt = 0) => ({
  from: `channels/${channelId}/messages`,
  where: [['sentAt', '>=', timeAt(historyStartAt)]],
  orderBy: [['sentAt', 'desc']],
});

export const queryLatestMessage = (channelId, historyStartAt) => ({
  ...queryMessagesByChannel(channelId, historyStartAt),
  limit: 1,
});

export const queryMessageById = (channelId, messageId) => ({
  doc: `channels/${channelId}/messages/${messageId}`,
});

export const queryReadMarksByMember = (memberId) => ({
  from: 'readMarks',
  where: [['memberId', '==', memberId]],
});

export const queryReadMarksByChannel = (channelId) => ({
  from: 'readMarks',
  where: [['channelId', '==', channelId]],
});

export const queryReadMarksFrom = (channelId, readAtMs) => ({
  from: 'readMarks',
  where: [
    ['channelId', '==', channelId],
    ['readAt', '>=', timeAt(readAtMs)],
  ],
});
