import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/Button';
import FeedState from '../../components/FeedState';
import { Down } from '../../components/Layout';
import { t } from '../../i18n';
import AskIntro from './AskIntro';
import Turn from './Turn';

/** The turns of `conversation`. While it has none, shows the introduction followed by `children`. */
export default function TurnList({ conversation: { conversationId, feed, turns }, speech, children }) {
  const scrollRef = useRef(null);
  const scrolledKeyRef = useRef(null);
  const lastTurn = turns.at(-1);

  // Loading earlier turns also changes the content size, but must not scroll.
  function handleContentSizeChange() {
    const key = lastTurn ? `${lastTurn.id}:${lastTurn.isPending}` : null;
    if (key !== null && key !== scrolledKeyRef.current) scrollRef.current.scrollToEnd();
    scrolledKeyRef.current = key;
  }

  const intro = (
    <Down gap={20} style={styles.intro}>
      <AskIntro title={t('ask.introTitle')} text={t('ask.introText')} />
      {children}
    </Down>
  );
  const emptyState = conversationId ? <FeedState feed={feed}>{intro}</FeedState> : intro;

  return (
    <ScrollView
      ref={scrollRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onContentSizeChange={handleContentSizeChange}
    >
      {feed.hasMore && <Button look="quiet" title={t('ask.showEarlier')} onPress={feed.loadMore} />}
      {turns.map((turn) => (
        <Turn key={turn.id} turn={turn} speech={speech} />
      ))}
      {turns.length === 0 && emptyState}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: 16, gap: 16 },
  intro: { flexGrow: 1, justifyContent: 'center' },
});
