import { useMemo } from 'react';
import { buildMessagePreview, getHistoryStart, isChannelMuted } from '@porchlight/core/chat';
import { queryReadMarksByMember } from '@porchlight/core/queries/chat';
import { queryMemberSettings } from '@porchlight/core/queries/settings';
import { getUnreadCount } from '@porchlight/core/unread';
import { getChannelLane } from '../store/messages';
import useBlockedIds from './useBlockedIds';
import { useChannels } from './useChannels';
import { useGetChannelTitle } from './useChannelTitle';
import { useMe } from './useFamily';
import useLive from './useLive';
import useNow from './useNow';
import { useUnsent } from './useOutbox';

export const useChatSettings = () => useLive(queryMemberSettings(useMe().id, 'chat')).doc;
export const useOwnReadMarks = () => useLive(queryReadMarksByMember(useMe().id));

/** Returns the channel feed, with `unreadCount` and `isMuted` added to each channel. Reads no messages. */
function useChannelsWithUnread() {
  const myId = useMe().id;
  const feed = useChannels();
  const readMarks = useOwnReadMarks();
  const settings = useChatSettings();
  const blockedIds = useBlockedIds();
  const now = useNow();

  return useMemo(() => {
    const readAtByChannel = new Map(readMarks.docs.map(({ channelId, readAt }) => [channelId, readAt]));
    const ignoredSenderIds = [myId, ...blockedIds];
    const docs = feed.docs.map((channel) => {
      const afterMs = readAtByChannel.get(channel.id) ?? getHistoryStart(channel, myId);
      const unreadCount =
        readMarks.status === 'loading' ? 0 : getUnreadCount(channel, { afterMs, ignoredSenderIds });
      return { ...channel, unreadCount, isMuted: isChannelMuted(settings, channel.id, now) };
    });
    return { ...feed, docs };
  }, [blockedIds, feed, myId, now, readMarks, settings]);
}

/** Returns the number of unread messages in unmuted channels. */
export function useUnreadMessageCount() {
  const { docs } = useChannelsWithUnread();
  return docs.reduce((total, { unreadCount, isMuted }) => total + (isMuted ? 0 : unreadCount), 0);
}

/** Returns the preview of the newest message that is still in the outbox, or else the channel's `lastMessage`. */
function getLatestPreview(channel, outboxEntries) {
  const entry = outboxEntries.findLast(
    ({ lane, writes }) => lane === getChannelLane(channel.id) && writes[0].set,
  );
  const isOldRefusal = entry?.refusal && channel.lastMessage?.sentAt > entry.order;
  if (!entry || isOldRefusal) return channel.lastMessage ?? null;
  const preview = buildMessagePreview({ ...entry.writes[0].set, id: entry.id, sentAt: entry.order });
  return { ...preview, deliveryState: entry.refusal ? 'refused' : 'sending' };
}

const getActivityTime = (chat) => chat.lastMessage?.sentAt ?? chat.createdAt ?? 0;

/** Returns the feed for the chat list: most recently active first, and each with its `title`. */
export function useChatList() {
  const myId = useMe().id;
  const feed = useChannelsWithUnread();
  const outboxEntries = useUnsent();
  const getChannelTitle = useGetChannelTitle();

  return useMemo(() => {
    const docs = feed.docs
      .map((channel) => ({
        ...channel,
        title: getChannelTitle(channel),
        lastMessage: getLatestPreview(channel, outboxEntries),
      }))
      .filter((chat) => chat.type !== 'direct' || chat.lastMessage || chat.createdBy === myId)
      .sort((a, b) => getActivityTime(b) - getActivityTime(a));
    return { ...feed, docs };
  }, [feed, getChannelTitle, myId, outboxEntries]);
}
