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
  useReadMarkUpdate(channel.id, isScreenVisible && isAtEnd ? unreadMessages?.[0]?.sentAt : undefined);

  // Set once, so that the divider stays in place after the messages below it are marked as read.
  const [firstUnreadId, setFirstUnreadId] = useState();
  if (firstUnreadId === undefined && unreadMessages) {
    setFirstUnreadId(unreadMessages.findLast((message) => !message.event)?.id ?? null);
  }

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
