import { useEffect, useMemo, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { MESSAGE_PAGE_SIZE, getHistoryStart, getMessagePath } from '@porchlight/core/chat';
import { thumbOf } from '@porchlight/core/media';
import {
  queryMessageById,
  queryMessagesByChannel,
  queryReadMarksByChannel,
} from '@porchlight/core/queries/chat';
import { buildThreadRows, isVisualMessage } from '@porchlight/core/threadRows';
import { UNREAD_COUNT_MAX } from '@porchlight/core/unread';
import { markChannelRead } from '../store/channels';
import { showError } from '../store/slices/toasts';
import { useOwnReadMarks } from './useChatList';
import { useMe } from './useFamily';
import useIsScreenVisible from './useIsScreenVisible';
import useLive from './useLive';
import { usePrimedPictures } from './usePicture';
import { useOnline } from './useSession';

/** Returns the paged feed of a channel's messages, newest first. */
export function useMessages(channel) {
  const historyStartAt = getHistoryStart(channel, useMe().id);
  return useLive(queryMessagesByChannel(channel.id, historyStartAt), { pageSize: MESSAGE_PAGE_SIZE });
}

/** Returns one message, or undefined if it cannot be read. It is fetched only if it is not on a loaded page. */
export function useMessage(channel, messageId) {
  const loadedMessage = useMessages(channel).docs.find(({ id }) => id === messageId);
  const fetched = useLive(loadedMessage ? null : queryMessageById(channel.id, messageId));
  return loadedMessage ?? fetched.doc;
}

/** Returns `[{memberId, readAt}]` for every other member of the channel. */
export function useOtherReadMarks({ id, memberIds }) {
  const myId = useMe().id;
  const { docs } = useLive(queryReadMarksByChannel(id));
  const readAtByMember = new Map(docs.map(({ memberId, readAt }) => [memberId, readAt]));
  return memberIds
    .filter((memberId) => memberId !== myId)
    .map((memberId) => ({ memberId, readAt: readAtByMember.get(memberId) ?? 0 }));
}

/** Returns the loaded messages that others sent after the member's read mark, newest first; null while loading. */
function useUnreadMessages(channel, feed) {
  const myId = useMe().id;
  const isOnline = useOnline();
  const readMarks = useOwnReadMarks();
  const isLoaded = ({ status }) => status === 'live' || (status === 'cached' && !isOnline);
  if (!isLoaded(feed) || !isLoaded(readMarks)) return null;
  const readAt = readMarks.docs.find(({ channelId }) => channelId === channel.id)?.readAt ?? 0;
  return feed.docs.filter(({ senderId, sentAt }) => senderId !== myId && sentAt > readAt);
}

/**
 * Returns the id of the oldest message that was unread when the thread opened, loading earlier pages to find it.
 * Returns undefined until it is known, and null if there is none within UNREAD_COUNT_MAX messages.
 */
function useFirstUnreadId({ docs, hasMore, loadMore }, unreadMessages) {
  const [firstUnreadId, setFirstUnreadId] = useState();
  const isSearching = firstUnreadId === undefined && unreadMessages !== null;
  const mayBeEarlier = hasMore && unreadMessages?.at(-1) === docs.at(-1);
  const needsEarlierPage = isSearching && mayBeEarlier && docs.length < UNREAD_COUNT_MAX;

  useEffect(() => {
    if (needsEarlierPage) loadMore();
  }, [loadMore, needsEarlierPage]);

  if (isSearching && !needsEarlierPage) {
    const firstUnread = mayBeEarlier ? null : unreadMessages.findLast((message) => !message.event);
    setFirstUnreadId(firstUnread?.id ?? null);
  }
  return firstUnreadId;
}

/** Moves the member's read mark forward to `readAt`. Does nothing while `readAt` is undefined. */
function useReadMarkUpdate(channelId, readAt) {
  const dispatch = useDispatch();
  // A denied write is rolled back, and would otherwise be attempted again without end.
  const requestedReadAtRef = useRef(0);
  useEffect(() => {
    if (readAt === undefined || readAt <= requestedReadAtRef.current) return;
    requestedReadAtRef.current = readAt;
    dispatch(markChannelRead(channelId, readAt)).catch((error) => dispatch(showError(error)));
  }, [channelId, dispatch, readAt]);
}

/** Returns the thread's `feed`, `rows` and `unreadCount`. Marks messages as read while visible and `isAtEnd`. */
export function useThread(channel, { isAtEnd }) {
  const feed = useMessages(channel);
  const unreadMessages = useUnreadMessages(channel, feed);
  const isScreenVisible = useIsScreenVisible();
  const firstUnreadId = useFirstUnreadId(feed, unreadMessages);
  const isReading = isScreenVisible && isAtEnd && firstUnreadId !== undefined;
  useReadMarkUpdate(channel.id, isReading ? unreadMessages?.[0]?.sentAt : undefined);

  const rows = useMemo(
    () => buildThreadRows(feed.docs.toReversed(), { firstUnreadId, hasEarlier: feed.hasMore }),
    [feed.docs, feed.hasMore, firstUnreadId],
  );
  const thumbnails = useMemo(
    () =>
      feed.docs
        .filter((message) => isVisualMessage(message) && !message.parcelId)
        .map((message) => ({ holder: getMessagePath(message), name: thumbOf(message.mediaId) })),
    [feed.docs],
  );
  usePrimedPictures(thumbnails);

  return { feed, rows, unreadCount: unreadMessages?.length ?? 0 };
}
