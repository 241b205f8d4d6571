import { FlashList } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { getMessageKind } from '@porchlight/core/chat';
import EmptyState from '../../components/EmptyState';
import ListCell from '../../components/ListCell';
import FeedState from '../../components/FeedState';
import IconButton from '../../components/IconButton';
import useBlockedIds from '../../hooks/useBlockedIds';
import { useOtherReadMarks, useThread } from '../../hooks/useThread';
import { t } from '../../i18n';
import MessageRow from './MessageRow';
import { DaySeparator, HistoryHeader, UnreadDivider } from './ThreadMarkers';

const END_THRESHOLD_POINTS = 160;
const HIGHLIGHT_DURATION_MS = 2000;
// Fewer unread rows than this fit on a small screen, so the list stays at its end.
const SCROLL_TO_UNREAD_ROW_COUNT = 8;
const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

const getRowKey = (row) => row.key;
const getRowType = (row) => (row.messages ? getMessageKind(row.messages[0]) : row.type);
const hasMessage = (row, messageId) => Boolean(row.messages?.some(({ id }) => id === messageId));

/** Scrolls to the unread divider when it appears, and to the end when the member sends a message. */
function useAutoScroll(listRef, rows) {
  const dividerIndex = rows.findIndex((row) => row.type === 'unread');
  const hasDivider = dividerIndex >= 0;
  const scrollToDivider = useEffectEvent(() => {
    if (rows.length - dividerIndex <= SCROLL_TO_UNREAD_ROW_COUNT) return;
    listRef.current?.scrollToIndex({ index: dividerIndex, animated: false });
  });
  useEffect(() => {
    if (!hasDivider) return undefined;
    const frame = requestAnimationFrame(() => scrollToDivider());
    return () => cancelAnimationFrame(frame);
  }, [hasDivider]);

  const pendingId = rows.at(-1)?.messages.at(-1).parcelId;
  useEffect(() => {
    if (pendingId) listRef.current?.scrollToEnd({ animated: false });
  }, [listRef, pendingId]);
}

/** The thread's rows. `ref` exposes `scrollToMessage(messageId)`, which returns false if that message is not loaded. */
export default function MessageList({ channel, ref }) {
  const listRef = useRef(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const [highlightedId, setHighlightedId] = useState(null);
  const { feed, rows, unreadCount } = useThread(channel, { isAtEnd });
  const blockedIds = useBlockedIds();
  const readMarks = useOtherReadMarks(channel);
  const readByAllAt = readMarks.length > 0 ? Math.min(...readMarks.map(({ readAt }) => readAt)) : 0;
  useAutoScroll(listRef, rows);

  useImperativeHandle(ref, () => ({
    scrollToMessage(messageId) {
      const index = rows.findIndex((row) => hasMessage(row, messageId));
      if (index < 0) return false;
      listRef.current.scrollToIndex({ index, viewPosition: 0.4, animated: true });
      setHighlightedId(messageId);
      return true;
    },
  }));

  useEffect(() => {
    if (!highlightedId) return undefined;
    const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [highlightedId]);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    setIsAtEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < END_THRESHOLD_POINTS);
  }

  function renderRow({ item: row }) {
    if (row.type === 'day') return <DaySeparator time={row.sentAt} />;
    if (row.type === 'unread') return <UnreadDivider />;
    const lastMessage = row.messages.at(-1);
    return (
      <MessageRow
        message={lastMessage}
        gridMessages={row.messages.length > 1 ? row.messages : null}
        startsSequence={row.startsSequence}
        isGroup={channel.type === 'group'}
        isRead={lastMessage.sentAt <= readByAllAt}
        isBlocked={blockedIds.includes(lastMessage.senderId)}
        isHighlighted={hasMessage(row, highlightedId)}
      />
    );
  }

  if (rows.length === 0) {
    return (
      <FeedState feed={feed}>
        <EmptyState
          icon="chatbubble-ellipses"
          title={t('chat.threadEmpty')}
          text={t('chat.threadEmptyText')}
        />
      </FeedState>
    );
  }

  return (
    <View style={styles.container}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        testID="message-list"
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        maintainVisibleContentPosition={POSITION_OPTIONS}
        onStartReached={feed.hasMore ? feed.loadMore : undefined}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        // react-native-web treats every scroll as a drag, including the one after sending.
        keyboardDismissMode={Platform.select({ web: 'none', default: 'on-drag' })}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<HistoryHeader feed={feed} />}
      />
      {!isAtEnd && (
        <IconButton
          icon="chevron-down"
          fill="fill"
          color="onFill"
          badge={unreadCount}
          label={t('chat.scrollToLatest', { count: unreadCount })}
          onPress={() => listRef.current.scrollToEnd({ animated: false })}
          style={styles.scrollButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: 8 },
  scrollButton: { position: 'absolute', right: 12, bottom: 8 },
});
