import EmptyState from '../../components/EmptyState';
import FeedState from '../../components/FeedState';
import Screen from '../../components/Screen';
import { t } from '../../i18n';

/** Shown while a channel is missing from `feed`. A cached feed counts as loading, because it may predate the channel. */
export default function ChannelFallback({ feed }) {
  return (
    <Screen title={t('chat.thread')}>
      <FeedState feed={feed.status === 'cached' ? { ...feed, status: 'loading' } : feed}>
        <EmptyState icon="lock-closed" title={t('chat.unavailable')} text={t('chat.unavailableText')} />
      </FeedState>
    </Screen>
  );
}
