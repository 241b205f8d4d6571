import { getChannelIdFromPath } from '@porchlight/core/chat';
import { queryReadMarksByChannel } from '@porchlight/core/queries/chat';
import { feedKey } from './feeds';

/** Returns `{key, channelId}` for each cached query over the messages of a channel. */
async function listCachedMessageQueries(cache) {
  const entries = (await cache.listNames()).map((key) => {
    const [query] = JSON.parse(key);
    return { key, channelId: getChannelIdFromPath(query.from ?? query.doc) };
  });
  return entries.filter(({ channelId }) => channelId);
}

/** A member who is removed from a group and added again has a later `historyStartAt` than their cached messages. */
async function hasMessageBefore(cache, key, historyStartAt) {
  if (historyStartAt === 0) return false;
  const messages = (await cache.read(key)) ?? [];
  return messages.some(({ sentAt }) => sentAt < historyStartAt);
}

/**
 * Deletes the cached messages, read marks and pictures of the channels that the member may no longer read.
 * `historyStartByChannelId` maps each of the member's current channels to its `getHistoryStart`.
 */
export const purgeRevokedChannels =
  (historyStartByChannelId) =>
  async (_dispatch, _getState, { cache, pictures }) => {
    const isFormerChannel = (channelId) => !Object.hasOwn(historyStartByChannelId, channelId);
    const entries = await listCachedMessageQueries(cache);
    const revokedIds = new Set();
    for (const { key, channelId } of entries) {
      const historyStartAt = historyStartByChannelId[channelId];
      if (isFormerChannel(channelId) || (await hasMessageBefore(cache, key, historyStartAt)))
        revokedIds.add(channelId);
    }

    await pictures.purgeChannels((channelId) => isFormerChannel(channelId) || revokedIds.has(channelId));
    const messageKeys = entries.filter(({ channelId }) => revokedIds.has(channelId)).map(({ key }) => key);
    const readMarkKeys = [...revokedIds].map((channelId) => feedKey(queryReadMarksByChannel(channelId)));
    await Promise.all([...messageKeys, ...readMarkKeys].map(cache.remove));
  };
